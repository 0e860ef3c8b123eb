import type { Note } from 'types/domain';
import { computeEditTime } from 'utils/serverClock';
import type { Database, SqlExecutor } from '../database';
import { markRecordingEdited } from './recordingEdits';
import { toIsoTime, toTimeMs } from './timestamps';
import { upsertRow } from './upsertRow';

interface NoteRow {
  id: string;
  recording_id: string;
  text: string;
  lat: number | null;
  lon: number | null;
  created_at_ms: number;
  updated_at_ms: number;
  deleted_at_ms: number | null;
}

export interface NoteChange {
  recordingId: string;
  /** An unknown id adds a note without a position. */
  noteId: string;
  /** Null deletes the note. */
  text: string | null;
  nowMs: number;
}

/** Includes tombstones. */
export async function listNotes(
  executor: SqlExecutor,
  recordingId: string,
): Promise<Note[]> {
  const rows = await executor.selectRows<NoteRow>(
    'SELECT * FROM notes WHERE recording_id = ? ORDER BY created_at_ms, id',
    [recordingId],
  );
  return rows.map((row) => ({
    id: row.id,
    recordingId: row.recording_id,
    text: row.text,
    lat: row.lat,
    lon: row.lon,
    createdAt: toIsoTime(row.created_at_ms),
    updatedAt: toIsoTime(row.updated_at_ms),
    deletedAt: toIsoTime(row.deleted_at_ms),
  }));
}

export function writeNote(executor: SqlExecutor, note: Note): Promise<void> {
  return upsertRow(executor, 'notes', {
    id: note.id,
    recording_id: note.recordingId,
    text: note.text,
    lat: note.lat,
    lon: note.lon,
    created_at_ms: toTimeMs(note.createdAt),
    updated_at_ms: toTimeMs(note.updatedAt),
    deleted_at_ms: toTimeMs(note.deletedAt),
  } satisfies NoteRow);
}

export function applyNoteChange(
  database: Database,
  { recordingId, noteId, text, nowMs }: NoteChange,
): Promise<void> {
  return database.runTransaction(async (executor) => {
    const updatedAtMs = await markRecordingEdited(executor, recordingId, nowMs);
    const notes = await listNotes(executor, recordingId);
    const previous = notes.find((note) => note.id === noteId);
    const position = text === null ? undefined : previous;
    await writeNote(executor, {
      id: noteId,
      recordingId,
      text: text ?? '',
      lat: position?.lat ?? null,
      lon: position?.lon ?? null,
      createdAt: previous?.createdAt ?? toIsoTime(nowMs),
      updatedAt: toIsoTime(
        computeEditTime(updatedAtMs, previous && toTimeMs(previous.updatedAt)),
      ),
      deletedAt: text === null ? toIsoTime(nowMs) : null,
    });
  });
}

/** Keeps the newest version of each note, and returns whether the server lacks any of them. */
export async function mergeServerNotes(
  executor: SqlExecutor,
  recordingId: string,
  serverNotes: Note[],
): Promise<boolean> {
  const localNotes = await listNotes(executor, recordingId);
  const newerNotesById = new Map(localNotes.map((note) => [note.id, note]));
  for (const note of serverNotes) {
    const local = newerNotesById.get(note.id);
    if (!local || toTimeMs(local.updatedAt) <= toTimeMs(note.updatedAt)) {
      newerNotesById.delete(note.id);
      await writeNote(executor, note);
    }
  }
  return newerNotesById.size > 0;
}
