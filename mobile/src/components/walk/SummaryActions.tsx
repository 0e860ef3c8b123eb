import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from 'components/ui/ActionButton';
import { ConfirmDialog } from 'components/ui/ConfirmDialog';
import { Notice } from 'components/ui/Notice';
import { useTraceFavourite } from 'hooks/library/useTraceFavourite';
import { useSummaryActions } from 'hooks/walk/useSummaryActions';
import { SPACE } from 'theme';
import type { RecordingWithPoints } from 'types/library';
import { formatWalkTitle } from 'utils/walk/recordingText';

export function SummaryActions({
  recording,
}: {
  recording: RecordingWithPoints;
}): ReactElement {
  const { t } = useTranslation();
  const { runningAction, failedAction, runAction } = useSummaryActions(
    recording.id,
  );
  const { isSaved, saveAsFavourite } = useTraceFavourite(
    recording,
    formatWalkTitle(recording.startedAt),
  );
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isBusy = runningAction !== null;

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
      <ActionButton
        label={t('walkSummary.save')}
        isBusy={runningAction === 'save'}
        isDisabled={runningAction === 'discard'}
        isThrottled
        onPress={() => runAction('save')}
      />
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
            onPress={saveAsFavourite}
          />
        )}
        <ActionButton
          variant='destructiveLink'
          label={t('common.discard')}
          isDisabled={isBusy}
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
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: SPACE.x4,
  },
});
