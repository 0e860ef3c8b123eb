import { i18n } from 'i18n';
import type { Route } from 'types/domain';
import type { MapMarker } from 'types/map';
import { convertToCoordinate } from './geo';
import { listPlaces } from './route/places';

/**
 * The places, the finish of a one-way route that does not end at a place, and the start.
 * A later marker draws over an earlier one.
 */
export function buildRouteMarkers({
  geometry,
  loop,
  waypoints,
}: Pick<Route, 'geometry' | 'loop' | 'waypoints'>): MapMarker[] {
  const start: MapMarker = {
    id: 'start',
    kind: 'start',
    label: i18n.t('routePreview.startMarker'),
    ...convertToCoordinate(geometry[0]),
  };
  const finish: MapMarker = {
    id: 'finish',
    kind: 'finish',
    label: i18n.t('routePreview.finishMarker'),
    ...convertToCoordinate(geometry[geometry.length - 1]),
  };
  const places = listPlaces({ waypoints }).map(
    ({ id, group, name, lat, lon }) => ({
      id,
      kind: group,
      label: name,
      lat,
      lon,
    }),
  );
  const endsAtPlace = places.some(
    ({ lat, lon }) => lat === finish.lat && lon === finish.lon,
  );
  return loop || endsAtPlace ? [...places, start] : [...places, finish, start];
}
