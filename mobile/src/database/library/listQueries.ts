import { FREE_MAX_FAVOURITE_COUNT } from 'constants/limits';
import type {
  CollectionSummary,
  FavouriteListItem,
  LibrarySummary,
  PageKey,
  RecordingListItem,
  WalkTotals,
} from 'types/library';
import type { SqlExecutor } from '../database';
import type { FavouriteRow } from './favouriteRows';
import { readPullPosition } from './pullPositions';
import type { RecordingRow } from './recordingRepository';
import { getBackupStatus, IS_LIVE, type Collection } from './syncRows';

export const PAGE_SIZE = 30;

/** Sorts before every item. */
export const FIRST_PAGE_KEY: PageKey = {
  timeMs: Number.MAX_SAFE_INTEGER,
  id: '',
};

export async function listFavouritePage(
  executor: SqlExecutor,
  after: PageKey,
): Promise<FavouriteListItem[]> {
  const rows = await executor.selectRows<
    FavouriteRow & { is_within_free_limit: 0 | 1 }
  >(
    `SELECT *, id IN (
       SELECT id FROM favourites WHERE ${IS_LIVE}
       ORDER BY is_on_server DESC, saved_at_ms, id LIMIT ?
     ) AS is_within_free_limit
     FROM favourites WHERE ${IS_LIVE} AND (saved_at_ms, id) < (?, ?)
     ORDER BY saved_at_ms DESC, id DESC LIMIT ?`,
    [FREE_MAX_FAVOURITE_COUNT, after.timeMs, after.id, PAGE_SIZE],
  );
  return rows.map((row) => ({
    id: row.id,
    timeMs: row.saved_at_ms,
    name: row.name,
    distanceKm: row.distance_km,
    categories: JSON.parse(row.categories_json),
    lastWalkedAtMs: row.last_walked_at_ms,
    outline: JSON.parse(row.outline_json),
    backupStatus: getBackupStatus(row),
    isWithinFreeLimit: row.is_within_free_limit === 1,
  }));
}

export async function listRecordingPage(
  executor: SqlExecutor,
  after: PageKey,
): Promise<RecordingListItem[]> {
  const rows = await executor.selectRows<RecordingRow & { note_count: number }>(
    `SELECT *, (
       SELECT COUNT(*) FROM notes WHERE recording_id = recordings.id AND deleted_at_ms IS NULL
     ) AS note_count
     FROM recordings WHERE ${IS_LIVE} AND (started_at_ms, id) < (?, ?)
     ORDER BY started_at_ms DESC, id DESC LIMIT ?`,
    [after.timeMs, after.id, PAGE_SIZE],
  );
  return rows.map((row) => ({
    id: row.id,
    timeMs: row.started_at_ms,
    name: row.name,
    distanceKm: row.distance_km,
    movingSeconds: row.moving_seconds,
    noteCount: row.note_count,
    outline: row.outline_json === null ? null : JSON.parse(row.outline_json),
    backupStatus: getBackupStatus(row),
  }));
}

/** Returns the walks that started from `startMs` and before `endMs`. */
export function listWalkTotals(
  executor: SqlExecutor,
  { startMs, endMs }: { startMs: number; endMs: number },
): Promise<WalkTotals[]> {
  return executor.selectRows(
    `SELECT started_at_ms AS startedAtMs, distance_km AS distanceKm, moving_seconds AS movingSeconds
     FROM recordings WHERE ${IS_LIVE} AND started_at_ms >= ? AND started_at_ms < ?`,
    [startMs, endMs],
  );
}

async function readCollectionSummary(
  executor: SqlExecutor,
  collection: Collection,
): Promise<CollectionSummary> {
  const [counts] = await executor.selectRows<
    Omit<CollectionSummary, 'hasPulled'>
  >(
    `SELECT COUNT(*) AS itemCount, COUNT(*) FILTER (WHERE sync_state = 'local') AS unsyncedCount
     FROM ${collection} WHERE ${IS_LIVE}`,
  );
  const position = await readPullPosition(executor, collection);
  return { ...counts, hasPulled: position !== undefined };
}

/** Returns the median moving speed of the last 10 walks of over 1 km, or null without one. */
async function readMedianSpeedKmh(
  executor: SqlExecutor,
): Promise<number | null> {
  const rows = await executor.selectRows<{ speed_kmh: number }>(
    `SELECT speed_kmh FROM (
       SELECT distance_km * 3600.0 / moving_seconds AS speed_kmh FROM recordings
       WHERE ${IS_LIVE} AND distance_km > 1 AND moving_seconds > 0
       ORDER BY started_at_ms DESC LIMIT 10
     ) ORDER BY speed_kmh`,
  );
  if (rows.length === 0) return null;
  const middleIndex = (rows.length - 1) / 2;
  const lowerKmh = rows[Math.floor(middleIndex)].speed_kmh;
  const upperKmh = rows[Math.ceil(middleIndex)].speed_kmh;
  return (lowerKmh + upperKmh) / 2;
}

export async function readLibrarySummary(
  executor: SqlExecutor,
): Promise<LibrarySummary> {
  const [lastWalk] = await executor.selectRows<{ distance_km: number }>(
    `SELECT distance_km FROM recordings WHERE ${IS_LIVE} ORDER BY started_at_ms DESC LIMIT 1`,
  );
  return {
    favourites: await readCollectionSummary(executor, 'favourites'),
    recordings: await readCollectionSummary(executor, 'recordings'),
    lastWalkDistanceKm: lastWalk?.distance_km ?? null,
    medianSpeedKmh: await readMedianSpeedKmh(executor),
  };
}
