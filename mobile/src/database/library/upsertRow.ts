import type { SqlValue } from 'services/sqlite/sqliteDriver';
import type { SqlExecutor } from '../database';

/**
 * Inserts `row`, or updates the given columns of the row with the same key.
 * Unlike `INSERT OR REPLACE`, this does not cascade a deletion to child tables.
 */
export function upsertRow(
  executor: SqlExecutor,
  table: string,
  row: Record<string, SqlValue>,
): Promise<void> {
  const columns = Object.keys(row);
  const placeholders = columns.map(() => '?');
  const assignments = columns.map((column) => `${column} = excluded.${column}`);
  return executor.runStatement(
    `INSERT INTO ${table} (${columns.join()}) VALUES (${placeholders.join()})
     ON CONFLICT DO UPDATE SET ${assignments.join()}`,
    Object.values(row),
  );
}
