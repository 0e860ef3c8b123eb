import type { Geometry } from 'types/geo';
import { projectToMetres, convertToCoordinate } from './geo';

interface PlanePoint {
  x: number;
  y: number;
}

function computeSquaredDistanceToSegment(
  point: PlanePoint,
  start: PlanePoint,
  end: PlanePoint,
): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const offsetX = point.x - start.x;
  const offsetY = point.y - start.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  const projection =
    squaredLength && (offsetX * deltaX + offsetY * deltaY) / squaredLength;
  const fraction = Math.min(Math.max(projection, 0), 1);
  const residualX = offsetX - fraction * deltaX;
  const residualY = offsetY - fraction * deltaY;
  return residualX * residualX + residualY * residualY;
}

/** Douglas-Peucker: no point of `geometry` is further than `toleranceM` from the result. */
export function simplifyLine(geometry: Geometry, toleranceM: number): Geometry {
  if (geometry.length < 3) return geometry;
  const origin = convertToCoordinate(geometry[0]);
  const points = geometry.map((point) =>
    projectToMetres(convertToCoordinate(point), origin),
  );
  const keptIndices = new Set([0, points.length - 1]);
  const ranges = [[0, points.length - 1]];

  for (let range = ranges.pop(); range; range = ranges.pop()) {
    const [startIndex, endIndex] = range;
    let furthestIndex: number | null = null;
    let maxSquaredDistance = toleranceM * toleranceM;
    for (let index = startIndex + 1; index < endIndex; index += 1) {
      const squaredDistance = computeSquaredDistanceToSegment(
        points[index],
        points[startIndex],
        points[endIndex],
      );
      if (squaredDistance > maxSquaredDistance) {
        furthestIndex = index;
        maxSquaredDistance = squaredDistance;
      }
    }
    if (furthestIndex !== null) {
      keptIndices.add(furthestIndex);
      ranges.push([startIndex, furthestIndex], [furthestIndex, endIndex]);
    }
  }
  return geometry.filter((_, index) => keptIndices.has(index));
}
