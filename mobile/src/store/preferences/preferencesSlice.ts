import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_AUTO_START_SPEED_KMH } from 'constants/walking';
import { DEFAULT_WALLPAPER_ID } from 'constants/wallpapers';
import type { Preferences } from 'types/domain';

export type PreferenceValues = Omit<
  Preferences,
  'userId' | 'walkOptions' | 'weeklyGoalKm' | 'settingUpdatedAt'
>;

export interface PreferencesState {
  values: PreferenceValues;
  isSynced: boolean;
}

const initialState: PreferencesState = {
  values: {
    categories: [],
    units: 'km',
    theme: 'system',
    autoRecord: false,
    autoStartSpeedKmh: DEFAULT_AUTO_START_SPEED_KMH,
    voiceCuesEnabled: true,
    widgetWallpaperId: DEFAULT_WALLPAPER_ID,
    updatedAt: new Date(0).toISOString(),
  },
  isSynced: true,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesRestored: (_state, action: PayloadAction<PreferencesState>) =>
      action.payload,
    preferencesEdited(state, action: PayloadAction<Partial<PreferenceValues>>) {
      Object.assign(state.values, action.payload);
      state.isSynced = false;
    },
    /** Keeps a local edit that is newer than the server's version. */
    preferencesReceived(state, { payload }: PayloadAction<PreferenceValues>) {
      if (Date.parse(payload.updatedAt) < Date.parse(state.values.updatedAt)) {
        state.isSynced = false;
        return;
      }
      state.values = payload;
      state.isSynced = true;
    },
  },
  selectors: {
    selectPreferences: (state) => state.values,
    selectUnits: (state) => state.values.units,
    selectThemeMode: (state) => state.values.theme,
    selectPreferredCategories: (state) => state.values.categories,
  },
});

export const { preferencesEdited, preferencesReceived, preferencesRestored } =
  preferencesSlice.actions;

export const {
  selectPreferences,
  selectPreferredCategories,
  selectThemeMode,
  selectUnits,
} = preferencesSlice.selectors;
