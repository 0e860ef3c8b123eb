import type { ApiFailure } from 'api/apiFailure';
import type { Collection } from 'database/library/syncRows';
import type {
  Note,
  Preferences,
  PreferencesInput,
  RecordingPoint,
} from 'types/domain';
import { buildPreferences, USER_ID } from './factories';
import type { ServerApi } from './syncDevice';

const PAGE_SIZE = 2;

function isLater(time?: string | null, otherTime?: string | null): boolean {
  return (time ?? '') > (otherTime ?? '');
}

function rejectRequest(status: number, code: ApiFailure['code']) {
  return Promise.reject({ status, code });
}

function mergeNotes(storedNotes: Note[], sentNotes: Note[]): Note[] {
  const notesById = new Map(storedNotes.map((note) => [note.id, note]));
  for (const note of sentNotes) {
    if (isLater(note.updatedAt, notesById.get(note.id)?.updatedAt)) {
      notesById.set(note.id, note);
    }
  }
  return [...notesById.values()];
}

export function mergePreferences(
  stored: Preferences,
  input: PreferencesInput,
): Preferences {
  const merged: any = JSON.parse(JSON.stringify(stored));
  const sentSettings: any = { ...input, ...input.walkOptions };
  for (const [name, time] of Object.entries(input.editedAt!)) {
    if (!isLater(time, stored.settingUpdatedAt[name])) continue;
    const target = name in stored.walkOptions ? merged.walkOptions : merged;
    target[name] = sentSettings[name];
    merged.settingUpdatedAt[name] = time;
  }
  return merged;
}

/** The rules of docs/sync.md in memory. e2e/syncConvergence.spec.ts runs against the real backend. */
export function createSyncServerModel() {
  const entries = {
    favourites: new Map<string, { changeNumber: number; version: any }>(),
    recordings: new Map<string, { changeNumber: number; version: any }>(),
  };
  const tracesById = new Map<string, RecordingPoint[]>();
  const settings = { maxFavouriteCount: Infinity };
  let preferences = buildPreferences();
  let changeNumber = 0;
  let epoch = 0;

  function findVersion(collection: Collection, id: string) {
    return entries[collection].get(id)?.version;
  }

  function storeVersion(collection: Collection, version: any) {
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

  async function listChanges(collection: Collection, cursor = '0') {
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
  }

  async function deleteItem(
    collection: Collection,
    id: string,
    updatedAt: string,
  ) {
    const stored = findVersion(collection, id);
    if (!isLater(updatedAt, stored?.updatedAt)) return stored;
    tracesById.delete(id);
    return storeVersion(collection, { id, updatedAt, deleted: true });
  }

  const api: ServerApi = {
    listFavourites: (cursor) => listChanges('favourites', cursor),
    listRecordings: (cursor) => listChanges('recordings', cursor),
    deleteFavourite: (id, time) => deleteItem('favourites', id, time),
    deleteRecording: (id, time) => deleteItem('recordings', id, time),
    getPreferences: async () => preferences,
    putPreferences: async (input) =>
      (preferences = mergePreferences(preferences, input)),

    async putFavourite(id, input) {
      const stored = findVersion('favourites', id);
      const isNewer = isLater(input.updatedAt, stored?.updatedAt);
      if (!isNewer && stored.deleted) return stored;
      const otherIds = listLiveIds('favourites').filter(
        (other) => other !== id,
      );
      if (otherIds.length >= settings.maxFavouriteCount) {
        return rejectRequest(403, 'favourite_limit_reached');
      }
      const pickLater = (field: 'routeUpdatedAt' | 'lastWalkedAt') =>
        !stored?.route || isLater(input[field], stored[field]) ? input : stored;
      const { route, routeUpdatedAt } = pickLater('routeUpdatedAt');
      return storeVersion('favourites', {
        ...(isNewer ? input : stored),
        id,
        userId: USER_ID,
        routeId: route.id,
        route,
        routeUpdatedAt,
        lastWalkedAt: pickLater('lastWalkedAt').lastWalkedAt,
        deleted: false,
      });
    },

    async putRecording(id, { points, ...input }) {
      const stored = findVersion('recordings', id);
      const isNewer = isLater(input.updatedAt, stored?.updatedAt);
      if (!isNewer && stored.deleted) return stored;
      const previous = stored?.deleted ? undefined : stored;
      if (!previous && !points) return rejectRequest(409, 'points_required');
      if (points && !tracesById.has(id))
        tracesById.set(id, points as RecordingPoint[]);
      const { name, nameUpdatedAt } =
        !previous || isLater(input.nameUpdatedAt, previous.nameUpdatedAt)
          ? input
          : previous;
      return storeVersion('recordings', {
        ...(isNewer ? input : previous),
        id,
        userId: USER_ID,
        name,
        nameUpdatedAt,
        needsPoints: !tracesById.has(id),
        notes: mergeNotes(previous?.notes ?? [], input.notes as Note[]),
        deleted: false,
      });
    },

    async getRecording(id) {
      const stored = findVersion('recordings', id);
      const points = tracesById.get(id);
      if (points) return { ...stored, points };
      if (stored && !stored.deleted && !stored.needsPoints) {
        storeVersion('recordings', { ...stored, needsPoints: true });
      }
      return rejectRequest(404, 'not_found');
    },
  };

  /** Returns a function that restores the current state. */
  function createBackup() {
    const favourites = new Map(entries.favourites);
    const recordings = new Map(entries.recordings);
    const traces = [...tracesById];
    const storedPreferences = preferences;
    return () => {
      Object.assign(entries, { favourites, recordings });
      tracesById.clear();
      for (const [id, points] of traces) tracesById.set(id, points);
      preferences = storedPreferences;
      epoch += 1;
    };
  }

  return { api, settings, tracesById, findVersion, listLiveIds, createBackup };
}

export type SyncServerModel = ReturnType<typeof createSyncServerModel>;
