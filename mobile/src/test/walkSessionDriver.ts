import { createUserDatabases } from 'database/userDatabases';
import type { LocationFix } from 'types/location';
import { buildDirectPath } from 'walk/headBack';
import { createWalkSession } from 'walk/walkSession';
import { createTestServices } from './createTestServices';
import { USER_ID } from './factories';
import {
  simulateStanding,
  simulateWalk,
  type FixOptions,
  type GridPoint,
} from './simulatedWalks';
import { parsePath } from './trackerDriver';

// No tick runs, so a session that models a killed process stays silent.
beforeEach(() => {
  jest.spyOn(global, 'setInterval').mockReturnValue(0 as never);
});

/** Opens a session without a store. Passing the services of an earlier one models a restart. */
export async function openTestSession(services = createTestServices()) {
  const userDatabases = createUserDatabases(services.sqliteDriver);
  const options = {
    clock: services.clock,
    crashReporter: services.crashReporter,
    generateId: services.generateId,
    openDatabase: () => userDatabases.openDatabase(USER_ID),
    fetchReturnPath: jest.fn().mockResolvedValue(null),
    fetchHeadBackPath: jest.fn(async (start, end) => ({
      path: buildDirectPath(start, end),
      isDirect: true,
    })),
    saveRecording: jest.fn().mockResolvedValue(undefined),
    onSnapshot: jest.fn(),
    onCue: jest.fn(),
  };
  const session = createWalkSession(options);
  await session.restoreWalks();

  async function deliverFixes(fixes: LocationFix[]) {
    for (const fix of fixes) {
      services.clock.nowMs = fix.timestampMs;
      await session.receiveFixes([fix]);
    }
  }

  return {
    ...session,
    services,
    options,
    getWalk: () => session.getSnapshot().active,
    getUnsavedWalks: () => session.getSnapshot().unsavedWalks,
    walk: (path: string, fixOptions?: FixOptions) =>
      deliverFixes(
        simulateWalk(parsePath(path), {
          startMs: services.clock.nowMs,
          ...fixOptions,
        }),
      ),
    stand: (point: GridPoint, seconds: number) =>
      deliverFixes(
        simulateStanding(point, seconds, { startMs: services.clock.nowMs }),
      ),
  };
}
