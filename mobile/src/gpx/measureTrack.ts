import { DEFAULT_AUTO_START_SPEED_KMH } from 'constants/walking';
import type { Exclusion } from 'tracking/exclusions';
import {
  measureStep,
  type TracePoint,
  type TraceTotals,
} from 'tracking/traceStep';
import {
  createTracker,
  finishTracker,
  pauseTracker,
  resumeTracker,
  trackFixes,
} from 'tracking/tracker';
import type { LocationFix } from 'types/location';
import type { GpxDocument, GpxLine } from './gpxDocument';
import type { ReportProgress } from './progress';

const PROGRESS_INTERVAL_FIX_COUNT = 500;

export interface MeasuredTrack extends TraceTotals {
  startMs: number;
  endMs: number;
  points: TracePoint[];
  exclusions: Exclusion[];
}

/** Returns the timed points by segment, in strictly ascending time. */
export function listFixSegments({ segments }: GpxLine): LocationFix[][] {
  const fixSegments = segments
    .map((points) =>
      points
        .flatMap(({ lat, lon, timeMs, speedMps = null, accuracyM = null }) =>
          timeMs === null
            ? []
            : [{ lat, lon, timestampMs: timeMs, speedMps, accuracyM }],
        )
        .sort((left, right) => left.timestampMs - right.timestampMs),
    )
    .filter((fixes) => fixes.length > 0)
    .sort((left, right) => left[0].timestampMs - right[0].timestampMs);

  let lastTimestampMs = -Infinity;
  function isNewer({ timestampMs }: LocationFix): boolean {
    const isLater = timestampMs > lastTimestampMs;
    if (isLater) lastTimestampMs = timestampMs;
    return isLater;
  }
  return fixSegments
    .map((fixes) => fixes.filter(isNewer))
    .filter((fixes) => fixes.length > 0);
}

/** A track whose points mostly lack a time of their own is a plan, not a walk. */
export function isRecordedTrack(
  line: GpxLine,
  { isFromWend }: GpxDocument,
): boolean {
  const timeCount = listFixSegments(line).flat().length;
  if (isFromWend) return timeCount > 0;
  return (
    line.isTrack && timeCount >= Math.max(2, line.segments.flat().length / 4)
  );
}

/** `line` must be a recorded track. Wend's own points have passed the recorder already, and stay as they are. */
export async function measureTrack(
  line: GpxLine,
  { isFromWend }: GpxDocument,
  reportProgress: ReportProgress,
): Promise<MeasuredTrack> {
  const segments = listFixSegments(line);
  return isFromWend
    ? sumTrace(line, segments)
    : recordSegments(segments, reportProgress);
}

function sumTrace({ walk }: GpxLine, segments: LocationFix[][]): MeasuredTrack {
  const points = segments.flatMap((fixes, segmentIndex) =>
    fixes.map((fix) => ({
      ...fix,
      speedMps: Math.max(fix.speedMps ?? 0, 0),
      segmentIndex,
    })),
  );
  const steps = points
    .slice(1)
    .map((point, index) => measureStep(points[index], point));
  const startMs = walk?.startMs ?? points[0].timestampMs;
  return {
    startMs,
    endMs: Math.max(
      walk?.endMs ?? points[points.length - 1].timestampMs,
      startMs,
    ),
    distanceM: steps.reduce((sumM, step) => sumM + step.distanceM, 0),
    movingMs: steps.reduce((sumMs, step) => sumMs + step.movingMs, 0),
    points,
    exclusions: [],
  };
}

/** Feeds a Manual recording, paused between the segments. */
async function recordSegments(
  segments: LocationFix[][],
  reportProgress: ReportProgress,
): Promise<MeasuredTrack> {
  const totalFixCount = segments.flat().length;
  let nowMs = segments[0][0].timestampMs;
  const tracker = createTracker('manual', nowMs, DEFAULT_AUTO_START_SPEED_KMH);
  const points: TracePoint[] = [];
  let fixCount = 0;

  for (const fixes of segments) {
    resumeTracker(tracker, fixes[0].timestampMs);
    for (const fix of fixes) {
      nowMs = fix.timestampMs;
      points.push(...trackFixes(tracker, null, [fix], nowMs).points);
      fixCount += 1;
      if (fixCount % PROGRESS_INTERVAL_FIX_COUNT === 0)
        await reportProgress(fixCount / totalFixCount);
    }
    points.push(...pauseTracker(tracker, nowMs));
  }
  points.push(...finishTracker(tracker, nowMs));

  const { startedAtMs, endedAtMs, trace, exclusions } = tracker.recorder;
  return {
    startMs: startedAtMs,
    endMs: endedAtMs,
    distanceM: trace.distanceM,
    movingMs: trace.movingMs,
    points,
    exclusions,
  };
}
