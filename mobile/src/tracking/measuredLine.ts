import type { Coordinate, Geometry } from 'types/geo';
import {
  computeCumulativeDistancesM,
  projectToMetres,
  convertToCoordinate,
} from 'utils/geo';
import { interpolateCoordinate, type Vector } from './coordinates';

/** A route's geometry, prepared for matching. An offset is a distance along it. */
export interface MeasuredLine {
  geometry: Geometry;
  origin: Coordinate;
  /** Each point of `geometry` in metres from `origin`. */
  vertices: Vector[];
  offsetsM: number[];
  lengthM: number;
}

export interface LineMatch {
  offsetM: number;
  /** From the position to the matched point. */
  distanceM: number;
}

interface LineQuery {
  fromOffsetM?: number;
  toOffsetM?: number;
  maxDistanceM?: number;
  /** Metres added to a candidate's distance when ranking it. */
  computePenaltyM?: (offsetM: number, segment: Vector) => number;
}

export function createMeasuredLine(geometry: Geometry): MeasuredLine {
  const origin = convertToCoordinate(geometry[0]);
  const offsetsM = computeCumulativeDistancesM(geometry);
  return {
    geometry,
    origin,
    vertices: geometry.map((point) =>
      projectToMetres(convertToCoordinate(point), origin),
    ),
    offsetsM,
    lengthM: offsetsM[offsetsM.length - 1],
  };
}

/** Returns the index of the first point of the segment that contains `offsetM`. */
export function findSegmentIndex(line: MeasuredLine, offsetM: number): number {
  let lowIndex = 0;
  let highIndex = line.offsetsM.length - 2;
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if (line.offsetsM[middleIndex] <= offsetM) {
      lowIndex = middleIndex;
    } else {
      highIndex = middleIndex - 1;
    }
  }
  return lowIndex;
}

function clampFraction(numerator: number, denominator: number): number {
  return denominator > 0
    ? Math.min(Math.max(numerator / denominator, 0), 1)
    : 0;
}

/** Clamps `offsetM` to the ends of the line. */
export function getCoordinateAt(
  line: MeasuredLine,
  offsetM: number,
): Coordinate {
  const index = findSegmentIndex(line, offsetM);
  const startM = line.offsetsM[index];
  return interpolateCoordinate(
    convertToCoordinate(line.geometry[index]),
    convertToCoordinate(line.geometry[index + 1]),
    clampFraction(offsetM - startM, line.offsetsM[index + 1] - startM),
  );
}

/** Returns the best point for `position` on the segments in range, or null if none is within `maxDistanceM`. */
export function matchToLine(
  line: MeasuredLine,
  position: Coordinate,
  {
    fromOffsetM = 0,
    toOffsetM = Infinity,
    maxDistanceM = Infinity,
    computePenaltyM,
  }: LineQuery = {},
): LineMatch | null {
  const point = projectToMetres(position, line.origin);
  const lastIndex = findSegmentIndex(line, toOffsetM);
  let bestMatch: LineMatch | null = null;
  let bestCostM = Infinity;
  let index = findSegmentIndex(line, fromOffsetM);
  for (; index <= lastIndex; index += 1) {
    const start = line.vertices[index];
    const x = line.vertices[index + 1].x - start.x;
    const y = line.vertices[index + 1].y - start.y;
    const fraction = clampFraction(
      (point.x - start.x) * x + (point.y - start.y) * y,
      x * x + y * y,
    );
    const distanceM = Math.sqrt(
      (start.x + x * fraction - point.x) ** 2 +
        (start.y + y * fraction - point.y) ** 2,
    );
    if (distanceM <= maxDistanceM) {
      const startM = line.offsetsM[index];
      const offsetM = startM + (line.offsetsM[index + 1] - startM) * fraction;
      const costM = distanceM + (computePenaltyM?.(offsetM, { x, y }) ?? 0);
      if (costM < bestCostM) {
        bestCostM = costM;
        bestMatch = { offsetM, distanceM };
      }
    }
  }
  return bestMatch;
}
