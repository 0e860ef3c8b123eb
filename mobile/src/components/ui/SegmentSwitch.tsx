import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useServices } from 'services/servicesContext';
import { CORNER, FLOATING_SHADOW, SPACE, useStyles, type Palette } from 'theme';
import type { GlyphName } from 'types/common';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  icon?: GlyphName;
}

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Styles the switch for use over the map. */
  isFloating?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentSwitch<Value>({
  label,
  segments,
  value,
  onChange,
  isFloating = false,
  isDisabled = false,
  style,
}: Props<Value>): ReactElement {
  const styles = useStyles(buildStyles);
  const { haptics } = useServices();
  const selectedStyle = isFloating ? styles.floatingSelected : styles.selected;

  function selectSegment(segment: Segment<Value>): void {
    if (segment.value === value) return;
    haptics.playPattern('selection');
    onChange(segment.value);
  }

  return (
    <View
      role='radiogroup'
      aria-label={label}
      style={[styles.track, isFloating && styles.floatingTrack, style]}
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const colour = isSelected ? 'text' : 'secondaryText';
        return (
          <Touchable
            key={segment.label}
            role='radio'
            aria-label={segment.label}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => selectSegment(segment)}
            style={styles.target}
          >
            <View
              style={[
                styles.segment,
                isFloating && styles.floatingSegment,
                isSelected && selectedStyle,
                isDisabled && !isSelected && styles.disabled,
              ]}
            >
              {segment.icon && (
                <Icon name={segment.icon} size={16} colour={colour} />
              )}
              <AppText
                variant='detailBold'
                colour={colour}
                maxFontSizeMultiplier={1.5}
              >
                {segment.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      paddingHorizontal: SPACE.x1,
      borderRadius: CORNER.button,
      backgroundColor: palette.control,
    },
    floatingTrack: { ...FLOATING_SHADOW, backgroundColor: palette.card },
    target: { flexGrow: 1, paddingVertical: SPACE.x1 },
    segment: {
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      paddingHorizontal: SPACE.x3,
      borderRadius: CORNER.tile,
    },
    floatingSegment: { paddingHorizontal: SPACE.side },
    selected: { backgroundColor: palette.card },
    floatingSelected: { backgroundColor: palette.selected },
    disabled: { opacity: 0.45 },
  });
