import type { Database, SqlExecutor } from 'database/database';
import type { TracePoint } from 'tracking/traceStep';
import type { Note, Route } from 'types/domain';
import { computeOfflineMapKey } from 'utils/offlineMapKey';

/** A walk that has not been saved or discarded. Points and notes are append-only. */
export interface WalkDraft<HeadBack = unknown> {
  id: string;
  route: Route | null;
  /** Written only when its identity changes, as is `route`. */
  headBack: HeadBack | null;
  checkpointJson: string;
  points: TracePoint[];
  notes: Note[];
}

/** How much of a draft the database holds. */
export interface StoredExtent {
  route: Route | null;
  headBack: unknown;
  pointCount: number;
  noteCount: number;
}

const EMPTY_EXTENT: StoredExtent = {
  route: null,
  headBack: null,
  pointCount: 0,
  noteCount: 0,
};

export function getStoredExtent({
  route,
  headBack,
  points,
  notes,
}: Omit<WalkDraft, 'checkpointJson'>): StoredExtent {
  return {
    route,
    headBack,
    pointCount: points.length,
    noteCount: notes.length,
  };
}

async function appendRows(
  executor: SqlExecutor,
  { id, points, notes }: WalkDraft,
  from: StoredExtent,
): Promise<void> {
  for (let index = from.pointCount; index < points.length; index += 1) {
    const { lat, lon, timestampMs, speedMps, accuracyM, segmentIndex } =
      points[index];
    await executor.runStatement(
      `INSERT INTO walk_draft_points
         (walk_id, point_index, lat, lon, timestamp_ms, speed_mps, accuracy_m, segment_index)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
      [id, index, lat, lon, timestampMs, speedMps, accuracyM, segmentIndex],
    );
  }
  for (let index = from.noteCount; index < notes.length; index += 1) {
    await executor.runStatement(
      'INSERT INTO walk_draft_notes (walk_id, note_index, note_json) VALUES (?, ?, ?)',
      [id, index, JSON.stringify(notes[index])],
    );
  }
}

function writeHeadBack(
  executor: SqlExecutor,
  { id, headBack }: WalkDraft,
): Promise<void> {
  return headBack
    ? executor.runStatement(
        'INSERT OR REPLACE INTO walk_draft_head_backs (walk_id, head_back_json) VALUES (?, ?)',
        [id, JSON.stringify(headBack)],
      )
    : executor.runStatement(
        'DELETE FROM walk_draft_head_backs WHERE walk_id = ?',
        [id],
      );
}

/** Replaces the checkpoint and writes what `storedExtent` lacks, atomically. */
export function writeDraft(
  database: Database,
  draft: WalkDraft,
  storedExtent = EMPTY_EXTENT,
): Promise<void> {
  return database.runTransaction(async (executor) => {
    await executor.runStatement(
      `INSERT INTO walk_drafts (id, tracker_json) VALUES (?, ?)
       ON CONFLICT (id) DO UPDATE SET tracker_json = excluded.tracker_json`,
      [draft.id, draft.checkpointJson],
    );
    if (draft.route && draft.route !== storedExtent.route) {
      await executor.runStatement(
        'INSERT OR REPLACE INTO walk_draft_routes (walk_id, route_json, map_key) VALUES (?, ?, ?)',
        [
          draft.id,
          JSON.stringify(draft.route),
          computeOfflineMapKey(draft.route),
        ],
      );
    }
    if (draft.headBack !== storedExtent.headBack) {
      await writeHeadBack(executor, draft);
    }
    await appendRows(executor, draft, storedExtent);
  });
}

interface DraftRow {
  id: string;
  tracker_json: string;
  route_json: string | null;
  head_back_json: string | null;
}

async function readDraft<HeadBack>(
  database: Database,
  row: DraftRow,
): Promise<WalkDraft<HeadBack>> {
  const points = await database.selectRows<TracePoint>(
    `SELECT lat, lon, timestamp_ms AS timestampMs, speed_mps AS speedMps,
            accuracy_m AS accuracyM, segment_index AS segmentIndex
     FROM walk_draft_points WHERE walk_id = ? ORDER BY point_index`,
    [row.id],
  );
  const noteRows = await database.selectRows<{ note_json: string }>(
    'SELECT note_json FROM walk_draft_notes WHERE walk_id = ? ORDER BY note_index',
    [row.id],
  );
  return {
    id: row.id,
    route: row.route_json === null ? null : JSON.parse(row.route_json),
    headBack:
      row.head_back_json === null ? null : JSON.parse(row.head_back_json),
    checkpointJson: row.tracker_json,
    points,
    notes: noteRows.map((noteRow) => JSON.parse(noteRow.note_json)),
  };
}

/** Returns the drafts oldest first. */
export async function readDrafts<HeadBack>(
  database: Database,
): Promise<WalkDraft<HeadBack>[]> {
  const rows = await database.selectRows<DraftRow>(
    `SELECT id, tracker_json, route_json, head_back_json FROM walk_drafts
     LEFT JOIN walk_draft_routes AS routes ON routes.walk_id = id
     LEFT JOIN walk_draft_head_backs AS head_backs ON head_backs.walk_id = id
     ORDER BY walk_drafts.rowid`,
  );
  return Promise.all(rows.map((row) => readDraft<HeadBack>(database, row)));
}

export function deleteDraft(database: Database, id: string): Promise<void> {
  return database.runStatement('DELETE FROM walk_drafts WHERE id = ?', [id]);
}
