import type { Database } from 'database/database';
import { readLibrarySummary } from 'database/library/listQueries';
import type { Collection } from 'database/library/syncRows';
import { syncPreferences } from 'store/preferences/preferencesThunks';
import { selectUserId } from 'store/session/sessionSlice';
import { openUserDatabase, refreshUser } from 'store/session/sessionThunks';
import type { AppThunk } from 'store/types';
import { createSyncApi } from 'sync/createSyncApi';
import { createSyncEngine, type SyncEngine } from 'sync/syncEngine';
import { libraryApi } from './libraryApi';
import { summaryLoaded } from './librarySlice';

/** Holds the signed-in user's engine. */
export interface SyncSession {
  engine: SyncEngine | null;
}

/** Never rejects; a failed sync is retried with backoff. Does nothing while signed out. */
export function requestSync(
  options?: Parameters<SyncEngine['requestSync']>[0],
): AppThunk {
  return async (_dispatch, _getState, { syncSession }) => {
    await syncSession.engine?.requestSync(options);
  };
}

export function downloadTrace(recordingId: string): AppThunk {
  return async (_dispatch, _getState, { syncSession }) => {
    await syncSession.engine?.downloadTrace(recordingId);
  };
}

/** Keeps the previous summary if the read fails; the lists report that failure. */
function loadSummary(): AppThunk {
  return async (dispatch, getState) => {
    const userId = selectUserId(getState());
    const summary = await dispatch(openUserDatabase())
      .then(readLibrarySummary)
      .catch(() => null);
    if (summary && userId === selectUserId(getState())) {
      dispatch(summaryLoaded(summary));
    }
  };
}

/** Re-reads everything that shows `collection`. */
export function reloadCollection(collection: Collection): AppThunk {
  return (dispatch) => {
    dispatch(libraryApi.util.invalidateTags([collection]));
    return dispatch(loadSummary());
  };
}

function subscribeToServerEvents(signal: AbortSignal): AppThunk<void> {
  return (dispatch, _getState, { apiClient, services }) => {
    const unsubscribe = services.serverEvents.subscribe({
      async getAccessToken(wasRejected) {
        // Any request renews an expired token, or ends a session that is over.
        if (wasRejected) await dispatch(refreshUser());
        return apiClient.getTokens()?.accessToken ?? null;
      },
      onEvent: (event) =>
        void dispatch(event === 'user' ? refreshUser() : requestSync()),
    });
    signal.addEventListener('abort', unsubscribe);
  };
}

/** Syncs `database`, and listens to the server, until `signal` aborts. */
export function startSync(
  database: Database,
  signal: AbortSignal,
): AppThunk<void> {
  return (dispatch, _getState, { apiClient, services, syncSession }) => {
    if (signal.aborted) return;
    syncSession.engine = createSyncEngine({
      api: createSyncApi(dispatch, signal),
      clock: services.clock,
      crashReporter: services.crashReporter,
      database,
      signal,
      getClockSample: apiClient.getClockSample,
      onChange: (collection) => void dispatch(reloadCollection(collection)),
      syncPreferences: () => dispatch(syncPreferences()),
    });
    signal.addEventListener('abort', () => {
      syncSession.engine = null;
    });
    void dispatch(loadSummary());
    void dispatch(requestSync({ shouldRetryRejected: true }));
    dispatch(subscribeToServerEvents(signal));
  };
}
