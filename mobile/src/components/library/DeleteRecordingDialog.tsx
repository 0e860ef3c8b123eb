import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from 'hooks/common/useStore';
import { deleteRecording } from 'store/library/libraryThunks';
import { DeleteDialog } from './DeleteDialog';

interface Props {
  recordingId: string;
  onDeleted?(): void;
  onClose(): void;
}

export function DeleteRecordingDialog({
  recordingId,
  onDeleted,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <DeleteDialog
      title={t('recordings.deleteTitle')}
      message={t('recordings.deleteMessage')}
      onDelete={() => dispatch(deleteRecording(recordingId)).then(onDeleted)}
      onClose={onClose}
    />
  );
}
