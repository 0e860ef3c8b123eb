import type { Coordinate } from 'types/geo';
import { computeDistanceM } from 'utils/geo';
import { hasDeparted, isAtEnd } from './arrival';
import { selectCourse, type Courses } from './course';
import {
  DIRECTION_CONFIRMATION_M,
  handleBacktrack,
  joinLine,
  resolveDirection,
} from './direction';
import { MAX_FIX_INTERVAL_MS } from './exclusions';
import type { MotionSample } from './motion';
import type { LineMatch } from './measuredLine';
import type { MissedFork } from './missedFork';
import {
  matchAnywhere,
  matchNearby,
  ON_ROUTE_DISTANCE_M,
  type Prediction,
} from './routeMatching';
import { DEFAULT_WALKING_SPEED_MPS } from './traceStep';

/** A larger change of offset than the walker's movement plus this is a change of pass, not walking. */
const MAX_OFFSET_ERROR_M = 25;
/** After a shorter displacement, the walker spent a gap at rest. */
const MIN_GAP_DISPLACEMENT_M = 50;
/** Walking this far in one direction shows which way the walker faces. */
const HEADING_CONFIRMATION_M = 30;

export interface RouteProgress {
  isReversed: boolean;
  /** Until it is confirmed, a loop may turn out to be walked the other way. */
  isDirectionConfirmed: boolean;
  isWrongWay: boolean;
  /** The walker is retracing a loop, which then ends wherever it passes its start. */
  hasTurnedBack: boolean;
  /** While it is set, `offsetM` stays at the fork. */
  missedFork: MissedFork | null;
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
    hasTurnedBack: false,
    missedFork: null,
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
    match = resolveDirection(courses, progress, sample, prediction, match);
  }
  if (progress.missedFork) {
    return true;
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
    progress.hasTurnedBack = false;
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
  if (isAtEnd(courses, progress, startDistanceM)) {
    handleEnd(courses, progress);
  }
}
