import type { RecordingMode } from 'types/domain';
import type { LocationFix } from 'types/location';
import { applyTimeouts } from './autoMode';
import {
  rejectClockJump,
  resolveClockJump,
  suspectClockJump,
} from './clockJump';
import type { Courses } from './course';
import { selectUsableFixes } from './fixFilter';
import {
  createGuidance,
  guideSample,
  type Cue,
  type Guidance,
} from './guidance';
import {
  createRecorder,
  finishRecorder,
  pauseRecorder,
  resumeRecorder,
  type Recorder,
} from './recorder';
import { recordFix } from './recordFix';
import type { TracePoint } from './traceStep';
import {
  advanceClock,
  alignFixes,
  convertToWalkTimeMs,
  createWalkClock,
  type WalkClock,
} from './walkClock';

/** The walker has left the position that an older cue refers to. */
const MAX_CUE_AGE_MS = 15_000;

/** Everything needed to continue a walk. It survives JSON, and its size does not depend on the walk's length. */
export interface Tracker {
  clock: WalkClock;
  recorder: Recorder;
  /** Stays in its initial state for a walk with no route. */
  guidance: Guidance;
}

interface TrackerUpdate {
  points: TracePoint[];
  cues: Cue[];
}

/** `startMs`, and every `nowMs` below, is a reading of the device's clock. */
export function createTracker(
  mode: RecordingMode,
  startMs: number,
  autoStartSpeedKmh: number,
): Tracker {
  return {
    clock: createWalkClock(startMs),
    recorder: createRecorder(mode, startMs, autoStartSpeedKmh),
    guidance: createGuidance(),
  };
}

/** Returns the armed tracker that takes over, from the first unprocessed fix, after Auto mode's timeout. */
export function createNextTracker({ clock, recorder }: Tracker): Tracker {
  const tracker = createTracker(
    'auto',
    Math.min(recorder.filter.lastTimestampMs + 1, clock.lastWalkTimeMs) -
      clock.deviceOffsetMs,
    recorder.autoStart.speedKmh,
  );
  tracker.clock.fixOffsetMs = clock.fixOffsetMs - clock.deviceOffsetMs;
  return tracker;
}

/** Converts `nowMs` to the time of the trace's points, which ignores changes of the clock during the walk. */
export function getWalkTimeMs({ clock }: Tracker, nowMs: number): number {
  return convertToWalkTimeMs(clock, nowMs);
}

/** Call before each other function, with what the device's clock has gained on a monotonic one since the last call. */
export function reportClockGain(
  { clock, recorder }: Tracker,
  gainMs: number,
): void {
  suspectClockJump(clock, recorder, gainMs);
}

export function pauseTracker(tracker: Tracker, nowMs: number): TracePoint[] {
  return pauseRecorder(tracker.recorder, advanceClock(tracker.clock, nowMs));
}

export function resumeTracker(tracker: Tracker, nowMs: number): void {
  // A jump that is rejected after the pause would count as recorded time.
  rejectClockJump(tracker.clock);
  resumeRecorder(tracker.recorder, advanceClock(tracker.clock, nowMs));
  tracker.guidance.beyondLineSinceMs = null;
}

export function finishTracker(tracker: Tracker, nowMs: number): TracePoint[] {
  return finishRecorder(tracker.recorder, advanceClock(tracker.clock, nowMs));
}

/** Call when the line to follow is replaced. The recording continues. */
export function resetGuidance(tracker: Tracker): void {
  tracker.guidance = createGuidance();
}

/** Applies a batch of raw fixes, then the timeouts up to `nowMs`. An empty batch is a clock tick. */
export function trackFixes(
  tracker: Tracker,
  courses: Courses | null,
  fixes: readonly LocationFix[],
  nowMs: number,
): TrackerUpdate {
  advanceClock(tracker.clock, nowMs);
  if (
    tracker.recorder.state === 'armed' &&
    tracker.clock.deviceOffsetMs !== 0
  ) {
    // A walk that has not begun is dated by the corrected clock.
    Object.assign(tracker, createNextTracker(tracker));
    advanceClock(tracker.clock, nowMs);
  }
  const { clock, recorder, guidance } = tracker;
  const update: TrackerUpdate = { points: [], cues: [] };
  const usableFixes = resolveClockJump(
    clock,
    recorder,
    selectUsableFixes(fixes),
  );
  // A rejected jump moves walk time forward.
  advanceClock(clock, nowMs);
  const alignedFixes = alignFixes(
    clock,
    usableFixes,
    recorder.filter.lastTimestampMs,
  );
  for (const fix of alignedFixes) {
    const { points, samples } = recordFix(recorder, fix);
    update.points.push(...points);
    const cues = samples.flatMap((sample) =>
      courses ? guideSample(courses, guidance, sample) : [],
    );
    if (clock.lastWalkTimeMs - fix.timestampMs <= MAX_CUE_AGE_MS) {
      const isRiding = recorder.movement.lastRideFix !== null;
      update.cues.push(
        ...cues.filter(({ type }) => !isRiding || type === 'arrival'),
      );
    }
  }
  update.points.push(...applyTimeouts(recorder, clock.lastWalkTimeMs));
  return update;
}
