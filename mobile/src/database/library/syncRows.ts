import type { Tombstone } from 'types/domain';
import type { BackupStatus, SyncState } from 'types/library';
import { computeUpdatedAt } from 'utils/updatedAt';
import type { SqlExecutor } from '../database';
import { toIsoTime, toTimeMs } from './timestamps';

/** The name of a table, and of the API collection that it mirrors. */
export type Collection = 'favourites' | 'recordings';

export interface SyncColumns {
  id: string;
  updated_at_ms: number;
  sync_state: SyncState;
  refusal_code: string | null;
}

export const IS_LIVE = `sync_state != 'pending_delete'`;

const TIER_REFUSAL_CODES = ['favourite_limit_reached', 'favourite_read_only'];

export function getBackupStatus(row: SyncColumns): BackupStatus {
  if (row.sync_state === 'synced') return 'backedUp';
  if (row.refusal_code === null) return 'pending';
  return TIER_REFUSAL_CODES.includes(row.refusal_code)
    ? 'needsSubscription'
    : 'refused';
}

export async function findSyncColumns(
  executor: SqlExecutor,
  collection: Collection,
  id: string,
): Promise<SyncColumns | undefined> {
  const [row] = await executor.selectRows<SyncColumns>(
    `SELECT id, updated_at_ms, sync_state, refusal_code FROM ${collection} WHERE id = ?`,
    [id],
  );
  return row;
}

/**
 * Queues a live row for upload or deletion, and returns its new `updatedAt`, or
 * null if there is no such row.
 */
export async function markChanged(
  executor: SqlExecutor,
  collection: Collection,
  change: { id: string; nowMs: number; syncState: 'local' | 'pending_delete' },
): Promise<number | null> {
  const row = await findSyncColumns(executor, collection, change.id);
  if (!row || row.sync_state === 'pending_delete') return null;
  const updatedAtMs = toTimeMs(
    computeUpdatedAt(change.nowMs, toIsoTime(row.updated_at_ms)),
  );
  await executor.runStatement(
    `UPDATE ${collection} SET updated_at_ms = ?, sync_state = ?, refusal_code = NULL WHERE id = ?`,
    [updatedAtMs, change.syncState, change.id],
  );
  return updatedAtMs;
}

export function listPendingChanges(
  executor: SqlExecutor,
  collection: Collection,
  syncState: 'local' | 'pending_delete',
): Promise<SyncColumns[]> {
  return executor.selectRows(
    `SELECT id, updated_at_ms, sync_state, refusal_code FROM ${collection}
     WHERE sync_state = ? AND refusal_code IS NULL ORDER BY updated_at_ms, id`,
    [syncState],
  );
}

/** Has no effect if the row has changed since `change` was read. */
export function markRefused(
  executor: SqlExecutor,
  collection: Collection,
  change: SyncColumns,
  refusalCode: string,
): Promise<void> {
  return executor.runStatement(
    `UPDATE ${collection} SET refusal_code = ? WHERE id = ? AND updated_at_ms = ?`,
    [refusalCode, change.id, change.updated_at_ms],
  );
}

export function clearRefusals(
  executor: SqlExecutor,
  collection: Collection,
): Promise<void> {
  return executor.runStatement(
    `UPDATE ${collection} SET refusal_code = NULL
     WHERE sync_state IN ('local', 'pending_delete')`,
  );
}

/** A change made while the clock was ahead would otherwise stay refused until that time comes. */
export async function clampFutureChanges(
  executor: SqlExecutor,
  nowMs: number,
): Promise<void> {
  await executor.runStatement(
    `UPDATE notes SET updated_at_ms = MIN(updated_at_ms, ?) WHERE recording_id IN
       (SELECT id FROM recordings WHERE refusal_code = 'clock_ahead')`,
    [nowMs],
  );
  for (const collection of ['favourites', 'recordings']) {
    await executor.runStatement(
      `UPDATE ${collection} SET updated_at_ms = MIN(updated_at_ms, ?)
       WHERE refusal_code = 'clock_ahead'`,
      [nowMs],
    );
  }
}

/** Removes the row unless it is newer than the server's `tombstone`. */
export function applyTombstone(
  executor: SqlExecutor,
  collection: Collection,
  tombstone: Tombstone,
): Promise<void> {
  return executor.runStatement(
    `DELETE FROM ${collection} WHERE id = ? AND updated_at_ms <= ?`,
    [tombstone.id, toTimeMs(tombstone.updatedAt)],
  );
}
