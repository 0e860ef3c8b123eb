import type { Note } from 'types/domain';
import type { RecordingWithPoints } from 'types/library';
import { convertToLatLon } from 'utils/geo';
import { interpolateCoordinate } from './coordinates';
import { createMeasuredLine, matchToLine } from './measuredLine';
import { toRecordingPoint, toTracePoint } from './recordingPoints';
import { measureSteps } from './traceSplits';
import type { TracePoint } from './traceStep';

/** A note's position is this far from the trace at most, where the trace cuts a bend. */
const NOTE_TOLERANCE_M = 5;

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

/** A trim can hide where the walker lives, so a note outside `trimmed` loses its position. */
function clearTrimmedPositions(
  recording: RecordingWithPoints,
  trimmed: RecordingWithPoints,
): Note[] {
  if (recording.notes.length === 0) {
    return recording.notes;
  }
  const [line, keptLine] = [recording, trimmed].map(({ points }) =>
    createMeasuredLine(points.map(convertToLatLon)),
  );
  return recording.notes.map((note) => {
    const { lat, lon, createdAt } = note;
    if (lat === null || lon === null) {
      return note;
    }
    const isInTrimmedTime =
      createdAt < trimmed.startedAt ||
      (trimmed.endedAt !== recording.endedAt &&
        createdAt > (trimmed.endedAt ?? createdAt));
    // A note from a pause or a ride is off the trace, and belongs to its nearest part.
    const offTraceM = isInTrimmedTime
      ? 0
      : (matchToLine(line, { lat, lon })?.distanceM ?? 0);
    const maxDistanceM = offTraceM + NOTE_TOLERANCE_M;
    return matchToLine(keptLine, { lat, lon }, { maxDistanceM })
      ? note
      : { ...note, lat: null, lon: null };
  });
}

/** Keeps `range` of a recording, and the text of all its notes. A range that holds no distance changes nothing. */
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
  const trimmed = {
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
  return { ...trimmed, notes: clearTrimmedPositions(recording, trimmed) };
}
