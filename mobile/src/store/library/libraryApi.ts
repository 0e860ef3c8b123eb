import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';

import type { Database } from 'database/database';
import {
  findFavourite,
  listFavouriteIdsByRoute,
} from 'database/library/favouriteRepository';
import {
  FIRST_PAGE_KEY,
  listFavouritePage,
  listRecordingPage,
  listWalkTotals,
  PAGE_SIZE,
} from 'database/library/listQueries';
import {
  findRecording,
  type LocalRecording,
} from 'database/library/recordingRepository';
import { findTrace } from 'database/library/traceRepository';
import { openUserDatabase } from 'store/session/sessionThunks';
import type { AppDispatch } from 'store/types';
import type { RecordingPoint } from 'types/domain';
import type {
  FavouriteListItem,
  PageKey,
  RecordingListItem,
  StoredFavourite,
  WalkTotals,
} from 'types/library';

const readDatabase: BaseQueryFn<
  (database: Database) => Promise<unknown>,
  unknown,
  string
> = async (readData, { dispatch }) => {
  try {
    const database = await (dispatch as AppDispatch)(openUserDatabase());
    return { data: await readData(database) };
  } catch (error) {
    return { error: String(error) };
  }
};

const infiniteQueryOptions = {
  initialPageParam: FIRST_PAGE_KEY,
  getNextPageParam(page: PageKey[]): PageKey | undefined {
    const lastItem = page.at(PAGE_SIZE - 1);
    return lastItem && { timeMs: lastItem.timeMs, id: lastItem.id };
  },
};

/** Reads of the phone's database. A write to a collection invalidates the tag of that name. */
export const libraryApi = createApi({
  reducerPath: 'libraryApi',
  baseQuery: readDatabase,
  tagTypes: ['favourites', 'recordings', 'streets'],
  keepUnusedDataFor: 0,
  endpoints: (build) => ({
    listFavourites: build.infiniteQuery<FavouriteListItem[], string, PageKey>({
      infiniteQueryOptions,
      query:
        ({ pageParam, queryArg: searchText }) =>
        (database) =>
          listFavouritePage(database, pageParam, searchText),
      providesTags: ['favourites'],
    }),
    getFavourite: build.query<StoredFavourite | null, string>({
      query: (id) => (database) => findFavourite(database, id),
      providesTags: ['favourites'],
    }),
    listRouteFavouriteIds: build.query<string[], string>({
      query: (routeId) => (database) =>
        listFavouriteIdsByRoute(database, routeId),
      providesTags: ['favourites'],
    }),
    listRecordings: build.infiniteQuery<RecordingListItem[], string, PageKey>({
      infiniteQueryOptions,
      query:
        ({ pageParam, queryArg: searchText }) =>
        (database) =>
          listRecordingPage(database, pageParam, searchText),
      providesTags: ['recordings'],
    }),
    listWalkTotals: build.query<WalkTotals[], void>({
      query: () => listWalkTotals,
      providesTags: ['recordings'],
    }),
    getRecording: build.query<LocalRecording | null, string>({
      query: (id) => (database) => findRecording(database, id),
      providesTags: ['recordings'],
    }),
    getTrace: build.query<RecordingPoint[] | null, string>({
      query: (recordingId) => (database) => findTrace(database, recordingId),
      // A trace never changes, so only a missing one is read again.
      providesTags: (points) => (points ? [] : ['recordings']),
    }),
  }),
});
