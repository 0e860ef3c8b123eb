import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from 'components/ui/ActionButton';
import { AppText } from 'components/ui/AppText';
import { useFormat } from 'hooks/common/useFormat';
import { SPACE } from 'theme';
import { createTraceChunks } from 'tracking/traceChunks';
import { trimRecording, type DistanceRange } from 'tracking/trimRecording';
import type { RecordingWithPoints } from 'types/library';
import { formatDurationText, joinQuantity } from 'utils/format';
import { convertToLatLon } from 'utils/geo';
import { buildRouteMarkers } from 'utils/routeMarkers';
import { formatTimeOfDay } from 'utils/walk/recordingText';
import { RecordingMapLayout } from './RecordingMapLayout';
import { TrimSlider } from './TrimSlider';

/** A trim keeps at least this much. */
export const MIN_TRIMMED_LENGTH_M = 20;

interface Props {
  recording: RecordingWithPoints;
  initialRange: DistanceRange | null;
  /** `range` is null for the whole walk. */
  onDone: (range: DistanceRange | null) => void;
}

/** Two sliders that choose the part of `recording` to keep, under a map of that part. */
export function WalkTrimmer({
  recording,
  initialRange,
  onDone,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const totalM = recording.distanceKm * 1000;
  const wholeRange = { startM: 0, endM: totalM };
  const [range, setRange] = useState(initialRange ?? wholeRange);
  const { startM, endM } = range;
  const isTrimmed = startM > 0 || endM < totalM;
  const trimmed = trimRecording(recording, useDeferredValue(range));
  const hasPositionedNotes = recording.notes.some(({ lat }) => lat !== null);

  function describeEnd(timestamp: string, removedM: number): string {
    const time = formatTimeOfDay(timestamp);
    const distance = joinQuantity(formatDistance(removedM / 1000));
    return removedM > 0 ? t('walkTrim.removed', { time, distance }) : time;
  }

  return (
    <RecordingMapLayout
      recording={recording}
      mapContent={{
        traceChunks: createTraceChunks(trimmed.points),
        markers: buildRouteMarkers({
          geometry: trimmed.points.map(convertToLatLon),
          loop: false,
          waypoints: [],
        }),
      }}
      footer={
        <View style={styles.actions}>
          <ActionButton
            variant='secondary'
            label={t('walkTrim.reset')}
            isDisabled={!isTrimmed}
            isThrottled
            onPress={() => setRange(wholeRange)}
            style={styles.action}
          />
          <ActionButton
            label={t('walkTrim.done')}
            isThrottled
            onPress={() => onDone(isTrimmed ? range : null)}
            style={styles.action}
          />
        </View>
      }
    >
      <View>
        <AppText role='heading' variant='sheetTitle'>
          {t('walkTrim.title')}
        </AppText>
        <AppText variant='detail' colour='secondaryText'>
          {t('walkTrim.kept', {
            distance: joinQuantity(formatDistance(trimmed.distanceKm)),
            duration: formatDurationText(trimmed.movingSeconds / 60),
          })}
        </AppText>
      </View>
      <TrimSlider
        side='start'
        label={t('walkTrim.start')}
        valueText={describeEnd(trimmed.startedAt, startM)}
        offsetM={startM}
        totalM={totalM}
        onChange={(offsetM) =>
          setRange({
            startM: Math.max(Math.min(offsetM, endM - MIN_TRIMMED_LENGTH_M), 0),
            endM,
          })
        }
      />
      <TrimSlider
        side='end'
        label={t('walkTrim.end')}
        valueText={describeEnd(
          trimmed.endedAt ?? trimmed.startedAt,
          totalM - endM,
        )}
        offsetM={endM}
        totalM={totalM}
        onChange={(offsetM) =>
          setRange({
            startM,
            endM: Math.min(
              Math.max(offsetM, startM + MIN_TRIMMED_LENGTH_M),
              totalM,
            ),
          })
        }
      />
      {hasPositionedNotes && (
        <AppText variant='footnote' colour='secondaryText'>
          {t('walkTrim.notes')}
        </AppText>
      )}
    </RecordingMapLayout>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACE.x2 },
  action: { flex: 1 },
});
