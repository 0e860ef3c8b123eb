import {
  FREE_MAX_FAVOURITE_COUNT,
  MAX_FAVOURITE_NAME_LENGTH,
} from 'constants/limits';
import type { Database } from 'database/database';
import {
  insertDeletedFavourite,
  insertFavourite,
  markFavouriteDeleted,
  updateFavouriteName,
  updateFavouriteRoute,
  updateLastWalkedAt,
  type DeletedFavourite,
  type SaveResult,
} from 'database/library/favouriteRepository';
import {
  applyNoteChange,
  type NoteChange,
} from 'database/library/noteRepository';
import {
  insertRecording,
  markRecordingDeleted,
  updateRecordingName,
} from 'database/library/recordingRepository';
import type { Collection } from 'database/library/syncRows';
import { selectIsSubscriber } from 'store/session/sessionSlice';
import { openUserDatabase } from 'store/session/sessionThunks';
import type { AppThunk, RootState } from 'store/types';
import type { Route } from 'types/domain';
import type { RecordingWithPoints } from 'types/library';
import { normaliseLine, truncateCharacters } from 'utils/userText';
import { reloadCollection, requestSync } from './syncThunks';

/** Resolves once the write is on the phone, and rejects if it is not. The upload follows. */
function writeLocally<Result>(
  collection: Collection,
  writeData: (database: Database, nowMs: number) => Promise<Result>,
): AppThunk<Promise<Result>> {
  return async (dispatch, _getState, { services }) => {
    const database = await dispatch(openUserDatabase());
    const result = await writeData(database, services.clock.getNowMs());
    await dispatch(reloadCollection(collection));
    void dispatch(requestSync());
    return result;
  };
}

export function selectMaxFavouriteCount(state: RootState): number | null {
  return selectIsSubscriber(state) ? null : FREE_MAX_FAVOURITE_COUNT;
}

/** Idempotent by route id. Shortens a generated `name` that exceeds the limit. */
export function saveFavourite({
  route,
  name,
}: {
  route: Route;
  name: string;
}): AppThunk<Promise<SaveResult>> {
  return (dispatch, getState, { services }) => {
    const maxCount = selectMaxFavouriteCount(getState());
    const favourite = {
      id: services.generateId(),
      route,
      name: truncateCharacters(normaliseLine(name), MAX_FAVOURITE_NAME_LENGTH),
    };
    return dispatch(
      writeLocally('favourites', (database, nowMs) =>
        insertFavourite(database, { ...favourite, nowMs }, maxCount),
      ),
    );
  };
}

export function renameFavourite(id: string, name: string): AppThunk {
  return writeLocally('favourites', (database, nowMs) =>
    updateFavouriteName(database, { id, name, nowMs }),
  );
}

/** Replaces the route, which may keep its id. The name stays, and a deleted favourite stays deleted. */
export function replaceFavouriteRoute(id: string, route: Route): AppThunk {
  return writeLocally('favourites', (database, nowMs) =>
    updateFavouriteRoute(database, { id, route, nowMs }),
  );
}

/** Resolves to the argument of `restoreFavourite`, or to null if the favourite was deleted already. */
export function deleteFavourite(
  id: string,
): AppThunk<Promise<DeletedFavourite | null>> {
  return writeLocally('favourites', (database, nowMs) =>
    markFavouriteDeleted(database, id, nowMs),
  );
}

export function restoreFavourite(
  favourite: DeletedFavourite,
): AppThunk<Promise<SaveResult>> {
  return (dispatch, getState) => {
    const maxCount = selectMaxFavouriteCount(getState());
    return dispatch(
      writeLocally('favourites', (database, nowMs) =>
        insertDeletedFavourite(database, { ...favourite, nowMs }, maxCount),
      ),
    );
  };
}

/** Keeps the later time. Has no effect on a route that is not a favourite. */
export function markRouteWalked(routeId: string, walkedAtMs: number): AppThunk {
  return writeLocally('favourites', (database) =>
    updateLastWalkedAt(database, routeId, walkedAtMs),
  );
}

/** Idempotent by id. */
export function saveRecording(recording: RecordingWithPoints): AppThunk {
  return writeLocally('recordings', (database) =>
    insertRecording(database, recording),
  );
}

/** `name` has 1 to 60 characters, or is null for the default title. Rejects without a local trace. */
export function renameRecording(id: string, name: string | null): AppThunk {
  return writeLocally('recordings', (database, nowMs) =>
    updateRecordingName(database, { id, name, nowMs }),
  );
}

export function deleteRecording(id: string): AppThunk {
  return writeLocally('recordings', (database, nowMs) =>
    markRecordingDeleted(database, id, nowMs),
  );
}

export function changeNote(change: Omit<NoteChange, 'nowMs'>): AppThunk {
  return writeLocally('recordings', (database, nowMs) =>
    applyNoteChange(database, { ...change, nowMs }),
  );
}
