import { libraryApi } from 'store/library/libraryApi';
import { getWeekPeriod, sumDistanceByDay } from 'utils/calendar';

interface WeekTotals {
  walkCount: number;
  distanceKm: number;
  movingSeconds: number;
  days: ReturnType<typeof sumDistanceByDay>;
}

export function useWeekTotals(todayMs: number): WeekTotals {
  const week = getWeekPeriod(todayMs);
  const { data: walks = [] } = libraryApi.useListWalkTotalsQuery(week);
  return {
    walkCount: walks.length,
    distanceKm: walks.reduce((sum, walk) => sum + walk.distanceKm, 0),
    movingSeconds: walks.reduce((sum, walk) => sum + walk.movingSeconds, 0),
    days: sumDistanceByDay(walks, week),
  };
}
