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
import { buildBackdropColumn } from '../history/backdropRepository';
import type { FavouriteRow } from './favouriteRows';
import { readPullPosition } from './pullPositions';
import type { RecordingRow } from './recordingRepository';
import { searchFavouriteIds, searchRecordings } from './searchQueries';
import { getBackupStatus, IS_LIVE, type Collection } from './syncRows';

export const PAGE_SIZE = 30;

/** Sorts before every item. */
export const FIRST_PAGE_KEY: PageKey = {
  timeMs: Number.MAX_SAFE_INTEGER,
  id: '',
};

/** Takes the JSON array of the ids that a search found, or null for all rows. */
const IS_SELECTED = '(?1 IS NULL OR id IN (SELECT value FROM json_each(?1)))';

interface BackdropColumn {
  backdrop_json: string | null;
}

export async function listFavouritePage(
  executor: SqlExecutor,
  after: PageKey,
  searchText = '',
): Promise<FavouriteListItem[]> {
  const idsJson = searchText
    ? JSON.stringify(await searchFavouriteIds(executor, searchText))
    : null;
  const rows = await executor.selectRows<
    FavouriteRow & BackdropColumn & { is_within_free_limit: 0 | 1 }
  >(
    `SELECT *, ${buildBackdropColumn('favourite')}, id IN (
       SELECT id FROM favourites WHERE ${IS_LIVE}
       ORDER BY is_on_server DESC, saved_at_ms, id LIMIT ?2
     ) AS is_within_free_limit
     FROM favourites WHERE ${IS_LIVE} AND ${IS_SELECTED} AND (saved_at_ms, id) < (?3, ?4)
     ORDER BY saved_at_ms DESC, id DESC LIMIT ?5`,
    [idsJson, FREE_MAX_FAVOURITE_COUNT, after.timeMs, after.id, PAGE_SIZE],
  );
  return rows.map((row) => ({
    id: row.id,
    timeMs: row.saved_at_ms,
    name: row.name,
    distanceKm: row.distance_km,
    categories: JSON.parse(row.categories_json),
    lastWalkedAtMs: row.last_walked_at_ms,
    outline: JSON.parse(row.outline_json),
    backdrop: row.backdrop_json && JSON.parse(row.backdrop_json),
    backupStatus: getBackupStatus(row),
    isWithinFreeLimit: row.is_within_free_limit === 1,
  }));
}

export async function listRecordingPage(
  executor: SqlExecutor,
  after: PageKey,
  searchText = '',
): Promise<RecordingListItem[]> {
  const matches = searchText
    ? await searchRecordings(executor, searchText)
    : null;
  const idsJson = matches && JSON.stringify([...matches.keys()]);
  const rows = await executor.selectRows<
    RecordingRow & BackdropColumn & { note_count: number }
  >(
    `SELECT *, ${buildBackdropColumn('recording')}, (
       SELECT COUNT(*) FROM notes WHERE recording_id = recordings.id AND deleted_at_ms IS NULL
     ) AS note_count
     FROM recordings WHERE ${IS_LIVE} AND ${IS_SELECTED} AND (started_at_ms, id) < (?2, ?3)
     ORDER BY started_at_ms DESC, id DESC LIMIT ?4`,
    [idsJson, after.timeMs, after.id, PAGE_SIZE],
  );
  return rows.map((row) => ({
    id: row.id,
    timeMs: row.started_at_ms,
    name: row.name,
    distanceKm: row.distance_km,
    movingSeconds: row.moving_seconds,
    noteCount: row.note_count,
    outline: row.outline_json === null ? null : JSON.parse(row.outline_json),
    backdrop: row.backdrop_json && JSON.parse(row.backdrop_json),
    matchingNote: matches?.get(row.id) ?? null,
    backupStatus: getBackupStatus(row),
  }));
}

/** One JSON value crosses from SQLite much faster than a thousand rows. */
export async function listWalkTotals(
  executor: SqlExecutor,
): Promise<WalkTotals[]> {
  const [row] = await executor.selectRows<{ walks_json: string }>(
    `SELECT json_group_array(json_object(
       'startedAtMs', started_at_ms, 'distanceKm', distance_km, 'movingSeconds', moving_seconds
     )) AS walks_json FROM recordings WHERE ${IS_LIVE}`,
  );
  return JSON.parse(row.walks_json);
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
