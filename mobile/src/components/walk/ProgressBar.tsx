import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CORNER, useStyles, type Palette } from 'theme';

interface Props {
  label: string;
  fraction: number;
}

export function ProgressBar({ label, fraction }: Props): ReactElement {
  const styles = useStyles(buildStyles);
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role='progressbar'
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    track: {
      height: 6,
      borderRadius: CORNER.round,
      backgroundColor: palette.control,
    },
    fill: {
      flex: 1,
      borderRadius: CORNER.round,
      backgroundColor: palette.trace,
    },
  });
