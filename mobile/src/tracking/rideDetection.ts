import type { LocationFix } from 'types/location';
import { computeDistanceM } from 'utils/geo';
import {
  computeMeanPosition,
  computeSpeedBetweenMps,
  getMaxDriftM,
  getReportedSpeedMps,
  type MotionSample,
  type TimedPosition,
} from './motion';

const RIDE_SPEED_MPS = 18 / 3.6;
const RIDE_START_DURATION_MS = 20_000;
const RIDE_END_DURATION_MS = 30_000;
/** Short, so that a vehicle is noticed before it moves the smoothed position. */
const SPEED_BASELINE_MS = 5000;
/** Positions that move this much faster than the ride speed overrule a lower reported speed. */
const OVERRULING_SPEED_FACTOR = 2;
/** A vehicle ends up at least this fraction of its path from its start; a jumping position does not. */
const MIN_STRAIGHTNESS = 0.6;
/** The range of speeds that end a ride. It includes a jog and excludes standing. */
const MIN_ON_FOOT_SPEED_MPS = 0.35;
const MAX_ON_FOOT_SPEED_MPS = 13 / 3.6;

/** Returns the fix from which the newest one was reached at ride speed, or null at a lower speed. */
export function findRideSpeedOnset(
  history: MotionSample[],
): LocationFix | null {
  const { fix, speedMps } = history[history.length - 1];
  const isReported = getReportedSpeedMps(fix) !== null;
  if (speedMps > RIDE_SPEED_MPS) {
    return fix;
  }
  const baseline =
    history.findLast(
      (sample) => fix.timestampMs - sample.fix.timestampMs >= SPEED_BASELINE_MS,
    )?.fix ?? history[0].fix;
  const seconds =
    Math.max(fix.timestampMs - baseline.timestampMs, SPEED_BASELINE_MS) / 1000;
  const minSpeedMps =
    RIDE_SPEED_MPS * (isReported ? OVERRULING_SPEED_FACTOR : 1);
  return computeDistanceM(baseline, fix) / seconds > minSpeedMps
    ? baseline
    : null;
}

/** True once ride speed, kept from `onset` to `fix`, is a ride. */
export function isRideConfirmed(onset: LocationFix, fix: LocationFix): boolean {
  const durationMs = fix.timestampMs - onset.timestampMs;
  return (
    durationMs >= RIDE_START_DURATION_MS &&
    computeDistanceM(onset, fix) >=
      (MIN_STRAIGHTNESS * RIDE_SPEED_MPS * RIDE_START_DURATION_MS) / 1000
  );
}

/** True when `history` spans 30 s and each third of it moves at a speed on foot. */
export function isRideOver(history: MotionSample[]): boolean {
  const fixes = history.map((sample) => sample.fix);
  const lastIndex = fixes.length - 1;
  if (
    lastIndex < 3 ||
    fixes[lastIndex].timestampMs - fixes[0].timestampMs < RIDE_END_DURATION_MS
  ) {
    return false;
  }
  const thirds = [0, 1, 2].map((index) =>
    fixes.slice(
      Math.round((index * lastIndex) / 3),
      Math.round(((index + 1) * lastIndex) / 3) + 1,
    ),
  );
  const [first, middle, last] = thirds.map(computeMeanPosition);
  const maxDriftM = getMaxDriftM(history[lastIndex]);
  const isMoving = (from: TimedPosition, to: TimedPosition): boolean =>
    computeSpeedBetweenMps(from, to) >= MIN_ON_FOOT_SPEED_MPS &&
    computeDistanceM(from, to) >= maxDriftM / 2;
  return (
    fixes.every((fix) => (fix.speedMps ?? 0) <= RIDE_SPEED_MPS) &&
    thirds.every(
      (third) =>
        computeSpeedBetweenMps(third[0], third[third.length - 1]) <=
        MAX_ON_FOOT_SPEED_MPS,
    ) &&
    isMoving(first, middle) &&
    isMoving(middle, last) &&
    computeDistanceM(first, last) >= maxDriftM
  );
}
