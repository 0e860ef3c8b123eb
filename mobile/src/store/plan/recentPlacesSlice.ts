import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RecentPlace } from 'types/plan';
import { isSameCoordinate } from 'utils/geo';

const MAX_RECENT_PLACE_COUNT = 6;

/** The search results that the user chose, newest first. */
export const recentPlacesSlice = createSlice({
  name: 'recentPlaces',
  initialState: [] as RecentPlace[],
  reducers: {
    recentPlacesRestored: (_state, action: PayloadAction<RecentPlace[]>) =>
      action.payload,
    recentPlaceAdded: (state, { payload }: PayloadAction<RecentPlace>) =>
      [
        payload,
        ...state.filter((place) => !isSameCoordinate(place, payload)),
      ].slice(0, MAX_RECENT_PLACE_COUNT),
    recentPlacesCleared: () => [],
  },
  selectors: { selectRecentPlaces: (state) => state },
});

export const { recentPlaceAdded, recentPlacesCleared, recentPlacesRestored } =
  recentPlacesSlice.actions;

export const { selectRecentPlaces } = recentPlacesSlice.selectors;
