import type { Wallpaper } from 'constants/wallpapers';
import { useAppNavigation } from 'hooks/common/useAppNavigation';
import { useAppSelector } from 'hooks/common/useStore';
import { useServices } from 'services/servicesContext';
import { selectIsSubscriber } from 'store/session/sessionSlice';
import { isWallpaperLocked } from 'store/widget/widgetSelectors';
import { usePreferenceEditor } from './usePreferenceEditor';

export function useWallpaperPicker(): {
  isLocked(wallpaper: Wallpaper): boolean;
  selectWallpaper(wallpaper: Wallpaper): void;
} {
  const navigation = useAppNavigation();
  const { haptics } = useServices();
  const { changePreferences } = usePreferenceEditor();
  const isSubscriber = useAppSelector(selectIsSubscriber);

  return {
    isLocked: (wallpaper) => isWallpaperLocked(wallpaper, isSubscriber),
    selectWallpaper(wallpaper) {
      if (isWallpaperLocked(wallpaper, isSubscriber)) {
        navigation.navigate('Paywall', {
          lockedAction: { type: 'wallpaper', wallpaperId: wallpaper.id },
        });
        return;
      }
      haptics.playPattern('selection');
      changePreferences({ widgetWallpaperId: wallpaper.id });
    },
  };
}
