import { getFailureCode } from 'api/apiFailure';
import { applyClockSample } from 'database/library/editTimes';
import {
  readPullPosition,
  resetSyncState,
  writePullPosition,
} from 'database/library/pullPositions';
import {
  listPendingChanges,
  markRateLimited,
  markRejected,
  type SyncColumns,
} from 'database/library/syncRows';
import { toIsoTime } from 'database/library/timestamps';
import type { ChangePage, CollectionHandler } from './collectionHandlers';
import { processItems } from './processItems';
import { getRejectionCode } from './syncApi';
import type { SyncContext } from './syncContext';

/** Merges each page only after correcting the local edit times by that response's clock. */
async function pullChanges<Page extends ChangePage>(
  { clock, database, signal, getClockSample, onChange }: SyncContext,
  { collection, listChanges, mergeVersion }: CollectionHandler<Page>,
): Promise<void> {
  let hasMore = true;
  while (hasMore && !signal.aborted) {
    const position = await readPullPosition(database, collection);
    const page = await listChanges(position?.cursor);
    const sample = getClockSample();
    if (sample) await applyClockSample(database, sample, clock);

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
 * A response is merged like any pulled version, field by field. A write made
 * during the request is newer than the response, and so stays queued.
 */
async function pushChange<Page extends ChangePage>(
  { database, onChange }: SyncContext,
  { collection, deleteItem, uploadItem, mergeVersion }: CollectionHandler<Page>,
  change: SyncColumns,
): Promise<void> {
  try {
    const version = await (change.sync_state === 'pending_delete'
      ? deleteItem(change.id, toIsoTime(change.updated_at_ms))
      : uploadItem(change.id));
    if (!version) return;
    await database.runTransaction((executor) =>
      mergeVersion(executor, version),
    );
  } catch (error) {
    if (getFailureCode(error) === 'rate_limited') {
      await markRateLimited(database, collection);
      onChange(collection);
    }
    const rejectionCode = getRejectionCode(error);
    if (rejectionCode === null) throw error;
    await markRejected(database, collection, change, rejectionCode);
  }
  onChange(collection);
}

/** Pulls, then pushes. Returns false, or rejects, if work remains for a retry. */
export async function syncCollection<Page extends ChangePage>(
  context: SyncContext,
  handler: CollectionHandler<Page>,
  includesRejected: boolean,
): Promise<boolean> {
  const { database, signal, onError } = context;
  await pullChanges(context, handler);

  let isComplete = true;
  // Deletions go first, since they free space under the limits.
  for (const syncState of ['pending_delete', 'local'] as const) {
    const isPushed = await processItems(
      await listPendingChanges(
        database,
        handler.collection,
        syncState,
        includesRejected,
      ),
      (change) => pushChange(context, handler, change),
      { shouldStop: () => signal.aborted, onError },
    );
    isComplete &&= isPushed;
  }
  return isComplete;
}
