import { computeDistanceM } from 'utils/geo';
import {
  getCoordinateAt,
  type LineMatch,
  type MeasuredLine,
} from './measuredLine';
import { ON_ROUTE_DISTANCE_M } from './routeMatching';

/** Reaches from the shared path, across the fork, to where the branches are told apart. */
const FORK_SPAN_M = 60;
/** A turn of about 30° in the middle of `FORK_SPAN_M` shortens its chord by this. */
const MIN_CHORD_DIFFERENCE_M = 2;
const SAME_PATH_DISTANCE_M = ON_ROUTE_DISTANCE_M / 2;
const MIN_RETURN_M = 20;

/** The walker went straight on where a loop turns off its shared path. Offsets are on the opposite course. */
export interface MissedFork {
  offsetM: number;
  maxOffsetM: number;
}

/** True if the lines fork just before `offsetM`, and `oppositeLine` is the straighter one there. */
export function isOppositeStraighter(
  line: MeasuredLine,
  oppositeLine: MeasuredLine,
  offsetM: number,
): boolean {
  const fromM = offsetM - FORK_SPAN_M;
  const from = getCoordinateAt(line, fromM);
  const measureChordM = (to: MeasuredLine, toM: number): number =>
    computeDistanceM(from, getCoordinateAt(to, toM));
  return (
    fromM >= 0 &&
    measureChordM(oppositeLine, fromM) <= SAME_PATH_DISTANCE_M &&
    measureChordM(oppositeLine, offsetM) - measureChordM(line, offsetM) >=
      MIN_CHORD_DIFFERENCE_M
  );
}

/** Returns null once the walker is back on the course of `match`, or on neither. */
export function advanceMissedFork(
  { maxOffsetM }: MissedFork,
  match: LineMatch | null,
  oppositeMatch: LineMatch | null,
): MissedFork | null {
  if (
    !oppositeMatch ||
    (match &&
      match.distanceM <=
        Math.max(SAME_PATH_DISTANCE_M, oppositeMatch.distanceM))
  ) {
    return null;
  }
  const { offsetM } = oppositeMatch;
  return { offsetM, maxOffsetM: Math.max(maxOffsetM, offsetM) };
}

export function isReturningToFork({
  offsetM,
  maxOffsetM,
}: MissedFork): boolean {
  return maxOffsetM - offsetM >= MIN_RETURN_M;
}
