import { clampFutureChanges, clearRefusals } from 'database/library/syncRows';
import {
  listIdsWithoutTrace,
  storeDownloadedTrace,
} from 'database/library/traceRepository';
import type { Clock } from 'services/clock/clock';
import { favouriteHandler, recordingHandler } from './collectionHandlers';
import { processItems } from './processItems';
import { getRefusalCode } from './syncApi';
import { syncCollection } from './syncCollection';
import type { SyncContext } from './syncContext';
import { createSyncScheduler } from './syncScheduler';

interface SyncEngineOptions extends SyncContext {
  clock: Clock;
  /** Rejects if a retry is needed. */
  syncPreferences(): Promise<unknown>;
}

export interface SyncEngine {
  /** Resolves, and never rejects, once a run that started after this call has ended. */
  requestSync(options?: { shouldRetryRefused?: boolean }): Promise<void>;
  /** Downloads one trace ahead of the queue. */
  downloadTrace(recordingId: string): Promise<void>;
}

/** Keeps one user's database in step with the server until `options.signal` aborts. */
export function createSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { api, clock, database, signal, onChange, syncPreferences } = options;
  let isRefusedRetryRequested = false;

  async function requeueRefusedItems(): Promise<void> {
    isRefusedRetryRequested = false;
    await database.runTransaction(async (executor) => {
      await clampFutureChanges(executor, clock.getNowMs());
      await clearRefusals(executor, 'favourites');
      await clearRefusals(executor, 'recordings');
    });
  }

  async function downloadTrace(recordingId: string): Promise<void> {
    const { points } = await api.getRecording(recordingId);
    await storeDownloadedTrace(database, recordingId, points);
    onChange('recordings');
  }

  /** A refusal means that the server lacks the recording, which a retry cannot change. */
  async function downloadAvailableTrace(recordingId: string): Promise<void> {
    try {
      await downloadTrace(recordingId);
    } catch (error) {
      if (getRefusalCode(error) === null) throw error;
    }
  }

  async function runSync(
    checkIsNextRunRequested: () => boolean,
  ): Promise<boolean> {
    if (isRefusedRetryRequested) await requeueRefusedItems();
    const results = await Promise.allSettled([
      syncCollection(options, favouriteHandler),
      syncCollection(options, recordingHandler),
      syncPreferences().then(() => true),
    ]);
    // A new phone may lack a thousand traces, so downloads yield to the next run.
    const hasAllTraces = await processItems(
      await listIdsWithoutTrace(database),
      downloadAvailableTrace,
      () => signal.aborted || checkIsNextRunRequested(),
    );
    return (
      hasAllTraces &&
      results.every((result) => result.status === 'fulfilled' && result.value)
    );
  }

  const scheduler = createSyncScheduler({ runSync, signal });
  return {
    requestSync({ shouldRetryRefused = false } = {}) {
      isRefusedRetryRequested ||= shouldRetryRefused;
      return scheduler.requestRun();
    },
    downloadTrace,
  };
}
