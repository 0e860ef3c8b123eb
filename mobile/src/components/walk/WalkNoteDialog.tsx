import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextEntryDialog } from 'components/ui/TextEntryDialog';
import { MAX_NOTE_LENGTH } from 'constants/limits';
import { useAppDispatch, useAppSelector } from 'hooks/common/useStore';
import { addWalkNote } from 'store/walk/walkCommands';
import { noteTargetChanged, selectNoteTarget } from 'store/walk/walkSlice';
import { showToast } from 'utils/toast';

/** Mounted above the screens, so that it stays open when an Auto walk times out. */
export function WalkNoteDialog(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const target = useAppSelector(selectNoteTarget);

  return (
    target && (
      <TextEntryDialog
        isMultiline
        title={t('walk.note.title')}
        fieldLabel={t('walk.note.field')}
        placeholder={t('walk.note.placeholder')}
        maxLength={MAX_NOTE_LENGTH}
        submitLabel={t('walk.note.save')}
        onSubmit={async (text) => {
          await dispatch(addWalkNote(text, target));
          showToast(
            'success',
            t(
              target.position
                ? 'walk.note.added'
                : 'walk.note.addedWithoutPosition',
            ),
          );
        }}
        onClose={() => dispatch(noteTargetChanged(null))}
      />
    )
  );
}
