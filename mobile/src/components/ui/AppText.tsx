import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import {
  TEXT_STYLES,
  usePalette,
  type ColourRole,
  type TextVariant,
} from 'theme';

interface Props extends TextProps {
  variant?: TextVariant;
  colour?: ColourRole;
}

const MAX_FONT_SCALE = 2;
// Titles and figures are large already, so they scale less, as system text styles do.
const MAX_LARGE_FONT_SCALE = 1.3;
const MIN_LARGE_FONT_SIZE = 22;

export function AppText({
  variant = 'paragraph',
  colour = 'text',
  style,
  ...textProps
}: Props): ReactElement {
  const palette = usePalette();
  const variantStyle = TEXT_STYLES[variant];
  const isLarge = (variantStyle.fontSize ?? 0) >= MIN_LARGE_FONT_SIZE;

  return (
    <Text
      maxFontSizeMultiplier={isLarge ? MAX_LARGE_FONT_SCALE : MAX_FONT_SCALE}
      style={[variantStyle, { color: palette[colour] }, style]}
      {...textProps}
    />
  );
}
