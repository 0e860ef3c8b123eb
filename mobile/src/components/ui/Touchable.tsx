import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { SIZE } from 'theme';
import { isSecondTap, recordPress } from './pressThrottle';

interface Props extends Omit<PressableProps, 'style'> {
  /** Ignores the second tap of a double tap, whichever control took the first. */
  isThrottled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A button of at least the minimum touch size that dims while it is pressed. */
export function Touchable({
  isThrottled = false,
  onPress,
  style,
  ...pressableProps
}: Props): ReactElement {
  function handlePress(event: GestureResponderEvent): void {
    if (isThrottled && isSecondTap(event)) return;
    recordPress(event);
    onPress?.(event);
  }

  return (
    <Pressable
      role='button'
      onPress={handlePress}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.touchTarget, minWidth: SIZE.touchTarget },
  pressed: { opacity: 0.65 },
});
