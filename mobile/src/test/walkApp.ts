import { AppState, type AppStateStatus } from 'react-native';

import { addWalkNote, beginWalkNote } from 'store/walk/walkCommands';
import {
  noteTargetChanged,
  selectActiveWalk,
  selectNoteTarget,
  selectUnsavedWalks,
} from 'store/walk/walkSlice';
import type { Preferences } from 'types/domain';
import type { LocationFix } from 'types/location';
import type { TestServices } from './createTestServices';
import {
  createSignedInStore,
  launchStore,
  type TestApp,
} from './createTestStore';
import {
  simulateStanding,
  simulateWalk,
  type FixOptions,
  type GridPoint,
} from './simulatedWalks';
import { parsePath } from './trackerDriver';

export function setAppState(appState: AppStateStatus) {
  AppState.currentState = appState;
}

/** The interval at which Testing Library's `findBy*` and `waitFor` poll. */
const QUERY_POLL_INTERVAL_MS = 50;
const setRealInterval = setInterval;

// No other interval runs, so the store of a terminated process publishes nothing.
beforeEach(() => {
  jest
    .spyOn(global, 'setInterval')
    .mockImplementation((callback, intervalMs) =>
      intervalMs === QUERY_POLL_INTERVAL_MS
        ? setRealInterval(callback, intervalMs)
        : (0 as never),
    );
  setAppState('active');
});

/** Lets listeners and queued tasks run to their end. */
export function flushTasks() {
  return new Promise((resolve) => setTimeout(resolve));
}

function createWalkApp({ store, services }: TestApp) {
  async function deliverEach(fixes: LocationFix[]) {
    for (const fix of fixes) {
      services.clock.nowMs = fix.timestampMs;
      await services.locationProvider.emitFixes([fix]);
    }
    await flushTasks();
  }

  return {
    store,
    services,
    dispatch: store.dispatch,
    getWalk: () => selectActiveWalk(store.getState()),
    getUnsavedWalks: () => selectUnsavedWalks(store.getState()),
    async addNote(text: string) {
      store.dispatch(beginWalkNote());
      await store.dispatch(
        addWalkNote(text, selectNoteTarget(store.getState())!),
      );
      store.dispatch(noteTargetChanged(null));
    },
    async runTick() {
      const [handleTick] = jest
        .mocked(setInterval)
        .mock.calls.findLast(
          ([, intervalMs]) => intervalMs !== QUERY_POLL_INTERVAL_MS,
        )!;
      await handleTick();
      await flushTasks();
    },
    walk: (path: string, options?: FixOptions) =>
      deliverEach(
        simulateWalk(parsePath(path), {
          startMs: services.clock.nowMs,
          ...options,
        }),
      ),
    stand: (point: GridPoint, seconds: number) =>
      deliverEach(
        simulateStanding(point, seconds, { startMs: services.clock.nowMs }),
      ),
  };
}

export type WalkApp = ReturnType<typeof createWalkApp>;

export async function signInWalkApp(
  preferences?: Partial<Preferences>,
  services?: TestServices,
) {
  const app = await createSignedInStore({ preferences, services });
  await flushTasks();
  return createWalkApp(app);
}

/** Starts a new process on the same phone, with the call counts of its services at zero. */
export async function relaunchWalkApp(services: TestServices) {
  jest.clearAllMocks();
  const app = await launchStore(services);
  await flushTasks();
  return createWalkApp(app);
}
