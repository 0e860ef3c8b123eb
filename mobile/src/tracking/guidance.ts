import type { LocationFix } from 'types/location';
import { selectCourse, type Course, type Courses, type Turn } from './course';
import { MAX_BRIDGED_SPEED_MPS } from './exclusions';
import {
  HAZARD_NOTICE_DISTANCE_M,
  listNearbyHazards,
  type HazardType,
} from './hazards';
import type { MotionSample } from './motion';
import { matchToLine, type MeasuredLine } from './measuredLine';
import { OFF_ROUTE_DISTANCE_M, ON_ROUTE_DISTANCE_M } from './routeMatching';
import {
  advanceProgress,
  createRouteProgress,
  getGapMs,
  type RouteProgress,
} from './routeProgress';

const OFF_ROUTE_DELAY_MS = 15_000;
const TURN_CUE_DISTANCE_M = 40;
/** A turn this soon after another is announced with it. */
const MAX_FOLLOWING_TURN_GAP_M = 50;
/** A following turn that is nearer gets no cue of its own, which would come after the turn. */
const MIN_SEPARATE_CUE_GAP_M = 20;
const WAYPOINT_CUE_DISTANCE_M = 20;
/** After a step back of this length, the cues ahead are given again. */
const CUE_REPEAT_DISTANCE_M = 80;
/** A turn is passed this far beyond it, or `TURN_PASS_DEVIATION_COUNT` times the position's noise. */
const MIN_TURN_PASS_DISTANCE_M = 6;
const TURN_PASS_DEVIATION_COUNT = 4;
/** After a step back of this length, a passed turn is ahead again. */
const TURN_RESTORE_DISTANCE_M = 20;
/** A smaller part of the route is skipped or repeated without a word. */
export const MIN_REPORTED_SKIP_M = 100;

export type Cue =
  | { type: 'turn'; turn: Turn; followingTurn: Turn | null; distanceM: number }
  | { type: 'hazard'; hazardType: HazardType }
  | { type: 'waypoint'; name: string }
  | { type: 'skipped' | 'repeated'; distanceM: number }
  | { type: 'offRoute' | 'backOnRoute' | 'wrongWay' | 'reversed' | 'arrival' };

export interface Guidance {
  progress: RouteProgress;
  isOffRoute: boolean;
  /** Since when every fix has been beyond the off-route distance. */
  beyondLineSinceMs: number | null;
  /** The offset at the last match on route. Null before the first sample. */
  onRouteOffsetM: number | null;
  /** Turns up to this offset are behind the walker. It lags the match, so that noise does not change the next turn. */
  passedOffsetM: number;
  /** Turns and waypoints up to these offsets need no further cue. */
  cuedTurnOffsetM: number;
  cuedWaypointOffsetM: number;
  /** Hazards that begin up to this offset need no further cue. Absent before the first. */
  cuedHazardOffsetM?: number;
}

export function createGuidance(): Guidance {
  return {
    progress: createRouteProgress(),
    isOffRoute: false,
    beyondLineSinceMs: null,
    onRouteOffsetM: null,
    passedOffsetM: 0,
    cuedTurnOffsetM: 0,
    cuedWaypointOffsetM: 0,
  };
}

export function findNextTurn(course: Course, offsetM: number): Turn | null {
  return course.turns.find((turn) => turn.offsetM > offsetM) ?? null;
}

/** Returns the turn after `turn`, if it follows closely. */
export function findFollowingTurn(course: Course, turn: Turn): Turn | null {
  const next = findNextTurn(course, turn.offsetM);
  return next && next.offsetM - turn.offsetM <= MAX_FOLLOWING_TURN_GAP_M
    ? next
    : null;
}

/** The segment at `offsetM` usually settles it, which spares a scan of the whole line. */
function isNearLine(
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
  if (isNearLine(line, guidance.progress.offsetM, fix, maxDistanceM)) {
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
  const turn = findNextTurn(course, guidance.passedOffsetM);
  if (
    turn &&
    turn.offsetM > guidance.cuedTurnOffsetM &&
    turn.offsetM - offsetM <= TURN_CUE_DISTANCE_M
  ) {
    const followingTurn = findFollowingTurn(course, turn);
    guidance.cuedTurnOffsetM =
      followingTurn &&
      followingTurn.offsetM - turn.offsetM < MIN_SEPARATE_CUE_GAP_M
        ? followingTurn.offsetM
        : turn.offsetM;
    const distanceM = Math.max(turn.offsetM - offsetM, 0);
    cues.push({ type: 'turn', turn, followingTurn, distanceM });
  }
  return cues;
}

function collectHazardCues(
  guidance: Guidance,
  course: Course,
  fix: LocationFix,
): Cue[] {
  const { offsetM } = guidance.progress;
  const leadM = (guidance.cuedHazardOffsetM ?? 0) - offsetM;
  if (leadM > HAZARD_NOTICE_DISTANCE_M + CUE_REPEAT_DISTANCE_M) {
    guidance.cuedHazardOffsetM = offsetM;
  }
  const { cuedHazardOffsetM = -Infinity } = guidance;
  const hazards = listNearbyHazards(
    course.hazards.filter((hazard) => hazard.offsetM > cuedHazardOffsetM),
    offsetM,
    fix,
    fix.timestampMs,
  );
  guidance.cuedHazardOffsetM =
    hazards.at(-1)?.offsetM ?? guidance.cuedHazardOffsetM;
  return hazards.map(({ type }) => ({ type: 'hazard', hazardType: type }));
}

function updatePassedOffset(
  guidance: Guidance,
  { noiseM }: MotionSample,
): void {
  const { offsetM } = guidance.progress;
  const marginM = Math.max(
    MIN_TURN_PASS_DISTANCE_M,
    TURN_PASS_DEVIATION_COUNT * noiseM,
  );
  guidance.passedOffsetM = Math.min(
    Math.max(guidance.passedOffsetM, offsetM - marginM),
    offsetM + TURN_RESTORE_DISTANCE_M,
  );
}

/** Reports a change of offset that the walker did not walk. During `gapMs` they may have walked on. */
function collectSkipCues(guidance: Guidance, gapMs: number): Cue[] {
  const { offsetM } = guidance.progress;
  const changeM = offsetM - (guidance.onRouteOffsetM ?? offsetM);
  guidance.onRouteOffsetM = offsetM;
  if (Math.abs(changeM) >= MIN_REPORTED_SKIP_M) {
    guidance.passedOffsetM = offsetM;
  }
  if (changeM <= -MIN_REPORTED_SKIP_M) {
    guidance.cuedWaypointOffsetM = offsetM;
    return [{ type: 'repeated', distanceM: -changeM }];
  }
  const maxWalkedM = (MAX_BRIDGED_SPEED_MPS * gapMs) / 1000;
  return changeM >= Math.max(MIN_REPORTED_SKIP_M, maxWalkedM)
    ? [{ type: 'skipped', distanceM: changeM }]
    : [];
}

function restartCues(guidance: Guidance): void {
  const { offsetM } = guidance.progress;
  guidance.onRouteOffsetM = offsetM;
  guidance.passedOffsetM = offsetM;
  guidance.cuedTurnOffsetM = offsetM;
  guidance.cuedWaypointOffsetM = 0;
  guidance.cuedHazardOffsetM = offsetM;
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
  const previous = { ...progress };
  const gapMs = getGapMs(progress, sample);
  advanceProgress(courses, progress, sample);
  if (progress.hasArrived) {
    guidance.isOffRoute = false;
    guidance.passedOffsetM = progress.offsetM;
    return [{ type: 'arrival' }];
  }

  const course = selectCourse(courses, progress.isReversed);
  const cues = updateOffRoute(guidance, course.line, sample.fix);
  if (progress.isReversed !== previous.isReversed) {
    restartCues(guidance);
    cues.push({ type: 'reversed' });
  } else if (progress.isWrongWay && !previous.isWrongWay) {
    cues.push({ type: 'wrongWay' });
  } else if (progress.offsetM === 0 && !progress.canArrive) {
    // The walker is at the start, perhaps by way of a loop's last leg.
    guidance.onRouteOffsetM = 0;
    guidance.passedOffsetM = 0;
  }
  if (progress.isMatched && !guidance.isOffRoute) {
    cues.push(...collectSkipCues(guidance, gapMs));
    updatePassedOffset(guidance, sample);
    if (!progress.isWrongWay) {
      cues.push(
        ...collectCourseCues(guidance, course),
        ...collectHazardCues(guidance, course, sample.fix),
      );
    }
  }
  return cues;
}
