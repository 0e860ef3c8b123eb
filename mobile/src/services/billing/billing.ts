import type { Unsubscribe } from 'types/common';
import type { SubscriptionPeriod } from 'types/domain';

export const STORE_TIMEOUT_MS = 15_000;
/** Includes the time that the user spends on the payment sheet. */
export const PAYMENT_TIMEOUT_MS = 90_000;

/** Prices are formatted by the store, in the currency of the user's store account. */
export interface Plan {
  id: string;
  period: SubscriptionPeriod;
  billedPrice: string;
  pricePerMonth: string;
}

export interface Purchase {
  /** Stays the same when the subscription renews, is cancelled or lapses. */
  transactionId: string;
  /** Opaque to the app; the server's `PurchaseVerifier` reads it. */
  receipt: string;
}

/** `deferred` awaits an approval or a slow payment, and completes through `onStatusChange`. */
export type PurchaseResult =
  | { status: 'purchased'; purchase: Purchase }
  | { status: 'cancelled' | 'deferred' };

export interface Billing {
  getPlans(): Promise<Plan[]>;
  /** Shows the store's payment sheet. Rejects when the payment fails. */
  purchase(planId: string): Promise<PurchaseResult>;
  /** Resolves to the store account's latest purchase, or null when it has none. Precedes each `purchase`. */
  restore(): Promise<Purchase | null>;
  /**
   * Calls `listener` with the store account's latest purchase, if it has one, and again
   * after each change. The first call is what recovers an unconfirmed purchase.
   */
  onStatusChange(listener: (purchase: Purchase) => void): Unsubscribe;
}
