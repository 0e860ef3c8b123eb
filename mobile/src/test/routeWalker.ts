import { offsetCoordinate } from 'tracking/coordinates';
import { createCourses, type GuidedRoute } from 'tracking/course';
import {
  createMeasuredLine,
  getCoordinateAt,
  matchToLine,
  type MeasuredLine,
} from 'tracking/measuredLine';
import { OFF_ROUTE_DISTANCE_M } from 'tracking/routeMatching';
import type { Coordinate } from 'types/geo';
import { computeDistanceM, convertToLatLon, projectToMetres } from 'utils/geo';
import { simulateCoordinates } from './simulatedWalks';
import { createTrackerDriver } from './trackerDriver';

const WALKING_SPEED_MPS = 5 / 3.6;
const NOISE_M = 4;
const PATH_SPACING_M = 5;
const PARALLEL_PATH_SPACING_M = 10;
const HEADING_BASELINE_M = 10;
const MIN_TURN_DEVIATION_M = 12;

/** Something that happens at `fraction` of the line. */
export interface Incident {
  type: 'missedTurn' | 'missedTurnWithParallelReturn' | 'signalLoss';
  fraction: number;
  lengthM: number;
}

export interface WalkPlan {
  seed: number;
  incidents: Incident[];
  /** Where the walker turns around on a loop and walks home; null to complete the route. */
  turnAroundFraction: number | null;
}

export interface WalkOutcome {
  /** The direction changes before and after the walker's own. */
  falseReversalCount: number;
  reversalCount: number;
  hasArrived: boolean;
  /** How much the walker still had to walk at the arrival cue. */
  remainingAtArrivalM: number;
}

function samplePath(
  line: MeasuredLine,
  fromM: number,
  toM: number,
): Coordinate[] {
  const stepCount = Math.ceil(Math.abs(toM - fromM) / PATH_SPACING_M) || 1;
  return Array.from({ length: stepCount + 1 }, (_, index) =>
    getCoordinateAt(line, fromM + ((toM - fromM) * index) / stepCount),
  );
}

/** Returns the point `lengthM` straight on from `offsetM`. */
function extrapolateLine(
  line: MeasuredLine,
  offsetM: number,
  lengthM: number,
): Coordinate {
  const position = getCoordinateAt(line, offsetM);
  const { x, y } = projectToMetres(
    position,
    getCoordinateAt(line, offsetM - HEADING_BASELINE_M),
  );
  const scale = lengthM / (Math.hypot(x, y) || 1);
  return offsetCoordinate(position, { x: x * scale, y: y * scale });
}

function findNextTurnOffsetM(
  line: MeasuredLine,
  fromM: number,
): number | undefined {
  const aheadM = 2 * HEADING_BASELINE_M;
  return line.offsetsM.find(
    (offsetM) =>
      offsetM >= fromM &&
      computeDistanceM(
        extrapolateLine(line, offsetM, aheadM),
        getCoordinateAt(line, offsetM + aheadM),
      ) > MIN_TURN_DEVIATION_M,
  );
}

/** Walks `route` with noisy fixes as `plan` says, and reports what the guidance made of it. */
export function simulateRouteWalk(
  route: GuidedRoute,
  plan: WalkPlan,
): WalkOutcome {
  const driver = createTrackerDriver('manual', route);
  const { line } = createCourses(route).forward;
  const endM = plan.turnAroundFraction === null ? line.lengthM : 0;
  let offsetM = 0;
  let seed = plan.seed;
  let remainingAtArrivalM = 0;

  function computeDistanceToEndM(path: Coordinate[]): number {
    const end = getCoordinateAt(line, line.lengthM);
    return matchToLine(createMeasuredLine(path.map(convertToLatLon)), end)!
      .distanceM;
  }

  function walkPath(path: Coordinate[]): void {
    seed += 1;
    const options = { startMs: driver.nowMs + 1000, noiseM: NOISE_M, seed };
    const hadArrived = driver.getRouteStatus().hasArrived;
    driver.deliverEach(simulateCoordinates(path, options));
    // A detour that passes the end of the route is an arrival.
    if (!hadArrived && driver.getRouteStatus().hasArrived) {
      remainingAtArrivalM = Math.min(
        remainingAtArrivalM,
        computeDistanceToEndM(path),
      );
    }
  }

  function followLine(toM: number): void {
    const path = samplePath(line, offsetM, toM);
    const fixes = simulateCoordinates(path, {
      startMs: driver.nowMs + 1000,
      noiseM: NOISE_M,
      seed: (seed += 1),
    });
    fixes.forEach((fix, index) => {
      if (!driver.tracker.guidance.progress.hasArrived) {
        const fraction = index / fixes.length;
        remainingAtArrivalM = Math.abs(
          endM - offsetM - (toM - offsetM) * fraction,
        );
      }
      driver.deliverBatch([fix]);
    });
    offsetM = toM;
  }

  /** Walks straight on at a turn, then to the nearest point of the line. */
  function missTurn({ type, lengthM }: Incident): void {
    const farthest = extrapolateLine(line, offsetM, lengthM);
    walkPath([getCoordinateAt(line, offsetM), farthest]);
    const { rejoin, remainingM } = driver.getRouteStatus();
    const guidedM = rejoin?.offsetM ?? line.lengthM - remainingM;
    const isOffLine = !matchToLine(line, farthest, {
      maxDistanceM: OFF_ROUTE_DISTANCE_M,
    });
    const targetM = isOffLine ? guidedM : offsetM;
    const parallelPath =
      type === 'missedTurnWithParallelReturn' && isOffLine
        ? samplePath(line, targetM + lengthM, targetM).map((position) =>
            offsetCoordinate(position, { x: PARALLEL_PATH_SPACING_M, y: 0 }),
          )
        : [];
    walkPath([farthest, ...parallelPath, getCoordinateAt(line, targetM)]);
    offsetM = targetM;
  }

  const lastM = line.lengthM * (plan.turnAroundFraction ?? 1);
  for (const incident of plan.incidents) {
    const fromM = Math.max(offsetM, line.lengthM * incident.fraction);
    const startM =
      incident.type === 'signalLoss' ? fromM : findNextTurnOffsetM(line, fromM);
    if (startM === undefined || startM + incident.lengthM > lastM) {
      continue;
    }
    followLine(startM);
    if (incident.type === 'signalLoss') {
      offsetM += incident.lengthM;
      driver.tickAfter(Math.round(incident.lengthM / WALKING_SPEED_MPS));
    } else {
      missTurn(incident);
    }
  }
  followLine(Math.max(lastM, offsetM));

  const countReversals = (): number =>
    driver.getCueTypes().filter((type) => type === 'reversed').length;
  const falseReversalCount = countReversals();
  if (plan.turnAroundFraction !== null) {
    followLine(0);
  }
  const end = getCoordinateAt(line, offsetM);
  walkPath([end, offsetCoordinate(end, { x: 5, y: 0 }), end]);
  return {
    falseReversalCount,
    reversalCount: countReversals() - falseReversalCount,
    hasArrived: driver.getRouteStatus().hasArrived,
    remainingAtArrivalM,
  };
}
