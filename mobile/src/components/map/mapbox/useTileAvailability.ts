import type { MapView } from '@rnmapbox/maps';
import { useRef, type RefObject } from 'react';

import { BASEMAP_GROUND_LAYER_IDS } from './Basemap';

interface TileEventHandlers {
  onMapIdle: () => void;
  onMapLoadingError: () => void;
}

/**
 * Mapbox reports an error for each failed tile or font, and nothing when it recovers.
 * After an error, tiles count as unavailable for as long as none of their features is on screen.
 */
export function useTileAvailability(
  mapRef: RefObject<MapView | null>,
  onChange?: (isAvailable: boolean) => void,
): TileEventHandlers {
  const hasErrorRef = useRef(false);

  const checkRenderedFeatures = async (): Promise<void> => {
    const result = await mapRef.current
      ?.queryRenderedFeaturesInRect([], [], BASEMAP_GROUND_LAYER_IDS)
      // The query rejects while the native view is being created or removed.
      .catch(() => undefined);
    if (!result) return;

    const isAvailable = result.features.length > 0;
    hasErrorRef.current = !isAvailable;
    onChange?.(isAvailable);
  };

  return {
    onMapIdle() {
      if (hasErrorRef.current) void checkRenderedFeatures();
    },
    onMapLoadingError() {
      if (hasErrorRef.current) return;
      hasErrorRef.current = true;
      void checkRenderedFeatures();
    },
  };
}
