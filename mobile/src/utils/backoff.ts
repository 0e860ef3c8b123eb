const INITIAL_DELAY_MS = 2_000;
const MAX_DELAY_MS = 300_000;

/** Doubles with each failure. Up to half is taken off at random, so that phones do not retry together. */
export function computeBackoffMs(failureCount: number): number {
  const delayMs = Math.min(
    INITIAL_DELAY_MS * 2 ** (failureCount - 1),
    MAX_DELAY_MS,
  );
  return delayMs * (1 - Math.random() / 2);
}
