import type { Database } from 'database/database';
import type { Collection } from 'database/library/syncRows';
import type { Clock } from 'services/clock/clock';
import type { ClockSample } from 'utils/serverClock';
import type { SyncApi } from './syncApi';

/** One user's database and API, which stay paired for the life of a sync engine. */
export interface SyncContext {
  api: SyncApi;
  clock: Clock;
  database: Database;
  /** Aborts when the session ends. */
  signal: AbortSignal;
  /** Returns the clock readings of the latest response. */
  getClockSample(): ClockSample | null;
  /** Called after sync has written to `collection`. */
  onChange(collection: Collection): void;
  /** Called with each error that makes a step fail. */
  onError(error: unknown): void;
}
