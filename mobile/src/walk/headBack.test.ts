import { getRouteFraction } from 'store/walk/statusText';
import { buildGridGeometry, MAPPED_LOOP } from 'test/offlineMaps';
import { toGridCoordinate } from 'test/simulatedWalks';
import { expectWithin } from 'test/trackerDriver';
import { openTestSession } from 'test/walkSessionDriver';
import type { Route, WalkingPath } from 'types/domain';
import { buildDirectPath, connectPath } from './headBack';

const PATH_HOME: WalkingPath = {
  geometry: buildGridGeometry('600,100 300,100 300,0 0,0'),
  instructions: [
    {
      type: 'left',
      pointIndex: 1,
      streetName: 'Short Cut',
      previousStreetName: null,
    },
  ],
  distanceKm: 0.7,
};
const DIRECT_LINE = buildDirectPath(
  toGridCoordinate([600, 100]),
  toGridCoordinate([0, 0]),
);

async function startHeadingBack(
  path = PATH_HOME,
  route: Route | null = MAPPED_LOOP,
) {
  const session = await openTestSession();
  await session.startWalk(route);
  await session.walk('0,0 600,0 600,100');
  await session.startHeadBack({ path, isDirect: path === DIRECT_LINE });
  session.options.onCue.mockClear();
  return {
    ...session,
    getCueTypes: () =>
      session.options.onCue.mock.calls.map(([cue]) => cue.type),
  };
}

describe('heading back along a path', () => {
  it('replaces the next turn and the distance left', async () => {
    const session = await startHeadingBack();
    const { nextTurn, remainingM } = session.getWalk()!.status.route!;
    expect(nextTurn).toMatchObject({ streetName: 'Short Cut' });
    expectWithin(remainingM, 700, 5);
  });

  it('measures the progress over the whole walk', async () => {
    const session = await startHeadingBack();
    expect(getRouteFraction(session.getWalk()!.status.route!)).toBeCloseTo(
      0.5,
      1,
    );
  });

  it('guides to the arrival', async () => {
    const session = await startHeadingBack();
    await session.walk('600,100 300,100 300,0 0,0');
    expect(session.getCueTypes()).toEqual(['turn', 'arrival']);
  });

  it('does not warn that a shortcut skips part of the path', async () => {
    const session = await startHeadingBack();
    await session.walk('600,100 600,0 200,0');
    expect(session.getCueTypes()).toEqual(['offRoute', 'backOnRoute']);
  });

  it('keeps the recording and its route id', async () => {
    const session = await startHeadingBack();
    await session.walk('600,100 300,100 300,0 0,0');
    await session.finishWalk();
    const { recording } = session.getUnsavedWalks()[0];
    expect(recording.routeId).toBe(MAPPED_LOOP.id);
    expectWithin(recording.distanceKm, 1.4, 0.05);
  });

  it('survives a restart', async () => {
    const session = await startHeadingBack();
    await session.walk('600,100 500,100');
    const restartedSession = await openTestSession(session.services);
    expect(restartedSession.getWalk()).toEqual(session.getWalk());
  });

  it('ends a pause', async () => {
    const session = await startHeadingBack();
    await session.pauseWalk();
    await session.startHeadBack({ path: PATH_HOME, isDirect: false });
    expect(session.getWalk()!.status.state).toBe('recording');
  });

  it('guides a plain recording', async () => {
    const session = await startHeadingBack(PATH_HOME, null);
    await session.walk('600,100 300,100 300,0 0,0');
    expect(session.getWalk()!.status.route!.hasArrived).toBe(true);
  });
});

it('connects a path to the walker and keeps its turns at their points', () => {
  const path = connectPath(
    PATH_HOME,
    toGridCoordinate([700, 100]),
    toGridCoordinate([0, 0]),
  );
  expect(path.distanceKm).toBeCloseTo(0.8, 2);
  expect(path.geometry[path.instructions[0].pointIndex]).toEqual(
    PATH_HOME.geometry[1],
  );
});

describe('cancelling', () => {
  it('continues the planned route from where the walker left it', async () => {
    const session = await startHeadingBack();
    await session.cancelHeadBack();
    await session.walk('600,100 600,200');
    expectWithin(session.getWalk()!.status.route!.remainingM, 1200, 15);
  });

  it('survives a restart', async () => {
    const session = await startHeadingBack();
    await session.cancelHeadBack();
    const restartedSession = await openTestSession(session.services);
    expect(restartedSession.getWalk()!.route).toEqual(MAPPED_LOOP);
  });
});

describe('heading back along a direct line', () => {
  it('measures from the position, wherever the walker goes', async () => {
    const session = await startHeadingBack(DIRECT_LINE);
    await session.walk('600,100 600,800');
    expect(session.getCueTypes()).toEqual([]);
    expectWithin(session.getWalk()!.status.route!.remainingM, 1000, 15);
  });

  it('becomes a path once one is available', async () => {
    const session = await startHeadingBack(DIRECT_LINE);
    await session.stand([600, 100], 100);
    session.options.fetchHeadBackPath.mockResolvedValue({
      path: PATH_HOME,
      isDirect: false,
    });
    await session.stand([600, 100], 40);
    expect(session.getWalk()!.route!.geometry).toEqual(PATH_HOME.geometry);
  });

  it('searches for a path twice a minute', async () => {
    const session = await startHeadingBack(DIRECT_LINE);
    await session.stand([600, 100], 75);
    expect(session.options.fetchHeadBackPath).toHaveBeenCalledTimes(2);
  });

  it('ignores a path that arrives after the return to the planned route', async () => {
    const session = await startHeadingBack(DIRECT_LINE);
    session.options.fetchHeadBackPath.mockImplementation(async () => {
      await session.cancelHeadBack();
      return { path: PATH_HOME, isDirect: false };
    });
    await session.stand([600, 100], 40);
    expect(session.getWalk()!.route).toEqual(MAPPED_LOOP);
  });

  it('announces the arrival once', async () => {
    const session = await startHeadingBack(DIRECT_LINE);
    await session.walk('600,100 0,100 0,0');
    expect(session.getCueTypes()).toEqual(['arrival']);
  });
});

it('replaces the direct line back to the route once a path is available', async () => {
  const session = await openTestSession();
  await session.startWalk(MAPPED_LOOP);
  await session.walk('0,0 300,0 300,-150');
  await session.findReturnPath();
  const geometry = buildGridGeometry('300,-150 350,-150 350,0');
  session.options.fetchReturnPath.mockResolvedValue({
    geometry,
    instructions: [],
    distanceKm: 0.2,
  });
  await session.stand([300, -150], 40);
  expect(session.getWalk()!.returnPath).toEqual({ geometry, isDirect: false });
});
