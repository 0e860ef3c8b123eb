import { useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { MapCamera, MapInsets } from 'types/map';
import {
  computeViewport,
  type MapSize,
  type MapViewport,
} from 'utils/mapViewport';

interface MeasuredViewport {
  /** Null before the first layout. */
  size: MapSize | null;
  /** Null while the camera is free. Keeps its identity until its value changes. */
  viewport: MapViewport | null;
  /** The bearing of the latest viewport, which a free camera keeps. */
  bearing: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

export function useMapViewport(
  camera: MapCamera,
  insets: MapInsets,
): MeasuredViewport {
  const [size, setSize] = useState<MapSize | null>(null);
  const [keptBearing, setKeptBearing] = useState(0);
  const {
    lat,
    lon,
    zoom,
    bearing = keptBearing,
  } = (size && computeViewport(camera, insets, size)) ?? {};
  if (bearing !== keptBearing) setKeptBearing(bearing);
  const viewport = useMemo(
    () =>
      lat === undefined || lon === undefined || zoom === undefined
        ? null
        : { lat, lon, zoom, bearing },
    [lat, lon, zoom, bearing],
  );

  const onLayout = (event: LayoutChangeEvent): void => {
    const { width, height } = event.nativeEvent.layout;
    // A hidden screen has a zero size.
    if (width > 0 && height > 0) setSize({ width, height });
  };

  return { size, viewport, bearing, onLayout };
}
