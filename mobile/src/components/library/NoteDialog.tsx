import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from 'components/ui/ActionButton';
import { AppText } from 'components/ui/AppText';
import { TextEntryDialog } from 'components/ui/TextEntryDialog';
import { MAX_NOTE_LENGTH } from 'constants/limits';
import { useAppDispatch } from 'hooks/common/useStore';
import { changeNote } from 'store/library/libraryThunks';
import { SPACE } from 'theme';
import type { Note } from 'types/domain';
import { showToast } from 'utils/toast';

/** `text` is empty for a new note. */
export type NoteDraft = Pick<Note, 'id' | 'recordingId' | 'text'>;

interface Props {
  note: NoteDraft;
  isRecordingDeleted: boolean;
  onClose(): void;
}

/** Confirms a deletion inline, since iOS cannot reliably close two stacked modals at once. */
export function NoteDialog({
  note,
  isRecordingDeleted,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [deletionStatus, setDeletionStatus] = useState<'asking' | 'failed'>();
  const isNew = note.text === '';
  const isDeletable = !isNew && !isRecordingDeleted;

  function writeText(text: string | null): Promise<void> {
    return dispatch(
      changeNote({ recordingId: note.recordingId, noteId: note.id, text }),
    );
  }

  async function saveNote(text: string): Promise<void> {
    await writeText(text);
    showToast('success', t('recordings.noteSaved'));
  }

  function deleteNote(): void {
    writeText(null).then(onClose, () => setDeletionStatus('failed'));
  }

  return (
    <TextEntryDialog
      isMultiline
      title={t(isNew ? 'walk.note.title' : 'recordings.editNote')}
      fieldLabel={t('walk.note.field')}
      initialText={note.text}
      maxLength={MAX_NOTE_LENGTH}
      submitLabel={t('common.save')}
      blockedMessage={
        isRecordingDeleted ? t('recordings.deletedElsewhere') : undefined
      }
      onSubmit={saveNote}
      onClose={onClose}
    >
      {isDeletable && !deletionStatus && (
        <ActionButton
          variant='destructiveLink'
          label={t('recordings.deleteNote')}
          onPress={() => setDeletionStatus('asking')}
        />
      )}
      {isDeletable && deletionStatus && (
        <View style={styles.confirmation}>
          <AppText role='alert' variant='rowTitle' style={styles.question}>
            {t(
              deletionStatus === 'asking'
                ? 'recordings.deleteNoteTitle'
                : 'library.deleteFailed',
            )}
          </AppText>
          <ActionButton
            variant='destructive'
            icon='trash-outline'
            label={t('common.delete')}
            onPress={deleteNote}
          />
        </View>
      )}
    </TextEntryDialog>
  );
}

const styles = StyleSheet.create({
  confirmation: { flexDirection: 'row', alignItems: 'center', gap: SPACE.x2 },
  question: { flex: 1 },
});
