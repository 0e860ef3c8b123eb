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

/** A wandering error grows with the lag between fixes; an independent one does not. */
const WANDER_LAG_FIX_COUNT = 3;
/** Over a longer span the path's own bends look like a wandering error. */
const MAX_WANDER_SPAN_MS = 7000;
// Fitted to simulated walks. `npm run benchmark:tracking` shows the effect of a change.
const LAGGED_VARIANCE_RATIOS = { independent: 1.7, wandering: 2.5 };
const WANDER_VARIANCE_FACTOR = 11;

/** The scatter of the fixes as observed: a reported accuracy may be missing or cautious. */
export interface NoiseEstimate {
  /** On each axis. */
  varianceM2: number;
  /** The same estimate from fixes that are `WANDER_LAG_FIX_COUNT` apart. */
  laggedVarianceM2: number;
  fixCount: number;
}

export function createNoiseEstimate(): NoiseEstimate {
  const varianceM2 = INITIAL_NOISE_M ** 2;
  return { varianceM2, laggedVarianceM2: varianceM2, fixCount: 1 };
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

/** Returns the variance that the deviation of `middle` from uniform motion implies, or null if it says nothing about noise. */
function measureVarianceM2(
  noise: NoiseEstimate,
  [first, middle, last]: LocationFix[],
): number | null {
  if (
    !last ||
    last.timestampMs - first.timestampMs > MAX_SPAN_MS ||
    isDisplacementExcessive(noise, first, middle) ||
    isDisplacementExcessive(noise, middle, last)
  ) {
    return null;
  }
  const fraction =
    (middle.timestampMs - first.timestampMs) /
    (last.timestampMs - first.timestampMs);
  const deviationM = computeDistanceM(
    middle,
    interpolateCoordinate(first, last, fraction),
  );
  // The deviation holds the noise of all three fixes, on two axes.
  return deviationM ** 2 / (2 * (1 + fraction ** 2 + (1 - fraction) ** 2));
}

/** Updates `noise` with the newest of `fixes`, which are consecutive. */
export function observeNoise(noise: NoiseEstimate, fixes: LocationFix[]): void {
  const varianceM2 = measureVarianceM2(noise, fixes.slice(-3));
  if (varianceM2 === null) {
    return;
  }
  const laggedFixes = fixes
    .slice(-2 * WANDER_LAG_FIX_COUNT - 1)
    .filter((_, index) => index % WANDER_LAG_FIX_COUNT === 0);
  const isDense =
    fixes[fixes.length - 1].timestampMs - laggedFixes[0].timestampMs <=
    MAX_WANDER_SPAN_MS;
  const laggedVarianceM2 =
    (isDense ? measureVarianceM2(noise, laggedFixes) : null) ?? varianceM2;
  noise.fixCount = Math.min(noise.fixCount + 1, MAX_FIX_COUNT);
  noise.varianceM2 += (varianceM2 - noise.varianceM2) / noise.fixCount;
  noise.laggedVarianceM2 +=
    (laggedVarianceM2 - noise.laggedVarianceM2) / noise.fixCount;
}

/** Returns the variance of a wandering error, which smoothing does not remove. It is 0 for independent errors. */
export function estimateWanderVarianceM2({
  varianceM2,
  laggedVarianceM2,
}: NoiseEstimate): number {
  const { independent, wandering } = LAGGED_VARIANCE_RATIOS;
  const wanderingVarianceM2 =
    (laggedVarianceM2 - independent * varianceM2) / (wandering - independent);
  return (
    WANDER_VARIANCE_FACTOR *
    Math.min(Math.max(wanderingVarianceM2, 0), varianceM2)
  );
}
