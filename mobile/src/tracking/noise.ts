import type { LocationFix } from 'types/location';
import { computeDistanceM } from 'utils/geo';
import { interpolateCoordinate } from './coordinates';

const INITIAL_NOISE_M = 5;
/** The estimate is a moving average over about this many fixes. */
const MAX_FIX_COUNT = 60;
/** Between fixes that are farther apart, a deviation says more about the path than about the receiver. */
const MAX_SPAN_MS = 45_000;

/** The scatter of the fixes as observed: a reported accuracy may be missing or cautious. */
export interface NoiseEstimate {
  /** On each axis. */
  varianceM2: number;
  fixCount: number;
}

export function createNoiseEstimate(): NoiseEstimate {
  return { varianceM2: INITIAL_NOISE_M ** 2, fixCount: 1 };
}

/** Updates `noise` with the deviation of the middle one of three consecutive fixes from uniform motion. */
export function observeNoise(
  noise: NoiseEstimate,
  [first, middle, last]: LocationFix[],
): void {
  if (!last || last.timestampMs - first.timestampMs > MAX_SPAN_MS) {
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
