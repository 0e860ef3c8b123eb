import {
  createStaircase,
  simulateWalk,
  STATIONARY_DRIFT,
  type FixOptions,
  type GridPoint,
} from 'test/simulatedWalks';
import {
  assertForSeeds,
  createTrackerDriver,
  expectWithin,
  parsePath,
} from 'test/trackerDriver';
import { convertToLatLon } from 'utils/geo';
import { splitIntoSegments } from 'utils/traceSegments';
import { createMeasuredLine } from './measuredLine';
import { computeSplits } from './traceSplits';

function measureWalkM(path: GridPoint[], options?: FixOptions) {
  const driver = createTrackerDriver();
  driver.walk(path, options);
  driver.finish();
  return driver.getStatus().distanceM;
}

describe('a 3 km walk at 1 Hz with 5 m noise is within 3%', () => {
  const outAndBack = parsePath('0,0 500,0 0,0 0,500 0,0 -500,0 0,0');

  it.each<[string, GridPoint[], FixOptions]>([
    ['on a straight line', parsePath('0,0 3000,0'), {}],
    ['with U-turns', outAndBack, {}],
    ['with a turn every 60 m', createStaircase(3000, 60), {}],
    ['at 3 km/h', createStaircase(3000, 150), { speedKmh: 3 }],
    [
      'with no reported speed or accuracy',
      createStaircase(3000, 60),
      { overrides: { speedMps: null, accuracyM: null } },
    ],
    [
      'with a reported accuracy of 15 m',
      createStaircase(3000, 60),
      STATIONARY_DRIFT,
    ],
  ])('%s', (_, path, options) => {
    assertForSeeds((seed) => {
      expectWithin(
        measureWalkM(path, { noiseM: 5, seed, ...options }),
        3000,
        90,
      );
    });
  });
});

describe('distance', () => {
  it.each([50, 60, 150])(
    'is within 3%% with no noise and a turn every %i m',
    (legLengthM) => {
      expectWithin(measureWalkM(createStaircase(3000, legLengthM)), 3000, 90);
    },
  );

  it('is within 4% of the line through precise fixes on 5 m zigzags', () => {
    const path = createStaircase(3000, 5);
    const { lengthM } = createMeasuredLine(
      simulateWalk(path).map(convertToLatLon),
    );
    expectWithin(measureWalkM(path), lengthM, 0.04 * lengthM);
  });

  it.each<[number, FixOptions['overrides']]>([
    [30, {}],
    [15, {}],
    [60, {}],
    [30, { speedMps: null, accuracyM: null }],
  ])(
    'is within 5%% at 2 km/h with 4 m of error that wanders over %i s, and %j',
    (wanderSeconds, overrides) => {
      assertForSeeds((seed) => {
        const options = {
          speedKmh: 2,
          wanderM: 4,
          wanderSeconds,
          seed,
          overrides,
        };
        expectWithin(
          measureWalkM(parsePath('0,0 500,0 500,500'), options),
          1000,
          50,
        );
      });
    },
  );

  it.each([3, 4, 5])(
    'is within 5%% at %i km/h with 4 m of error that wanders over 15 s',
    (speedKmh) => {
      assertForSeeds((seed) => {
        const options = { speedKmh, wanderM: 4, wanderSeconds: 15, seed };
        expectWithin(
          measureWalkM(parsePath('0,0 500,0 500,500'), options),
          1000,
          50,
        );
      });
    },
  );

  it('is not lengthened by an overstated speed', () => {
    const overstated = { overrides: { speedMps: 3 } };
    expectWithin(measureWalkM(parsePath('0,0 1000,0'), overstated), 1000, 5);
  });

  it('is not lengthened by sideways wander that the reported speed does not confirm', () => {
    const wandering = { speedKmh: 7, overrides: { speedMps: 5 / 3.6 } };
    const straightM = 3000 / Math.SQRT2;
    expectWithin(
      measureWalkM(createStaircase(3000, 2), wandering),
      straightM,
      60,
    );
  });

  it.each([0, 20, 120])(
    'ends where the walker did, with Stop pressed %i s later',
    (seconds) => {
      const driver = createTrackerDriver();
      driver.walk(parsePath('0,0 207,0'));
      driver.stand([207, 0], seconds);
      driver.finish();
      expectWithin(driver.getStatus().distanceM, 207, 3);
    },
  );

  it.each([100, 103, 106, 109])(
    'keeps the tip of a U-turn after %i m',
    (lengthM) => {
      const driver = createTrackerDriver();
      driver.walk(parsePath(`0,0 ${lengthM},0 0,0`));
      driver.stand([0, 0], 10);
      driver.finish();
      expectWithin(driver.getStatus().distanceM, 2 * lengthM, 10);
    },
  );

  it('excludes the travel during a pause', () => {
    const driver = createTrackerDriver();
    driver.walk(parsePath('0,0 500,0'));
    driver.pause();
    driver.walk(parsePath('500,0 2500,0'), { speedKmh: 30 });
    driver.resume();
    driver.walk(parsePath('2500,0 3000,0'));
    driver.finish();

    expectWithin(driver.getStatus().distanceM, 1000, 15);
    expect(splitIntoSegments(driver.points)).toHaveLength(2);
  });

  it('excludes fixes from a pause that arrive after the resume', () => {
    const driver = createTrackerDriver();
    driver.pause();
    driver.tickAfter(360);
    driver.resume();
    driver.deliverBatch(simulateWalk(parsePath('0,0 500,0')));
    expect(driver.getStatus().distanceM).toBe(0);
  });

  it.each([1000, 10_000])(
    'adds under 20 m in ten minutes of standing still, with a fix every %i ms',
    (intervalMs) => {
      assertForSeeds((seed) => {
        const driver = createTrackerDriver();
        driver.stand([0, 0], 600, { ...STATIONARY_DRIFT, intervalMs, seed });
        driver.finish();
        expect(driver.getStatus().distanceM).toBeLessThan(20);
      });
    },
  );

  it('adds nothing for a position that wanders 20 m and back before the walk begins', () => {
    const wandering = { speedKmh: 3, overrides: { speedMps: 0 } };
    expect(measureWalkM(parsePath('0,0 20,0 0,0'), wandering)).toBe(0);
  });

  it('marks a walk with no movement by one point', () => {
    const driver = createTrackerDriver();
    driver.stand([0, 0], 30);
    driver.finish();
    expect(driver.points).toHaveLength(1);
  });

  it('equals the sum of the splits of the stored points', () => {
    const driver = createTrackerDriver();
    driver.walk(parsePath('0,0 2500,0'), { noiseM: 5 });
    driver.finish();
    const { distanceM } = driver.getStatus();
    const totalM = computeSplits(
      { points: driver.points, distanceM },
      1000,
    ).reduce((sum, split) => sum + split.distanceM, 0);
    expect(totalM).toBeCloseTo(distanceM);
  });
});
