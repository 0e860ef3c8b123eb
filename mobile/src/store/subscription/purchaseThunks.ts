import pTimeout from 'p-timeout';

import { getFailureCode } from 'api/apiFailure';
import { UNTRACKED_MUTATION } from 'api/baseApi';
import { wendApi } from 'api/generatedApi';
import {
  PAYMENT_TIMEOUT_MS,
  STORE_TIMEOUT_MS,
  type Billing,
  type Purchase,
} from 'services/billing/billing';
import { selectIsOnline } from 'store/device/deviceSlice';
import { selectUserId } from 'store/session/sessionSlice';
import type { AppThunk } from 'store/types';
import type { LockedAction } from 'types/navigation';
import type { BillingThunk } from './billingOutcome';
import { submitPurchase } from './receiptThunks';
import {
  pendingPurchaseChanged,
  type PendingPurchase,
} from './subscriptionSlice';

interface Buyer {
  userId: string;
  lockedAction: LockedAction | undefined;
}

function fetchLatestPurchase(
  billing: Billing,
): Promise<Purchase | null | 'storeUnreachable'> {
  return pTimeout(billing.restore(), { milliseconds: STORE_TIMEOUT_MS }).catch(
    () => 'storeUnreachable',
  );
}

/** The store can answer after `userId` has signed out. */
function setPendingPurchase(
  userId: string,
  pendingPurchase: PendingPurchase | null,
): AppThunk<void> {
  return (dispatch, getState) => {
    if (userId !== selectUserId(getState())) return;
    dispatch(pendingPurchaseChanged(pendingPurchase));
  };
}

function claimPurchase(
  purchase: Purchase,
  { userId, lockedAction }: Buyer,
): BillingThunk {
  return async (dispatch, _getState, { purchaseClaims }) => {
    const { transactionId } = purchase;
    const previousIds = await purchaseClaims.replaceClaimantIds(transactionId, [
      userId,
    ]);
    await purchaseClaims.removeBuyer(userId);
    dispatch(setPendingPurchase(userId, { isDeferred: false, lockedAction }));
    const outcome = await dispatch(submitPurchase(purchase, userId));
    if (outcome === 'receiptInUse' || outcome === 'expired') {
      await purchaseClaims.replaceClaimantIds(transactionId, previousIds);
    }
    return outcome;
  };
}

/** `endedPurchase` is the store account's latest, whose transaction id the payment can reuse. */
function requestPayment(
  planId: string,
  buyer: Buyer,
  endedPurchase: Purchase | null,
): BillingThunk {
  return async (dispatch, _getState, { purchaseClaims, services }) => {
    const { userId, lockedAction } = buyer;
    // Stored first, since the process can end while the payment sheet is open.
    await purchaseClaims.addBuyer(userId);
    const endedId = endedPurchase?.transactionId;
    const previousIds = endedId
      ? await purchaseClaims.replaceClaimantIds(endedId, [userId])
      : [];
    dispatch(setPendingPurchase(userId, { isDeferred: false, lockedAction }));

    const result = await services.billing.purchase(planId).catch(() => null);
    if (result?.status === 'purchased') {
      return dispatch(claimPurchase(result.purchase, buyer));
    }
    if (result?.status === 'deferred') {
      dispatch(setPendingPurchase(userId, { isDeferred: true, lockedAction }));
      return 'deferred';
    }
    dispatch(setPendingPurchase(userId, null));
    // The user stays a buyer after a failure, since the store may still have charged them.
    if (!result) return 'purchaseFailed';
    await purchaseClaims.removeBuyer(userId);
    if (endedId) await purchaseClaims.replaceClaimantIds(endedId, previousIds);
    return 'cancelled';
  };
}

/** Opens the payment sheet only if the store account has no active purchase. */
export function purchasePlan(
  planId: string,
  lockedAction?: LockedAction,
): BillingThunk {
  return async (dispatch, getState, { services }) => {
    const userId = selectUserId(getState());
    if (!userId) return 'cancelled';
    if (!selectIsOnline(getState())) return 'offline';
    const buyer = { userId, lockedAction };

    const latestPurchase = await fetchLatestPurchase(services.billing);
    if (latestPurchase === 'storeUnreachable') return latestPurchase;
    if (latestPurchase) {
      const { data, error } = await dispatch(
        wendApi.endpoints.preparePurchase.initiate(
          { receipt: latestPurchase.receipt },
          UNTRACKED_MUTATION,
        ),
      );
      const failureCode = error && getFailureCode(error);
      if (failureCode === 'receipt_in_use') return 'storeAccountInUse';
      // A store stops verifying a receipt some time after it has ended.
      if (failureCode && failureCode !== 'receipt_invalid') return 'offline';
      if (data?.isPaymentRequired === false) {
        return dispatch(claimPurchase(latestPurchase, buyer));
      }
    }
    if (userId !== selectUserId(getState())) return 'cancelled';

    // A payment that ends after the timeout is still submitted.
    return pTimeout(dispatch(requestPayment(planId, buyer, latestPurchase)), {
      milliseconds: PAYMENT_TIMEOUT_MS,
      fallback: () => 'purchaseTimedOut' as const,
    });
  };
}

export function restorePurchase(lockedAction?: LockedAction): BillingThunk {
  return async (dispatch, getState, { services }) => {
    const userId = selectUserId(getState());
    if (!userId) return 'cancelled';
    if (!selectIsOnline(getState())) return 'offline';

    const purchase = await fetchLatestPurchase(services.billing);
    if (purchase === 'storeUnreachable') return purchase;
    if (!purchase) return 'nothingToRestore';
    return dispatch(claimPurchase(purchase, { userId, lockedAction }));
  };
}
