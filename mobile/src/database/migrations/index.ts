import { CREATE_LIBRARY } from './createLibrary';

/** SQL scripts in order; `PRAGMA user_version` counts those applied. Append only. */
export const MIGRATIONS: readonly string[] = [CREATE_LIBRARY];
