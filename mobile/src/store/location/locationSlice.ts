import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Coordinate } from 'types/geo';
import type { LocationPermission } from 'types/location';

/** An older position can be far from the user, so no route starts from it. */
const MAX_POSITION_AGE_MS = 120_000;

interface LocationState {
  /** Null until the first reading. */
  permission: LocationPermission | null;
  /** The last one-off position. A walk in progress has its own fixes. */
  position: Coordinate | null;
  /** When the reading of `position` ended. */
  locatedAtMs: number;
  /** A reading is under way, and there is no recent position to use meanwhile. */
  isLocating: boolean;
}

const initialState: LocationState = {
  permission: null,
  position: null,
  locatedAtMs: 0,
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
    locatingStarted(state, { payload }: PayloadAction<{ nowMs: number }>) {
      const ageMs = payload.nowMs - state.locatedAtMs;
      state.isLocating = !state.position || ageMs > MAX_POSITION_AGE_MS;
    },
    /** A null `position` means that the device found none. A recent one then stays. */
    locatingEnded(
      state,
      {
        payload,
      }: PayloadAction<{ position: Coordinate | null; nowMs: number }>,
    ) {
      state.isLocating = false;
      const ageMs = payload.nowMs - state.locatedAtMs;
      if (!payload.position && ageMs <= MAX_POSITION_AGE_MS) return;
      state.position = payload.position;
      state.locatedAtMs = payload.nowMs;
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
