import type { Coordinate } from 'types/geo';
import { computeDistanceM } from 'utils/geo';
import { selectCourse, type Courses } from './course';
import type { MotionSample } from './motion';
import { matchToLine, type LineMatch, type MeasuredLine } from './measuredLine';

export const OFF_ROUTE_DISTANCE_M = 40;
export const ON_ROUTE_DISTANCE_M = 20;

const SEARCH_WINDOW_M = 100;
/** Metres of penalty for each metre between a candidate and the expected offset. */
const OFFSET_WEIGHT = 0.2;
const OPPOSITE_HEADING_PENALTY_M = 15;
const MIN_DIRECTION_MARGIN_M = 10;
const DIRECTION_CONFIRMATION_M = 100;
const BACKTRACK_DISTANCE_M = 50;
const ARRIVAL_DISTANCE_M = 20;
/** Passing the end of the route on the way to its start is no arrival. */
const MIN_ARRIVAL_COVERAGE = 1 / 3;

export interface RouteProgress {
  isReversed: boolean;
  /** Until it is confirmed, a loop may turn out to be walked the other way. */
  isDirectionConfirmed: boolean;
  hasArrived: boolean;
  offsetM: number;
  /** Where the walker last joined the line, and the greatest offset since. */
  joinOffsetM: number;
  maxOffsetM: number;
  /** The length of the line that the walker has followed. */
  coveredM: number;
  lastMatchedPosition: Coordinate | null;
  isMatched: boolean;
}

export function createRouteProgress(): RouteProgress {
  return {
    isReversed: false,
    isDirectionConfirmed: false,
    hasArrived: false,
    offsetM: 0,
    joinOffsetM: 0,
    maxOffsetM: 0,
    coveredM: 0,
    lastMatchedPosition: null,
    isMatched: true,
  };
}

/** Where the line passes twice, the previous offset and the heading select the pass. */
function matchSample(
  line: MeasuredLine,
  progress: RouteProgress,
  { smoothed, heading }: MotionSample,
  scope: 'nearby' | 'anywhere',
): LineMatch | null {
  const movedM = computeDistanceM(
    progress.lastMatchedPosition ?? smoothed,
    smoothed,
  );
  const expectedOffsetM = progress.offsetM + movedM;
  const windowM = scope === 'nearby' ? SEARCH_WINDOW_M + movedM : Infinity;
  return matchToLine(line, smoothed, {
    fromOffsetM: progress.offsetM - windowM,
    toOffsetM: progress.offsetM + windowM,
    maxDistanceM:
      scope === 'nearby' ? OFF_ROUTE_DISTANCE_M : ON_ROUTE_DISTANCE_M,
    computePenaltyM(offsetM, segment) {
      const isOpposite =
        heading !== null && heading.x * segment.x + heading.y * segment.y < 0;
      return (
        Math.abs(offsetM - expectedOffsetM) * OFFSET_WEIGHT +
        (isOpposite ? OPPOSITE_HEADING_PENALTY_M : 0)
      );
    },
  });
}

function joinLine(progress: RouteProgress, offsetM: number): void {
  progress.offsetM = offsetM;
  progress.joinOffsetM = offsetM;
  progress.maxOffsetM = offsetM;
  progress.isDirectionConfirmed = false;
}

function reverseDirection(progress: RouteProgress, offsetM: number): void {
  progress.isReversed = !progress.isReversed;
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
    progress.offsetM - progress.joinOffsetM >= DIRECTION_CONFIRMATION_M;
  return match;
}

function followLine(
  courses: Courses,
  progress: RouteProgress,
  sample: MotionSample,
): boolean {
  const { line } = selectCourse(courses, progress.isReversed);
  let match = matchSample(line, progress, sample, 'nearby');
  if (courses.isLoop && !progress.isDirectionConfirmed) {
    const opposite = selectCourse(courses, !progress.isReversed);
    const oppositeMatch = matchSample(
      opposite.line,
      progress,
      sample,
      'nearby',
    );
    match = resolveDirection(progress, match, oppositeMatch);
  }
  if (match && progress.isMatched) {
    progress.coveredM += Math.max(match.offsetM - progress.maxOffsetM, 0);
    progress.maxOffsetM = Math.max(match.offsetM, progress.maxOffsetM);
    progress.offsetM = match.offsetM;
    return true;
  }
  match ??= matchSample(line, progress, sample, 'anywhere');
  if (match) {
    joinLine(progress, match.offsetM);
  }
  return match !== null;
}

export function advanceProgress(
  courses: Courses,
  progress: RouteProgress,
  sample: MotionSample,
): void {
  progress.isMatched = followLine(courses, progress, sample);
  if (!progress.isMatched) {
    return;
  }
  progress.lastMatchedPosition = sample.smoothed;

  const { lengthM } = courses.forward.line;
  if (
    courses.isLoop &&
    !progress.isDirectionConfirmed &&
    progress.maxOffsetM - progress.offsetM > BACKTRACK_DISTANCE_M
  ) {
    reverseDirection(progress, lengthM - progress.offsetM);
  }

  if (lengthM - progress.offsetM <= ARRIVAL_DISTANCE_M) {
    if (progress.coveredM >= lengthM * MIN_ARRIVAL_COVERAGE) {
      progress.hasArrived = true;
      progress.offsetM = lengthM;
    } else if (courses.isLoop) {
      joinLine(progress, 0);
    }
  }
}
