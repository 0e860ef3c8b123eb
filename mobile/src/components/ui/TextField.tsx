import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import {
  CORNER,
  FONT,
  SIZE,
  SPACE,
  usePalette,
  useStyles,
  type Palette,
} from 'theme';
import type { GlyphName } from 'types/common';
import { FieldError } from './FieldError';
import { Icon } from './Icon';

interface Props extends Omit<TextInputProps, 'style'> {
  /** Read by screen readers, and the placeholder unless one is given. */
  label: string;
  icon?: GlyphName;
  errorMessage?: string | null;
  accessory?: ReactNode;
}

export function TextField({
  label,
  icon,
  errorMessage,
  accessory,
  ...inputProps
}: Props): ReactElement {
  const palette = usePalette();
  const styles = useStyles(buildStyles);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      <View
        style={[
          styles.frame,
          isFocused && styles.focused,
          errorMessage ? styles.invalid : null,
        ]}
      >
        {icon && <Icon name={icon} colour='secondaryText' />}
        <TextInput
          aria-label={label}
          placeholder={label}
          placeholderTextColor={palette.secondaryText}
          cursorColor={palette.action}
          keyboardAppearance={palette.isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {accessory}
      </View>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    field: { gap: SPACE.x2 },
    frame: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.x3,
      paddingLeft: SPACE.x4,
      paddingRight: SPACE.x1,
      borderRadius: CORNER.button,
      borderWidth: 1,
      borderColor: palette.divider,
      backgroundColor: palette.card,
    },
    focused: { borderColor: palette.action },
    invalid: { borderColor: palette.destructive },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: SIZE.button - 2,
      fontFamily: FONT.medium,
      fontSize: 16,
      color: palette.text,
    },
    multiline: {
      minHeight: 104,
      maxHeight: 160,
      paddingVertical: SPACE.x3,
      paddingRight: SPACE.x3,
      textAlignVertical: 'top',
    },
  });
