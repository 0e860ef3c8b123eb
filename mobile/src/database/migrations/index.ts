import { ADD_FIELD_TIMES } from './addFieldTimes';
import { CREATE_HISTORY } from './createHistory';
import { CREATE_LIBRARY } from './createLibrary';
import { CREATE_OFFLINE_MAPS } from './createOfflineMaps';
import { CREATE_WALK_DRAFTS } from './createWalkDrafts';
import { INDEX_ROUTES_WITHOUT_DIRECTIONS } from './indexRoutesWithoutDirections';

/** SQL scripts in order; `PRAGMA user_version` counts those applied. Append only. */
export const MIGRATIONS: readonly string[] = [
  CREATE_LIBRARY,
  CREATE_WALK_DRAFTS,
  ADD_FIELD_TIMES,
  CREATE_HISTORY,
  CREATE_OFFLINE_MAPS,
  INDEX_ROUTES_WITHOUT_DIRECTIONS,
];
