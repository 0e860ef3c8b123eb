import type { SqlExecutor } from '../database';
import type { Collection } from './syncRows';
import { upsertRow } from './upsertRow';

/** How far this phone has read a collection's changes. */
interface PullPosition {
  cursor: string;
  /** The server changes it when it is restored from a backup. */
  epoch: number;
}

export async function readPullPosition(
  executor: SqlExecutor,
  collection: Collection,
): Promise<PullPosition | undefined> {
  const [position] = await executor.selectRows<PullPosition>(
    'SELECT cursor, epoch FROM pull_positions WHERE collection = ?',
    [collection],
  );
  return position;
}

export function writePullPosition(
  executor: SqlExecutor,
  collection: Collection,
  position: PullPosition,
): Promise<void> {
  return upsertRow(executor, 'pull_positions', { collection, ...position });
}

/** Queues every item for upload. The next pull, from the start, dequeues those that the server has. */
export async function resetSyncState(
  executor: SqlExecutor,
  collection: Collection,
): Promise<void> {
  await executor.runStatement(
    `UPDATE ${collection} SET sync_state = 'local' WHERE sync_state = 'synced'`,
  );
  await executor.runStatement(`UPDATE ${collection} SET is_on_server = 0`);
  await executor.runStatement(
    'DELETE FROM pull_positions WHERE collection = ?',
    [collection],
  );
}
