import { useRef, useState } from 'react';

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
  // A second tap can arrive before the render that disables the button.
  const isRunning = useRef(false);

  function runOperation(
    operation: BillingOperation,
    thunk: BillingThunk,
  ): void {
    if (isRunning.current) return;
    isRunning.current = true;
    setPendingOperation(operation);
    if (operation !== 'confirm') setOutcome(null);
    dispatch(thunk)
      .then(setOutcome, () =>
        setOutcome(
          operation === 'restore' ? 'restoreFailed' : 'purchaseFailed',
        ),
      )
      .finally(() => {
        isRunning.current = false;
        setPendingOperation(null);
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
