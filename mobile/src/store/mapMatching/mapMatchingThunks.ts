import { isApiFailure } from 'api/apiFailure';
import { UNTRACKED_MUTATION } from 'api/baseApi';
import { wendApi, type WalkingPath } from 'api/generatedApi';
import type { Database } from 'database/database';
import { findFavourite } from 'database/library/favouriteRepository';
import { listFavouriteIdsWithoutDirections } from 'database/library/favouritesWithoutDirections';
import { selectIsOnline } from 'store/device/deviceSlice';
import {
  replaceFavouriteRoute,
  selectMaxFavouriteCount,
} from 'store/library/libraryThunks';
import { openUserDatabase } from 'store/session/sessionThunks';
import type { AppThunk } from 'store/types';
import { processItems } from 'sync/processItems';
import { getRejectionCode } from 'sync/syncApi';
import type { Route } from 'types/domain';
import { convertToCoordinate } from 'utils/geo';

/** The server may have gained the route's region by then. */
const REJECTION_EXPIRY_MS = 30 * 24 * 3_600_000;

/** When the server rejected each favourite's line, by favourite id. */
type RejectionTimes = Record<string, number>;

const { endpoints } = wendApi.enhanceEndpoints({
  endpoints: { matchTrace: { extraOptions: { timeoutMs: 30_000 } } },
});

function buildMatchedRoute(
  route: Route,
  { distanceKm, ...description }: WalkingPath,
): Route {
  return {
    ...route,
    ...description,
    start: convertToCoordinate(description.geometry[0]),
    actualKm: distanceKm,
    estMinutes: (route.estMinutes * distanceKm) / route.actualKm,
  };
}

function matchFavourite(
  database: Database,
  id: string,
  signal: AbortSignal,
): AppThunk {
  return async (dispatch) => {
    const favourite = await findFavourite(database, id);
    if (favourite?.route.instructions.length !== 0 || signal.aborted) return;
    const { route, routeUpdatedAt } = favourite;
    const path = await dispatch(
      endpoints.matchTrace.initiate(
        { geometry: route.geometry },
        UNTRACKED_MUTATION,
      ),
    ).unwrap();
    // Another phone's result may have arrived during the request.
    const latest = await findFavourite(database, id);
    if (latest?.routeUpdatedAt !== routeUpdatedAt || signal.aborted) return;
    await dispatch(replaceFavouriteRoute(id, buildMatchedRoute(route, path)));
  };
}

/**
 * Gives directions to each editable favourite that has none. A matched route has
 * instructions, so no phone replaces it again. Resolves to false if a retry is needed.
 */
export function matchFavourites(
  userId: string,
  signal: AbortSignal,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services, userSettings }) => {
    if (!selectIsOnline(getState())) return true;
    const database = await dispatch(openUserDatabase());
    const ids = await listFavouriteIdsWithoutDirections(
      database,
      selectMaxFavouriteCount(getState()),
    );
    const nowMs = services.clock.getNowMs();
    const storedTimes = await userSettings.readSetting<RejectionTimes>(
      userId,
      'matchRejections',
    );
    const rejectionTimes = Object.fromEntries(
      Object.entries(storedTimes ?? {}).filter(
        ([, rejectedAtMs]) => nowMs - rejectedAtMs < REJECTION_EXPIRY_MS,
      ),
    );

    async function matchOrRecordRejection(id: string): Promise<void> {
      try {
        await dispatch(matchFavourite(database, id, signal));
      } catch (error) {
        if (getRejectionCode(error) === null || signal.aborted) throw error;
        rejectionTimes[id] = nowMs;
        await userSettings.writeSetting(
          userId,
          'matchRejections',
          rejectionTimes,
        );
      }
    }

    return processItems(
      ids.filter((id) => !(id in rejectionTimes)),
      matchOrRecordRejection,
      {
        shouldStop: () => signal.aborted,
        onError(error) {
          if (isApiFailure(error) || signal.aborted) return;
          services.crashReporter.reportUnhandledError(error);
        },
      },
    );
  };
}
