import { act, screen } from '@testing-library/react-native';

import { startWalk } from 'store/walk/walkCommands';
import { createTestServices } from 'test/createTestServices';
import { buildRoute } from 'test/factories';
import { renderWithApp } from 'test/renderWithApp';
import { createGuidedRoute } from 'test/simulatedWalks';
import { parsePath } from 'test/trackerDriver';
import { signInWalkApp } from 'test/walkApp';
import { findMapProps, tapButton } from 'test/walkScreens';
import { computeBounds } from 'utils/geo';

const ROUTE = buildRoute(createGuidedRoute(parsePath('0,0 1000,0')));
const PATH_BACK = createGuidedRoute(
  parsePath('100,100 50,150 250,150 250,0'),
).geometry;
const WARNING = 'Recording stops in the background';

async function openNavigation(path: string, services = createTestServices()) {
  services.server.setHandler('POST /routes/return-path', () => ({
    data: { geometry: PATH_BACK, instructions: [], distanceKm: 0.42 },
  }));
  const app = await signInWalkApp({}, services);
  await app.dispatch(startWalk(ROUTE));
  await app.walk(path);
  await renderWithApp(app);
  await tapButton(/Open$/);
  return app;
}

describe('the banner', () => {
  it.each([
    [
      'turning back',
      '0,0 400,0 300,0',
      'Turn around to continue, or tap Head back',
    ],
    [
      'a shortcut',
      '0,0 100,0 100,100 500,100',
      /^This skips (39|40)0 m of the route$/,
    ],
    [
      'a detour backwards',
      '0,0 500,0 500,100 100,100',
      /^This repeats \d+ m of the route$/,
    ],
  ])('reports %s', async (_, path, expectedText) => {
    await openNavigation(path);
    expect(screen.getByText(expectedText)).toBeTruthy();
  });

  it('reports a ride', async () => {
    const app = await openNavigation('0,0 100,0');
    await act(() => app.walk('100,0 600,0', { speedKmh: 40 }));
    expect(screen.getByText('On a ride')).toBeTruthy();
  });
});

describe('the return path', () => {
  async function showReturnPath() {
    const app = await openNavigation('0,0 100,0 100,100');
    await tapButton('Return to route');
    await screen.findByText('Follow the green path back');
    return app;
  }

  it('is fitted by the camera', async () => {
    const app = await showReturnPath();
    expect(findMapProps(app, (props) => props.returnPath).camera).toEqual({
      mode: 'fit',
      bounds: computeBounds(PATH_BACK),
    });
  });

  it('is still shown after Back', async () => {
    await showReturnPath();
    await tapButton('Back');
    await tapButton(/Open$/);
    expect(screen.getByText('Follow the green path back')).toBeTruthy();
  });
});

describe('the background warning', () => {
  async function dismissWarning() {
    const services = createTestServices();
    services.locationProvider.permission.access = 'whileUsing';
    const app = await openNavigation('0,0 100,0', services);
    await screen.findByText(WARNING);
    await tapButton('Dismiss');
    return app;
  }

  it('can be dismissed', async () => {
    await dismissWarning();
    expect(screen.queryByText(WARNING)).toBeNull();
  });

  it('returns with the next walk', async () => {
    const app = await dismissWarning();
    await tapButton('Finish');
    await tapButton('Save recording');

    await act(() => app.dispatch(startWalk(ROUTE)));
    await tapButton(/Open$/);

    expect(screen.getByText(WARNING)).toBeTruthy();
  });
});
