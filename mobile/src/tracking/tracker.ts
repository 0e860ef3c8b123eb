import type { LocationFix } from 'types/location';
import type { Courses } from './course';
import { selectUsableFixes } from './fixFilter';
import {
  createGuidance,
  guideSample,
  type Cue,
  type Guidance,
} from './guidance';
import {
  applyTimeouts,
  createRecorder,
  recordFix,
  resumeRecorder,
  type Recorder,
} from './recorder';
import type { TracePoint } from './traceStep';

/** The walker has left the place that an older cue refers to. */
const MAX_CUE_AGE_MS = 15_000;

/** Everything needed to continue a walk. It survives JSON, and its size does not depend on the walk's length. */
export interface Tracker {
  recorder: Recorder;
  /** Stays in its initial state for a walk with no route. */
  guidance: Guidance;
}

interface TrackerUpdate {
  points: TracePoint[];
  cues: Cue[];
}

export function createTracker(
  ...parameters: Parameters<typeof createRecorder>
): Tracker {
  return {
    recorder: createRecorder(...parameters),
    guidance: createGuidance(),
  };
}

/** Returns the armed tracker that takes over, from the first unprocessed fix, after Auto mode's timeout. */
export function createNextTracker({ recorder }: Tracker): Tracker {
  return createTracker(
    'auto',
    recorder.filter.lastTimestampMs + 1,
    recorder.autoStart.speedKmh,
  );
}

export function resumeTracker(tracker: Tracker, nowMs: number): void {
  resumeRecorder(tracker.recorder, nowMs);
  tracker.guidance.beyondLineSinceMs = null;
}

/** Applies a batch of raw fixes, then the timeouts up to `nowMs`. An empty batch is a clock tick. */
export function trackFixes(
  tracker: Tracker,
  courses: Courses | null,
  fixes: readonly LocationFix[],
  nowMs: number,
): TrackerUpdate {
  const update: TrackerUpdate = { points: [], cues: [] };
  for (const fix of selectUsableFixes(fixes, nowMs)) {
    const { points, samples } = recordFix(tracker.recorder, fix);
    update.points.push(...points);
    const cues = samples.flatMap((sample) =>
      courses ? guideSample(courses, tracker.guidance, sample) : [],
    );
    if (nowMs - fix.timestampMs <= MAX_CUE_AGE_MS) {
      update.cues.push(...cues);
    }
  }
  update.points.push(...applyTimeouts(tracker.recorder, nowMs));
  return update;
}
