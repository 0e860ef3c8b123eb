import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { Metric } from 'components/ui/Metric';
import { MetricRow } from 'components/ui/MetricRow';
import { useFormat } from 'hooks/common/useFormat';
import { useTodayMs } from 'hooks/library/useTodayMs';
import { useWeekTotals } from 'hooks/library/useWeekTotals';
import { CORNER, SPACE, useStyles, type Palette } from 'theme';
import { formatDuration, joinQuantity } from 'utils/format';

const MAX_BAR_HEIGHT = 44;
const MIN_BAR_HEIGHT = 4;

export function WeekSummary(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const { formatDistance } = useFormat();
  const todayMs = useTodayMs();
  const { walkCount, distanceKm, movingSeconds, days } = useWeekTotals(todayMs);
  const maxDistanceKm = Math.max(...days.map((day) => day.distanceKm));

  return (
    <View testID='week-summary' style={styles.card}>
      <AppText role='heading' variant='detailBold' colour='secondaryText'>
        {t('recordings.thisWeek')}
      </AppText>
      <MetricRow>
        <Metric
          label={t('recordings.distance')}
          {...formatDistance(distanceKm)}
        />
        <Metric
          label={t('recordings.movingTime')}
          {...formatDuration(movingSeconds / 60)}
        />
        <Metric
          label={t('recordings.walkCount', { count: walkCount })}
          value={String(walkCount)}
          unit=''
        />
      </MetricRow>
      <View style={styles.days}>
        {days.map((day) => {
          const isToday = day.dayStartMs === todayMs;
          const height =
            day.distanceKm && (day.distanceKm / maxDistanceKm) * MAX_BAR_HEIGHT;
          return (
            <View
              key={day.dayStartMs}
              accessible
              aria-label={t('recordings.dayDistance', {
                weekday: dayjs(day.dayStartMs).format('dddd'),
                distance: joinQuantity(formatDistance(day.distanceKm)),
              })}
              style={styles.day}
            >
              <View
                style={[styles.bar, height > 0 && styles.walkedBar, { height }]}
              />
              <AppText
                variant={isToday ? 'footnoteBold' : 'footnote'}
                colour={isToday ? 'text' : 'secondaryText'}
                maxFontSizeMultiplier={1.2}
              >
                {dayjs(day.dayStartMs).format('ddd')}
              </AppText>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    card: {
      gap: SPACE.x1,
      padding: SPACE.x4,
      borderRadius: CORNER.card,
      backgroundColor: palette.card,
    },
    days: {
      flexDirection: 'row',
      alignItems: 'flex-end',
      gap: SPACE.x2,
      marginTop: SPACE.x3,
    },
    day: { flex: 1, alignItems: 'center', gap: SPACE.x1 },
    bar: {
      alignSelf: 'stretch',
      minHeight: MIN_BAR_HEIGHT,
      borderRadius: 6,
      backgroundColor: palette.control,
    },
    walkedBar: { backgroundColor: palette.trace },
  });
