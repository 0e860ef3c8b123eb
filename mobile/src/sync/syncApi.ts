import type { Collection } from 'database/library/syncRows';
import type {
  Favourite,
  FavouriteInput,
  Recording,
  RecordingDetail,
  RecordingInput,
  Tombstone,
} from 'types/domain';

interface ItemByCollection {
  favourites: Favourite;
  recordings: Recording;
}

/** The version that the server stores, which may be newer than the one sent. */
export type ServerVersion<Name extends Collection> =
  ItemByCollection[Name] | Tombstone;

interface ChangePage<Name extends Collection> {
  items: ServerVersion<Name>[];
  nextCursor: string;
  hasMore: boolean;
  epoch: number;
}

/** The server, on behalf of one user. A failed call rejects with `SyncRequestError`. */
export interface SyncApi {
  listChanges<Name extends Collection>(
    collection: Name,
    cursor: string | undefined,
  ): Promise<ChangePage<Name>>;
  deleteItem<Name extends Collection>(
    collection: Name,
    id: string,
    updatedAt: string,
  ): Promise<ServerVersion<Name>>;
  putFavourite(
    id: string,
    input: FavouriteInput,
  ): Promise<ServerVersion<'favourites'>>;
  putRecording(
    id: string,
    input: RecordingInput,
  ): Promise<ServerVersion<'recordings'>>;
  getRecording(id: string): Promise<RecordingDetail>;
}

/** Statuses that concern the session or the moment, not the item. */
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

export class SyncRequestError extends Error {
  /** `status` is null if no response arrived. */
  constructor(
    readonly status: number | null,
    readonly code: string,
  ) {
    super(`Sync request failed with status ${status} and code ${code}`);
  }
}

/** Returns the error code if the server rejected the item itself, so that resending it is futile. */
export function getRefusalCode(error: unknown): string | null {
  const isRefusal =
    error instanceof SyncRequestError &&
    error.status !== null &&
    error.status >= 400 &&
    error.status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(error.status);
  return isRefusal ? error.code : null;
}
