import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ActionButton } from 'components/ui/ActionButton';
import { IconButton } from 'components/ui/IconButton';
import { useAppDispatch } from 'hooks/common/useStore';
import {
  beginWalkNote,
  finishWalk,
  pauseWalk,
  resumeWalk,
} from 'store/walk/walkCommands';
import { SPACE } from 'theme';
import type { TrackerStatus } from 'tracking/trackerStatus';

/** Three labelled buttons need this width at the default text size. */
const MIN_LABELLED_WIDTH = 384;
/** Finish and Stop take this left part of the footer. No Start or Save button enters it. */
export const FINISH_COLUMN_WIDTH = '28%';

interface Props {
  status: TrackerStatus;
  onFinished: (walkId: string) => void;
}

/** Finish or Stop, Pause or Resume, and Add note. Auto mode pauses itself, so it has no Pause. */
export function WalkControls({ status, onFinished }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { width, fontScale } = useWindowDimensions();
  const isPaused = status.state === 'paused';
  const pauseButton = {
    icon: isPaused ? 'play' : 'pause',
    label: t(isPaused ? 'walk.resume' : 'walk.pause'),
    onPress: () => void dispatch(isPaused ? resumeWalk() : pauseWalk()),
    isThrottled: true,
  } as const;

  async function finishAndReport(): Promise<void> {
    const walkId = await dispatch(finishWalk());
    if (walkId) onFinished(walkId);
  }

  return (
    <View style={styles.row}>
      <ActionButton
        icon={status.route ? undefined : 'stop'}
        label={t(status.route ? 'guidance.finish' : 'recorder.stop')}
        isThrottled
        onPress={finishAndReport}
        style={styles.finishButton}
      />
      {status.mode === 'manual' &&
        (width / fontScale >= MIN_LABELLED_WIDTH ? (
          <ActionButton
            {...pauseButton}
            variant='secondary'
            style={styles.button}
          />
        ) : (
          <IconButton {...pauseButton} variant='filled' />
        ))}
      <ActionButton
        variant='secondary'
        icon='create-outline'
        label={t('walk.note.add')}
        isThrottled
        onPress={() => dispatch(beginWalkNote())}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.x2 },
  finishButton: { minWidth: FINISH_COLUMN_WIDTH },
  button: { flexGrow: 1 },
});
