/** SQL scripts in order; `PRAGMA user_version` counts those applied. Append only. */
export const MIGRATIONS: readonly string[] = [];
