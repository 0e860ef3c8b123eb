export const MIN_DISTANCE_KM = 1;
export const MAX_DISTANCE_KM = 30;
export const DISTANCE_STEP_KM = 0.5;
/** A generated route's length is within this ratio of the requested distance. */
export const MAX_DISTANCE_ERROR_RATIO = 0.1;
export const MAX_STOP_COUNT = 3;
export const FREE_MAX_DISTANCE_KM = 5;
export const FREE_MAX_FAVOURITE_COUNT = 3;
export const MAX_FAVOURITE_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 500;
export const MAX_SEARCH_QUERY_LENGTH = 200;
