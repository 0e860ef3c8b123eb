import type { Coordinate, Geometry } from 'types/geo';
import { convertToLatLon } from 'utils/geo';
import { simplifyLine } from 'utils/simplifyLine';
import { splitIntoSegments } from 'utils/traceSegments';

const TOLERANCE_M = 4;

export type SegmentPoint = Coordinate & { segmentIndex: number };

/** One line per segment. */
export function convertToLines(points: SegmentPoint[]): Geometry[] {
  return splitIntoSegments(points).map((segment) =>
    segment.map(convertToLatLon),
  );
}

/** Removes position noise, and the points that a map of many walks cannot show. */
export function simplifyTrace(points: SegmentPoint[]): Geometry[] {
  return convertToLines(points).map((line) => simplifyLine(line, TOLERANCE_M));
}
