import type { SqlValue } from 'services/sqlite/sqliteDriver';
import type { Bounds, Geometry } from 'types/geo';
import { computeBounds } from 'utils/geo';
import { computeWalkBounds } from 'utils/history/mainArea';
import {
  addStreets,
  findNewStreets,
  type StreetIndex,
} from 'utils/history/streetIndex';
import { simplifyTrace } from 'utils/history/traceLines';
import { packLine } from 'utils/packedLine';
import type { Database, SqlExecutor } from '../database';
import { listTracePositions } from '../library/traceRepository';
import { listStreetLines, parseLines } from './streetQueries';

/** A statement costs more than a walk does. A batch opens no transaction, so other queries wait for one statement at most. */
const BATCH_SIZE = 10;

/** Runs before each batch. Rejects to cancel; the earlier batches stay stored. */
type CheckCancellation = () => Promise<void>;

interface PendingWalk extends Bounds {
  recording_id: string;
  lines_json: string;
}

function serialiseLines(lines: Geometry[]): string {
  return JSON.stringify(lines.map(packLine));
}

/** Returns the SQL and parameters of a table `batch` with `columnNames` and `rows`. */
function buildBatchTable(
  columnNames: string[],
  rows: SqlValue[][],
): { source: string; parameters: SqlValue[] } {
  const placeholders = `(${columnNames.map(() => '?').join()})`;
  return {
    source: `WITH batch(${columnNames.join()}) AS (VALUES ${rows.map(() => placeholders).join()})`,
    parameters: rows.flat(),
  };
}

async function processInBatches<Item>(
  items: Item[],
  throwIfCancelled: CheckCancellation,
  processBatch: (batch: Item[], startIndex: number) => Promise<void>,
): Promise<void> {
  for (let index = 0; index < items.length; index += BATCH_SIZE) {
    await throwIfCancelled();
    await processBatch(items.slice(index, index + BATCH_SIZE), index);
  }
}

async function writeLines(executor: SqlExecutor, ids: string[]): Promise<void> {
  const traces = await listTracePositions(executor, ids);
  if (traces.length === 0) return;
  const { source, parameters } = buildBatchTable(
    ['id', 'south', 'west', 'north', 'east', 'lines_json'],
    traces.map(({ recordingId, points }) => {
      const lines = simplifyTrace(points).filter((line) => line.length > 1);
      const { south, west, north, east } = computeBounds(lines.flat());
      return [recordingId, south, west, north, east, serialiseLines(lines)];
    }),
  );
  await executor.runStatement(
    `${source} INSERT OR IGNORE INTO walk_lines
     SELECT id, started_at_ms, south, west, north, east, lines_json
     FROM batch JOIN recordings USING (id) JOIN recording_traces ON recording_id = id`,
    parameters,
  );
}

/** Adds the streets to `index`. Stores nothing if one of `walks` is deleted, or `new_streets` has not `expectedCount` rows. */
function writeNewStreets(
  executor: SqlExecutor,
  index: StreetIndex,
  walks: PendingWalk[],
  expectedCount: number,
): Promise<void> {
  const rows: SqlValue[][] = [];
  for (const walk of walks) {
    const { lengthM, lines } = findNewStreets(
      index,
      parseLines(walk.lines_json),
    );
    const linesJson = serialiseLines(lines);
    rows.push([walk.recording_id, lengthM, linesJson]);
    // As stored, so that a resumed run gives the same result.
    addStreets(index, parseLines(linesJson));
  }
  const { source, parameters } = buildBatchTable(
    ['recording_id', 'length_m', 'lines_json'],
    rows,
  );
  return executor.runStatement(
    `${source} INSERT INTO new_streets
     SELECT recording_id, started_at_ms, length_m, batch.lines_json
     FROM batch JOIN walk_lines USING (recording_id)
     WHERE (SELECT COUNT(*) FROM batch JOIN walk_lines USING (recording_id)) = ?
       AND (SELECT COUNT(*) FROM new_streets) = ?`,
    [...parameters, walks.length, expectedCount],
  );
}

/** Stores the simplified lines of each trace that has none, and returns the number of those traces. */
export async function storeMissingLines(
  database: Database,
  throwIfCancelled: CheckCancellation,
): Promise<number> {
  const rows = await database.selectRows<{ recording_id: string }>(
    'SELECT recording_id FROM recording_traces EXCEPT SELECT recording_id FROM walk_lines',
  );
  const ids = rows.map((row) => row.recording_id);
  await processInBatches(ids, throwIfCancelled, (batch) =>
    writeLines(database, batch),
  );
  return rows.length;
}

async function countMeasuredWalks(executor: SqlExecutor): Promise<number> {
  const [row] = await executor.selectRows<{ walk_count: number }>(
    'SELECT COUNT(*) AS walk_count FROM new_streets',
  );
  return row.walk_count;
}

/**
 * Stores the new streets of each walk that has none, oldest first, and returns the number of
 * those walks. Stores no more once a walk that it depends on is deleted.
 */
export async function storeMissingStreets(
  database: Database,
  throwIfCancelled: CheckCancellation,
): Promise<number> {
  const { measuredCount, walks } = await database.runTransaction(
    async (executor) => ({
      measuredCount: await countMeasuredWalks(executor),
      walks: await executor.selectRows<PendingWalk>(
        `SELECT * FROM walk_lines WHERE recording_id NOT IN (SELECT recording_id FROM new_streets)
         ORDER BY started_at_ms, recording_id`,
      ),
    }),
  );
  if (walks.length === 0) return 0;

  const bounds = computeWalkBounds(
    walks
      .filter((walk) => walk.lines_json !== '[]')
      .map((walk) => ({ bounds: walk })),
  );
  const index: StreetIndex = new Map();
  addStreets(index, await listStreetLines(database, bounds));

  await processInBatches(walks, throwIfCancelled, (batch, startIndex) =>
    writeNewStreets(database, index, batch, measuredCount + startIndex),
  );
  return walks.length;
}
