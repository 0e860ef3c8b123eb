import type { Route } from 'types/domain';

/** Naismith's rule: an hour for each 600 m of ascent. */
const ASCENT_M_PER_MINUTE = 10;
const MIN_REPORTED_CHANGE_RATIO = 0.1;
/** A smaller share of the change is not named as its cause. */
const MIN_CAUSE_MINUTES = 0.5;

export interface AdjustedTime {
  minutes: number;
  cause: 'pace' | 'climb' | 'paceAndClimb';
}

function computeClimbMinutes({ ascentM }: Route): number {
  return (ascentM ?? 0) / ASCENT_M_PER_MINUTE;
}

/** Returns the duration of `route` at `speedKmh`, with its climb. */
export function estimateMinutes(route: Route, speedKmh: number): number {
  return (route.actualKm / speedKmh) * 60 + computeClimbMinutes(route);
}

/** Returns null if `speedKmh` and the climb change `estMinutes` by less than a tenth. */
export function findAdjustedTime(
  route: Route,
  speedKmh: number,
): AdjustedTime | null {
  const minutes = estimateMinutes(route, speedKmh);
  const changeMinutes = minutes - route.estMinutes;
  if (Math.abs(changeMinutes) < route.estMinutes * MIN_REPORTED_CHANGE_RATIO) {
    return null;
  }
  const climbMinutes = computeClimbMinutes(route);
  if (climbMinutes < MIN_CAUSE_MINUTES) return { minutes, cause: 'pace' };
  // `estMinutes` may be rounded, which is no change of pace.
  const hasPaceChange =
    Math.abs(changeMinutes - climbMinutes) > MIN_CAUSE_MINUTES;
  return { minutes, cause: hasPaceChange ? 'paceAndClimb' : 'climb' };
}
