import { buildRoute } from 'test/factories';
import { createGuidedRoute } from 'test/simulatedWalks';
import { expectWithin, parsePath } from 'test/trackerDriver';
import { openTestSession } from 'test/walkSessionDriver';

const ROUTE = buildRoute(createGuidedRoute(parsePath('0,0 1000,0')));
const PATH_BACK = {
  geometry: createGuidedRoute(parsePath('100,100 150,100 150,0')).geometry,
  instructions: [{ type: 'right', pointIndex: 1, streetName: 'Mill Lane' }],
  distanceKm: 0.15,
};

describe('the return path', () => {
  async function leaveRoute() {
    const session = await openTestSession();
    session.options.fetchReturnPath.mockResolvedValue(PATH_BACK);
    await session.startWalk(ROUTE);
    await session.walk('0,0 100,0 100,100');
    return session;
  }

  it('survives a restart', async () => {
    const session = await leaveRoute();
    await session.findReturnPath();

    const restartedSession = await openTestSession(session.services);

    expect(restartedSession.getWalk()!.returnPath).toEqual({
      geometry: PATH_BACK.geometry,
      isDirect: false,
    });
  });

  it('counts in the distance left', async () => {
    const session = await leaveRoute();
    await session.findReturnPath();
    expectWithin(session.getWalk()!.status.route!.remainingM, 150 + 850, 10);
  });

  it('announces each of its turns once', async () => {
    const session = await leaveRoute();
    await session.findReturnPath();
    session.options.onCue.mockClear();
    await session.walk('100,100 150,100 150,60');
    expect(session.options.onCue.mock.calls).toMatchObject([
      [{ type: 'turn', turn: { streetName: 'Mill Lane' } }],
    ]);
  });

  it('is a direct line when no path is available', async () => {
    const session = await leaveRoute();
    session.options.fetchReturnPath.mockResolvedValue(null);
    await session.findReturnPath();
    expect(session.getWalk()!.returnPath).toMatchObject({ isDirect: true });
  });

  it('is cleared on the route', async () => {
    const session = await leaveRoute();
    await session.findReturnPath();
    await session.walk('100,100 150,100 150,0');
    expect(session.getWalk()!.returnPath).toBeNull();
  });

  it('is ignored when it arrives after the walker has rejoined the route', async () => {
    const session = await leaveRoute();
    session.options.fetchReturnPath.mockImplementation(async () => {
      await session.walk('100,100 100,0 300,0 300,100');
      return PATH_BACK;
    });

    await session.findReturnPath();

    expect(session.getWalk()).toMatchObject({
      returnPath: null,
      isFindingReturnPath: false,
    });
  });
});

describe('a failed checkpoint write', () => {
  async function walkWithFailingWrites(error: Error) {
    const session = await openTestSession();
    await session.startWalk(null);
    const [database] = session.services.sqliteDriver.files.values();
    const runStatement = jest.spyOn(database, 'run').mockImplementation(() => {
      throw error;
    });
    await session.walk('0,0 100,0');
    const { reportUnhandledError } = session.services.crashReporter;
    return { session, runStatement, reportUnhandledError };
  }

  it.each([
    new TypeError('undefined is not a function'),
    new Error('NOT NULL constraint failed: walk_draft_points.lat'),
  ])('is reported once for %s', async (error) => {
    const { reportUnhandledError } = await walkWithFailingWrites(error);
    expect(reportUnhandledError.mock.calls).toEqual([[error]]);
  });

  it('is attempted three times for a programming error', async () => {
    const { runStatement } = await walkWithFailingWrites(new TypeError());
    expect(runStatement).toHaveBeenCalledTimes(3);
  });

  it('leaves the walk recording', async () => {
    const { session } = await walkWithFailingWrites(new TypeError());
    expect(session.getSnapshot()).toMatchObject({
      writeFailure: 'unexpected',
      active: { status: { state: 'recording' } },
    });
  });

  it('is not reported for a full disk', async () => {
    const { reportUnhandledError } = await walkWithFailingWrites(
      new Error('Error code 13: database or disk is full'),
    );
    expect(reportUnhandledError).not.toHaveBeenCalled();
  });
});

describe('a trim', () => {
  async function trimWalk() {
    const session = await openTestSession();
    await session.startWalk(null);
    await session.walk('0,0 500,0');
    const walkId = (await session.finishWalk())!;
    await session.trimWalk(walkId, { startM: 100, endM: 400 });
    return { session, walkId };
  }

  it('applies to the saved recording, also after a restart', async () => {
    const { session, walkId } = await trimWalk();

    const nextSession = await openTestSession(session.services);
    await nextSession.saveWalk(walkId);

    expect(nextSession.options.saveRecording.mock.calls).toMatchObject([
      [{ distanceKm: 0.3 }],
    ]);
  });

  it('can be undone', async () => {
    const { session, walkId } = await trimWalk();
    await session.trimWalk(walkId, null);
    expectWithin(session.getUnsavedWalks()[0].recording.distanceKm, 0.5, 0.01);
  });
});

describe('the ending of an unsaved walk', () => {
  it('is `signOut` after a sign-out that follows Stop', async () => {
    const session = await openTestSession();
    await session.startWalk(null);
    await session.finishWalk();
    await session.close({ keepsDrafts: true });

    const nextSession = await openTestSession(session.services);

    expect(nextSession.getUnsavedWalks()).toMatchObject([
      { ending: 'signOut' },
    ]);
  });

  it('stays `timeout` after a restart', async () => {
    const session = await openTestSession();
    await session.configureAutoMode({ isEnabled: true, startSpeedKmh: 2.5 });
    await session.walk('0,0 200,0');
    await session.stand([200, 0], 25 * 60);

    const nextSession = await openTestSession(session.services);

    expect(nextSession.getUnsavedWalks()).toMatchObject([
      { ending: 'timeout' },
    ]);
  });
});

it('publishes no snapshot after it is closed', async () => {
  const session = await openTestSession();
  session.options.onSnapshot.mockClear();

  await Promise.all([
    session.startWalk(null),
    session.close({ keepsDrafts: true }),
  ]);

  expect(session.options.onSnapshot).not.toHaveBeenCalled();
});

describe('the name', () => {
  async function finishRoute() {
    const session = await openTestSession();
    await session.startWalk(ROUTE);
    await session.walk('0,0 100,0');
    const walkId = (await session.finishWalk())!;
    return { ...session, walkId };
  }

  it('is that of the route', async () => {
    const session = await finishRoute();
    expect(session.getUnsavedWalks()[0].recording.name).toBe(ROUTE.name);
  });

  it('keeps a rename over a restart', async () => {
    const session = await finishRoute();
    await session.renameWalk(session.walkId, 'Herons');

    const restartedSession = await openTestSession(session.services);

    expect(restartedSession.getUnsavedWalks()[0].recording.name).toBe('Herons');
  });
});
