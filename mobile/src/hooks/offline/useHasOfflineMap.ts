import { useMemo } from 'react';

import { useAppSelector } from 'hooks/common/useStore';
import { selectHasOfflineMap } from 'store/offline/offlineMapsSlice';
import { listOfflineMapKeys, type MappedRoute } from 'utils/offlineMapKey';

export function useHasOfflineMap(route: MappedRoute | null): boolean {
  const keys = useMemo(() => (route ? listOfflineMapKeys(route) : []), [route]);
  return useAppSelector((state) => selectHasOfflineMap(state, keys));
}
