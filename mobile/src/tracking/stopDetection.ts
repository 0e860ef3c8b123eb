import { computeDistanceM } from 'utils/geo';
import { computeMeanCoordinate } from './coordinates';
import type { TimedPosition } from './motion';

export const STATIONARY_RADIUS_M = 25;

const POSITION_INTERVAL_MS = 5000;
/** Longer than Auto mode's pause delay. */
const HISTORY_DURATION_MS = 4 * 60_000;
const CENTRE_DURATION_MS = 60_000;

/** Where the walker is, and since when. A walker who is still moving has only just arrived. */
export type Stop = TimedPosition;

/** Returns `positions` with `position` at its end, thinned and without the expired ones. */
export function appendPosition(
  positions: TimedPosition[],
  position: TimedPosition,
): TimedPosition[] {
  // One expired position stays, so that a gap in the fixes does not hide how long a stop has lasted.
  const lastExpiredIndex = positions.findLastIndex(
    ({ timestampMs }) =>
      position.timestampMs - timestampMs > HISTORY_DURATION_MS,
  );
  const [previous, last] = positions.slice(-2);
  const isLastRedundant =
    last && last.timestampMs - previous.timestampMs < POSITION_INTERVAL_MS;
  return [
    ...positions.slice(
      Math.max(lastExpiredIndex, 0),
      isLastRedundant ? -1 : undefined,
    ),
    position,
  ];
}

/** Dates the stop by the last position outside the stationary radius, and the time from there at `speedMps`. */
export function findStop(positions: TimedPosition[], speedMps: number): Stop {
  const newest = positions[positions.length - 1];
  const centre = computeMeanCoordinate(
    positions.filter(
      ({ timestampMs }) =>
        newest.timestampMs - timestampMs <= CENTRE_DURATION_MS,
    ),
  );
  const approach =
    positions.findLast(
      (position) => computeDistanceM(position, centre) > STATIONARY_RADIUS_M,
    ) ?? positions[0];
  const arrivalMs = Math.round(
    approach.timestampMs +
      (computeDistanceM(approach, centre) / speedMps) * 1000,
  );
  return arrivalMs < newest.timestampMs
    ? { ...centre, timestampMs: arrivalMs }
    : newest;
}
