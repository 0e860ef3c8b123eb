import type { PackedLine } from 'utils/packedLine';
import type { Category } from './domain';
import type { Bounds, Geometry } from './geo';

/** A walk's simplified trace, one line per segment. */
export interface WalkLines {
  recordingId: string;
  bounds: Bounds;
  lines: PackedLine[];
}

/** The stretches of a walk that no earlier walk, and no earlier part of itself, covers. */
export interface NewStreets {
  lengthM: number;
  lines: Geometry[];
}

export interface StreetTotals {
  /** Partial while `pendingCount` is above zero. */
  lengthM: number;
  /** Walks whose trace is on this phone and not measured yet. */
  pendingCount: number;
  /** Walks whose trace is still to be downloaded. */
  missingTraceCount: number;
}

/** What a walk along a planned route passed. */
export interface RouteFacts {
  places: { name: string; category: Category }[];
  /** Null without elevation data, or if the walk differs from the route. */
  ascentM: number | null;
}

export type BackdropLayer = 'park' | 'wood' | 'water' | 'waterway' | 'street';

/** SVG path data in the units of an outline, in drawing order. Empty outside the covered areas. */
export type Backdrop = { layer: BackdropLayer; path: string }[];

/** An `overview` is the picture of all walks, and `id` is the newest walk in it. */
export interface BackdropOwner {
  type: 'recording' | 'favourite' | 'overview';
  id: string;
}
