import type { AppThunk } from 'store/types';

export type BillingOutcome =
  | 'subscribed'
  | 'cancelled'
  | 'deferred'
  | 'offline'
  | 'purchaseFailed'
  | 'purchaseTimedOut'
  | 'storeUnreachable'
  | 'nothingToRestore'
  | 'unconfirmed'
  | 'expired'
  | 'storeAccountInUse'
  | 'receiptInUse'
  | 'receiptInvalid';

export type BillingThunk = AppThunk<Promise<BillingOutcome>>;
