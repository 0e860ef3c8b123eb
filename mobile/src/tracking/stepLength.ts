import type { Coordinate } from 'types/geo';
import type { LocationFix } from 'types/location';
import { computeDistanceM } from 'utils/geo';
import {
  computeSpeedBetweenMps,
  getReportedSpeedMps,
  type MotionSample,
  type TimedPosition,
} from './motion';
import { DEFAULT_WALKING_SPEED_MPS } from './traceStep';

export const MIN_STEP_M = 12;

/** Noise makes detours of up to this many standard deviations. */
const MAX_NOISE_DETOUR_FACTOR = 2;
const MIN_CORNER_DETOUR_M = 1;

/** Below this speed, a receiver's error wanders a good part of `MIN_STEP_M` during one step. */
const SLOW_WALK_SPEED_MPS = 1.3;
const MAX_STEP_SCALE = 2;
/** The detour that a wandering error makes in a step of the largest scale. */
const WANDER_DETOUR_M = 6;
/** Sparser fixes already cut the bends of a path, which longer steps would make worse. */
const MIN_DENSE_FIX_COUNT = 10;

// Fitted to simulated walks. `npm run benchmark:tracking` shows the effect of a change.
const TURN_LOSS_PER_DETOUR = 0.63;
/** What smoothing removes from a U-turn. */
const MAX_TURN_LOSS_M = 7;
/** Longer steps make a longer detour of the same turn, which loses no more. */
const MAX_TURN_LENGTH_M = 26;
const TURN_LOSS_SPEED_EXPONENT = 1.5;
const MAX_RELATIVE_SPEED = 1.2;
/** Noise lengthens a step by its variance over the step's length, and the turn correction by as much again. */
const NOISE_GAIN_FACTOR = 2;

/** Below this noise, the line through the raw fixes shows bends that smoothing hides. */
const MAX_PRECISE_NOISE_M = 0.3;
/** Leaves a margin for a receiver that overstates both its movement and its speed. */
const MIN_CONFIRMED_LENGTH_RATIO = 0.97;

interface Step {
  /** Where the step before started. Null at the start of a segment. */
  previous: Coordinate | null;
  from: Coordinate;
  to: Coordinate;
  /** The variance of these positions on each axis. */
  errorVarianceM2: number;
  speedMps: number;
}

/** Returns by how much a slow walker's steps and corners must be larger to stand out from the error. */
export function computeStepScale(
  speedMps: number,
  history: MotionSample[],
): number {
  const scale = Math.min((SLOW_WALK_SPEED_MPS / speedMps) ** 2, MAX_STEP_SCALE);
  return history.length >= MIN_DENSE_FIX_COUNT ? Math.max(scale, 1) : 1;
}

/** Returns how much longer the way through `via` is than the straight line. */
function computeDetourM(
  from: Coordinate,
  via: Coordinate,
  to: Coordinate,
): number {
  return (
    computeDistanceM(from, via) +
    computeDistanceM(via, to) -
    computeDistanceM(from, to)
  );
}

/** Returns the sample that the straight step from `origin` to `end` would cut off most, if it is a corner. */
export function findCorner(
  history: MotionSample[],
  origin: TimedPosition,
  { smoothed: end, noiseM }: MotionSample,
  stepScale: number,
): MotionSample | null {
  let corner: MotionSample | null = null;
  let maxDetourM = Math.max(
    MAX_NOISE_DETOUR_FACTOR * noiseM,
    MIN_CORNER_DETOUR_M + WANDER_DETOUR_M * (stepScale - 1),
  );
  for (const sample of history) {
    const { smoothed } = sample;
    const isWithinStep =
      smoothed.timestampMs > origin.timestampMs &&
      smoothed.timestampMs < end.timestampMs;
    const detourM = computeDetourM(origin, smoothed, end);
    if (isWithinStep && detourM > maxDetourM) {
      corner = sample;
      maxDetourM = detourM;
    }
  }
  return corner;
}

/** Returns the length that smoothing cut from the turn at `from`. It cuts less from a slow walk. */
function estimateTurnLossM({ previous, from, to, speedMps }: Step): number {
  if (!previous) {
    return 0;
  }
  const stepsM = computeDistanceM(previous, from) + computeDistanceM(from, to);
  const detourM =
    computeDetourM(previous, from, to) *
    Math.min(MAX_TURN_LENGTH_M / stepsM, 1);
  const relativeSpeed = Math.min(
    speedMps / DEFAULT_WALKING_SPEED_MPS,
    MAX_RELATIVE_SPEED,
  );
  return (
    Math.min(TURN_LOSS_PER_DETOUR * detourM, MAX_TURN_LOSS_M) *
    relativeSpeed ** TURN_LOSS_SPEED_EXPONENT
  );
}

/** Returns the distance walked: the straight step, plus what turning took from it, less what noise added. */
export function estimateStepLengthM(step: Step): number {
  const straightM = computeDistanceM(step.from, step.to);
  const noiseGainM =
    (NOISE_GAIN_FACTOR * step.errorVarianceM2) /
    Math.max(straightM, MIN_STEP_M);
  return Math.max(straightM + estimateTurnLossM(step) - noiseGainM, 0);
}

/** Returns the lower of the speed between two fixes and the speed that `fix` reports, if any. */
function computeConfirmedSpeedMps(
  previous: LocationFix,
  fix: LocationFix,
): number {
  return Math.min(
    computeSpeedBetweenMps(previous, fix),
    getReportedSpeedMps(fix) ?? 0,
  );
}

/** Returns the least length of a step, as far as precise fixes and their reported speed both confirm it. */
export function computeMinStepLengthM(
  history: MotionSample[],
  from: TimedPosition,
  { smoothed: to, noiseM }: MotionSample,
): number {
  if (noiseM > MAX_PRECISE_NOISE_M) {
    return 0;
  }
  let lengthM = 0;
  for (let index = 1; index < history.length; index += 1) {
    const [previous, fix] = [history[index - 1].fix, history[index].fix];
    const overlapMs =
      Math.min(fix.timestampMs, to.timestampMs) -
      Math.max(previous.timestampMs, from.timestampMs);
    if (overlapMs > 0) {
      lengthM += (computeConfirmedSpeedMps(previous, fix) * overlapMs) / 1000;
    }
  }
  return MIN_CONFIRMED_LENGTH_RATIO * lengthM;
}
