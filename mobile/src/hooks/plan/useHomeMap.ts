import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from 'hooks/common/useStore';
import { useServices } from 'services/servicesContext';
import { selectPosition } from 'store/location/locationSlice';
import { selectStart } from 'store/plan/planSelectors';
import { planOptionsChanged, selectPlanOptions } from 'store/plan/planSlice';
import type { Coordinate } from 'types/geo';
import type { MapCamera, MapViewProps } from 'types/map';
import { useCoveredAreas } from './useCoveredAreas';

const START_ZOOM = 14.5;
const AREA_ZOOM = 13.5;

export function useHomeMap(): {
  mapProps: Omit<MapViewProps, 'insets'>;
  recentreMap: () => void;
} {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const start = useAppSelector(selectStart);
  const position = useAppSelector(selectPosition);
  const { manualStart } = useAppSelector(selectPlanOptions);
  const [firstRegion] = useCoveredAreas();
  // A pan frees the camera until the manual start changes.
  const [pan, setPan] = useState<{ manualStart: unknown } | null>(null);

  function getCamera(): MapCamera {
    if (pan?.manualStart === manualStart) return { mode: 'free' };
    if (start) return { mode: 'centre', centre: start, zoom: START_ZOOM };
    if (!firstRegion) return { mode: 'free' };
    return { mode: 'centre', centre: firstRegion.centre, zoom: AREA_ZOOM };
  }

  function dropPin({ lat, lon }: Coordinate): void {
    haptics.playPattern('selection');
    const name = t('home.droppedPin');
    dispatch(planOptionsChanged({ manualStart: { lat, lon, name } }));
  }

  return {
    mapProps: {
      camera: getCamera(),
      position: position ?? undefined,
      markers: manualStart
        ? [
            {
              ...manualStart,
              id: 'start',
              kind: 'start',
              label: manualStart.name,
            },
          ]
        : [],
      onUserPan: () => setPan({ manualStart }),
      onLongPress: dropPin,
    },
    recentreMap: () => setPan(null),
  };
}
