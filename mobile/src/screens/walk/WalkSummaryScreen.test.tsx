import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';

import { selectFavouriteCount } from 'store/library/librarySlice';
import {
  finishWalk,
  pauseWalk,
  resumeWalk,
  startWalk,
} from 'store/walk/walkCommands';
import { renderWithApp } from 'test/renderWithApp';
import {
  relaunchWalkApp,
  setAppState,
  signInWalkApp,
  type WalkApp,
} from 'test/walkApp';
import { findMapProps, tapButton } from 'test/walkScreens';
import { computeCumulativeDistancesM } from 'utils/geo';

/** Records `paths` with a pause between each two, and opens the summary. */
async function openSummary(...paths: string[]) {
  const app = await signInWalkApp();
  await app.dispatch(startWalk(null));
  for (const path of paths) {
    await app.dispatch(resumeWalk());
    await app.walk(path);
    await app.dispatch(pauseWalk());
    app.services.clock.nowMs += 60_000;
  }
  return showSummary(app);
}

async function showSummary(app: WalkApp) {
  await app.dispatch(finishWalk());
  await renderWithApp(app);
  await tapButton(/Review/);
  return app;
}

function countFavourites({ store }: WalkApp) {
  return selectFavouriteCount(store.getState());
}

it('saves a walk under the name that it was given', async () => {
  await openSummary('0,0 200,0');
  await tapButton('Rename walk');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Herons');
  await tapButton('Save');
  await tapButton('Save recording');
  await userEvent.press(await screen.findByRole('tab', { name: 'Recordings' }));
  expect(await screen.findByRole('button', { name: /^Herons/ })).toBeTruthy();
});

it('gives a short walk in metres', async () => {
  await openSummary('0,0 33,0');
  expect(screen.getByLabelText(/^Distance: 3\d m$/)).toBeTruthy();
});

it('closes when the next Auto walk saves it on a locked phone', async () => {
  const app = await signInWalkApp({ autoRecord: true });
  await app.walk('0,0 200,0');
  app.services.clock.nowMs += 40 * 60_000;
  await app.stand([200, 0], 1);
  await renderWithApp(app);
  await screen.findByText('This walk ended by itself');

  setAppState('background');
  await act(() => app.walk('200,0 300,0'));

  expect(screen.queryByText('This walk ended by itself')).toBeNull();
});

it('says that a ride is left out', async () => {
  const app = await signInWalkApp();
  await app.dispatch(startWalk(null));
  await app.walk('0,0 300,0');
  await app.walk('300,0 2300,0', { speedKmh: 40 });
  await showSummary(app);

  expect(screen.getByText('A ride is left out')).toBeTruthy();
  expect(screen.getByText(/^2\.0 km in 3 min/)).toBeTruthy();
});

it('says that a gap is left out after a restart three hours later', async () => {
  const app = await signInWalkApp();
  await app.dispatch(startWalk(null));
  await app.walk('0,0 300,0');
  app.services.clock.nowMs += 3 * 3600_000;
  const relaunchedApp = await relaunchWalkApp(app.services);
  await relaunchedApp.stand([6300, 0], 10);
  await showSummary(relaunchedApp);

  expect(
    screen.getByText('Wend had no position for 3 h, while you moved 6.0 km.'),
  ).toBeTruthy();
});

describe('Trim', () => {
  async function moveSliders(startFraction: number, endFraction: number) {
    await openSummary('0,0 1000,0');
    await tapButton('Trim');
    for (const [side, fraction] of [
      ['start', startFraction],
      ['end', endFraction],
    ]) {
      fireEvent(
        screen.getByTestId(`trim-${side}-slider`, {
          includeHiddenElements: true,
        }),
        'valueChange',
        fraction,
      );
    }
  }

  it('says how much is trimmed off', async () => {
    await moveSliders(0.1, 0.7);
    await tapButton('Done');
    expect(await screen.findByText('0.4 km trimmed off')).toBeTruthy();
  });

  it('keeps 20 m when the sliders cross', async () => {
    await moveSliders(0.6, 0.2);
    expect(await screen.findByText(/^Keeps 20 m/)).toBeTruthy();
  });

  it('says that notes in a trimmed part lose their position', async () => {
    const app = await signInWalkApp();
    await app.dispatch(startWalk(null));
    await app.walk('0,0 200,0');
    await app.addNote('Heron');
    await showSummary(app);

    await tapButton('Trim');

    expect(await screen.findByText(/lose their position/)).toBeTruthy();
  });

  it('changes nothing after Back', async () => {
    await moveSliders(0.1, 0.7);
    await tapButton('Back');
    expect(screen.queryByText(/trimmed off/)).toBeNull();
  });
});

describe('Save as favourite route', () => {
  it('saves a line without gaps at once', async () => {
    await openSummary('0,0 300,0');
    await tapButton('Save as favourite route');
    expect(await screen.findByText('Saved as favourite')).toBeTruthy();
  });

  it('counts the route as walked', async () => {
    await openSummary('0,0 300,0');
    await tapButton('Save as favourite route');
    await tapButton('Save recording');

    await userEvent.press(
      await screen.findByRole('tab', { name: 'Favourites' }),
    );

    expect(await screen.findByText(/Walked /)).toBeTruthy();
  });

  it.each([
    ['a straight line', '600,0 1000,0', '0.3 km is a straight line'],
    ['a dropped part', '2000,0 2400,0', '0.3 km is left out'],
  ])('announces %s before it saves', async (_, secondPath, expectedText) => {
    const app = await openSummary('0,0 300,0', secondPath);
    await tapButton('Save as favourite route');
    expect(await screen.findByText(expectedText)).toBeTruthy();
    expect(countFavourites(app)).toBe(0);
  });

  it('draws the line that will be saved', async () => {
    const app = await openSummary('0,0 300,0', '2000,0 2400,0');
    await tapButton('Save as favourite route');
    await screen.findByText('Save this route?');

    const { plannedLine } = findMapProps(app, (props) => props.plannedLine);
    expect(computeCumulativeDistancesM(plannedLine!).at(-1)).toBeCloseTo(
      400,
      -1,
    );
  });

  it('returns to the summary after the line is confirmed', async () => {
    await openSummary('0,0 300,0', '600,0 1000,0');
    await tapButton('Save as favourite route');
    await tapButton('Save this route');
    expect(
      await screen.findByRole('button', { name: 'Saved as favourite' }),
    ).toBeTruthy();
  });
});
