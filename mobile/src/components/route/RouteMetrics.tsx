import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Metric } from 'components/ui/Metric';
import { MetricRow } from 'components/ui/MetricRow';
import { useFormat } from 'hooks/common/useFormat';
import { MIN_FULL_SIZE_WIDTH } from 'theme';
import type { Route } from 'types/domain';
import { formatDuration, formatPercentage } from 'utils/format';

interface Props {
  route: Route;
  /** `noveltyRatio` dates from the generation, so a favourite's may be stale. */
  isFromFavourite: boolean;
}

export function RouteMetrics({ route, isFromFavourite }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { width } = useWindowDimensions();
  const variant = width < MIN_FULL_SIZE_WIDTH ? 'figureSmall' : 'figure';

  return (
    <MetricRow>
      <Metric
        testID='route-distance'
        variant={variant}
        label={t('routePreview.distance')}
        {...format.formatDistance(route.actualKm)}
      />
      <Metric
        variant={variant}
        label={t('routePreview.time')}
        {...formatDuration(route.estMinutes)}
      />
      {route.greenRatio !== null && (
        <Metric
          variant={variant}
          label={t('routePreview.green')}
          {...formatPercentage(route.greenRatio)}
        />
      )}
      {!isFromFavourite && route.noveltyRatio !== null && (
        <Metric
          variant={variant}
          label={t('routePreview.novelty')}
          {...formatPercentage(route.noveltyRatio)}
        />
      )}
    </MetricRow>
  );
}
