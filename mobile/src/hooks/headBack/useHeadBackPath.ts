import { useEffect, useEffectEvent, useState } from 'react';

import { useAppDispatch, useAppSelector } from 'hooks/common/useStore';
import { selectIsOnline } from 'store/device/deviceSlice';
import { findHeadBackPath, type HeadBackResult } from 'store/walk/pathThunks';
import type { Coordinate } from 'types/geo';
import { computeDistanceM } from 'utils/geo';
import type { ActiveWalk } from 'walk/snapshot';

/** Less than the off-route distance, so that the walker is on a path when they choose it. */
const REFRESH_DISTANCE_M = 30;

/** Null until the first result. Searches again as the walker moves, and when the connection changes. */
export function useHeadBackPath({
  status: { position },
  destination,
  plannedRoute,
}: ActiveWalk): HeadBackResult | null {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const [result, setResult] = useState<HeadBackResult | null>(null);
  const [origin, setOrigin] = useState<Coordinate | null>(null);
  if (
    position &&
    destination &&
    (!origin || computeDistanceM(origin, position) > REFRESH_DISTANCE_M)
  ) {
    setOrigin(position);
  }

  const findPath = useEffectEvent(
    async (start: Coordinate) =>
      destination &&
      dispatch(findHeadBackPath(start, destination, plannedRoute)),
  );
  useEffect(() => {
    if (!origin) return;
    let isCurrent = true;
    void findPath(origin).then((found) => isCurrent && setResult(found));
    return () => {
      isCurrent = false;
    };
  }, [origin, isOnline]);

  return result;
}
