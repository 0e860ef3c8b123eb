import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { CORNER, SIZE, SPACE, usePalette, type ColourRole } from 'theme';
import type { GlyphName } from 'types/common';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'action', content: 'onAction' },
  secondary: { fill: 'control', content: 'text' },
  destructive: { fill: 'destructiveFill', content: 'destructive' },
  link: { fill: null, content: 'action' },
  destructiveLink: { fill: null, content: 'destructive' },
} satisfies Record<string, { fill: ColourRole | null; content: ColourRole }>;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: GlyphName;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** See `Touchable`. */
  isThrottled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
  isThrottled,
  style,
}: Props): ReactElement {
  const palette = usePalette();
  const { fill, content } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      isThrottled={isThrottled}
      onPress={onPress}
      style={[
        styles.button,
        fill && [styles.filled, { backgroundColor: palette[fill] }],
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[content]} />}
      {!isBusy && icon && <Icon name={icon} size={18} colour={content} />}
      <AppText
        variant={fill ? 'button' : 'rowTitle'}
        colour={content}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.x2,
    paddingVertical: SPACE.x2,
  },
  filled: {
    minHeight: SIZE.button,
    paddingHorizontal: SPACE.x3,
    borderRadius: CORNER.button,
  },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1, textAlign: 'center' },
});
