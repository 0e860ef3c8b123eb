/**
 * A map lasts while a favourite's or a draft's route has its key. Routes stored before
 * this migration have a null key until the downloader assigns one.
 * `map_json` is the last column, so that reading the others skips its overflow pages.
 */
export const CREATE_OFFLINE_MAPS = `
  CREATE TABLE offline_maps (
    map_key TEXT PRIMARY KEY NOT NULL,
    default_options_json TEXT,
    retry_at_ms INTEGER,
    map_json TEXT,
    CHECK (retry_at_ms IS NOT NULL OR map_json IS NOT NULL)
  );

  ALTER TABLE favourite_routes ADD COLUMN map_key TEXT;
  CREATE INDEX favourite_routes_by_map_key ON favourite_routes (map_key, favourite_id);

  ALTER TABLE walk_draft_routes ADD COLUMN map_key TEXT;

  CREATE TABLE walk_draft_head_backs (
    walk_id TEXT PRIMARY KEY NOT NULL REFERENCES walk_drafts (id) ON DELETE CASCADE,
    head_back_json TEXT NOT NULL
  );
`;
