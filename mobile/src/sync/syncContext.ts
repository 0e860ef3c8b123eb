import type { Database } from 'database/database';
import type { Collection } from 'database/library/syncRows';
import type { SyncApi } from './syncApi';

/** One user's database and API, which stay paired for the life of a sync engine. */
export interface SyncContext {
  api: SyncApi;
  database: Database;
  /** Aborts when the session ends. */
  signal: AbortSignal;
  /** Called after sync has written to `collection`. */
  onChange(collection: Collection): void;
}
