import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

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
} = librarySlice.selectors;
