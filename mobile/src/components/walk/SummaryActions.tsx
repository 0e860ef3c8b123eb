import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from 'components/ui/ActionButton';
import { ConfirmDialog } from 'components/ui/ConfirmDialog';
import { Notice } from 'components/ui/Notice';
import { useAppNavigation } from 'hooks/common/useAppNavigation';
import { useTraceFavourite } from 'hooks/library/useTraceFavourite';
import { useSummaryActions } from 'hooks/walk/useSummaryActions';
import { SPACE } from 'theme';
import { getWalkTitle } from 'utils/walk/recordingText';
import type { UnsavedWalk } from 'walk/snapshot';
import { FINISH_COLUMN_WIDTH } from './WalkControls';
import { MIN_TRIMMED_LENGTH_M } from './WalkTrimmer';

export function SummaryActions({
  walk: { recording, untrimmedRecording },
}: {
  walk: UnsavedWalk;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { runningAction, failedAction, runAction } = useSummaryActions(
    recording.id,
  );
  const { isSaved, saveAsFavourite } = useTraceFavourite(
    recording,
    getWalkTitle(recording),
  );
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isBusy = runningAction !== null;
  const canTrim = untrimmedRecording.distanceKm * 1000 > MIN_TRIMMED_LENGTH_M;

  function confirmDiscard(): void {
    setIsConfirmingDiscard(false);
    void runAction('discard');
  }

  return (
    <>
      {failedAction && (
        <Notice
          tone='error'
          title={t(
            failedAction === 'save'
              ? 'errors.saveFailed'
              : 'walkSummary.discard.failed',
          )}
        />
      )}
      <View style={styles.buttons}>
        <ActionButton
          variant='secondary'
          icon='cut-outline'
          label={t('walkSummary.trim')}
          isDisabled={!canTrim || isBusy}
          isThrottled
          onPress={() =>
            navigation.navigate('WalkTrim', { walkId: recording.id })
          }
          style={styles.trim}
        />
        <ActionButton
          label={t('walkSummary.save')}
          isBusy={runningAction === 'save'}
          isDisabled={runningAction === 'discard'}
          isThrottled
          onPress={() => runAction('save')}
          style={styles.save}
        />
      </View>
      <View style={styles.links}>
        {recording.distanceKm > 0 && (
          <ActionButton
            variant='link'
            icon={isSaved ? 'star' : undefined}
            label={t(
              isSaved
                ? 'walkSummary.savedAsFavourite'
                : 'walkSummary.saveAsFavourite',
            )}
            isDisabled={isSaved || isBusy}
            isThrottled
            onPress={saveAsFavourite}
          />
        )}
        <ActionButton
          variant='destructiveLink'
          label={t('common.discard')}
          isDisabled={isBusy}
          isThrottled
          onPress={() => setIsConfirmingDiscard(true)}
        />
      </View>
      {isConfirmingDiscard && (
        <ConfirmDialog
          isDestructive
          title={t('walkSummary.discard.title')}
          message={t('walkSummary.discard.message')}
          confirmLabel={t('walkSummary.discard.confirm')}
          cancelLabel={t('walkSummary.discard.cancel')}
          onConfirm={confirmDiscard}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACE.x2 },
  trim: { minWidth: FINISH_COLUMN_WIDTH },
  save: { flex: 1 },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: SPACE.x4,
  },
});
