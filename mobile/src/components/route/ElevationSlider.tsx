import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from 'components/ui/AppText';
import { useFormat } from 'hooks/common/useFormat';
import { SPACE } from 'theme';
import type { Route } from 'types/domain';
import { formatHeight, joinQuantity } from 'utils/format';
import {
  classifyTerrain,
  interpolateHeightM,
  type ElevationProfile,
} from 'utils/route/elevation';
import { CHART_HEIGHT, ElevationChart } from './ElevationChart';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** A screen reader moves the cursor by this part of the route. */
const ADJUST_FRACTION = 0.05;
/** Less than the sheet's thresholds, so that a sideways drag is not taken by the sheet. */
const DRAG_THRESHOLD = 8;

interface Props {
  route: Route;
  profile: ElevationProfile;
  offsetM: number | undefined;
  onChange: (offsetM: number) => void;
}

/** The elevation profile, along which the user moves a cursor. */
export function ElevationSlider({
  route,
  profile,
  offsetM,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const [lengthM] = profile[profile.length - 1];

  function moveCursor(fraction: number): void {
    onChange(Math.min(Math.max(fraction, 0), 1) * lengthM);
  }

  function adjustCursor({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    moveCursor((offsetM ?? 0) / lengthM + direction * ADJUST_FRACTION);
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(({ x }) => moveCursor(x / width)),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(DRAG_THRESHOLD)
      .onStart(({ x }) => moveCursor(x / width)),
  );

  const formatHeightText = (heightM: number): string =>
    joinQuantity(formatHeight(heightM, format.units));
  const heightText =
    offsetM === undefined
      ? t('elevation.highest', {
          height: formatHeightText(
            Math.max(...profile.map(([, heightM]) => heightM)),
          ),
        })
      : t('elevation.point', {
          height: formatHeightText(interpolateHeightM(profile, offsetM)),
          distance: joinQuantity(format.formatDistance(offsetM / 1000)),
        });
  const terrain = t(`elevation.terrain.${classifyTerrain(route)}`);
  const percentage = Math.round(route.maxGradePercent ?? 0);
  const summary =
    percentage > 0 ? t('elevation.summary', { terrain, percentage }) : terrain;

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        // iOS derives no adjustable trait from role='slider'.
        accessibilityRole='adjustable'
        aria-label={`${t('elevation.label')}: ${summary}`}
        aria-valuetext={heightText}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={adjustCursor}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <View style={styles.labels}>
          <AppText
            variant={offsetM === undefined ? 'footnote' : 'footnoteBold'}
            colour={offsetM === undefined ? 'secondaryText' : 'text'}
          >
            {heightText}
          </AppText>
          <AppText variant='footnote' colour='secondaryText'>
            {summary}
          </AppText>
        </View>
        <View style={styles.chart}>
          {width > 0 && (
            <ElevationChart
              profile={profile}
              width={width}
              cursorOffsetM={offsetM}
            />
          )}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.x3,
  },
  chart: { height: CHART_HEIGHT },
});
