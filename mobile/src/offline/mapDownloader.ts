import { isApiFailure, type ApiFailure } from 'api/apiFailure';
import type { Database } from 'database/database';
import {
  assignMissingKeys,
  deleteUnownedMaps,
  findRouteToDownload,
  listStoredMaps,
  writeOfflineMap,
  type OfflineMapRow,
  type StoredMaps,
} from 'database/offline/offlineMapRepository';
import type { Clock } from 'services/clock/clock';
import { createSyncScheduler } from 'sync/syncScheduler';
import type { OfflineMap, WalkOptions } from 'types/domain';
import type { MappedRoute } from 'utils/offlineMapKey';
import { validateOfflineMap } from './savedMap';

/** Uses half of the server's 60 requests a minute, which map matching shares. */
const DOWNLOAD_INTERVAL_MS = 2000;
const SERVER_ERROR_RETRY_MS = 60 * 60_000;
/** A rejected route, such as one outside coverage, has a map only after the operator adds a region. */
const REJECTION_RETRY_MS = 7 * 24 * 60 * 60_000;
/** Failures that would be the same for any route. */
const TRANSIENT_CODES: ApiFailure['code'][] = [
  'no_connection',
  'rate_limited',
  'storage_unavailable',
  'unauthorized',
];

export interface MapDownloaderOptions {
  clock: Clock;
  database: Database;
  signal: AbortSignal;
  /** Rejects with an `ApiFailure`. */
  fetchMap(route: MappedRoute): Promise<OfflineMap>;
  /** The options for a route that has none of its own. */
  getDefaultOptions(): WalkOptions;
  isOnline(): boolean;
  /** Called when the stored maps, or their owners, may have changed. */
  onChange(storedMaps: StoredMaps): void;
}

/**
 * Returns a function that deletes the maps that have no owner and downloads the missing
 * ones. It never rejects, and retries a transient failure with backoff.
 */
export function createMapDownloader(
  options: MapDownloaderOptions,
  onWrite: (key: string) => void,
): () => Promise<void> {
  const { clock, database, signal } = options;

  function waitForInterval(): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(endWait, DOWNLOAD_INTERVAL_MS);
      signal.addEventListener('abort', endWait);
      function endWait(): void {
        clearTimeout(timer);
        signal.removeEventListener('abort', endWait);
        resolve();
      }
    });
  }

  /** Rejects only with a transient failure. */
  async function downloadMap(
    route: MappedRoute,
  ): Promise<Pick<OfflineMapRow, 'map_json' | 'retry_at_ms'>> {
    try {
      const map = await options.fetchMap(route);
      validateOfflineMap(map);
      return { map_json: JSON.stringify(map), retry_at_ms: null };
    } catch (error) {
      const failure = isApiFailure(error) ? error : null;
      if (failure && TRANSIENT_CODES.includes(failure.code)) throw error;
      const isRejected = failure !== null && failure.code !== 'internal_error';
      const delayMs = isRejected ? REJECTION_RETRY_MS : SERVER_ERROR_RETRY_MS;
      return { retry_at_ms: clock.getNowMs() + delayMs };
    }
  }

  async function updateMaps(): Promise<boolean> {
    await assignMissingKeys(database);
    for (let downloadCount = 0; !signal.aborted; downloadCount += 1) {
      await deleteUnownedMaps(database);
      options.onChange(await listStoredMaps(database));
      const defaultOptions = options.getDefaultOptions();
      const defaultsJson = JSON.stringify(
        Object.entries(defaultOptions).sort(),
      );
      const next = await findRouteToDownload(
        database,
        defaultsJson,
        clock.getNowMs(),
      );
      if (!next || !options.isOnline()) break;
      if (downloadCount > 0) await waitForInterval();
      // No request of this user may start with the next user's token.
      if (signal.aborted) break;

      const { geometry, options: routeOptions } = next.route;
      await writeOfflineMap(database, {
        map_key: next.key,
        default_options_json: routeOptions ? null : defaultsJson,
        ...(await downloadMap({
          geometry,
          options: routeOptions ?? defaultOptions,
        })),
      });
      onWrite(next.key);
    }
    return true;
  }

  return createSyncScheduler({ runSync: updateMaps, signal }).requestRun;
}
