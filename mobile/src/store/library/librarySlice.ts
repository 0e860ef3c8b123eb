import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_WALKING_SPEED_KMH } from 'constants/walking';
import type { LibrarySummary } from 'types/library';

interface LibraryState {
  /** Null until it has been read after a session opens. */
  summary: LibrarySummary | null;
}

const initialState: LibraryState = { summary: null };

export const librarySlice = createSlice({
  name: 'library',
  initialState,
  reducers: {
    summaryLoaded(state, action: PayloadAction<LibrarySummary>) {
      state.summary = action.payload;
    },
  },
  selectors: {
    selectLibrarySummary: (state) => state.summary,
    selectFavouriteCount: ({ summary }) => summary?.favourites.itemCount ?? 0,
    selectUnsyncedCount: ({ summary }) =>
      summary
        ? summary.favourites.unsyncedCount + summary.recordings.unsyncedCount
        : 0,
    /** The user's own pace, or the default before a first walk. */
    selectWalkingSpeedKmh: ({ summary }) =>
      summary?.medianSpeedKmh ?? DEFAULT_WALKING_SPEED_KMH,
    /** Null without a walk, and undefined until the summary has been read. */
    selectLastWalkDistanceM({ summary }) {
      const distanceKm = summary?.lastWalkDistanceKm;
      return distanceKm && Math.round(distanceKm * 1000);
    },
  },
});

export const { summaryLoaded } = librarySlice.actions;

export const {
  selectFavouriteCount,
  selectLastWalkDistanceM,
  selectLibrarySummary,
  selectUnsyncedCount,
  selectWalkingSpeedKmh,
} = librarySlice.selectors;
