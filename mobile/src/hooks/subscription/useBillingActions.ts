import { useState } from 'react';

import { useExclusiveAction } from 'hooks/common/useExclusiveAction';
import { useAppDispatch, useAppSelector } from 'hooks/common/useStore';
import type {
  BillingOutcome,
  BillingThunk,
} from 'store/subscription/billingOutcome';
import {
  purchasePlan,
  restorePurchase,
} from 'store/subscription/purchaseThunks';
import { retryConfirmation } from 'store/subscription/receiptThunks';
import {
  pendingPurchaseChanged,
  selectPendingOutcome,
} from 'store/subscription/subscriptionSlice';
import type { LockedAction } from 'types/navigation';

type BillingOperation = 'purchase' | 'restore' | 'confirm';

export interface BillingActions {
  pendingOperation: BillingOperation | null;
  /** The state of a pending purchase, or else the result of the last operation. */
  outcome: BillingOutcome | null;
  startPurchase(planId: string): void;
  startRestore(): void;
  startConfirmation(): void;
  /** A store sends no event when it declines a deferred purchase. */
  dismissDeferredPurchase(): void;
}

/** Runs one store operation at a time. `lockedAction` is performed once a purchase completes. */
export function useBillingActions(lockedAction?: LockedAction): BillingActions {
  const dispatch = useAppDispatch();
  const pendingOutcome = useAppSelector(selectPendingOutcome);
  const { runExclusive } = useExclusiveAction();
  const [pendingOperation, setPendingOperation] =
    useState<BillingOperation | null>(null);
  const [lastOutcome, setLastOutcome] = useState<BillingOutcome | null>(null);

  function runOperation(
    operation: BillingOperation,
    thunk: BillingThunk,
  ): void {
    void runExclusive(async () => {
      setPendingOperation(operation);
      setLastOutcome(null);
      const outcome = await dispatch(thunk).catch((): BillingOutcome =>
        operation === 'restore' ? 'storeUnreachable' : 'purchaseFailed',
      );
      // These two are read from the store, where they outlive this screen.
      const isPending = outcome === 'deferred' || outcome === 'unconfirmed';
      setLastOutcome(isPending ? null : outcome);
      setPendingOperation(null);
    });
  }

  // Each receipt is unconfirmed for the duration of its first request.
  const isFirstRequest =
    pendingOutcome === 'unconfirmed' &&
    (pendingOperation === 'purchase' || pendingOperation === 'restore');
  return {
    pendingOperation,
    outcome: isFirstRequest ? null : (pendingOutcome ?? lastOutcome),
    startPurchase: (planId) =>
      runOperation('purchase', purchasePlan(planId, lockedAction)),
    startRestore: () => runOperation('restore', restorePurchase(lockedAction)),
    startConfirmation: () => runOperation('confirm', retryConfirmation()),
    dismissDeferredPurchase: () => dispatch(pendingPurchaseChanged(null)),
  };
}
