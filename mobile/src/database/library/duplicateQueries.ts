import type { Route } from 'types/domain';
import type { RecordingWithPoints } from 'types/library';
import { computeDistanceM, convertToCoordinate } from 'utils/geo';
import type { SqlExecutor } from '../database';
import { IS_LIVE } from './syncRows';
import { toTimeMs } from './timestamps';

/** An exported walk begins at its first point, which may follow the press of Start by this much. */
const MAX_START_DIFFERENCE_MS = 60_000;
const MAX_LENGTH_DIFFERENCE_KM = 0.05;
const MAX_POINT_DIFFERENCE_M = 1;

/** True if a walk of about the same start time and length is stored. */
export async function isRecordingStored(
  executor: SqlExecutor,
  { startedAt, distanceKm }: RecordingWithPoints,
): Promise<boolean> {
  const rows = await executor.selectRows(
    `SELECT 1 FROM recordings WHERE ${IS_LIVE}
     AND started_at_ms BETWEEN ?1 - ?2 AND ?1 + ?2 AND ABS(distance_km - ?3) <= ?4`,
    [
      toTimeMs(startedAt),
      MAX_START_DIFFERENCE_MS,
      distanceKm,
      MAX_LENGTH_DIFFERENCE_KM,
    ],
  );
  return rows.length > 0;
}

/** True if a favourite has the ID or the line of `route`. */
export async function isRouteStored(
  executor: SqlExecutor,
  route: Route,
): Promise<boolean> {
  const rows = await executor.selectRows<{ route_json: string }>(
    `SELECT route_json FROM favourites JOIN favourite_routes ON favourite_id = id
     WHERE ${IS_LIVE} AND (route_id = ? OR ABS(distance_km - ?) <= ?)`,
    [route.id, route.actualKm, MAX_LENGTH_DIFFERENCE_KM],
  );
  return rows
    .map((row): Route => JSON.parse(row.route_json))
    .some((stored) => stored.id === route.id || hasSameLine(stored, route));
}

function hasSameLine({ geometry }: Route, other: Route): boolean {
  return (
    geometry.length === other.geometry.length &&
    geometry.every(
      (point, index) =>
        computeDistanceM(
          convertToCoordinate(point),
          convertToCoordinate(other.geometry[index]),
        ) <= MAX_POINT_DIFFERENCE_M,
    )
  );
}
