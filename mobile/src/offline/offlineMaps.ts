import {
  deleteOfflineMap,
  findMapJson,
} from 'database/offline/offlineMapRepository';
import { listOfflineMapKeys, type MappedRoute } from 'utils/offlineMapKey';
import {
  createMapDownloader,
  type MapDownloaderOptions,
} from './mapDownloader';
import { parseSavedMap, type SavedMap } from './savedMap';

/** One user's offline maps. Neither method rejects. */
export interface OfflineMaps {
  /** Makes the stored maps match the favourites and the walks. */
  requestUpdate(): Promise<void>;
  /** Resolves to null without a readable map. A damaged one is deleted and downloaded again. */
  loadMap(route: MappedRoute): Promise<SavedMap | null>;
}

export function createOfflineMaps(options: MapDownloaderOptions): OfflineMaps {
  const { database } = options;
  let cached: { key: string; map: SavedMap } | null = null;
  const requestUpdate = createMapDownloader(options, (writtenKey) => {
    if (cached?.key === writtenKey) cached = null;
  });

  async function readMap(key: string): Promise<SavedMap | null> {
    if (cached?.key === key) return cached.map;
    const json = await findMapJson(database, key);
    if (json === null) return null;
    try {
      cached = { key, map: parseSavedMap(json) };
      return cached.map;
    } catch {
      await deleteOfflineMap(database, key);
      void requestUpdate();
      return null;
    }
  }

  async function loadMap(route: MappedRoute): Promise<SavedMap | null> {
    for (const key of listOfflineMapKeys(route)) {
      const map = await readMap(key).catch(() => null);
      if (map) return map;
    }
    return null;
  }

  return { requestUpdate, loadMap };
}
