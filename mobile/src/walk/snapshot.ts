import { toRecordingPoint } from 'tracking/recordingPoints';
import { getTrackerStatus, type TrackerStatus } from 'tracking/trackerStatus';
import type { Note, Route } from 'types/domain';
import type { RecordingWithPoints } from 'types/library';
import type { MapReturnPath, TraceChunk } from 'types/map';
import type { WalkEnding } from './checkpoint';
import type { WriteFailure } from './draftStore';
import { getActiveLine, type LiveWalk } from './liveWalk';
import { resolveReturnPath } from './returnPath';

/** A walk that is armed, recording or paused. */
export interface ActiveWalk {
  id: string;
  route: Route | null;
  status: TrackerStatus;
  traceChunks: TraceChunk[];
  notes: Note[];
  returnPath: MapReturnPath | null;
  isFindingReturnPath: boolean;
}

/** A walk that has ended and awaits Save or Discard. */
export interface UnsavedWalk {
  recording: RecordingWithPoints;
  ending: WalkEnding;
}

/** The session never mutates what a snapshot holds, and an unchanged list keeps its identity. */
export interface WalkSnapshot {
  active: ActiveWalk | null;
  /** Oldest first. */
  unsavedWalks: UnsavedWalk[];
  /** The result of the last checkpoint write. */
  writeFailure: WriteFailure | null;
}

export function buildActiveWalk(walk: LiveWalk, nowMs: number): ActiveWalk {
  const status = getTrackerStatus(walk.tracker, walk.courses, nowMs);
  const line = getActiveLine(walk);
  return {
    id: walk.id,
    route: walk.route,
    status,
    traceChunks: walk.traceChunks,
    notes: walk.notes,
    returnPath:
      walk.returnPath &&
      line &&
      status.position &&
      resolveReturnPath(walk.returnPath, line, status.position),
    isFindingReturnPath: walk.returnPathRequest !== null,
  };
}

export function buildUnsavedWalk(walk: LiveWalk): UnsavedWalk {
  const { mode, startedAtMs, endedAtMs, stateSinceMs, trace } =
    walk.tracker.recorder;
  return {
    recording: {
      id: walk.id,
      routeId: walk.route?.id ?? null,
      mode,
      startedAt: new Date(startedAtMs).toISOString(),
      endedAt: new Date(endedAtMs).toISOString(),
      updatedAt: new Date(stateSinceMs).toISOString(),
      distanceKm: Math.round(trace.distanceM) / 1000,
      movingSeconds: Math.round(trace.movingMs / 1000),
      points: walk.points.map(toRecordingPoint),
      notes: walk.notes,
    },
    ending: walk.ending ?? 'recovered',
  };
}
