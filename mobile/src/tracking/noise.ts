import type { LocationFix } from 'types/location';
import { computeDistanceM } from 'utils/geo';
import { interpolateCoordinate } from './coordinates';
import { STATIONARY_RADIUS_M } from './stopDetection';

const INITIAL_NOISE_M = 5;
/** The estimate is a moving average over about this many fixes. */
const MAX_FIX_COUNT = 60;
/** Between fixes that are farther apart, a deviation says more about the path than about the receiver. */
const MAX_SPAN_MS = 45_000;
/** Noise alone almost never puts two fixes this many standard deviations apart. */
const MAX_DEVIATION_COUNT = 6;
const BRISK_SPEED_MPS = 2.2;
const WALKED_MARGIN_M = 8;

/** The scatter of the fixes as observed: a reported accuracy may be missing or cautious. */
export interface NoiseEstimate {
  /** On each axis. */
  varianceM2: number;
  fixCount: number;
}

export function createNoiseEstimate(): NoiseEstimate {
  return { varianceM2: INITIAL_NOISE_M ** 2, fixCount: 1 };
}

/** True if neither walking nor noise explains the distance between two consecutive fixes. */
export function isDisplacementExcessive(
  noise: NoiseEstimate,
  from: LocationFix,
  to: LocationFix,
): boolean {
  const walkedM =
    (BRISK_SPEED_MPS * (to.timestampMs - from.timestampMs)) / 1000;
  return (
    computeDistanceM(from, to) >
    Math.max(
      walkedM + WALKED_MARGIN_M,
      STATIONARY_RADIUS_M,
      MAX_DEVIATION_COUNT * Math.sqrt(noise.varianceM2),
    )
  );
}

/** Updates `noise` with the deviation of the middle one of three consecutive fixes from uniform motion. */
export function observeNoise(
  noise: NoiseEstimate,
  [first, middle, last]: LocationFix[],
): void {
  if (
    !last ||
    last.timestampMs - first.timestampMs > MAX_SPAN_MS ||
    isDisplacementExcessive(noise, first, middle) ||
    isDisplacementExcessive(noise, middle, last)
  ) {
    return;
  }
  const fraction =
    (middle.timestampMs - first.timestampMs) /
    (last.timestampMs - first.timestampMs);
  const deviationM = computeDistanceM(
    middle,
    interpolateCoordinate(first, last, fraction),
  );
  // The deviation holds the noise of all three fixes, on two axes.
  const varianceM2 =
    deviationM ** 2 / (2 * (1 + fraction ** 2 + (1 - fraction) ** 2));
  noise.fixCount = Math.min(noise.fixCount + 1, MAX_FIX_COUNT);
  noise.varianceM2 += (varianceM2 - noise.varianceM2) / noise.fixCount;
}
