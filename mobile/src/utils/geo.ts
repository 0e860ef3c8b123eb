import type { Bounds, Coordinate, Geometry, LatLon } from 'types/geo';

export const METRES_PER_DEGREE = 111_195;

export function convertToCoordinate([lat, lon]: LatLon): Coordinate {
  return { lat, lon };
}

export function convertToLatLon({ lat, lon }: Coordinate): LatLon {
  return [lat, lon];
}

/** Returns the metres east and north of `origin`. Equirectangular, so for walking distances only. */
export function projectToMetres(
  point: Coordinate,
  origin: Coordinate,
): { x: number; y: number } {
  const meanLatRadians = ((point.lat + origin.lat) * Math.PI) / 360;
  const lonDelta = ((point.lon - origin.lon + 540) % 360) - 180;
  return {
    x: lonDelta * METRES_PER_DEGREE * Math.cos(meanLatRadians),
    y: (point.lat - origin.lat) * METRES_PER_DEGREE,
  };
}

export function computeDistanceM(from: Coordinate, to: Coordinate): number {
  const { x, y } = projectToMetres(to, from);
  return Math.hypot(x, y);
}

/** Haversine, for points that may be far apart. */
export function computeGreatCircleDistanceM(
  from: Coordinate,
  to: Coordinate,
): number {
  const radiansPerDegree = Math.PI / 180;
  const haversine =
    Math.sin(((to.lat - from.lat) * radiansPerDegree) / 2) ** 2 +
    Math.cos(from.lat * radiansPerDegree) *
      Math.cos(to.lat * radiansPerDegree) *
      Math.sin(((to.lon - from.lon) * radiansPerDegree) / 2) ** 2;
  const angle = 2 * Math.asin(Math.sqrt(Math.min(haversine, 1)));
  return (angle / radiansPerDegree) * METRES_PER_DEGREE;
}

export function isSameCoordinate(
  first: Coordinate,
  second: Coordinate,
): boolean {
  return first.lat === second.lat && first.lon === second.lon;
}

export function containsCoordinate(
  { south, west, north, east }: Bounds,
  { lat, lon }: Coordinate,
): boolean {
  return lat >= south && lat <= north && lon >= west && lon <= east;
}

/** Returns the distance along `geometry` to each of its points. */
export function computeCumulativeDistancesM(geometry: Geometry): number[] {
  let totalM = 0;
  return geometry.map((point, index) => {
    const previousPoint = geometry[Math.max(index - 1, 0)];
    totalM += computeDistanceM(
      convertToCoordinate(previousPoint),
      convertToCoordinate(point),
    );
    return totalM;
  });
}

export function computeBounds(geometry: Geometry): Bounds {
  const bounds = { south: 90, west: 180, north: -90, east: -180 };
  for (const [lat, lon] of geometry) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.west = Math.min(bounds.west, lon);
    bounds.north = Math.max(bounds.north, lat);
    bounds.east = Math.max(bounds.east, lon);
  }
  return bounds;
}
