import {
  describeCues,
  navigatePath,
  navigateSquare,
  SHARED_ACCESS,
  SQUARE,
} from 'test/guidedWalks';
import { toGridCoordinate } from 'test/simulatedWalks';
import { expectWithin, parsePath } from 'test/trackerDriver';

describe('turning back', () => {
  it('warns once on a one-way route, with no turn cues', () => {
    const driver = navigateSquare('0,0 750,0 750,750 0,750 0,400');
    driver.walk(parsePath('0,0 750,0 750,200'));
    driver.cues.length = 0;
    driver.walk(parsePath('750,200 750,0 200,0'), { noiseM: 5 });
    expect(driver.getCueTypes()).toEqual(['wrongWay']);
    expect(driver.getRouteStatus().isWrongWay).toBe(true);
  });

  it('warns a slow walker with noisy fixes within 80 m', () => {
    const driver = navigateSquare();
    driver.walk(parsePath('0,0 300,0 220,0'), { speedKmh: 2.5, noiseM: 5 });
    expect(driver.getCueTypes()).toEqual(['wrongWay']);
  });

  it('gives the turns again to a walker who corrects the mistake', () => {
    const driver = navigateSquare();
    driver.walk(parsePath('0,0 750,0 750,30 750,0 620,0 750,0'));
    expect(describeCues(driver)).toEqual([
      'Pond',
      'left East',
      'wrongWay',
      'left East',
    ]);
    expect(driver.getRouteStatus().isWrongWay).toBe(false);
  });

  it.each(['0,0 750,0 750,100 750,0 100,0', '0,0 250,0 100,0'])(
    'counts the distance home on a loop after %s',
    (path) => {
      const driver = navigateSquare();
      driver.walk(parsePath(path));
      expectWithin(driver.getRouteStatus().remainingM, 100, 15);
      expect(driver.getCueTypes()).toContain('reversed');
    },
  );

  it('arrives when the walker is back at the start of a loop', () => {
    const driver = navigateSquare();
    driver.walk(parsePath('0,0 400,0 0,0'));
    expect(driver.getRouteStatus().hasArrived).toBe(true);
  });
});

describe('rejoining', () => {
  it('keeps the direction on a way back that runs beside the line', () => {
    const driver = navigateSquare();
    driver.walk(parsePath('0,0 900,0 900,220 760,220 760,90 750,90 750,300'));
    expect(describeCues(driver)).not.toContain('wrongWay');
    expect(driver.getRouteStatus().isReversed).toBe(false);
  });

  it('arrives after a shortcut to the last leg', () => {
    const driver = navigateSquare();
    driver.walk(parsePath('0,0 200,0 200,300 0,300 0,0'));
    expect(driver.getRouteStatus().hasArrived).toBe(true);
  });

  it.each([
    [SQUARE, '0,0 300,0', '0,400 0,0'],
    [SHARED_ACCESS, '0,0 200,0', '250,0 0,0'],
    [SHARED_ACCESS, '0,0 280,0', '100,0 0,0'],
  ])(
    'arrives on %s after walking %s, a long gap, and %s',
    (route, before, after) => {
      const driver = navigatePath(route);
      driver.walk(parsePath(before));
      driver.tickAfter(1500);
      driver.walk(parsePath(after));
      driver.stand([0, 0], 10);
      expect(driver.getCueTypes()).toEqual(['arrival']);
    },
  );

  it('takes the return pass for a walker who turns back on a shared path', () => {
    const driver = navigatePath(SHARED_ACCESS);
    driver.walk(parsePath('0,0 250,0 150,0'));
    expect(driver.getCueTypes()).toEqual(['skipped']);
    expectWithin(driver.getRouteStatus().remainingM, 150, 15);
  });

  it.each([
    ['skipped', '0,0 300,0 300,200 750,200', 650],
    ['repeated', '0,0 750,0 750,200 300,200 300,0', 650],
  ])('says what is %s after %s', (type, path, distanceM) => {
    const driver = navigatePath(SQUARE);
    driver.walk(parsePath(path));
    expect(driver.cues.at(-1)).toEqual({
      type,
      distanceM: expect.closeTo(distanceM, -1.5),
    });
  });

  it('announces no skip to a walker who reaches the start by the last leg', () => {
    const driver = navigatePath(SQUARE);
    driver.walk(parsePath('0,200 0,0 100,0'));
    expect(driver.getCueTypes()).not.toContain('repeated');
  });

  describe('while off route', () => {
    function leaveRoute() {
      const driver = navigatePath(SQUARE);
      driver.walk(parsePath('0,0 300,0 300,400 650,400'));
      driver.stand([650, 400], 10);
      return driver;
    }

    it('names the nearest point and what it skips', () => {
      const { distanceM, skippedM } = leaveRoute().getRouteStatus().rejoin!;
      expectWithin(distanceM, 100, 2);
      expectWithin(skippedM, 850, 5);
    });

    it('counts the straight way back in the distance and time left', () => {
      const { remainingM, remainingMs } = leaveRoute().getRouteStatus();
      expectWithin(remainingM, 100 + 1850, 5);
      expectWithin(remainingMs, (1950 / 5) * 3600, 30_000);
    });

    it('counts a return path in place of the straight way', () => {
      const wayBack = { end: toGridCoordinate([750, 500]), lengthM: 260 };
      expectWithin(
        leaveRoute().getStatus(wayBack).route!.remainingM,
        260 + 1750,
        5,
      );
    });
  });
});

describe('going straight on where a loop turns off its shared path', () => {
  const ROUTE = '0,0 300,0 300,400 700,400 700,0 300,0 0,0';

  it.each([60, 120, 180])(
    'warns and keeps the direction for a walker who turns back after %i m',
    (lengthM) => {
      const driver = navigatePath(ROUTE);
      driver.walk(parsePath(`0,0 ${300 + lengthM},0 300,0 300,100`), {
        noiseM: 4,
      });
      expect(driver.getCueTypes()).toEqual(['wrongWay']);
      expectWithin(driver.getRouteStatus().remainingM, 1800, 15);
    },
  );

  it('ends the warning when the walker heads back to the fork', () => {
    const driver = navigatePath(ROUTE);
    driver.walk(parsePath('0,0 450,0 400,0'));
    expect(driver.getRouteStatus().isWrongWay).toBe(false);
  });

  it('reverses for a walker who keeps going', () => {
    const driver = navigatePath(ROUTE);
    driver.walk(parsePath(ROUTE).reverse(), { noiseM: 4 });
    expect(driver.getCueTypes()).toEqual(['wrongWay', 'reversed', 'arrival']);
  });
});

describe('a loop that passes its start midway', () => {
  const TWO_LOOPS = '0,0 300,0 300,300 0,300 0,0 0,-400 -400,-400 -400,0 0,0';
  const SPUR_THEN_LOOP = '0,0 600,0 0,0 0,-400 -400,-400 -400,0 0,0';

  it.each([
    [TWO_LOOPS, '0,0 300,0 300,300 0,300 0,0 0,-300 0,0'],
    [SPUR_THEN_LOOP, '0,0 600,0 200,0 600,0 0,0'],
  ])('%s ends there for a walker who turned back on %s', (route, path) => {
    const driver = navigatePath(route);
    driver.walk(parsePath(path));
    driver.stand([0, 0], 10);
    expect(driver.getRouteStatus().hasArrived).toBe(true);
  });

  it.each([
    [TWO_LOOPS, '0,0 300,0 300,300 0,300 0,0'],
    [TWO_LOOPS, '0,0 -400,0 -400,-400 0,-400 0,0'],
    [SPUR_THEN_LOOP, '0,0 400,0 0,0'],
  ])('%s continues there after %s', (route, path) => {
    const driver = navigatePath(route);
    driver.walk(parsePath(path));
    driver.stand([0, 0], 10);
    expect(driver.getRouteStatus().hasArrived).toBe(false);
  });
});
