import { isApiFailure } from 'api/apiFailure';
import {
  listIdsWithoutTrace,
  storeDownloadedTrace,
} from 'database/library/traceRepository';
import type { CrashReporter } from 'services/crashReporter/crashReporter';
import {
  createFavouriteHandler,
  createRecordingHandler,
} from './collectionHandlers';
import { processItems } from './processItems';
import { getRejectionCode } from './syncApi';
import { syncCollection } from './syncCollection';
import type { SyncContext } from './syncContext';
import { createSyncScheduler } from './syncScheduler';

interface SyncEngineOptions extends Omit<SyncContext, 'onError'> {
  crashReporter: CrashReporter;
  /** Rejects if a retry is needed. */
  syncPreferences(): Promise<unknown>;
}

export interface SyncEngine {
  /** Resolves, and never rejects, once a run that started after this call has ended. */
  requestSync(options?: { shouldRetryRejected?: boolean }): Promise<void>;
  /** Downloads one trace ahead of the queue. Never rejects; the next run tries again. */
  downloadTrace(recordingId: string): Promise<void>;
}

/** Synchronises one user's database with the server until `options.signal` aborts. */
export function createSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { api, crashReporter, database, signal, onChange, syncPreferences } =
    options;
  const context: SyncContext = { ...options, onError: reportError };
  const favouriteHandler = createFavouriteHandler(context);
  const recordingHandler = createRecordingHandler(context);
  const reportedErrors = new Set<string>();
  let isRejectedRetryRequested = false;

  /** Reports each error once, unless a failed request or the end of the session caused it. */
  function reportError(error: unknown): void {
    if (isApiFailure(error) || signal.aborted) return;
    if (reportedErrors.has(String(error))) return;
    reportedErrors.add(String(error));
    crashReporter.reportUnhandledError(error);
  }

  /** Resolves to whether `step` completed. */
  function awaitStep(step: Promise<boolean>): Promise<boolean> {
    return step.catch((error: unknown) => {
      reportError(error);
      return false;
    });
  }

  async function downloadTrace(recordingId: string): Promise<void> {
    try {
      const { points } = await api.getRecording(recordingId);
      await storeDownloadedTrace(database, recordingId, points);
      onChange('recordings');
    } catch (error) {
      // A rejection means that the server lacks the trace, which a retry cannot change.
      if (getRejectionCode(error) === null) throw error;
    }
  }

  /** A new phone may lack a thousand traces, so downloads yield to the next run. */
  async function downloadTraces(hasNextRun: () => boolean): Promise<boolean> {
    return processItems(await listIdsWithoutTrace(database), downloadTrace, {
      shouldStop: () => signal.aborted || hasNextRun(),
      onError: reportError,
    });
  }

  async function runSync(hasNextRun: () => boolean): Promise<boolean> {
    const includesRejected = isRejectedRetryRequested;
    isRejectedRetryRequested = false;
    const results = await Promise.all([
      awaitStep(syncCollection(context, favouriteHandler, includesRejected)),
      awaitStep(syncCollection(context, recordingHandler, includesRejected)),
      awaitStep(syncPreferences().then(() => true)),
    ]);
    const isSynced = results.every(Boolean);
    if (includesRejected && !isSynced) isRejectedRetryRequested = true;
    return (await awaitStep(downloadTraces(hasNextRun))) && isSynced;
  }

  const scheduler = createSyncScheduler({ runSync, signal });
  return {
    requestSync({ shouldRetryRejected = false } = {}) {
      isRejectedRetryRequested ||= shouldRetryRejected;
      return scheduler.requestRun();
    },
    downloadTrace: (recordingId) =>
      downloadTrace(recordingId).catch(reportError),
  };
}
