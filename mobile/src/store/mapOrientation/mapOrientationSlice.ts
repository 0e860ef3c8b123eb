import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type MapOrientation = 'northUp' | 'directionUp';

const initialState: { orientation: MapOrientation } = {
  orientation: 'northUp',
};

export const mapOrientationSlice = createSlice({
  name: 'mapOrientation',
  initialState,
  reducers: {
    orientationChanged(state, { payload }: PayloadAction<MapOrientation>) {
      state.orientation = payload;
    },
  },
  selectors: { selectMapOrientation: (state) => state.orientation },
});

export const { orientationChanged } = mapOrientationSlice.actions;

export const { selectMapOrientation } = mapOrientationSlice.selectors;
