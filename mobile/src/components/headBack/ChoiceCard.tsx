import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { Icon } from 'components/ui/Icon';
import { IconTile } from 'components/ui/IconTile';
import { Touchable } from 'components/ui/Touchable';
import { useIsLargeText } from 'hooks/common/useIsLargeText';
import { CORNER, SPACE, usePalette, useStyles, type Palette } from 'theme';
import type { GlyphName } from 'types/common';

interface Props {
  icon: GlyphName;
  title: string;
  detail: string;
  isSelected: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  onSelect: () => void;
}

/** One way to finish the walk, as a radio button. */
export function ChoiceCard({
  icon,
  title,
  detail,
  isSelected,
  isBusy = false,
  isDisabled = false,
  onSelect,
}: Props): ReactElement {
  const palette = usePalette();
  const styles = useStyles(buildStyles);
  const isLargeText = useIsLargeText();
  const accent = isSelected ? 'action' : 'secondaryText';

  return (
    <Touchable
      role='radio'
      aria-label={`${title}, ${detail}`}
      aria-checked={isSelected}
      aria-busy={isBusy}
      disabled={isDisabled}
      isThrottled
      onPress={onSelect}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      {!isLargeText && <IconTile icon={icon} colour={accent} />}
      <View style={styles.texts}>
        <AppText
          variant='rowTitle'
          colour={isDisabled ? 'secondaryText' : 'text'}
        >
          {title}
        </AppText>
        <AppText variant='detail' colour='secondaryText'>
          {detail}
        </AppText>
      </View>
      {isBusy && <ActivityIndicator aria-hidden color={palette.action} />}
      {!isBusy && !isDisabled && (
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          colour={accent}
        />
      )}
    </Touchable>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.x3,
      padding: SPACE.x3,
      borderRadius: CORNER.card,
      borderWidth: 2,
      borderColor: palette.divider,
    },
    selectedCard: {
      borderColor: palette.action,
      backgroundColor: palette.selected,
    },
    texts: { flex: 1 },
  });
