import { useClockMs } from 'hooks/common/useClockMs';
import { useAppSelector } from 'hooks/common/useStore';
import { selectWalkingSpeedKmh } from 'store/library/librarySlice';
import type { Route } from 'types/domain';
import { estimateMinutes } from 'utils/route/walkingTime';
import type { Departure } from 'utils/route/warnings';

/** Setting out on `route` now, at the user's own pace. */
export function useDeparture(route: Route): Departure {
  const departureMs = useClockMs('minute');
  const ownSpeedKmh = useAppSelector(selectWalkingSpeedKmh);
  return {
    departureMs,
    speedKmh: (route.actualKm / estimateMinutes(route, ownSpeedKmh)) * 60,
  };
}
