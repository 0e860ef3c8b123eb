import type { Coordinate } from 'types/geo';
import type { LocationFix } from 'types/location';
import { computeDistanceM, projectToMetres } from 'utils/geo';
import { offsetCoordinate } from './coordinates';
import {
  computeSpeedBetweenMps,
  getMaxDriftM,
  MIN_REPORTED_SPEED_MPS,
  resmoothHistory,
  SMOOTHING_WINDOW_MS,
  type MotionSample,
} from './motion';
import { isDisplacementExcessive, type NoiseEstimate } from './noise';
import {
  findRideSpeedOnset,
  isRideConfirmed,
  isRideOver,
} from './rideDetection';
import { STATIONARY_RADIUS_M } from './stopDetection';

/** A position jump exceeds the median speed between fixes by this factor. */
const JUMP_SPEED_FACTOR = 3;
/** A vehicle that has not moved for this long has been left. */
const MAX_RIDE_STOP_MS = 3 * 60_000;

/** The position has jumped, and the walker has not moved steadily since. */
interface PositionJump {
  /** When the latest jump has left the smoothing window. */
  settledAtMs: number;
  /** Where the walker stood. It moves with each jump, so that only steady movement leaves it. */
  anchor: Coordinate;
}

/** Why the latest fixes may not be a walk. While `heldSinceMs` is set, samples stay out of the trace. */
export interface Movement {
  heldSinceMs: number | null;
  /** The fix since which the speed has been that of a ride. */
  fastOnset: LocationFix | null;
  /** Null outside a ride. */
  lastRideFix: LocationFix | null;
  jump: PositionJump | null;
}

export type MovementEvent =
  | { type: 'rideStarted'; onset: LocationFix }
  | { type: 'rideContinued'; from: LocationFix }
  /** The samples from `startMs` on were on foot. */
  | { type: 'onFoot'; startMs: number }
  /** Walking resumed after a ride or a jump. `history` holds the samples since, free of its fixes. */
  | { type: 'resumed'; history: MotionSample[] }
  | { type: 'held' };

const HELD: MovementEvent = { type: 'held' };

export function createMovement(): Movement {
  return { heldSinceMs: null, fastOnset: null, lastRideFix: null, jump: null };
}

/** Holds samples until the walker moves steadily away from `fix`. */
export function holdUntilMoving(movement: Movement, fix: LocationFix): void {
  movement.heldSinceMs ??= fix.timestampMs;
  movement.fastOnset = null;
  movement.lastRideFix = null;
  movement.jump = { settledAtMs: fix.timestampMs, anchor: fix };
}

function isPositionJump(fixes: LocationFix[], noise: NoiseEstimate): boolean {
  const [previous, fix] = fixes.slice(-2);
  if (!fix || !isDisplacementExcessive(noise, previous, fix)) {
    return false;
  }
  const speedsMps = fixes
    .slice(1)
    .map((to, index) => computeSpeedBetweenMps(fixes[index], to))
    .sort((left, right) => left - right);
  const medianSpeedMps = speedsMps[(speedsMps.length - 1) >> 1];
  return (
    computeSpeedBetweenMps(previous, fix) > JUMP_SPEED_FACTOR * medianSpeedMps
  );
}

function observeJump(movement: Movement, fixes: LocationFix[]): void {
  const [previous, fix] = fixes.slice(-2);
  movement.jump = {
    settledAtMs: fix.timestampMs + SMOOTHING_WINDOW_MS,
    anchor: offsetCoordinate(
      movement.jump?.anchor ?? previous,
      projectToMetres(fix, previous),
    ),
  };
}

function hasLeftAnchor(
  { anchor }: PositionJump,
  sample: MotionSample,
): boolean {
  return (
    computeDistanceM(anchor, sample.smoothed) >=
    Math.max(STATIONARY_RADIUS_M, getMaxDriftM(sample))
  );
}

function releaseSamples(
  movement: Movement,
  event: MovementEvent,
): MovementEvent {
  Object.assign(movement, createMovement());
  return event;
}

function classifyDuringRide(
  movement: Movement,
  from: LocationFix,
  history: MotionSample[],
  noise: NoiseEstimate,
): MovementEvent {
  const { fix } = history[history.length - 1];
  if (isRideOver(history)) {
    return releaseSamples(movement, {
      type: 'resumed',
      history: resmoothHistory(history, noise),
    });
  }
  // Noise alone reaches ride speed at times, but does not move the position away.
  if (
    findRideSpeedOnset(history) &&
    computeDistanceM(from, fix) >= STATIONARY_RADIUS_M
  ) {
    movement.lastRideFix = fix;
    return { type: 'rideContinued', from };
  }
  if (fix.timestampMs - from.timestampMs > MAX_RIDE_STOP_MS) {
    holdUntilMoving(movement, fix);
  }
  return HELD;
}

/** Updates `movement` with the newest sample of `history`. */
export function classifyMovement(
  movement: Movement,
  history: MotionSample[],
  noise: NoiseEstimate,
): MovementEvent {
  if (movement.lastRideFix) {
    return classifyDuringRide(movement, movement.lastRideFix, history, noise);
  }
  const fixes = history.map((sample) => sample.fix);
  const fix = fixes[fixes.length - 1];
  const heldSinceMs = (movement.heldSinceMs ??= fix.timestampMs);
  // A reported speed confirms a displacement, except the one that ends a series of jumps.
  const isConfirmed =
    !movement.jump && (fix.speedMps ?? 0) >= MIN_REPORTED_SPEED_MPS;
  if (!isConfirmed && isPositionJump(fixes, noise)) {
    observeJump(movement, fixes);
  }

  const onset = findRideSpeedOnset(history);
  movement.fastOnset = onset && (movement.fastOnset ?? onset);
  if (movement.fastOnset) {
    if (!isRideConfirmed(movement.fastOnset, fix)) {
      return HELD;
    }
    movement.lastRideFix = fix;
    return { type: 'rideStarted', onset: movement.fastOnset };
  }
  const { jump } = movement;
  if (!jump) {
    return releaseSamples(movement, { type: 'onFoot', startMs: heldSinceMs });
  }
  const settledSamples = history.filter(
    (sample) => sample.fix.timestampMs >= jump.settledAtMs,
  );
  const newest = settledSamples.at(-1);
  return newest && hasLeftAnchor(jump, newest)
    ? releaseSamples(movement, { type: 'resumed', history: settledSamples })
    : HELD;
}
