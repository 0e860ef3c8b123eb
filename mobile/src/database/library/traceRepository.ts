import type { RecordingPoint } from 'types/domain';
import { convertToLines, type SegmentPoint } from 'utils/history/traceLines';
import { buildOutline } from 'utils/routeOutline';
import type { Database, SqlExecutor } from '../database';
import { findSyncColumns, IS_LIVE } from './syncRows';
import { toIsoTime, toTimeMs } from './timestamps';
import { upsertRow } from './upsertRow';

/** Half the size of the same point as a JSON object. */
type PointTuple = [
  lat: number,
  lon: number,
  timeMs: number,
  speed: number,
  accuracyM: number | null,
  segmentIndex: number,
];

export async function writeTrace(
  executor: SqlExecutor,
  recordingId: string,
  points: RecordingPoint[],
): Promise<void> {
  const tuples = points.map(
    ({ lat, lon, t, speed, accuracyM, segmentIndex }): PointTuple => [
      lat,
      lon,
      toTimeMs(t),
      speed,
      accuracyM,
      segmentIndex,
    ],
  );
  await upsertRow(executor, 'recording_traces', {
    recording_id: recordingId,
    points_json: JSON.stringify(tuples),
  });
  await executor.runStatement(
    'UPDATE recordings SET outline_json = ? WHERE id = ?',
    [JSON.stringify(buildOutline(convertToLines(points))), recordingId],
  );
}

/** Returns null if the trace has not been downloaded. */
export async function findTrace(
  executor: SqlExecutor,
  recordingId: string,
): Promise<RecordingPoint[] | null> {
  const [row] = await executor.selectRows<{ points_json: string }>(
    'SELECT points_json FROM recording_traces WHERE recording_id = ?',
    [recordingId],
  );
  if (!row) return null;
  const tuples: PointTuple[] = JSON.parse(row.points_json);
  return tuples.map(([lat, lon, timeMs, speed, accuracyM, segmentIndex]) => ({
    lat,
    lon,
    t: toIsoTime(timeMs),
    speed,
    accuracyM,
    segmentIndex,
  }));
}

/** Skips the cost of formatting each point's time. Leaves out a trace that has not been downloaded. */
export async function listTracePositions(
  executor: SqlExecutor,
  recordingIds: string[],
): Promise<{ recordingId: string; points: SegmentPoint[] }[]> {
  const rows = await executor.selectRows<{
    recording_id: string;
    points_json: string;
  }>(
    `SELECT recording_id, points_json FROM recording_traces
     WHERE recording_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(recordingIds)],
  );
  return rows.map((row) => {
    const tuples: PointTuple[] = JSON.parse(row.points_json);
    return {
      recordingId: row.recording_id,
      points: tuples.map(([lat, lon, , , , segmentIndex]) => ({
        lat,
        lon,
        segmentIndex,
      })),
    };
  });
}

export async function isTraceStored(
  executor: SqlExecutor,
  recordingId: string,
): Promise<boolean> {
  const rows = await executor.selectRows(
    'SELECT 1 FROM recording_traces WHERE recording_id = ?',
    [recordingId],
  );
  return rows.length > 0;
}

/** Newest first. */
export async function listIdsWithoutTrace(
  executor: SqlExecutor,
): Promise<string[]> {
  const rows = await executor.selectRows<{ id: string }>(
    `SELECT id FROM recordings
     WHERE ${IS_LIVE} AND id NOT IN (SELECT recording_id FROM recording_traces)
     ORDER BY started_at_ms DESC`,
  );
  return rows.map((row) => row.id);
}

/** Has no effect if the recording was deleted during the download. */
export function storeDownloadedTrace(
  database: Database,
  recordingId: string,
  points: RecordingPoint[],
): Promise<void> {
  return database.runTransaction(async (executor) => {
    const row = await findSyncColumns(executor, 'recordings', recordingId);
    if (row && row.sync_state !== 'pending_delete') {
      await writeTrace(executor, recordingId, points);
    }
  });
}
