import { useState } from 'react';

import type { Route } from 'types/domain';

export interface RoutePages {
  routes: Route[];
  /** The shown route's index in `routes`. */
  index: number;
  showRoute(index: number): void;
}

/** Lists `firstRoute` and then each value that `latestRoute` has had. Shows a new one at once. */
export function useRouteHistory(
  firstRoute: Route | undefined,
  latestRoute: Route | null,
): RoutePages {
  const [laterRoutes, setLaterRoutes] = useState(
    latestRoute ? [latestRoute] : [],
  );
  const [chosenIndex, setChosenIndex] = useState<number | null>(null);
  if (latestRoute && latestRoute !== laterRoutes.at(-1)) {
    setLaterRoutes([...laterRoutes, latestRoute]);
    setChosenIndex(null);
  }

  const routes = firstRoute ? [firstRoute, ...laterRoutes] : laterRoutes;
  return {
    routes,
    index: chosenIndex ?? routes.length - 1,
    showRoute: setChosenIndex,
  };
}
