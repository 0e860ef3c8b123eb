import {
  findSegmentIndex,
  getCoordinateAt,
  matchToLine,
  type MeasuredLine,
} from 'tracking/measuredLine';
import type { WalkingPath } from 'types/domain';
import type { Coordinate, Geometry } from 'types/geo';
import {
  computeCumulativeDistancesM,
  computeDistanceM,
  convertToCoordinate,
  convertToLatLon,
} from 'utils/geo';
import { buildWalkingPath, type Leg } from './pathInstructions';
import {
  AT_TARGET,
  getOppositeNode,
  getWayGeometry,
  NO_PATH,
  type SavedMap,
} from './savedMap';
import { projectOntoWay, snapToWay, type WaySnap } from './snapToWay';

/** A destination that is further from the map's `endWay` is not the end that the map was built for. */
const MAX_END_DISTANCE_M = 100;
/** A path this near to a line has met it. */
const JOIN_DISTANCE_M = 5;

/** Returns the part of `line` between two offsets, which may be in either order. */
function sliceLine(line: MeasuredLine, fromM: number, toM: number): Geometry {
  if (fromM > toM) return sliceLine(line, toM, fromM).reverse();
  return [
    convertToLatLon(getCoordinateAt(line, fromM)),
    ...line.geometry.slice(
      findSegmentIndex(line, fromM) + 1,
      findSegmentIndex(line, toM) + 1,
    ),
    convertToLatLon(getCoordinateAt(line, toM)),
  ];
}

function getNodeOffsetM(map: SavedMap, snap: WaySnap, node: number): number {
  return node === map.ways.startNodes[snap.way] ? 0 : snap.line.lengthM;
}

function getLegEnd({ geometry }: Leg): Coordinate {
  return convertToCoordinate(geometry[geometry.length - 1]);
}

function computeLengthM(legs: Leg[]): number {
  const geometry = legs.flatMap((leg) => leg.geometry);
  return computeCumulativeDistancesM(geometry)[geometry.length - 1];
}

/** Returns the legs from `firstNode` to the tree's target, and on to `end`. Null without a path. */
function followTree(
  map: SavedMap,
  nextWays: number[],
  firstNode: number,
  end: WaySnap | null,
): Leg[] | null {
  const { startNodes, endNodes } = map.ways;
  const legs: Leg[] = [];
  let node = firstNode;
  while (nextWays[node] !== AT_TARGET && nextWays[node] !== end?.way) {
    const way = nextWays[node];
    const isAdjacent = startNodes[way] === node || endNodes[way] === node;
    // Only a damaged tree has a cycle, or a way that does not touch its node.
    if (way === NO_PATH || !isAdjacent || legs.length > nextWays.length) {
      return null;
    }
    legs.push({
      way,
      fromNode: node,
      geometry: getWayGeometry(map, way, node),
    });
    node = getOppositeNode(map, way, node);
  }
  if (end) {
    const fromM = getNodeOffsetM(map, end, node);
    const geometry = sliceLine(end.line, fromM, end.offsetM);
    legs.push({ way: end.way, fromNode: node, geometry });
  }
  return legs;
}

/** Follows the tree from both nodes of the nearest way, and returns the shorter result. */
function findLegs(
  map: SavedMap,
  nextWays: number[],
  position: Coordinate,
  end: WaySnap | null,
): Leg[] | null {
  const start = snapToWay(map, nextWays, position);
  if (!start) return null;
  const { way, line, offsetM } = start;
  const buildFirstLeg = (toM: number): Leg => ({
    way,
    fromNode: null,
    geometry: sliceLine(line, offsetM, toM),
  });
  if (way === end?.way) return [buildFirstLeg(end.offsetM)];

  const candidates = [
    { node: map.ways.startNodes[way], nodeOffsetM: 0 },
    { node: map.ways.endNodes[way], nodeOffsetM: line.lengthM },
  ].flatMap(({ node, nodeOffsetM }) => {
    const legs = followTree(map, nextWays, node, end);
    return legs ? [[buildFirstLeg(nodeOffsetM), ...legs]] : [];
  });
  candidates.sort((a, b) => computeLengthM(a) - computeLengthM(b));
  return candidates[0] ?? null;
}

function findLegsToEnd(
  map: SavedMap,
  position: Coordinate,
  destination: Coordinate,
): Leg[] | null {
  const end =
    map.endWay !== null &&
    projectOntoWay(map, map.endWay, destination, MAX_END_DISTANCE_M);
  return end ? findLegs(map, map.nextWaysToEnd, position, end) : null;
}

function buildPathToLine(
  map: SavedMap,
  legs: Leg[],
  position: Coordinate,
  line: MeasuredLine,
): WalkingPath {
  const lastPoint = getLegEnd(legs[legs.length - 1]);
  const { offsetM = 0 } = matchToLine(line, lastPoint) ?? {};
  return buildWalkingPath(map, legs, position, getCoordinateAt(line, offsetM));
}

/** Drops the legs after the first one that ends on `line`. */
function cutAtLine(legs: Leg[], line: MeasuredLine): Leg[] {
  let measured = { point: line.origin, gapM: 0 };
  const joinIndex = legs.findIndex((leg) => {
    const point = getLegEnd(leg);
    // The triangle inequality spares most scans of the line.
    const minGapM = measured.gapM - computeDistanceM(measured.point, point);
    if (minGapM > JOIN_DISTANCE_M) return false;
    measured = { point, gapM: matchToLine(line, point)?.distanceM ?? 0 };
    return measured.gapM <= JOIN_DISTANCE_M;
  });
  return joinIndex < 0 ? legs : legs.slice(0, joinIndex + 1);
}

/** `line` is the one that the map was built for. Returns null outside the map. */
export function findOfflinePathToLine(
  map: SavedMap,
  position: Coordinate,
  line: MeasuredLine,
): WalkingPath | null {
  const legs = findLegs(map, map.nextWaysToLine, position, null);
  return legs && buildPathToLine(map, legs, position, line);
}

/** Returns null outside the map, and unless `destination` is the end of the map's route. */
export function findOfflinePathToEnd(
  map: SavedMap,
  position: Coordinate,
  destination: Coordinate,
): WalkingPath | null {
  const legs = findLegsToEnd(map, position, destination);
  return legs && buildWalkingPath(map, legs, position, destination);
}

/** For any `line` to the end of the map's route: leads towards that end until it meets `line`. */
export function findOfflinePathToJoin(
  map: SavedMap,
  position: Coordinate,
  line: MeasuredLine,
): WalkingPath | null {
  const destination = getCoordinateAt(line, line.lengthM);
  const legs = findLegsToEnd(map, position, destination);
  if (!legs) return null;
  return buildPathToLine(map, cutAtLine(legs, line), position, line);
}
