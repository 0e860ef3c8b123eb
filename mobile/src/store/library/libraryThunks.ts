import {
  FREE_MAX_FAVOURITE_COUNT,
  MAX_FAVOURITE_NAME_LENGTH,
} from 'constants/limits';
import type { Database } from 'database/database';
import {
  insertFavourite,
  markFavouriteDeleted,
  updateFavouriteName,
  updateLastWalkedAt,
} from 'database/library/favouriteRepository';
import {
  applyNoteChange,
  type NoteChange,
} from 'database/library/noteRepository';
import {
  insertRecording,
  markRecordingDeleted,
} from 'database/library/recordingRepository';
import type { Collection } from 'database/library/syncRows';
import { selectIsSubscriber } from 'store/session/sessionSlice';
import { openUserDatabase } from 'store/session/sessionThunks';
import type { AppThunk } from 'store/types';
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

/** Idempotent by route id. Shortens a generated `name` that exceeds the limit. */
export function saveFavourite({
  route,
  name,
}: {
  route: Route;
  name: string;
}): AppThunk<Promise<'saved' | 'limitReached'>> {
  return (dispatch, getState, { services }) => {
    const maxCount = selectIsSubscriber(getState())
      ? null
      : FREE_MAX_FAVOURITE_COUNT;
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

export function deleteFavourite(id: string): AppThunk {
  return writeLocally('favourites', (database, nowMs) =>
    markFavouriteDeleted(database, id, nowMs),
  );
}

/** Has no effect on a route that is not a favourite. */
export function markRouteWalked(routeId: string): AppThunk {
  return writeLocally('favourites', (database, nowMs) =>
    updateLastWalkedAt(database, routeId, nowMs),
  );
}

/** Idempotent by id. */
export function saveRecording(recording: RecordingWithPoints): AppThunk {
  return writeLocally('recordings', (database) =>
    insertRecording(database, recording),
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
