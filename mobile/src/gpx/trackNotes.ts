import type { TracePoint } from 'tracking/traceStep';
import type { Note } from 'types/domain';
import { computeDistanceM } from 'utils/geo';
import type { GpxDocument, GpxLine, GpxWaypoint } from './gpxDocument';
import type { MeasuredTrack } from './measureTrack';

export const MAX_NOTE_COUNT = 1_000;
/** A waypoint that is farther than this from a track belongs to something else. */
const MAX_NOTE_OFFSET_M = 200;
const MAX_COMPARED_POINT_COUNT = 2_000;

type NoteContent = Pick<Note, 'text' | 'lat' | 'lon'> & {
  timeMs: number | null;
};

/** Returns undefined if no point is within `MAX_NOTE_OFFSET_M`. */
function findNearestPoint(
  points: TracePoint[],
  waypoint: GpxWaypoint,
): TracePoint | undefined {
  const distancesM = points.map((point) => computeDistanceM(point, waypoint));
  const minDistanceM = Math.min(...distancesM);
  return minDistanceM <= MAX_NOTE_OFFSET_M
    ? points[distancesM.indexOf(minDistanceM)]
    : undefined;
}

/** A note's time gives its distance along the walk, so a waypoint from another time takes that of its nearest point. */
function selectTrackWaypoints(
  waypoints: GpxWaypoint[],
  { points, startMs, endMs }: MeasuredTrack,
): GpxWaypoint[] {
  const stride = Math.ceil(points.length / MAX_COMPARED_POINT_COUNT);
  const samples = points.filter((_point, index) => index % stride === 0);
  return waypoints.flatMap((waypoint) => {
    const point = findNearestPoint(samples, waypoint);
    if (!point) return [];
    const { timeMs } = waypoint;
    const isDuringWalk =
      timeMs !== null && timeMs >= startMs && timeMs <= endMs;
    return isDuringWalk ? waypoint : { ...waypoint, timeMs: point.timestampMs };
  });
}

export function listNoteContents(
  line: GpxLine,
  document: GpxDocument,
  track: MeasuredTrack,
): NoteContent[] {
  const fileWaypoints = document.waypoints.slice(0, MAX_NOTE_COUNT);
  const waypoints = document.isFromWend
    ? fileWaypoints
    : selectTrackWaypoints(fileWaypoints, track);
  // Version 1.0 of Wend has no extension, and separates these notes by a blank line.
  const descriptions = document.isFromWend
    ? line.description.split('\n\n')
    : [line.description];
  const unplacedNotes = line.walk
    ? line.notes
    : descriptions.map((text) => ({ text, timeMs: null }));

  return [
    ...waypoints.map(({ name, description, lat, lon, timeMs }) => ({
      text: [...new Set([name, description])].join('\n'),
      lat,
      lon,
      timeMs,
    })),
    ...unplacedNotes.map((note) => ({ ...note, lat: null, lon: null })),
  ];
}
