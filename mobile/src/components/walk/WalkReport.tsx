import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { Metric } from 'components/ui/Metric';
import { MetricRow } from 'components/ui/MetricRow';
import { useFormat } from 'hooks/common/useFormat';
import { SPACE } from 'theme';
import { toTracePoint } from 'tracking/recordingPoints';
import { computeDistancesAtTimesM } from 'tracking/traceSplits';
import type { Note } from 'types/domain';
import type { RecordingWithPoints } from 'types/library';
import { formatDuration, formatDurationText, joinQuantity } from 'utils/format';
import { formatWalkPeriod, formatWalkTitle } from 'utils/walk/recordingText';
import { NoteRow } from './NoteRow';
import { PaceSplits } from './PaceSplits';

const MIN_MENTIONED_STOP_MINUTES = 2;

interface Props extends PropsWithChildren {
  recording: RecordingWithPoints;
  onNotePress?: (note: Note) => void;
}

/** A finished walk's title, figures, splits and notes. `children` appear below the figures. */
export function WalkReport({
  recording,
  onNotePress,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatSpeed } = useFormat();
  const { startedAt, endedAt, distanceKm, movingSeconds, notes } = recording;
  const trace = useMemo(
    () => ({
      points: recording.points.map(toTracePoint),
      distanceM: distanceKm * 1000,
    }),
    [recording.points, distanceKm],
  );
  const noteDistancesM = computeDistancesAtTimesM(
    trace,
    notes.map((note) => Date.parse(note.createdAt)),
  );
  const totalMs = Date.parse(endedAt ?? startedAt) - Date.parse(startedAt);
  const stopMinutes = totalMs / 60_000 - movingSeconds / 60;
  const hasSeveralSegments =
    trace.points.at(0)?.segmentIndex !== trace.points.at(-1)?.segmentIndex;
  const hasTwoDecimals = distanceKm >= 0.1 && distanceKm < 1;
  const speedKmh = movingSeconds > 0 ? (distanceKm * 3600) / movingSeconds : 0;

  function describeNoteDistance(
    { lat }: Note,
    distanceM: number,
  ): string | null {
    if (lat === null || trace.points.length < 2) return null;
    return joinQuantity(formatDistance(distanceM / 1000));
  }

  return (
    <>
      <View style={styles.heading}>
        <AppText role='heading' variant='sheetTitle'>
          {formatWalkTitle(startedAt)}
        </AppText>
        <AppText variant='detail' colour='secondaryText'>
          {formatWalkPeriod(recording)}
        </AppText>
      </View>
      <MetricRow>
        <Metric
          {...formatDistance(distanceKm, hasTwoDecimals ? 2 : undefined)}
          label={t('walk.distance')}
        />
        <Metric
          {...formatDuration(movingSeconds / 60)}
          label={t('walkSummary.duration')}
        />
        <Metric
          {...formatSpeed(speedKmh)}
          label={t('walkSummary.averageSpeed')}
        />
      </MetricRow>
      {children}
      {movingSeconds > 0 && stopMinutes >= MIN_MENTIONED_STOP_MINUTES && (
        <AppText variant='footnote' colour='secondaryText'>
          {t(
            hasSeveralSegments
              ? 'walkSummary.interruptions'
              : 'walkSummary.stops',
            {
              duration: formatDurationText(stopMinutes),
            },
          )}
        </AppText>
      )}
      <PaceSplits trace={trace} />
      {notes.length > 0 && (
        <View style={styles.notes}>
          {notes.map((note, index) => (
            <NoteRow
              key={note.id}
              text={note.text}
              distanceText={describeNoteDistance(note, noteDistancesM[index])}
              onPress={onNotePress && (() => onNotePress(note))}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: SPACE.x1 },
  notes: { gap: SPACE.x2, marginTop: SPACE.x2 },
});
