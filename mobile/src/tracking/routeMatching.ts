import type { Coordinate } from 'types/geo';
import type { Vector } from './coordinates';
import { matchToLine, type LineMatch, type MeasuredLine } from './measuredLine';
import type { MotionSample } from './motion';

export const OFF_ROUTE_DISTANCE_M = 40;
export const ON_ROUTE_DISTANCE_M = 20;

const SEARCH_WINDOW_M = 100;
/** Metres of penalty for each metre between a candidate and the expected offset. */
const OFFSET_WEIGHT = 0.2;
/** Only breaks the tie between passes of a shared path. */
const TIE_OFFSET_WEIGHT = 0.001;
const OPPOSITE_HEADING_PENALTY_M = 15;

/** The previous match, and how far the walker has probably gone since. */
export interface Prediction {
  offsetM: number;
  advanceM: number;
}

function isOpposite(heading: Vector | null, segment: Vector): boolean {
  return heading !== null && heading.x * segment.x + heading.y * segment.y < 0;
}

/** Where the line passes twice, the predicted offset and the heading select the pass. */
function matchInWindow(
  line: MeasuredLine,
  { smoothed, heading }: MotionSample,
  { offsetM, advanceM }: Prediction,
  windowM: number,
  maxDistanceM: number,
): LineMatch | null {
  return matchToLine(line, smoothed, {
    fromOffsetM: offsetM - windowM,
    toOffsetM: offsetM + windowM,
    maxDistanceM,
    computePenaltyM: (candidateM, segment) =>
      Math.abs(candidateM - offsetM - advanceM) * OFFSET_WEIGHT +
      (isOpposite(heading, segment) ? OPPOSITE_HEADING_PENALTY_M : 0),
  });
}

export function matchNearby(
  line: MeasuredLine,
  sample: MotionSample,
  prediction: Prediction,
): LineMatch | null {
  const windowM = SEARCH_WINDOW_M + prediction.advanceM;
  return matchInWindow(line, sample, prediction, windowM, OFF_ROUTE_DISTANCE_M);
}

export function matchAnywhere(
  line: MeasuredLine,
  sample: MotionSample,
  prediction: Prediction,
): LineMatch | null {
  return matchInWindow(line, sample, prediction, Infinity, ON_ROUTE_DISTANCE_M);
}

/** Returns a pass through the sample's position that runs in its heading and is not the one at `offsetM`. */
export function matchAlongHeading(
  line: MeasuredLine,
  { smoothed, heading }: MotionSample,
  offsetM: number,
): LineMatch | null {
  return (
    heading &&
    matchToLine(line, smoothed, {
      maxDistanceM: ON_ROUTE_DISTANCE_M / 2,
      computePenaltyM: (candidateM, segment) =>
        isOpposite(heading, segment) ||
        Math.abs(candidateM - offsetM) < SEARCH_WINDOW_M
          ? Infinity
          : 0,
    })
  );
}

/** Returns the nearest point of the whole line, on the pass that is nearest to `offsetM`. */
export function matchNearest(
  line: MeasuredLine,
  position: Coordinate,
  offsetM: number,
): LineMatch | null {
  return matchToLine(line, position, {
    computePenaltyM: (candidateM) =>
      Math.abs(candidateM - offsetM) * TIE_OFFSET_WEIGHT,
  });
}
