import type { LocationFix } from 'types/location';
import { computeDistanceM } from 'utils/geo';
import { MAX_BRIDGED_SPEED_MPS, MAX_FIX_INTERVAL_MS } from './exclusions';
import type { Recorder } from './recorder';
import { STATIONARY_RADIUS_M } from './stopDetection';
import { MAX_SKEW_MS, type WalkClock } from './walkClock';

/** Leaving a jump out makes sparse fixes look regular, so they must stay so for this long. */
const MIN_JUMP_INTERVAL_MS = 5000;

/** True if the last two fixes came at the normal rate, up to the last reading of the clock. */
function isReceivingFixes(clock: WalkClock, { history }: Recorder): boolean {
  const previousMs = history.at(-2)?.fix.timestampMs ?? -Infinity;
  return (
    clock.lastWalkTimeMs - previousMs <= MAX_FIX_INTERVAL_MS &&
    previousMs - (clock.lastJumpMs ?? -Infinity) >= MIN_JUMP_INTERVAL_MS
  );
}

/** Counts a pending jump as time that passed. */
export function rejectClockJump(clock: WalkClock): void {
  clock.deviceOffsetMs += clock.pendingJump?.durationMs ?? 0;
  clock.pendingJump = null;
}

/**
 * The device's clock has gained `durationMs` on the monotonic one: it was set forward, or the
 * phone was in deep sleep. Walk time leaves the jump out until `resolveClockJump` decides.
 */
export function suspectClockJump(
  clock: WalkClock,
  recorder: Recorder,
  durationMs: number,
): void {
  if (durationMs <= MAX_FIX_INTERVAL_MS) {
    return;
  }
  if (clock.pendingJump) {
    rejectClockJump(clock);
  } else if (recorder.state !== 'armed' && isReceivingFixes(clock, recorder)) {
    clock.pendingJump = { durationMs, startMs: clock.lastWalkTimeMs };
    clock.deviceOffsetMs -= durationMs;
  }
}

function shiftFix(fix: LocationFix, offsetMs: number): LocationFix {
  return { ...fix, timestampMs: fix.timestampMs + offsetMs };
}

function isNextFix(previous: LocationFix, fix: LocationFix): boolean {
  const intervalMs = fix.timestampMs - previous.timestampMs;
  const speedMps = Math.max(MAX_BRIDGED_SPEED_MPS, previous.speedMps ?? 0);
  return (
    intervalMs > -MAX_SKEW_MS &&
    intervalMs <= MAX_FIX_INTERVAL_MS &&
    computeDistanceM(previous, fix) <=
      STATIONARY_RADIUS_M + (speedMps * Math.max(intervalMs, 0)) / 1000
  );
}

/**
 * Accepts a pending jump if the fixes continue across it, and rejects it otherwise.
 * Returns the sorted `fixes`, dated so that `clock.fixOffsetMs` applies to all of them.
 */
export function resolveClockJump(
  clock: WalkClock,
  { filter }: Recorder,
  fixes: LocationFix[],
): LocationFix[] {
  if (!clock.pendingJump) {
    return fixes;
  }
  const { durationMs, startMs } = clock.pendingJump;
  const { fixOffsetMs, lastWalkTimeMs } = clock;
  const earlierFixes = fixes.filter(
    ({ timestampMs }) =>
      timestampMs + fixOffsetMs <= lastWalkTimeMs + MAX_SKEW_MS,
  );
  const laterFixes = fixes.slice(earlierFixes.length);
  if (
    laterFixes.length === 0 &&
    lastWalkTimeMs - startMs <= MAX_FIX_INTERVAL_MS
  ) {
    return fixes;
  }

  const lastEarlierFix = earlierFixes.at(-1);
  const previousFix = lastEarlierFix
    ? shiftFix(lastEarlierFix, fixOffsetMs)
    : filter.lastAcceptedFix;
  const haveFixesJumped = laterFixes.length > 0;
  const isContinuous =
    previousFix !== null &&
    (haveFixesJumped
      ? isNextFix(
          previousFix,
          shiftFix(laterFixes[0], fixOffsetMs - durationMs),
        )
      : lastWalkTimeMs - previousFix.timestampMs <= MAX_SKEW_MS);
  if (!isContinuous) {
    rejectClockJump(clock);
    return fixes;
  }
  const fixJumpMs = haveFixesJumped ? durationMs : 0;
  clock.pendingJump = null;
  clock.lastJumpMs = startMs;
  clock.fixOffsetMs -= fixJumpMs;
  return [
    ...earlierFixes.map((fix) => shiftFix(fix, fixJumpMs)),
    ...laterFixes,
  ];
}
