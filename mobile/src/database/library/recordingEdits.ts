import type { SqlExecutor } from '../database';
import { markChanged } from './syncRows';
import { isTraceStored } from './traceRepository';

/**
 * Dates and queues an edit of a recording's name or notes, and returns its time.
 * Requires the trace: if the edit supersedes a deletion on another phone, this
 * phone has to upload the trace again.
 */
export async function markRecordingEdited(
  executor: SqlExecutor,
  id: string,
  nowMs: number,
): Promise<number> {
  const change = { id, nowMs, syncState: 'local' } as const;
  const updatedAtMs = await markChanged(executor, 'recordings', change);
  if (updatedAtMs === null || !(await isTraceStored(executor, id))) {
    throw new Error(`Recording ${id} has no local trace`);
  }
  return updatedAtMs;
}
