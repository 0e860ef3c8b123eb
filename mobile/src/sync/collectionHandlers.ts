import type { FavouritePage, RecordingPage } from 'api/generatedApi';
import type { SqlExecutor } from 'database/database';
import {
  findFavourite,
  mergeServerFavourite,
} from 'database/library/favouriteRepository';
import {
  findRecording,
  mergeServerRecording,
} from 'database/library/recordingRepository';
import { applyTombstone, type Collection } from 'database/library/syncRows';
import { findTrace } from 'database/library/traceRepository';
import { getRejectionCode } from './syncApi';
import type { SyncContext } from './syncContext';

export type ChangePage = FavouritePage | RecordingPage;
type Version<Page extends ChangePage> = Page['items'][number];

/** What differs between the collections. */
export interface CollectionHandler<Page extends ChangePage> {
  collection: Collection;
  listChanges(cursor: string | undefined): Promise<Page>;
  /** Sends the item as it is now. Returns null if it has been deleted meanwhile. */
  uploadItem(id: string): Promise<Version<Page> | null>;
  deleteItem(id: string, updatedAt: string): Promise<Version<Page>>;
  mergeVersion(executor: SqlExecutor, version: Version<Page>): Promise<void>;
}

export function createFavouriteHandler({
  api,
  database,
}: SyncContext): CollectionHandler<FavouritePage> {
  return {
    collection: 'favourites',
    listChanges: api.listFavourites,
    deleteItem: api.deleteFavourite,

    async uploadItem(id) {
      const favourite = await findFavourite(database, id);
      if (!favourite) return null;
      const { id: _id, routeId: _routeId, ...input } = favourite;
      return api.putFavourite(id, input);
    },

    mergeVersion: (executor, version) =>
      version.deleted
        ? applyTombstone(executor, 'favourites', version)
        : mergeServerFavourite(executor, version),
  };
}

export function createRecordingHandler({
  api,
  database,
}: SyncContext): CollectionHandler<RecordingPage> {
  return {
    collection: 'recordings',
    listChanges: api.listRecordings,
    deleteItem: api.deleteRecording,

    async uploadItem(id) {
      const local = await findRecording(database, id);
      if (!local) return null;
      const { id: _id, ...input } = local.recording;

      if (local.isOnServer) {
        try {
          return await api.putRecording(id, input);
        } catch (error) {
          // The server erased the trace for a deletion that this version supersedes.
          if (getRejectionCode(error) !== 'points_required') throw error;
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
}
