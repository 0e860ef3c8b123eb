import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from 'hooks/common/useFormat';
import type { WeeklyGoal } from 'hooks/history/useWeeklyGoal';
import { useServices } from 'services/servicesContext';
import { libraryApi } from 'store/library/libraryApi';
import type { RecordingWithPoints } from 'types/library';
import { getPeriod } from 'utils/calendar';
import { joinQuantity } from 'utils/format';
import { sumWalks } from 'utils/history/progress';
import { HighlightRow } from './HighlightRow';

const MAX_MENTIONED_WALK_COUNT = 5;
/** Three walks shown as 5.0 km make 15 km, also if each is 4.96 km. */
const WALK_COUNT_TOLERANCE = 0.05;

interface Props {
  recording: Pick<RecordingWithPoints, 'startedAt' | 'distanceKm'>;
  goal: WeeklyGoal;
  nowMs: number;
}

/** The week's progress for its latest walk. An earlier walk shows it only if it reached the goal. */
export function GoalHighlight({
  recording: { startedAt, distanceKm },
  goal,
  nowMs,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const { locale } = useServices();
  const { formatDistance } = useFormat();
  const { data: walks } = libraryApi.useListWalkTotalsQuery();
  if (!walks) return null;

  const startedAtMs = Date.parse(startedAt);
  const week = getPeriod('week', startedAtMs, locale.getFirstWeekday());
  const earlier = sumWalks(walks, { ...week, endMs: startedAtMs });
  const later = sumWalks(walks, { ...week, startMs: startedAtMs + 1 });
  const totalKm = earlier.distanceKm + distanceKm;
  const isMet = totalKm >= goal.thresholdKm;
  const isReachedByWalk = isMet && earlier.distanceKm < goal.thresholdKm;
  const isCurrentWeek = nowMs < week.endMs;
  const isLatestWalk = isCurrentWeek && later.walkCount === 0;
  if (!isLatestWalk && !isReachedByWalk) return null;

  function describeStatus(): string {
    if (isReachedByWalk) return t('highlights.goalReached');
    if (isMet) return t('highlights.goalExceeded');
    const count = Math.max(
      Math.ceil((goal.goalKm - totalKm) / distanceKm - WALK_COUNT_TOLERANCE),
      1,
    );
    return count <= MAX_MENTIONED_WALK_COUNT
      ? t('highlights.goalWalksLeft', { count })
      : t('highlights.goalDistanceLeft', {
          distance: joinQuantity(formatDistance(goal.goalKm - totalKm)),
        });
  }

  return (
    <HighlightRow
      icon='trophy'
      colour='action'
      title={t(
        isCurrentWeek
          ? 'highlights.goalProgress'
          : 'highlights.pastGoalProgress',
        {
          distance: formatDistance(totalKm, 1).value,
          goal: goal.text,
        },
      )}
      detail={describeStatus()}
    />
  );
}
