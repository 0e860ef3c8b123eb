import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { CORNER, SPACE, useStyles, type Palette } from 'theme';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;
const TRANSITION = { duration: 150 };

/** Shows the state of a `SwitchRow`, which takes the touches. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const styles = useStyles(buildStyles);
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, TRANSITION) },
    ],
  }));

  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View
        style={[styles.thumb, isOn && styles.activeThumb, thumbPosition]}
      />
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    track: {
      width: THUMB_SIZE + THUMB_TRAVEL + 2 * SPACE.x1,
      padding: SPACE.x1,
      borderRadius: CORNER.round,
      backgroundColor: palette.divider,
    },
    activeTrack: { backgroundColor: palette.action },
    thumb: {
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderRadius: CORNER.round,
      backgroundColor: palette.secondaryText,
    },
    activeThumb: { backgroundColor: palette.onAction },
  });
