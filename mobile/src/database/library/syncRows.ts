import type { ErrorCode, Tombstone } from 'types/domain';
import type { BackupProblem, BackupStatus, SyncState } from 'types/library';
import { computeEditTime } from 'utils/serverClock';
import type { SqlExecutor } from '../database';
import { convertToServerTime } from './editTimes';
import { toTimeMs } from './timestamps';

/** The name of a table, and of the API collection that it mirrors. */
export type Collection = 'favourites' | 'recordings';

export interface SyncColumns {
  id: string;
  /** The server time of the user's last edit or deletion. */
  updated_at_ms: number;
  /** The `updatedAt` of the last version received from the server, or 0. */
  base_updated_at_ms: number;
  sync_state: SyncState;
  /** The error with which the server rejected the current version. */
  refusal_code: ErrorCode | null;
  is_on_server: 0 | 1;
}

export const IS_LIVE = `sync_state != 'pending_delete'`;

const SYNC_COLUMNS =
  'id, updated_at_ms, base_updated_at_ms, sync_state, refusal_code, is_on_server';

const PROBLEM_BY_ERROR_CODE: Partial<Record<ErrorCode, BackupProblem>> = {
  favourite_limit_reached: 'needsSubscription',
  favourite_read_only: 'needsSubscription',
  quota_exceeded: 'overQuota',
  rate_limited: 'rateLimited',
};

export function getBackupStatus(row: SyncColumns): BackupStatus {
  if (row.sync_state === 'synced') return 'backedUp';
  if (row.refusal_code === null) return 'pending';
  return PROBLEM_BY_ERROR_CODE[row.refusal_code] ?? 'rejected';
}

export async function findSyncColumns(
  executor: SqlExecutor,
  collection: Collection,
  id: string,
): Promise<SyncColumns | undefined> {
  const [row] = await executor.selectRows<SyncColumns>(
    `SELECT ${SYNC_COLUMNS} FROM ${collection} WHERE id = ?`,
    [id],
  );
  return row;
}

/**
 * Dates a user's edit or deletion of a live row, and queues it. `nowMs` is the
 * device's time. Returns the new `updatedAt`, or null if there is no such row.
 */
export async function markChanged(
  executor: SqlExecutor,
  collection: Collection,
  change: { id: string; nowMs: number; syncState: 'local' | 'pending_delete' },
): Promise<number | null> {
  const row = await findSyncColumns(executor, collection, change.id);
  if (!row || row.sync_state === 'pending_delete') return null;
  const updatedAtMs = computeEditTime(
    await convertToServerTime(executor, change.nowMs),
    row.updated_at_ms,
  );
  await executor.runStatement(
    `UPDATE ${collection} SET updated_at_ms = ?, sync_state = ?, refusal_code = NULL WHERE id = ?`,
    [updatedAtMs, change.syncState, change.id],
  );
  return updatedAtMs;
}

/** A rate-limited row is always listed, since time alone lifts that rejection. */
export function listPendingChanges(
  executor: SqlExecutor,
  collection: Collection,
  syncState: 'local' | 'pending_delete',
  includesRejected: boolean,
): Promise<SyncColumns[]> {
  return executor.selectRows(
    `SELECT ${SYNC_COLUMNS} FROM ${collection}
     WHERE sync_state = ? AND (? OR refusal_code IS NULL OR refusal_code = 'rate_limited')
     ORDER BY updated_at_ms, id`,
    [syncState, Number(includesRejected)],
  );
}

/** Has no effect if the row has changed since `change` was read. */
export function markRejected(
  executor: SqlExecutor,
  collection: Collection,
  change: SyncColumns,
  errorCode: string,
): Promise<void> {
  return executor.runStatement(
    `UPDATE ${collection} SET refusal_code = ? WHERE id = ? AND updated_at_ms = ?`,
    [errorCode, change.id, change.updated_at_ms],
  );
}

/** The write rate is per account, so it applies to every queued row. */
export function markRateLimited(
  executor: SqlExecutor,
  collection: Collection,
): Promise<void> {
  return executor.runStatement(
    `UPDATE ${collection} SET refusal_code = 'rate_limited'
     WHERE sync_state = 'local' AND refusal_code IS NULL`,
  );
}

/** Requeues the rows that were rejected for lack of space, which a deletion may have freed. */
async function clearLimitRejections(executor: SqlExecutor): Promise<void> {
  for (const collection of ['favourites', 'recordings']) {
    await executor.runStatement(
      `UPDATE ${collection} SET refusal_code = NULL WHERE sync_state IN ('local', 'pending_delete')
       AND refusal_code IN ('favourite_limit_reached', 'favourite_read_only', 'quota_exceeded')`,
    );
  }
}

/** Removes the row unless it is newer than the server's `tombstone`. */
export async function applyTombstone(
  executor: SqlExecutor,
  collection: Collection,
  tombstone: Tombstone,
): Promise<void> {
  const deletedAtMs = toTimeMs(tombstone.updatedAt);
  await executor.runStatement(
    `DELETE FROM ${collection} WHERE id = ? AND updated_at_ms <= ?`,
    [tombstone.id, deletedAtMs],
  );
  await executor.runStatement(
    `UPDATE ${collection} SET is_on_server = 0, base_updated_at_ms = ? WHERE id = ?`,
    [deletedAtMs, tombstone.id],
  );
  await clearLimitRejections(executor);
}
