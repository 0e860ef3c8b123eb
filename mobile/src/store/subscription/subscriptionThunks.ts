import type { Purchase } from 'services/billing/billing';
import { getFailureCode, type FailureCode } from 'api/apiFailure';
import { UNTRACKED_MUTATION } from 'api/baseApi';
import { wendApi, type ReceiptSubmission } from 'api/generatedApi';
import { selectIsOnline } from 'store/device/deviceSlice';
import { saveFavourite } from 'store/library/libraryThunks';
import { planOptionsChanged } from 'store/plan/planSlice';
import { updatePreferences } from 'store/preferences/preferencesThunks';
import {
  selectUser,
  selectUserId,
  userUpdated,
} from 'store/session/sessionSlice';
import type { AppThunk } from 'store/types';
import type { LockedAction } from 'types/navigation';
import {
  receiptReceived,
  receiptSettled,
  selectUnconfirmedReceipt,
} from './subscriptionSlice';

export type BillingOutcome =
  | 'subscribed'
  | 'cancelled'
  | 'deferred'
  | 'offline'
  | 'purchaseFailed'
  | 'restoreFailed'
  | 'nothingToRestore'
  | 'unconfirmed'
  | 'expired'
  | 'receiptInUse'
  | 'receiptInvalid';

export type BillingThunk = AppThunk<Promise<BillingOutcome>>;

const OUTCOMES_BY_REFUSAL: Partial<Record<FailureCode, BillingOutcome>> = {
  receipt_in_use: 'receiptInUse',
  receipt_invalid: 'receiptInvalid',
};

/** Marks `submission` as settled once the server has accepted or refused it. */
function submitReceipt(
  submission: ReceiptSubmission,
  userId: string,
): BillingThunk {
  return (dispatch, getState, { enqueueUserRequest }) =>
    enqueueUserRequest(async () => {
      if (userId !== selectUserId(getState())) return 'unconfirmed';
      const { data: user, error } = await dispatch(
        wendApi.endpoints.submitReceipt.initiate(
          submission,
          UNTRACKED_MUTATION,
        ),
      );
      if (user) {
        dispatch(receiptSettled(submission));
        dispatch(userUpdated(user));
        return user.tier === 'subscriber' ? 'subscribed' : 'expired';
      }
      const refusal = OUTCOMES_BY_REFUSAL[getFailureCode(error)];
      if (refusal) dispatch(receiptSettled(submission));
      return refusal ?? 'unconfirmed';
    });
}

function submitPurchase(
  { receipt }: Purchase,
  userId: string,
  { isRenewal = false } = {},
): BillingThunk {
  return async (dispatch, getState) => {
    if (userId !== selectUserId(getState())) return 'unconfirmed';
    const submission = { receipt, isRenewal };
    dispatch(receiptReceived(submission));
    return dispatch(submitReceipt(submission, userId));
  };
}

export function retryConfirmation(): BillingThunk {
  return async (dispatch, getState) => {
    const userId = selectUserId(getState());
    const submission = selectUnconfirmedReceipt(getState());
    if (!userId || submission === null) return 'cancelled';
    return dispatch(submitReceipt(submission, userId));
  };
}

export function purchasePlan(planId: string): BillingThunk {
  return async (dispatch, getState, { purchaseClaims, services }) => {
    const userId = selectUserId(getState());
    if (!userId) return 'cancelled';
    if (!selectIsOnline(getState())) return 'offline';

    // Stored first, since the process can end while the payment sheet is open.
    await purchaseClaims.addBuyer(userId);
    const result = await services.billing.purchase(planId).catch(() => null);
    if (!result) return 'purchaseFailed';
    if (result.status === 'cancelled') await purchaseClaims.removeBuyer(userId);
    if (result.status !== 'purchased') return result.status;

    await purchaseClaims.addClaimant(result.purchase.transactionId, userId);
    return dispatch(submitPurchase(result.purchase, userId));
  };
}

export function restorePurchase(): BillingThunk {
  return async (dispatch, getState, { purchaseClaims, services }) => {
    const userId = selectUserId(getState());
    if (!userId) return 'cancelled';
    if (!selectIsOnline(getState())) return 'offline';

    let purchase: Purchase | null;
    try {
      purchase = await services.billing.restore();
    } catch {
      return 'restoreFailed';
    }
    if (!purchase) return 'nothingToRestore';

    await purchaseClaims.addClaimant(purchase.transactionId, userId);
    return dispatch(submitPurchase(purchase, userId));
  };
}

/** Submits a purchase that the store reported unasked. Only its claimant can start a subscription with it. */
export function handleStatusChange(purchase: Purchase): AppThunk {
  return async (dispatch, getState, { purchaseClaims }) => {
    const user = selectUser(getState());
    if (!user) return;
    const claimantIds = await purchaseClaims.resolveClaimantIds(
      purchase.transactionId,
    );
    const isRenewal = !claimantIds.includes(user.id);
    if (isRenewal && user.subscriptionStatus === 'none') return;
    await dispatch(submitPurchase(purchase, user.id, { isRenewal }));
  };
}

export function resumeLockedAction(action: LockedAction): AppThunk {
  return async (dispatch) => {
    switch (action.type) {
      case 'distance':
        dispatch(planOptionsChanged({ requestedKm: action.requestedKm }));
        break;
      case 'favourite':
        await dispatch(
          saveFavourite({ route: action.route, name: action.route.name }),
        );
        break;
      case 'wallpaper':
        await dispatch(
          updatePreferences({ widgetWallpaperId: action.wallpaperId }),
        );
    }
  };
}
