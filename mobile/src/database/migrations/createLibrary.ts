/**
 * Routes and traces have tables of their own, so that a list reads small rows only.
 * A row in `pending_delete` is a tombstone that the server has not acknowledged yet.
 */
export const CREATE_LIBRARY = `
  CREATE TABLE favourites (
    id TEXT PRIMARY KEY NOT NULL,
    route_id TEXT NOT NULL,
    name TEXT NOT NULL,
    saved_at_ms INTEGER NOT NULL,
    last_walked_at_ms INTEGER,
    distance_km REAL NOT NULL,
    categories_json TEXT NOT NULL,
    outline_json TEXT NOT NULL,
    updated_at_ms INTEGER NOT NULL,
    sync_state TEXT NOT NULL CHECK (sync_state IN ('local', 'synced', 'pending_delete')),
    refusal_code TEXT
  );
  CREATE INDEX favourites_by_saved_at ON favourites (saved_at_ms, id);
  CREATE INDEX favourites_by_route ON favourites (route_id);
  CREATE INDEX favourites_by_sync_state ON favourites (sync_state);

  CREATE TABLE favourite_routes (
    favourite_id TEXT PRIMARY KEY NOT NULL REFERENCES favourites (id) ON DELETE CASCADE,
    route_json TEXT NOT NULL
  );

  CREATE TABLE recordings (
    id TEXT PRIMARY KEY NOT NULL,
    route_id TEXT,
    mode TEXT NOT NULL,
    started_at_ms INTEGER NOT NULL,
    ended_at_ms INTEGER,
    distance_km REAL NOT NULL,
    moving_seconds INTEGER NOT NULL,
    outline_json TEXT,
    is_on_server INTEGER NOT NULL,
    updated_at_ms INTEGER NOT NULL,
    sync_state TEXT NOT NULL CHECK (sync_state IN ('local', 'synced', 'pending_delete')),
    refusal_code TEXT
  );
  CREATE INDEX recordings_by_started_at ON recordings (started_at_ms, id);
  CREATE INDEX recordings_by_sync_state ON recordings (sync_state);

  CREATE TABLE recording_traces (
    recording_id TEXT PRIMARY KEY NOT NULL REFERENCES recordings (id) ON DELETE CASCADE,
    points_json TEXT NOT NULL
  );

  CREATE TABLE notes (
    recording_id TEXT NOT NULL REFERENCES recordings (id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    text TEXT NOT NULL,
    lat REAL,
    lon REAL,
    created_at_ms INTEGER NOT NULL,
    updated_at_ms INTEGER NOT NULL,
    deleted_at_ms INTEGER,
    PRIMARY KEY (recording_id, id)
  );

  CREATE TABLE pull_positions (
    collection TEXT PRIMARY KEY NOT NULL,
    cursor TEXT NOT NULL,
    epoch INTEGER NOT NULL
  );
`;
