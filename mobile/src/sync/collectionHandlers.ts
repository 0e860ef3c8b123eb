import type { SqlExecutor } from 'database/database';
import {
  findFavourite,
  mergeServerFavourite,
} from 'database/library/favouriteRepository';
import {
  findRecording,
  mergeServerRecording,
} from 'database/library/recordingRepository';
import {
  applyTombstone,
  clearRefusals,
  type Collection,
} from 'database/library/syncRows';
import { findTrace } from 'database/library/traceRepository';
import { getRefusalCode, type ServerVersion } from './syncApi';
import type { SyncContext } from './syncContext';

/** What differs between the collections. */
export interface CollectionHandler<Name extends Collection> {
  collection: Name;
  /** Sends the item as it is now. Returns null if it has been deleted meanwhile. */
  uploadItem(
    context: SyncContext,
    id: string,
  ): Promise<ServerVersion<Name> | null>;
  mergeVersion(
    executor: SqlExecutor,
    version: ServerVersion<Name>,
  ): Promise<void>;
}

export const favouriteHandler: CollectionHandler<'favourites'> = {
  collection: 'favourites',

  async uploadItem({ api, database }, id) {
    const favourite = await findFavourite(database, id);
    if (!favourite) return null;
    const { name, savedAt, lastWalkedAt, updatedAt, route } = favourite;
    return api.putFavourite(id, {
      name,
      savedAt,
      lastWalkedAt,
      updatedAt,
      route,
    });
  },

  async mergeVersion(executor, version) {
    if (!version.deleted) return mergeServerFavourite(executor, version);
    await applyTombstone(executor, 'favourites', version);
    // The count has fallen, so the free limit may now admit a refused favourite.
    await clearRefusals(executor, 'favourites');
  },
};

export const recordingHandler: CollectionHandler<'recordings'> = {
  collection: 'recordings',

  async uploadItem({ api, database }, id) {
    const local = await findRecording(database, id);
    if (!local) return null;
    const { id: _id, ...input } = local.recording;

    if (local.isOnServer) {
      try {
        return await api.putRecording(id, input);
      } catch (error) {
        // The server erased the trace for a deletion that this version supersedes.
        if (getRefusalCode(error) !== 'points_required') throw error;
      }
    }
    const points = await findTrace(database, id);
    return points && api.putRecording(id, { ...input, points });
  },

  mergeVersion: (executor, version) =>
    version.deleted
      ? applyTombstone(executor, 'recordings', version)
      : mergeServerRecording(executor, version),
};
