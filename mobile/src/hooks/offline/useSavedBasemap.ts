import { useEffect, useState } from 'react';

import { useAppDispatch } from 'hooks/common/useStore';
import { buildSavedBasemap } from 'offline/savedBasemap';
import { loadSavedMap } from 'store/offline/offlineMapThunks';
import type { BasemapFeatures } from 'types/map';
import type { MappedRoute } from 'utils/offlineMapKey';
import { useHasOfflineMap } from './useHasOfflineMap';

/** Reads the offline map of `route`. Undefined while it loads, and without one. */
export function useSavedBasemap(
  route: MappedRoute | null,
): BasemapFeatures | undefined {
  const dispatch = useAppDispatch();
  const hasOfflineMap = useHasOfflineMap(route);
  const [basemap, setBasemap] = useState<BasemapFeatures>();

  useEffect(() => {
    if (!route || !hasOfflineMap) return;
    let isCurrent = true;
    void dispatch(loadSavedMap(route)).then((map) => {
      if (isCurrent) setBasemap(map ? buildSavedBasemap(map) : undefined);
    });
    return () => {
      isCurrent = false;
    };
  }, [dispatch, route, hasOfflineMap]);

  return hasOfflineMap ? basemap : undefined;
}
