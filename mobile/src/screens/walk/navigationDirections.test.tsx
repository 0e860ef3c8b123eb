import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { selectMapOrientation } from 'store/mapOrientation/mapOrientationSlice';
import { startWalk } from 'store/walk/walkCommands';
import { buildRoute } from 'test/factories';
import { renderWithApp } from 'test/renderWithApp';
import { createGuidedRoute, toGridCoordinate } from 'test/simulatedWalks';
import { parsePath } from 'test/trackerDriver';
import {
  relaunchWalkApp,
  setAppState,
  signInWalkApp,
  type WalkApp,
} from 'test/walkApp';
import { findMapProps, tapButton } from 'test/walkScreens';
import { formatTimeOfDay } from 'utils/walk/recordingText';

const UNNAMED = { streetName: null, previousStreetName: null };
const ROUTE = buildRoute(
  createGuidedRoute(parsePath('0,0 200,0 200,30 200,1000'), {
    instructions: [
      { ...UNNAMED, type: 'left', pointIndex: 1, wayKind: 'path' },
      {
        ...UNNAMED,
        type: 'straight',
        pointIndex: 2,
        wayKind: 'crossing',
        crossedStreetName: 'Ring',
      },
    ],
    warnings: [{ type: 'steep', startIndex: 1, endIndex: 2, distanceM: 30 }],
    waypoints: [
      { name: 'Pond', category: 'water', ...toGridCoordinate([200, 295]) },
    ],
  }),
);

async function openNavigation() {
  const app = await signInWalkApp();
  await app.dispatch(startWalk(ROUTE));
  await app.walk('0,0 180,0');
  await renderWithApp(app);
  await tapButton(/Open$/);
  return app;
}

function getMapProps(app: WalkApp) {
  return findMapProps(app, (props) => props.plannedLine);
}

async function turnPhone({ services }: WalkApp, degrees: number) {
  jest.useFakeTimers();
  await act(() => {
    services.compass.emitHeading(degrees);
    jest.runOnlyPendingTimers();
  });
  jest.useRealTimers();
}

describe('directions', () => {
  it('shows what was spoken: the turn, the one after it and the hazard', async () => {
    const { services } = await openNavigation();
    expect(services.speech.speakText.mock.calls).toEqual([
      ['Take care: steep slope ahead'],
      ['In 40 metres: Turn left onto the path. Then cross Ring'],
    ]);
    expect(screen.getByText('Turn left onto the path')).toBeTruthy();
    expect(screen.getByText('Then cross Ring')).toBeTruthy();
    expect(screen.getByText('Take care: steep slope ahead')).toBeTruthy();
  });

  it('says "Now" at the turn', async () => {
    const app = await openNavigation();
    await act(() => app.stand([200, 0], 12));
    expect(screen.getByText('Now')).toBeTruthy();
  });

  it('shows the next place', async () => {
    await openNavigation();
    expect(screen.getByLabelText('Next place: Pond in 320 m')).toBeTruthy();
  });

  it('shows the arrival time', async () => {
    const { getWalk, services } = await openNavigation();
    const { remainingMs } = getWalk()!.status.route!;
    const time = formatTimeOfDay(services.clock.nowMs + remainingMs);
    expect(screen.getByText(`Arrive at ${time}`)).toBeTruthy();
  });
});

describe('the heading', () => {
  it('is the course while walking, and the compass at rest', async () => {
    const app = await openNavigation();
    await turnPhone(app, 200);
    expect(getMapProps(app).heading).toBeCloseTo(90, 0);
    await act(() => app.stand([180, 0], 8));
    expect(getMapProps(app).heading).toBe(200);
  });

  it('ignores a small change of the compass, across north too', async () => {
    const app = await openNavigation();
    await act(() => app.stand([180, 0], 8));
    await turnPhone(app, 359);
    await turnPhone(app, 2);
    expect(getMapProps(app).heading).toBe(359);
  });

  it('stops the compass in the background', async () => {
    const { services } = await openNavigation();
    expect(services.compass.listeners.size).toBe(1);
    setAppState('background');
    await act(() => {
      for (const [, listener] of jest.mocked(AppState.addEventListener).mock
        .calls) {
        listener('background');
      }
    });
    expect(services.compass.listeners.size).toBe(0);
  });
});

describe('the orientation button', () => {
  it('switches the camera between direction up and north up', async () => {
    const app = await openNavigation();
    await tapButton('Turn the map to my direction');
    expect(getMapProps(app).camera).toMatchObject({
      bearing: expect.closeTo(90, 0),
    });
    app.services.clock.nowMs += 1000;
    await tapButton('Turn the map to north');
    expect(getMapProps(app).camera).toMatchObject({ bearing: 0 });
  });

  it('is remembered after a relaunch', async () => {
    const { services } = await openNavigation();
    await tapButton('Turn the map to my direction');
    const { store } = await relaunchWalkApp(services);
    expect(selectMapOrientation(store.getState())).toBe('directionUp');
  });
});
