import { isApiFailure } from 'api/apiFailure';
import type {
  FavouriteInput,
  FavouritePage,
  FavouriteVersion,
  RecordingDetail,
  RecordingInput,
  RecordingPage,
  RecordingVersion,
} from 'api/generatedApi';

/**
 * The server, on behalf of one user. A write returns the stored version, which
 * may be newer than the one sent. A failed call rejects with an `ApiFailure`.
 */
export interface SyncApi {
  listFavourites(cursor: string | undefined): Promise<FavouritePage>;
  putFavourite(id: string, input: FavouriteInput): Promise<FavouriteVersion>;
  deleteFavourite(id: string, updatedAt: string): Promise<FavouriteVersion>;
  listRecordings(cursor: string | undefined): Promise<RecordingPage>;
  getRecording(id: string): Promise<RecordingDetail>;
  putRecording(id: string, input: RecordingInput): Promise<RecordingVersion>;
  deleteRecording(id: string, updatedAt: string): Promise<RecordingVersion>;
}

/** Statuses that depend on the session or the time of the request, not on the item. */
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** Returns the error code if the server rejected the item itself, so that a retry cannot succeed. */
export function getRejectionCode(error: unknown): string | null {
  const isRejection =
    isApiFailure(error) &&
    error.status !== null &&
    error.status >= 400 &&
    error.status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(error.status);
  return isRejection ? error.code : null;
}
