import {
  createUserDatabases,
  type UserDatabases,
} from 'database/userDatabases';
import type { Services } from 'services/services';
import { createApiClient, type ApiClient } from './api/apiClient';
import type { SyncSession } from './library/syncThunks';
import { createUserSettings, type UserSettings } from './userSettings';

/** The `extra` argument of every thunk and listener. */
export interface StoreDependencies {
  apiClient: ApiClient;
  services: Services;
  syncSession: SyncSession;
  userDatabases: UserDatabases;
  userSettings: UserSettings;
}

export function createStoreDependencies(services: Services): StoreDependencies {
  return {
    apiClient: createApiClient(services),
    services,
    syncSession: { engine: null },
    userDatabases: createUserDatabases(services.sqliteDriver),
    userSettings: createUserSettings(services.settingsStorage),
  };
}
