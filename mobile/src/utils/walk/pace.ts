import type { TraceTotals } from 'tracking/traceStep';

/** Returns 0, which formats as an unknown pace, when there is no distance. */
export function computePaceSecondsPerKm({
  distanceM,
  movingMs,
}: TraceTotals): number {
  // Milliseconds a metre equal seconds a kilometre.
  return distanceM > 0 ? movingMs / distanceM : 0;
}
