import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { WallpaperImage } from 'components/artwork/WallpaperImage';
import { getWallpaper } from 'constants/wallpapers';
import { useAppNavigation } from 'hooks/common/useAppNavigation';
import { useAppSelector } from 'hooks/common/useStore';
import { usePreferenceEditor } from 'hooks/settings/usePreferenceEditor';
import { selectActiveWallpaperId } from 'store/widget/widgetSelectors';
import { SPACE } from 'theme';
import type { ThemeChoice, Units } from 'types/domain';
import { ActionRow } from './ActionRow';
import { ChoiceRow } from './ChoiceRow';
import { RowGroup } from './RowGroup';

const THEME_MODES: readonly ThemeChoice[] = ['system', 'light', 'dark'];
const UNITS: readonly Units[] = ['km', 'mi'];

export function AppearanceGroup(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { preferences, changePreferences } = usePreferenceEditor();
  const wallpaperId = useAppSelector(selectActiveWallpaperId);

  return (
    <RowGroup title={t('settings.appearance')}>
      <ChoiceRow
        icon='contrast'
        title={t('settings.theme')}
        segments={THEME_MODES.map((value) => ({
          value,
          label: t(`settings.themes.${value}`),
        }))}
        value={preferences.theme}
        onChange={(theme) => changePreferences({ theme })}
      />
      <ChoiceRow
        icon='speedometer'
        title={t('settings.units')}
        segments={UNITS.map((value) => ({
          value,
          label: t(`settings.unitNames.${value}`),
        }))}
        value={preferences.units}
        onChange={(units) => changePreferences({ units })}
      />
      <ActionRow
        icon='image'
        title={t('wallpaperPicker.title')}
        detail={t(getWallpaper(wallpaperId).nameKey)}
        onPress={() => navigation.navigate('Wallpaper')}
      >
        <WallpaperImage wallpaperId={wallpaperId} style={styles.thumbnail} />
      </ActionRow>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 56, height: 36, borderRadius: SPACE.x2 },
});
