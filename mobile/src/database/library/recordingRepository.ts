import type { Recording, RecordingMode } from 'types/domain';
import type {
  BackupStatus,
  RecordingWithPoints,
  StoredRecording,
} from 'types/library';
import type { Database, SqlExecutor } from '../database';
import { writeRouteFacts } from '../history/routeFactsRepository';
import { readServerClock } from './editTimes';
import { listNotes, mergeServerNotes, writeNote } from './noteRepository';
import { markRecordingEdited } from './recordingEdits';
import {
  findSyncColumns,
  getBackupStatus,
  IS_LIVE,
  markChanged,
  type SyncColumns,
} from './syncRows';
import { isLater, toIsoTime, toTimeMs } from './timestamps';
import { isTraceStored, writeTrace } from './traceRepository';
import { upsertRow } from './upsertRow';

export interface RecordingRow extends SyncColumns {
  name: string | null;
  name_updated_at_ms: number | null;
  route_id: string | null;
  mode: RecordingMode;
  started_at_ms: number;
  ended_at_ms: number | null;
  distance_km: number;
  moving_seconds: number;
  outline_json: string | null;
}

export interface LocalRecording {
  recording: StoredRecording;
  backupStatus: BackupStatus;
  hasTrace: boolean;
  /** True if the server has the recording with its trace. */
  isOnServer: boolean;
}

function writeRecordingRow(
  executor: SqlExecutor,
  recording: Omit<RecordingWithPoints, 'points'>,
  mergedColumns: Pick<RecordingRow, 'name' | 'name_updated_at_ms'> &
    Omit<SyncColumns, 'id' | 'refusal_code'>,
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
    ...mergedColumns,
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
        name: row.name,
        nameUpdatedAt: toIsoTime(row.name_updated_at_ms),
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
      hasTrace: await isTraceStored(executor, id),
      isOnServer: row.is_on_server === 1,
    };
  });
}

/** Has no effect if the id is stored already. Each `updatedAt` in `recording` is device time. */
export function insertRecording(
  database: Database,
  recording: RecordingWithPoints,
): Promise<void> {
  return database.runTransaction(async (executor) => {
    if (await findSyncColumns(executor, 'recordings', recording.id)) return;
    const { offsetMs } = await readServerClock(executor);
    const updatedAtMs = toTimeMs(recording.updatedAt) + offsetMs;
    await writeRecordingRow(executor, recording, {
      name: recording.name ?? null,
      name_updated_at_ms: recording.name ? updatedAtMs : null,
      updated_at_ms: updatedAtMs,
      base_updated_at_ms: 0,
      sync_state: 'local',
      is_on_server: 0,
    });
    await writeTrace(executor, recording.id, recording.points);
    if (recording.routeFacts) {
      await writeRouteFacts(executor, recording.id, recording.routeFacts);
    }
    for (const note of recording.notes) {
      const updatedAt = toIsoTime(toTimeMs(note.updatedAt) + offsetMs);
      await writeNote(executor, { ...note, updatedAt });
    }
  });
}

/** A null `name` restores the default title. */
export function updateRecordingName(
  database: Database,
  { id, name, nowMs }: { id: string; name: string | null; nowMs: number },
): Promise<void> {
  return database.runTransaction(async (executor) => {
    const updatedAtMs = await markRecordingEdited(executor, id, nowMs);
    await executor.runStatement(
      `UPDATE recordings SET name = ?, name_updated_at_ms = MAX(?, IFNULL(name_updated_at_ms, 0) + 1)
       WHERE id = ?`,
      [name, updatedAtMs, id],
    );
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

/** Keeps the newer name and notes. The row becomes `synced` only if the server lacks nothing of it. */
export async function mergeServerRecording(
  executor: SqlExecutor,
  recording: Recording,
): Promise<void> {
  const [local] = await executor.selectRows<RecordingRow | undefined>(
    'SELECT * FROM recordings WHERE id = ?',
    [recording.id],
  );
  const serverUpdatedAtMs = toTimeMs(recording.updatedAt);
  const serverName = {
    name: recording.name,
    name_updated_at_ms: toTimeMs(recording.nameUpdatedAt),
  };
  const isLocalNewer = local && local.updated_at_ms > serverUpdatedAtMs;
  if (isLocalNewer && local.sync_state === 'pending_delete') return;
  const isLocalNameNewer =
    local && isLater(local.name_updated_at_ms, serverName.name_updated_at_ms);
  const { name, name_updated_at_ms } = isLocalNameNewer ? local : serverName;

  await writeRecordingRow(executor, recording, {
    name,
    name_updated_at_ms,
    updated_at_ms: isLocalNewer ? local.updated_at_ms : serverUpdatedAtMs,
    base_updated_at_ms: serverUpdatedAtMs,
    sync_state: 'synced',
    is_on_server: recording.needsPoints ? 0 : 1,
  });
  const hasNewerNotes = await mergeServerNotes(
    executor,
    recording.id,
    recording.notes,
  );
  const canRepairTrace =
    recording.needsPoints && (await isTraceStored(executor, recording.id));
  if (isLocalNewer || isLocalNameNewer || hasNewerNotes || canRepairTrace) {
    await executor.runStatement(
      `UPDATE recordings SET sync_state = 'local' WHERE id = ?`,
      [recording.id],
    );
  }
}
