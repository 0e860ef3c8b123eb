import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ActionButton } from 'components/ui/ActionButton';
import { Icon } from 'components/ui/Icon';
import { Metric } from 'components/ui/Metric';
import { MetricRow } from 'components/ui/MetricRow';
import { SegmentSwitch } from 'components/ui/SegmentSwitch';
import { Touchable } from 'components/ui/Touchable';
import { useFormat } from 'hooks/common/useFormat';
import { usePeriodSelection } from 'hooks/history/usePeriodSelection';
import { useWeeklyGoal, type WeeklyGoal } from 'hooks/history/useWeeklyGoal';
import { libraryApi } from 'store/library/libraryApi';
import { CORNER, SIZE, SPACE, useStyles, type Palette } from 'theme';
import type { PeriodUnit } from 'utils/calendar';
import { formatDuration, joinQuantity } from 'utils/format';
import { countStreakWeeks, sumWalks } from 'utils/history/progress';
import { GoalDialog } from './GoalDialog';
import { PeriodChart } from './PeriodChart';

const UNITS: PeriodUnit[] = ['week', 'month', 'year'];
const MAX_BAR_COUNT = 8;
/** The page's margins and the card's padding. */
const HORIZONTAL_INSET = 4 * SPACE.x4;
const MIN_WHOLE_NUMBER_KM = 200;

function GoalMetric({
  distanceKm,
  goal,
  onPress,
}: {
  distanceKm: number;
  goal: WeeklyGoal;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const distance = useFormat().formatDistance(distanceKm);
  const isReached = distanceKm >= goal.thresholdKm;
  const status = t(isReached ? 'progress.goalReached' : 'progress.ofGoal', {
    goal: goal.text,
  });
  return (
    <Touchable
      aria-label={t('progress.changeGoal', {
        distance: joinQuantity(distance),
        status,
      })}
      onPress={onPress}
      style={styles.goal}
    >
      <Metric label={status} {...distance} />
      <Icon name={isReached ? 'trophy' : 'pencil'} size={13} colour='action' />
    </Touchable>
  );
}

/** The totals of one week, month or year, over a chart that selects it. */
export function ProgressCard({ todayMs }: { todayMs: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const { formatDistance } = useFormat();
  const { width } = useWindowDimensions();
  const barCount = Math.floor((width - HORIZONTAL_INSET) / SIZE.touchTarget);
  const selection = usePeriodSelection(
    todayMs,
    Math.min(barCount, MAX_BAR_COUNT),
  );
  const { data: walks = [] } = libraryApi.useListWalkTotalsQuery();
  const weeklyGoal = useWeeklyGoal();
  const [isEditingGoal, setIsEditingGoal] = useState(false);

  const period = selection.periods[selection.selectedIndex];
  const { walkCount, distanceKm, movingSeconds } = sumWalks(walks, period);
  const goal = period.unit === 'week' ? weeklyGoal : null;
  const streakWeekCount = goal
    ? countStreakWeeks(walks, period, {
        thresholdKm: goal.thresholdKm,
        nowMs: todayMs,
      })
    : 0;

  return (
    <View testID='progress' style={styles.card}>
      <SegmentSwitch
        label={t('progress.unitLabel')}
        segments={UNITS.map((unit) => ({
          value: unit,
          label: t(`progress.units.${unit}`),
        }))}
        value={period.unit}
        onChange={selection.selectUnit}
      />
      <MetricRow>
        {goal ? (
          <GoalMetric
            distanceKm={distanceKm}
            goal={goal}
            onPress={() => setIsEditingGoal(true)}
          />
        ) : (
          <Metric
            label={t('progress.distance')}
            {...formatDistance(
              distanceKm,
              distanceKm >= MIN_WHOLE_NUMBER_KM ? 0 : undefined,
            )}
          />
        )}
        <Metric
          label={t('progress.movingTime')}
          {...formatDuration(movingSeconds / 60)}
        />
        <Metric
          label={
            streakWeekCount > 0
              ? t('progress.streak', { count: streakWeekCount })
              : t('progress.walkCount', { count: walkCount })
          }
          value={String(streakWeekCount || walkCount)}
          unit=''
        />
      </MetricRow>
      <PeriodChart
        walks={walks}
        selection={selection}
        goalKm={goal?.goalKm}
        todayMs={todayMs}
      />
      {!weeklyGoal && (
        <ActionButton
          variant='link'
          icon='trophy-outline'
          label={t('progress.setGoal')}
          onPress={() => setIsEditingGoal(true)}
          style={styles.setGoal}
        />
      )}
      {isEditingGoal && <GoalDialog onClose={() => setIsEditingGoal(false)} />}
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    card: {
      gap: SPACE.x3,
      padding: SPACE.x4,
      paddingBottom: 0,
      borderRadius: CORNER.card,
      backgroundColor: palette.card,
    },
    goal: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.x1 },
    setGoal: { marginTop: -SPACE.x3, marginBottom: SPACE.x1 },
  });
