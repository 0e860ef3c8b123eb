import { i18n } from 'i18n';
import type { Route } from 'types/domain';
import type { Coordinate } from 'types/geo';
import type { MapMarker } from 'types/map';

/** Head back leads to the end of a one-way route, and to the start of any other walk. */
export function getDestinationKind(
  plannedRoute: Route | null,
): 'start' | 'end' {
  return plannedRoute?.loop === false ? 'end' : 'start';
}

export function buildDestinationMarker(
  plannedRoute: Route | null,
  destination: Coordinate,
): MapMarker {
  const destinationKind = getDestinationKind(plannedRoute);
  return {
    id: 'destination',
    kind: destinationKind === 'start' ? 'home' : 'finish',
    label: i18n.t(`headBack.marker.${destinationKind}`),
    ...destination,
  };
}
