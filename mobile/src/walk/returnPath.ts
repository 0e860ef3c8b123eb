import { createMeasuredLine, matchToLine } from 'tracking/measuredLine';
import type { TrackerStatus, WayBack } from 'tracking/trackerStatus';
import type { Coordinate, Geometry } from 'types/geo';
import type { MapReturnPath } from 'types/map';
import { convertToCoordinate, convertToLatLon } from 'utils/geo';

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

/** Returns the part of the path that is left from `position`, with the distance to reach it. */
export function measureWayBack(
  geometry: Geometry,
  position: Coordinate,
): WayBack {
  const line = createMeasuredLine(geometry);
  const { offsetM = 0, distanceM = 0 } = matchToLine(line, position) ?? {};
  return {
    end: convertToCoordinate(geometry[geometry.length - 1]),
    lengthM: distanceM + line.lengthM - offsetM,
  };
}

export function resolveReturnPath(
  { geometry }: ReturnPath,
  { position, route }: TrackerStatus,
): MapReturnPath | null {
  if (geometry) return { geometry, isDirect: false };
  if (!position || !route?.rejoin) return null;
  return {
    geometry: [position, route.rejoin.position].map(convertToLatLon),
    isDirect: true,
  };
}
