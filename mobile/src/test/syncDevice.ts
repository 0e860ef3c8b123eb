import type { ApiFailure } from 'api/apiFailure';
import {
  findFavourite,
  insertDeletedFavourite,
  insertFavourite,
  markFavouriteDeleted,
  updateFavouriteName,
  updateFavouriteRoute,
  updateLastWalkedAt,
  type DeletedFavourite,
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
  updateRecordingName,
} from 'database/library/recordingRepository';
import { createUserDatabases } from 'database/userDatabases';
import type { SqliteDriver } from 'services/sqlite/sqliteDriver';
import {
  correctPreferenceTimes,
  createPreferencesUpload,
  DEFAULT_PREFERENCES,
  editPreferences,
  mergeServerPreferences,
  type PreferenceChanges,
} from 'sync/localPreferences';
import type { SyncApi } from 'sync/syncApi';
import { createSyncEngine } from 'sync/syncEngine';
import type { Preferences, PreferencesInput } from 'types/domain';
import type { RecordingWithPoints } from 'types/library';
import { buildRoute, USER_ID } from './factories';
import { buildRecording, RECORDING_START_MS } from './libraryFactories';
import { createSqlJsDriver } from './sqlJsDriver';

export const NO_RESPONSE: ApiFailure = { status: null, code: 'no_connection' };

export interface ServerApi extends SyncApi {
  getPreferences(): Promise<Preferences>;
  putPreferences(input: PreferencesInput): Promise<Preferences>;
}

export interface SyncRequest {
  method: keyof ServerApi;
  args: any[];
}

/** Intercepts a device's requests. `sendRequest` reaches the server. */
export type Network = (
  request: SyncRequest,
  sendRequest: () => Promise<unknown>,
) => Promise<unknown>;

export const RELIABLE_NETWORK: Network = (_request, sendRequest) =>
  sendRequest();

/**
 * A phone's database, preferences and sync engine. `nowMs` is the true time,
 * which responses report, and the phone's clock is `clockSkewMs` ahead of it.
 * A favourite's route has the favourite's id.
 */
export async function createSyncDevice(
  serverApi: ServerApi,
  driver: SqliteDriver = createSqlJsDriver(),
) {
  const databases = createUserDatabases(driver);
  const database = await databases.openDatabase(USER_ID);
  const controller = new AbortController();
  const state = {
    network: RELIABLE_NETWORK,
    nowMs: RECORDING_START_MS,
    clockSkewMs: 0,
    preferences: DEFAULT_PREFERENCES,
  };
  const requests: SyncRequest[] = [];
  const reportedErrors: unknown[] = [];
  const getNowMs = () => state.nowMs + state.clockSkewMs;
  const getClockSample = () => ({
    sentAtMs: getNowMs(),
    serverTimeMs: state.nowMs,
    receivedAtMs: getNowMs(),
  });

  const api = Object.fromEntries(
    Object.entries(serverApi).map(([method, callServer]) => [
      method,
      (...args: unknown[]) => {
        const request = { method: method as keyof ServerApi, args };
        requests.push(request);
        return state.network(request, () => callServer(...args));
      },
    ]),
  ) as unknown as ServerApi;

  function receivePreferences(preferences: Preferences) {
    const corrected = correctPreferenceTimes(
      state.preferences,
      getClockSample(),
      getNowMs(),
    );
    state.preferences = mergeServerPreferences(corrected, preferences);
  }

  const engine = createSyncEngine({
    api,
    clock: { getNowMs },
    crashReporter: {
      reportUnhandledError: (error) => reportedErrors.push(error),
    },
    database,
    signal: controller.signal,
    getClockSample,
    onChange: () => undefined,
    async syncPreferences() {
      receivePreferences(await api.getPreferences());
      const upload = createPreferencesUpload(state.preferences);
      if (upload) receivePreferences(await api.putPreferences(upload));
    },
  });

  return Object.assign(state, {
    database,
    requests,
    reportedErrors,
    sync: engine.requestSync,
    signOut: () => controller.abort(),
    freeDatabase: () => databases.deleteDatabase(USER_ID),
    listFavourites: () => listFavouritePage(database, FIRST_PAGE_KEY),
    listRecordings: () => listRecordingPage(database, FIRST_PAGE_KEY),
    findFavourite: (id: string) => findFavourite(database, id),
    saveFavourite(id: string, name = id) {
      const favourite = {
        id,
        route: buildRoute({ id }),
        name,
        nowMs: getNowMs(),
      };
      return insertFavourite(database, favourite, null);
    },
    renameFavourite: (id: string, name: string) =>
      updateFavouriteName(database, { id, name, nowMs: getNowMs() }),
    walkFavourite: (id: string, walkedAtMs = getNowMs()) =>
      updateLastWalkedAt(database, id, walkedAtMs),
    replaceRoute(id: string, routeName: string) {
      const route = buildRoute({ id, name: routeName });
      return updateFavouriteRoute(database, { id, route, nowMs: getNowMs() });
    },
    deleteFavourite: (id: string) =>
      markFavouriteDeleted(database, id, getNowMs()),
    restoreFavourite: (favourite: DeletedFavourite) =>
      insertDeletedFavourite(
        database,
        { ...favourite, nowMs: getNowMs() },
        null,
      ),
    async saveRecording(overrides: Partial<RecordingWithPoints> = {}) {
      const updatedAt = new Date(getNowMs()).toISOString();
      const recording = buildRecording({ updatedAt, ...overrides });
      await insertRecording(database, recording);
      return recording;
    },
    renameRecording: (id: string, name: string | null) =>
      updateRecordingName(database, { id, name, nowMs: getNowMs() }),
    changeNote: (recordingId: string, noteId: string, text: string | null) =>
      applyNoteChange(database, {
        recordingId,
        noteId,
        text,
        nowMs: getNowMs(),
      }),
    deleteRecording: (id: string) =>
      markRecordingDeleted(database, id, getNowMs()),
    editPreferences(changes: PreferenceChanges) {
      state.preferences = editPreferences(
        state.preferences,
        changes,
        getNowMs(),
      );
    },
  });
}

export type SyncDevice = Awaited<ReturnType<typeof createSyncDevice>>;

export function failRequests(
  device: SyncDevice,
  isMatch: (request: SyncRequest) => boolean,
  error: ApiFailure | Error,
) {
  device.network = (request, sendRequest) =>
    isMatch(request) ? Promise.reject(error) : sendRequest();
}

export function listRequests(
  device: SyncDevice,
  method: SyncRequest['method'],
) {
  return device.requests.filter((request) => request.method === method);
}
