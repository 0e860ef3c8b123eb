import type {
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';

import { UNTRACKED_MUTATION } from 'api/baseApi';
import { wendApi } from 'api/generatedApi';
import type { SyncApi } from './syncApi';

/** A six-hour trace is over 2 MB of JSON, and no screen waits for it. */
const TRACE_OPTIONS = { extraOptions: { timeoutMs: 120_000 } };
/** A page of favourites holds their routes, which exceeds the default timeout on a slow link. */
const PAGE_OPTIONS = { extraOptions: { timeoutMs: 30_000 } };

const { endpoints } = wendApi.enhanceEndpoints({
  endpoints: {
    getRecording: TRACE_OPTIONS,
    putRecording: TRACE_OPTIONS,
    listFavourites: PAGE_OPTIONS,
    listRecordings: PAGE_OPTIONS,
  },
});

interface Endpoint<Argument, Result> {
  initiate(
    argument: Argument,
    options: typeof UNTRACKED_MUTATION,
  ): ThunkAction<
    { unwrap(): Promise<Result>; abort(): void },
    unknown,
    unknown,
    UnknownAction
  >;
}

/** `signal` must abort before the store receives another user's tokens. */
export function createSyncApi(
  dispatch: ThunkDispatch<unknown, unknown, UnknownAction>,
  signal: AbortSignal,
): SyncApi {
  async function sendRequest<Argument, Result>(
    endpoint: Endpoint<Argument, Result>,
    argument: Argument,
  ): Promise<Result> {
    if (signal.aborted) throw new Error('The sync session has ended');
    const request = dispatch(endpoint.initiate(argument, UNTRACKED_MUTATION));
    const abortRequest = (): void => request.abort();
    signal.addEventListener('abort', abortRequest);
    try {
      return await request.unwrap();
    } finally {
      signal.removeEventListener('abort', abortRequest);
    }
  }

  return {
    listFavourites: (cursor) => sendRequest(endpoints.listFavourites, cursor),
    putFavourite: (id, favouriteInput) =>
      sendRequest(endpoints.putFavourite, { id, favouriteInput }),
    deleteFavourite: (id, updatedAt) =>
      sendRequest(endpoints.deleteFavourite, { id, updatedAt }),
    listRecordings: (cursor) => sendRequest(endpoints.listRecordings, cursor),
    getRecording: (id) => sendRequest(endpoints.getRecording, id),
    putRecording: (id, recordingInput) =>
      sendRequest(endpoints.putRecording, { id, recordingInput }),
    deleteRecording: (id, updatedAt) =>
      sendRequest(endpoints.deleteRecording, { id, updatedAt }),
  };
}
