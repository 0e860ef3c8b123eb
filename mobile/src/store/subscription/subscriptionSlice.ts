import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { ReceiptSubmission } from 'api/generatedApi';
import type { LockedAction } from 'types/navigation';

/** A purchase or restore that the user started and that has not made them a subscriber yet. */
export interface PendingPurchase {
  isDeferred: boolean;
  lockedAction?: LockedAction;
}

interface SubscriptionState {
  /** A receipt of the signed-in user that the server has neither accepted nor rejected. */
  unconfirmedReceipt: ReceiptSubmission | null;
  pendingPurchase: PendingPurchase | null;
  /** The locked action of the open Paywall, which performs it itself. */
  paywallAction: LockedAction | null;
}

const initialState: SubscriptionState = {
  unconfirmedReceipt: null,
  pendingPurchase: null,
  paywallAction: null,
};

export const subscriptionSlice = createSlice({
  name: 'subscription',
  initialState,
  reducers: {
    receiptReceived(state, { payload }: PayloadAction<ReceiptSubmission>) {
      state.unconfirmedReceipt = payload;
    },
    receiptSettled(state, { payload }: PayloadAction<ReceiptSubmission>) {
      if (shallowEqual(state.unconfirmedReceipt, payload)) {
        state.unconfirmedReceipt = null;
      }
    },
    pendingPurchaseChanged(
      state,
      { payload }: PayloadAction<PendingPurchase | null>,
    ) {
      state.pendingPurchase = payload;
    },
    paywallActionChanged(
      state,
      { payload }: PayloadAction<LockedAction | null>,
    ) {
      state.paywallAction = payload;
    },
  },
  selectors: {
    selectUnconfirmedReceipt: (state) => state.unconfirmedReceipt,
    selectPendingPurchase: (state) => state.pendingPurchase,
    selectPaywallAction: (state) => state.paywallAction,
    /** `deferred` waits for the store, and `unconfirmed` for the server. */
    selectPendingOutcome({ pendingPurchase, unconfirmedReceipt }) {
      if (pendingPurchase?.isDeferred) return 'deferred';
      return pendingPurchase && unconfirmedReceipt ? 'unconfirmed' : null;
    },
  },
});

export const {
  paywallActionChanged,
  pendingPurchaseChanged,
  receiptReceived,
  receiptSettled,
} = subscriptionSlice.actions;

export const {
  selectPaywallAction,
  selectPendingOutcome,
  selectPendingPurchase,
  selectUnconfirmedReceipt,
} = subscriptionSlice.selectors;
