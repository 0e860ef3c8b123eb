import type { RecordingMode } from 'types/domain';
import type { Coordinate } from 'types/geo';
import type { LocationFix } from 'types/location';
import { computeDistanceM } from 'utils/geo';
import { detectMovementStartMs, type AutoStart } from './autoStart';
import { createFixFilter, filterFix, type FixFilter } from './fixFilter';
import { appendSample, getMaxDriftM, type MotionSample } from './motion';
import { createNoiseEstimate, observeNoise, type NoiseEstimate } from './noise';
import { STATIONARY_RADIUS_M } from './stopDetection';
import {
  closeSegment,
  createTrace,
  extendTrace,
  getStop,
  markEmptyTrace,
  type Trace,
} from './trace';
import type { TracePoint } from './traceStep';

const AUTO_PAUSE_DELAY_MS = 3 * 60_000;
const AUTO_FINISH_DELAY_MS = 20 * 60_000;
/** About the time that it takes to walk out of the stationary radius. */
const RESUME_LEAD_IN_MS = 25_000;

export type RecorderState = 'armed' | 'recording' | 'paused' | 'finished';

/** Plain data of bounded size, which the functions below change in place. They return the new trace points. */
export interface Recorder {
  mode: RecordingMode;
  state: RecorderState;
  stateSinceMs: number;
  startedAtMs: number;
  /** The end of the last period of recording. */
  endedAtMs: number;
  /** The time recorded before `stateSinceMs`. */
  previousElapsedMs: number;
  /** Auto mode resumes on leaving it, and it stands in for the position just after a manual resume. */
  pausePosition: Coordinate | null;
  autoStart: AutoStart;
  filter: FixFilter;
  noise: NoiseEstimate;
  history: MotionSample[];
  trace: Trace;
}

interface RecorderUpdate {
  points: TracePoint[];
  /** The accepted fixes that arrived while recording. */
  samples: MotionSample[];
}

/** Manual mode starts recording at `startMs`; Auto mode starts armed. */
export function createRecorder(
  mode: RecordingMode,
  startMs: number,
  autoStartSpeedKmh: number,
): Recorder {
  return {
    mode,
    state: mode === 'auto' ? 'armed' : 'recording',
    stateSinceMs: startMs,
    startedAtMs: startMs,
    endedAtMs: startMs,
    previousElapsedMs: 0,
    pausePosition: null,
    autoStart: { speedKmh: autoStartSpeedKmh, onset: null },
    filter: createFixFilter(startMs),
    noise: createNoiseEstimate(),
    history: [],
    trace: createTrace(),
  };
}

export function getElapsedMs(recorder: Recorder, nowMs: number): number {
  const currentMs =
    recorder.state === 'recording' ? nowMs - recorder.stateSinceMs : 0;
  return recorder.previousElapsedMs + Math.max(currentMs, 0);
}

function enterState(
  recorder: Recorder,
  state: RecorderState,
  timeMs: number,
): void {
  recorder.previousElapsedMs = getElapsedMs(recorder, timeMs);
  recorder.state = state;
  recorder.stateSinceMs = timeMs;
}

export function pauseRecorder(recorder: Recorder, nowMs: number): TracePoint[] {
  if (recorder.state !== 'recording') {
    return [];
  }
  const lastSample = recorder.history.at(-1);
  const points = closeSegment(recorder.trace, recorder.history);
  // A recorder that the system stopped long ago ends at its last fix.
  const lastFixMs = lastSample?.fix.timestampMs ?? nowMs;
  const endMs = nowMs - lastFixMs > AUTO_PAUSE_DELAY_MS ? lastFixMs : nowMs;
  recorder.endedAtMs = Math.max(endMs, recorder.stateSinceMs);
  recorder.pausePosition = lastSample?.smoothed ?? null;
  enterState(recorder, 'paused', nowMs);
  return points;
}

export function resumeRecorder(recorder: Recorder, nowMs: number): void {
  if (recorder.state === 'paused') {
    recorder.pausePosition = recorder.history.at(-1)?.smoothed ?? null;
    // Fixes from the pause stay out of the trace, even if they arrive late.
    recorder.filter = createFixFilter(nowMs);
    recorder.history = [];
    enterState(recorder, 'recording', nowMs);
  }
}

export function finishRecorder(
  recorder: Recorder,
  nowMs: number,
): TracePoint[] {
  const points = pauseRecorder(recorder, nowMs);
  enterState(recorder, 'finished', nowMs);
  return [
    ...points,
    ...markEmptyTrace(recorder.trace, recorder.history.at(-1)),
  ];
}

/** Applies Auto mode's timeouts at the times when they expired, however late the call is. */
export function applyTimeouts(recorder: Recorder, nowMs: number): TracePoint[] {
  if (recorder.mode !== 'auto') {
    return [];
  }
  const points: TracePoint[] = [];
  const { trace } = recorder;
  const stop = getStop(trace);
  if (recorder.state === 'recording' && stop) {
    const pauseMs = stop.timestampMs + AUTO_PAUSE_DELAY_MS;
    if (nowMs >= pauseMs) {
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

/** Returns the time from which Auto mode records, once the walker is moving; otherwise null. */
function detectAutoRecordingStartMs(recorder: Recorder): number | null {
  if (recorder.state === 'armed') {
    return detectMovementStartMs(recorder.autoStart, recorder.history);
  }
  const sample = recorder.history[recorder.history.length - 1];
  const hasLeftRadius =
    !recorder.pausePosition ||
    computeDistanceM(recorder.pausePosition, sample.smoothed) >
      Math.max(STATIONARY_RADIUS_M, getMaxDriftM(sample));
  return hasLeftRadius ? sample.fix.timestampMs - RESUME_LEAD_IN_MS : null;
}

/** Returns the samples to record: the newest, or on an automatic start all since the movement began. */
function admitSamples(recorder: Recorder): MotionSample[] {
  if (recorder.state === 'recording') {
    return recorder.history.slice(-1);
  }
  const startMs =
    recorder.mode === 'auto' ? detectAutoRecordingStartMs(recorder) : null;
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

/** Expects a fix from `selectUsableFixes`. */
export function recordFix(
  recorder: Recorder,
  fix: LocationFix,
): RecorderUpdate {
  const points = applyTimeouts(recorder, fix.timestampMs);
  const samples: MotionSample[] = [];
  if (recorder.state === 'finished') {
    return { points, samples };
  }
  const { fixes, isJump } = filterFix(recorder.filter, fix);
  if (isJump) {
    points.push(...closeSegment(recorder.trace, recorder.history));
    recorder.history = [];
    recorder.autoStart.onset = null;
  }
  for (const acceptedFix of fixes) {
    const previousFixes = recorder.history.slice(-2).map((item) => item.fix);
    observeNoise(recorder.noise, [...previousFixes, acceptedFix]);
    recorder.history = appendSample(
      recorder.history,
      acceptedFix,
      recorder.noise,
    );
    for (const sample of admitSamples(recorder)) {
      points.push(...extendTrace(recorder.trace, sample, recorder.history));
      samples.push(sample);
    }
  }
  return { points, samples };
}
