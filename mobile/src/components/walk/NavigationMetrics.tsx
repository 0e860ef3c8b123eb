import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Metric } from 'components/ui/Metric';
import { MetricRow } from 'components/ui/MetricRow';
import { useFormat } from 'hooks/common/useFormat';
import type { RouteStatus } from 'tracking/trackerStatus';
import { formatDuration, joinQuantity } from 'utils/format';
import { getRouteFraction } from 'store/walk/statusText';
import { formatTimeOfDay } from 'utils/walk/recordingText';
import { NextPlace } from './NextPlace';
import { ProgressBar } from './ProgressBar';

interface Props {
  speedKmh: number;
  distanceM: number;
  totalKm: number;
  routeStatus: RouteStatus;
  isLoop: boolean;
  /** False until the walk starts. */
  hasStarted: boolean;
}

export function NavigationMetrics({
  speedKmh,
  distanceM,
  totalKm,
  routeStatus,
  isLoop,
  hasStarted,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatSpeed } = useFormat();
  const total = joinQuantity(formatDistance(totalKm));
  const { remainingMs, arrivalMs, hasArrived, nextWaypoint } = routeStatus;
  const arrivalText = t(isLoop ? 'guidance.backAt' : 'guidance.arriveAt', {
    time: formatTimeOfDay(arrivalMs),
  });
  return (
    <>
      <MetricRow>
        <Metric {...formatSpeed(speedKmh)} label={t('guidance.speed')} />
        <Metric
          {...formatDistance(distanceM / 1000)}
          label={t('guidance.ofTotal', { total })}
        />
        <Metric
          {...formatDuration(Math.ceil(remainingMs / 60_000))}
          label={t('guidance.timeLeft')}
          caption={hasStarted && !hasArrived ? arrivalText : undefined}
        />
      </MetricRow>
      <ProgressBar
        label={t('guidance.progress')}
        fraction={getRouteFraction(routeStatus)}
      />
      {nextWaypoint && <NextPlace {...nextWaypoint} />}
    </>
  );
}
