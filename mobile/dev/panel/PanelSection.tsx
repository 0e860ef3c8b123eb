import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { Touchable } from 'components/ui/Touchable';
import { CORNER, SPACE, useStyles, type Palette } from 'theme';

interface PanelButtonProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
}

/** Buttons flow in rows; each `PanelText` takes a row of its own. */
export function PanelSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.section}>
      <AppText role='heading' variant='rowTitle' style={styles.row}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

export function PanelButton({
  label,
  onPress,
  isSelected = false,
}: PanelButtonProps): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <Touchable
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.button, isSelected && styles.selectedButton]}
    >
      <AppText variant='detailBold' colour={isSelected ? 'onAction' : 'text'}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function PanelText({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <AppText
      selectable
      variant='detail'
      colour='secondaryText'
      style={styles.row}
    >
      {children}
    </AppText>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    section: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.x2 },
    row: { width: '100%' },
    button: {
      justifyContent: 'center',
      paddingHorizontal: SPACE.x3,
      borderRadius: CORNER.tile,
      backgroundColor: palette.control,
    },
    selectedButton: { backgroundColor: palette.action },
  });
