import fc from 'fast-check';

import {
  simulateWalk,
  STATIONARY_DRIFT,
  WALK_START_MS,
} from 'test/simulatedWalks';
import {
  assertForSeeds,
  createTrackerDriver,
  expectWithin,
  parsePath,
} from 'test/trackerDriver';
import { computeDistanceM } from 'utils/geo';
import { createNextTracker } from './tracker';

const UNKNOWN_SPEEDS = [-1, null, 0];

describe('time', () => {
  it('excludes a pause from the elapsed time', () => {
    const driver = createTrackerDriver();
    driver.tickAfter(60);
    driver.pause();
    driver.tickAfter(300);
    driver.resume();
    driver.tickAfter(30);
    expect(driver.getStatus().elapsedMs).toBe(90_000);
  });

  it('excludes a stop from the moving time', () => {
    const driver = createTrackerDriver();
    driver.walk(parsePath('0,0 500,0'));
    driver.stand([500, 0], 600);
    driver.walk(parsePath('500,0 1000,0'));
    driver.finish();
    expectWithin(driver.getStatus().movingMs, 720_000, 15_000);
  });

  it('ends an abandoned walk at its last fix', () => {
    const driver = createTrackerDriver();
    driver.walk(parsePath('0,0 500,0'));
    const lastFixMs = driver.nowMs;
    driver.tickAfter(20 * 3600);
    driver.finish();
    expect(driver.tracker.recorder.endedAtMs).toBe(lastFixMs);
  });
});

describe('speed', () => {
  it('is the mean of the last 5 fixes', () => {
    const driver = createTrackerDriver();
    const speedsMps = [9, 1, 1, 1, 2, 2.5];
    driver.deliverEach(
      simulateWalk(parsePath('0,0 7,0')).map((fix, index) => ({
        ...fix,
        speedMps: speedsMps[index],
      })),
    );
    expect(driver.getStatus().speedKmh).toBeCloseTo(1.5 * 3.6);
  });

  it.each(UNKNOWN_SPEEDS)(
    'comes from positions when reported as %p',
    (speedMps) => {
      const driver = createTrackerDriver();
      driver.walk(parsePath('0,0 100,0'), { overrides: { speedMps } });
      expectWithin(driver.getStatus().speedKmh, 5, 0.2);
    },
  );

  it.each<[number | null, number]>([
    [0, 0],
    [0, 5],
    [-1, 0],
    [null, 0],
  ])(
    'is 0 five fixes after a stop, when reported as %p with %i m of noise',
    (speedMps, noiseM) => {
      const driver = createTrackerDriver();
      driver.walk(parsePath('0,0 100,0'), { noiseM });
      driver.stand([100, 0], 5, { noiseM, overrides: { speedMps } });
      expect(driver.getStatus().speedKmh).toBe(0);
    },
  );

  it('falls to 0 when fixes stop', () => {
    const driver = createTrackerDriver();
    driver.walk(parsePath('0,0 100,0'));
    driver.tickAfter(30);
    expect(driver.getStatus().speedKmh).toBe(0);
  });
});

describe('Manual mode', () => {
  it('keeps recording through an hour of standing still', () => {
    const driver = createTrackerDriver();
    driver.stand([0, 0], 3600);
    expect(driver.getStatus().state).toBe('recording');
  });

  it('stays paused while the walker moves', () => {
    const driver = createTrackerDriver();
    driver.pause();
    driver.walk(parsePath('0,0 3000,0'));
    expect(driver.getStatus().state).toBe('paused');
  });
});

describe('Auto mode', () => {
  function startAutoWalk() {
    const driver = createTrackerDriver('auto');
    driver.walk(parsePath('0,0 500,0'));
    return driver;
  }

  it.each([
    [19, 'armed'],
    [20, 'recording'],
  ])('after %i s at 3.6 km/h is %s', (seconds, expectedState) => {
    const driver = createTrackerDriver('auto');
    driver.walk(parsePath(`0,0 ${seconds},0`), { speedKmh: 3.6 });
    expect(driver.getStatus().state).toBe(expectedState);
  });

  it('stays armed below the start speed', () => {
    const driver = createTrackerDriver('auto');
    driver.walk(parsePath('0,0 200,0'), { speedKmh: 2 });
    expect(driver.getStatus().state).toBe('armed');
  });

  it('stays armed through bursts shorter than 20 s', () => {
    const driver = createTrackerDriver('auto');
    driver.walk(parsePath('0,0 12,0'));
    driver.stand([12, 0], 30);
    driver.walk(parsePath('12,0 24,0'));
    expect(driver.getStatus().state).toBe('armed');
  });

  it.each([1000, 10_000])(
    'stays armed through ten minutes of drift, with a fix every %i ms',
    (intervalMs) => {
      assertForSeeds((seed) => {
        const driver = createTrackerDriver('auto');
        driver.stand([0, 0], 600, { ...STATIONARY_DRIFT, intervalMs, seed });
        expect(driver.getStatus().state).toBe('armed');
      });
    },
  );

  it('starts within 30 s at 4 km/h with a fix every 10 s', () => {
    const driver = createTrackerDriver('auto');
    driver.walk(parsePath('0,0 33,0'), { speedKmh: 4, intervalMs: 10_000 });
    expect(driver.getStatus().state).toBe('recording');
  });

  it.each(UNKNOWN_SPEEDS)('starts when speed is reported as %p', (speedMps) => {
    const driver = createTrackerDriver('auto');
    driver.walk(parsePath('0,0 42,0'), { overrides: { speedMps } });
    expect(driver.getStatus().state).toBe('recording');
  });

  it('includes the first 20 s in the trace', () => {
    const driver = createTrackerDriver('auto');
    driver.stand([0, 0], 120);
    const fixes = simulateWalk(parsePath('0,0 100,0'), {
      startMs: driver.nowMs,
    });
    driver.deliverEach(fixes);
    expect(computeDistanceM(driver.points[0], fixes[0])).toBeLessThan(2);
  });

  it.each([
    [174, 'recording'],
    [186, 'paused'],
  ])('after %i s of drift is %s', (seconds, expectedState) => {
    assertForSeeds((seed) => {
      const driver = startAutoWalk();
      driver.stand([500, 0], seconds, { ...STATIONARY_DRIFT, seed });
      expect(driver.getStatus().state).toBe(expectedState);
    });
  });

  it.each([300, 307, 314, 321])(
    'pauses 3 min after a stop at %i m',
    (distanceM) => {
      const driver = createTrackerDriver('auto');
      driver.walk(parsePath(`0,0 ${distanceM},0`));
      const stopMs = driver.nowMs;
      driver.stand([distanceM, 0], 300);
      expectWithin(
        driver.tracker.recorder.stateSinceMs - stopMs,
        180_000,
        1000,
      );
    },
  );

  it('stays paused through drift with a fix every 10 s', () => {
    assertForSeeds((seed) => {
      const driver = startAutoWalk();
      driver.stand([500, 0], 900, {
        ...STATIONARY_DRIFT,
        intervalMs: 10_000,
        seed,
      });
      expectWithin(driver.getStatus().elapsedMs, 540_000, 15_000);
    });
  });

  it('resumes from fixes that arrive after the timeout that they would have prevented', () => {
    const driver = startAutoWalk();
    const lateFixes = simulateWalk(parsePath('500,0 800,0'), {
      startMs: driver.nowMs,
    });
    driver.tickAfter(216);
    driver.deliverBatch(lateFixes);
    expectWithin(driver.getStatus().distanceM, 800, 24);
  });

  it('resumes on leaving the stationary radius, and loses no distance', () => {
    const driver = startAutoWalk();
    driver.stand([500, 0], 600);
    driver.walk(parsePath('500,0 1000,0'));
    expect(driver.getStatus().state).toBe('recording');
    expectWithin(driver.getStatus().distanceM, 1000, 30);
  });

  it.each([
    [22 * 60, 'paused'],
    [23 * 60, 'finished'],
  ])('%i s after the last fix is %s', (seconds, expectedState) => {
    const driver = startAutoWalk();
    driver.tickAfter(seconds);
    expect(driver.getStatus().state).toBe(expectedState);
  });

  it('finishes at the last movement when the next fix is 40 min later', () => {
    const driver = startAutoWalk();
    driver.stand([900, 0], 0, { startMs: driver.nowMs + 40 * 60_000 });

    expect(driver.getStatus().state).toBe('finished');
    expectWithin(
      driver.tracker.recorder.endedAtMs,
      WALK_START_MS + 360_000,
      15_000,
    );
  });

  it('hands the fixes after a timeout to the next tracker', () => {
    const driver = startAutoWalk();
    const batch = simulateWalk(parsePath('500,0 800,0'), {
      startMs: driver.nowMs + 40 * 60_000,
    });
    driver.deliverBatch(batch);
    driver.tracker = createNextTracker(driver.tracker);
    driver.deliverBatch(batch);
    expectWithin(driver.getStatus().distanceM, 300, 20);
  });
});

describe('checkpoint', () => {
  it('gives the same trace wherever the process restarts', () => {
    const fixes = simulateWalk(parsePath('0,0 200,0 200,200'), { noiseM: 5 });
    const expected = createTrackerDriver('auto');
    expected.deliverEach(fixes);

    fc.assert(
      fc.property(fc.nat(fixes.length), (restartIndex) => {
        const driver = createTrackerDriver('auto');
        driver.deliverEach(fixes.slice(0, restartIndex));
        driver.restart();
        driver.deliverEach(fixes.slice(restartIndex));
        expect(driver.points).toEqual(expected.points);
      }),
      { seed: 12, numRuns: 30 },
    );
  });

  it('does not grow with the trace', () => {
    const driver = createTrackerDriver();
    driver.walk(parsePath('0,0 1000,0'), { noiseM: 5 });
    const earlyLength = JSON.stringify(driver.tracker).length;
    driver.walk(parsePath('1000,0 8000,0'), { noiseM: 5 });
    expect(JSON.stringify(driver.tracker).length).toBeLessThan(
      earlyLength * 1.1,
    );
  });
});
