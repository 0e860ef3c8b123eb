import { useFocusEffect } from '@react-navigation/native';
import dayjs from 'dayjs';
import { useCallback, useState } from 'react';

import type { Clock } from 'services/clock/clock';
import { useServices } from 'services/servicesContext';

const CHECK_INTERVAL_MS = 60_000;

function getTodayMs(clock: Clock): number {
  return dayjs(clock.getNowMs()).startOf('day').valueOf();
}

/** The start of the local day, kept current while the screen has focus. */
export function useTodayMs(): number {
  const { clock } = useServices();
  const [todayMs, setTodayMs] = useState(() => getTodayMs(clock));

  useFocusEffect(
    useCallback(() => {
      const updateToday = (): void => setTodayMs(getTodayMs(clock));
      updateToday();
      const timer = setInterval(updateToday, CHECK_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [clock]),
  );
  return todayMs;
}
