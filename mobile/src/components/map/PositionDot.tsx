import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CORNER, useStyles, type Palette } from 'theme';

const HALO_SIZE = 42;
const DOT_SIZE = 20;

export function PositionDot(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);

  return (
    <View
      accessible
      role='img'
      aria-label={t('map.position')}
      style={styles.container}
    >
      <View style={styles.halo} />
      <View style={styles.dot} />
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    container: {
      width: HALO_SIZE,
      height: HALO_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
    },
    halo: {
      ...StyleSheet.absoluteFill,
      borderRadius: CORNER.round,
      backgroundColor: palette.trace,
      opacity: 0.2,
    },
    dot: {
      width: DOT_SIZE,
      height: DOT_SIZE,
      borderRadius: CORNER.round,
      borderWidth: 3,
      borderColor: palette.isDark ? palette.text : palette.card,
      backgroundColor: palette.trace,
    },
  });
