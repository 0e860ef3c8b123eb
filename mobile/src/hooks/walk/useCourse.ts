import { useMemo } from 'react';

import { createCourses, selectCourse, type GuidedRoute } from 'tracking/course';
import type { MeasuredLine } from 'tracking/measuredLine';
import { createTracker } from 'tracking/tracker';
import { getRouteStatus, type RouteStatus } from 'tracking/trackerStatus';
import type { Geometry } from 'types/geo';

interface CourseState {
  /** In the direction of travel. */
  line: MeasuredLine;
  routeStatus: RouteStatus;
  /** The part still to walk. Its identity changes once a segment. */
  remainingGeometry: Geometry;
}

/** `liveStatus` is missing until the walk starts; the route's initial figures stand in for it. */
export function useCourse(
  route: GuidedRoute,
  liveStatus: RouteStatus | null | undefined,
): CourseState {
  const courses = useMemo(() => createCourses(route), [route]);
  const routeStatus =
    liveStatus ?? getRouteStatus(createTracker('manual', 0, 0), courses, 0);
  const { isReversed, pointIndex } = routeStatus;
  const { line } = selectCourse(courses, isReversed);
  const remainingGeometry = useMemo(
    () => line.geometry.slice(pointIndex),
    [line, pointIndex],
  );
  return { line, routeStatus, remainingGeometry };
}
