import type { Purchase } from 'services/billing/billing';
import { getFailureCode, type FailureCode } from 'api/apiFailure';
import { UNTRACKED_MUTATION } from 'api/baseApi';
import { wendApi, type ReceiptSubmission } from 'api/generatedApi';
import {
  selectUser,
  selectUserId,
  userUpdated,
} from 'store/session/sessionSlice';
import type { AppThunk } from 'store/types';
import type { BillingOutcome, BillingThunk } from './billingOutcome';
import {
  pendingPurchaseChanged,
  receiptReceived,
  receiptSettled,
  selectPendingPurchase,
  selectUnconfirmedReceipt,
} from './subscriptionSlice';

const OUTCOMES_BY_REJECTION: Partial<Record<FailureCode, BillingOutcome>> = {
  receipt_in_use: 'receiptInUse',
  receipt_invalid: 'receiptInvalid',
};

/** Marks `submission` as settled once the server has accepted or rejected it. */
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
      const rejection = error && OUTCOMES_BY_REJECTION[getFailureCode(error)];
      if (!user && !rejection) return 'unconfirmed';

      dispatch(receiptSettled(submission));
      if (user) dispatch(userUpdated(user));
      if (user?.tier === 'subscriber') return 'subscribed';
      // The store keeps reporting an ended purchase while a deferred one awaits approval.
      if (selectPendingPurchase(getState())?.isDeferred === false) {
        dispatch(pendingPurchaseChanged(null));
      }
      return rejection ?? 'expired';
    });
}

export function submitPurchase(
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
