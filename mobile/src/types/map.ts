import type { Category } from './domain';
import type { Bounds, Coordinate, Geometry } from './geo';

/** The map moves whenever the camera's value changes; `free` leaves it to the user. */
export type MapCamera =
  | { mode: 'centre'; centre: Coordinate; zoom: number }
  | { mode: 'fit'; bounds: Bounds }
  | { mode: 'free' };

/** Points of the map that other views cover. */
export interface MapInsets {
  top: number;
  bottom: number;
}

export interface MapMarker extends Coordinate {
  id: string;
  kind: Category | 'start' | 'finish' | 'note';
  label: string;
}

/** Part of a walked trace. A chunk is redrawn only when its object identity changes. */
export interface TraceChunk {
  id: string;
  geometry: Geometry;
}

export interface MapReturnPath {
  geometry: Geometry;
  /** True for the offline straight line, which is drawn dashed. */
  isDirect: boolean;
}

export interface MapViewProps {
  camera: MapCamera;
  insets: MapInsets;
  plannedLine?: Geometry;
  traceChunks?: TraceChunk[];
  returnPath?: MapReturnPath;
  markers?: MapMarker[];
  position?: Coordinate;
  onUserPan?: () => void;
  onLongPress?: (coordinate: Coordinate) => void;
  onTileAvailabilityChange?: (isAvailable: boolean) => void;
}
