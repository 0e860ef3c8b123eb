import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { CORNER, SPACE, useStyles, type Palette } from 'theme';

/** A card of rows with dividers between them, under an optional heading. */
export function RowGroup({
  title,
  children,
}: PropsWithChildren<{ title?: string }>): ReactElement {
  const styles = useStyles(buildStyles);

  return (
    <View style={styles.group}>
      {title && (
        <AppText
          role='heading'
          variant='detailBold'
          colour='secondaryText'
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <View style={styles.card}>
        {Children.map(children, (row, index) => (
          <View style={index > 0 && styles.divider}>{row}</View>
        ))}
      </View>
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    group: { gap: SPACE.x2 },
    title: { paddingHorizontal: SPACE.x1 },
    card: {
      borderRadius: CORNER.card,
      backgroundColor: palette.card,
      overflow: 'hidden',
    },
    divider: {
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: palette.divider,
    },
  });
