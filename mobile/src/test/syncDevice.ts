import {
  insertFavourite,
  markFavouriteDeleted,
  updateFavouriteName,
} from 'database/library/favouriteRepository';
import {
  FIRST_PAGE_KEY,
  listFavouritePage,
  listRecordingPage,
} from 'database/library/listQueries';
import { applyNoteChange } from 'database/library/noteRepository';
import {
  insertRecording,
  markRecordingDeleted,
} from 'database/library/recordingRepository';
import { createUserDatabases } from 'database/userDatabases';
import { SyncRequestError, type SyncApi } from 'sync/syncApi';
import { createSyncEngine } from 'sync/syncEngine';
import type { RecordingWithPoints } from 'types/library';
import { buildRoute, USER_ID } from './factories';
import { buildRecording, RECORDING_START_MS } from './libraryFactories';
import { createSqlJsDriver } from './sqlJsDriver';

export const NO_RESPONSE = new SyncRequestError(null, 'no_connection');

export interface SyncRequest {
  method: keyof SyncApi;
  args: any[];
}

/** Stands between a device and the server. `sendRequest` reaches the server. */
export type Network = (
  request: SyncRequest,
  sendRequest: () => Promise<unknown>,
) => Promise<unknown>;

export const RELIABLE_NETWORK: Network = (_request, sendRequest) =>
  sendRequest();

/** A phone's database and sync engine. Use it with fake timers, which hold back its retries. */
export async function createSyncDevice(serverApi: SyncApi) {
  const databases = createUserDatabases(createSqlJsDriver());
  const database = await databases.openDatabase(USER_ID);
  const controller = new AbortController();
  const state = { network: RELIABLE_NETWORK, nowMs: RECORDING_START_MS };
  const requests: SyncRequest[] = [];

  const api = Object.fromEntries(
    Object.entries(serverApi).map(([method, callServer]) => [
      method,
      (...args: unknown[]) => {
        const request = { method: method as keyof SyncApi, args };
        requests.push(request);
        return state.network(request, () => callServer(...args));
      },
    ]),
  ) as unknown as SyncApi;

  const engine = createSyncEngine({
    api,
    database,
    clock: { getNowMs: () => state.nowMs },
    signal: controller.signal,
    onChange: () => undefined,
    syncPreferences: async () => undefined,
  });

  return Object.assign(state, {
    database,
    requests,
    sync: engine.requestSync,
    signOut: () => controller.abort(),
    freeDatabase: () => databases.deleteDatabase(USER_ID),
    listFavourites: () => listFavouritePage(database, FIRST_PAGE_KEY),
    listRecordings: () => listRecordingPage(database, FIRST_PAGE_KEY),
    saveFavourite(id: string, name = id) {
      const route = buildRoute({ id: `route-${id}` });
      const favourite = { id, route, name, nowMs: state.nowMs };
      return insertFavourite(database, favourite, null);
    },
    renameFavourite: (id: string, name: string) =>
      updateFavouriteName(database, { id, name, nowMs: state.nowMs }),
    deleteFavourite: (id: string) =>
      markFavouriteDeleted(database, id, state.nowMs),
    async saveRecording(overrides: Partial<RecordingWithPoints> = {}) {
      const updatedAt = new Date(state.nowMs).toISOString();
      const recording = buildRecording({ updatedAt, ...overrides });
      await insertRecording(database, recording);
      return recording;
    },
    changeNote: (recordingId: string, noteId: string, text: string | null) =>
      applyNoteChange(database, {
        recordingId,
        noteId,
        text,
        nowMs: state.nowMs,
      }),
    deleteRecording: (id: string) =>
      markRecordingDeleted(database, id, state.nowMs),
  });
}

export type SyncDevice = Awaited<ReturnType<typeof createSyncDevice>>;
