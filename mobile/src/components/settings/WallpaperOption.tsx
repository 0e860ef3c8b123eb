import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { WallpaperImage } from 'components/artwork/WallpaperImage';
import { AppText } from 'components/ui/AppText';
import { Icon } from 'components/ui/Icon';
import { Touchable } from 'components/ui/Touchable';
import type { Wallpaper } from 'constants/wallpapers';
import { CORNER, SPACE, useStyles, type Palette } from 'theme';

interface Props {
  wallpaper: Wallpaper;
  isSelected: boolean;
  isLocked: boolean;
  onPress: () => void;
}

export function WallpaperOption({
  wallpaper,
  isSelected,
  isLocked,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const name = t(wallpaper.nameKey);

  return (
    <Touchable
      role='radio'
      aria-label={isLocked ? t('wallpaperPicker.lockedLabel', { name }) : name}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <WallpaperImage wallpaperId={wallpaper.id} style={styles.image} />
      <View style={styles.caption}>
        <AppText variant='rowTitle'>{name}</AppText>
        {isSelected && <Icon name='checkmark-circle' colour='action' />}
        {isLocked && (
          <View style={styles.badge}>
            <Icon name='lock-closed' size={12} colour='secondaryText' />
            <AppText variant='footnoteBold' colour='secondaryText'>
              {t('wallpaperPicker.lockedBadge')}
            </AppText>
          </View>
        )}
      </View>
    </Touchable>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    card: {
      flexGrow: 1,
      flexBasis: '45%',
      padding: SPACE.x1,
      borderRadius: CORNER.card,
      borderWidth: 2,
      borderColor: palette.card,
      backgroundColor: palette.card,
    },
    selectedCard: {
      borderColor: palette.action,
      backgroundColor: palette.selected,
    },
    image: { aspectRatio: 2, borderRadius: CORNER.card - SPACE.x1 - 2 },
    caption: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      minHeight: 36,
      paddingHorizontal: SPACE.x2,
      paddingTop: SPACE.x2,
      paddingBottom: SPACE.x1,
    },
    badge: { flexDirection: 'row', alignItems: 'center', gap: SPACE.x1 },
  });
