import type { RecordingMode } from 'types/domain';
import type {
  BackupStatus,
  RecordingWithPoints,
  StoredRecording,
} from 'types/library';
import type { Database, SqlExecutor } from '../database';
import { listNotes, mergeServerNotes, writeNote } from './noteRepository';
import {
  findSyncColumns,
  getBackupStatus,
  IS_LIVE,
  markChanged,
  type SyncColumns,
} from './syncRows';
import { toIsoTime, toTimeMs } from './timestamps';
import { checkHasTrace, writeTrace } from './traceRepository';
import { upsertRow } from './upsertRow';

export interface RecordingRow extends SyncColumns {
  route_id: string | null;
  mode: RecordingMode;
  started_at_ms: number;
  ended_at_ms: number | null;
  distance_km: number;
  moving_seconds: number;
  outline_json: string | null;
  is_on_server: 0 | 1;
}

export interface LocalRecording {
  recording: StoredRecording;
  backupStatus: BackupStatus;
  hasTrace: boolean;
  /** True once the server has returned any version, which implies that it has the trace. */
  isOnServer: boolean;
}

function writeRecordingRow(
  executor: SqlExecutor,
  recording: StoredRecording,
  syncColumns: Pick<
    RecordingRow,
    'updated_at_ms' | 'sync_state' | 'is_on_server'
  >,
): Promise<void> {
  return upsertRow(executor, 'recordings', {
    id: recording.id,
    route_id: recording.routeId,
    mode: recording.mode,
    started_at_ms: toTimeMs(recording.startedAt),
    ended_at_ms: toTimeMs(recording.endedAt),
    distance_km: recording.distanceKm,
    moving_seconds: recording.movingSeconds,
    refusal_code: null,
    ...syncColumns,
  } satisfies Omit<RecordingRow, 'outline_json'>);
}

export function findRecording(
  database: Database,
  id: string,
): Promise<LocalRecording | null> {
  return database.runTransaction(async (executor) => {
    const [row] = await executor.selectRows<RecordingRow>(
      `SELECT * FROM recordings WHERE id = ? AND ${IS_LIVE}`,
      [id],
    );
    if (!row) return null;
    return {
      recording: {
        id,
        routeId: row.route_id,
        mode: row.mode,
        startedAt: toIsoTime(row.started_at_ms),
        endedAt: toIsoTime(row.ended_at_ms),
        distanceKm: row.distance_km,
        movingSeconds: row.moving_seconds,
        updatedAt: toIsoTime(row.updated_at_ms),
        notes: await listNotes(executor, id),
      },
      backupStatus: getBackupStatus(row),
      hasTrace: await checkHasTrace(executor, id),
      isOnServer: row.is_on_server === 1,
    };
  });
}

/** Has no effect if the id is stored already. */
export function insertRecording(
  database: Database,
  recording: RecordingWithPoints,
): Promise<void> {
  return database.runTransaction(async (executor) => {
    if (await findSyncColumns(executor, 'recordings', recording.id)) return;
    await writeRecordingRow(executor, recording, {
      updated_at_ms: toTimeMs(recording.updatedAt),
      sync_state: 'local',
      is_on_server: 0,
    });
    await writeTrace(executor, recording.id, recording.points);
    for (const note of recording.notes) await writeNote(executor, note);
  });
}

/** Erases the trace and notes at once, and keeps the row as a tombstone until the server has it. */
export function markRecordingDeleted(
  database: Database,
  id: string,
  nowMs: number,
): Promise<void> {
  return database.runTransaction(async (executor) => {
    await markChanged(executor, 'recordings', {
      id,
      nowMs,
      syncState: 'pending_delete',
    });
    for (const statement of [
      'DELETE FROM recording_traces WHERE recording_id = ?',
      'DELETE FROM notes WHERE recording_id = ?',
      'UPDATE recordings SET outline_json = NULL WHERE id = ?',
    ]) {
      await executor.runStatement(statement, [id]);
    }
  });
}

/** Merges the server's version. The row becomes `synced` only if the server lacks nothing of it. */
export async function mergeServerRecording(
  executor: SqlExecutor,
  recording: StoredRecording,
): Promise<void> {
  const local = await findSyncColumns(executor, 'recordings', recording.id);
  const serverUpdatedAtMs = toTimeMs(recording.updatedAt);
  const updatedAtMs = Math.max(local?.updated_at_ms ?? 0, serverUpdatedAtMs);
  const isLocalNewer = updatedAtMs > serverUpdatedAtMs;
  if (isLocalNewer && local?.sync_state === 'pending_delete') return;

  await writeRecordingRow(executor, recording, {
    updated_at_ms: updatedAtMs,
    sync_state: isLocalNewer ? 'local' : 'synced',
    is_on_server: 1,
  });
  if (await mergeServerNotes(executor, recording.id, recording.notes)) {
    await executor.runStatement(
      `UPDATE recordings SET sync_state = 'local' WHERE id = ?`,
      [recording.id],
    );
  }
}
