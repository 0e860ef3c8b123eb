import type { RouteFacts } from 'types/history';
import type { SqlExecutor } from '../database';
import { upsertRow } from '../library/upsertRow';

export function writeRouteFacts(
  executor: SqlExecutor,
  recordingId: string,
  facts: RouteFacts,
): Promise<void> {
  return upsertRow(executor, 'walk_route_facts', {
    recording_id: recordingId,
    facts_json: JSON.stringify(facts),
  });
}

/** Returns null unless the walk followed a route on this phone. */
export async function readRouteFacts(
  executor: SqlExecutor,
  recordingId: string,
): Promise<RouteFacts | null> {
  const [row] = await executor.selectRows<{ facts_json: string }>(
    'SELECT facts_json FROM walk_route_facts WHERE recording_id = ?',
    [recordingId],
  );
  return row ? JSON.parse(row.facts_json) : null;
}
