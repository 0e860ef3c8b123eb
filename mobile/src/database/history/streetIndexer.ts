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
import { findTracePositions } from '../library/traceRepository';
import { listStreetLines, parseLines } from './streetQueries';

/** A commit costs more than a walk does, and other queries wait for a whole batch. */
const BATCH_SIZE = 20;

/** Runs before each batch. Rejects to cancel; the earlier batches stay stored. */
type CheckCancellation = () => Promise<void>;

interface PendingWalk extends Bounds {
  recording_id: string;
  lines_json: string;
}

function serialiseLines(lines: Geometry[]): string {
  return JSON.stringify(lines.map(packLine));
}

async function writeInBatches<Item>(
  database: Database,
  items: Item[],
  throwIfCancelled: CheckCancellation,
  writeItem: (
    executor: SqlExecutor,
    item: Item,
    index: number,
  ) => Promise<void>,
): Promise<void> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    await throwIfCancelled();
    const batch = items.slice(start, start + BATCH_SIZE);
    await database.runTransaction(async (executor) => {
      for (const [offset, item] of batch.entries()) {
        await writeItem(executor, item, start + offset);
      }
    });
  }
}

async function writeLines(executor: SqlExecutor, id: string): Promise<void> {
  const points = await findTracePositions(executor, id);
  if (!points) return;
  const lines = simplifyTrace(points).filter((line) => line.length > 1);
  const { south, west, north, east } = computeBounds(lines.flat());
  await executor.runStatement(
    `INSERT OR IGNORE INTO walk_lines
     SELECT id, started_at_ms, ?, ?, ?, ?, ? FROM recordings WHERE id = ?`,
    [south, west, north, east, serialiseLines(lines), id],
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
  await writeInBatches(database, rows, throwIfCancelled, (executor, row) =>
    writeLines(executor, row.recording_id),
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

  await writeInBatches(
    database,
    walks,
    throwIfCancelled,
    async (executor, walk, walkIndex) => {
      const expectedCount = measuredCount + walkIndex;
      const { lengthM, lines } = findNewStreets(
        index,
        parseLines(walk.lines_json),
      );
      const linesJson = serialiseLines(lines);
      await executor.runStatement(
        `INSERT INTO new_streets SELECT recording_id, started_at_ms, ?, ? FROM walk_lines
       WHERE recording_id = ? AND (SELECT COUNT(*) FROM new_streets) = ?`,
        [lengthM, linesJson, walk.recording_id, expectedCount],
      );
      // As stored, so that a resumed run gives the same result.
      addStreets(index, parseLines(linesJson));
    },
  );
  return walks.length;
}
