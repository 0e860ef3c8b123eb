import { useState } from 'react';

import { useServices } from 'services/servicesContext';
import {
  getPeriod,
  shiftPeriod,
  type Period,
  type PeriodUnit,
} from 'utils/calendar';

export interface PeriodSelection {
  /** One page of consecutive periods, oldest first. */
  periods: Period[];
  selectedIndex: number;
  isLatestPage: boolean;
  selectIndex(index: number): void;
  selectUnit(unit: PeriodUnit): void;
  /** A negative `pageCount` moves to the past. Selects the page's last period. */
  shiftPage(pageCount: number): void;
}

/** Starts at the current week, and follows `todayMs`. */
export function usePeriodSelection(
  todayMs: number,
  pageSize: number,
): PeriodSelection {
  const { locale } = useServices();
  const [{ unit, periodsAgo }, setSelection] = useState({
    unit: 'week' as PeriodUnit,
    periodsAgo: 0,
  });
  const currentPeriod = getPeriod(unit, todayMs, locale.getFirstWeekday());
  const lastPeriodsAgo = periodsAgo - (periodsAgo % pageSize);
  const firstPeriodsAgo = lastPeriodsAgo + pageSize - 1;

  return {
    periods: Array.from({ length: pageSize }, (_, index) =>
      shiftPeriod(currentPeriod, index - firstPeriodsAgo),
    ),
    selectedIndex: firstPeriodsAgo - periodsAgo,
    isLatestPage: lastPeriodsAgo === 0,
    selectIndex: (index) =>
      setSelection({ unit, periodsAgo: firstPeriodsAgo - index }),
    selectUnit: (newUnit) => setSelection({ unit: newUnit, periodsAgo: 0 }),
    shiftPage: (pageCount) =>
      setSelection({ unit, periodsAgo: lastPeriodsAgo - pageCount * pageSize }),
  };
}
