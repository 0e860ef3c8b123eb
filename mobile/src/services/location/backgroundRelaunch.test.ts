import * as TaskManager from 'expo-task-manager';

import { startWalk } from 'store/walk/walkCommands';
import { simulateWalk } from 'test/simulatedWalks';
import { parsePath } from 'test/trackerDriver';
import { relaunchWalkApp, signInWalkApp } from 'test/walkApp';
import type { LocationFix } from 'types/location';
import { deviceLocationProvider } from './deviceLocationProvider';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const [[taskName, executeTask]] = jest.mocked(TaskManager.defineTask).mock
  .calls;

/** As TaskManagerModule.swift does once JavaScript listens: one event each, none awaited. */
function flushEventQueue(fixes: LocationFix[]) {
  return Promise.all(
    fixes.map(({ lat, lon, accuracyM, speedMps, timestampMs }, index) => {
      const coords = {
        latitude: lat,
        longitude: lon,
        accuracy: accuracyM,
        speed: speedMps,
      };
      return executeTask({
        data: { locations: [{ coords, timestamp: timestampMs }] },
        error: null,
        executionInfo: { eventId: String(index), taskName },
      });
    }),
  );
}

it.each(['manual', 'auto'])(
  'continues a %s walk with the fixes that iOS queued while no JavaScript ran',
  async (mode) => {
    const app = await signInWalkApp({ autoRecord: mode === 'auto' });
    const { clock, locationProvider } = app.services;
    if (mode === 'manual') await app.dispatch(startWalk(null));
    await app.walk('0,0 0,300');
    const queuedFixes = simulateWalk(parsePath('0,300 0,3000'), {
      startMs: clock.nowMs,
    });
    clock.nowMs = queuedFixes.at(-1)!.timestampMs;
    Object.assign(locationProvider, {
      onFixes: deviceLocationProvider.onFixes,
    });

    const [relaunchedApp] = await Promise.all([
      relaunchWalkApp(app.services),
      flushEventQueue(queuedFixes),
    ]);

    expect(relaunchedApp.getUnsavedWalks()).toEqual([]);
    expect(relaunchedApp.getWalk()?.status.distanceM).toBeGreaterThan(2_900);
  },
);
