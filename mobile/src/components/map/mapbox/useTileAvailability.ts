import type { MapView } from '@rnmapbox/maps';
import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';

import { useAppSelector } from 'hooks/common/useStore';
import { selectIsOnline } from 'store/device/deviceSlice';

const GROUND_LAYER_IDS = [
  'park',
  'wood',
  'water',
  'path',
  'street',
  'busyRoad',
];

interface TileEventHandlers {
  onDidFinishLoadingStyle: () => void;
  onMapIdle: () => void;
  onMapLoadingError: () => void;
}

/**
 * On iOS, Mapbox reports an error for each failed tile or font, and nothing when it recovers.
 * On Android it reports no errors. After an error and while offline, tiles count as
 * unavailable for as long as none of their features is on screen.
 */
export function useTileAvailability(
  mapRef: RefObject<MapView | null>,
  onChange?: (isAvailable: boolean) => void,
): TileEventHandlers {
  const isOnline = useAppSelector(selectIsOnline);
  const hasErrorRef = useRef(false);

  async function checkRenderedFeatures(): Promise<void> {
    if (isOnline && !hasErrorRef.current) return;
    const result = await mapRef.current
      ?.queryRenderedFeaturesInRect([], [], GROUND_LAYER_IDS)
      // The query rejects while the native view is being created or removed.
      .catch(() => undefined);
    if (!result) return;

    const isAvailable = result.features.length > 0;
    hasErrorRef.current = !isAvailable;
    onChange?.(isAvailable);
  }

  const handleConnectivityChange = useEffectEvent(checkRenderedFeatures);
  useEffect(() => void handleConnectivityChange(), [isOnline]);

  return {
    onDidFinishLoadingStyle: () => void checkRenderedFeatures(),
    onMapIdle: () => void checkRenderedFeatures(),
    onMapLoadingError() {
      if (hasErrorRef.current) return;
      hasErrorRef.current = true;
      void checkRenderedFeatures();
    },
  };
}
