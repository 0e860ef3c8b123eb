import type { FeatureCollection, LineString } from 'geojson';

import type { Geometry } from 'types/geo';

/** GeoJSON orders a position as [lon, lat], and a line needs two of them. */
export function toLineFeatures(
  lines: (Geometry | undefined)[],
): FeatureCollection<LineString> {
  return {
    type: 'FeatureCollection',
    features: lines
      .filter(
        (line): line is Geometry => line !== undefined && line.length >= 2,
      )
      .map((line) => ({
        type: 'Feature',
        properties: {},
        geometry: {
          type: 'LineString',
          coordinates: line.map(([lat, lon]) => [lon, lat]),
        },
      })),
  };
}
