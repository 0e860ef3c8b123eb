import { simulateWalk } from 'test/simulatedWalks';
import {
  createTrackerDriver,
  expectWithin,
  parsePath,
} from 'test/trackerDriver';
import type { RecordingMode } from 'types/domain';

const HOUR_MS = 3_600_000;
const LEG_MS = 360_000;

function walkFirstLeg(mode: RecordingMode = 'manual') {
  const driver = createTrackerDriver(mode);
  driver.walk(parsePath('0,0 500,0'));
  return driver;
}

describe.each([
  ['with the fixes', HOUR_MS],
  ['without the fixes', 0],
])('a clock that is set forward an hour %s', (_, fixJumpMs) => {
  function walkAcrossJump(mode: RecordingMode) {
    const driver = walkFirstLeg(mode);
    driver.setClockForward(HOUR_MS, fixJumpMs);
    driver.tickAfter(1);
    driver.walk(parsePath('501,0 1000,0'));
    return driver;
  }

  it('leaves the stopwatch unchanged', () => {
    expectWithin(
      walkAcrossJump('manual').getStatus().elapsedMs,
      2 * LEG_MS,
      3000,
    );
  });

  it('does not end a walk in Auto mode', () => {
    expectWithin(walkAcrossJump('auto').getStatus().distanceM, 1000, 30);
  });
});

it.each([45_000, 300_000, 365 * 24 * HOUR_MS])(
  'leaves out a jump of %i ms while the walker stands',
  (durationMs) => {
    const driver = walkFirstLeg();
    driver.stand([500, 0], 20);
    driver.setClockForward(durationMs);
    driver.stand([500, 0], 40);
    expectWithin(driver.getStatus().elapsedMs, LEG_MS + 60_000, 3000);
  },
);

it('leaves out a change of the date and, 10 s later, of the time', () => {
  const driver = walkFirstLeg();
  driver.setClockForward(24 * HOUR_MS);
  driver.stand([500, 0], 10);
  driver.setClockForward(HOUR_MS);
  driver.stand([500, 0], 50);
  expectWithin(driver.getStatus().elapsedMs, LEG_MS + 60_000, 3000);
});

it('leaves out a jump in the middle of a batch', () => {
  const driver = walkFirstLeg();
  const fixes = simulateWalk(parsePath('500,0 514,0'), {
    startMs: driver.nowMs,
  });
  driver.setClockForward(HOUR_MS);
  driver.deliverBatch(
    fixes.map((fix, index) =>
      index < 5 ? { ...fix, timestampMs: fix.timestampMs - HOUR_MS } : fix,
    ),
  );
  driver.walk(parsePath('514,0 1000,0'));
  expectWithin(driver.getStatus().elapsedMs, 2 * LEG_MS, 3000);
});

describe('deep sleep', () => {
  it('counts as time when the walker has moved on', () => {
    const driver = walkFirstLeg();
    driver.sleepDeeply(LEG_MS);
    driver.walk(parsePath('1000,0 1500,0'));
    expectWithin(driver.getStatus().elapsedMs, 3 * LEG_MS, 3000);
  });

  it('counts as time after a short underpass with an inaccurate first fix', () => {
    const driver = walkFirstLeg();
    driver.sleepDeeply(36_000);
    driver.walk(parsePath('550,0 1000,0'), { overrides: { accuracyM: 30 } });
    expectWithin(driver.getStatus().elapsedMs, 2 * LEG_MS, 3000);
  });

  it('counts as time when a batch covers it', () => {
    const driver = walkFirstLeg();
    const fixes = simulateWalk(parsePath('500,0 1000,0'), {
      startMs: driver.nowMs,
    });
    driver.sleepDeeply(LEG_MS);
    driver.deliverBatch(fixes);
    expectWithin(driver.getStatus().elapsedMs, 2 * LEG_MS, 3000);
  });

  it('ends a walk in Auto mode when no fix follows', () => {
    const driver = walkFirstLeg('auto');
    driver.sleepDeeply(HOUR_MS);
    driver.tickAfter(31);
    expect(driver.getStatus().state).toBe('finished');
  });

  it('ends a walk in Auto mode on a phone that wakes only for sparse fixes', () => {
    const driver = walkFirstLeg('auto');
    for (let minute = 0; minute < 30; minute += 1) {
      driver.sleepDeeply(59_000);
      driver.tickAfter(1);
      driver.stand([500, 0], 0);
    }
    expect(driver.getStatus().state).toBe('finished');
  });

  it('adds nothing to the stopwatch during a pause', () => {
    const driver = walkFirstLeg();
    driver.pause();
    driver.sleepDeeply(HOUR_MS);
    driver.resume();
    driver.walk(parsePath('600,0 1100,0'));
    expectWithin(driver.getStatus().elapsedMs, 2 * LEG_MS, 3000);
  });
});
