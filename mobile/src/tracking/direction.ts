import { ARRIVAL_DISTANCE_M } from './arrival';
import { selectCourse, type Courses } from './course';
import type { LineMatch, MeasuredLine } from './measuredLine';
import {
  advanceMissedFork,
  isOppositeStraighter,
  isReturningToFork,
  type MissedFork,
} from './missedFork';
import type { MotionSample } from './motion';
import {
  matchAlongHeading,
  matchNearby,
  ON_ROUTE_DISTANCE_M,
  type Prediction,
} from './routeMatching';
import type { RouteProgress } from './routeProgress';

const MIN_DIRECTION_MARGIN_M = 10;
export const DIRECTION_CONFIRMATION_M = 100;

/** How far back the walker goes before the warning, and before a loop reverses. */
const BACKTRACK_LIMITS_M = {
  unconfirmed: { wrongWayM: 50, reversalM: 50 },
  following: { wrongWayM: 50, reversalM: 200 },
  // The way back to the line often runs along it, against its direction.
  rejoining: { wrongWayM: 150, reversalM: 300 },
};

export function joinLine(progress: RouteProgress, offsetM: number): void {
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

/** Clears `fork` for a walker who keeps going, and so has chosen the other direction. */
function setMissedFork(progress: RouteProgress, fork: MissedFork | null): void {
  const maxOffsetM = progress.offsetM + BACKTRACK_LIMITS_M.following.reversalM;
  const isMistake = fork !== null && fork.offsetM <= maxOffsetM;
  progress.missedFork = isMistake ? fork : null;
  progress.isWrongWay = isMistake && !isReturningToFork(fork);
}

/** Compares both directions of a loop at the same offset, and returns the match of the better one. */
export function resolveDirection(
  courses: Courses,
  progress: RouteProgress,
  sample: MotionSample,
  { advanceM }: Prediction,
  match: LineMatch | null,
): LineMatch | null {
  const { line } = selectCourse(courses, progress.isReversed);
  const oppositeLine = selectCourse(courses, !progress.isReversed).line;
  const previousFork = progress.missedFork;
  const oppositeMatch = matchNearby(oppositeLine, sample, {
    advanceM,
    offsetM: (previousFork ?? progress).offsetM,
  });
  const distanceM = match?.distanceM ?? Infinity;
  const isOppositeBetter =
    oppositeMatch !== null &&
    distanceM > ON_ROUTE_DISTANCE_M &&
    oppositeMatch.distanceM <= ON_ROUTE_DISTANCE_M &&
    oppositeMatch.distanceM < distanceM - MIN_DIRECTION_MARGIN_M;
  if (previousFork) {
    setMissedFork(
      progress,
      advanceMissedFork(previousFork, match, oppositeMatch),
    );
  } else if (
    isOppositeBetter &&
    isOppositeStraighter(line, oppositeLine, oppositeMatch.offsetM)
  ) {
    const { offsetM } = oppositeMatch;
    setMissedFork(progress, { offsetM, maxOffsetM: offsetM });
  }
  if (isOppositeBetter && !progress.missedFork) {
    reverseDirection(progress, oppositeMatch.offsetM);
    return oppositeMatch;
  }
  progress.isDirectionConfirmed =
    oppositeMatch === null &&
    distanceM <= ON_ROUTE_DISTANCE_M &&
    progress.forwardM >= DIRECTION_CONFIRMATION_M;
  return match;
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

export function handleBacktrack(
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
    progress.hasTurnedBack = otherPass.offsetM < offsetM;
    joinLine(progress, otherPass.offsetM);
  } else if (shouldReverse) {
    progress.hasTurnedBack =
      !progress.hasTurnedBack && progress.coveredM >= DIRECTION_CONFIRMATION_M;
    reverseDirection(progress, line.lengthM - offsetM);
  } else if (shouldWarn) {
    progress.isWrongWay = true;
  }
}
