import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextEntryDialog } from 'components/ui/TextEntryDialog';
import { MAX_FAVOURITE_NAME_LENGTH } from 'constants/limits';
import { useAppDispatch } from 'hooks/common/useStore';
import { libraryApi } from 'store/library/libraryApi';
import { renameRecording } from 'store/library/libraryThunks';

interface Props {
  currentTitle: string;
  blockedMessage?: string;
  onRename(name: string): Promise<void>;
  onClose(): void;
}

export function RenameWalkDialog({
  currentTitle,
  onRename,
  ...dialogProps
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <TextEntryDialog
      title={t('recordings.rename')}
      fieldLabel={t('favourites.nameLabel')}
      initialText={currentTitle}
      maxLength={MAX_FAVOURITE_NAME_LENGTH}
      submitLabel={t('common.save')}
      onSubmit={onRename}
      {...dialogProps}
    />
  );
}

export interface RenameTarget {
  id: string;
  title: string;
}

/** Renames a saved walk. */
export function RenameRecordingDialog({
  target: { id, title },
  onClose,
}: {
  target: RenameTarget;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isDeleted = libraryApi.useGetRecordingQuery(id).currentData === null;
  return (
    <RenameWalkDialog
      currentTitle={title}
      blockedMessage={isDeleted ? t('recordings.renameDeleted') : undefined}
      onRename={(name) => dispatch(renameRecording(id, name))}
      onClose={onClose}
    />
  );
}
