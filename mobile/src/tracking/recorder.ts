import type { RecordingMode } from 'types/domain';
import type { AutoStart } from './autoStart';
import {
  createExclusion,
  MAX_BRIDGED_GAP_MS,
  type Exclusion,
} from './exclusions';
import { createFixFilter, type FixFilter } from './fixFilter';
import type { MotionSample, TimedPosition } from './motion';
import { createMovement, type Movement } from './movement';
import { createNoiseEstimate, type NoiseEstimate } from './noise';
import { closeSegment, createTrace, markEmptyTrace, type Trace } from './trace';
import type { TracePoint } from './traceStep';

/** A walk ends at most this long after its last fix. */
const MAX_END_DELAY_MS = 3 * 60_000;

export type RecorderState = 'armed' | 'recording' | 'paused' | 'finished';

/** Plain data of bounded size, which the functions below change in place. They take walk times and return the new trace points. */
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
  pausePosition: TimedPosition | null;
  autoStart: AutoStart;
  filter: FixFilter;
  noise: NoiseEstimate;
  history: MotionSample[];
  movement: Movement;
  trace: Trace;
  exclusions: Exclusion[];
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
    movement: createMovement(),
    trace: createTrace(),
    exclusions: [],
  };
}

export function getElapsedMs(recorder: Recorder, nowMs: number): number {
  const currentMs =
    recorder.state === 'recording' ? nowMs - recorder.stateSinceMs : 0;
  return recorder.previousElapsedMs + Math.max(currentMs, 0);
}

export function enterState(
  recorder: Recorder,
  state: RecorderState,
  timeMs: number,
): void {
  recorder.previousElapsedMs = getElapsedMs(recorder, timeMs);
  recorder.state = state;
  recorder.stateSinceMs = timeMs;
}

/** Ends the current segment at the last sample that is known to be on foot. */
export function endSegment({
  trace,
  history,
  movement,
}: Recorder): TracePoint[] {
  const endMs = Math.min(
    movement.heldSinceMs ?? Infinity,
    movement.fastOnset?.timestampMs ?? Infinity,
  );
  return closeSegment(
    trace,
    history.filter(({ fix }) => fix.timestampMs < endMs),
  );
}

export function pauseRecorder(recorder: Recorder, nowMs: number): TracePoint[] {
  if (recorder.state !== 'recording') {
    return [];
  }
  const lastSample = recorder.history.at(-1);
  const points = endSegment(recorder);
  // A recorder that the system stopped long ago ends at its last fix.
  const lastFixMs = lastSample?.fix.timestampMs ?? nowMs;
  const endMs = nowMs - lastFixMs > MAX_END_DELAY_MS ? lastFixMs : nowMs;
  recorder.endedAtMs = Math.max(endMs, recorder.stateSinceMs);
  recorder.pausePosition = lastSample?.smoothed ?? null;
  if (lastSample && nowMs - lastFixMs > MAX_BRIDGED_GAP_MS) {
    // No accepted fix ends this gap, but one that awaits confirmation gives its length.
    const end = {
      ...(recorder.filter.outliers.at(-1) ?? lastSample.fix),
      timestampMs: nowMs,
    };
    recorder.exclusions.push(createExclusion('gap', lastSample.fix, end));
  }
  enterState(recorder, 'paused', nowMs);
  return points;
}

export function resumeRecorder(recorder: Recorder, nowMs: number): void {
  if (recorder.state === 'paused') {
    recorder.pausePosition = recorder.history.at(-1)?.smoothed ?? null;
    // Fixes from the pause stay out of the trace, even if they arrive late.
    recorder.filter = createFixFilter(nowMs);
    recorder.history = [];
    recorder.movement = createMovement();
    enterState(recorder, 'recording', nowMs);
  }
}

export function finishRecorder(
  recorder: Recorder,
  nowMs: number,
): TracePoint[] {
  const points = pauseRecorder(recorder, nowMs);
  enterState(recorder, 'finished', nowMs);
  // A walk that nothing follows but rides and gaps ended where the first of them began.
  const lastPointMs = recorder.trace.lastPoint?.timestampMs ?? Infinity;
  const trailing = recorder.exclusions.find(({ endMs }) => endMs > lastPointMs);
  if (trailing) {
    recorder.endedAtMs = Math.max(
      Math.min(recorder.endedAtMs, trailing.startMs),
      lastPointMs,
    );
  }
  return [
    ...points,
    ...markEmptyTrace(recorder.trace, recorder.history.at(-1)),
  ];
}
