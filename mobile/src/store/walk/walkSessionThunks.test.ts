import { createAppStore } from 'store/createAppStore';
import { appForegrounded } from 'store/lifecycle';
import { updatePreferences } from 'store/preferences/preferencesThunks';
import { launchApp, signOut } from 'store/session/sessionThunks';
import { createTestServices, START_TIME_MS } from 'test/createTestServices';
import { buildUser } from 'test/factories';
import { createSignedInStore } from 'test/createTestStore';
import { simulateStanding, simulateWalk } from 'test/simulatedWalks';
import { expectWithin, parsePath } from 'test/trackerDriver';
import {
  flushTasks,
  relaunchWalkApp,
  setAppState,
  signInWalkApp,
  type WalkApp,
} from 'test/walkApp';
import type { LocationFix } from 'types/location';
import { finishWalk, startWalk } from './walkCommands';
import { selectActiveWalk, selectHasUnsavedWalk } from './walkSlice';

describe('Auto mode', () => {
  it('has fixes delivered in batches while armed', async () => {
    const { services } = await signInWalkApp({ autoRecord: true });
    expect(services.locationProvider.updateOptions?.deliveryIntervalMs).toBe(
      10_000,
    );
  });

  it('stores no position while armed', async () => {
    const app = await signInWalkApp({ autoRecord: true });
    await app.stand([0, 0], 60);
    const [database] = app.services.sqliteDriver.files.values();
    expect(database.exec('SELECT * FROM walk_drafts')).toEqual([]);
  });

  it('applies a new sensitivity while armed', async () => {
    const app = await signInWalkApp({ autoRecord: true });
    await app.dispatch(updatePreferences({ autoStartSpeedKmh: 6 }));
    await app.walk('0,0 100,0');
    expect(app.getWalk()?.status.state).toBe('armed');
  });

  it('records on a locked phone without starting a service or an activity', async () => {
    const app = await signInWalkApp({ autoRecord: true });
    setAppState('background');
    jest.clearAllMocks();

    await app.walk('0,0 100,0');

    expect(app.services.liveActivity.update).toHaveBeenLastCalledWith(
      expect.objectContaining({ title: 'Recording' }),
    );
    expect(app.services.locationProvider.startUpdates).not.toHaveBeenCalled();
    expect(app.services.liveActivity.start).not.toHaveBeenCalled();
  });

  it('stays armed when the system relaunches the app in the background', async () => {
    const { services } = await signInWalkApp({ autoRecord: true });
    setAppState('background');

    const app = await relaunchWalkApp(services);
    await app.walk('0,0 100,0');

    expect(app.getWalk()?.status.state).toBe('recording');
    expect(services.locationProvider.startUpdates).not.toHaveBeenCalled();
    expect(services.locationProvider.stopUpdates).not.toHaveBeenCalled();
  });

  it('keeps a walk that timed out for its summary, and re-arms', async () => {
    const app = await signInWalkApp({ autoRecord: true });
    await app.walk('0,0 200,0');
    app.services.clock.nowMs += 40 * 60_000;

    await app.stand([200, 0], 1);

    expect(app.getUnsavedWalks()).toMatchObject([{ ending: 'timeout' }]);
    expect(app.getWalk()?.status.state).toBe('armed');
  });

  it('disarms when the permission is withdrawn', async () => {
    const app = await signInWalkApp({ autoRecord: true });
    app.services.locationProvider.permission = {
      access: 'denied',
      isPrecise: false,
    };
    app.dispatch(appForegrounded());
    await flushTasks();
    expect(app.getWalk()).toBeNull();
  });
});

describe('in the background', () => {
  /** Returns the walk's state at each store update. No timer runs meanwhile, so only `fixes` cause updates. */
  async function listStoreUpdates(app: WalkApp, fixes: LocationFix[]) {
    setAppState('background');
    const states: unknown[] = [];
    const unsubscribe = app.store.subscribe(() =>
      states.push(app.getWalk()?.status.state),
    );
    for (const fix of fixes) {
      app.services.clock.nowMs = fix.timestampMs;
      await app.services.locationProvider.emitFixes([fix]);
    }
    unsubscribe();
    return states;
  }

  async function startRecording() {
    const app = await signInWalkApp();
    await app.dispatch(startWalk(null));
    await flushTasks();
    return app;
  }

  it('an hour of fixes causes no store update', async () => {
    const fixes = simulateWalk(parsePath('0,0 5000,0'), {
      startMs: START_TIME_MS,
    });
    expect(await listStoreUpdates(await startRecording(), fixes)).toEqual([]);
  });

  it('Auto mode updates the store once for each change of state', async () => {
    const app = await signInWalkApp({ autoRecord: true });
    const fixes = [
      ...simulateWalk(parsePath('0,0 250,0'), { startMs: START_TIME_MS }),
      ...simulateStanding([250, 0], 300, { startMs: START_TIME_MS + 181_000 }),
    ];
    expect(await listStoreUpdates(app, fixes)).toEqual(['recording', 'paused']);
  });

  it('the store catches up on return to the app', async () => {
    const app = await startRecording();
    setAppState('background');
    await app.walk('0,0 300,0');

    setAppState('active');
    app.dispatch(appForegrounded());
    await flushTasks();

    expectWithin(app.getWalk()!.status.distanceM, 290, 15);
  });
});

describe('launch', () => {
  it('records a batch that arrives before the session has opened', async () => {
    const { services, dispatch } = await signInWalkApp();
    await dispatch(startWalk(null));
    const fixes = simulateWalk(parsePath('0,0 100,0'), {
      startMs: services.clock.nowMs,
    });
    services.clock.nowMs = fixes.at(-1)!.timestampMs;
    const store = createAppStore(services);

    const delivery = services.locationProvider.emitFixes(fixes);
    await Promise.all([delivery, store.dispatch(launchApp())]);

    expectWithin(selectActiveWalk(store.getState())!.status.distanceM, 90, 10);
    await store.dispatch(signOut());
  });

  it.each([
    ['with', async () => (await signInWalkApp()).services],
    ['without', async () => createTestServices()],
  ])(
    'removes stale updates and a stale activity %s a session',
    async (_, getServices) => {
      const { services } = await relaunchWalkApp(await getServices());
      expect(services.locationProvider.stopUpdates).toHaveBeenCalled();
      expect(services.liveActivity.end).toHaveBeenCalled();
    },
  );
});

describe('location updates stop', () => {
  it.each([
    ['a finish', '0,0 100,0', finishWalk()],
    ['disarming', '0,0 5,0', updatePreferences({ autoRecord: false })],
    ['a sign-out', '0,0 100,0', signOut()],
  ])('after %s', async (_, path, thunk) => {
    const app = await signInWalkApp({ autoRecord: true });
    await app.walk(path);

    await app.dispatch<Promise<unknown>>(thunk);
    await flushTasks();

    expect(app.services.locationProvider.updateOptions).toBeNull();
    expect(app.services.liveActivity.end).toHaveBeenCalled();
  });
});

describe('a sign-out during a walk', () => {
  async function signOutDuringWalk() {
    const app = await signInWalkApp();
    await app.dispatch(startWalk(null));
    await app.walk('0,0 100,0');
    await app.dispatch(signOut());
    await flushTasks();
    return app.services;
  }

  it('offers the walk at the next sign-in', async () => {
    const app = await signInWalkApp({}, await signOutDuringWalk());
    expect(app.getUnsavedWalks()).toMatchObject([
      { recording: { distanceKm: expect.closeTo(0.1) } },
    ]);
  });

  it('gives the sign-out as the cause', async () => {
    const app = await signInWalkApp({}, await signOutDuringWalk());
    expect(app.getUnsavedWalks()).toMatchObject([{ ending: 'signOut' }]);
  });

  it('shows nothing of it to another user', async () => {
    const { store } = await createSignedInStore({
      services: await signOutDuringWalk(),
      user: buildUser({ id: 'other-user' }),
    });
    await flushTasks();
    expect(selectHasUnsavedWalk(store.getState())).toBe(false);
  });
});
