import type { Coordinate } from 'types/geo';

export interface GpxPoint extends Coordinate {
  timeMs: number | null;
  /** Only Wend's own files are trusted with these two. */
  speedMps?: number | null;
  accuracyM?: number | null;
}

export interface GpxWaypoint extends GpxPoint {
  name: string;
  description: string;
  type: string;
}

/** A `trk`, or an `rte` as one segment. */
export interface GpxLine {
  isTrack: boolean;
  name: string;
  description: string;
  segments: GpxPoint[][];
  /** From Wend's extension, which has what GPX has no element for. */
  walk: { mode: string; startMs: number | null; endMs: number | null } | null;
  notes: { text: string; timeMs: number | null }[];
}

export interface GpxDocument {
  isFromWend: boolean;
  name: string;
  waypoints: GpxWaypoint[];
  lines: GpxLine[];
}

export const WEND_CREATOR = 'Wend';
export const WEND_NAMESPACE = 'urn:wend:gpx:1';
