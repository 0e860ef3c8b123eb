import { useEffect, useState } from 'react';

import type { Plan } from 'services/billing/billing';
import { useServices } from 'services/servicesContext';

interface PlanList {
  /** Annual first. Null while loading; empty when the store fails or offers none. */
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
    billing.getPlans().then(
      (storePlans) => setPlans(sortAnnualFirst(storePlans)),
      () => setPlans([]),
    );
  }, [billing, isLoading]);

  return { plans, reloadPlans: () => setPlans(null) };
}
