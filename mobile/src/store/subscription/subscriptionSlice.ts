import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { ReceiptSubmission } from 'api/generatedApi';

interface SubscriptionState {
  /** A receipt of the signed-in user that the server has neither accepted nor refused. */
  unconfirmedReceipt: ReceiptSubmission | null;
}

const initialState: SubscriptionState = { unconfirmedReceipt: null };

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
  },
  selectors: {
    selectUnconfirmedReceipt: (state) => state.unconfirmedReceipt,
  },
});

export const { receiptReceived, receiptSettled } = subscriptionSlice.actions;

export const { selectUnconfirmedReceipt } = subscriptionSlice.selectors;
