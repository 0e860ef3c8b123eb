import type { Outline } from 'utils/routeOutline';
import type { Category, Favourite, Recording, RecordingPoint } from './domain';
import type { Backdrop, RouteFacts } from './history';

export type SyncState = 'local' | 'synced' | 'pending_delete';

/** Why the server rejected an item's current version. */
export type BackupProblem =
  'needsSubscription' | 'overQuota' | 'rateLimited' | 'rejected';

export type BackupStatus = 'backedUp' | 'pending' | BackupProblem;

/** The database file belongs to one user, so stored items carry no user id. */
export type StoredFavourite = Omit<Favourite, 'userId' | 'deleted'>;
export type StoredRecording = Omit<
  Recording,
  'userId' | 'deleted' | 'needsPoints'
>;

export interface RecordingWithPoints extends Omit<
  StoredRecording,
  'name' | 'nameUpdatedAt'
> {
  name?: string | null;
  points: RecordingPoint[];
  /** Stored on this phone only. */
  routeFacts?: RouteFacts;
}

/** A position in a list that is ordered by time, newest first. */
export interface PageKey {
  timeMs: number;
  id: string;
}

export interface FavouriteListItem extends PageKey {
  name: string;
  distanceKm: number;
  categories: Category[];
  lastWalkedAtMs: number | null;
  outline: Outline;
  /** Null until it has been fetched. */
  backdrop: Backdrop | null;
  backupStatus: BackupStatus;
  /** True for the oldest favourites that the server has, which stay editable on the free tier. */
  isWithinFreeLimit: boolean;
}

export interface RecordingListItem extends PageKey {
  /** Null for a walk with neither a route nor a name from the user. */
  name: string | null;
  distanceKm: number;
  movingSeconds: number;
  noteCount: number;
  /** Null until the trace has been downloaded. */
  outline: Outline | null;
  /** Null until it has been fetched. */
  backdrop: Backdrop | null;
  /** In a search, the note that contains a search term. */
  matchingNote: string | null;
  backupStatus: BackupStatus;
}

export interface WalkTotals {
  startedAtMs: number;
  distanceKm: number;
  movingSeconds: number;
}

export interface CollectionSummary {
  /** False until the server has sent a first page, so an empty list may be incomplete. */
  hasPulled: boolean;
  itemCount: number;
  /** Items that the server lacks in their current version; deletions are left out. */
  unsyncedCount: number;
}

export interface LibrarySummary {
  favourites: CollectionSummary;
  recordings: CollectionSummary;
  lastWalkDistanceKm: number | null;
  medianSpeedKmh: number | null;
}
