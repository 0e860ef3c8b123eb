import type { Bounds, Geometry } from 'types/geo';
import type { NewStreets, StreetTotals, WalkLines } from 'types/history';
import { computeBounds } from 'utils/geo';
import {
  addStreets,
  findNewStreets,
  type StreetIndex,
} from 'utils/history/streetIndex';
import { unpackLine, type PackedLine } from 'utils/packedLine';
import type { SqlExecutor } from '../database';
import { IS_LIVE } from '../library/syncRows';

/** Over 30 m of longitude up to latitude 82. */
const BOUNDS_MARGIN_DEGREES = 0.002;

export function parseLines(linesJson: string): Geometry[] {
  const lines: PackedLine[] = JSON.parse(linesJson);
  return lines.map(unpackLine);
}

/** Newest first, without the walks that have no line. A negative `maxCount` returns all. */
export async function listWalkLines(
  executor: SqlExecutor,
  maxCount: number,
): Promise<WalkLines[]> {
  const rows = await executor.selectRows<
    Bounds & { recording_id: string; lines_json: string }
  >(
    `SELECT recording_id, south, west, north, east, lines_json FROM walk_lines
     WHERE lines_json <> '[]' ORDER BY started_at_ms DESC LIMIT ?`,
    [maxCount],
  );
  return rows.map(({ recording_id, lines_json, ...bounds }) => ({
    recordingId: recording_id,
    bounds,
    lines: JSON.parse(lines_json),
  }));
}

/** Totals the walks that started before `endMs`. A trace that the server has lost is not awaited. */
export async function readStreetTotals(
  executor: SqlExecutor,
  endMs = Number.MAX_SAFE_INTEGER,
): Promise<StreetTotals> {
  const [totals] = await executor.selectRows<StreetTotals>(
    `SELECT
       (SELECT TOTAL(length_m) FROM new_streets WHERE started_at_ms < ?) AS lengthM,
       COUNT(*) FILTER (WHERE has_trace) AS pendingCount,
       COUNT(*) FILTER (WHERE NOT has_trace AND is_on_server) AS missingTraceCount
     FROM (
       SELECT is_on_server, id IN (SELECT recording_id FROM recording_traces) AS has_trace
       FROM recordings
       WHERE ${IS_LIVE} AND started_at_ms < ? AND id NOT IN (SELECT recording_id FROM new_streets)
     )`,
    [endMs, endMs],
  );
  return totals;
}

/** Returns the new streets of each measured walk that started before `endMs` and comes near `bounds`. */
export async function listStreetLines(
  executor: SqlExecutor,
  { south, west, north, east }: Bounds,
  endMs = Number.MAX_SAFE_INTEGER,
): Promise<Geometry[]> {
  const rows = await executor.selectRows<{ lines_json: string }>(
    `SELECT new_streets.lines_json FROM new_streets JOIN walk_lines USING (recording_id)
     WHERE new_streets.started_at_ms < ? AND length_m > 0
       AND north >= ? AND east >= ? AND south <= ? AND west <= ?`,
    [
      endMs,
      south - BOUNDS_MARGIN_DEGREES,
      west - BOUNDS_MARGIN_DEGREES,
      north + BOUNDS_MARGIN_DEGREES,
      east + BOUNDS_MARGIN_DEGREES,
    ],
  );
  return rows.flatMap((row) => parseLines(row.lines_json));
}

/** Works for a saved or an unsaved walk. Returns null while an earlier walk is not downloaded or not measured. */
export async function measureNewStreets(
  executor: SqlExecutor,
  lines: Geometry[],
  startedAtMs: number,
): Promise<NewStreets | null> {
  const earlier = await readStreetTotals(executor, startedAtMs);
  if (earlier.pendingCount + earlier.missingTraceCount > 0) return null;
  const bounds = computeBounds(lines.flat());
  const index: StreetIndex = new Map();
  addStreets(index, await listStreetLines(executor, bounds, startedAtMs));
  return findNewStreets(index, lines);
}
