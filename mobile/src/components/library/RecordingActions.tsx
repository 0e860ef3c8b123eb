import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from 'components/ui/ActionButton';
import { IconButton } from 'components/ui/IconButton';
import { useGoBack } from 'hooks/common/useGoBack';
import { useTraceFavourite } from 'hooks/library/useTraceFavourite';
import { SPACE } from 'theme';
import type { RecordingWithPoints } from 'types/library';
import { getWalkTitle } from 'utils/walk/recordingText';
import { DeleteRecordingDialog } from './DeleteRecordingDialog';
import { FavouriteToggle } from './FavouriteToggle';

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
  const { saveAsFavourite } = useTraceFavourite(
    recording,
    getWalkTitle(recording),
  );
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  return (
    <View style={styles.actions}>
      <FavouriteToggle
        routeId={recording.id}
        isDisabled={!hasTrace}
        onSave={saveAsFavourite}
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
