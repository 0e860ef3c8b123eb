import {
  readPullPosition,
  resetSyncState,
  writePullPosition,
} from 'database/library/pullPositions';
import {
  listPendingChanges,
  markRefused,
  type Collection,
  type SyncColumns,
} from 'database/library/syncRows';
import { toIsoTime } from 'database/library/timestamps';
import type { CollectionHandler } from './collectionHandlers';
import { processItems } from './processItems';
import { getRefusalCode } from './syncApi';
import type { SyncContext } from './syncContext';

async function pullChanges<Name extends Collection>(
  { api, database, signal, onChange }: SyncContext,
  { collection, mergeVersion }: CollectionHandler<Name>,
): Promise<void> {
  let hasMore = true;
  while (hasMore && !signal.aborted) {
    const position = await readPullPosition(database, collection);
    const page = await api.listChanges(collection, position?.cursor);
    const { items, nextCursor: cursor, epoch } = page;
    if (position && position.epoch !== epoch) {
      await database.runTransaction((executor) =>
        resetSyncState(executor, collection),
      );
      continue;
    }
    if (cursor === position?.cursor) return;
    await database.runTransaction(async (executor) => {
      for (const version of items) await mergeVersion(executor, version);
      await writePullPosition(executor, collection, { cursor, epoch });
    });
    onChange(collection);
    hasMore = page.hasMore;
  }
}

/**
 * A response is merged like any pulled version, by comparing `updatedAt`. A
 * write made during the request is newer than the response, and so stays queued.
 */
async function pushChange<Name extends Collection>(
  context: SyncContext,
  { collection, uploadItem, mergeVersion }: CollectionHandler<Name>,
  change: SyncColumns,
): Promise<void> {
  const { api, database } = context;
  try {
    const version = await (change.sync_state === 'pending_delete'
      ? api.deleteItem(collection, change.id, toIsoTime(change.updated_at_ms))
      : uploadItem(context, change.id));
    if (!version) return;
    await database.runTransaction((executor) =>
      mergeVersion(executor, version),
    );
  } catch (error) {
    const refusalCode = getRefusalCode(error);
    if (refusalCode === null) throw error;
    await markRefused(database, collection, change, refusalCode);
  }
  context.onChange(collection);
}

/** Pulls, then pushes. Returns false, or rejects, if work remains for a retry. */
export async function syncCollection<Name extends Collection>(
  context: SyncContext,
  handler: CollectionHandler<Name>,
): Promise<boolean> {
  await pullChanges(context, handler);

  let isComplete = true;
  // Deletions go first, since they make room under the free limit.
  for (const syncState of ['pending_delete', 'local'] as const) {
    const isPushed = await processItems(
      await listPendingChanges(context.database, handler.collection, syncState),
      (change) => pushChange(context, handler, change),
      () => context.signal.aborted,
    );
    isComplete &&= isPushed;
  }
  return isComplete;
}
