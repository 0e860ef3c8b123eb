import type { OfflineMap } from 'types/domain';
import type { Geometry } from 'types/geo';
import { unpackLine } from 'utils/packedLine';

/** Values of `nextWaysToLine` and `nextWaysToEnd` that are no way index. */
export const AT_TARGET = -1;
export const NO_PATH = -2;

/** An offline map, prepared for snapping. A way is an index into the columns of `ways`. */
export interface SavedMap extends OfflineMap {
  points: Geometry;
  /** Way `i` has the `points` from `firstPointIndices[i]` up to `firstPointIndices[i + 1]`. */
  firstPointIndices: Uint32Array;
  wayBounds: Record<'south' | 'west' | 'north' | 'east', Float64Array>;
  /** Per node, the number of ways that meet there. */
  nodeDegrees: Uint8Array;
}

function areIntegersInRange(
  values: number[],
  minimum: number,
  limit: number,
): boolean {
  return values.every(
    (value) => Number.isInteger(value) && value >= minimum && value < limit,
  );
}

function isPackedLine(values: number[]): boolean {
  return values.length % 2 === 0 && values.every(Number.isInteger);
}

function isConsistent(map: OfflineMap): boolean {
  const { ways, nextWaysToLine, nextWaysToEnd, endWay } = map;
  const wayCount = ways.pointCounts.length;
  const nodeCount = nextWaysToLine.length;
  const pointCount = ways.pointCounts.reduce((sum, count) => sum + count, 0);
  const { startNodes, endNodes, kinds, nameIndices, isBusy, isUsable } = ways;
  return (
    [startNodes, endNodes, kinds, nameIndices, isBusy, isUsable].every(
      (column) => column.length === wayCount,
    ) &&
    nextWaysToEnd.length === nodeCount &&
    ways.points.length === 2 * pointCount &&
    isPackedLine(ways.points) &&
    areIntegersInRange(ways.pointCounts, 2, Infinity) &&
    areIntegersInRange(startNodes, 0, nodeCount) &&
    areIntegersInRange(endNodes, 0, nodeCount) &&
    areIntegersInRange(nameIndices, 0, ways.names.length) &&
    areIntegersInRange(nextWaysToLine, NO_PATH, wayCount) &&
    areIntegersInRange(nextWaysToEnd, NO_PATH, wayCount) &&
    (endWay === null || areIntegersInRange([endWay], 0, wayCount)) &&
    map.shapes.every(({ parts }) => parts.every(isPackedLine)) &&
    map.labels.every(({ lat, lon }) => Number.isFinite(lat + lon))
  );
}

function computeWayBounds(
  points: Geometry,
  firstPointIndices: Uint32Array,
): SavedMap['wayBounds'] {
  const wayCount = firstPointIndices.length - 1;
  const south = new Float64Array(wayCount).fill(90);
  const west = new Float64Array(wayCount).fill(180);
  const north = new Float64Array(wayCount).fill(-90);
  const east = new Float64Array(wayCount).fill(-180);
  let way = 0;
  points.forEach((point, index) => {
    if (index === firstPointIndices[way + 1]) way += 1;
    south[way] = Math.min(south[way], point[0]);
    west[way] = Math.min(west[way], point[1]);
    north[way] = Math.max(north[way], point[0]);
    east[way] = Math.max(east[way], point[1]);
  });
  return { south, west, north, east };
}

/** Throws unless `map` has every field and all of its indices are in range. */
export function validateOfflineMap(map: OfflineMap): void {
  if (!isConsistent(map)) {
    throw new Error('The columns of the offline map are inconsistent');
  }
}

/** Throws if `json` is damaged. */
export function parseSavedMap(json: string): SavedMap {
  const map: OfflineMap = JSON.parse(json);
  validateOfflineMap(map);
  const { pointCounts, startNodes, endNodes } = map.ways;
  const points = unpackLine(map.ways.points);
  const firstPointIndices = new Uint32Array(pointCounts.length + 1);
  const nodeDegrees = new Uint8Array(map.nextWaysToLine.length);
  pointCounts.forEach((pointCount, way) => {
    firstPointIndices[way + 1] = firstPointIndices[way] + pointCount;
    nodeDegrees[startNodes[way]] += 1;
    nodeDegrees[endNodes[way]] += 1;
  });
  const wayBounds = computeWayBounds(points, firstPointIndices);
  return { ...map, points, firstPointIndices, wayBounds, nodeDegrees };
}

/** Returns the points of `way`, beginning at `fromNode`. */
export function getWayGeometry(
  { points, firstPointIndices, ways }: SavedMap,
  way: number,
  fromNode = ways.startNodes[way],
): Geometry {
  const geometry = points.slice(
    firstPointIndices[way],
    firstPointIndices[way + 1],
  );
  return fromNode === ways.startNodes[way] ? geometry : geometry.reverse();
}

export function getOppositeNode(
  { ways }: SavedMap,
  way: number,
  node: number,
): number {
  return node === ways.startNodes[way]
    ? ways.endNodes[way]
    : ways.startNodes[way];
}

export function getWayName({ ways }: SavedMap, way: number): string | null {
  return ways.names[ways.nameIndices[way]];
}
