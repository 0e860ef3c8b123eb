import { measureStep, type TracePoint, type TraceTotals } from './traceStep';

/** A shorter remainder has no meaningful pace. */
const MIN_LAST_SPLIT_FRACTION = 0.1;

/** Divides a trace into parts of `splitLengthM`; the last may be shorter. */
export function computeSplits(
  points: readonly TracePoint[],
  splitLengthM: number,
): TraceTotals[] {
  const splits: TraceTotals[] = [];
  let current = { distanceM: 0, movingMs: 0 };
  for (let index = 1; index < points.length; index += 1) {
    const step = measureStep(points[index - 1], points[index]);
    current.distanceM += step.distanceM;
    current.movingMs += step.movingMs;
    while (current.distanceM >= splitLengthM) {
      const excessM = current.distanceM - splitLengthM;
      const excessMs = (step.movingMs * excessM) / step.distanceM;
      splits.push({
        distanceM: splitLengthM,
        movingMs: current.movingMs - excessMs,
      });
      current = { distanceM: excessM, movingMs: excessMs };
    }
  }
  return current.distanceM >= splitLengthM * MIN_LAST_SPLIT_FRACTION
    ? [...splits, current]
    : splits;
}

export function computeDistanceAtTimeM(
  points: readonly TracePoint[],
  timestampMs: number,
): number {
  let distanceM = 0;
  for (let index = 1; index < points.length; index += 1) {
    if (points[index].timestampMs <= timestampMs) {
      distanceM += measureStep(points[index - 1], points[index]).distanceM;
    }
  }
  return distanceM;
}
