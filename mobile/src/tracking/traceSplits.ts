import { measureStep, type TracePoint, type TraceTotals } from './traceStep';

/** A shorter remainder has no meaningful pace. */
const MIN_LAST_SPLIT_FRACTION = 0.1;

export interface MeasuredTrace {
  points: readonly TracePoint[];
  /** As recorded. It differs a little from the length of the line, which smoothing rounds. */
  distanceM: number;
}

/** Returns the step to each point after the first, scaled to add up to `distanceM`. */
export function measureSteps({
  points,
  distanceM,
}: MeasuredTrace): TraceTotals[] {
  const steps = points
    .slice(1)
    .map((point, index) => measureStep(points[index], point));
  const lineLengthM = sumDistancesM(steps);
  const scale = lineLengthM > 0 ? distanceM / lineLengthM : 0;
  return steps.map((step) => ({
    distanceM: step.distanceM * scale,
    movingMs: step.movingMs,
  }));
}

function sumDistancesM(steps: TraceTotals[]): number {
  return steps.reduce((sum, step) => sum + step.distanceM, 0);
}

/** Divides a trace into parts of `splitLengthM`; the last may be shorter. */
export function computeSplits(
  trace: MeasuredTrace,
  splitLengthM: number,
): TraceTotals[] {
  const splits: TraceTotals[] = [];
  let current = { distanceM: 0, movingMs: 0 };
  for (const step of measureSteps(trace)) {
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

/** Returns the distance walked up to each of `timestampsMs`. */
export function computeDistancesAtTimesM(
  trace: MeasuredTrace,
  timestampsMs: number[],
): number[] {
  const steps = measureSteps(trace);
  return timestampsMs.map((timestampMs) =>
    sumDistancesM(
      steps.filter(
        (_, index) => trace.points[index + 1].timestampMs <= timestampMs,
      ),
    ),
  );
}
