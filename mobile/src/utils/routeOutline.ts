import type { Geometry, LatLon } from 'types/geo';
import { projectToMetres, convertToCoordinate } from './geo';
import { simplifyLine } from './simplifyLine';

export const OUTLINE_SIZE = 100;
const TOLERANCE_UNITS = 1.2;
/** A trace smaller than this is position noise, and is not scaled up to fill the box. */
const MIN_EXTENT_M = 100;

/** Lines of [x, y] in a square of `OUTLINE_SIZE` units, with north up. */
export type Outline = [x: number, y: number][][];

export function buildOutline(lines: Geometry[]): Outline {
  if (lines.length === 0) return [];
  const origin = convertToCoordinate(lines[0][0]);
  const projectPoint = (point: LatLon): { x: number; y: number } =>
    projectToMetres(convertToCoordinate(point), origin);

  const box = { minX: 0, maxX: 0, minY: 0, maxY: 0 };
  for (const point of lines.flat()) {
    const { x, y } = projectPoint(point);
    box.minX = Math.min(box.minX, x);
    box.maxX = Math.max(box.maxX, x);
    box.minY = Math.min(box.minY, y);
    box.maxY = Math.max(box.maxY, y);
  }
  const metresPerUnit =
    Math.max(box.maxX - box.minX, box.maxY - box.minY, MIN_EXTENT_M) /
    OUTLINE_SIZE;
  const toUnits = (offsetFromCentreM: number): number =>
    Math.round(OUTLINE_SIZE / 2 + offsetFromCentreM / metresPerUnit);

  return lines.map((line) =>
    simplifyLine(line, TOLERANCE_UNITS * metresPerUnit)
      .map(projectPoint)
      .map(({ x, y }) => [
        toUnits(x - (box.minX + box.maxX) / 2),
        toUnits((box.minY + box.maxY) / 2 - y),
      ]),
  );
}
