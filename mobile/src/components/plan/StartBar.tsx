import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from 'components/ui/AppText';
import { Icon } from 'components/ui/Icon';
import { Touchable } from 'components/ui/Touchable';
import {
  CORNER,
  FLOATING_SHADOW,
  MAX_COMPACT_FONT_SCALE,
  SPACE,
  usePalette,
  useStyles,
  type Palette,
} from 'theme';

export const START_BAR_HEIGHT = 50;

interface Props {
  name: string;
  isLocating: boolean;
  onPress: () => void;
}

export function StartBar({ name, isLocating, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();

  return (
    <Touchable
      aria-label={t('home.changeStart', { name })}
      onPress={onPress}
      style={[styles.bar, { top: insets.top + SPACE.x2 }]}
    >
      {isLocating ? (
        <ActivityIndicator aria-hidden color={palette.action} />
      ) : (
        <Icon name='search' colour='secondaryText' />
      )}
      <AppText
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.name}
      >
        {name}
      </AppText>
      <AppText
        variant='detailBold'
        colour='action'
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {t('home.change')}
      </AppText>
    </Touchable>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    bar: {
      ...FLOATING_SHADOW,
      position: 'absolute',
      left: SPACE.x4,
      right: SPACE.x4,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.x2,
      minHeight: START_BAR_HEIGHT,
      paddingHorizontal: SPACE.x4,
      borderRadius: CORNER.round,
      backgroundColor: palette.card,
    },
    name: { flex: 1 },
  });
