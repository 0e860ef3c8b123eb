import type { StoredCounts, WalkDraft } from 'database/walk/draftRepository';
import { createCourses, type Courses } from 'tracking/course';
import { toRecordingPoint } from 'tracking/recordingPoints';
import {
  appendToChunks,
  createTraceChunks,
  type SegmentChunk,
} from 'tracking/traceChunks';
import type { TracePoint } from 'tracking/traceStep';
import type { RecordingWithPoints } from 'types/library';

/** A draft in memory, with what is derived from it. Mutable, so it stays outside the Redux state. */
export interface LiveWalk extends WalkDraft {
  userId: string;
  courses: Courses | null;
  traceChunks: SegmentChunk[];
  /** Null until the first successful write. */
  storedCounts: StoredCounts | null;
}

export function createLiveWalk(
  userId: string,
  draft: WalkDraft,
  storedCounts: StoredCounts | null,
): LiveWalk {
  return {
    ...draft,
    userId,
    courses: draft.route && createCourses(draft.route),
    traceChunks: createTraceChunks(draft.points),
    storedCounts,
  };
}

export function appendPoints(walk: LiveWalk, points: TracePoint[]): void {
  if (points.length > 0) {
    points.forEach((point) => walk.points.push(point));
    walk.traceChunks = appendToChunks(walk.traceChunks, points);
  }
}

export function toRecording(draft: WalkDraft): RecordingWithPoints {
  const { mode, startedAtMs, endedAtMs, stateSinceMs, trace } =
    draft.tracker.recorder;
  return {
    id: draft.id,
    routeId: draft.route?.id ?? null,
    mode,
    startedAt: new Date(startedAtMs).toISOString(),
    endedAt: new Date(endedAtMs).toISOString(),
    updatedAt: new Date(stateSinceMs).toISOString(),
    distanceKm: Math.round(trace.distanceM) / 1000,
    movingSeconds: Math.round(trace.movingMs / 1000),
    points: draft.points.map(toRecordingPoint),
    notes: draft.notes,
  };
}
