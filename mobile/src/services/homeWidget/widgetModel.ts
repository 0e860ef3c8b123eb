import {
  DEFAULT_WALLPAPER_ID,
  getWallpaper,
  type WallpaperId,
} from 'constants/wallpapers';
import { i18n } from 'i18n';
import { LIGHT_PALETTE } from 'theme/palettes';
import { formatDistance, joinQuantity } from 'utils/format';
import type { HomeWidgetContent } from './homeWidget';

/** What the iOS widget, the Android widget and the preview in Settings draw. */
export interface WidgetModel {
  wallpaperId: WallpaperId;
  caption: string;
  headline: string;
  textColour: string;
}

export const EMPTY_WIDGET_CONTENT: HomeWidgetContent = {
  lastWalkDistanceM: null,
  units: 'km',
  wallpaperId: DEFAULT_WALLPAPER_ID,
};

export const WIDGET_BUTTON_COLOURS = {
  fill: LIGHT_PALETTE.card,
  text: LIGHT_PALETTE.action,
};

export function createWidgetModel({
  lastWalkDistanceM,
  units,
  wallpaperId,
}: HomeWidgetContent): WidgetModel {
  const { id, isDark } = getWallpaper(wallpaperId);
  const text =
    lastWalkDistanceM === null
      ? {
          caption: i18n.t('homeWidget.noWalks'),
          headline: i18n.t('homeWidget.invitation'),
        }
      : {
          caption: i18n.t('homeWidget.lastWalk'),
          headline: joinQuantity(
            formatDistance(lastWalkDistanceM / 1000, units),
          ),
        };
  return {
    ...text,
    wallpaperId: id,
    textColour: isDark ? LIGHT_PALETTE.card : LIGHT_PALETTE.text,
  };
}
