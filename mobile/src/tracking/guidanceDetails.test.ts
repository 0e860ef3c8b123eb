import { describeCues, navigateSquare, SQUARE } from 'test/guidedWalks';
import { createGuidedRoute, toGridCoordinate } from 'test/simulatedWalks';
import { createTrackerDriver, parsePath } from 'test/trackerDriver';
import type { Instruction, RouteWarning, Section } from 'types/domain';
import type { GuidedRoute } from './course';
import { createTracker } from './tracker';

const STRAIGHT = '0,0 200,0 220,0 300,0 320,0 700,0 720,0 1000,0';
const HALF_YEAR_MS = 182 * 24 * 3_600_000;
const HALF_DAY_MS = 12 * 3_600_000;

function navigateRoute(path: string, overrides: Partial<GuidedRoute>) {
  const route = createGuidedRoute(parsePath(path), overrides);
  return createTrackerDriver('manual', route);
}

function buildInstruction(
  type: Instruction['type'],
  pointIndex: number,
  streetName: string | null = null,
): Instruction {
  return { type, pointIndex, streetName, previousStreetName: null };
}

function buildWarning(
  type: RouteWarning['type'],
  startIndex: number,
): RouteWarning {
  return { type, startIndex, endIndex: startIndex + 1, distanceM: 20 };
}

function listHazardCues({ cues }: ReturnType<typeof navigateRoute>) {
  return cues.flatMap((cue) => (cue.type === 'hazard' ? cue.hazardType : []));
}

describe('a following turn', () => {
  function walkJog(gapM: number) {
    const path = `0,0 200,0 200,${gapM} 600,${gapM}`;
    const driver = navigateRoute(path, {
      instructions: [buildInstruction('left', 1), buildInstruction('right', 2)],
    });
    driver.walk(parsePath(path));
    return driver.cues.flatMap((cue) =>
      cue.type === 'turn' ? [[cue.turn.type, cue.followingTurn?.type]] : [],
    );
  }

  it('is announced only with the first turn when 12 m after it', () => {
    expect(walkJog(12)).toEqual([['left', 'right']]);
  });

  it('is announced with the first turn and again when 40 m after it', () => {
    expect(walkJog(40)).toEqual([
      ['left', 'right'],
      ['right', undefined],
    ]);
  });

  it('is announced separately when 100 m after the first turn', () => {
    expect(walkJog(100)).toEqual([
      ['left', undefined],
      ['right', undefined],
    ]);
  });
});

describe('hazards', () => {
  const UNLIT_SECTION: Section = {
    startIndex: 1,
    endIndex: 5,
    distanceM: 500,
    wayKind: 'path',
    surface: null,
    traffic: null,
    isLit: false,
  };

  it.each(['steps', 'ford', 'fast_road', 'steep'] as const)(
    'warns of %s before it begins',
    (type) => {
      const driver = navigateRoute(STRAIGHT, {
        warnings: [buildWarning(type, 1)],
      });
      driver.walk(parsePath('0,0 180,0'));
      expect(listHazardCues(driver)).toEqual([type]);
      expect(driver.getRouteStatus().hazardTypes).toEqual([type]);
    },
  );

  it('warns once of two stretches 80 m apart, and again of a distant one', () => {
    const driver = navigateRoute(STRAIGHT, {
      warnings: [1, 3, 5].map((index) => buildWarning('steep', index)),
    });
    driver.walk(parsePath('0,0 1000,0'));
    expect(listHazardCues(driver)).toEqual(['steep', 'steep']);
  });

  it('warns of a hazard at the start', () => {
    const driver = navigateRoute(STRAIGHT, {
      warnings: [buildWarning('ford', 0)],
    });
    driver.walk(parsePath('0,0 100,0'));
    expect(listHazardCues(driver)).toEqual(['ford']);
  });

  it('adds no warning to a direction that names the steps', () => {
    const driver = navigateRoute(STRAIGHT, {
      instructions: [{ ...buildInstruction('straight', 1), wayKind: 'steps' }],
      warnings: [buildWarning('steps', 1)],
    });
    driver.walk(parsePath('0,0 400,0'));
    expect(driver.getCueTypes()).toEqual(['turn']);
  });

  it('ignores an unlit stretch by day, though the route was planned for the night', () => {
    const driver = navigateRoute(STRAIGHT, {
      sections: [UNLIT_SECTION],
      warnings: [buildWarning('unlit', 1)],
    });
    driver.walk(parsePath('0,0 800,0'));
    expect(listHazardCues(driver)).toEqual([]);
  });

  it('warns once of an unlit stretch after dark', () => {
    const driver = navigateRoute(STRAIGHT, { sections: [UNLIT_SECTION] });
    driver.nowMs += HALF_YEAR_MS + HALF_DAY_MS;
    driver.tracker = createTracker('manual', driver.nowMs, 3);
    driver.walk(parsePath('0,0 800,0'));
    expect(listHazardCues(driver)).toEqual(['unlit']);
  });

  it('warns before the far end of a hazard on a loop walked the other way', () => {
    const driver = navigateRoute(SQUARE, {
      warnings: [buildWarning('steep', 2)],
    });
    driver.walk(parsePath('0,0 0,730'));
    expect(listHazardCues(driver)).toEqual(['steep']);
  });
});

describe('a loop walked the other way', () => {
  it('follows the reverse instructions', () => {
    const driver = navigateRoute(SQUARE, {
      instructions: [buildInstruction('left', 3, 'West')],
      reverseInstructions: [buildInstruction('slight_right', 1, 'North')],
    });
    driver.walk(parsePath('0,0 0,740'));
    expect(describeCues(driver)).toEqual(['reversed', 'slight_right North']);
  });
});

describe('the next waypoint', () => {
  it('skips a neutral waypoint', () => {
    const driver = navigateSquare();
    driver.walk(parsePath('0,0 600,0'));
    expect(driver.getRouteStatus().nextWaypoint).toEqual({
      name: 'Tower',
      category: 'historic',
      distanceM: expect.closeTo(2000, -1.5),
    });
  });

  it('includes a stop that the walker asked for', () => {
    const stop = {
      name: 'Bakery',
      category: 'neutral',
      isRequired: true,
    } as const;
    const driver = navigateRoute(STRAIGHT, {
      waypoints: [{ ...stop, ...toGridCoordinate([400, 0]) }],
    });
    expect(driver.getRouteStatus().nextWaypoint?.name).toBe('Bakery');
  });
});

describe('the course', () => {
  it('is the direction of travel', () => {
    const driver = createTrackerDriver();
    driver.walk(parsePath('0,0 -100,0'));
    expect(driver.getStatus().courseDegrees).toBeCloseTo(270, 0);
  });

  it('is null within seconds of a stop', () => {
    const driver = createTrackerDriver();
    driver.walk(parsePath('0,0 100,0'));
    driver.stand([100, 0], 6);
    expect(driver.getStatus().courseDegrees).toBeNull();
  });
});
