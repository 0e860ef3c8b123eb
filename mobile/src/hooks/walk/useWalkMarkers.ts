import { useMemo } from 'react';

import type { MapMarker } from 'types/map';
import { buildRouteMarkers } from 'utils/routeMarkers';
import { buildDestinationMarker } from 'utils/walk/destination';
import { buildNoteMarkers } from 'utils/walk/noteMarkers';
import { getRouteEnd, type FollowedRoute } from 'walk/headBack';
import type { ActiveWalk } from 'walk/snapshot';

/** The markers of `route`, or only its end while heading back, and those of the walk's notes. */
export function useWalkMarkers(
  route: FollowedRoute,
  walk: ActiveWalk | null,
): MapMarker[] {
  const { headBack, notes, plannedRoute = null } = walk ?? {};
  return useMemo(
    () => [
      ...(headBack
        ? [buildDestinationMarker(plannedRoute, getRouteEnd(route))]
        : buildRouteMarkers(route)),
      ...buildNoteMarkers(notes ?? []),
    ],
    [route, headBack, plannedRoute, notes],
  );
}
