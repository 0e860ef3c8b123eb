import type { LocationFix } from 'types/location';
import { selectCourse, type Course, type Courses, type Turn } from './course';
import type { MotionSample } from './motion';
import { matchToLine, type MeasuredLine } from './measuredLine';
import {
  advanceProgress,
  createRouteProgress,
  OFF_ROUTE_DISTANCE_M,
  ON_ROUTE_DISTANCE_M,
  type RouteProgress,
} from './routeProgress';

const OFF_ROUTE_DELAY_MS = 15_000;
const TURN_CUE_DISTANCE_M = 40;
const WAYPOINT_CUE_DISTANCE_M = 20;
/** After a step back of this length, the cues ahead are given again. */
const CUE_REPEAT_DISTANCE_M = 80;

export type Cue =
  | { type: 'turn'; turn: Turn; distanceM: number }
  | { type: 'waypoint'; name: string }
  | { type: 'offRoute' | 'backOnRoute' | 'reversed' | 'arrival' };

export interface Guidance {
  progress: RouteProgress;
  isOffRoute: boolean;
  /** Since when every fix has been beyond the off-route distance. */
  beyondLineSinceMs: number | null;
  /** Turns and waypoints up to these offsets need no further cue. */
  cuedTurnOffsetM: number;
  cuedWaypointOffsetM: number;
}

export function createGuidance(): Guidance {
  return {
    progress: createRouteProgress(),
    isOffRoute: false,
    beyondLineSinceMs: null,
    cuedTurnOffsetM: 0,
    cuedWaypointOffsetM: 0,
  };
}

export function findNextTurn(course: Course, offsetM: number): Turn | null {
  return course.turns.find((turn) => turn.offsetM > offsetM) ?? null;
}

/** The segment at `offsetM` usually settles it, which spares a scan of the whole line. */
function checkIsNearLine(
  line: MeasuredLine,
  offsetM: number,
  fix: LocationFix,
  maxDistanceM: number,
): boolean {
  const range = { fromOffsetM: offsetM, toOffsetM: offsetM + maxDistanceM };
  const match =
    matchToLine(line, fix, { ...range, maxDistanceM }) ??
    matchToLine(line, fix, { maxDistanceM });
  return match !== null;
}

/** Uses the fix itself, since smoothing would add its lag to the delay. */
function updateOffRoute(
  guidance: Guidance,
  line: MeasuredLine,
  fix: LocationFix,
): Cue[] {
  const wasOffRoute = guidance.isOffRoute;
  const maxDistanceM = wasOffRoute ? ON_ROUTE_DISTANCE_M : OFF_ROUTE_DISTANCE_M;
  if (checkIsNearLine(line, guidance.progress.offsetM, fix, maxDistanceM)) {
    guidance.beyondLineSinceMs = null;
    guidance.isOffRoute = false;
    return wasOffRoute ? [{ type: 'backOnRoute' }] : [];
  }
  guidance.beyondLineSinceMs ??= fix.timestampMs;
  guidance.isOffRoute ||=
    fix.timestampMs - guidance.beyondLineSinceMs > OFF_ROUTE_DELAY_MS;
  return guidance.isOffRoute && !wasOffRoute ? [{ type: 'offRoute' }] : [];
}

function collectCourseCues(guidance: Guidance, course: Course): Cue[] {
  const { offsetM } = guidance.progress;
  const cues: Cue[] = [];
  const waypoint = course.waypoints.find(
    (candidate) =>
      candidate.offsetM > guidance.cuedWaypointOffsetM &&
      Math.abs(candidate.offsetM - offsetM) <= WAYPOINT_CUE_DISTANCE_M,
  );
  if (waypoint) {
    guidance.cuedWaypointOffsetM = waypoint.offsetM;
    cues.push({ type: 'waypoint', name: waypoint.name });
  }

  if (guidance.cuedTurnOffsetM - offsetM > CUE_REPEAT_DISTANCE_M) {
    guidance.cuedTurnOffsetM = offsetM;
  }
  const turn = findNextTurn(course, offsetM);
  if (
    turn &&
    turn.offsetM > guidance.cuedTurnOffsetM &&
    turn.offsetM - offsetM <= TURN_CUE_DISTANCE_M
  ) {
    guidance.cuedTurnOffsetM = turn.offsetM;
    cues.push({ type: 'turn', turn, distanceM: turn.offsetM - offsetM });
  }
  return cues;
}

/** Advances `guidance` in place and returns what the walker should be told. */
export function guideSample(
  courses: Courses,
  guidance: Guidance,
  sample: MotionSample,
): Cue[] {
  const { progress } = guidance;
  if (progress.hasArrived) {
    return [];
  }
  const wasReversed = progress.isReversed;
  advanceProgress(courses, progress, sample);
  if (progress.hasArrived) {
    guidance.isOffRoute = false;
    return [{ type: 'arrival' }];
  }

  const course = selectCourse(courses, progress.isReversed);
  const cues = updateOffRoute(guidance, course.line, sample.fix);
  if (progress.isReversed !== wasReversed) {
    guidance.cuedTurnOffsetM = 0;
    guidance.cuedWaypointOffsetM = 0;
    cues.push({ type: 'reversed' });
  }
  if (progress.isMatched && !guidance.isOffRoute) {
    cues.push(...collectCourseCues(guidance, course));
  }
  return cues;
}
