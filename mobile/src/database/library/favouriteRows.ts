import type { Route } from 'types/domain';
import { computeOfflineMapKey } from 'utils/offlineMapKey';
import { buildOutline } from 'utils/routeOutline';
import type { SqlExecutor } from '../database';
import type { SyncColumns } from './syncRows';
import { upsertRow } from './upsertRow';

/** The columns that lists read in place of the route. */
interface RouteColumns {
  route_id: string;
  distance_km: number;
  categories_json: string;
  outline_json: string;
}

export interface FavouriteRow extends SyncColumns, RouteColumns {
  name: string;
  saved_at_ms: number;
  last_walked_at_ms: number | null;
  /** The time of the save or of the last replacement. Null if app version 1.0 saved the route. */
  route_updated_at_ms: number | null;
}

export interface FavouriteRecord {
  row: FavouriteRow;
  /** Null while the row awaits deletion. */
  route: Route | null;
}

export async function findFavouriteRecord(
  executor: SqlExecutor,
  id: string,
): Promise<FavouriteRecord | null> {
  const [joinedRow] = await executor.selectRows<
    FavouriteRow & { route_json: string | null }
  >(
    `SELECT favourites.*, route_json FROM favourites
     LEFT JOIN favourite_routes ON favourite_id = id WHERE id = ?`,
    [id],
  );
  if (!joinedRow) return null;
  const { route_json: routeJson, ...row } = joinedRow;
  return { row, route: routeJson === null ? null : JSON.parse(routeJson) };
}

export async function writeFavourite(
  executor: SqlExecutor,
  row: Omit<FavouriteRow, keyof RouteColumns>,
  route: Route,
): Promise<void> {
  const visitedCategories = new Set(
    route.waypoints.map((waypoint) => waypoint.category),
  );
  visitedCategories.delete('neutral');
  await upsertRow(executor, 'favourites', {
    ...row,
    route_id: route.id,
    distance_km: route.actualKm,
    categories_json: JSON.stringify([...visitedCategories]),
    outline_json: JSON.stringify(buildOutline([route.geometry])),
  } satisfies FavouriteRow);
  await upsertRow(executor, 'favourite_routes', {
    favourite_id: row.id,
    route_json: JSON.stringify(route),
    map_key: computeOfflineMapKey(route),
  });
}
