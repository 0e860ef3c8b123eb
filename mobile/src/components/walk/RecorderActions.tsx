import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from 'components/ui/ActionButton';
import { AppText } from 'components/ui/AppText';
import { useAppNavigation } from 'hooks/common/useAppNavigation';
import { useExclusiveAction } from 'hooks/common/useExclusiveAction';
import { useAppDispatch } from 'hooks/common/useStore';
import { useTrackingPermission } from 'hooks/walk/useTrackingPermission';
import { requestMissingPermission, startWalk } from 'store/walk/walkCommands';
import { SPACE } from 'theme';
import type { TrackerStatus } from 'tracking/trackerStatus';
import type { RecordingMode } from 'types/domain';
import { WalkControls } from './WalkControls';

interface Props {
  mode: RecordingMode;
  /** Missing while the recorder is idle. */
  status: TrackerStatus | undefined;
}

export function RecorderActions({ mode, status }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { canTrack, issue } = useTrackingPermission();
  const { runExclusive } = useExclusiveAction();

  async function startRecording(): Promise<void> {
    await dispatch(requestMissingPermission());
    await dispatch(startWalk(null));
  }

  function renderHint(text: string): ReactElement {
    return (
      <AppText variant='detail' colour='secondaryText' style={styles.hint}>
        {text}
      </AppText>
    );
  }

  if (status?.route) {
    return (
      <ActionButton
        icon='navigate'
        label={t('recorder.openNavigation')}
        onPress={() => navigation.navigate('Navigation')}
      />
    );
  }
  if (status && status.state !== 'armed') {
    const isAutoPaused = mode === 'auto' && status.state === 'paused';
    return (
      <>
        {isAutoPaused && renderHint(t('recorder.autoPausedHint'))}
        <WalkControls
          status={status}
          onFinished={(walkId) =>
            navigation.navigate('WalkSummary', { walkId })
          }
        />
      </>
    );
  }
  if (mode === 'auto') return renderHint(t('recorder.autoHint'));
  return (
    <ActionButton
      icon='play'
      label={t('recorder.start')}
      isDisabled={!canTrack && issue !== 'undetermined'}
      isThrottled
      onPress={() => runExclusive(startRecording)}
      style={styles.start}
    />
  );
}

const styles = StyleSheet.create({
  // Leaves the `FINISH_COLUMN_WIDTH` on each side free.
  start: { alignSelf: 'center', width: '42%' },
  hint: { textAlign: 'center', paddingHorizontal: SPACE.x2 },
});
