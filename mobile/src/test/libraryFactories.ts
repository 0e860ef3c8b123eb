import type { Note, RecordingPoint } from 'types/domain';
import type { RecordingWithPoints } from 'types/library';
import { METRES_PER_DEGREE } from 'utils/geo';

export const RECORDING_START_MS = Date.parse('2026-06-01T07:00:00.000Z');

/** One point every 10 s, at [x, y] metres east and north of (60, 25). */
export function buildPoints(
  offsetsM: [x: number, y: number][],
  segmentIndex = 0,
): RecordingPoint[] {
  return offsetsM.map(([x, y], index) => ({
    lat: 60 + y / METRES_PER_DEGREE,
    lon: 25 + (2 * x) / METRES_PER_DEGREE,
    t: new Date(RECORDING_START_MS + index * 10_000).toISOString(),
    speed: 1.3,
    accuracyM: index === 0 ? null : 5,
    segmentIndex,
  }));
}

export function buildNote(overrides: Partial<Note> = {}): Note {
  return {
    id: 'note-1',
    recordingId: 'walk-1',
    text: 'Bench by pond',
    lat: 60.001,
    lon: 25,
    createdAt: '2026-06-01T07:05:00.000Z',
    updatedAt: '2026-06-01T07:05:00.000Z',
    deletedAt: null,
    ...overrides,
  };
}

/** 1 km in 12 minutes: north, then east. */
export function buildRecording(
  overrides: Partial<RecordingWithPoints> = {},
): RecordingWithPoints {
  return {
    id: 'walk-1',
    routeId: null,
    mode: 'manual',
    startedAt: new Date(RECORDING_START_MS).toISOString(),
    endedAt: '2026-06-01T07:12:00.000Z',
    distanceKm: 1,
    movingSeconds: 720,
    updatedAt: '2026-06-01T07:12:00.000Z',
    notes: [],
    points: buildPoints([
      [0, 0],
      [0, 500],
      [500, 500],
    ]),
    ...overrides,
  };
}
