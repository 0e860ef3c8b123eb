import { useEffect, useState } from 'react';

import { useServices } from 'services/servicesContext';

const TICK_INTERVAL_MS = 500;

/** Counts against the clock, so time spent in another app counts too. Starts on mount. */
export function useCountdown(durationSeconds: number): {
  remainingSeconds: number;
  restartCountdown: () => void;
} {
  const { clock } = useServices();
  const [startMs, setStartMs] = useState(() => clock.getNowMs());
  const [nowMs, setNowMs] = useState(startMs);
  const elapsedSeconds = Math.max(Math.floor((nowMs - startMs) / 1000), 0);
  const remainingSeconds = Math.max(durationSeconds - elapsedSeconds, 0);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(
      () => setNowMs(clock.getNowMs()),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [clock, isRunning]);

  return {
    remainingSeconds,
    restartCountdown: () => setStartMs(clock.getNowMs()),
  };
}
