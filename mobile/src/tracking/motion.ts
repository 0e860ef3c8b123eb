import type { Coordinate } from 'types/geo';
import type { LocationFix } from 'types/location';
import { projectToMetres } from 'utils/geo';
import { computeMeanCoordinate, type Vector } from './coordinates';

const SMOOTHING_WINDOW_MS = 10_000;
const SPEED_FIX_COUNT = 5;
const HISTORY_DURATION_MS = 30_000;
const BASELINE_DURATION_MS = 10_000;
const MIN_BASELINE_DURATION_MS = 5000;
/** A smaller displacement over the baseline is noise. */
const MIN_DISPLACEMENT_M = 5;

export interface TimedPosition extends Coordinate {
  timestampMs: number;
}

/** An accepted fix and what the fixes before it add. */
export interface MotionSample {
  fix: LocationFix;
  /** The mean position and time of the fixes in the smoothing window. */
  smoothed: TimedPosition;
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

function smoothFix(history: MotionSample[], fix: LocationFix): TimedPosition {
  const fixes = [...history.map((sample) => sample.fix), fix].filter(
    ({ timestampMs }) => fix.timestampMs - timestampMs < SMOOTHING_WINDOW_MS,
  );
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

/** Returns `history` with a sample for `fix` at its end and without the expired samples. */
export function appendSample(
  history: MotionSample[],
  fix: LocationFix,
): MotionSample[] {
  const smoothed = smoothFix(history, fix);
  const velocity = computeVelocity(history, smoothed);
  const speedMps =
    getReportedSpeedMps(fix) ??
    (velocity ? Math.hypot(velocity.x, velocity.y) : 0);
  return [...history, { fix, smoothed, speedMps, heading: velocity }].filter(
    (sample, index, samples) =>
      samples.length - index <= SPEED_FIX_COUNT ||
      fix.timestampMs - sample.fix.timestampMs <= HISTORY_DURATION_MS,
  );
}

export function computeSmoothedSpeedMps(history: MotionSample[]): number {
  const speeds = history.slice(-SPEED_FIX_COUNT).map((item) => item.speedMps);
  return speeds.length > 0 ? computeMean(speeds) : 0;
}
