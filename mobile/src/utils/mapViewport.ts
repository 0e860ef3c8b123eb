import type { Bounds, Coordinate } from 'types/geo';
import type { MapCamera, MapInsets } from 'types/map';

export interface MapSize {
  width: number;
  height: number;
}

/** The coordinate at the middle of the whole map view, the zoom level and the bearing. */
export interface MapViewport extends Coordinate {
  zoom: number;
  bearing: number;
}

interface Point {
  x: number;
  y: number;
}

/** The width of the world at zoom level 0, in points. */
const WORLD_SIZE = 512;
const MAX_FIT_ZOOM = 17;
/** Keeps a marker at the edge of the bounds fully visible. */
const FIT_MARGIN = 32;
const MIN_FIT_EXTENT = 64;

/** Centres the camera's subject in the part of the map that `insets` leave uncovered. */
export function computeViewport(
  camera: MapCamera,
  insets: MapInsets,
  size: MapSize,
): MapViewport | null {
  if (camera.mode === 'free') return null;

  const { centre, zoom } =
    camera.mode === 'fit'
      ? fitBounds(camera.bounds, {
          width: size.width,
          height: size.height - insets.top - insets.bottom,
        })
      : { centre: projectToWorld(camera.centre), zoom: camera.zoom };
  const bearing = (camera.mode === 'centre' && camera.bearing) || 0;
  const offset = rotatePoint(
    { x: 0, y: (insets.bottom - insets.top) / 2 / 2 ** zoom },
    bearing,
  );
  return {
    ...unprojectFromWorld({ x: centre.x + offset.x, y: centre.y + offset.y }),
    zoom,
    bearing,
  };
}

/** The position of `coordinate` in points from the top left of the map view. */
export function projectToScreen(
  coordinate: Coordinate,
  viewport: MapViewport,
  size: MapSize,
): Point {
  const point = projectToWorld(coordinate);
  const centre = projectToWorld(viewport);
  const scale = 2 ** viewport.zoom;
  const offset = rotatePoint(
    { x: (point.x - centre.x) * scale, y: (point.y - centre.y) * scale },
    -viewport.bearing,
  );
  return { x: size.width / 2 + offset.x, y: size.height / 2 + offset.y };
}

/** Rotates clockwise on screen, where y points down. */
function rotatePoint({ x, y }: Point, degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return {
    x: x * Math.cos(radians) - y * Math.sin(radians),
    y: x * Math.sin(radians) + y * Math.cos(radians),
  };
}

function fitBounds(
  bounds: Bounds,
  size: MapSize,
): { centre: Point; zoom: number } {
  const topLeft = projectToWorld({ lat: bounds.north, lon: bounds.west });
  const bottomRight = projectToWorld({ lat: bounds.south, lon: bounds.east });
  const computeZoom = (screenExtent: number, worldExtent: number): number =>
    Math.log2(
      Math.max(screenExtent - 2 * FIT_MARGIN, MIN_FIT_EXTENT) / worldExtent,
    );

  return {
    centre: {
      x: (topLeft.x + bottomRight.x) / 2,
      y: (topLeft.y + bottomRight.y) / 2,
    },
    zoom: Math.min(
      computeZoom(size.width, bottomRight.x - topLeft.x),
      computeZoom(size.height, bottomRight.y - topLeft.y),
      MAX_FIT_ZOOM,
    ),
  };
}

/** Web Mercator at zoom level 0. */
function projectToWorld({ lat, lon }: Coordinate): Point {
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return {
    x: (0.5 + lon / 360) * WORLD_SIZE,
    y: (0.5 - mercatorY / (2 * Math.PI)) * WORLD_SIZE,
  };
}

function unprojectFromWorld({ x, y }: Point): Coordinate {
  const mercatorY = (0.5 - y / WORLD_SIZE) * 2 * Math.PI;
  return {
    lat: (Math.atan(Math.sinh(mercatorY)) * 180) / Math.PI,
    lon: (x / WORLD_SIZE - 0.5) * 360,
  };
}
