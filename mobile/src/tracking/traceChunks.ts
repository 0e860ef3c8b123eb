import type { Coordinate } from 'types/geo';
import type { TraceChunk } from 'types/map';
import { convertToLatLon } from 'utils/geo';

const MAX_CHUNK_POINT_COUNT = 200;

export interface SegmentChunk extends TraceChunk {
  segmentIndex: number;
}

type ChunkPoint = Coordinate & { segmentIndex: number };

/** Only the last chunk changes identity, so the map redraws at most 200 points. */
export function appendToChunks(
  chunks: readonly SegmentChunk[],
  points: readonly ChunkPoint[],
): SegmentChunk[] {
  const result = [...chunks];
  for (const point of points) {
    const lastChunk = result.at(-1);
    const previousGeometry =
      lastChunk?.segmentIndex === point.segmentIndex ? lastChunk.geometry : [];
    const isNewChunk =
      previousGeometry.length === 0 ||
      previousGeometry.length >= MAX_CHUNK_POINT_COUNT;
    const index = isNewChunk ? result.length : result.length - 1;
    result[index] = {
      id: `trace-${index}`,
      segmentIndex: point.segmentIndex,
      geometry: [
        ...(isNewChunk ? previousGeometry.slice(-1) : previousGeometry),
        convertToLatLon(point),
      ],
    };
  }
  return result;
}

export function createTraceChunks(
  points: readonly ChunkPoint[],
): SegmentChunk[] {
  return appendToChunks([], points);
}
