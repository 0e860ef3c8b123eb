import type { Coordinate, Geometry, LatLon } from 'types/geo';
import {
  computeCumulativeDistancesM,
  convertToCoordinate,
  projectToMetres,
} from 'utils/geo';

export const SAMPLE_LENGTH_M = 10;

/** A short piece of a line, at its midpoint. */
export interface LineSample extends Coordinate {
  start: LatLon;
  end: LatLon;
  lengthM: number;
  /** A unit vector east and north, averaged over the neighbouring samples. */
  directionX: number;
  directionY: number;
}

/** Divides `line` into samples of equal length, about `SAMPLE_LENGTH_M` each. */
export function sampleLine(line: Geometry): LineSample[] {
  const offsetsM = computeCumulativeDistancesM(line);
  const totalM = offsetsM.at(-1) ?? 0;
  const sampleCount = Math.round(totalM / SAMPLE_LENGTH_M);
  if (sampleCount === 0) return [];
  const lengthM = totalM / sampleCount;

  const points = [line[0]];
  let endIndex = 1;
  for (let index = 1; index < sampleCount; index += 1) {
    const offsetM = index * lengthM;
    while (offsetsM[endIndex] < offsetM) endIndex += 1;
    const from = line[endIndex - 1];
    const to = line[endIndex];
    const fraction =
      (offsetM - offsetsM[endIndex - 1]) /
      (offsetsM[endIndex] - offsetsM[endIndex - 1]);
    points.push([
      from[0] + fraction * (to[0] - from[0]),
      from[1] + fraction * (to[1] - from[1]),
    ]);
  }
  points.push(line[line.length - 1]);

  return points.slice(1).map((end, index) => {
    const start = points[index];
    const { x, y } = projectToMetres(
      convertToCoordinate(points[index + 2] ?? end),
      convertToCoordinate(points[index - 1] ?? start),
    );
    const norm = Math.hypot(x, y) || 1;
    return {
      lat: (start[0] + end[0]) / 2,
      lon: (start[1] + end[1]) / 2,
      start,
      end,
      lengthM,
      directionX: x / norm,
      directionY: y / norm,
    };
  });
}
