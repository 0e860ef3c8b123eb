import { createSelector } from '@reduxjs/toolkit';

import {
  DEFAULT_WALLPAPER_ID,
  getWallpaper,
  type Wallpaper,
  type WallpaperId,
} from 'constants/wallpapers';
import type { HomeWidgetContent } from 'services/homeWidget/homeWidget';
import { selectLastWalkDistanceM } from 'store/library/librarySlice';
import {
  selectPreferences,
  selectUnits,
} from 'store/preferences/preferencesSlice';
import { selectIsSubscriber } from 'store/session/sessionSlice';
import type { RootState } from 'store/types';

export function isWallpaperLocked(
  wallpaper: Wallpaper,
  isSubscriber: boolean,
): boolean {
  return wallpaper.premium && !isSubscriber;
}

/** A lapse leaves the preference as it is, so a premium wallpaper returns with the tier. */
export function selectActiveWallpaperId(state: RootState): WallpaperId {
  const wallpaper = getWallpaper(selectPreferences(state).widgetWallpaperId);
  const isLocked = isWallpaperLocked(wallpaper, selectIsSubscriber(state));
  return isLocked ? DEFAULT_WALLPAPER_ID : wallpaper.id;
}

export const selectWidgetContent = createSelector(
  [selectLastWalkDistanceM, selectUnits, selectActiveWallpaperId],
  (lastWalkDistanceM, units, wallpaperId): HomeWidgetContent => ({
    lastWalkDistanceM: lastWalkDistanceM ?? null,
    units,
    wallpaperId,
  }),
);
