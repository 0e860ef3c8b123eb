import { createCourses } from 'tracking/course';
import type { Route } from 'types/domain';
import { listPlaces, type RoutePlace } from 'utils/route/places';

/** Waypoints that were stored without `offsetM` are located on the line. */
export function useRoutePlaces(route: Route): RoutePlace[] {
  const hasOffsets = route.waypoints.every(
    ({ offsetM }) => typeof offsetM === 'number',
  );
  const { waypoints } = hasOffsets ? route : createCourses(route).forward;
  return listPlaces({ waypoints, end: route.end });
}
