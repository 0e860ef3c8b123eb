import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { ActionButton } from 'components/ui/ActionButton';
import { TextEntryDialog } from 'components/ui/TextEntryDialog';
import { MAX_NOTE_LENGTH } from 'constants/limits';
import { useAppDispatch } from 'hooks/common/useStore';
import { addWalkNote } from 'store/walk/walkCommands';
import type { Coordinate } from 'types/geo';
import { showToast } from 'utils/toast';

interface Props {
  position: Coordinate | null;
  style: StyleProp<ViewStyle>;
}

/** Pins the note where the walker tapped, however far they walk while typing. */
export function NoteButton({ position, style }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [draft, setDraft] = useState<Pick<Props, 'position'> | null>(null);

  async function submitNote(text: string): Promise<void> {
    await dispatch(addWalkNote(text, draft?.position ?? null));
    showToast('success', t('walk.note.added'));
  }

  return (
    <>
      <ActionButton
        variant='secondary'
        icon='create-outline'
        label={t('walk.note.add')}
        onPress={() => setDraft({ position })}
        style={style}
      />
      {draft && (
        <TextEntryDialog
          isMultiline
          title={t('walk.note.title')}
          fieldLabel={t('walk.note.field')}
          placeholder={t('walk.note.placeholder')}
          maxLength={MAX_NOTE_LENGTH}
          submitLabel={t('walk.note.save')}
          onSubmit={submitNote}
          onClose={() => setDraft(null)}
        />
      )}
    </>
  );
}
