import { DEFAULT_AUTO_START_SPEED_KMH } from 'constants/walking';
import type { RecorderState } from 'tracking/recorder';
import {
  createNextTracker,
  createTracker,
  finishTracker,
  trackFixes,
} from 'tracking/tracker';
import type { RecordingMode } from 'types/domain';
import type { LocationFix } from 'types/location';

export interface ReplayResult {
  /** Of the latest walk, or `armed` if none began. */
  state: RecorderState;
  /** Totals of all walks: Auto mode re-arms after a timeout. */
  distanceKm: number;
  movingSeconds: number;
}

export function replayFixes(
  fixes: LocationFix[],
  mode: RecordingMode,
): ReplayResult {
  const orderedFixes = [...fixes].sort(
    (left, right) => left.timestampMs - right.timestampMs,
  );
  const startMs = orderedFixes[0].timestampMs;
  const endMs = orderedFixes[orderedFixes.length - 1].timestampMs;

  let tracker = createTracker(mode, startMs, DEFAULT_AUTO_START_SPEED_KMH);
  const recorders = [tracker.recorder];
  for (const fix of orderedFixes) {
    trackFixes(tracker, null, [fix], fix.timestampMs);
    if (tracker.recorder.state === 'finished') {
      tracker = createNextTracker(tracker);
      recorders.push(tracker.recorder);
      trackFixes(tracker, null, [fix], fix.timestampMs);
    }
  }

  const state =
    recorders.findLast((recorder) => recorder.state !== 'armed')?.state ??
    'armed';
  finishTracker(tracker, endMs);
  const traces = recorders.map((recorder) => recorder.trace);
  const distanceM = traces.reduce((sum, trace) => sum + trace.distanceM, 0);
  const movingMs = traces.reduce((sum, trace) => sum + trace.movingMs, 0);
  return {
    state,
    distanceKm: Math.round(distanceM) / 1000,
    movingSeconds: Math.round(movingMs / 1000),
  };
}
