import { useEffect, useState } from 'react';

import { useAppDispatch, useAppSelector } from 'hooks/common/useStore';
import { useFavourite } from 'hooks/library/useFavourite';
import { useRouteHistory, type RoutePages } from 'hooks/route/useRouteHistory';
import {
  failureDismissed,
  selectGeneratedRoute,
  selectIsGenerating,
} from 'store/plan/planSlice';
import { regenerateRoute } from 'store/plan/planThunks';
import type { Route } from 'types/domain';
import type { RequestChanges } from 'types/plan';
import { reverseRoute } from 'utils/route/reverseRoute';

export interface PreviewedRoute {
  /** In the shown direction. */
  route: Route;
  pages: RoutePages;
  isFromFavourite: boolean;
  isReversed: boolean;
  isRegenerating: boolean;
  toggleDirection(): void;
  regenerate(changes?: RequestChanges): void;
}

/**
 * The favourite with `favouriteId`, or else the generated route, followed by each route that
 * Regenerate adds. `preview` is null if there is no such route.
 */
export function usePreviewedRoute(favouriteId?: string): {
  preview: PreviewedRoute | null;
  isLoading: boolean;
} {
  const dispatch = useAppDispatch();
  const generatedRoute = useAppSelector(selectGeneratedRoute);
  const isRegenerating = useAppSelector(selectIsGenerating);
  const { favourite, isLoading } = useFavourite(favouriteId);
  const [reversedIds, setReversedIds] = useState<string[]>([]);
  // Beside a favourite, the store's route is Home's until a regeneration replaces it.
  const [homeRoute, setHomeRoute] = useState<Route | null>();
  const isOwnRoute =
    !favouriteId || (homeRoute !== undefined && generatedRoute !== homeRoute);
  const pages = useRouteHistory(
    favourite?.route,
    isOwnRoute ? generatedRoute : null,
  );

  // A failure belongs to the screen on which it happened.
  useEffect(() => {
    const dismissFailure = (): void => void dispatch(failureDismissed());
    dismissFailure();
    return dismissFailure;
  }, [dispatch]);

  const route = pages.routes.at(pages.index);
  if (!route) return { preview: null, isLoading };
  const isReversed = reversedIds.includes(route.id);
  return {
    isLoading,
    preview: {
      route: isReversed ? reverseRoute(route) : route,
      pages,
      isFromFavourite: route === favourite?.route,
      isReversed,
      isRegenerating,
      toggleDirection: () =>
        setReversedIds(
          isReversed
            ? reversedIds.filter((id) => id !== route.id)
            : [...reversedIds, route.id],
        ),
      regenerate(changes) {
        if (homeRoute === undefined) setHomeRoute(generatedRoute);
        void dispatch(regenerateRoute(route, changes));
      },
    },
  };
}
