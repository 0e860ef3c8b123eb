import type { LngLatBounds, Map as LibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useState } from 'react';

import { buildBasemapLayers } from 'components/map/style/basemapLayers';
import { useServices } from 'services/servicesContext';
import { usePalette } from 'theme';
import type { Bounds } from 'types/geo';
import type { BasemapFeatures, BasemapKind } from 'types/map';
import { setSourceData } from './mapLayers';

const MIN_ZOOM = 10;
/** Requested bounds snap outwards to this grid, so that a small pan needs no request. */
const GRID_DEGREES = 0.02;

interface BasemapRequest {
  bounds: Bounds;
  kinds: BasemapKind[];
  controller: AbortController;
}

/** Keeps the dev backend's features loaded for the visible area and zoom level. */
export function useBasemap(
  map: LibreMap | null,
  onAvailabilityChange?: (isAvailable: boolean) => void,
): { isLoading: boolean } {
  const { connectivity, httpClient } = useServices();
  const palette = usePalette();
  const [requestCount, setRequestCount] = useState(0);
  const reportAvailability = useEffectEvent((isAvailable: boolean) =>
    onAvailabilityChange?.(isAvailable),
  );
  const listVisibleKinds = useEffectEvent((zoom: number) => [
    ...new Set(
      buildBasemapLayers(palette, [])
        .filter(({ minzoom = 0 }) => minzoom <= zoom)
        .map(({ kind }) => kind),
    ),
  ]);
  const drawFeatures = useEffectEvent(
    (loadedMap: LibreMap, features: BasemapFeatures) =>
      setSourceData(loadedMap, 'basemap', features, palette),
  );

  useEffect(() => {
    if (!map) return;
    let request: BasemapRequest | null = null;

    const loadVisibleArea = (): void => {
      if (map.getZoom() < MIN_ZOOM) return;
      const visibleBounds = map.getBounds();
      const kinds = listVisibleKinds(map.getZoom());
      if (request && coversView(request, visibleBounds, kinds)) return;

      const bounds = snapToGrid(visibleBounds);
      const controller = new AbortController();
      const { signal } = controller;
      request?.controller.abort();
      request = { bounds, kinds, controller };
      setRequestCount((count) => count + 1);
      httpClient
        .get<BasemapFeatures>('/dev/basemap', {
          params: { ...bounds, kinds: kinds.join() },
          signal,
        })
        .then(
          ({ data }) => {
            if (signal.aborted) return;
            drawFeatures(map, data);
            reportAvailability(true);
          },
          () => {
            if (signal.aborted) return;
            request = null;
            reportAvailability(false);
          },
        )
        .finally(() => setRequestCount((count) => count - 1));
    };

    loadVisibleArea();
    const moveSubscription = map.on('moveend', loadVisibleArea);
    const unsubscribeConnectivity = connectivity.onChange(loadVisibleArea);
    return () => {
      request?.controller.abort();
      moveSubscription.unsubscribe();
      unsubscribeConnectivity();
    };
  }, [connectivity, httpClient, map]);

  return { isLoading: requestCount > 0 };
}

function coversView(
  { bounds, kinds }: BasemapRequest,
  visibleBounds: LngLatBounds,
  visibleKinds: BasemapKind[],
): boolean {
  return (
    bounds.south <= visibleBounds.getSouth() &&
    bounds.west <= visibleBounds.getWest() &&
    bounds.north >= visibleBounds.getNorth() &&
    bounds.east >= visibleBounds.getEast() &&
    visibleKinds.every((kind) => kinds.includes(kind))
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
