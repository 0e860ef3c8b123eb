import type { FeatureCollection, Geometry as GeoJsonGeometry } from 'geojson';

import type { Category } from './domain';
import type { Bounds, Coordinate, Geometry } from './geo';

/**
 * The map moves whenever the camera's value changes; `free` leaves it to the user.
 * `bearing` is the direction that points up, in degrees clockwise from north.
 */
export type MapCamera =
  | { mode: 'centre'; centre: Coordinate; zoom: number; bearing?: number }
  | { mode: 'fit'; bounds: Bounds }
  | { mode: 'free' };

/** Points of the map that other views cover. */
export interface MapInsets {
  top: number;
  bottom: number;
}

export interface MapMarker extends Coordinate {
  id: string;
  /** A `stop` is a place that the walker asked for; a `cursor` marks a point of the line. */
  kind: Category | 'start' | 'finish' | 'home' | 'stop' | 'note' | 'cursor';
  label: string;
  /** Shown in place of the kind's icon. */
  number?: number;
  isSelected?: boolean;
  onPress?: () => void;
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

export type BasemapKind =
  | 'park'
  | 'wood'
  | 'water'
  | 'waterway'
  | 'building'
  | 'railway'
  | 'pavement'
  | 'path'
  | 'steps'
  | 'service'
  | 'street'
  | 'busyRoad'
  | 'parkLabel'
  | 'waterLabel'
  | 'waterwayLabel'
  | 'localityLabel';

/** Ground that is drawn without tiles. A `waterwayLabel` is a line; other labels are points. */
export type BasemapFeatures = FeatureCollection<
  GeoJsonGeometry,
  { kind: BasemapKind; name?: string | null }
>;

export interface MapViewProps {
  camera: MapCamera;
  insets: MapInsets;
  /** Drawn under the tiles, so that it shows wherever they are missing. */
  savedBasemap?: BasemapFeatures;
  /** Thin, translucent traces of past walks. */
  pastTraces?: Geometry[];
  /** Faint lines of routes that are not the chosen one. */
  otherRoutes?: Geometry[];
  plannedLine?: Geometry;
  /** Stretches of the planned line that a warning concerns. */
  warningStretches?: Geometry[];
  traceChunks?: TraceChunk[];
  /** Stretches of the trace that the walker had never walked before. */
  newStretches?: Geometry[];
  returnPath?: MapReturnPath;
  markers?: MapMarker[];
  position?: Coordinate;
  /** The direction that the walker faces, in degrees clockwise from north. */
  heading?: number;
  onUserPan?: () => void;
  onLongPress?: (coordinate: Coordinate) => void;
  onTileAvailabilityChange?: (isAvailable: boolean) => void;
}
