import { containsAllTerms, splitSearchTerms } from 'utils/searchText';
import { getWalkTitle } from 'utils/walk/recordingText';
import type { SqlExecutor } from '../database';
import { IS_LIVE } from './syncRows';

// SQLite folds the case of ASCII letters only, so these functions match in TypeScript.

export async function searchFavouriteIds(
  executor: SqlExecutor,
  searchText: string,
): Promise<string[]> {
  const terms = splitSearchTerms(searchText);
  const rows = await executor.selectRows<{ id: string; name: string }>(
    `SELECT id, name FROM favourites WHERE ${IS_LIVE}`,
  );
  return rows
    .filter(({ name }) => containsAllTerms(name, terms))
    .map(({ id }) => id);
}

/** Maps the id of each walk whose title and notes hold every term to its first note with a term, or to null. */
export async function searchRecordings(
  executor: SqlExecutor,
  searchText: string,
): Promise<Map<string, string | null>> {
  const terms = splitSearchTerms(searchText);
  const rows = await executor.selectRows<{
    id: string;
    name: string | null;
    started_at_ms: number;
    notes_json: string;
  }>(
    `SELECT id, name, started_at_ms, (
       SELECT json_group_array(text) FROM notes
       WHERE recording_id = recordings.id AND deleted_at_ms IS NULL
     ) AS notes_json
     FROM recordings WHERE ${IS_LIVE}`,
  );
  const notesById = new Map<string, string | null>();
  for (const row of rows) {
    const notes: string[] = JSON.parse(row.notes_json);
    const title = getWalkTitle({
      name: row.name,
      startedAt: row.started_at_ms,
    });
    if (!containsAllTerms([title, ...notes].join('\n'), terms)) continue;
    const matchingNote = notes.find((note) =>
      terms.some((term) => containsAllTerms(note, [term])),
    );
    notesById.set(row.id, matchingNote ?? null);
  }
  return notesById;
}
