import { useEffect } from 'react';

import { useAppNavigation } from 'hooks/common/useAppNavigation';
import { useAppDispatch, useAppSelector } from 'hooks/common/useStore';
import { useFavourite } from 'hooks/library/useFavourite';
import {
  failureDismissed,
  selectGeneratedRoute,
  selectIsGenerating,
} from 'store/plan/planSlice';
import { regenerateRoute } from 'store/plan/planThunks';
import type { Route } from 'types/domain';

export interface PreviewedRoute {
  route: Route | null;
  isLoading: boolean;
  isRegenerating: boolean;
  regenerate: () => Promise<void>;
}

/** The favourite with `favouriteId`, or else the generated route. It stays until a new one arrives. */
export function usePreviewedRoute(favouriteId?: string): PreviewedRoute {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const generatedRoute = useAppSelector(selectGeneratedRoute);
  const isRegenerating = useAppSelector(selectIsGenerating);
  const { favourite, isLoading } = useFavourite(favouriteId);
  const route = favouriteId ? (favourite?.route ?? null) : generatedRoute;

  // A failure belongs to the screen on which it happened.
  useEffect(() => {
    const dismissFailure = (): void => void dispatch(failureDismissed());
    dismissFailure();
    return dismissFailure;
  }, [dispatch]);

  async function regenerate(): Promise<void> {
    if (!route || !(await dispatch(regenerateRoute(route)))) return;
    if (favouriteId) navigation.setParams({ favouriteId: undefined });
  }

  return { route, isLoading, isRegenerating, regenerate };
}
