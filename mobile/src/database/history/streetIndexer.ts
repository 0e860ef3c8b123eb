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

/** Lets other work run between two walks. Rejects to cancel; the walks done so far stay stored. */
type YieldControl = () => Promise<void>;

interface PendingWalk extends Bounds {
  recording_id: string;
  lines_json: string;
}

function serialiseLines(lines: Geometry[]): string {
  return JSON.stringify(lines.map(packLine));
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
  yieldControl: YieldControl,
): Promise<number> {
  const rows = await database.selectRows<{ recording_id: string }>(
    'SELECT recording_id FROM recording_traces EXCEPT SELECT recording_id FROM walk_lines',
  );
  for (const row of rows) {
    await yieldControl();
    await database.runTransaction((executor) =>
      writeLines(executor, row.recording_id),
    );
  }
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
 * those walks. Stops early if a walk that it depends on is deleted meanwhile.
 */
export async function storeMissingStreets(
  database: Database,
  yieldControl: YieldControl,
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

  for (const [walkIndex, walk] of walks.entries()) {
    await yieldControl();
    const expectedCount = measuredCount + walkIndex;
    const { lengthM, lines } = findNewStreets(
      index,
      parseLines(walk.lines_json),
    );
    const linesJson = serialiseLines(lines);
    const insertedRows = await database.selectRows(
      `INSERT INTO new_streets SELECT recording_id, started_at_ms, ?, ? FROM walk_lines
       WHERE recording_id = ? AND (SELECT COUNT(*) FROM new_streets) = ? RETURNING 1`,
      [lengthM, linesJson, walk.recording_id, expectedCount],
    );
    if (insertedRows.length === 0) break;
    // As stored, so that a resumed run gives the same result.
    addStreets(index, parseLines(linesJson));
  }
  return walks.length;
}
