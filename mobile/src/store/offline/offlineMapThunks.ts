import { UNTRACKED_MUTATION } from 'api/baseApi';
import { wendApi } from 'api/generatedApi';
import type { Database } from 'database/database';
import { createOfflineMaps, type OfflineMaps } from 'offline/offlineMaps';
import type { SavedMap } from 'offline/savedMap';
import { selectIsOnline } from 'store/device/deviceSlice';
import { selectPreferences } from 'store/preferences/preferencesSlice';
import type { AppThunk } from 'store/types';
import type { MappedRoute } from 'utils/offlineMapKey';
import { storedMapsListed } from './offlineMapsSlice';

/** A long route's map is over 1 MB, and no screen waits for it. */
const DOWNLOAD_TIMEOUT_MS = 120_000;

const { endpoints } = wendApi.enhanceEndpoints({
  endpoints: {
    buildOfflineMap: { extraOptions: { timeoutMs: DOWNLOAD_TIMEOUT_MS } },
  },
});

/** Holds the signed-in user's maps. */
export interface OfflineSession {
  maps: OfflineMaps | null;
}

/** Never rejects. Does nothing while signed out. */
export function updateOfflineMaps(): AppThunk {
  return async (_dispatch, _getState, { offlineSession }) => {
    await offlineSession.maps?.requestUpdate();
  };
}

export function loadSavedMap(
  route: MappedRoute,
): AppThunk<Promise<SavedMap | null>> {
  return async (_dispatch, _getState, { offlineSession }) =>
    (await offlineSession.maps?.loadMap(route)) ?? null;
}

/** Keeps the maps in `database` current until `signal` aborts. */
export function startOfflineMaps(
  database: Database,
  signal: AbortSignal,
): AppThunk<void> {
  return (dispatch, getState, { offlineSession, services }) => {
    if (signal.aborted) return;
    offlineSession.maps = createOfflineMaps({
      clock: services.clock,
      database,
      signal,
      fetchMap: (route) =>
        dispatch(
          endpoints.buildOfflineMap.initiate(route, UNTRACKED_MUTATION),
        ).unwrap(),
      getDefaultOptions: () => selectPreferences(getState()).walkOptions,
      isOnline: () => selectIsOnline(getState()),
      onChange(storedMaps) {
        if (!signal.aborted) dispatch(storedMapsListed(storedMaps));
      },
    });
    signal.addEventListener('abort', () => {
      offlineSession.maps = null;
    });
    void dispatch(updateOfflineMaps());
  };
}
