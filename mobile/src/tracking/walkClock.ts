import type { LocationFix } from 'types/location';

/** The newest fix of a batch is normally dated within this time of its delivery. */
export const MAX_SKEW_MS = 15_000;
const MAX_PENDING_FIX_COUNT = 120;

/** A batch whose timestamps disagreed with the clock. */
interface SkewedBatch {
  /** In walk time. */
  deliveredAtMs: number;
  /** As the receiver dated it. */
  newestTimestampMs: number;
  /** The fixes that could not be used, as the receiver dated them. */
  pendingFixes: LocationFix[];
}

/** Maps device time and fix timestamps to walk time, which stays continuous when either one changes. */
export interface WalkClock {
  deviceOffsetMs: number;
  fixOffsetMs: number;
  lastWalkTimeMs: number;
  skewedBatch: SkewedBatch | null;
  /** The walk time of the last forward jump that fixes confirmed. */
  lastJumpMs: number | null;
  /** A forward jump that `deviceOffsetMs` leaves out, and that no fix has confirmed yet. */
  pendingJump: { durationMs: number; startMs: number } | null;
}

export function createWalkClock(startMs: number): WalkClock {
  return {
    deviceOffsetMs: 0,
    fixOffsetMs: 0,
    lastWalkTimeMs: startMs,
    skewedBatch: null,
    lastJumpMs: null,
    pendingJump: null,
  };
}

export function convertToWalkTimeMs(clock: WalkClock, nowMs: number): number {
  return Math.max(nowMs + clock.deviceOffsetMs, clock.lastWalkTimeMs);
}

/** Returns the walk time at device time `nowMs`, and compensates for a clock that was set back. */
export function advanceClock(clock: WalkClock, nowMs: number): number {
  clock.lastWalkTimeMs = convertToWalkTimeMs(clock, nowMs);
  clock.deviceOffsetMs = clock.lastWalkTimeMs - nowMs;
  return clock.lastWalkTimeMs;
}

/** Returns the fixes dated after `afterMs` and not in the future, in walk time. */
function selectCurrentFixes(
  clock: WalkClock,
  fixes: LocationFix[],
  afterMs: number,
): LocationFix[] {
  return fixes
    .map((fix) => ({
      ...fix,
      timestampMs: fix.timestampMs + clock.fixOffsetMs,
    }))
    .filter(
      ({ timestampMs }) =>
        timestampMs > afterMs &&
        timestampMs <= clock.lastWalkTimeMs + MAX_SKEW_MS,
    );
}

/** Live fixes advance with the clock whatever their date. Cached, repeated and queued ones do not. */
function isLiveStream(previous: SkewedBatch, batch: SkewedBatch): boolean {
  const clockStepMs = batch.deliveredAtMs - previous.deliveredAtMs;
  const fixStepMs = batch.newestTimestampMs - previous.newestTimestampMs;
  return (
    fixStepMs > 0 &&
    Math.abs(fixStepMs - clockStepMs) <= Math.min(fixStepMs / 2, MAX_SKEW_MS)
  );
}

/** Fixes that were only delivered late look like a clock that was set forward, until they catch up with it. */
function revertFalseCorrection(clock: WalkClock, newestFix: LocationFix): void {
  const deviceTimeMs = clock.lastWalkTimeMs - clock.deviceOffsetMs;
  const hasCaughtUp =
    Math.abs(newestFix.timestampMs - deviceTimeMs) <= MAX_SKEW_MS;
  if (
    hasCaughtUp &&
    !clock.pendingJump &&
    clock.fixOffsetMs - clock.deviceOffsetMs > MAX_SKEW_MS
  ) {
    clock.deviceOffsetMs = clock.fixOffsetMs;
    advanceClock(clock, deviceTimeMs);
  }
}

/**
 * Returns the fixes of a sorted batch that are newer than `afterMs`, in walk time.
 * Two consecutive batches with the same skew correct the clock's offsets.
 */
export function alignFixes(
  clock: WalkClock,
  fixes: LocationFix[],
  afterMs: number,
): LocationFix[] {
  if (fixes.length === 0) {
    return [];
  }
  revertFalseCorrection(clock, fixes[fixes.length - 1]);
  const previous = clock.skewedBatch;
  clock.skewedBatch = null;
  const currentFixes = selectCurrentFixes(clock, fixes, afterMs);
  const newestMs = currentFixes.at(-1)?.timestampMs ?? -Infinity;
  if (clock.lastWalkTimeMs - newestMs <= MAX_SKEW_MS) {
    return currentFixes;
  }

  const isLate = currentFixes.length > 0;
  const batch: SkewedBatch = {
    deliveredAtMs: clock.lastWalkTimeMs,
    newestTimestampMs: fixes[fixes.length - 1].timestampMs,
    pendingFixes: isLate ? [] : fixes.slice(-MAX_PENDING_FIX_COUNT),
  };
  if (!previous || !isLiveStream(previous, batch)) {
    clock.skewedBatch = batch;
    return currentFixes;
  }
  if (isLate) {
    // The fixes are continuous, so the device's clock was set forward.
    clock.deviceOffsetMs -= clock.lastWalkTimeMs - newestMs;
    clock.lastWalkTimeMs = newestMs;
    return currentFixes;
  }
  clock.fixOffsetMs = batch.deliveredAtMs - batch.newestTimestampMs;
  return selectCurrentFixes(
    clock,
    [...previous.pendingFixes, ...fixes],
    afterMs,
  );
}
