import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { WidgetPreview } from 'components/artwork/WidgetPreview';
import { DetailPage } from 'components/settings/DetailPage';
import { WallpaperOption } from 'components/settings/WallpaperOption';
import { AppText } from 'components/ui/AppText';
import { WALLPAPERS } from 'constants/wallpapers';
import { useAppSelector } from 'hooks/common/useStore';
import { useWallpaperPicker } from 'hooks/settings/useWallpaperPicker';
import { selectWidgetContent } from 'store/widget/widgetSelectors';
import { SPACE } from 'theme';

export function WallpaperScreen(): ReactElement {
  const { t } = useTranslation();
  const content = useAppSelector(selectWidgetContent);
  const { isLocked, selectWallpaper } = useWallpaperPicker();

  return (
    <DetailPage title={t('wallpaperPicker.title')}>
      <WidgetPreview content={content} />
      <View
        role='radiogroup'
        aria-label={t('wallpaperPicker.listLabel')}
        style={styles.grid}
      >
        {WALLPAPERS.map((wallpaper) => (
          <WallpaperOption
            key={wallpaper.id}
            wallpaper={wallpaper}
            isSelected={wallpaper.id === content.wallpaperId}
            isLocked={isLocked(wallpaper)}
            onPress={() => selectWallpaper(wallpaper)}
          />
        ))}
      </View>
      <AppText variant='detail' colour='secondaryText' style={styles.hint}>
        {t('wallpaperPicker.hint')}
      </AppText>
    </DetailPage>
  );
}

const styles = StyleSheet.create({
  hint: { textAlign: 'center' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.x3 },
});
