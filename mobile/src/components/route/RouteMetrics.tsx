import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { Metric } from 'components/ui/Metric';
import { MetricRow } from 'components/ui/MetricRow';
import { useFormat } from 'hooks/common/useFormat';
import { useAppSelector } from 'hooks/common/useStore';
import { selectWalkingSpeedKmh } from 'store/library/librarySlice';
import { MIN_FULL_SIZE_WIDTH, SPACE } from 'theme';
import type { Route } from 'types/domain';
import {
  formatDuration,
  formatDurationText,
  formatHeight,
  formatPercentage,
  type Quantity,
} from 'utils/format';
import { findAdjustedTime } from 'utils/route/walkingTime';

/** More characters of figures than this do not fit one line at full size. */
const MAX_FULL_SIZE_CHARACTER_COUNT = 11;

interface Props {
  route: Route;
  /** `noveltyRatio` dates from the generation, so a favourite's may be stale. */
  isFromFavourite: boolean;
}

export function RouteMetrics({ route, isFromFavourite }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { width } = useWindowDimensions();
  const speedKmh = useAppSelector(selectWalkingSpeedKmh);
  const adjustedTime = findAdjustedTime(route, speedKmh);
  const noveltyRatio = isFromFavourite ? null : route.noveltyRatio;

  const quantities = {
    distance: format.formatDistance(route.actualKm),
    time: formatDuration(route.estMinutes),
    climb: formatHeight(route.ascentM ?? 0, format.units),
    novelty: formatPercentage(noveltyRatio ?? 0),
  };
  const metrics = (
    Object.entries(quantities) as [keyof typeof quantities, Quantity][]
  ).filter(([, { value }]) => value !== '0');
  const isDense =
    width < MIN_FULL_SIZE_WIDTH ||
    metrics.map(([, { value }]) => value).join('').length >
      MAX_FULL_SIZE_CHARACTER_COUNT;

  return (
    <View style={styles.metrics}>
      <MetricRow>
        {metrics.map(([name, quantity]) => (
          <View key={name} style={styles.metric}>
            <Metric
              testID={`route-${name}`}
              variant={isDense ? 'figureSmall' : 'figure'}
              label={t(`routePreview.${name}`)}
              {...quantity}
            />
          </View>
        ))}
      </MetricRow>
      {adjustedTime && (
        <AppText variant='detail' colour='secondaryText'>
          {t(`routePreview.adjustedTime.${adjustedTime.cause}`, {
            duration: formatDurationText(adjustedTime.minutes),
          })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  metrics: { gap: SPACE.x1, marginTop: -SPACE.x1 },
  metric: { flexGrow: 1 },
});
