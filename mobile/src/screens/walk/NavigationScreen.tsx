import { useEffect, type ReactElement } from 'react';

import { RouteGuidance } from 'components/walk/RouteGuidance';
import { useAppDispatch, useAppSelector } from 'hooks/common/useStore';
import {
  pendingRouteChanged,
  selectPendingRoute,
  selectWalkInProgress,
} from 'store/walk/walkSlice';

export function NavigationScreen(): ReactElement | null {
  const dispatch = useAppDispatch();
  const walk = useAppSelector(selectWalkInProgress);
  const pendingRoute = useAppSelector(selectPendingRoute);
  const route = walk?.route ?? pendingRoute;

  // Back withdraws a route that has not started. A walk in progress continues.
  useEffect(() => () => void dispatch(pendingRouteChanged(null)), [dispatch]);

  return (
    route && (
      <RouteGuidance
        route={route}
        plannedRoute={walk?.plannedRoute ?? pendingRoute}
        walk={walk}
      />
    )
  );
}
