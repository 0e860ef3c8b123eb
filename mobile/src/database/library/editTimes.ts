import type { Clock } from 'services/clock/clock';
import {
  computeClockCorrection,
  type ClockCorrection,
  type ClockSample,
  type ServerClock,
} from 'utils/serverClock';
import type { Database, SqlExecutor } from '../database';

/** Each column that dates an edit, with the collection and key of its row's item. */
const EDIT_TIME_COLUMNS = [
  ['favourites', 'updated_at_ms', 'favourites', 'id'],
  ['recordings', 'updated_at_ms', 'recordings', 'id'],
  ['recordings', 'name_updated_at_ms', 'recordings', 'id'],
  ['notes', 'updated_at_ms', 'recordings', 'recording_id'],
];

export async function readServerClock(
  executor: SqlExecutor,
): Promise<ServerClock> {
  const [clock] = await executor.selectRows<ServerClock>(
    'SELECT offset_ms AS offsetMs, measured_at_ms AS measuredAtMs FROM server_clock',
  );
  return clock;
}

export async function convertToServerTime(
  executor: SqlExecutor,
  deviceTimeMs: number,
): Promise<number> {
  return deviceTimeMs + (await readServerClock(executor)).offsetMs;
}

async function correctPendingEdits(
  executor: SqlExecutor,
  { correctEditTime }: ClockCorrection,
): Promise<void> {
  for (const [table, column, collection, itemKey] of EDIT_TIME_COLUMNS) {
    const edits = await executor.selectRows<{
      rowId: number;
      timeMs: number;
      baseTimeMs: number;
    }>(
      `SELECT edit.rowid AS rowId, edit.${column} AS timeMs, item.base_updated_at_ms AS baseTimeMs
       FROM ${collection} AS item JOIN ${table} AS edit ON edit.${itemKey} = item.id
       WHERE item.sync_state IN ('local', 'pending_delete') AND timeMs > baseTimeMs`,
    );
    for (const { rowId, timeMs, baseTimeMs } of edits) {
      const correctedMs = correctEditTime(timeMs, baseTimeMs);
      if (correctedMs === timeMs) continue;
      await executor.runStatement(
        `UPDATE ${table} SET ${column} = ? WHERE rowid = ?`,
        [correctedMs, rowId],
      );
    }
  }
}

/** Stores the offset that `sample` shows, and corrects the times that the server has not seen. */
export function applyClockSample(
  database: Database,
  sample: ClockSample,
  clock: Clock,
): Promise<void> {
  return database.runTransaction(async (executor) => {
    const previous = await readServerClock(executor);
    const correction = computeClockCorrection(
      previous,
      sample,
      clock.getNowMs(),
    );
    const { offsetMs, measuredAtMs } = correction.clock;
    await correctPendingEdits(executor, correction);
    await executor.runStatement(
      `UPDATE favourites SET saved_at_ms = MIN(saved_at_ms, ?1),
         last_walked_at_ms = MIN(last_walked_at_ms, ?1),
         route_updated_at_ms = MIN(route_updated_at_ms, ?1)
       WHERE sync_state = 'local'`,
      [measuredAtMs],
    );
    await executor.runStatement(
      'UPDATE server_clock SET offset_ms = ?, measured_at_ms = ?',
      [offsetMs, measuredAtMs],
    );
  });
}
