import fc from 'fast-check';

import {
  describeCues,
  navigatePath,
  navigateSquare,
  SHARED_ACCESS,
  SQUARE,
} from 'test/guidedWalks';
import { simulateStanding, simulateWalk } from 'test/simulatedWalks';
import { assertForSeeds, expectWithin, parsePath } from 'test/trackerDriver';

const FIGURE_EIGHT = '0,0 300,0 300,600 600,600 600,300 0,300 0,0';
const SPUR = '0,0 400,0 550,0 400,0 400,400 0,400 0,0';

describe('progress', () => {
  it('starts a loop at its beginning when the first fix is nearer its end', () => {
    const driver = navigateSquare();
    driver.stand([3, 8], 30);
    expectWithin(driver.getRouteStatus().remainingM, 3000, 10);
    expect(driver.getRouteStatus().hasArrived).toBe(false);
  });

  it.each([FIGURE_EIGHT, SHARED_ACCESS, SPUR])(
    'stays on the current pass of %s through 10 m noise and a restart',
    (path) => {
      const check = (seed: number, restartIndex: number) => {
        const driver = navigatePath(path);
        const { lengthM } = driver.getRouteStatus();
        let maxErrorM = 0;
        simulateWalk(parsePath(path), { noiseM: 10, seed }).forEach(
          (fix, index) => {
            if (index === restartIndex) {
              driver.restart();
            }
            driver.deliverBatch([fix]);
            const expectedM = lengthM - (index * 5) / 3.6;
            const errorM = Math.abs(
              driver.getRouteStatus().remainingM - expectedM,
            );
            maxErrorM = Math.max(maxErrorM, errorM);
          },
        );
        expect(maxErrorM).toBeLessThan(60);
        expect(driver.getCueTypes()).toEqual(['arrival']);
      };
      fc.assert(
        fc.property(fc.integer({ min: 1, max: 1e6 }), fc.nat(1300), check),
        {
          seed: 2,
          numRuns: 15,
        },
      );
    },
  );

  it('continues on the return pass after a gap in the fixes', () => {
    const driver = navigatePath(SHARED_ACCESS);
    driver.walk(parsePath('0,0 300,0 600,200 600,-200 450,-100'));
    driver.restart();
    driver.tickAfter(200);
    driver.walk(parsePath('200,0 150,0'));
    expectWithin(driver.getRouteStatus().remainingM, 150, 15);
  });

  it('skips the part that a shortcut leaves out', () => {
    const driver = navigatePath('0,0 1300,0 1300,1200 0,1200 0,0');
    driver.walk(parsePath('0,0 1000,0 1000,300 1300,300'));
    driver.stand([1300, 300], 10);
    expectWithin(driver.getRouteStatus().remainingM, 3400, 10);
  });

  it('takes the distance walked from the trace', () => {
    const driver = navigatePath('0,0 1300,0 1300,1200 0,1200 0,0');
    driver.walk(parsePath('0,0 1000,0 1300,300'));
    expectWithin(driver.getStatus().distanceM, 1424, 25);
  });

  it('does not arrive when the walker approaches the start along the last segment', () => {
    const driver = navigateSquare();
    driver.walk(parsePath('-300,200 0,200 0,0 100,0'));
    expectWithin(driver.getRouteStatus().remainingM, 2900, 15);
  });

  it('arrives at the end of a one-way route', () => {
    const driver = navigatePath('0,0 500,0 500,500');
    driver.walk(parsePath('0,0 500,0 500,500'));
    expect(driver.getRouteStatus()).toMatchObject({
      hasArrived: true,
      remainingM: 0,
    });
  });
});

describe('direction', () => {
  it('reverses instructions and waypoints for a walker on the last segment', () => {
    const driver = navigateSquare();
    driver.walk(parsePath(SQUARE).reverse(), { noiseM: 5 });
    expect(describeCues(driver)).toEqual([
      'reversed',
      'Tower',
      'right North',
      'right East',
      'right South',
      'Pond',
      'arrival',
    ]);
  });

  it('reverses at the fork after a shared access path', () => {
    const driver = navigatePath(SHARED_ACCESS);
    driver.walk(parsePath(SHARED_ACCESS).reverse(), { noiseM: 5 });
    expect(driver.getCueTypes()).toEqual(['reversed', 'arrival']);
  });

  it('reverses for a walker who joins midway and heads the other way', () => {
    const driver = navigateSquare();
    driver.walk(parsePath('750,600 750,300'));
    expectWithin(driver.getRouteStatus().remainingM, 1050, 15);
    expect(driver.getRouteStatus().isReversed).toBe(true);
  });

  it('keeps the direction when the walker steps back later in the walk', () => {
    const driver = navigateSquare();
    driver.walk(parsePath('0,0 600,0 450,0'));
    expect(driver.getRouteStatus().isReversed).toBe(false);
  });
});

describe('next turn', () => {
  it.each([747, 750])('stays while the walker waits at %i m of 750 m', (x) => {
    assertForSeeds((seed) => {
      const driver = navigateSquare();
      driver.walk(
        [
          [600, 0],
          [x, 0],
        ],
        { noiseM: 5, seed },
      );
      for (const fix of simulateStanding([x, 0], 60, {
        startMs: driver.nowMs,
        noiseM: 5,
        seed,
      })) {
        driver.deliverBatch([fix]);
        expect(driver.getRouteStatus().nextTurn?.streetName).toBe('East');
      }
    });
  });

  it('changes within 20 m after the turn', () => {
    const driver = navigateSquare();
    driver.walk(parsePath('0,0 750,0 750,20'));
    expect(driver.getRouteStatus().nextTurn?.streetName).toBe('North');
  });
});

describe('off route', () => {
  it.each([
    [60, 15, false],
    [60, 17, true],
    [39, 120, false],
  ])('at %i m from the line for %i s: %p', (distanceM, seconds, isOffRoute) => {
    const driver = navigateSquare();
    driver.walk(parsePath('0,0 200,0'));
    driver.stand([200, -distanceM], seconds);
    expect(driver.getRouteStatus().isOffRoute).toBe(isOffRoute);
  });

  it.each([
    [21, true],
    [19, false],
  ])('after returning to %i m: %p', (distanceM, isOffRoute) => {
    const driver = navigateSquare();
    driver.walk(parsePath(`0,0 200,0 200,-100 200,-${distanceM}`));
    expect(driver.getRouteStatus().isOffRoute).toBe(isOffRoute);
  });

  it('is not detected during a pause', () => {
    const driver = navigateSquare();
    driver.pause();
    driver.stand([200, -200], 60);
    expect(driver.cues).toEqual([]);
  });
});

describe('cues', () => {
  it('announces each turn and place once, in walking order', () => {
    const driver = navigateSquare();
    driver.walk(parsePath(SQUARE), { noiseM: 5 });
    expect(describeCues(driver)).toEqual([
      'Pond',
      'left East',
      'left North',
      'left West',
      'Tower',
      'arrival',
    ]);
  });

  it('announces leaving and rejoining the route once each', () => {
    const driver = navigateSquare();
    driver.walk(parsePath('0,0 200,0 200,-150 200,0'));
    expect(describeCues(driver)).toEqual(['offRoute', 'backOnRoute']);
  });

  it('stays silent about turns that a late batch has already passed', () => {
    const driver = navigateSquare();
    driver.deliverBatch(simulateWalk(parsePath('0,0 750,0 750,200')));
    expect(driver.cues).toEqual([]);
  });
});

describe('remaining time', () => {
  it('uses 4.8 km/h with no history', () => {
    expectWithin(
      navigateSquare().getRouteStatus().remainingMs,
      37.5 * 60_000,
      1000,
    );
  });

  it('uses the speed of the last 10 minutes only', () => {
    const driver = navigatePath('0,0 5000,0');
    driver.walk(parsePath('0,0 1400,0'), { speedKmh: 7 });
    driver.walk(parsePath('1400,0 2000,0'), { speedKmh: 3 });
    expectWithin(driver.getRouteStatus().remainingMs, 60 * 60_000, 60_000);
  });

  it('is not inflated by a stop', () => {
    const driver = navigatePath('0,0 5400,0');
    driver.walk(parsePath('0,0 400,0'));
    driver.stand([400, 0], 240);
    expectWithin(driver.getRouteStatus().remainingMs, 60 * 60_000, 120_000);
  });

  it('follows the walking speed when the device reports none', () => {
    const driver = navigatePath('0,0 5500,0');
    driver.walk(parsePath('0,0 500,0'), { overrides: { speedMps: -1 } });
    expectWithin(driver.getRouteStatus().remainingMs, 60 * 60_000, 60_000);
  });
});
