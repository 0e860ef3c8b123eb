import { configureStore } from '@reduxjs/toolkit';
import type { AxiosInstance } from 'axios';

import { baseApi, type ApiDependencies } from 'api/baseApi';
import type { CrashReporter } from 'services/crashReporter/crashReporter';
import { createSyncApi } from 'sync/createSyncApi';
import type { SyncApi } from 'sync/syncApi';

export const THROWING_CRASH_REPORTER: CrashReporter = {
  reportUnhandledError(error) {
    throw error;
  },
};

/** The app's own endpoints over `httpClient`, which must send an access token. */
export function createHttpSyncApi(httpClient: AxiosInstance): SyncApi {
  const extraArgument: ApiDependencies = {
    apiClient: {
      sendRequest: async (config) => (await httpClient.request(config)).data,
    },
    services: { crashReporter: THROWING_CRASH_REPORTER },
  };
  const { dispatch } = configureStore({
    reducer: { [baseApi.reducerPath]: baseApi.reducer },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware),
  });
  return createSyncApi(dispatch, new AbortController().signal);
}
