import { createSlice } from '@reduxjs/toolkit';

import { connectivityChanged } from 'store/lifecycle';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: { isOnline: true },
  reducers: {},
  extraReducers: (builder) => {
    builder.addCase(connectivityChanged, (state, { payload }) => {
      state.isOnline = payload.isOnline;
    });
  },
  selectors: { selectIsOnline: (state) => state.isOnline },
});

export const { selectIsOnline } = deviceSlice.selectors;
