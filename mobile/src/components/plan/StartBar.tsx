import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from 'components/ui/AppText';
import { Icon } from 'components/ui/Icon';
import { Touchable } from 'components/ui/Touchable';
import {
  CORNER,
  FLOATING_SHADOW,
  MAX_COMPACT_FONT_SCALE,
  MaxFontScaleContext,
  SPACE,
  usePalette,
  useStyles,
  type Palette,
} from 'theme';

export const START_BAR_HEIGHT = 50;

interface Props {
  name: string;
  isLocating: boolean;
  onChangeStart: () => void;
  /** Undefined when the itinerary is full. */
  onAddPlace?: () => void;
}

export function StartBar({
  name,
  isLocating,
  onChangeStart,
  onAddPlace,
}: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.bar, { top: insets.top + SPACE.x2 }]}>
      <MaxFontScaleContext value={MAX_COMPACT_FONT_SCALE}>
        <Touchable
          aria-label={t('home.changeStart', { name })}
          onPress={onChangeStart}
          style={styles.start}
        >
          {isLocating ? (
            <ActivityIndicator aria-hidden color={palette.action} />
          ) : (
            <Icon name='search' colour='secondaryText' />
          )}
          <AppText numberOfLines={1} style={styles.name}>
            {name}
          </AppText>
        </Touchable>
        {onAddPlace && (
          <Touchable
            aria-label={t('home.addPlace')}
            onPress={onAddPlace}
            style={styles.addPlace}
          >
            <Icon name='add' size={16} colour='action' />
            <AppText variant='detailBold' colour='action'>
              {t('home.addPlace')}
            </AppText>
          </Touchable>
        )}
      </MaxFontScaleContext>
    </View>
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
      gap: SPACE.x2,
      minHeight: START_BAR_HEIGHT,
      paddingHorizontal: SPACE.x4,
      borderRadius: CORNER.round,
      borderWidth: 1,
      borderColor: palette.isDark ? palette.divider : palette.card,
      backgroundColor: palette.card,
    },
    start: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.x2,
    },
    addPlace: { flexDirection: 'row', alignItems: 'center', gap: 2 },
    name: { flex: 1 },
  });
