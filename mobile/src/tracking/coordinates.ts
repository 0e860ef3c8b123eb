import type { Coordinate } from 'types/geo';
import { METRES_PER_DEGREE, projectToMetres } from 'utils/geo';

/** Metres east (`x`) and north (`y`). */
export interface Vector {
  x: number;
  y: number;
}

/** The inverse of `projectToMetres`. */
export function offsetCoordinate(
  origin: Coordinate,
  { x, y }: Vector,
): Coordinate {
  const lat = origin.lat + y / METRES_PER_DEGREE;
  const meanLatRadians = ((lat + origin.lat) * Math.PI) / 360;
  const lon = origin.lon + x / (METRES_PER_DEGREE * Math.cos(meanLatRadians));
  return { lat, lon: lon - 360 * Math.round(lon / 360) };
}

export function interpolateCoordinate(
  from: Coordinate,
  to: Coordinate,
  fraction: number,
): Coordinate {
  const { x, y } = projectToMetres(to, from);
  return offsetCoordinate(from, { x: x * fraction, y: y * fraction });
}

/** Averages offsets, not degrees, so the result is right across the antimeridian. */
export function computeMeanCoordinate(points: Coordinate[]): Coordinate {
  const mean = { x: 0, y: 0 };
  for (const point of points) {
    const { x, y } = projectToMetres(point, points[0]);
    mean.x += x / points.length;
    mean.y += y / points.length;
  }
  return offsetCoordinate(points[0], mean);
}
