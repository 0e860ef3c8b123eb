import { use, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import {
  MAX_COMPACT_FONT_SCALE,
  MaxFontScaleContext,
  TEXT_STYLES,
  usePalette,
  type ColourRole,
  type TextVariant,
} from 'theme';

interface Props extends TextProps {
  variant?: TextVariant;
  colour?: ColourRole;
}

const MIN_LARGE_FONT_SIZE = 22;

export function AppText({
  variant = 'paragraph',
  colour = 'text',
  style,
  ...textProps
}: Props): ReactElement {
  const palette = usePalette();
  const maxFontScale = use(MaxFontScaleContext);
  const variantStyle = TEXT_STYLES[variant];
  const isLarge = (variantStyle.fontSize ?? 0) >= MIN_LARGE_FONT_SIZE;

  return (
    <Text
      maxFontSizeMultiplier={isLarge ? MAX_COMPACT_FONT_SCALE : maxFontScale}
      style={[styles.text, variantStyle, { color: palette[colour] }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // A right-to-left name stays beside its icon or thumbnail.
  text: { textAlign: 'left' },
});
