import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  correctPreferenceTimes,
  DEFAULT_PREFERENCES,
  editPreferences,
  mergeServerPreferences,
  type LocalPreferences,
  type PreferenceChanges,
} from 'sync/localPreferences';
import type { Preferences } from 'types/domain';
import type { ClockSample } from 'utils/serverClock';

export type { PreferenceValues } from 'sync/localPreferences';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: DEFAULT_PREFERENCES,
  reducers: {
    preferencesRestored: (_state, action: PayloadAction<LocalPreferences>) =>
      action.payload,
    preferencesEdited: (
      state,
      { payload }: PayloadAction<{ changes: PreferenceChanges; nowMs: number }>,
    ) => editPreferences(state, payload.changes, payload.nowMs),
    clockSampled: (
      state,
      { payload }: PayloadAction<{ sample: ClockSample; nowMs: number }>,
    ) => correctPreferenceTimes(state, payload.sample, payload.nowMs),
    preferencesReceived: (state, { payload }: PayloadAction<Preferences>) =>
      mergeServerPreferences(state, payload),
  },
  selectors: {
    selectPreferences: (state) => state.values,
    selectUnits: (state) => state.values.units,
    selectThemeMode: (state) => state.values.theme,
    selectPreferredCategories: (state) => state.values.categories,
  },
});

export const {
  clockSampled,
  preferencesEdited,
  preferencesReceived,
  preferencesRestored,
} = preferencesSlice.actions;

export const {
  selectPreferences,
  selectPreferredCategories,
  selectThemeMode,
  selectUnits,
} = preferencesSlice.selectors;
