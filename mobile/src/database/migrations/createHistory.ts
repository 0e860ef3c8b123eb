/**
 * Data that this phone derives and never syncs. Each row is deleted with its trace or route.
 * A walk's new streets depend on all earlier walks, so the triggers discard the later rows.
 */
export const CREATE_HISTORY = `
  CREATE TABLE walk_lines (
    recording_id TEXT PRIMARY KEY NOT NULL REFERENCES recording_traces (recording_id) ON DELETE CASCADE,
    started_at_ms INTEGER NOT NULL,
    south REAL NOT NULL,
    west REAL NOT NULL,
    north REAL NOT NULL,
    east REAL NOT NULL,
    lines_json TEXT NOT NULL
  );
  CREATE INDEX walk_lines_by_started_at ON walk_lines (started_at_ms, recording_id);

  CREATE TABLE new_streets (
    recording_id TEXT PRIMARY KEY NOT NULL,
    started_at_ms INTEGER NOT NULL,
    length_m REAL NOT NULL,
    lines_json TEXT NOT NULL
  );
  CREATE INDEX new_streets_by_started_at ON new_streets (started_at_ms, length_m);

  CREATE TRIGGER walk_lines_inserted AFTER INSERT ON walk_lines BEGIN
    DELETE FROM new_streets WHERE started_at_ms >= new.started_at_ms;
  END;
  CREATE TRIGGER walk_lines_deleted AFTER DELETE ON walk_lines BEGIN
    DELETE FROM new_streets WHERE started_at_ms >= old.started_at_ms;
  END;

  CREATE TABLE walk_route_facts (
    recording_id TEXT PRIMARY KEY NOT NULL REFERENCES recording_traces (recording_id) ON DELETE CASCADE,
    facts_json TEXT NOT NULL
  );

  CREATE TABLE backdrops (
    id TEXT PRIMARY KEY NOT NULL,
    recording_id TEXT REFERENCES recording_traces (recording_id) ON DELETE CASCADE,
    favourite_id TEXT REFERENCES favourite_routes (favourite_id) ON DELETE CASCADE,
    bounds_json TEXT NOT NULL,
    backdrop_json TEXT NOT NULL
  );
  CREATE INDEX backdrops_by_recording ON backdrops (recording_id);
  CREATE INDEX backdrops_by_favourite ON backdrops (favourite_id);

  CREATE TRIGGER favourite_outline_changed AFTER UPDATE OF outline_json ON favourites
  WHEN new.outline_json <> old.outline_json BEGIN
    DELETE FROM backdrops WHERE favourite_id = new.id;
  END;
`;
