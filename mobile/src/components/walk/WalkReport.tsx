import {
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { IconButton } from 'components/ui/IconButton';
import { Metric } from 'components/ui/Metric';
import { MetricRow } from 'components/ui/MetricRow';
import { useFormat } from 'hooks/common/useFormat';
import { useWeeklyGoal } from 'hooks/history/useWeeklyGoal';
import { useServices } from 'services/servicesContext';
import { SPACE } from 'theme';
import { toTracePoint } from 'tracking/recordingPoints';
import { computeDistancesAtTimesM } from 'tracking/traceSplits';
import type { Note } from 'types/domain';
import type { NewStreets, RouteFacts } from 'types/history';
import type { RecordingWithPoints } from 'types/library';
import { formatDuration, formatDurationText, joinQuantity } from 'utils/format';
import { formatWalkPeriod, getWalkTitle } from 'utils/walk/recordingText';
import { GoalHighlight } from './GoalHighlight';
import { HighlightRow } from './HighlightRow';
import { WalkDetails } from './WalkDetails';

const MIN_MENTIONED_STOP_MINUTES = 2;

interface Props extends PropsWithChildren {
  recording: RecordingWithPoints;
  newStreets: NewStreets | null;
  routeFacts: RouteFacts | null;
  onRename?: () => void;
  onNotePress?: (note: Note) => void;
}

/** A finished walk's title, figures and highlights. `children` appear below the figures. */
export function WalkReport({
  recording,
  newStreets,
  routeFacts,
  onRename,
  onNotePress,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatSpeed } = useFormat();
  const { clock } = useServices();
  const [nowMs] = useState(() => clock.getNowMs());
  const goal = useWeeklyGoal();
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

  function describeNoteDistance({ lat }: Note, distanceM: number): string {
    if (lat === null || trace.points.length < 2)
      return t('highlights.noteWithoutPosition');
    return t('highlights.noteAt', {
      distance: joinQuantity(formatDistance(distanceM / 1000)),
    });
  }

  return (
    <>
      <View style={styles.heading}>
        <View style={styles.titles}>
          <AppText role='heading' variant='sheetTitle'>
            {getWalkTitle(recording)}
          </AppText>
          <AppText variant='detail' colour='secondaryText'>
            {formatWalkPeriod(recording, nowMs)}
          </AppText>
        </View>
        {onRename && (
          <IconButton
            icon='pencil'
            colour='secondaryText'
            label={t('recordings.rename')}
            onPress={onRename}
            style={styles.rename}
          />
        )}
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
      {newStreets && (
        <HighlightRow
          icon='sparkles'
          colour='viewpoint'
          title={t('highlights.newStreets', {
            // The length of the line differs a little from the recorded distance.
            distance: joinQuantity(
              formatDistance(Math.min(newStreets.lengthM / 1000, distanceKm)),
            ),
          })}
          detail={t('highlights.newStreetsDetail')}
        />
      )}
      {goal && distanceKm > 0 && (
        <GoalHighlight recording={recording} goal={goal} nowMs={nowMs} />
      )}
      {notes.map((note, index) => (
        <HighlightRow
          key={note.id}
          icon='create'
          colour='historic'
          title={note.text}
          detail={describeNoteDistance(note, noteDistancesM[index])}
          action={
            onNotePress && {
              label: t('walkSummary.editNote', { text: note.text }),
              onPress: () => onNotePress(note),
            }
          }
        />
      ))}
      <WalkDetails trace={trace} routeFacts={routeFacts} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start' },
  titles: { flex: 1 },
  rename: { marginTop: -SPACE.x2, marginRight: -SPACE.x3 },
});
