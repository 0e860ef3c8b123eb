import { readRouteFacts } from 'database/history/routeFactsRepository';
import {
  listWalkLines,
  measureNewStreets,
  readStreetTotals,
} from 'database/history/streetQueries';
import { libraryApi } from 'store/library/libraryApi';
import type {
  NewStreets,
  RouteFacts,
  StreetTotals,
  WalkLines,
} from 'types/history';
import type { RecordingWithPoints } from 'types/library';
import { simplifyTrace } from 'utils/history/traceLines';

/** The `streets` tag is invalidated when the indexer has stored more. */
export const historyApi = libraryApi.injectEndpoints({
  endpoints: (build) => ({
    listWalkLines: build.query<WalkLines[], { maxCount?: number }>({
      query:
        ({ maxCount = -1 }) =>
        (database) =>
          listWalkLines(database, maxCount),
      providesTags: ['recordings', 'streets'],
    }),
    getStreetTotals: build.query<StreetTotals, void>({
      query: () => (database) => readStreetTotals(database),
      providesTags: ['recordings', 'streets'],
    }),
    getNewStreets: build.query<NewStreets | null, RecordingWithPoints>({
      query:
        ({ points, startedAt }) =>
        (database) =>
          measureNewStreets(
            database,
            simplifyTrace(points),
            Date.parse(startedAt),
          ),
      // A trace changes only by a trim or by its download.
      serializeQueryArgs: ({ queryArgs }) => {
        const { id, startedAt, endedAt, points } = queryArgs;
        return { id, startedAt, endedAt, pointCount: points.length };
      },
      providesTags: (streets) => (streets ? [] : ['recordings', 'streets']),
    }),
    getRouteFacts: build.query<RouteFacts | null, string>({
      query: (recordingId) => (database) =>
        readRouteFacts(database, recordingId),
    }),
  }),
});
