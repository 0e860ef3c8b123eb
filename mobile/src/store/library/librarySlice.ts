import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_WALKING_SPEED_KMH } from 'constants/walking';
import type { LibrarySummary } from 'types/library';

/** An imported file can hold any speed. */
const MIN_OWN_SPEED_KMH = 1;
const MAX_OWN_SPEED_KMH = 18;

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
      Math.min(
        Math.max(
          summary?.medianSpeedKmh ?? DEFAULT_WALKING_SPEED_KMH,
          MIN_OWN_SPEED_KMH,
        ),
        MAX_OWN_SPEED_KMH,
      ),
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
