import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { Metric } from 'components/ui/Metric';
import { useFormat } from 'hooks/common/useFormat';
import { SPACE } from 'theme';
import type { TrackerStatus } from 'tracking/trackerStatus';
import { formatStopwatch } from 'utils/format';
import { computePaceSecondsPerKm } from 'tracking/traceStep';
import { describeWalkState } from 'store/walk/statusText';
import { StateLabel } from './StateLabel';

const IDLE_METRICS = { elapsedMs: 0, distanceM: 0, movingMs: 0 };

/** `status` is missing while the recorder is idle. */
export function RecorderMetrics({
  status,
}: {
  status: TrackerStatus | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatPace } = useFormat();
  const metrics = status ?? IDLE_METRICS;
  const time = formatStopwatch(metrics.elapsedMs / 1000);

  return (
    <View style={styles.figures}>
      <StateLabel
        state={status?.state ?? 'idle'}
        text={status ? describeWalkState(status) : t('walk.states.idle')}
      />
      <AppText variant='figureHero' aria-label={t('recorder.time', { time })}>
        {time}
      </AppText>
      <View style={styles.metrics}>
        <Metric
          isCentred
          {...formatDistance(metrics.distanceM / 1000, 2)}
          label={t('walk.distance')}
        />
        <Metric
          isCentred
          {...formatPace(computePaceSecondsPerKm(metrics))}
          label={t('recorder.pace')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'center' },
  metrics: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACE.x6 * 2,
    marginTop: SPACE.x2,
  },
});
