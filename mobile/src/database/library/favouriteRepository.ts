import type { Route } from 'types/domain';
import type { StoredFavourite, SyncState } from 'types/library';
import { buildOutline } from 'utils/routeOutline';
import type { Database, SqlExecutor } from '../database';
import {
  findSyncColumns,
  IS_LIVE,
  markChanged,
  type SyncColumns,
} from './syncRows';
import { toIsoTime, toTimeMs } from './timestamps';
import { upsertRow } from './upsertRow';

export interface FavouriteRow extends SyncColumns {
  route_id: string;
  name: string;
  saved_at_ms: number;
  last_walked_at_ms: number | null;
  distance_km: number;
  categories_json: string;
  outline_json: string;
}

async function writeFavourite(
  executor: SqlExecutor,
  favourite: StoredFavourite,
  syncState: SyncState,
): Promise<void> {
  const { route } = favourite;
  const visitedCategories = new Set(
    route.waypoints.map((waypoint) => waypoint.category),
  );
  visitedCategories.delete('neutral');
  await upsertRow(executor, 'favourites', {
    id: favourite.id,
    route_id: favourite.routeId,
    name: favourite.name,
    saved_at_ms: toTimeMs(favourite.savedAt),
    last_walked_at_ms: toTimeMs(favourite.lastWalkedAt),
    distance_km: route.actualKm,
    categories_json: JSON.stringify([...visitedCategories]),
    outline_json: JSON.stringify(buildOutline([route.geometry])),
    updated_at_ms: toTimeMs(favourite.updatedAt),
    sync_state: syncState,
    refusal_code: null,
  } satisfies FavouriteRow);
  await upsertRow(executor, 'favourite_routes', {
    favourite_id: favourite.id,
    route_json: JSON.stringify(route),
  });
}

export async function findFavourite(
  executor: SqlExecutor,
  id: string,
): Promise<StoredFavourite | null> {
  const [row] = await executor.selectRows<
    FavouriteRow & { route_json: string }
  >(
    'SELECT * FROM favourites JOIN favourite_routes ON favourite_id = id WHERE id = ?',
    [id],
  );
  if (!row) return null;
  return {
    id: row.id,
    routeId: row.route_id,
    name: row.name,
    savedAt: toIsoTime(row.saved_at_ms),
    lastWalkedAt: toIsoTime(row.last_walked_at_ms),
    updatedAt: toIsoTime(row.updated_at_ms),
    route: JSON.parse(row.route_json),
  };
}

/** Returns several ids if two phones saved the route independently. */
export async function listFavouriteIdsByRoute(
  executor: SqlExecutor,
  routeId: string,
): Promise<string[]> {
  const rows = await executor.selectRows<{ id: string }>(
    `SELECT id FROM favourites WHERE route_id = ? AND ${IS_LIVE}`,
    [routeId],
  );
  return rows.map((row) => row.id);
}

/** Saving a route that is a favourite already changes nothing. `maxCount` is null for no limit. */
export function insertFavourite(
  database: Database,
  input: { id: string; route: Route; name: string; nowMs: number },
  maxCount: number | null,
): Promise<'saved' | 'limitReached'> {
  const { id, route, name, nowMs } = input;
  return database.runTransaction(async (executor) => {
    const existingIds = await listFavouriteIdsByRoute(executor, route.id);
    if (existingIds.length > 0) return 'saved';

    const [{ count }] = await executor.selectRows<{ count: number }>(
      `SELECT COUNT(*) AS count FROM favourites WHERE ${IS_LIVE}`,
    );
    if (maxCount !== null && count >= maxCount) return 'limitReached';

    const savedAt = toIsoTime(nowMs);
    await writeFavourite(
      executor,
      {
        id,
        routeId: route.id,
        name,
        savedAt,
        lastWalkedAt: null,
        updatedAt: savedAt,
        route,
      },
      'local',
    );
    return 'saved';
  });
}

export function updateFavouriteName(
  database: Database,
  { id, name, nowMs }: { id: string; name: string; nowMs: number },
): Promise<void> {
  return database.runTransaction(async (executor) => {
    const change = { id, nowMs, syncState: 'local' } as const;
    if ((await markChanged(executor, 'favourites', change)) === null) {
      throw new Error(`Favourite ${id} does not exist`);
    }
    await executor.runStatement('UPDATE favourites SET name = ? WHERE id = ?', [
      name,
      id,
    ]);
  });
}

export function updateLastWalkedAt(
  database: Database,
  routeId: string,
  nowMs: number,
): Promise<void> {
  return database.runTransaction(async (executor) => {
    for (const id of await listFavouriteIdsByRoute(executor, routeId)) {
      await markChanged(executor, 'favourites', {
        id,
        nowMs,
        syncState: 'local',
      });
      await executor.runStatement(
        'UPDATE favourites SET last_walked_at_ms = ? WHERE id = ?',
        [nowMs, id],
      );
    }
  });
}

/** Erases the route at once, and keeps the row as a tombstone until the server has it. */
export function markFavouriteDeleted(
  database: Database,
  id: string,
  nowMs: number,
): Promise<void> {
  return database.runTransaction(async (executor) => {
    await markChanged(executor, 'favourites', {
      id,
      nowMs,
      syncState: 'pending_delete',
    });
    await executor.runStatement(
      'DELETE FROM favourite_routes WHERE favourite_id = ?',
      [id],
    );
  });
}

/** Stores the server's version unless the local one is newer. */
export async function mergeServerFavourite(
  executor: SqlExecutor,
  favourite: StoredFavourite,
): Promise<void> {
  const local = await findSyncColumns(executor, 'favourites', favourite.id);
  if (local && local.updated_at_ms > toTimeMs(favourite.updatedAt)) return;
  await writeFavourite(executor, favourite, 'synced');
}
