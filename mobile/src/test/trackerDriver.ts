import fc from 'fast-check';

import { DEFAULT_AUTO_START_SPEED_KMH } from 'constants/walking';
import { createCourses, type GuidedRoute } from 'tracking/course';
import type { Cue } from 'tracking/guidance';
import type { TracePoint } from 'tracking/traceStep';
import {
  createTracker,
  finishTracker,
  pauseTracker,
  reportClockGain,
  resumeTracker,
  trackFixes,
} from 'tracking/tracker';
import { getTrackerStatus, type WayBack } from 'tracking/trackerStatus';
import type { RecordingMode } from 'types/domain';
import type { LocationFix } from 'types/location';
import {
  simulateStanding,
  simulateWalk,
  WALK_START_MS,
  type FixOptions,
  type GridPoint,
} from './simulatedWalks';

/** Drives a tracker in simulated time and collects its output. */
export function createTrackerDriver(
  mode: RecordingMode = 'manual',
  route?: GuidedRoute,
) {
  const courses = route ? createCourses(route) : null;
  const driver = {
    tracker: createTracker(mode, WALK_START_MS, DEFAULT_AUTO_START_SPEED_KMH),
    nowMs: WALK_START_MS,
    /** The errors of the device's clock and of the fixes' timestamps against `nowMs`. */
    clockErrorMs: 0,
    fixTimeErrorMs: 0,
    getDeviceTimeMs: (): number => driver.nowMs + driver.clockErrorMs,
    points: [] as TracePoint[],
    cues: [] as Cue[],
    getStatus: (wayBack?: WayBack) =>
      getTrackerStatus(
        driver.tracker,
        courses,
        driver.getDeviceTimeMs(),
        wayBack,
      ),
    getRouteStatus: () => driver.getStatus().route!,
    getCueTypes: () => driver.cues.map((cue) => cue.type),
    getExclusionTypes: (): string[] =>
      driver.tracker.recorder.exclusions.map(({ type }) => type),
    deliverBatch(fixes: LocationFix[]) {
      const timestampsMs = fixes.map((fix) => fix.timestampMs);
      driver.nowMs = Math.max(driver.nowMs, ...timestampsMs);
      const update = trackFixes(
        driver.tracker,
        courses,
        fixes.map((fix) => ({
          ...fix,
          timestampMs: fix.timestampMs + driver.fixTimeErrorMs,
        })),
        driver.getDeviceTimeMs(),
      );
      driver.points.push(...update.points);
      driver.cues.push(...update.cues);
    },
    deliverEach(fixes: LocationFix[]) {
      fixes.forEach((fix) => driver.deliverBatch([fix]));
    },
    walk(points: GridPoint[], options?: FixOptions) {
      driver.deliverEach(
        simulateWalk(points, { startMs: driver.nowMs, ...options }),
      );
    },
    stand(point: GridPoint, seconds: number, options?: FixOptions) {
      driver.deliverEach(
        simulateStanding(point, seconds, { startMs: driver.nowMs, ...options }),
      );
    },
    tickAfter(seconds: number) {
      driver.nowMs += seconds * 1000;
      driver.deliverBatch([]);
    },
    setClockForward(durationMs: number, fixJumpMs = durationMs) {
      driver.clockErrorMs += durationMs;
      driver.fixTimeErrorMs += fixJumpMs;
      reportClockGain(driver.tracker, durationMs);
    },
    /** Time passes, and the monotonic clock misses it. */
    sleepDeeply(durationMs: number) {
      driver.nowMs += durationMs;
      reportClockGain(driver.tracker, durationMs);
    },
    pause() {
      driver.points.push(
        ...pauseTracker(driver.tracker, driver.getDeviceTimeMs()),
      );
    },
    resume: () => resumeTracker(driver.tracker, driver.getDeviceTimeMs()),
    finish() {
      driver.points.push(
        ...finishTracker(driver.tracker, driver.getDeviceTimeMs()),
      );
    },
    restart() {
      driver.tracker = JSON.parse(JSON.stringify(driver.tracker));
    },
  };
  return driver;
}

/** Parses "0,0 100,0" into grid points. */
export function parsePath(text: string): GridPoint[] {
  return text
    .split(' ')
    .map((pair) => pair.split(',').map(Number) as GridPoint);
}

export function assertForSeeds(check: (seed: number) => void) {
  fc.assert(fc.property(fc.integer({ min: 1, max: 1e6 }), check), {
    seed: 4,
    numRuns: 25,
  });
}

export function expectWithin(
  actual: number,
  expected: number,
  tolerance: number,
) {
  expect(actual).toBeGreaterThanOrEqual(expected - tolerance);
  expect(actual).toBeLessThanOrEqual(expected + tolerance);
}
