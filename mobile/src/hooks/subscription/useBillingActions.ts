import { useState } from 'react';

import { useExclusiveAction } from 'hooks/common/useExclusiveAction';
import { useAppDispatch, useAppSelector } from 'hooks/common/useStore';
import { selectUnconfirmedReceipt } from 'store/subscription/subscriptionSlice';
import {
  purchasePlan,
  restorePurchase,
  retryConfirmation,
  type BillingOutcome,
  type BillingThunk,
} from 'store/subscription/subscriptionThunks';

type BillingOperation = 'purchase' | 'restore' | 'confirm';

export interface BillingActions {
  pendingOperation: BillingOperation | null;
  /** The result of the last operation. */
  outcome: BillingOutcome | null;
  startPurchase(planId: string): void;
  startRestore(): void;
  startConfirmation(): void;
}

/** Runs one store operation at a time. */
export function useBillingActions(): BillingActions {
  const dispatch = useAppDispatch();
  const unconfirmedReceipt = useAppSelector(selectUnconfirmedReceipt);
  const [pendingOperation, setPendingOperation] =
    useState<BillingOperation | null>(null);
  const [outcome, setOutcome] = useState<BillingOutcome | null>(null);
  const { runExclusive } = useExclusiveAction();

  function runOperation(
    operation: BillingOperation,
    thunk: BillingThunk,
  ): void {
    void runExclusive(() => {
      setPendingOperation(operation);
      if (operation !== 'confirm') setOutcome(null);
      return dispatch(thunk)
        .then(setOutcome, () =>
          setOutcome(
            operation === 'restore' ? 'restoreFailed' : 'purchaseFailed',
          ),
        )
        .finally(() => setPendingOperation(null));
    });
  }

  const isSettledByRetry = outcome === 'unconfirmed' && !unconfirmedReceipt;
  return {
    pendingOperation,
    outcome: isSettledByRetry ? null : outcome,
    startPurchase: (planId) => runOperation('purchase', purchasePlan(planId)),
    startRestore: () => runOperation('restore', restorePurchase()),
    startConfirmation: () => runOperation('confirm', retryConfirmation()),
  };
}
