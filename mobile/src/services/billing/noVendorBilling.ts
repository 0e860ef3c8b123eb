import type { Billing } from './billing';

/** Billing with no store attached: it offers no plans and holds no purchase. */
export const noVendorBilling: Billing = {
  getPlans: async () => [],
  async purchase(planId) {
    throw new Error(`Cannot purchase planId "${planId}": no store is attached`);
  },
  restore: async () => null,
  onStatusChange: () => () => undefined,
};
