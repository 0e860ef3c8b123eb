import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { SIZE, SPACE, usePalette } from 'theme';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** A screen reader moves the thumb by this part of the walk. */
const ADJUST_FRACTION = 0.02;

interface Props {
  /** The end of the walk that the slider trims. The kept part of its track is coloured. */
  side: 'start' | 'end';
  label: string;
  valueText: string;
  offsetM: number;
  totalM: number;
  /** The parent may limit the value. */
  onChange: (offsetM: number) => void;
}

export function TrimSlider({
  side,
  label,
  valueText,
  offsetM,
  totalM,
  onChange,
}: Props): ReactElement {
  const palette = usePalette();
  // The native slider owns its thumb during a drag, and returns to `offsetM` on release.
  const [dragStartM, setDragStartM] = useState<number | null>(null);

  function adjustOffset({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    onChange(offsetM + direction * totalM * ADJUST_FRACTION);
  }

  return (
    <View
      accessible
      // iOS derives no adjustable trait from role='slider'.
      accessibilityRole='adjustable'
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={adjustOffset}
      style={styles.control}
    >
      <View style={styles.labels}>
        <AppText variant='detailBold'>{label}</AppText>
        <AppText variant='detail' colour='secondaryText'>
          {valueText}
        </AppText>
      </View>
      <View aria-hidden>
        <Slider
          testID={`trim-${side}-slider`}
          tapToSeek
          value={(dragStartM ?? offsetM) / totalM}
          thumbSize={24}
          thumbTintColor={palette.action}
          minimumTrackTintColor={
            side === 'end' ? palette.trace : palette.divider
          }
          maximumTrackTintColor={
            side === 'end' ? palette.divider : palette.trace
          }
          onSlidingStart={() => setDragStartM(offsetM)}
          onValueChange={(fraction) => onChange(fraction * totalM)}
          onSlidingComplete={() => setDragStartM(null)}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { marginBottom: -SPACE.x3 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.x3,
  },
  slider: { height: SIZE.touchTarget },
});
