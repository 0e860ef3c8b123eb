import type { SqlExecutor } from '../database';
import { IS_LIVE } from './syncRows';

const SQL_NO_LIMIT = -1;

/** Considers only the `editableCount` oldest favourites, or all if it is null. Returns the newest first. */
export async function listFavouriteIdsWithoutDirections(
  executor: SqlExecutor,
  editableCount: number | null,
): Promise<string[]> {
  const rows = await executor.selectRows<{ id: string }>(
    `SELECT id FROM (
       SELECT id, saved_at_ms FROM favourites WHERE ${IS_LIVE}
       ORDER BY is_on_server DESC, saved_at_ms, id LIMIT ?
     ) WHERE id IN (
       SELECT favourite_id FROM favourite_routes
       WHERE json_array_length(route_json, '$.instructions') = 0
     ) ORDER BY saved_at_ms DESC`,
    [editableCount ?? SQL_NO_LIMIT],
  );
  return rows.map((row) => row.id);
}
