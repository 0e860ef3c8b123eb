import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { Icon } from 'components/ui/Icon';
import { Touchable } from 'components/ui/Touchable';
import type { DistanceChoice } from 'hooks/plan/useDistanceChoice';
import { useScaleFormat } from 'hooks/plan/useScaleFormat';
import {
  MAX_COMPACT_FONT_SCALE,
  MaxFontScaleContext,
  SIZE,
  SPACE,
  usePalette,
} from 'theme';
import {
  convertToDistanceKm,
  convertToTrackFraction,
} from 'utils/distanceScale';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function DistanceSlider({
  choice,
}: {
  choice: DistanceChoice;
}): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { measure, formatStep, formatLimit } = useScaleFormat();
  const { steps, committedStep } = choice;
  const maxLength = formatLimit(steps[steps.length - 1]);
  // The native slider keeps its thumb where it was released. A new key returns
  // it to the committed value, also when that value has not changed.
  const [releaseCount, setReleaseCount] = useState(0);

  function releaseThumb(trackFraction: number): void {
    choice.commitDistance(convertToDistanceKm(trackFraction));
    setReleaseCount(releaseCount + 1);
  }

  function adjustDistance({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    const step = steps[steps.indexOf(committedStep) + direction];
    if (step) choice.commitDistance(step.distanceKm);
  }

  return (
    <View style={styles.control}>
      <View
        accessible
        // iOS derives no adjustable trait from role='slider'.
        accessibilityRole='adjustable'
        aria-label={t(`home.measures.${measure}`)}
        aria-valuetext={formatStep(choice.displayedStep)}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={adjustDistance}
        style={styles.track}
      >
        <View aria-hidden>
          <Slider
            key={releaseCount}
            testID='distance-slider'
            tapToSeek
            value={convertToTrackFraction(committedStep.distanceKm)}
            thumbSize={24}
            thumbTintColor={palette.action}
            minimumTrackTintColor={palette.action}
            maximumTrackTintColor={palette.divider}
            onValueChange={(trackFraction) =>
              choice.previewDistance(convertToDistanceKm(trackFraction))
            }
            onSlidingComplete={releaseThumb}
            style={styles.slider}
          />
        </View>
      </View>
      <View style={styles.limits}>
        <MaxFontScaleContext value={MAX_COMPACT_FONT_SCALE}>
          <AppText variant='footnote' colour='secondaryText'>
            {formatLimit(steps[0])}
          </AppText>
          {choice.hasLockedDistances ? (
            <Touchable onPress={choice.openPaywall} style={styles.lockedLimit}>
              <Icon name='lock-closed' size={12} colour='secondaryText' />
              <AppText
                variant='footnote'
                colour='secondaryText'
                style={styles.lockedText}
              >
                {t('home.lockedDistance', { length: maxLength })}
              </AppText>
            </Touchable>
          ) : (
            <AppText variant='footnote' colour='secondaryText'>
              {maxLength}
            </AppText>
          )}
        </MaxFontScaleContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { marginTop: -SPACE.x2, marginBottom: -SPACE.x3 },
  // The slider takes the touches where it overlaps the row of limits.
  track: { zIndex: 1 },
  slider: { height: SIZE.touchTarget },
  limits: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.x4,
    minHeight: SIZE.touchTarget,
    marginTop: -SPACE.x4,
  },
  lockedLimit: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.x1,
  },
  lockedText: { flexShrink: 1 },
});
