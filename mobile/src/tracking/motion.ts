import type { Coordinate } from 'types/geo';
import type { LocationFix } from 'types/location';
import { computeDistanceM, projectToMetres } from 'utils/geo';
import { computeMeanCoordinate, type Vector } from './coordinates';
import { estimateWanderVarianceM2, type NoiseEstimate } from './noise';

export const SMOOTHING_WINDOW_MS = 10_000;
const END_SMOOTHING_WINDOW_MS = 3000;
/** Noise alone almost never puts two positions this many standard deviations apart. */
const DRIFT_DEVIATION_COUNT = 7;
const SPEED_FIX_COUNT = 5;
const HISTORY_DURATION_MS = 30_000;
const BASELINE_DURATION_MS = 10_000;
const MIN_BASELINE_DURATION_MS = 5000;
/** A smaller displacement over the baseline is noise. */
const MIN_DISPLACEMENT_M = 5;
/** Receivers report lower speeds while standing still. */
export const MIN_REPORTED_SPEED_MPS = 0.5;
/** A derived speed lags a stop by up to this time. */
const DERIVED_SPEED_LAG_MS = SMOOTHING_WINDOW_MS + BASELINE_DURATION_MS;
/** Consecutive fixes within this distance of each other show a stop. */
const MAX_STATIONARY_SPREAD_M = 1;

export interface TimedPosition extends Coordinate {
  timestampMs: number;
}

/** An accepted fix and what the fixes before it add. */
export interface MotionSample {
  fix: LocationFix;
  /** The mean position and time of the fixes in the smoothing window. */
  smoothed: TimedPosition;
  /** The standard deviation of `smoothed` on each axis. */
  noiseM: number;
  /** The variance of an error in `smoothed` that changes too slowly to be part of `noiseM`. */
  wanderVarianceM2: number;
  speedMps: number;
  /** Null while the direction of travel is unknown. */
  heading: Vector | null;
}

/** Devices report an unknown speed as -1, null or 0. */
export function getReportedSpeedMps({ speedMps }: LocationFix): number | null {
  return speedMps !== null && speedMps > 0 ? speedMps : null;
}

function computeMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function selectNewestFixes(
  fixes: LocationFix[],
  windowMs: number,
): LocationFix[] {
  const newestMs = fixes[fixes.length - 1].timestampMs;
  return fixes.filter(({ timestampMs }) => newestMs - timestampMs < windowMs);
}

export function computeMeanPosition(fixes: LocationFix[]): TimedPosition {
  return {
    ...computeMeanCoordinate(fixes),
    timestampMs: Math.round(computeMean(fixes.map((item) => item.timestampMs))),
  };
}

function computeVelocity(
  history: MotionSample[],
  position: TimedPosition,
): Vector | null {
  const baseline =
    history.findLast(
      ({ smoothed }) =>
        position.timestampMs - smoothed.timestampMs >= BASELINE_DURATION_MS,
    ) ?? history.at(0);
  if (!baseline) {
    return null;
  }
  const durationMs = position.timestampMs - baseline.smoothed.timestampMs;
  const { x, y } = projectToMetres(position, baseline.smoothed);
  const isMeasurable =
    durationMs >= MIN_BASELINE_DURATION_MS &&
    Math.hypot(x, y) >= MIN_DISPLACEMENT_M;
  return isMeasurable
    ? { x: (x * 1000) / durationMs, y: (y * 1000) / durationMs }
    : null;
}

/** Returns `history` with a sample for `fix` at its end and without the expired samples, but for the last of them. */
export function appendSample(
  history: MotionSample[],
  fix: LocationFix,
  noise: NoiseEstimate,
): MotionSample[] {
  const fixes = selectNewestFixes(
    [...history.map((sample) => sample.fix), fix],
    SMOOTHING_WINDOW_MS,
  );
  const smoothed = computeMeanPosition(fixes);
  const noiseM = Math.sqrt(noise.varianceM2 / fixes.length);
  const velocity = computeVelocity(history, smoothed);
  const speedMps =
    getReportedSpeedMps(fix) ??
    (velocity ? Math.hypot(velocity.x, velocity.y) : 0);
  return [
    ...history,
    {
      fix,
      smoothed,
      noiseM,
      wanderVarianceM2: estimateWanderVarianceM2(noise),
      speedMps,
      heading: velocity,
    },
  ].filter(
    (_, index, samples) =>
      samples.length - index <= SPEED_FIX_COUNT ||
      fix.timestampMs - samples[index + 1].fix.timestampMs <
        HISTORY_DURATION_MS,
  );
}

/** Returns the samples smoothed again, without the fixes before the first. */
export function resmoothHistory(
  history: MotionSample[],
  noise: NoiseEstimate,
): MotionSample[] {
  return history.reduce<MotionSample[]>(
    (samples, { fix }) => appendSample(samples, fix, noise),
    [],
  );
}

export function computeSpeedBetweenMps(
  from: TimedPosition,
  to: TimedPosition,
): number {
  return (
    (computeDistanceM(from, to) * 1000) / (to.timestampMs - from.timestampMs)
  );
}

/** Returns the newest sample with less smoothing, since the full window lags a walker by several metres. */
export function createEndSample(history: MotionSample[]): MotionSample {
  const fixes = history.map((sample) => sample.fix);
  return {
    ...history[history.length - 1],
    smoothed: computeMeanPosition(
      selectNewestFixes(fixes, END_SMOOTHING_WINDOW_MS),
    ),
  };
}

/** A shorter displacement may be noise. */
export function getMaxDriftM({ noiseM }: MotionSample): number {
  return DRIFT_DEVIATION_COUNT * noiseM;
}

export function computeSmoothedSpeedMps(history: MotionSample[]): number {
  const speeds = history.slice(-SPEED_FIX_COUNT).map((item) => item.speedMps);
  return speeds.length > 0 ? computeMean(speeds) : 0;
}

/** The speed to display. Unlike `computeSmoothedSpeedMps`, it reaches 0 within 5 fixes of a stop. */
export function computeCurrentSpeedMps(history: MotionSample[]): number {
  const samples = history.slice(-SPEED_FIX_COUNT);
  const isStationary = samples.every(
    ({ fix }) =>
      getReportedSpeedMps(fix) === null &&
      computeDistanceM(fix, samples[0].fix) <= MAX_STATIONARY_SPREAD_M,
  );
  if (isStationary) {
    return 0;
  }
  // From a receiver that has just reported a speed, 0 is a measurement.
  const lastReportMs =
    history.findLast(({ fix }) => getReportedSpeedMps(fix) !== null)?.fix
      .timestampMs ?? -Infinity;
  return computeMean(
    samples.map(({ fix, speedMps }) =>
      fix.speedMps === 0 &&
      fix.timestampMs - lastReportMs <= DERIVED_SPEED_LAG_MS
        ? 0
        : speedMps,
    ),
  );
}
