import { useMemo, useState } from 'react';

import { useAppDispatch } from 'hooks/common/useStore';
import { measurePlannedRoute } from 'store/walk/walkCommands';
import type { Geometry } from 'types/geo';
import type { ActiveWalk } from 'walk/snapshot';

interface PlannedRemainder {
  geometry: Geometry;
  lengthM: number;
}

/** The part of the planned route that is still to walk. Null for a plain recording. */
export function usePlannedRemainder({
  plannedRoute,
  status,
}: ActiveWalk): PlannedRemainder | null {
  const dispatch = useAppDispatch();
  // While the walker is heading back, `status.route` describes that path.
  const [leftRouteStatus] = useState(() => dispatch(measurePlannedRoute()));
  const routeStatus = leftRouteStatus ?? status.route;
  const { isReversed, pointIndex } = routeStatus ?? {};
  const geometry = useMemo(() => {
    const line = [...(plannedRoute?.geometry ?? [])];
    return (isReversed ? line.reverse() : line).slice(pointIndex);
  }, [plannedRoute, isReversed, pointIndex]);

  return (
    plannedRoute && routeStatus && { geometry, lengthM: routeStatus.remainingM }
  );
}
