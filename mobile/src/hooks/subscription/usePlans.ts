import pTimeout from 'p-timeout';
import { useEffect, useState } from 'react';

import { STORE_TIMEOUT_MS, type Plan } from 'services/billing/billing';
import { useServices } from 'services/servicesContext';

interface PlanList {
  /** Annual first. Null while loading; empty when the store fails, times out or offers none. */
  plans: Plan[] | null;
  reloadPlans(): void;
}

function sortAnnualFirst(plans: Plan[]): Plan[] {
  return [
    ...plans.filter(({ period }) => period === 'annual'),
    ...plans.filter(({ period }) => period === 'monthly'),
  ];
}

export function usePlans(): PlanList {
  const { billing } = useServices();
  const [plans, setPlans] = useState<Plan[] | null>(null);
  const isLoading = plans === null;

  useEffect(() => {
    if (!isLoading) return;
    pTimeout(billing.getPlans(), { milliseconds: STORE_TIMEOUT_MS }).then(
      (storePlans) => setPlans(sortAnnualFirst(storePlans)),
      () => setPlans([]),
    );
  }, [billing, isLoading]);

  return { plans, reloadPlans: () => setPlans(null) };
}
