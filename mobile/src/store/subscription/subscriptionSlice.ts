import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SubscriptionState {
  /** A receipt of the signed-in user that the server has neither accepted nor refused. */
  unconfirmedReceipt: string | null;
}

const initialState: SubscriptionState = { unconfirmedReceipt: null };

export const subscriptionSlice = createSlice({
  name: 'subscription',
  initialState,
  reducers: {
    receiptReceived(state, { payload: receipt }: PayloadAction<string>) {
      state.unconfirmedReceipt = receipt;
    },
    receiptSettled(state, { payload: receipt }: PayloadAction<string>) {
      if (state.unconfirmedReceipt === receipt) state.unconfirmedReceipt = null;
    },
  },
  selectors: {
    selectUnconfirmedReceipt: (state) => state.unconfirmedReceipt,
  },
});

export const { receiptReceived, receiptSettled } = subscriptionSlice.actions;

export const { selectUnconfirmedReceipt } = subscriptionSlice.selectors;
