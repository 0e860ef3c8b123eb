/** One response's server time, and the device's clock before and after the request. */
export interface ClockSample {
  sentAtMs: number;
  serverTimeMs: number;
  receivedAtMs: number;
}

export interface ServerClock {
  /** Server time minus device time. */
  offsetMs: number;
  /** The server time of the last measurement, or null before the first. */
  measuredAtMs: number | null;
}

export interface ClockCorrection {
  clock: ServerClock & { measuredAtMs: number };
  /**
   * Returns the server time of an edit that was dated with the previous offset.
   * The result exceeds `baseTimeMs`, the time of the version that it replaces.
   */
  correctEditTime(timeMs: number, baseTimeMs: number): number;
}

export const UNMEASURED_CLOCK: ServerClock = {
  offsetMs: 0,
  measuredAtMs: null,
};

/** An offset is exact only to the duration of a request. */
const TOLERANCE_MS = 60_000;
/** While the clock is behind, each edit adds 1 ms to the time of the version that it replaces. */
const MAX_INCREMENT_MS = 100;

/** Returns the time of a new edit, which exceeds `previousTimeMs` even if the clock went back. */
export function computeEditTime(nowMs: number, previousTimeMs = 0): number {
  return Math.max(nowMs, previousTimeMs + 1);
}

export function computeClockCorrection(
  previous: ServerClock,
  { sentAtMs, serverTimeMs, receivedAtMs }: ClockSample,
  deviceNowMs: number,
): ClockCorrection {
  // The server read its clock during the request. An offset that agrees with that stays.
  const offsetMs = Math.min(
    Math.max(previous.offsetMs, serverTimeMs - receivedAtMs),
    serverTimeMs - sentAtMs,
  );
  const nowMs = deviceNowMs + offsetMs;
  const shiftMs = offsetMs - previous.offsetMs;
  const earliestMs = previous.measuredAtMs ?? 0;

  /** The edit happened between the two measurements, before or after the clock changed. */
  function estimateEditTime(timeMs: number, baseTimeMs: number): number {
    const shiftedMs = timeMs + shiftMs;
    // The edit predates the previous measurement, or the clock was behind.
    if (timeMs <= Math.max(earliestMs, baseTimeMs + MAX_INCREMENT_MS)) {
      return Math.max(timeMs, Math.min(shiftedMs, nowMs));
    }
    const plausibleMs = [shiftedMs, timeMs].find(
      (candidateMs) =>
        candidateMs > earliestMs && candidateMs <= nowMs + TOLERANCE_MS,
    );
    if (plausibleMs !== undefined) return plausibleMs;
    // The clock was ahead by an unknown amount. The earliest time overrides no later edit.
    return previous.measuredAtMs === null ? nowMs : earliestMs + 1;
  }

  return {
    clock: { offsetMs, measuredAtMs: nowMs },
    correctEditTime: (timeMs, baseTimeMs) =>
      computeEditTime(estimateEditTime(timeMs, baseTimeMs), baseTimeMs),
  };
}
