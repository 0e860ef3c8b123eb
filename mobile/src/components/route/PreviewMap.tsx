import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FLOATING_BUTTON_INSET } from 'components/map/mapAppearance';
import { RouteMap } from 'components/offline/RouteMap';
import { useFitCamera } from 'hooks/map/useFitCamera';
import type { RoutePages } from 'hooks/route/useRouteHistory';
import type { RouteSelectionState } from 'hooks/route/useRouteSelection';
import { SIZE, SPACE } from 'theme';
import { createMeasuredLine, getCoordinateAt } from 'tracking/measuredLine';
import type { Route } from 'types/domain';
import type { Geometry } from 'types/geo';
import type { MapMarker } from 'types/map';
import type { RoutePlace } from 'utils/route/places';
import { buildRouteMarkers } from 'utils/routeMarkers';

/** More faint lines than this hide the streets. */
const MAX_OTHER_ROUTE_COUNT = 2;

interface Props {
  route: Route;
  pages: RoutePages;
  places: RoutePlace[];
  selection: RouteSelectionState;
  /** Of the shown warning. The camera fits these in place of the route. */
  warningStretches: Geometry[] | undefined;
  /** A new value fits the camera again after the user has moved the map. */
  cameraKey: string;
  controlsTop: number;
  sheetHeight: number;
}

export function PreviewMap({
  route,
  pages,
  places,
  selection: { placeId, profileOffsetM, toggleItem },
  warningStretches,
  cameraKey,
  controlsTop,
  sheetHeight,
}: Props): ReactElement {
  const { t } = useTranslation();
  const cameraProps = useFitCamera(
    cameraKey,
    warningStretches?.flat() ?? route.geometry,
  );
  const otherRoutes = pages.routes
    .filter((_, index) => index !== pages.index)
    .slice(-MAX_OTHER_ROUTE_COUNT)
    .map(({ geometry }) => geometry);

  const markers = buildRouteMarkers(route).map((marker): MapMarker => {
    const place = places.find(({ id }) => id === marker.id);
    if (!place) return marker;
    const { id, name, number } = place;
    return {
      ...marker,
      label: t('routePlaces.marker', { number, name }),
      number,
      isSelected: id === placeId,
      onPress: () => toggleItem('place', id),
    };
  });
  const line = createMeasuredLine(route.geometry);
  const cursor: MapMarker | false = profileOffsetM !== undefined && {
    id: 'cursor',
    kind: 'cursor',
    label: t('elevation.cursor'),
    ...getCoordinateAt(line, profileOffsetM),
  };

  return (
    <RouteMap
      {...cameraProps}
      offlineRoute={route}
      labelTop={controlsTop}
      labelRightMargin={SIZE.touchTarget + SPACE.x2}
      insets={{ top: controlsTop + FLOATING_BUTTON_INSET, bottom: sheetHeight }}
      otherRoutes={otherRoutes}
      plannedLine={route.geometry}
      warningStretches={warningStretches}
      markers={cursor ? [...markers, cursor] : markers}
    />
  );
}
