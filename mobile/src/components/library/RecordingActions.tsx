import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from 'components/ui/ActionButton';
import { IconButton } from 'components/ui/IconButton';
import { useGoBack } from 'hooks/common/useGoBack';
import { useTraceFavourite } from 'hooks/library/useTraceFavourite';
import { SPACE } from 'theme';
import type { RecordingWithPoints } from 'types/library';
import { formatWalkTitle } from 'utils/walk/recordingText';
import { DeleteRecordingDialog } from './DeleteRecordingDialog';

interface Props {
  recording: RecordingWithPoints;
  hasTrace: boolean;
  onAddNote(): void;
}

export function RecordingActions({
  recording,
  hasTrace,
  onAddNote,
}: Props): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { isSaved, saveAsFavourite } = useTraceFavourite(
    recording,
    formatWalkTitle(recording.startedAt),
  );
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  return (
    <View style={styles.actions}>
      <IconButton
        variant='filled'
        icon={isSaved ? 'star' : 'star-outline'}
        colour={isSaved ? 'action' : 'text'}
        label={t(
          isSaved
            ? 'walkSummary.savedAsFavourite'
            : 'walkSummary.saveAsFavourite',
        )}
        isDisabled={!hasTrace}
        onPress={saveAsFavourite}
      />
      <ActionButton
        icon='create-outline'
        label={t('walk.note.add')}
        isDisabled={!hasTrace}
        onPress={onAddNote}
        style={styles.mainAction}
      />
      <IconButton
        variant='filled'
        icon='trash-outline'
        colour='destructive'
        label={t('recordings.deleteWalk')}
        onPress={() => setIsConfirmingDeletion(true)}
      />
      {isConfirmingDeletion && (
        <DeleteRecordingDialog
          recordingId={recording.id}
          onDeleted={goBack}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACE.x2 },
  mainAction: { flex: 1 },
});
