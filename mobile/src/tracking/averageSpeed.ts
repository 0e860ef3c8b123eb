import { DEFAULT_WALKING_SPEED_MPS, type TraceTotals } from './traceStep';

const AVERAGE_SPEED_WINDOW_MS = 10 * 60_000;
const TOTALS_INTERVAL_MS = 30_000;
const MIN_AVERAGE_SPEED_DISTANCE_M = 50;

export interface RunningTotals extends TraceTotals {
  recentTotals: (TraceTotals & { timestampMs: number })[];
}

export function storeRecentTotals(
  trace: RunningTotals,
  timestampMs: number,
): void {
  const lastTimestampMs = trace.recentTotals.at(-1)?.timestampMs ?? -Infinity;
  if (timestampMs - lastTimestampMs >= TOTALS_INTERVAL_MS) {
    trace.recentTotals = [
      ...trace.recentTotals.filter(
        (totals) => timestampMs - totals.timestampMs <= AVERAGE_SPEED_WINDOW_MS,
      ),
      { timestampMs, distanceM: trace.distanceM, movingMs: trace.movingMs },
    ];
  }
}

/** The speed while moving over the last 10 minutes, or the default with too little history. */
export function computeAverageSpeedMps(
  trace: RunningTotals,
  nowMs: number,
): number {
  const start = trace.recentTotals.find(
    ({ timestampMs }) => nowMs - timestampMs <= AVERAGE_SPEED_WINDOW_MS,
  );
  if (
    !start ||
    trace.distanceM - start.distanceM < MIN_AVERAGE_SPEED_DISTANCE_M
  ) {
    return DEFAULT_WALKING_SPEED_MPS;
  }
  return (
    ((trace.distanceM - start.distanceM) * 1000) /
    (trace.movingMs - start.movingMs)
  );
}
