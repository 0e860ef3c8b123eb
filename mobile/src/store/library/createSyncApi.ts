import type { AxiosRequestConfig } from 'axios';

import { SessionExpiredError, type ApiClient } from 'api/apiClient';
import { createApiFailure } from 'api/apiFailure';
import { SyncRequestError, type SyncApi } from 'sync/syncApi';

/** A six-hour trace is over 2 MB of JSON, and no screen waits for it. */
const TRACE_TIMEOUT_MS = 120_000;
/** A page of favourites holds their routes, which is too much for the default on a slow link. */
const PAGE_TIMEOUT_MS = 30_000;

interface SyncApiOptions {
  apiClient: Pick<ApiClient, 'sendRequest'>;
  /** Must abort before `apiClient` receives another user's tokens. */
  signal: AbortSignal;
  onSessionExpired(error: SessionExpiredError): void;
}

/** Bypasses RTK Query, which would copy every trace into an action and the store. */
export function createSyncApi({
  apiClient,
  signal,
  onSessionExpired,
}: SyncApiOptions): SyncApi {
  async function sendRequest<Result>(
    config: AxiosRequestConfig,
  ): Promise<Result> {
    try {
      // axios sends nothing once `signal` has aborted.
      return (await apiClient.sendRequest({ ...config, signal })) as Result;
    } catch (error) {
      if (error instanceof SessionExpiredError) onSessionExpired(error);
      const { status, code } = createApiFailure(error);
      throw new SyncRequestError(status, code);
    }
  }

  return {
    listChanges: (collection, cursor) =>
      sendRequest({
        url: `/${collection}`,
        params: { cursor },
        timeout: PAGE_TIMEOUT_MS,
      }),
    deleteItem: (collection, id, updatedAt) =>
      sendRequest({
        method: 'DELETE',
        url: `/${collection}/${id}`,
        params: { updatedAt },
      }),
    putFavourite: (id, data) =>
      sendRequest({ method: 'PUT', url: `/favourites/${id}`, data }),
    putRecording: (id, data) =>
      sendRequest({
        method: 'PUT',
        url: `/recordings/${id}`,
        data,
        timeout: data.points ? TRACE_TIMEOUT_MS : undefined,
      }),
    getRecording: (id) =>
      sendRequest({ url: `/recordings/${id}`, timeout: TRACE_TIMEOUT_MS }),
  };
}
