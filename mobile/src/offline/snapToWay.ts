import {
  createMeasuredLine,
  matchToLine,
  type LineMatch,
  type MeasuredLine,
} from 'tracking/measuredLine';
import type { Coordinate } from 'types/geo';
import { METRES_PER_DEGREE } from 'utils/geo';
import { getWayGeometry, NO_PATH, type SavedMap } from './savedMap';

/** A position that is further than the last radius from every way is outside the map. */
const SEARCH_RADII_M = [30, 150];

/** A point of a way. `offsetM` is measured from the way's start node. */
export interface WaySnap extends LineMatch {
  way: number;
  line: MeasuredLine;
}

export function projectOntoWay(
  map: SavedMap,
  way: number,
  position: Coordinate,
  maxDistanceM: number,
): WaySnap | null {
  const line = createMeasuredLine(getWayGeometry(map, way));
  const match = matchToLine(line, position, { maxDistanceM });
  return match && { ...match, way, line };
}

function listWaysNear(
  { wayBounds: { south, west, north, east } }: SavedMap,
  { lat, lon }: Coordinate,
  radiusM: number,
): number[] {
  const latMargin = radiusM / METRES_PER_DEGREE;
  const lonMargin = latMargin / Math.cos((lat * Math.PI) / 180);
  const [minLat, maxLat] = [lat - latMargin, lat + latMargin];
  const [minLon, maxLon] = [lon - lonMargin, lon + lonMargin];
  const wayCount = south.length;
  const ways: number[] = [];
  for (let way = 0; way < wayCount; way += 1) {
    if (
      south[way] <= maxLat &&
      north[way] >= minLat &&
      west[way] <= maxLon &&
      east[way] >= minLon
    ) {
      ways.push(way);
    }
  }
  return ways;
}

/** Returns the nearest point of a way that the options allow and from which `nextWays` has a path. */
export function snapToWay(
  map: SavedMap,
  nextWays: number[],
  position: Coordinate,
): WaySnap | null {
  const { isUsable, startNodes, endNodes } = map.ways;
  for (const radiusM of SEARCH_RADII_M) {
    const [nearestPoint] = listWaysNear(map, position, radiusM)
      .filter(
        (way) =>
          isUsable[way] &&
          (nextWays[startNodes[way]] !== NO_PATH ||
            nextWays[endNodes[way]] !== NO_PATH),
      )
      .flatMap((way) => projectOntoWay(map, way, position, radiusM) ?? [])
      .sort((a, b) => a.distanceM - b.distanceM);
    if (nearestPoint) return nearestPoint;
  }
  return null;
}
