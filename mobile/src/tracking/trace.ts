import { computeDistanceM } from 'utils/geo';
import { ASSUMED_ACCURACY_M } from './fixFilter';
import type { MotionSample, TimedPosition } from './motion';
import {
  DEFAULT_WALKING_SPEED_MPS,
  measureStep,
  type TracePoint,
  type TraceTotals,
} from './traceStep';

export const STATIONARY_RADIUS_M = 25;
export const MIN_STEP_M = 12;

/** After this long without a step, or inside the stationary radius, a shorter step than the radius is drift. */
const MAX_STEP_DURATION_MS = 40_000;
const MAX_RADIUS_DURATION_MS = 90_000;
/** Noise makes detours of up to this factor times the squared accuracy over the sample count. */
const NOISE_DETOUR_FACTOR = 3;
const MIN_CORNER_DETOUR_M = 1;
const AVERAGE_SPEED_WINDOW_MS = 10 * 60_000;
const TOTALS_INTERVAL_MS = 30_000;
const MIN_AVERAGE_SPEED_DISTANCE_M = 50;

/** The running totals of a trace. The caller stores the points that the functions return. */
export interface Trace extends TraceTotals {
  lastPoint: TracePoint | null;
  /** Where the next step starts. It joins the trace with that step, so a lone outlier never does. */
  stepOrigin: TracePoint | null;
  /** The walker has stayed within the stationary radius of this position since its time. */
  stationaryCentre: TimedPosition | null;
  recentTotals: (TraceTotals & { timestampMs: number })[];
}

export function createTrace(): Trace {
  return {
    distanceM: 0,
    movingMs: 0,
    lastPoint: null,
    stepOrigin: null,
    stationaryCentre: null,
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

function storeRecentTotals(trace: Trace, timestampMs: number): void {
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

function checkIsSegmentOpen(trace: Trace, origin: TracePoint): boolean {
  return trace.lastPoint?.segmentIndex === origin.segmentIndex;
}

function appendStep(
  trace: Trace,
  origin: TracePoint,
  point: TracePoint,
): TracePoint[] {
  const isNewSegment = !checkIsSegmentOpen(trace, origin);
  const step = measureStep(origin, point);
  storeRecentTotals(trace, origin.timestampMs);
  trace.distanceM += step.distanceM;
  trace.movingMs += step.movingMs;
  trace.lastPoint = point;
  trace.stepOrigin = point;
  return isNewSegment ? [origin, point] : [point];
}

function checkIsDrifting(trace: Trace, point: TracePoint): boolean {
  const getAgeMs = (position: TimedPosition | null): number =>
    point.timestampMs - (position ?? point).timestampMs;
  return (
    getAgeMs(trace.stepOrigin) > MAX_STEP_DURATION_MS ||
    getAgeMs(trace.stationaryCentre) > MAX_RADIUS_DURATION_MS
  );
}

/** Returns the sample that the straight step from `origin` to `end` would cut off most, if it is a corner. */
function findCorner(
  history: MotionSample[],
  origin: TracePoint,
  end: TracePoint,
): MotionSample | null {
  const stepM = computeDistanceM(origin, end);
  let corner: MotionSample | null = null;
  let maxDetourM = Math.max(
    (NOISE_DETOUR_FACTOR * (end.accuracyM ?? ASSUMED_ACCURACY_M) ** 2) /
      history.length,
    MIN_CORNER_DETOUR_M,
  );
  for (const sample of history) {
    const { smoothed } = sample;
    const isWithinStep =
      smoothed.timestampMs > origin.timestampMs &&
      smoothed.timestampMs < end.timestampMs;
    const detourM =
      computeDistanceM(origin, smoothed) +
      computeDistanceM(smoothed, end) -
      stepM;
    if (isWithinStep && detourM > maxDetourM) {
      corner = sample;
      maxDetourM = detourM;
    }
  }
  return corner;
}

/** Returns the points that `sample` adds: none until the walker has moved a whole step. */
export function extendTrace(
  trace: Trace,
  sample: MotionSample,
  history: MotionSample[],
): TracePoint[] {
  const point = createTracePoint(trace, sample);
  const { stepOrigin, stationaryCentre } = trace;
  if (!stepOrigin || !stationaryCentre) {
    trace.stepOrigin = point;
    trace.stationaryCentre = point;
    return [];
  }
  const isDrifting = checkIsDrifting(trace, point);
  const minStepM = isDrifting
    ? STATIONARY_RADIUS_M
    : Math.min(Math.max(point.accuracyM ?? 0, MIN_STEP_M), STATIONARY_RADIUS_M);
  const stepM = computeDistanceM(stepOrigin, point);
  if (stepM < minStepM) {
    return [];
  }
  if (computeDistanceM(stationaryCentre, point) >= STATIONARY_RADIUS_M) {
    // Noise can complete the last step long after the walker has stopped.
    const arrivalMs =
      stepOrigin.timestampMs + (stepM / DEFAULT_WALKING_SPEED_MPS) * 1000;
    const timestampMs = isDrifting
      ? point.timestampMs
      : Math.min(point.timestampMs, Math.round(arrivalMs));
    trace.stationaryCentre = { lat: point.lat, lon: point.lon, timestampMs };
  }
  const isWalking = checkIsSegmentOpen(trace, stepOrigin) && !isDrifting;
  const corner = isWalking ? findCorner(history, stepOrigin, point) : null;
  if (!corner) {
    return appendStep(trace, stepOrigin, point);
  }
  const cornerPoint = createTracePoint(trace, corner);
  return [
    ...appendStep(trace, stepOrigin, cornerPoint),
    ...appendStep(trace, cornerPoint, point),
  ];
}

/** Ends the current segment, and returns the partial step up to `lastSample` if the walker was moving. */
export function closeSegment(
  trace: Trace,
  lastSample: MotionSample | undefined,
): TracePoint[] {
  const origin = trace.stepOrigin;
  const point = lastSample && createTracePoint(trace, lastSample);
  const hasPartialStep =
    origin &&
    point &&
    checkIsSegmentOpen(trace, origin) &&
    point.timestampMs > origin.timestampMs &&
    !checkIsDrifting(trace, point);
  const points = hasPartialStep ? appendStep(trace, origin, point) : [];
  trace.stepOrigin = null;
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

/** The speed while moving over the last 10 minutes, or the default with too little history. */
export function computeAverageSpeedMps(trace: Trace, nowMs: number): number {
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
