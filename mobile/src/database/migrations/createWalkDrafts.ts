/**
 * A walk stays in these tables from its start until it is saved or discarded.
 * The route has its own table, since each checkpoint rewrites the whole draft row.
 */
export const CREATE_WALK_DRAFTS = `
  CREATE TABLE walk_drafts (
    id TEXT PRIMARY KEY NOT NULL,
    tracker_json TEXT NOT NULL
  );

  CREATE TABLE walk_draft_routes (
    walk_id TEXT PRIMARY KEY NOT NULL REFERENCES walk_drafts (id) ON DELETE CASCADE,
    route_json TEXT NOT NULL
  );

  CREATE TABLE walk_draft_points (
    walk_id TEXT NOT NULL REFERENCES walk_drafts (id) ON DELETE CASCADE,
    point_index INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    timestamp_ms INTEGER NOT NULL,
    speed_mps REAL NOT NULL,
    accuracy_m REAL,
    segment_index INTEGER NOT NULL,
    PRIMARY KEY (walk_id, point_index)
  ) WITHOUT ROWID;

  CREATE TABLE walk_draft_notes (
    walk_id TEXT NOT NULL REFERENCES walk_drafts (id) ON DELETE CASCADE,
    note_index INTEGER NOT NULL,
    note_json TEXT NOT NULL,
    PRIMARY KEY (walk_id, note_index)
  );
`;
