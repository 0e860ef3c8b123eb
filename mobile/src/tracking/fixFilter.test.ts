import fc from 'fast-check';

import {
  simulateWalk,
  toGridCoordinate,
  WALK_START_MS,
} from 'test/simulatedWalks';
import {
  createTrackerDriver,
  expectWithin,
  parsePath,
} from 'test/trackerDriver';
import type { LocationFix } from 'types/location';
import { computeDistanceM } from 'utils/geo';

const FIXES = simulateWalk(parsePath('0,0 1000,0'));

function recordFixes(fixes: LocationFix[]) {
  const driver = createTrackerDriver();
  driver.deliverEach(fixes);
  driver.finish();
  return driver;
}

function replaceFix(index: number, values: Partial<LocationFix>) {
  return FIXES.map((fix, fixIndex) =>
    fixIndex === index ? { ...fix, ...values } : fix,
  );
}

describe('accuracy', () => {
  it.each([
    [50, true],
    [null, true],
    [50.1, false],
    [-1, false],
  ])('with accuracy %p, records distance: %p', (accuracyM, isRecorded) => {
    const driver = recordFixes(FIXES.map((fix) => ({ ...fix, accuracyM })));
    expect(driver.getStatus().distanceM > 0).toBe(isRecorded);
  });

  it('reports a weak signal after 20 s of inaccurate fixes', () => {
    const driver = createTrackerDriver();
    driver.stand([0, 0], 5);
    driver.stand([0, 0], 21, { overrides: { accuracyM: 120 } });
    expect(driver.getStatus().signal).toBe('weak');
  });
});

describe('outliers', () => {
  const distantPosition = toGridCoordinate([300, 800]);

  it.each([
    ['a fix at (0, 0)', replaceFix(300, { lat: 0, lon: 0 })],
    ['a fix that is not a number', replaceFix(300, { lat: NaN })],
    ['a fix 800 m away', replaceFix(300, distantPosition)],
    ['an outlier as the first fix', replaceFix(0, distantPosition)],
    ['an outlier as the last fix', replaceFix(720, distantPosition)],
  ])('changes distance by under 1%% for %s', (_, fixes) => {
    const expectedM = recordFixes(FIXES).getStatus().distanceM;
    expectWithin(recordFixes(fixes).getStatus().distanceM, expectedM, 10);
  });

  it('keeps a first outlier out of the trace', () => {
    const { points } = recordFixes(replaceFix(0, distantPosition));
    expect(computeDistanceM(points[0], FIXES[0])).toBeLessThan(5);
  });

  it('rejects an outlier that follows a gap', () => {
    const fixes = replaceFix(500, distantPosition).filter(
      (_, index) => index < 200 || index >= 500,
    );
    expectWithin(recordFixes(fixes).getStatus().distanceM, 1000, 10);
  });

  it('follows three consistent fixes without counting the jump', () => {
    const driver = createTrackerDriver();
    driver.walk(parsePath('0,0 200,0'));
    driver.walk(parsePath('200,900 400,900'));
    driver.finish();
    expectWithin(driver.getStatus().distanceM, 400, 20);
  });
});

describe('delivery order', () => {
  it('gives a shuffled batch with duplicates and a stale fix the ordered result', () => {
    const fixes = simulateWalk(parsePath('0,0 165,0'), { noiseM: 3 });
    const staleFix = {
      ...fixes[0],
      ...toGridCoordinate([30, 30]),
      timestampMs: WALK_START_MS - 3_600_000,
    };
    const batch = [...fixes, ...fixes.slice(20, 50), staleFix];
    const expected = recordFixes(fixes);

    fc.assert(
      fc.property(
        fc.shuffledSubarray(batch, { minLength: batch.length }),
        (shuffledBatch) => {
          const driver = createTrackerDriver();
          driver.deliverBatch(shuffledBatch);
          driver.finish();
          expect(driver.points).toEqual(expected.points);
        },
      ),
      { seed: 9, numRuns: 30 },
    );
  });

  it('ignores a batch that is delivered again', () => {
    const driver = createTrackerDriver();
    driver.deliverBatch(FIXES);
    const expectedPoints = [...driver.points];
    driver.deliverBatch(FIXES);
    expect(driver.points).toEqual(expectedPoints);
  });
});
