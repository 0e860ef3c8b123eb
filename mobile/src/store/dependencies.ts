import {
  createUserDatabases,
  type UserDatabases,
} from 'database/userDatabases';
import type { Services } from 'services/services';
import { createTaskQueue, type EnqueueTask } from 'utils/taskQueue';
import { createApiClient, type ApiClient } from 'api/apiClient';
import type { SyncSession } from './library/syncThunks';
import type { OfflineSession } from './offline/offlineMapThunks';
import {
  createPurchaseClaims,
  type PurchaseClaims,
} from './subscription/purchaseClaims';
import { createUserSettings, type UserSettings } from './userSettings';
import { createWalkRuntime, type WalkRuntime } from './walk/walkRuntime';

/** The `extra` argument of every thunk and listener. */
export interface StoreDependencies {
  apiClient: ApiClient;
  /** Orders the requests that return the user, so that an older response never wins. */
  enqueueUserRequest: EnqueueTask;
  offlineSession: OfflineSession;
  purchaseClaims: PurchaseClaims;
  services: Services;
  syncSession: SyncSession;
  userDatabases: UserDatabases;
  userSettings: UserSettings;
  walkRuntime: WalkRuntime;
}

export function createStoreDependencies(services: Services): StoreDependencies {
  return {
    apiClient: createApiClient(services),
    enqueueUserRequest: createTaskQueue(),
    offlineSession: { maps: null },
    purchaseClaims: createPurchaseClaims(services.settingsStorage),
    walkRuntime: createWalkRuntime(services),
    services,
    syncSession: { engine: null },
    userDatabases: createUserDatabases(services.sqliteDriver),
    userSettings: createUserSettings(services.settingsStorage),
  };
}
