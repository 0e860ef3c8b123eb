import type { GeoJSONSource, LngLatBounds, Map as LibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from 'services/servicesContext';
import type { Bounds } from 'types/geo';
import type { BasemapFeatures } from 'types/map';

const MIN_ZOOM = 10;
/** Requested bounds snap outwards to this grid, so that a small pan needs no request. */
const GRID_DEGREES = 0.02;

/** Keeps the dev backend's streets, parks and water loaded for the visible area. */
export function useBasemap(
  map: LibreMap | null,
  onAvailabilityChange?: (isAvailable: boolean) => void,
): { isLoading: boolean } {
  const { connectivity, httpClient } = useServices();
  const [requestCount, setRequestCount] = useState(0);
  const reportAvailability = useEffectEvent((isAvailable: boolean) =>
    onAvailabilityChange?.(isAvailable),
  );

  useEffect(() => {
    if (!map) return;
    let requestedBounds: Bounds | null = null;

    const loadVisibleArea = (): void => {
      const visibleBounds = map.getBounds();
      if (map.getZoom() < MIN_ZOOM) return;
      if (requestedBounds && containsBounds(requestedBounds, visibleBounds))
        return;

      const bounds = snapToGrid(visibleBounds);
      requestedBounds = bounds;
      setRequestCount((count) => count + 1);
      httpClient
        .get<BasemapFeatures>('/dev/basemap', { params: bounds })
        .then(
          ({ data }) => {
            if (requestedBounds !== bounds) return;
            map.getSource<GeoJSONSource>('basemap')?.setData(data);
            reportAvailability(true);
          },
          () => {
            if (requestedBounds !== bounds) return;
            requestedBounds = null;
            reportAvailability(false);
          },
        )
        .finally(() => setRequestCount((count) => count - 1));
    };

    loadVisibleArea();
    const moveSubscription = map.on('moveend', loadVisibleArea);
    const unsubscribeConnectivity = connectivity.onChange(loadVisibleArea);
    return () => {
      requestedBounds = null;
      moveSubscription.unsubscribe();
      unsubscribeConnectivity();
    };
  }, [connectivity, httpClient, map]);

  return { isLoading: requestCount > 0 };
}

function containsBounds(outer: Bounds, inner: LngLatBounds): boolean {
  return (
    outer.south <= inner.getSouth() &&
    outer.west <= inner.getWest() &&
    outer.north >= inner.getNorth() &&
    outer.east >= inner.getEast()
  );
}

function snapToGrid(bounds: LngLatBounds): Bounds {
  return {
    south: Math.floor(bounds.getSouth() / GRID_DEGREES) * GRID_DEGREES,
    west: Math.floor(bounds.getWest() / GRID_DEGREES) * GRID_DEGREES,
    north: Math.ceil(bounds.getNorth() / GRID_DEGREES) * GRID_DEGREES,
    east: Math.ceil(bounds.getEast() / GRID_DEGREES) * GRID_DEGREES,
  };
}
