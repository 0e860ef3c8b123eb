import type { Collection } from 'database/library/syncRows';
import {
  SyncRequestError,
  type ServerVersion,
  type SyncApi,
} from 'sync/syncApi';
import type { Note, RecordingPoint } from 'types/domain';
import { USER_ID } from './factories';

const PAGE_SIZE = 2;

function mergeNotes(storedNotes: Note[], sentNotes: Note[]): Note[] {
  const notesById = new Map(storedNotes.map((note) => [note.id, note]));
  for (const note of sentNotes) {
    const stored = notesById.get(note.id);
    if (!stored || note.updatedAt > stored.updatedAt) {
      notesById.set(note.id, note);
    }
  }
  return [...notesById.values()];
}

/** The sync rules of docs/sync.md in memory. e2e/sync.spec.ts runs against the real backend. */
export function createSyncServerModel() {
  const entries = {
    favourites: new Map<string, { changeNumber: number; version: any }>(),
    recordings: new Map<string, { changeNumber: number; version: any }>(),
  };
  const tracesById = new Map<string, RecordingPoint[]>();
  const settings = { maxFavouriteCount: Infinity };
  let changeNumber = 0;
  let epoch = 0;

  function findVersion<Name extends Collection>(
    collection: Name,
    id: string,
  ): ServerVersion<Name> | undefined {
    return entries[collection].get(id)?.version;
  }

  function storeVersion<Name extends Collection>(
    collection: Name,
    version: ServerVersion<Name>,
  ) {
    changeNumber += 1;
    entries[collection].set(version.id, { changeNumber, version });
    return version;
  }

  function listLiveIds(collection: Collection): string[] {
    return [...entries[collection].values()]
      .filter(({ version }) => !version.deleted)
      .map(({ version }) => version.id)
      .sort();
  }

  const api: SyncApi = {
    async listChanges(collection, cursor = '0') {
      const changes = [...entries[collection].values()]
        .filter((entry) => entry.changeNumber > Number(cursor))
        .sort((a, b) => a.changeNumber - b.changeNumber);
      const page = changes.slice(0, PAGE_SIZE);
      return {
        items: page.map((entry) => entry.version),
        nextCursor: String(page.at(-1)?.changeNumber ?? cursor),
        hasMore: changes.length > PAGE_SIZE,
        epoch,
      };
    },

    async deleteItem(collection, id, updatedAt) {
      const stored = findVersion(collection, id);
      if (stored && stored.updatedAt >= updatedAt) return stored;
      tracesById.delete(id);
      return storeVersion(collection, { id, updatedAt, deleted: true });
    },

    async putFavourite(id, input) {
      const stored = findVersion('favourites', id);
      if (stored && stored.updatedAt >= input.updatedAt) return stored;
      const otherIds = listLiveIds('favourites').filter(
        (other) => other !== id,
      );
      if (otherIds.length >= settings.maxFavouriteCount) {
        throw new SyncRequestError(403, 'favourite_limit_reached');
      }
      return storeVersion('favourites', {
        ...input,
        id,
        userId: USER_ID,
        routeId: input.route.id,
        deleted: false,
      });
    },

    async putRecording(id, { points, ...input }) {
      const stored = findVersion('recordings', id);
      const isStale = stored && stored.updatedAt >= input.updatedAt;
      if (isStale && stored.deleted) return stored;
      if (!tracesById.has(id)) {
        if (!points) throw new SyncRequestError(409, 'points_required');
        tracesById.set(id, points);
      }
      const storedNotes = stored && !stored.deleted ? stored.notes : [];
      return storeVersion('recordings', {
        ...input,
        id,
        userId: USER_ID,
        updatedAt: isStale ? stored.updatedAt : input.updatedAt,
        notes: mergeNotes(storedNotes, input.notes),
        deleted: false,
      });
    },

    async getRecording(id) {
      const stored = findVersion('recordings', id);
      if (!stored || stored.deleted) {
        throw new SyncRequestError(404, 'not_found');
      }
      return { ...stored, points: tracesById.get(id)! };
    },
  };

  /** Returns a function that restores the current state. */
  function createBackup() {
    const favourites = new Map(entries.favourites);
    const recordings = new Map(entries.recordings);
    const traces = [...tracesById];
    return () => {
      Object.assign(entries, { favourites, recordings });
      tracesById.clear();
      for (const [id, points] of traces) tracesById.set(id, points);
      epoch += 1;
    };
  }

  return { api, settings, tracesById, findVersion, listLiveIds, createBackup };
}

export type SyncServerModel = ReturnType<typeof createSyncServerModel>;
