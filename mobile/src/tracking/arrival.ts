import type { Courses } from './course';

export const ARRIVAL_DISTANCE_M = 20;
const DEPARTURE_DISTANCE_M = 150;
const MAX_DEPARTURE_FRACTION = 1 / 8;
const MIN_COVERED_FRACTION = 1 / 3;

interface Coverage {
  offsetM: number;
  coveredM: number;
  minStartDistanceM: number | null;
  hasTurnedBack: boolean;
}

/** True once the walker has set out, after which reaching the end is an arrival. */
export function hasDeparted(
  { isLoop, forward: { line } }: Courses,
  { minStartDistanceM, coveredM }: Coverage,
  startDistanceM: number,
): boolean {
  const departureM = Math.min(
    DEPARTURE_DISTANCE_M,
    line.lengthM * MAX_DEPARTURE_FRACTION,
  );
  return (
    coveredM >= (isLoop ? line.lengthM * MIN_COVERED_FRACTION : departureM) ||
    startDistanceM - (minStartDistanceM ?? Infinity) >= departureM
  );
}

/** Both ends of a loop are its end for a walker who has followed enough of it, as is any pass by its start for one who turned back. */
export function isAtEnd(
  { isLoop, forward: { line } }: Courses,
  { offsetM, coveredM, hasTurnedBack }: Coverage,
  startDistanceM: number,
): boolean {
  const isBackAtStart =
    (hasTurnedBack && startDistanceM <= ARRIVAL_DISTANCE_M) ||
    (offsetM <= ARRIVAL_DISTANCE_M &&
      coveredM >= line.lengthM * MIN_COVERED_FRACTION);
  return (
    (isLoop && isBackAtStart) || line.lengthM - offsetM <= ARRIVAL_DISTANCE_M
  );
}
