import { createAction } from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { isAxiosError } from 'axios';

import type { Services } from 'services/services';
import { SessionExpiredError, type ApiClient } from './apiClient';
import { createApiFailure, type ApiFailure } from './apiFailure';

interface RequestArguments {
  url: string;
  method?: string;
  body?: unknown;
  params?: Record<string, unknown>;
}

/** The part of the store's `extra` argument that requests use. */
export interface ApiDependencies {
  apiClient: Pick<ApiClient, 'sendRequest'>;
  services: Pick<Services, 'crashReporter'>;
}

/** The server rejected both the access token and the refresh token. */
export const sessionExpired = createAction<{ isAccountDeleted: boolean }>(
  'api/sessionExpired',
);

const sendQuery: BaseQueryFn<
  RequestArguments,
  unknown,
  ApiFailure,
  { timeoutMs?: number }
> = async (
  { url, method, body, params },
  { dispatch, extra, signal },
  options,
) => {
  const { apiClient, services } = extra as ApiDependencies;
  try {
    const timeout = options?.timeoutMs;
    const config = { url, method, params, signal, timeout, data: body };
    return { data: await apiClient.sendRequest(config) };
  } catch (error) {
    if (error instanceof SessionExpiredError) {
      dispatch(sessionExpired({ isAccountDeleted: error.isAccountDeleted }));
      return { error: { code: 'unauthorized', status: 401 } };
    }
    if (!isAxiosError(error))
      services.crashReporter.reportUnhandledError(error);
    return { error: createApiFailure(error) };
  }
};

/** `generatedApi.ts` adds the endpoints. The phone's database is the cache, so none is kept here. */
export const baseApi = createApi({
  baseQuery: sendQuery,
  keepUnusedDataFor: 0,
  endpoints: () => ({}),
});

/** Options for `initiate()` of a query that a thunk awaits once. */
export const FRESH_QUERY = { subscribe: false, forceRefetch: true } as const;

/** Options for `initiate()` of a mutation that a thunk awaits once. */
export const UNTRACKED_MUTATION = { track: false } as const;
