import type { Route } from 'types/domain';
import type { StoredFavourite } from 'types/library';
import { createUniqueName } from 'utils/route/uniqueName';
import { getTraceWalkedAtMs } from 'utils/routeFromTrace';
import { computeEditTime } from 'utils/serverClock';
import type { Database, SqlExecutor } from '../database';
import { convertToServerTime } from './editTimes';
import {
  findFavouriteRecord,
  writeFavourite,
  type FavouriteRow,
} from './favouriteRows';
import { IS_LIVE, markChanged } from './syncRows';
import { isLater, toIsoTime, toTimeMs } from './timestamps';

export type SaveResult = 'saved' | 'limitReached';

/** Everything that `insertDeletedFavourite` needs to undo a deletion. */
export interface DeletedFavourite {
  row: FavouriteRow;
  route: Route;
  deletedAtMs: number;
}

export async function findFavourite(
  executor: SqlExecutor,
  id: string,
): Promise<StoredFavourite | null> {
  const record = await findFavouriteRecord(executor, id);
  if (!record?.route) return null;
  const { row, route } = record;
  return {
    id: row.id,
    routeId: row.route_id,
    name: row.name,
    savedAt: toIsoTime(row.saved_at_ms),
    lastWalkedAt: toIsoTime(row.last_walked_at_ms),
    updatedAt: toIsoTime(row.updated_at_ms),
    routeUpdatedAt: toIsoTime(row.route_updated_at_ms),
    route,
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

async function listFavouriteNames(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.selectRows<{ name: string }>(
    `SELECT name FROM favourites WHERE ${IS_LIVE}`,
  );
  return rows.map((row) => row.name);
}

async function findLastWalkedAtMs(
  executor: SqlExecutor,
  route: Route,
): Promise<number | null> {
  const [row] = await executor.selectRows<{ walked_at_ms: number | null }>(
    `SELECT MAX(IFNULL(ended_at_ms, started_at_ms)) AS walked_at_ms
     FROM recordings WHERE route_id = ? AND distance_km > 0 AND ${IS_LIVE}`,
    [route.id],
  );
  return row.walked_at_ms ?? getTraceWalkedAtMs(route);
}

async function isLimitReached(
  executor: SqlExecutor,
  maxCount: number | null,
): Promise<boolean> {
  const [{ count }] = await executor.selectRows<{ count: number }>(
    `SELECT COUNT(*) AS count FROM favourites WHERE ${IS_LIVE}`,
  );
  return maxCount !== null && count >= maxCount;
}

/**
 * Saving a route that is a favourite already changes nothing. A `name` that another
 * favourite has gains a number. `maxCount` is null for no limit.
 */
export function insertFavourite(
  database: Database,
  input: { id: string; route: Route; name: string; nowMs: number },
  maxCount: number | null,
): Promise<SaveResult> {
  const { id, route, name, nowMs } = input;
  return database.runTransaction(async (executor) => {
    const existingIds = await listFavouriteIdsByRoute(executor, route.id);
    if (existingIds.length > 0) return 'saved';
    if (await isLimitReached(executor, maxCount)) return 'limitReached';

    const savedAtMs = await convertToServerTime(executor, nowMs);
    await writeFavourite(
      executor,
      {
        id,
        name: createUniqueName(name, await listFavouriteNames(executor)),
        saved_at_ms: savedAtMs,
        last_walked_at_ms: await findLastWalkedAtMs(executor, route),
        // With a time, the route replaces the server's copy, which may have the other direction.
        route_updated_at_ms: savedAtMs,
        updated_at_ms: savedAtMs,
        base_updated_at_ms: 0,
        sync_state: 'local',
        refusal_code: null,
        is_on_server: 0,
      },
      route,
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

/** Keeps the later time. A walk is no edit, so `updatedAt` stays. */
export function updateLastWalkedAt(
  executor: SqlExecutor,
  routeId: string,
  walkedAtMs: number,
): Promise<void> {
  return executor.runStatement(
    `UPDATE favourites SET last_walked_at_ms = ?1, sync_state = 'local'
     WHERE route_id = ?2 AND ${IS_LIVE} AND IFNULL(last_walked_at_ms, 0) < ?1`,
    [walkedAtMs, routeId],
  );
}

/** A replacement is no edit, so `updatedAt` stays. Has no effect on a deleted favourite. */
export function updateFavouriteRoute(
  database: Database,
  { id, route, nowMs }: { id: string; route: Route; nowMs: number },
): Promise<void> {
  return database.runTransaction(async (executor) => {
    const record = await findFavouriteRecord(executor, id);
    if (!record?.route) return;
    const routeUpdatedAtMs = computeEditTime(
      await convertToServerTime(executor, nowMs),
      record.row.route_updated_at_ms ?? 0,
    );
    await writeFavourite(
      executor,
      {
        ...record.row,
        route_updated_at_ms: routeUpdatedAtMs,
        sync_state: 'local',
        refusal_code: null,
      },
      route,
    );
  });
}

/**
 * Erases the route at once, and keeps the row as a tombstone until the server
 * has it. Returns null if the favourite is deleted already.
 */
export function markFavouriteDeleted(
  database: Database,
  id: string,
  nowMs: number,
): Promise<DeletedFavourite | null> {
  return database.runTransaction(async (executor) => {
    const record = await findFavouriteRecord(executor, id);
    const change = { id, nowMs, syncState: 'pending_delete' } as const;
    const deletedAtMs = await markChanged(executor, 'favourites', change);
    if (!record?.route || deletedAtMs === null) return null;
    await executor.runStatement(
      'DELETE FROM favourite_routes WHERE favourite_id = ?',
      [id],
    );
    return { row: record.row, route: record.route, deletedAtMs };
  });
}

/** Undoes a deletion, whether or not the server has it. Has no effect on a live favourite. */
export function insertDeletedFavourite(
  database: Database,
  { row, route, deletedAtMs, nowMs }: DeletedFavourite & { nowMs: number },
  maxCount: number | null,
): Promise<SaveResult> {
  return database.runTransaction(async (executor) => {
    if (await findFavourite(executor, row.id)) return 'saved';
    if (await isLimitReached(executor, maxCount)) return 'limitReached';

    const serverNowMs = await convertToServerTime(executor, nowMs);
    await writeFavourite(
      executor,
      {
        ...row,
        updated_at_ms: computeEditTime(serverNowMs, deletedAtMs),
        // The earliest time that a clock correction can have given the tombstone.
        base_updated_at_ms: row.base_updated_at_ms + 1,
        sync_state: 'local',
        refusal_code: null,
      },
      route,
    );
    return 'saved';
  });
}

/** Keeps the newer name, route and walk. The row becomes `synced` only if the server has all three. */
export async function mergeServerFavourite(
  executor: SqlExecutor,
  favourite: StoredFavourite,
): Promise<void> {
  const serverUpdatedAtMs = toTimeMs(favourite.updatedAt);
  const merged = {
    name: favourite.name,
    updated_at_ms: serverUpdatedAtMs,
    last_walked_at_ms: toTimeMs(favourite.lastWalkedAt),
    route_updated_at_ms: toTimeMs(favourite.routeUpdatedAt),
  };
  let { route } = favourite;
  let hasLocalChanges = false;

  const local = await findFavouriteRecord(executor, favourite.id);
  if (local && local.row.updated_at_ms > serverUpdatedAtMs) {
    if (local.row.sync_state === 'pending_delete') return;
    merged.name = local.row.name;
    merged.updated_at_ms = local.row.updated_at_ms;
    hasLocalChanges = true;
  }
  if (local && isLater(local.row.last_walked_at_ms, merged.last_walked_at_ms)) {
    merged.last_walked_at_ms = local.row.last_walked_at_ms;
    hasLocalChanges = true;
  }
  if (
    local?.route &&
    isLater(local.row.route_updated_at_ms, merged.route_updated_at_ms)
  ) {
    route = local.route;
    merged.route_updated_at_ms = local.row.route_updated_at_ms;
    hasLocalChanges = true;
  }

  await writeFavourite(
    executor,
    {
      ...merged,
      id: favourite.id,
      saved_at_ms: toTimeMs(favourite.savedAt),
      base_updated_at_ms: serverUpdatedAtMs,
      sync_state: hasLocalChanges ? 'local' : 'synced',
      refusal_code: null,
      is_on_server: 1,
    },
    route,
  );
}
