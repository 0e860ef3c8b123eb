import type { Geometry } from 'types/geo';

const UNITS_PER_DEGREE = 1e5;

/** Alternating latitudes and longitudes in 1e-5 degrees, each relative to the previous point. */
export type PackedLine = number[];

export function packLine(geometry: Geometry): PackedLine {
  const values = geometry
    .flat()
    .map((degrees) => Math.round(degrees * UNITS_PER_DEGREE));
  return values.map((value, index) => value - (values[index - 2] ?? 0));
}

export function unpackLine(values: PackedLine): Geometry {
  const geometry: Geometry = [];
  let latUnits = 0;
  let lonUnits = 0;
  for (let index = 0; index < values.length; index += 2) {
    latUnits += values[index];
    lonUnits += values[index + 1];
    geometry.push([latUnits / UNITS_PER_DEGREE, lonUnits / UNITS_PER_DEGREE]);
  }
  return geometry;
}
