import type { Coordinate } from 'types/geo';
import { computeDistanceM } from 'utils/geo';
import { ARRIVAL_DISTANCE_M, hasDeparted, isAtEnd } from './arrival';
import { selectCourse, type Courses } from './course';
import { MAX_FIX_INTERVAL_MS } from './exclusions';
import type { MotionSample } from './motion';
import type { LineMatch, MeasuredLine } from './measuredLine';
import {
  matchAlongHeading,
  matchAnywhere,
  matchNearby,
  ON_ROUTE_DISTANCE_M,
  type Prediction,
} from './routeMatching';
import { DEFAULT_WALKING_SPEED_MPS } from './traceStep';

const MIN_DIRECTION_MARGIN_M = 10;
const DIRECTION_CONFIRMATION_M = 100;
/** A larger change of offset than the walker's movement plus this is a change of pass, not walking. */
const MAX_OFFSET_ERROR_M = 25;
/** After a shorter displacement, the walker spent a gap at rest. */
const MIN_GAP_DISPLACEMENT_M = 50;
/** Walking this far in one direction shows which way the walker faces. */
const HEADING_CONFIRMATION_M = 30;

/** How far back the walker goes before the warning, and before a loop reverses. */
const BACKTRACK_LIMITS_M = {
  unconfirmed: { wrongWayM: 50, reversalM: 50 },
  following: { wrongWayM: 50, reversalM: 200 },
  // The way back to the line often runs along it, against its direction.
  rejoining: { wrongWayM: 150, reversalM: 300 },
};

export interface RouteProgress {
  isReversed: boolean;
  /** Until it is confirmed, a loop may turn out to be walked the other way. */
  isDirectionConfirmed: boolean;
  isWrongWay: boolean;
  hasArrived: boolean;
  offsetM: number;
  /** From leaving the line until the walker has followed it again. */
  isRejoining: boolean;
  /** The distances walked along and against the line since the last change of heading or join. */
  forwardM: number;
  backwardM: number;
  /** The length of the line that the walker has followed. */
  coveredM: number;
  /** How near the walker has been to the start while on the first half of the line. */
  minStartDistanceM: number | null;
  /** Passing the end of the route on the way to its start is no arrival. */
  canArrive: boolean;
  lastMatchedPosition: Coordinate | null;
  lastSampleMs: number | null;
  isMatched: boolean;
}

export function createRouteProgress(): RouteProgress {
  return {
    isReversed: false,
    isDirectionConfirmed: false,
    isWrongWay: false,
    hasArrived: false,
    offsetM: 0,
    isRejoining: false,
    forwardM: 0,
    backwardM: 0,
    coveredM: 0,
    minStartDistanceM: null,
    canArrive: false,
    lastMatchedPosition: null,
    lastSampleMs: null,
    isMatched: true,
  };
}

/** Returns the time since the previous sample if it is a gap, otherwise 0. */
export function getGapMs(
  progress: RouteProgress,
  { fix }: MotionSample,
): number {
  const intervalMs = fix.timestampMs - (progress.lastSampleMs ?? Infinity);
  return intervalMs > MAX_FIX_INTERVAL_MS ? intervalMs : 0;
}

function predictOffset(
  progress: RouteProgress,
  sample: MotionSample,
): Prediction {
  const movedM = computeDistanceM(
    progress.lastMatchedPosition ?? sample.smoothed,
    sample.smoothed,
  );
  const gapM =
    movedM >= MIN_GAP_DISPLACEMENT_M
      ? (getGapMs(progress, sample) / 1000) * DEFAULT_WALKING_SPEED_MPS
      : 0;
  return { offsetM: progress.offsetM, advanceM: Math.max(movedM, gapM) };
}

function joinLine(progress: RouteProgress, offsetM: number): void {
  progress.offsetM = offsetM;
  progress.forwardM = 0;
  progress.backwardM = 0;
  progress.isWrongWay = false;
}

function reverseDirection(progress: RouteProgress, offsetM: number): void {
  progress.isReversed = !progress.isReversed;
  progress.isRejoining = false;
  joinLine(progress, offsetM);
}

/** Compares both directions of a loop at the same offset, and returns the match of the better one. */
function resolveDirection(
  progress: RouteProgress,
  match: LineMatch | null,
  oppositeMatch: LineMatch | null,
): LineMatch | null {
  const distanceM = match?.distanceM ?? Infinity;
  const isOppositeBetter =
    oppositeMatch !== null &&
    distanceM > ON_ROUTE_DISTANCE_M &&
    oppositeMatch.distanceM <= ON_ROUTE_DISTANCE_M &&
    oppositeMatch.distanceM < distanceM - MIN_DIRECTION_MARGIN_M;
  if (isOppositeBetter) {
    reverseDirection(progress, oppositeMatch.offsetM);
    return oppositeMatch;
  }
  progress.isDirectionConfirmed =
    oppositeMatch === null &&
    distanceM <= ON_ROUTE_DISTANCE_M &&
    progress.forwardM >= DIRECTION_CONFIRMATION_M;
  return match;
}

/** True at the step that reaches the confirmation distance, so that noise after it changes nothing. */
function isHeadingConfirmed(previousM: number, currentM: number): boolean {
  return (
    previousM < HEADING_CONFIRMATION_M && currentM >= HEADING_CONFIRMATION_M
  );
}

/** Accumulates the walker's movement along the line from the previous match to `match`. */
function followLine(progress: RouteProgress, match: LineMatch): void {
  const stepM = match.offsetM - progress.offsetM;
  progress.offsetM = match.offsetM;
  if (match.distanceM > ON_ROUTE_DISTANCE_M) {
    return;
  }
  progress.coveredM = Math.max(progress.coveredM + stepM, 0);
  const { forwardM, backwardM } = progress;
  progress.forwardM = Math.max(forwardM + stepM, 0);
  progress.backwardM = Math.max(backwardM - stepM, 0);
  if (isHeadingConfirmed(backwardM, progress.backwardM)) {
    progress.forwardM = 0;
  }
  if (isHeadingConfirmed(forwardM, progress.forwardM)) {
    progress.backwardM = 0;
    progress.isWrongWay = false;
  }
  if (progress.forwardM >= DIRECTION_CONFIRMATION_M) {
    progress.isRejoining = false;
  }
}

/** Moves `progress` to the sample's point of the line, and returns false if it has none. */
function matchProgress(
  courses: Courses,
  progress: RouteProgress,
  sample: MotionSample,
): boolean {
  const { line } = selectCourse(courses, progress.isReversed);
  const prediction = predictOffset(progress, sample);
  let match = matchNearby(line, sample, prediction);
  if (courses.isLoop && !progress.isDirectionConfirmed) {
    const opposite = selectCourse(courses, !progress.isReversed);
    const oppositeMatch = matchNearby(opposite.line, sample, prediction);
    match = resolveDirection(progress, match, oppositeMatch);
  }
  const isAfterGap = getGapMs(progress, sample) > 0;
  const isContinuous =
    progress.isMatched &&
    match !== null &&
    Math.abs(match.offsetM - progress.offsetM) <=
      prediction.advanceM + MAX_OFFSET_ERROR_M;
  if (match && isContinuous) {
    followLine(progress, match);
  } else if (match && progress.isMatched) {
    progress.offsetM = match.offsetM;
  } else {
    match ??= matchAnywhere(line, sample, prediction);
    progress.isRejoining = progress.lastMatchedPosition !== null && !isAfterGap;
    joinLine(progress, match?.offsetM ?? progress.offsetM);
  }

  return match !== null;
}

function getBacktrackLimits(
  progress: RouteProgress,
): (typeof BACKTRACK_LIMITS_M)['following'] {
  if (progress.isRejoining && progress.offsetM > ARRIVAL_DISTANCE_M) {
    return BACKTRACK_LIMITS_M.rejoining;
  }
  return progress.isDirectionConfirmed ||
    progress.coveredM >= DIRECTION_CONFIRMATION_M
    ? BACKTRACK_LIMITS_M.following
    : BACKTRACK_LIMITS_M.unconfirmed;
}

function handleBacktrack(
  line: MeasuredLine,
  isLoop: boolean,
  progress: RouteProgress,
  sample: MotionSample,
): void {
  const { backwardM, offsetM } = progress;
  const { wrongWayM, reversalM } = getBacktrackLimits(progress);
  const shouldWarn = !progress.isWrongWay && backwardM > wrongWayM;
  // A walker who is over halfway back to the start is heading there.
  const shouldReverse =
    isLoop && backwardM > Math.max(wrongWayM, Math.min(reversalM, offsetM));
  // Walking back along a path that the route uses in both directions is walking its other pass.
  const otherPass =
    (shouldWarn || shouldReverse) && matchAlongHeading(line, sample, offsetM);
  if (otherPass) {
    joinLine(progress, otherPass.offsetM);
  } else if (shouldReverse) {
    reverseDirection(progress, line.lengthM - offsetM);
  } else if (shouldWarn) {
    progress.isWrongWay = true;
  }
}

function handleEnd(
  { isLoop, forward }: Courses,
  progress: RouteProgress,
): void {
  if (progress.canArrive) {
    progress.hasArrived = true;
    joinLine(progress, forward.line.lengthM);
  } else if (isLoop) {
    progress.isDirectionConfirmed = false;
    progress.isRejoining = false;
    progress.coveredM = 0;
    joinLine(progress, 0);
  }
}

export function advanceProgress(
  courses: Courses,
  progress: RouteProgress,
  sample: MotionSample,
): void {
  progress.isMatched = matchProgress(courses, progress, sample);
  progress.lastSampleMs = sample.fix.timestampMs;
  const startDistanceM = computeDistanceM(
    courses.forward.line.origin,
    sample.smoothed,
  );
  progress.canArrive ||= hasDeparted(courses, progress, startDistanceM);
  if (!progress.isMatched) {
    return;
  }
  const { line } = selectCourse(courses, progress.isReversed);
  progress.lastMatchedPosition = sample.smoothed;
  if (progress.offsetM <= line.lengthM / 2) {
    progress.minStartDistanceM = Math.min(
      progress.minStartDistanceM ?? Infinity,
      startDistanceM,
    );
  }
  handleBacktrack(line, courses.isLoop, progress, sample);
  if (isAtEnd(courses, progress)) {
    handleEnd(courses, progress);
  }
}
