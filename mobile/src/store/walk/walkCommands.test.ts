import { saveFavourite } from 'store/library/libraryThunks';
import { requestSync } from 'store/library/syncThunks';
import { appForegrounded } from 'store/lifecycle';
import { buildRoute } from 'test/factories';
import { pullEmptyLibrary } from 'test/libraryServer';
import { createGuidedRoute } from 'test/simulatedWalks';
import { expectWithin, parsePath } from 'test/trackerDriver';
import {
  flushTasks,
  relaunchWalkApp,
  setAppState,
  signInWalkApp,
  type WalkApp,
} from 'test/walkApp';
import {
  discardWalk,
  finishAndSaveWalk,
  finishWalk,
  pauseWalk,
  requestNavigation,
  resumeWalk,
  saveWalk,
  startWalk,
} from './walkCommands';
import { summaryClosed, summaryOpened } from './walkSlice';

const ROUTE = buildRoute(createGuidedRoute(parsePath('0,0 1000,0')));

async function startRecording() {
  const app = await signInWalkApp();
  await app.dispatch(startWalk(null));
  return app;
}

function getDatabaseFile({ services }: WalkApp) {
  return [...services.sqliteDriver.files.values()][0];
}

function setIsReadOnly(app: WalkApp, isReadOnly: boolean) {
  getDatabaseFile(app).exec(`PRAGMA query_only = ${isReadOnly}`);
}

function countRecordings({ store }: WalkApp) {
  return store.getState().library.summary?.recordings.itemCount;
}

describe('starting', () => {
  it('starts one walk for two taps', async () => {
    const app = await signInWalkApp();
    await Promise.all([
      app.dispatch(startWalk(null)),
      app.dispatch(startWalk(null)),
    ]);
    await flushTasks();
    expect(app.services.locationProvider.startUpdates).toHaveBeenCalledTimes(1);
  });

  it('replaces an armed recorder with a navigated walk', async () => {
    const app = await signInWalkApp({ autoRecord: true });
    app.dispatch(requestNavigation(ROUTE));
    await flushTasks();
    expect(app.getWalk()).toMatchObject({
      route: ROUTE,
      status: { mode: 'manual' },
    });
  });

  it('asks before a route replaces the walk in progress', async () => {
    const app = await startRecording();
    expect(app.dispatch(requestNavigation(ROUTE))).toBe(false);
    expect(app.store.getState().walk.conflictingRoute).toEqual(ROUTE);
  });

  it('holds a route back until approximate location becomes precise', async () => {
    const app = await signInWalkApp();
    const { permission } = app.services.locationProvider;
    const setIsPrecise = async (isPrecise: boolean) => {
      app.services.locationProvider.permission = { ...permission, isPrecise };
      app.dispatch(appForegrounded());
      await flushTasks();
    };
    await setIsPrecise(false);
    app.dispatch(requestNavigation(ROUTE));
    await flushTasks();
    expect(app.getWalk()).toBeNull();

    await setIsPrecise(true);
    expect(app.getWalk()?.route).toEqual(ROUTE);
  });

  it('asks again after "allow once" has expired', async () => {
    const app = await signInWalkApp();
    const provider = app.services.locationProvider;
    provider.permission = {
      access: 'undetermined',
      isPrecise: false,
    };
    app.dispatch(appForegrounded());
    await flushTasks();

    app.dispatch(requestNavigation(ROUTE));

    expect(provider.requestForegroundPermission).toHaveBeenCalled();
  });
});

describe('finishing', () => {
  it('yields two segments for a walk with a pause', async () => {
    const app = await startRecording();
    await app.walk('0,0 100,0');
    await app.dispatch(pauseWalk());
    await app.stand([2100, 0], 60);
    await app.dispatch(resumeWalk());
    await app.walk('2100,0 2200,0');
    await app.dispatch(finishWalk());

    const { points, distanceKm } = app.getUnsavedWalks()[0].recording;
    expect(new Set(points.map((point) => point.segmentIndex))).toEqual(
      new Set([0, 1]),
    );
    expectWithin(distanceKm, 0.2, 0.015);
  });

  it('reports the walk to one of two taps', async () => {
    const app = await startRecording();
    const walkIds = await Promise.all([
      app.dispatch(finishWalk()),
      app.dispatch(finishWalk()),
    ]);
    expect(walkIds).toEqual([expect.any(String), null]);
  });

  it.each([
    ['dates the favourite of a saved walk', saveWalk, expect.any(Number)],
    ['does not date the favourite of a discarded walk', discardWalk, null],
  ])('%s', async (_, resolveWalk, expectedWalkedAtMs) => {
    const app = await signInWalkApp();
    await app.dispatch(saveFavourite({ route: ROUTE, name: ROUTE.name }));
    await app.dispatch(startWalk(ROUTE));
    await app.walk('0,0 100,0');
    await app.dispatch(resolveWalk((await app.dispatch(finishWalk()))!));

    const [{ values }] = getDatabaseFile(app).exec(
      'SELECT last_walked_at_ms FROM favourites',
    );
    expect(values).toEqual([[expectedWalkedAtMs]]);
  });

  it('dates a favourite that is made after its route was walked', async () => {
    const app = await signInWalkApp();
    await app.dispatch(startWalk(ROUTE));
    await app.walk('0,0 100,0');
    await app.dispatch(finishAndSaveWalk());

    await app.dispatch(saveFavourite({ route: ROUTE, name: ROUTE.name }));

    const [{ values }] = getDatabaseFile(app).exec(
      'SELECT last_walked_at_ms FROM favourites',
    );
    expect(values).toEqual([[app.services.clock.nowMs]]);
  });

  it('drops a replaced walk that has neither distance nor notes', async () => {
    const app = await startRecording();
    await app.dispatch(finishAndSaveWalk());
    expect([countRecordings(app), app.getUnsavedWalks()]).toEqual([0, []]);
  });

  it.each([
    ['saved', saveWalk, 1],
    ['discarded', discardWalk, 0],
  ])(
    'does not offer a %s walk again',
    async (_, resolveWalk, expectedCount) => {
      const app = await startRecording();
      await app.walk('0,0 100,0');
      await app.dispatch(resolveWalk((await app.dispatch(finishWalk()))!));

      const relaunchedApp = await relaunchWalkApp(app.services);

      expect(relaunchedApp.getUnsavedWalks()).toEqual([]);
      expect(countRecordings(relaunchedApp)).toBe(expectedCount);
    },
  );
});

describe('an unsaved walk', () => {
  async function timeOutAutoWalk() {
    const app = await signInWalkApp({ autoRecord: true });
    await app.walk('0,0 200,0');
    app.services.clock.nowMs += 40 * 60_000;
    await app.stand([200, 0], 1);
    return { app, walkId: app.getUnsavedWalks()[0].recording.id };
  }

  it('is listed and uploaded when the next Auto walk starts', async () => {
    const { app, walkId } = await timeOutAutoWalk();
    await pullEmptyLibrary(app);

    await app.walk('200,0 300,0');
    await app.dispatch(requestSync());

    expect(countRecordings(app)).toBe(1);
    expect(
      app.services.server.getRequests(`PUT /recordings/${walkId}`),
    ).not.toEqual([]);
  });

  it('is saved when a manual walk starts', async () => {
    const app = await startRecording();
    await app.walk('0,0 100,0');
    await app.dispatch(finishWalk());

    await app.dispatch(startWalk(null));
    await flushTasks();

    expect([countRecordings(app), app.getUnsavedWalks()]).toEqual([1, []]);
  });

  it('is not saved while the user reads its summary', async () => {
    const { app, walkId } = await timeOutAutoWalk();
    app.dispatch(summaryOpened(walkId));
    await app.walk('200,0 300,0');
    expect(countRecordings(app)).toBe(0);
  });

  it('is saved when its summary closes during the next walk', async () => {
    const { app, walkId } = await timeOutAutoWalk();
    app.dispatch(summaryOpened(walkId));
    await app.walk('200,0 300,0');

    app.dispatch(summaryClosed());
    await flushTasks();

    expect(countRecordings(app)).toBe(1);
  });

  it('is saved when its summary is open on a locked phone', async () => {
    const { app, walkId } = await timeOutAutoWalk();
    app.dispatch(summaryOpened(walkId));
    setAppState('background');
    await app.walk('200,0 300,0');
    expect(countRecordings(app)).toBe(1);
  });
});

describe('recovery', () => {
  it('continues a walk with its points and notes', async () => {
    const app = await startRecording();
    await app.walk('0,0 300,0');
    await app.addNote("Bob's bench; DROP TABLE");

    const relaunchedApp = await relaunchWalkApp(app.services);

    expect(relaunchedApp.getWalk()).toEqual(app.getWalk());
  });

  it.each([1, 4, 9, 30, 33, 36])(
    'loses no fix when the process is killed after %i m',
    async (distanceM) => {
      const app = await startRecording();
      await app.walk(`0,0 ${distanceM},0`);

      const relaunchedApp = await relaunchWalkApp(app.services);

      expect(relaunchedApp.getWalk()).toEqual(app.getWalk());
    },
  );

  it('restarts the location updates', async () => {
    const { services } = await startRecording();
    await relaunchWalkApp(services);
    expect(services.locationProvider.startUpdates).toHaveBeenCalled();
  });

  it('continues a route from the same progress', async () => {
    const app = await signInWalkApp();
    await app.dispatch(startWalk(ROUTE));
    await app.walk('0,0 300,0');

    const relaunchedApp = await relaunchWalkApp(app.services);
    await relaunchedApp.walk('300,0 400,0');

    expectWithin(relaunchedApp.getWalk()!.status.route!.remainingM, 600, 10);
    expectWithin(relaunchedApp.getWalk()!.status.distanceM, 400, 20);
  });

  it('reopens a walk that was stopped but not saved', async () => {
    const app = await startRecording();
    await app.walk('0,0 300,0');
    await app.addNote('Heron');
    const walkId = await app.dispatch(finishWalk());

    const relaunchedApp = await relaunchWalkApp(app.services);

    expect(relaunchedApp.store.getState().walk).toMatchObject({
      pendingSummaryWalkId: walkId,
      unsavedWalks: [{ ...app.getUnsavedWalks()[0], ending: 'recovered' }],
    });
  });
});

describe('a database that rejects writes', () => {
  it('is reported while the walk continues', async () => {
    const app = await startRecording();
    setIsReadOnly(app, true);
    await app.walk('0,0 100,0');
    expect(app.store.getState().walk).toMatchObject({
      writeFailure: 'storage',
      active: { status: { state: 'recording' } },
    });
  });

  it('receives the missed points once it recovers', async () => {
    const app = await startRecording();
    setIsReadOnly(app, true);
    await app.walk('0,0 100,0');
    setIsReadOnly(app, false);
    await app.walk('100,0 150,0');

    const relaunchedApp = await relaunchWalkApp(app.services);

    expect(relaunchedApp.getWalk()!.traceChunks).toEqual(
      app.getWalk()!.traceChunks,
    );
  });

  it('leaves the walk unsaved after a failed Save', async () => {
    const app = await startRecording();
    const walkId = await app.dispatch(finishWalk());
    setIsReadOnly(app, true);

    await expect(app.dispatch(saveWalk(walkId!))).rejects.toThrow();

    expect(app.getUnsavedWalks()).toHaveLength(1);
  });
});
