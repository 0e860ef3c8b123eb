import { useFocusEffect } from '@react-navigation/native';
import dayjs from 'dayjs';
import { useCallback, useState } from 'react';

import type { Clock } from 'services/clock/clock';
import { useServices } from 'services/servicesContext';

const CHECK_INTERVAL_MS = 60_000;

type TimeUnit = 'minute' | 'day';

function getStartMs(clock: Clock, unit: TimeUnit): number {
  return dayjs(clock.getNowMs()).startOf(unit).valueOf();
}

/** The start of the current local `unit`, kept current while the screen has focus. */
export function useClockMs(unit: TimeUnit): number {
  const { clock } = useServices();
  const [startMs, setStartMs] = useState(() => getStartMs(clock, unit));

  useFocusEffect(
    useCallback(() => {
      const updateStart = (): void => setStartMs(getStartMs(clock, unit));
      updateStart();
      const timer = setInterval(updateStart, CHECK_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [clock, unit]),
  );
  return startMs;
}
