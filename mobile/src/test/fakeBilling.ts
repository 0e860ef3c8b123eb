import type { Billing, Plan, Purchase } from 'services/billing/billing';

const PLANS: Plan[] = [
  {
    id: 'monthly',
    period: 'monthly',
    billedPrice: '$4.00',
    pricePerMonth: '$4.00',
  },
  {
    id: 'annual',
    period: 'annual',
    billedPrice: '$36.00',
    pricePerMonth: '$3.00',
  },
];

export const PURCHASE: Purchase = {
  transactionId: 'transaction-1',
  receipt: 'receipt-1',
};

export function createBillingMock() {
  const listeners = new Set<(purchase: Purchase) => void>();
  let latestPurchase: Purchase | null = null;

  const billing: jest.Mocked<Billing> = {
    getPlans: jest.fn(async () => PLANS),
    purchase: jest.fn(async (_planId) => {
      latestPurchase = PURCHASE;
      return { status: 'purchased', purchase: PURCHASE };
    }),
    restore: jest.fn(async () => latestPurchase),
    onStatusChange: jest.fn((listener) => {
      listeners.add(listener);
      if (latestPurchase) listener(latestPurchase);
      return () => listeners.delete(listener);
    }),
  };

  return {
    ...billing,
    emitStatusChange(purchase: Purchase) {
      latestPurchase = purchase;
      listeners.forEach((listener) => listener(purchase));
    },
  };
}
