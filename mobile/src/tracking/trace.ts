import { computeDistanceM } from 'utils/geo';
import {
  computeAverageSpeedMps,
  storeRecentTotals,
  type RunningTotals,
} from './averageSpeed';
import {
  createEndSample,
  getMaxDriftM,
  MIN_REPORTED_SPEED_MPS,
  type MotionSample,
  type TimedPosition,
} from './motion';
import {
  computeMinStepLengthM,
  computeStepScale,
  estimateStepLengthM,
  findCorner,
  MIN_STEP_M,
} from './stepLength';
import {
  appendPosition,
  findStop,
  STATIONARY_RADIUS_M,
  type Stop,
} from './stopDetection';
import { measureStep, type TracePoint } from './traceStep';

/** After this long without a step, or in a stop, a shorter step than the radius is drift. */
const MAX_STEP_DURATION_MS = 40_000;
const MAX_STOP_DURATION_MS = 60_000;

/** The running totals of a trace. The caller stores the points that the functions return. */
export interface Trace extends RunningTotals {
  lastPoint: TracePoint | null;
  /** Where the next step starts. It joins the trace with that step, so a lone outlier never does. */
  stepOrigin: TracePoint | null;
  /** Where the step that ended at `stepOrigin` started. */
  previousOrigin: TracePoint | null;
  recentPositions: TimedPosition[];
}

export function createTrace(): Trace {
  return {
    distanceM: 0,
    movingMs: 0,
    lastPoint: null,
    stepOrigin: null,
    previousOrigin: null,
    recentPositions: [],
    recentTotals: [],
  };
}

function createTracePoint(trace: Trace, sample: MotionSample): TracePoint {
  return {
    ...sample.smoothed,
    speedMps: sample.speedMps,
    accuracyM: sample.fix.accuracyM,
    segmentIndex:
      trace.stepOrigin?.segmentIndex ??
      (trace.lastPoint?.segmentIndex ?? -1) + 1,
  };
}

/** True once the current segment has a step. */
function isSegmentOpen({ lastPoint, stepOrigin }: Trace): boolean {
  return (
    lastPoint !== null && lastPoint.segmentIndex === stepOrigin?.segmentIndex
  );
}

function appendStep(
  trace: Trace,
  origin: TracePoint,
  sample: MotionSample,
  history: MotionSample[],
): TracePoint[] {
  const point = createTracePoint(trace, sample);
  const isNewSegment = !isSegmentOpen(trace);
  storeRecentTotals(trace, origin.timestampMs);
  const estimatedLengthM = estimateStepLengthM({
    previous: trace.previousOrigin,
    from: origin,
    to: point,
    errorVarianceM2: sample.noiseM ** 2 + sample.wanderVarianceM2,
    speedMps: computeAverageSpeedMps(trace, point.timestampMs),
  });
  trace.distanceM += Math.max(
    estimatedLengthM,
    computeMinStepLengthM(history, origin, sample),
  );
  trace.movingMs += measureStep(origin, point).movingMs;
  trace.previousOrigin = origin;
  trace.lastPoint = point;
  trace.stepOrigin = point;
  return isNewSegment ? [origin, point] : [point];
}

/** Null until the trace has a position. The walker has stayed at the newest one until `restingUntilMs`. */
export function getStop(trace: Trace, restingUntilMs?: number): Stop | null {
  const newest = trace.recentPositions.at(-1);
  return newest
    ? findStop(
        restingUntilMs
          ? [
              ...trace.recentPositions,
              { ...newest, timestampMs: restingUntilMs },
            ]
          : trace.recentPositions,
        computeAverageSpeedMps(trace, newest.timestampMs),
      )
    : null;
}

function getStepScale(trace: Trace, history: MotionSample[]): number {
  const { fix } = history[history.length - 1];
  return computeStepScale(
    computeAverageSpeedMps(trace, fix.timestampMs),
    history,
  );
}

function isDrifting(
  trace: Trace,
  origin: TracePoint,
  nowMs: number,
  history: MotionSample[],
): boolean {
  return (
    nowMs - origin.timestampMs >
      MAX_STEP_DURATION_MS * getStepScale(trace, history) ||
    nowMs - (getStop(trace)?.timestampMs ?? nowMs) > MAX_STOP_DURATION_MS
  );
}

function findStepCorner(
  trace: Trace,
  origin: TracePoint,
  end: MotionSample,
  history: MotionSample[],
): MotionSample | null {
  // A slow step outlasts `history`.
  const scale = getStepScale(trace, history);
  const earlierSamples = trace.recentPositions
    .filter(
      ({ timestampMs }) =>
        scale > 1 && timestampMs < history[0].smoothed.timestampMs,
    )
    .map((smoothed) => ({ ...end, smoothed }));
  return findCorner([...earlierSamples, ...history], origin, end, scale);
}

/** Appends the step to `end`, or two steps where one would cut a corner. */
function advanceTrace(
  trace: Trace,
  origin: TracePoint,
  end: MotionSample,
  history: MotionSample[],
): TracePoint[] {
  const corner = isDrifting(trace, origin, end.smoothed.timestampMs, history)
    ? null
    : findStepCorner(trace, origin, end, history);
  const points = corner ? appendStep(trace, origin, corner, history) : [];
  return [
    ...points,
    ...appendStep(trace, points.at(-1) ?? origin, end, history),
  ];
}

/** Returns where the walker is now, or where they stopped. */
function findSegmentEnd(
  trace: Trace,
  origin: TracePoint,
  history: MotionSample[],
): MotionSample {
  const end = createEndSample(history);
  const stop = getStop(trace);
  return stop && isDrifting(trace, origin, end.smoothed.timestampMs, history)
    ? { ...end, smoothed: stop }
    : end;
}

/** Returns the shortest step to `sample` that is not drift. */
function computeMinStepM(
  trace: Trace,
  origin: TracePoint,
  sample: MotionSample,
  history: MotionSample[],
): number {
  const maxDriftM = getMaxDriftM(sample);
  const isFirstStep = !isSegmentOpen(trace);
  const isReportedMoving = (sample.fix.speedMps ?? 0) >= MIN_REPORTED_SPEED_MPS;
  const isAtRest =
    (isFirstStep && !isReportedMoving) ||
    isDrifting(trace, origin, sample.smoothed.timestampMs, history);
  if (isAtRest) {
    return Math.max(STATIONARY_RADIUS_M, maxDriftM);
  }
  // A segment starts at a single fix, which is noisier than a smoothed position.
  const originErrorM = isFirstStep ? 2 * maxDriftM : 0;
  const wanderM = MIN_STEP_M * getStepScale(trace, history);
  const errorM = Math.max(sample.fix.accuracyM ?? 0, originErrorM, wanderM);
  return Math.max(MIN_STEP_M, Math.min(errorM, STATIONARY_RADIUS_M), maxDriftM);
}

/** Returns the points that `sample` adds: none until the walker has moved a whole step. */
export function extendTrace(
  trace: Trace,
  sample: MotionSample,
  history: MotionSample[],
): TracePoint[] {
  const { smoothed } = sample;
  trace.recentPositions = appendPosition(trace.recentPositions, smoothed);
  const origin = trace.stepOrigin;
  if (!origin) {
    trace.stepOrigin = createTracePoint(trace, sample);
    return [];
  }
  const isWholeStep =
    computeDistanceM(origin, smoothed) >=
    computeMinStepM(trace, origin, sample, history);
  return isWholeStep ? advanceTrace(trace, origin, sample, history) : [];
}

/** Ends the current segment, and returns the points of its last, partial step. */
export function closeSegment(
  trace: Trace,
  history: MotionSample[],
): TracePoint[] {
  const origin = trace.stepOrigin;
  const points: TracePoint[] = [];
  if (origin && isSegmentOpen(trace) && history.length > 0) {
    const end = findSegmentEnd(trace, origin, history);
    if (end.smoothed.timestampMs > origin.timestampMs) {
      points.push(...advanceTrace(trace, origin, end, history));
    }
  }
  trace.stepOrigin = null;
  trace.previousOrigin = null;
  trace.recentPositions = [];
  return points;
}

/** Returns the one point that marks where a walk with no steps took place. */
export function markEmptyTrace(
  trace: Trace,
  lastSample: MotionSample | undefined,
): TracePoint[] {
  if (trace.lastPoint || !lastSample) {
    return [];
  }
  trace.lastPoint = createTracePoint(trace, lastSample);
  return [trace.lastPoint];
}
