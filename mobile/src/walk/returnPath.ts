import {
  getCoordinateAt,
  matchToLine,
  type MeasuredLine,
} from 'tracking/measuredLine';
import type { Coordinate, Geometry } from 'types/geo';
import type { MapReturnPath } from 'types/map';
import { convertToLatLon } from 'utils/geo';

/** The result of "Return to route". It lasts until the walker is back on the route. */
export interface ReturnPath {
  /** Null when no path was available. A direct line from the current position replaces it. */
  geometry: Geometry | null;
}

export interface ReturnPathRequest {
  position: Coordinate;
  /** The active line, in the direction of travel. */
  geometry: Geometry;
}

export function resolveReturnPath(
  { geometry }: ReturnPath,
  line: MeasuredLine,
  position: Coordinate,
): MapReturnPath {
  if (geometry) return { geometry, isDirect: false };
  const offsetM = matchToLine(line, position)?.offsetM ?? 0;
  return {
    geometry: [position, getCoordinateAt(line, offsetM)].map(convertToLatLon),
    isDirect: true,
  };
}
