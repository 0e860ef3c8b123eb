import { DEFAULT_WALKING_SPEED_KMH } from 'constants/walking';
import { computeDistanceM } from 'utils/geo';
import type { TimedPosition } from './motion';

export const DEFAULT_WALKING_SPEED_MPS = DEFAULT_WALKING_SPEED_KMH / 3.6;

const MIN_MOVING_SPEED_MPS = 0.25;

export interface TracePoint extends TimedPosition {
  speedMps: number;
  accuracyM: number | null;
  /** Points of different segments are never joined. */
  segmentIndex: number;
}

export interface TraceTotals {
  distanceM: number;
  movingMs: number;
}

/** A step that is too slow to be a walk contains a stop, and counts at the default speed. */
export function measureStep(from: TracePoint, to: TracePoint): TraceTotals {
  if (from.segmentIndex !== to.segmentIndex) {
    return { distanceM: 0, movingMs: 0 };
  }
  const distanceM = computeDistanceM(from, to);
  const durationMs = to.timestampMs - from.timestampMs;
  const hasStop = distanceM < (MIN_MOVING_SPEED_MPS * durationMs) / 1000;
  return {
    distanceM,
    movingMs: hasStop
      ? (distanceM / DEFAULT_WALKING_SPEED_MPS) * 1000
      : durationMs,
  };
}

/** Returns 0, which formats as an unknown pace, when there is no distance. */
export function computePaceSecondsPerKm({
  distanceM,
  movingMs,
}: TraceTotals): number {
  // Milliseconds a metre equal seconds a kilometre.
  return distanceM > 0 ? movingMs / distanceM : 0;
}
