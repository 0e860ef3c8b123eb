import {
  createGuidedRoute,
  simulateWalk,
  WALK_START_MS,
} from 'test/simulatedWalks';
import {
  createTrackerDriver,
  expectWithin,
  parsePath,
} from 'test/trackerDriver';
import { createTracker, trackFixes } from './tracker';

const HOUR_MS = 3_600_000;
/** 1,024 weeks: the error of a receiver that missed a GPS week rollover. */
const ROLLOVER_MS = 1024 * 7 * 24 * HOUR_MS;
const ROUTE = createGuidedRoute(parsePath('0,0 750,0 750,750'), {
  instructions: [
    { type: 'left', pointIndex: 1, streetName: null, previousStreetName: null },
  ],
});

function walkAcrossChange(clockErrorMs: number, fixTimeErrorMs: number) {
  const driver = createTrackerDriver('manual', ROUTE);
  driver.walk(parsePath('0,0 500,0'));
  Object.assign(driver, { clockErrorMs, fixTimeErrorMs });
  driver.walk(parsePath('500,0 750,0 750,750'));
  driver.finish();
  return driver;
}

const MEASURABLE_CHANGES: [string, number, number][] = [
  ['the clock and the fixes go back 6 min', -360_000, -360_000],
  ['the clock and the fixes go back 5 s', -5000, -5000],
  ['only the clock goes back an hour', -HOUR_MS, 0],
  ['only the clock goes forward an hour', HOUR_MS, 0],
  ['only the fixes go back 19 years', 0, -ROLLOVER_MS],
  ['only the fixes go forward a day', 0, 24 * HOUR_MS],
];

it.each([
  ...MEASURABLE_CHANGES,
  ['the clock and the fixes go forward an hour', HOUR_MS, HOUR_MS],
])(
  'keeps distance, moving time and cues when %s',
  (_, clockErrorMs, fixTimeErrorMs) => {
    const driver = walkAcrossChange(clockErrorMs, fixTimeErrorMs);
    expectWithin(driver.getStatus().distanceM, 1500, 15);
    expectWithin(driver.getStatus().movingMs, 1_080_000, 15_000);
    expect(driver.getCueTypes()).toEqual(['turn', 'arrival']);
  },
);

it.each(MEASURABLE_CHANGES)(
  'keeps the stopwatch when %s',
  (_, clockErrorMs, fixTimeErrorMs) => {
    const driver = walkAcrossChange(clockErrorMs, fixTimeErrorMs);
    expectWithin(driver.getStatus().elapsedMs, 1_080_000, 3000);
  },
);

it.each([-ROLLOVER_MS, -60_000, 300_000])(
  'dates the trace by the clock when fixes are off by %i ms from the start',
  (fixTimeErrorMs) => {
    const driver = createTrackerDriver();
    driver.fixTimeErrorMs = fixTimeErrorMs;
    driver.walk(parsePath('0,0 1000,0'));
    driver.finish();
    expectWithin(driver.getStatus().distanceM, 1000, 10);
    expectWithin(driver.points[0].timestampMs, WALK_START_MS, 1000);
  },
);

it('records wrongly dated fixes that arrive in batches', () => {
  const driver = createTrackerDriver('auto');
  driver.fixTimeErrorMs = -ROLLOVER_MS;
  const fixes = simulateWalk(parsePath('0,0 1000,0'));
  for (let index = 0; index < fixes.length; index += 10) {
    driver.deliverBatch(fixes.slice(index, index + 10));
  }
  driver.finish();
  expectWithin(driver.getStatus().distanceM, 1000, 15);
});

it('keeps the dates of queued fixes that are delivered one by one', () => {
  const driver = createTrackerDriver();
  driver.tickAfter(3600);
  driver.deliverEach(simulateWalk(parsePath('0,0 1000,0')));
  driver.finish();
  expectWithin(
    driver.points.at(-1)!.timestampMs,
    WALK_START_MS + 720_000,
    3000,
  );
});

it('dates a walk by a clock that was corrected while armed', () => {
  const driver = createTrackerDriver('auto');
  driver.stand([0, 0], 60);
  Object.assign(driver, { clockErrorMs: -HOUR_MS, fixTimeErrorMs: -HOUR_MS });
  driver.stand([0, 0], 60);
  const expectedMs = driver.getDeviceTimeMs();
  driver.walk(parsePath('0,0 200,0'));
  expectWithin(driver.tracker.recorder.startedAtMs, expectedMs, 10_000);
});

it('keeps the fixes that follow two batches which were only delivered late', () => {
  const fixes = simulateWalk(parsePath('0,0 3000,0'));
  const endMs = fixes[fixes.length - 1].timestampMs;
  const tracker = createTracker('manual', WALK_START_MS, 2.5);
  trackFixes(tracker, null, fixes.slice(0, 300), fixes[299].timestampMs);

  trackFixes(tracker, null, [fixes[300]], endMs - 1000);
  trackFixes(tracker, null, [fixes[301]], endMs);
  trackFixes(tracker, null, fixes.slice(302), endMs);

  expect(tracker.recorder.trace.distanceM).toBeGreaterThan(2900);
});
