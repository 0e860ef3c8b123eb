import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { CORNER, SPACE, usePalette, useStyles, type Palette } from 'theme';
import { CODE_LENGTH } from 'utils/signInCode';

interface Props {
  label: string;
  code: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
}

/**
 * One input, so that paste and autofill work, laid invisibly over a box per digit.
 * It keeps its caret: `caretHidden` also removes the Paste menu.
 */
export function CodeField({
  label,
  code,
  isInvalid,
  onChangeText,
}: Props): ReactElement {
  const palette = usePalette();
  const styles = useStyles(buildStyles);

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === code.length && styles.activeBox,
              isInvalid && styles.invalidBox,
            ]}
          >
            <AppText variant='figureSmall'>{code[index]}</AppText>
          </View>
        ))}
      </View>
      <TextInput
        autoFocus
        aria-label={label}
        autoComplete='one-time-code'
        inputMode='numeric'
        keyboardAppearance={palette.isDark ? 'dark' : 'light'}
        value={code}
        onChangeText={onChangeText}
        style={styles.input}
      />
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    boxes: { flexDirection: 'row', gap: SPACE.x2 },
    box: {
      flex: 1,
      height: 58,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: CORNER.button,
      borderWidth: 1,
      borderColor: palette.divider,
      backgroundColor: palette.card,
    },
    activeBox: { borderWidth: 2, borderColor: palette.action },
    invalidBox: { borderColor: palette.destructive },
    // iOS sends no touches to a view whose opacity is under 0.01.
    input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: palette.card },
  });
