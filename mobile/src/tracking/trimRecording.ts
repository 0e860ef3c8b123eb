import type { RecordingWithPoints } from 'types/library';
import { interpolateCoordinate } from './coordinates';
import { toRecordingPoint, toTracePoint } from './recordingPoints';
import { measureSteps } from './traceSplits';
import type { TracePoint } from './traceStep';

/** Distances walked from the start of a recording. */
export interface DistanceRange {
  startM: number;
  endM: number;
}

function interpolatePoint(
  from: TracePoint,
  to: TracePoint,
  fraction: number,
): TracePoint {
  if (fraction === 0 || fraction === 1) {
    return fraction === 0 ? from : to;
  }
  const durationMs = to.timestampMs - from.timestampMs;
  return {
    ...to,
    ...interpolateCoordinate(from, to, fraction),
    timestampMs: Math.round(from.timestampMs + durationMs * fraction),
  };
}

/** Keeps `range` of a recording, and all its notes. A range that holds no distance changes nothing. */
export function trimRecording(
  recording: RecordingWithPoints,
  range: DistanceRange,
): RecordingWithPoints {
  const distanceM = recording.distanceKm * 1000;
  const isStartTrimmed = range.startM > 0;
  const isEndTrimmed = range.endM < distanceM;
  const points = recording.points.map(toTracePoint);
  const keptPoints: TracePoint[] = [];
  const totals = { offsetM: 0, movingMs: 0, keptM: 0, keptMs: 0 };

  measureSteps({ points, distanceM }).forEach((step, index) => {
    const [startFraction, endFraction] = [range.startM, range.endM].map(
      (limitM) =>
        Math.min(Math.max((limitM - totals.offsetM) / step.distanceM, 0), 1),
    );
    totals.offsetM += step.distanceM;
    totals.movingMs += step.movingMs;
    if (step.distanceM > 0 && endFraction > startFraction) {
      const [from, to] = [points[index], points[index + 1]];
      if (keptPoints.at(-1)?.segmentIndex !== from.segmentIndex) {
        keptPoints.push(interpolatePoint(from, to, startFraction));
      }
      keptPoints.push(interpolatePoint(from, to, endFraction));
      totals.keptM += step.distanceM * (endFraction - startFraction);
      totals.keptMs += step.movingMs * (endFraction - startFraction);
    }
  });
  if (keptPoints.length === 0 || !(isStartTrimmed || isEndTrimmed)) {
    return recording;
  }

  const firstSegmentIndex = keptPoints[0].segmentIndex;
  const trimmedPoints = keptPoints.map((point) =>
    toRecordingPoint({
      ...point,
      segmentIndex: point.segmentIndex - firstSegmentIndex,
    }),
  );
  return {
    ...recording,
    startedAt: isStartTrimmed ? trimmedPoints[0].t : recording.startedAt,
    endedAt: isEndTrimmed
      ? trimmedPoints[trimmedPoints.length - 1].t
      : recording.endedAt,
    distanceKm: Math.round(totals.keptM) / 1000,
    movingSeconds: Math.round(
      (recording.movingSeconds * totals.keptMs) / (totals.movingMs || 1),
    ),
    points: trimmedPoints,
  };
}
