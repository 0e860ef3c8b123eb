import { useEffect, useState } from 'react';

import { useServices } from 'services/servicesContext';

const CHECK_INTERVAL_MS = 60_000;

/** Whether the phone's clock has reached `periodEnd`, an ISO timestamp. */
export function useHasPeriodEnded(
  periodEnd: string | null | undefined,
): boolean {
  const { clock } = useServices();
  const [hasEnded, setHasEnded] = useState(false);

  useEffect(() => {
    const updateHasEnded = (): void =>
      setHasEnded(!!periodEnd && Date.parse(periodEnd) <= clock.getNowMs());
    updateHasEnded();
    const timer = setInterval(updateHasEnded, CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock, periodEnd]);

  return hasEnded;
}
