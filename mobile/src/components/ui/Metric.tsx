import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from 'theme';
import type { Quantity } from 'utils/format';
import { AppText } from './AppText';

interface Props extends Quantity {
  label: string;
  /** Shown in place of `label`. Screen readers read both. */
  caption?: string;
  variant?: 'figureLarge' | 'figure' | 'figureSmall';
  isCentred?: boolean;
  testID?: string;
}

/** A figure with its unit, over a label. Spread a `useFormat()` quantity into it. */
export function Metric({
  value,
  unit,
  label,
  caption,
  variant = 'figure',
  isCentred = false,
  testID,
}: Props): ReactElement {
  const reading = `${label}: ${value} ${unit}`.trim();
  return (
    <View
      accessible
      aria-label={caption ? `${reading}. ${caption}` : reading}
      testID={testID}
      style={isCentred && styles.centred}
    >
      <View style={styles.figure}>
        <AppText variant={variant}>{value}</AppText>
        <AppText
          variant={variant === 'figureSmall' ? 'detail' : 'paragraph'}
          colour='secondaryText'
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {unit}
        </AppText>
      </View>
      <AppText
        variant='footnote'
        colour='secondaryText'
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {caption ?? label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center' },
  figure: { flexDirection: 'row', alignItems: 'baseline', gap: 2 },
});
