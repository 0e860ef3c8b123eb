import simplify from 'simplify-js';

import type { Geometry } from 'types/geo';
import { projectToMetres, convertToCoordinate } from './geo';

/** No point of `geometry` is further than `toleranceM` from the result. */
export function simplifyLine(geometry: Geometry, toleranceM: number): Geometry {
  if (geometry.length < 3) return geometry;
  const origin = convertToCoordinate(geometry[0]);
  const points = geometry.map((latLon) => {
    const { x, y } = projectToMetres(convertToCoordinate(latLon), origin);
    return { x, y, latLon };
  });
  // The library returns a subset of the objects that it receives.
  const keptPoints = simplify(points, toleranceM, true) as typeof points;
  return keptPoints.map(({ latLon }) => latLon);
}
