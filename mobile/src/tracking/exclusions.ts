import type { LocationFix } from 'types/location';
import { computeDistanceM } from 'utils/geo';
import { isReachable } from './fixFilter';
import { STATIONARY_RADIUS_M } from './stopDetection';

/** A longer interval between fixes is a gap. */
export const MAX_FIX_INTERVAL_MS = 30_000;
/** 10 minutes without fixes, plus the normal interval on either side. */
export const MAX_BRIDGED_GAP_MS = 10 * 60_000 + 2000;
export const MAX_BRIDGED_SPEED_MPS = 2.5;
/** Lets a jogger's gap be bridged at their own speed. */
const OWN_SPEED_MARGIN = 1.25;

/** A part of a walk that adds no distance or moving time. */
export interface Exclusion {
  type: 'ride' | 'gap';
  startMs: number;
  endMs: number;
  /** Along the fixes of a ride; in a straight line across a gap. */
  distanceM: number;
}

export function createExclusion(
  type: Exclusion['type'],
  from: LocationFix,
  to: LocationFix,
): Exclusion {
  return {
    type,
    startMs: from.timestampMs,
    endMs: to.timestampMs,
    distanceM: computeDistanceM(from, to),
  };
}

/** True for a gap that is too long or too fast to count as walked. A gap without displacement is a stop. */
export function isExcludedGap(
  from: LocationFix,
  to: LocationFix,
  averageSpeedMps: number,
): boolean {
  const gapMs = to.timestampMs - from.timestampMs;
  if (
    gapMs <= MAX_FIX_INTERVAL_MS ||
    computeDistanceM(from, to) <= STATIONARY_RADIUS_M
  ) {
    return false;
  }
  const maxSpeedMps = Math.max(
    MAX_BRIDGED_SPEED_MPS,
    OWN_SPEED_MARGIN * averageSpeedMps,
  );
  return gapMs > MAX_BRIDGED_GAP_MS || !isReachable(from, to, maxSpeedMps);
}
