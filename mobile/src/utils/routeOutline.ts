import type { Bounds, Coordinate, Geometry, LatLon } from 'types/geo';
import { convertToCoordinate, METRES_PER_DEGREE, projectToMetres } from './geo';
import { simplifyLine } from './simplifyLine';

export const OUTLINE_SIZE = 100;
const TOLERANCE_UNITS = 1.2;
/** A trace smaller than this is position noise, and is not scaled up to fill the box. */
const MIN_EXTENT_M = 100;

/** Lines of [x, y] in a square of `OUTLINE_SIZE` units, with north up. */
export type Outline = [x: number, y: number][][];

/** Maps coordinates to the units of an outline. */
export interface OutlineFrame {
  centre: Coordinate;
  metresPerUnit: number;
}

/** The size, in outline units, of a picture that has the outline's square at its centre. */
export interface ViewSize {
  width: number;
  height: number;
}

export const THUMBNAIL_VIEW: ViewSize = { width: 134, height: 134 };

function offsetCoordinate(
  origin: Coordinate,
  eastM: number,
  northM: number,
): Coordinate {
  const scale = Math.cos((origin.lat * Math.PI) / 180);
  return {
    lat: origin.lat + northM / METRES_PER_DEGREE,
    lon: origin.lon + eastM / METRES_PER_DEGREE / scale,
  };
}

/** The frame in which `points` fill the square. `points` must not be empty. */
export function computeFrame(points: Geometry): OutlineFrame {
  const origin = convertToCoordinate(points[0]);
  const box = { minX: 0, maxX: 0, minY: 0, maxY: 0 };
  for (const point of points) {
    const { x, y } = projectToMetres(convertToCoordinate(point), origin);
    box.minX = Math.min(box.minX, x);
    box.maxX = Math.max(box.maxX, x);
    box.minY = Math.min(box.minY, y);
    box.maxY = Math.max(box.maxY, y);
  }
  return {
    centre: offsetCoordinate(
      origin,
      (box.minX + box.maxX) / 2,
      (box.minY + box.maxY) / 2,
    ),
    metresPerUnit:
      Math.max(box.maxX - box.minX, box.maxY - box.minY, MIN_EXTENT_M) /
      OUTLINE_SIZE,
  };
}

export function computeViewBounds(
  { centre, metresPerUnit }: OutlineFrame,
  view: ViewSize,
): Bounds {
  const eastM = (view.width / 2) * metresPerUnit;
  const northM = (view.height / 2) * metresPerUnit;
  const { lat: south, lon: west } = offsetCoordinate(centre, -eastM, -northM);
  const { lat: north, lon: east } = offsetCoordinate(centre, eastM, northM);
  return { south, west, north, east };
}

function projectToFrame(
  point: LatLon,
  { centre, metresPerUnit }: OutlineFrame,
): [x: number, y: number] {
  const { x, y } = projectToMetres(convertToCoordinate(point), centre);
  return [
    OUTLINE_SIZE / 2 + x / metresPerUnit,
    OUTLINE_SIZE / 2 - y / metresPerUnit,
  ];
}

/** SVG path data for `lines`, to a tenth of a unit. */
export function buildFramePath(lines: Geometry[], frame: OutlineFrame): string {
  const formatPoint = (point: LatLon): string =>
    projectToFrame(point, frame)
      .map((value) => Math.round(value * 10) / 10)
      .join();
  return lines.map((line) => `M${line.map(formatPoint).join(' ')}`).join('');
}

export function buildOutline(lines: Geometry[]): Outline {
  if (lines.length === 0) return [];
  const frame = computeFrame(lines.flat());
  return lines.map((line) =>
    simplifyLine(line, TOLERANCE_UNITS * frame.metresPerUnit)
      .map((point) => projectToFrame(point, frame))
      // Adding 0 turns -0 into 0.
      .map(([x, y]) => [Math.round(x) + 0, Math.round(y) + 0]),
  );
}
