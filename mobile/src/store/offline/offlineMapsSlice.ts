import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { StoredMaps } from 'database/offline/offlineMapRepository';

const initialState: StoredMaps = { keys: [], favouriteIds: [] };

/** Which offline maps are on the phone. The maps themselves are too large for the store. */
export const offlineMapsSlice = createSlice({
  name: 'offlineMaps',
  initialState,
  reducers: {
    storedMapsListed: (_state, { payload }: PayloadAction<StoredMaps>) =>
      payload,
  },
  selectors: {
    selectHasOfflineMap: (state, keys: string[]) =>
      keys.some((key) => state.keys.includes(key)),
    selectIsFavouriteOffline: (state, favouriteId: string) =>
      state.favouriteIds.includes(favouriteId),
  },
});

export const { storedMapsListed } = offlineMapsSlice.actions;

export const { selectHasOfflineMap, selectIsFavouriteOffline } =
  offlineMapsSlice.selectors;
