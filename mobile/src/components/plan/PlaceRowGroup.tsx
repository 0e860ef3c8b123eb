import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CORNER, SPACE, useStyles, type Palette } from 'theme';

/** A card of place rows with dividers between them. */
export function PlaceRowGroup({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.card}>
      {Children.map(children, (row, index) => (
        <View style={index > 0 && styles.dividedRow}>{row}</View>
      ))}
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    card: {
      paddingHorizontal: SPACE.x3,
      borderRadius: CORNER.card,
      backgroundColor: palette.card,
    },
    dividedRow: {
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: palette.divider,
    },
  });
