import type { SqlExecutor } from 'database/database';
import { upsertRow } from 'database/library/upsertRow';
import type { Route } from 'types/domain';
import { computeOfflineMapKey } from 'utils/offlineMapKey';

const OWNER_TABLES = ['walk_draft_routes', 'favourite_routes'] as const;

/** A walk's map is needed first. Short routes precede long ones, which a slow link may never complete. */
const OWNERS = `
  SELECT map_key, 0 AS priority FROM walk_draft_routes
  UNION ALL
  SELECT map_key, distance_km FROM favourite_routes JOIN favourites ON id = favourite_id`;

export interface OfflineMapRow {
  map_key: string;
  /** The user's options at the download. Null for a route with its own options. */
  default_options_json: string | null;
  /** Null after a successful download; otherwise the time of the next attempt. */
  retry_at_ms: number | null;
  /** Omitted after a failed download, which keeps any stored map. */
  map_json?: string;
}

export async function assignMissingKeys(executor: SqlExecutor): Promise<void> {
  for (const table of OWNER_TABLES) {
    const rows = await executor.selectRows<{ id: number; route_json: string }>(
      `SELECT rowid AS id, route_json FROM ${table} WHERE map_key IS NULL`,
    );
    for (const row of rows) {
      await executor.runStatement(
        `UPDATE ${table} SET map_key = ? WHERE rowid = ? AND map_key IS NULL`,
        [computeOfflineMapKey(JSON.parse(row.route_json)), row.id],
      );
    }
  }
}

export function deleteUnownedMaps(executor: SqlExecutor): Promise<void> {
  return executor.runStatement(
    `DELETE FROM offline_maps WHERE NOT EXISTS (
       SELECT 1 FROM (${OWNERS}) AS owners WHERE owners.map_key = offline_maps.map_key
     )`,
  );
}

/** Returns the next route whose map is missing, due for a retry, or built with other default options. */
export async function findRouteToDownload(
  executor: SqlExecutor,
  defaultOptionsJson: string,
  nowMs: number,
): Promise<{ key: string; route: Route } | null> {
  const [row] = await executor.selectRows<{ key: string; route_json: string }>(
    `WITH next_owner AS (
       SELECT owners.map_key FROM (${OWNERS}) AS owners
       LEFT JOIN offline_maps AS maps ON maps.map_key = owners.map_key
       WHERE maps.map_key IS NULL OR retry_at_ms <= ? OR default_options_json <> ?
       ORDER BY priority LIMIT 1
     )
     SELECT map_key AS key, route_json FROM walk_draft_routes JOIN next_owner USING (map_key)
     UNION ALL
     SELECT map_key, route_json FROM favourite_routes JOIN next_owner USING (map_key)
     LIMIT 1`,
    [nowMs, defaultOptionsJson],
  );
  return row ? { key: row.key, route: JSON.parse(row.route_json) } : null;
}

export function writeOfflineMap(
  executor: SqlExecutor,
  row: OfflineMapRow,
): Promise<void> {
  return upsertRow(executor, 'offline_maps', { ...row });
}

export async function findMapJson(
  executor: SqlExecutor,
  key: string,
): Promise<string | null> {
  const [row] = await executor.selectRows<{ map_json: string | null }>(
    'SELECT map_json FROM offline_maps WHERE map_key = ?',
    [key],
  );
  return row?.map_json ?? null;
}

export function deleteOfflineMap(
  executor: SqlExecutor,
  key: string,
): Promise<void> {
  return executor.runStatement('DELETE FROM offline_maps WHERE map_key = ?', [
    key,
  ]);
}

export interface StoredMaps {
  keys: string[];
  /** The favourites whose map is among them. */
  favouriteIds: string[];
}

export async function listStoredMaps(
  executor: SqlExecutor,
): Promise<StoredMaps> {
  // `typeof` reads only the record's header, not the map.
  const rows = await executor.selectRows<{
    map_key: string;
    favourite_id: string | null;
  }>(
    `SELECT map_key, favourite_id FROM offline_maps
     LEFT JOIN favourite_routes USING (map_key) WHERE typeof(map_json) = 'text'`,
  );
  return {
    keys: rows.map((row) => row.map_key),
    favouriteIds: rows.flatMap((row) => row.favourite_id ?? []),
  };
}
