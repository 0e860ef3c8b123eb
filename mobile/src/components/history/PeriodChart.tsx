import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { AppText } from 'components/ui/AppText';
import { Icon } from 'components/ui/Icon';
import { Touchable } from 'components/ui/Touchable';
import { useFormat } from 'hooks/common/useFormat';
import type { PeriodSelection } from 'hooks/history/usePeriodSelection';
import { SPACE, usePalette, useStyles, type Palette } from 'theme';
import type { WalkTotals } from 'types/library';
import { formatPeriod, formatPeriodStart } from 'utils/calendar';
import { joinQuantity } from 'utils/format';
import { sumWalks } from 'utils/history/progress';

const CHART_HEIGHT = 68;
const MIN_BAR_HEIGHT = 4;

interface Props {
  walks: WalkTotals[];
  selection: PeriodSelection;
  /** Drawn as a dashed line. */
  goalKm?: number;
  todayMs: number;
}

/** One bar for each period's distance. A tap selects the period. */
export function PeriodChart({
  walks,
  selection,
  goalKm = 0,
  todayMs,
}: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles(buildStyles);
  const { formatDistance } = useFormat();
  const { periods, selectedIndex, isLatestPage } = selection;
  const { unit, startMs } = periods[0];
  const distancesKm = periods.map(
    (period) => sumWalks(walks, period).distanceKm,
  );
  const heightPerKm = CHART_HEIGHT / (Math.max(goalKm, ...distancesKm) || 1);
  const hasEarlierWalks = walks.some((walk) => walk.startedAtMs < startMs);
  const goalY = Math.max(CHART_HEIGHT - goalKm * heightPerKm, 1);

  return (
    <View>
      <View role='radiogroup' style={styles.bars}>
        {periods.map((period, index) => (
          <Touchable
            key={period.startMs}
            role='radio'
            aria-checked={index === selectedIndex}
            aria-label={t('progress.bar', {
              period: formatPeriod(period, todayMs),
              distance: joinQuantity(formatDistance(distancesKm[index])),
            })}
            onPress={() => selection.selectIndex(index)}
            style={styles.column}
          >
            <View
              style={[
                styles.bar,
                index !== selectedIndex &&
                  (distancesKm[index] > 0 ? styles.otherBar : styles.emptyBar),
                { height: distancesKm[index] * heightPerKm },
              ]}
            />
          </Touchable>
        ))}
        {goalKm > 0 && (
          <View aria-hidden style={styles.goal}>
            <Svg width='100%' height={CHART_HEIGHT}>
              <Line
                x1={0}
                x2='100%'
                y1={goalY}
                y2={goalY}
                stroke={palette.secondaryText}
                strokeDasharray='3 3'
              />
            </Svg>
          </View>
        )}
      </View>
      <View style={styles.axis}>
        <Touchable
          aria-label={t(`progress.earlier.${unit}`)}
          disabled={!hasEarlierWalks}
          onPress={() => selection.shiftPage(-1)}
          style={styles.axisEnd}
        >
          {hasEarlierWalks && (
            <Icon name='chevron-back' size={16} colour='action' />
          )}
          <AppText variant='footnote' colour='secondaryText'>
            {formatPeriodStart(periods[0], todayMs)}
          </AppText>
        </Touchable>
        <View style={styles.axisEnd}>
          <AppText
            variant='footnoteBold'
            aria-live='polite'
            style={styles.selectedLabel}
          >
            {formatPeriod(periods[selectedIndex], todayMs)}
          </AppText>
          {!isLatestPage && (
            <Touchable
              aria-label={t(`progress.later.${unit}`)}
              onPress={() => selection.shiftPage(1)}
              style={styles.laterButton}
            >
              <Icon name='chevron-forward' size={16} colour='action' />
            </Touchable>
          )}
        </View>
      </View>
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    bars: {
      height: CHART_HEIGHT,
      flexDirection: 'row',
      marginHorizontal: -SPACE.x1,
    },
    column: {
      flex: 1,
      justifyContent: 'flex-end',
      paddingHorizontal: SPACE.x1,
    },
    bar: {
      minHeight: MIN_BAR_HEIGHT,
      borderRadius: SPACE.x2,
      backgroundColor: palette.trace,
    },
    otherBar: { opacity: 0.38 },
    emptyBar: { backgroundColor: palette.divider },
    goal: {
      ...StyleSheet.absoluteFill,
      marginHorizontal: SPACE.x1,
      pointerEvents: 'none',
    },
    axis: {
      flexDirection: 'row',
      justifyContent: 'space-between',
      gap: SPACE.x2,
    },
    axisEnd: {
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 2,
    },
    selectedLabel: { flexShrink: 1 },
    laterButton: {
      alignItems: 'center',
      justifyContent: 'center',
      marginRight: -SPACE.x4,
      marginLeft: -SPACE.x3,
    },
  });
