import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from 'hooks/common/useStore';
import { useCompassHeading } from 'hooks/map/useCompassHeading';
import { useServices } from 'services/servicesContext';
import { selectPosition } from 'store/location/locationSlice';
import { selectItinerary } from 'store/plan/itinerarySlice';
import { selectStart } from 'store/plan/planSelectors';
import { selectPlanOptions } from 'store/plan/planSlice';
import { choosePlace } from 'store/plan/planThunks';
import type { Coordinate } from 'types/geo';
import type { MapCamera, MapMarker, MapViewProps } from 'types/map';
import type { ChosenPlace } from 'types/plan';
import { computeBounds, convertToLatLon } from 'utils/geo';
import { useCoveredAreas } from './useCoveredAreas';

const START_ZOOM = 14.5;
const AREA_ZOOM = 13.5;

interface HomeMap {
  mapProps: Omit<MapViewProps, 'insets'>;
  /** The point of a long press, until the user gives it a role. */
  droppedPin: ChosenPlace | null;
  dismissPin: () => void;
  recentreMap: () => void;
}

function buildMarker(
  { lat, lon, name }: ChosenPlace,
  kind: MapMarker['kind'],
  number?: number,
): MapMarker {
  return { id: `${kind}/${lat}/${lon}`, kind, label: name, lat, lon, number };
}

export function useHomeMap(): HomeMap {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const start = useAppSelector(selectStart);
  const position = useAppSelector(selectPosition);
  const heading = useCompassHeading();
  const { manualStart } = useAppSelector(selectPlanOptions);
  const { stops, end } = useAppSelector(selectItinerary);
  const [firstRegion] = useCoveredAreas();
  const [droppedPin, setDroppedPin] = useState<ChosenPlace | null>(null);
  // A pan frees the camera until the chosen places change.
  const [pannedPlacesKey, setPannedPlacesKey] = useState<string | null>(null);

  const markers = [
    ...stops.map((stop, index) => buildMarker(stop, 'stop', index + 1)),
    ...(end ? [buildMarker(end, 'finish')] : []),
    ...(manualStart ? [buildMarker(manualStart, 'start')] : []),
  ];
  const placesKey = markers.map(({ id }) => id).join();

  function getCamera(): MapCamera {
    if (pannedPlacesKey === placesKey) return { mode: 'free' };
    if (stops.length > 0 || end) {
      const points = start ? [start, ...markers] : markers;
      return {
        mode: 'fit',
        bounds: computeBounds(points.map(convertToLatLon)),
      };
    }
    if (start) return { mode: 'centre', centre: start, zoom: START_ZOOM };
    if (!firstRegion) return { mode: 'free' };
    return { mode: 'centre', centre: firstRegion.centre, zoom: AREA_ZOOM };
  }

  function dropPin({ lat, lon }: Coordinate): void {
    haptics.playPattern('selection');
    const pin = { lat, lon, name: t('home.droppedPin') };
    if (start) setDroppedPin(pin);
    else dispatch(choosePlace('start', pin));
  }

  return {
    mapProps: {
      camera: getCamera(),
      position: position ?? undefined,
      heading,
      markers: droppedPin
        ? [...markers, { ...buildMarker(droppedPin, 'stop'), id: 'pin' }]
        : markers,
      onUserPan: () => setPannedPlacesKey(placesKey),
      onLongPress: dropPin,
    },
    droppedPin,
    dismissPin: () => setDroppedPin(null),
    recentreMap: () => setPannedPlacesKey(null),
  };
}
