import { computeDistanceM } from 'utils/geo';
import { detectMovementStartMs } from './autoStart';
import { MAX_BRIDGED_GAP_MS } from './exclusions';
import { getMaxDriftM, type MotionSample } from './motion';
import {
  enterState,
  finishRecorder,
  pauseRecorder,
  type Recorder,
} from './recorder';
import { STATIONARY_RADIUS_M, type Stop } from './stopDetection';
import { getStop } from './trace';
import type { TracePoint } from './traceStep';

const AUTO_PAUSE_DELAY_MS = 3 * 60_000;
const AUTO_FINISH_DELAY_MS = 20 * 60_000;
/** About the time that it takes to walk out of the stationary radius. */
const RESUME_LEAD_IN_MS = 25_000;

/** Returns where and when the walker last walked. A ride or a position jump is no walking. */
function findLastMovement({
  trace,
  movement,
  filter,
  stateSinceMs,
}: Recorder): Stop | null {
  const stop = getStop(
    trace,
    movement.jump ? filter.lastTimestampMs : undefined,
  );
  if (stop || !trace.lastPoint) {
    return stop;
  }
  const { lat, lon, timestampMs } = trace.lastPoint;
  return { lat, lon, timestampMs: Math.max(timestampMs, stateSinceMs) };
}

/** Applies Auto mode's timeouts at the times when they expired, however late the call is. */
export function applyTimeouts(recorder: Recorder, nowMs: number): TracePoint[] {
  if (recorder.mode !== 'auto') {
    return [];
  }
  const points: TracePoint[] = [];
  const { trace, filter } = recorder;
  const stop = recorder.state === 'recording' && findLastMovement(recorder);
  if (stop) {
    const pauseMs = stop.timestampMs + AUTO_PAUSE_DELAY_MS;
    // Without fixes the walker may be moving, so the pause waits until the gap is too long to bridge.
    const lastFixMs = filter.lastAcceptedFix?.timestampMs ?? -Infinity;
    const gapEndMs = filter.outliers.at(0)?.timestampMs ?? nowMs;
    const isGapTooLong =
      gapEndMs - lastFixMs > MAX_BRIDGED_GAP_MS ||
      nowMs - lastFixMs > MAX_BRIDGED_GAP_MS + AUTO_PAUSE_DELAY_MS;
    if (lastFixMs >= pauseMs || isGapTooLong) {
      points.push(...pauseRecorder(recorder, pauseMs));
      recorder.pausePosition = stop;
      recorder.endedAtMs = trace.lastPoint?.timestampMs ?? recorder.startedAtMs;
    }
  }
  const finishMs = recorder.stateSinceMs + AUTO_FINISH_DELAY_MS;
  if (recorder.state === 'paused' && nowMs >= finishMs) {
    points.push(...finishRecorder(recorder, finishMs));
  }
  return points;
}

/** Returns the time from which a paused walk continues, once the walker has left the stop; otherwise null. */
function detectResumeMs({ history, pausePosition }: Recorder): number | null {
  const sample = history[history.length - 1];
  const radiusM = Math.max(STATIONARY_RADIUS_M, getMaxDriftM(sample));
  if (
    pausePosition &&
    computeDistanceM(pausePosition, sample.smoothed) <= radiusM
  ) {
    return null;
  }
  // A walker who left during a gap continues from the fix before it.
  const { fix: previousFix } = history.at(-2) ?? sample;
  const hasLeftDuringGap = computeDistanceM(previousFix, sample.fix) > radiusM;
  return Math.min(
    sample.fix.timestampMs - RESUME_LEAD_IN_MS,
    hasLeftDuringGap ? previousFix.timestampMs : Infinity,
  );
}

/** Starts or resumes Auto mode if the walker is moving, and returns the samples since the movement began. */
export function startOnMovement(recorder: Recorder): MotionSample[] {
  const startMs =
    recorder.state === 'armed'
      ? detectMovementStartMs(recorder.autoStart, recorder.history)
      : detectResumeMs(recorder);
  if (startMs === null) {
    return [];
  }
  const lastPointMs = recorder.trace.lastPoint?.timestampMs ?? -Infinity;
  const samples = recorder.history.filter(
    ({ fix, smoothed }) =>
      fix.timestampMs >= startMs && smoothed.timestampMs > lastPointMs,
  );
  if (samples.length === 0) {
    return [];
  }
  const firstSampleMs = samples[0].smoothed.timestampMs;
  if (recorder.state === 'armed') {
    recorder.startedAtMs = firstSampleMs;
  }
  enterState(
    recorder,
    'recording',
    Math.max(firstSampleMs, recorder.stateSinceMs),
  );
  return samples;
}
