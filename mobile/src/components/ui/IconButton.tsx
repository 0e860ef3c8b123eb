import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {
  CORNER,
  FLOATING_SHADOW,
  SIZE,
  usePalette,
  useStyles,
  type ColourRole,
  type Palette,
} from 'theme';
import type { GlyphName } from 'types/common';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: GlyphName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** `floating` sits on the map; `filled` sits in a row of action buttons. */
  variant?: 'floating' | 'filled' | 'plain';
  colour?: ColourRole;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** See `Touchable`. */
  isThrottled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  colour = 'text',
  isBusy = false,
  isDisabled = false,
  isThrottled,
  style,
}: Props): ReactElement {
  const palette = usePalette();
  const styles = useStyles(buildStyles);

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      isThrottled={isThrottled}
      onPress={onPress}
      style={[
        styles.button,
        styles[variant],
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette[colour]} />
      ) : (
        <Icon name={icon} size={22} colour={colour} />
      )}
    </Touchable>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center' },
    floating: {
      ...FLOATING_SHADOW,
      width: SIZE.touchTarget,
      borderRadius: CORNER.round,
      // A shadow does not show on a dark map.
      borderWidth: palette.isDark ? 1 : 0,
      borderColor: palette.divider,
      backgroundColor: palette.card,
    },
    filled: {
      width: SIZE.button,
      minHeight: SIZE.button,
      borderRadius: CORNER.button,
      backgroundColor: palette.control,
    },
    plain: { width: SIZE.touchTarget },
    disabled: { opacity: 0.45 },
  });
