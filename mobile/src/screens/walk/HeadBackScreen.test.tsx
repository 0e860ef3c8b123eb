import { act, screen, userEvent } from '@testing-library/react-native';

import { connectivityChanged } from 'store/lifecycle';
import { updateOfflineMaps } from 'store/offline/offlineMapThunks';
import { startWalk } from 'store/walk/walkCommands';
import { createTestServices } from 'test/createTestServices';
import { createErrorResponse } from 'test/fakeServer';
import {
  buildGridGeometry,
  buildOfflineMap,
  formatGridPath,
  MAPPED_LOOP,
} from 'test/offlineMaps';
import { renderWithApp } from 'test/renderWithApp';
import { signInWalkApp, type WalkApp } from 'test/walkApp';
import { findMapProps, tapButton } from 'test/walkScreens';
import type { Route } from 'types/domain';

const SERVER_PATH = {
  geometry: buildGridGeometry('600,100 300,100 300,0 0,0'),
  instructions: [],
  distanceKm: 0.7,
};

async function openWalk(path: string, route: Route | null = MAPPED_LOOP) {
  const services = createTestServices();
  services.server.setHandler('POST /routes/direct', () => ({
    data: SERVER_PATH,
  }));
  services.server.setHandler('POST /routes/offline-map', () => ({
    data: buildOfflineMap(),
  }));
  const app = await signInWalkApp({}, services);
  await app.dispatch(startWalk(route));
  await app.dispatch(updateOfflineMaps());
  await app.walk(path);
  await renderWithApp(app);
  await tapButton(/Open$/);
  return app;
}

async function goOffline(app: WalkApp) {
  await act(async () => app.dispatch(connectivityChanged({ isOnline: false })));
}

function findChoice(name: string | RegExp) {
  return screen.findByRole('radio', { name });
}

async function chooseShortestWay() {
  await tapButton('Head back');
  await findChoice(/to the start, \d/);
  await tapButton('Go');
  await screen.findByRole('button', { name: 'Change route' });
}

describe('online', () => {
  it('compares the shortest way with the rest of the loop', async () => {
    await openWalk('0,0 600,0 600,100');
    await tapButton('Head back');
    expect(
      await findChoice(/^Shortest way to the start, 0\.7\skm · 9\smin$/),
    ).toBeChecked();
    expect(
      await findChoice(/^Finish the loop, 1\.3\skm · 16\smin$/),
    ).toBeTruthy();
  });

  it('selects the planned route when it is shorter', async () => {
    await openWalk('0,0 600,0 600,400 100,400');
    await tapButton('Head back');
    await findChoice(/^Shortest way to the start, \d/);
    expect(await findChoice(/^Finish the loop/)).toBeChecked();
  });

  it('asks for the end of a one-way walk, with the walk’s options', async () => {
    const geometry = buildGridGeometry('0,0 600,0 600,900');
    const [lat, lon] = geometry[2];
    const options = { stepFree: true };
    const route = { ...MAPPED_LOOP, loop: false, geometry, options };
    const { services } = await openWalk('0,0 200,0', route);
    await tapButton('Head back');
    await findChoice(/^Shortest way to the end, \d/);
    expect(services.server.getRequests('POST /routes/direct')).toMatchObject([
      { body: { end: { lat, lon }, options } },
    ]);
  });

  it('updates the live activity', async () => {
    const app = await openWalk('0,0 600,0 600,100');
    await chooseShortestWay();
    await act(() => app.walk('600,100 580,100'));
    expect(app.services.liveActivity.update).toHaveBeenLastCalledWith(
      expect.objectContaining({
        title: 'Heading back',
        subtitle: expect.stringMatching(/0\.7\skm left$/),
      }),
    );
  });

  it('returns to the loop on request', async () => {
    const app = await openWalk('0,0 600,0 600,100');
    await chooseShortestWay();
    await tapButton('Change route');
    await userEvent.press(await findChoice(/^Finish the loop, 1\.3/));
    await tapButton('Go');
    await screen.findByRole('button', { name: 'Head back' });
    expect(app.getWalk()!.route).toEqual(MAPPED_LOOP);
  });

  it('guides a plain recording to its first point', async () => {
    const app = await openWalk('0,0 600,0 600,100', null);
    await chooseShortestWay();
    const [{ body }] = app.services.server.getRequests('POST /routes/direct');
    expect(formatGridPath([[body.end.lat, body.end.lon]])).toBe('0,0');
  });

  it('says so at the start', async () => {
    await openWalk('0,0 10,0');
    await tapButton('Head back');
    expect(await findChoice(/You’re already there$/)).toBeDisabled();
  });

  it('names the cause when no path is step-free', async () => {
    const route = { ...MAPPED_LOOP, options: { stepFree: true } };
    const { services } = await openWalk('0,0 0,400 200,400', route);
    services.server.setHandler('POST /routes/direct', () =>
      createErrorResponse(422, 'no_step_free_route'),
    );
    await tapButton('Head back');
    expect(
      await screen.findByText('No way without steps was found'),
    ).toBeTruthy();
  });

  it('uses the saved map when the server takes over 3 s', async () => {
    const app = await openWalk('0,0 600,0 600,100');
    app.services.server.setHandler(
      'POST /routes/direct',
      () => new Promise(() => undefined),
    );
    await tapButton('Head back');
    await findChoice(/Finding the way…$/);
    expect(
      await screen.findByRole(
        'radio',
        { name: /^Shortest way to the start, \d/ },
        { timeout: 10_000 },
      ),
    ).toBeTruthy();
  });

  it('uses the saved map when the server is unreachable', async () => {
    const app = await openWalk('0,0 600,0 600,100');
    app.services.server.isReachable = false;
    await chooseShortestWay();
    expect(formatGridPath(app.getWalk()!.route!.geometry)).toMatch(
      /^600,\d+ 600,0 200,0 0,0$/,
    );
  });
});

describe('offline', () => {
  it('draws and labels the saved map', async () => {
    const app = await openWalk('0,0 100,0');
    await goOffline(app);
    await screen.findByText('Offline · saved map');
    expect(findMapProps(app, (props) => props.savedBasemap)).toBeDefined();
  });

  it('gives the turns of the way back to the route', async () => {
    const app = await openWalk('0,0 600,0 600,400 400,400 400,500 360,500');
    await goOffline(app);
    await tapButton('Return to route');
    expect(
      await screen.findByText(/^In 1[67]0\sm: Turn left onto Hill Lane/),
    ).toBeTruthy();
  });

  it('follows a labelled straight line from outside the saved map', async () => {
    const app = await openWalk('0,0 600,0 900,0');
    await goOffline(app);
    await chooseShortestWay();
    expect(screen.getByText('Straight line, not a path')).toBeTruthy();
  });

  it('is not offered during a plain recording', async () => {
    const app = await openWalk('0,0 100,0', null);
    await screen.findByRole('button', { name: 'Head back' });
    await goOffline(app);
    expect(screen.queryByRole('button', { name: 'Head back' })).toBeNull();
  });
});
