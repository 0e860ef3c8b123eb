import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { HeadBackButton } from 'components/headBack/HeadBackButton';
import { SegmentSwitch } from 'components/ui/SegmentSwitch';
import { LiveMapLayout } from 'components/walk/LiveMapLayout';
import { RecorderActions } from 'components/walk/RecorderActions';
import { RecorderMetrics } from 'components/walk/RecorderMetrics';
import { useAppSelector } from 'hooks/common/useStore';
import { useCoveredAreas } from 'hooks/plan/useCoveredAreas';
import { useIdlePosition } from 'hooks/walk/useIdlePosition';
import { useRecorderMode } from 'hooks/walk/useRecorderMode';
import { useTrackingPermission } from 'hooks/walk/useTrackingPermission';
import { selectIsOnline } from 'store/device/deviceSlice';
import { selectStart } from 'store/plan/planSelectors';
import { selectActiveWalk } from 'store/walk/walkSlice';
import { buildNoteMarkers } from 'utils/walk/noteMarkers';

export function RecordingScreen(): ReactElement {
  const { t } = useTranslation();
  const { mode, changeMode } = useRecorderMode();
  const { canTrack } = useTrackingPermission();
  const idlePosition = useIdlePosition();
  const plannedStart = useAppSelector(selectStart);
  const firstRegion = useCoveredAreas().at(0);
  const { status, traceChunks, notes, route, plannedRoute, destination } =
    useAppSelector(selectActiveWalk) ?? {};
  // A plain recording has no offline map.
  const canHeadBack =
    useAppSelector(selectIsOnline) && canTrack && destination && !route;
  const position = status?.position ?? idlePosition;

  return (
    <LiveMapLayout
      isAboveTabBar
      centre={position ?? plannedStart ?? firstRegion?.centre ?? null}
      offlineRoute={plannedRoute}
      mapButton={canHeadBack && <HeadBackButton />}
      mapContent={{
        position: position ?? undefined,
        heading: status?.courseDegrees ?? undefined,
        traceChunks,
        markers: notes && buildNoteMarkers(notes),
      }}
      header={
        <SegmentSwitch
          isFloating
          label={t('recorder.mode')}
          segments={[
            { value: 'auto', label: t('recorder.auto') },
            { value: 'manual', label: t('recorder.manual') },
          ]}
          value={mode}
          isDisabled={status && status.state !== 'armed'}
          onChange={changeMode}
          style={styles.modeSwitch}
        />
      }
      footer={<RecorderActions mode={mode} status={status} />}
    >
      {(canTrack || status) && <RecorderMetrics status={status} />}
    </LiveMapLayout>
  );
}

const styles = StyleSheet.create({ modeSwitch: { alignSelf: 'center' } });
