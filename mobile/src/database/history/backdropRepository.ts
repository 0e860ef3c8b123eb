import type { Bounds, Geometry } from 'types/geo';
import type { Backdrop, BackdropOwner } from 'types/history';
import { convertToLatLon } from 'utils/geo';
import type { SqlExecutor } from '../database';
import { findFavouriteRecord } from '../library/favouriteRows';
import { listTracePositions } from '../library/traceRepository';
import { upsertRow } from '../library/upsertRow';

/** There is one overview, so each replaces the last. */
function getRowId({ type, id }: BackdropOwner): string {
  return type === 'overview' ? type : `${type}/${id}`;
}

/** A column for a query on the owner's table: the JSON of its thumbnail's backdrop, or null. */
export function buildBackdropColumn(type: 'recording' | 'favourite'): string {
  return `(SELECT backdrop_json FROM backdrops WHERE backdrops.id = '${type}/' || ${type}s.id) AS backdrop_json`;
}

/** The points of the owner's thumbnail; empty if the owner is deleted or its trace is missing. */
export async function listOwnerPoints(
  executor: SqlExecutor,
  { type, id }: BackdropOwner,
): Promise<Geometry> {
  if (type === 'favourite') {
    return (await findFavouriteRecord(executor, id))?.route?.geometry ?? [];
  }
  const traces = await listTracePositions(executor, [id]);
  return traces.at(0)?.points.map(convertToLatLon) ?? [];
}

export async function findBackdrop(
  executor: SqlExecutor,
  owner: BackdropOwner,
  bounds: Bounds,
): Promise<Backdrop | null> {
  const [row] = await executor.selectRows<{ backdrop_json: string }>(
    'SELECT backdrop_json FROM backdrops WHERE id = ? AND bounds_json = ?',
    [getRowId(owner), JSON.stringify(bounds)],
  );
  return row ? JSON.parse(row.backdrop_json) : null;
}

/** Rejects if the owner has been deleted. */
export function writeBackdrop(
  executor: SqlExecutor,
  owner: BackdropOwner,
  bounds: Bounds,
  backdrop: Backdrop,
): Promise<void> {
  return upsertRow(executor, 'backdrops', {
    id: getRowId(owner),
    [owner.type === 'favourite' ? 'favourite_id' : 'recording_id']: owner.id,
    bounds_json: JSON.stringify(bounds),
    backdrop_json: JSON.stringify(backdrop),
  });
}
