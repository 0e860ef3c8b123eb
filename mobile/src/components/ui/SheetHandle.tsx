import { useBottomSheet } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { CORNER, useStyles, type Palette } from 'theme';

export const HANDLE_HEIGHT = 20;

export function SheetHandle(): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

/** The content scrolls only once the sheet is expanded, and a screen reader cannot drag it there. */
export function ExpandingHandle(): ReactElement {
  const { t } = useTranslation();
  const { animatedIndex, collapse, expand } = useBottomSheet();
  return (
    <Pressable
      role='button'
      aria-label={t('common.toggleSheet')}
      onPress={() => (animatedIndex.get() < 0.5 ? expand() : collapse())}
    >
      <SheetHandle />
    </Pressable>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    handle: {
      height: HANDLE_HEIGHT,
      alignItems: 'center',
      justifyContent: 'center',
    },
    handleBar: {
      width: 38,
      height: 4,
      borderRadius: CORNER.round,
      backgroundColor: palette.divider,
    },
  });
