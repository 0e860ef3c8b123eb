import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Coordinate } from 'types/geo';
import type { LocationPermission } from 'types/location';

interface LocationState {
  /** Null until the first reading. */
  permission: LocationPermission | null;
  /** The last one-off position. A walk in progress has its own fixes. */
  position: Coordinate | null;
  isLocating: boolean;
}

const initialState: LocationState = {
  permission: null,
  position: null,
  isLocating: false,
};

export function isLocationGranted(
  permission: LocationPermission | null,
): boolean {
  return permission?.access === 'whileUsing' || permission?.access === 'always';
}

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    permissionRead(state, { payload }: PayloadAction<LocationPermission>) {
      state.permission = payload;
      if (!isLocationGranted(payload)) state.position = null;
    },
    locatingStarted(state) {
      state.isLocating = true;
    },
    /** A null payload means that the device found no position. */
    locatingEnded(state, { payload }: PayloadAction<Coordinate | null>) {
      state.isLocating = false;
      state.position = payload;
    },
  },
  selectors: {
    selectLocationPermission: (state) => state.permission,
    selectIsLocationGranted: (state) => isLocationGranted(state.permission),
    selectPosition: (state) => state.position,
    selectIsLocating: (state) => state.isLocating,
  },
});

export const { locatingEnded, locatingStarted, permissionRead } =
  locationSlice.actions;

export const {
  selectIsLocating,
  selectIsLocationGranted,
  selectLocationPermission,
  selectPosition,
} = locationSlice.selectors;
