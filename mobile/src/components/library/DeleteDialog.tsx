import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from 'components/ui/ConfirmDialog';
import { Notice } from 'components/ui/Notice';

interface Props {
  title: string;
  message: string;
  /** If it rejects, the dialog stays open and says so. */
  onDelete(): Promise<unknown>;
  /** Called after the deletion and after a cancel. */
  onClose(): void;
}

export function DeleteDialog({
  title,
  message,
  onDelete,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<'asking' | 'deleting' | 'failed'>(
    'asking',
  );

  function confirmDeletion(): void {
    setStatus('deleting');
    onDelete().then(onClose, () => setStatus('failed'));
  }

  return (
    <ConfirmDialog
      isDestructive
      title={title}
      message={message}
      confirmLabel={t('common.delete')}
      isBusy={status === 'deleting'}
      onConfirm={confirmDeletion}
      onCancel={onClose}
    >
      {status === 'failed' && (
        <Notice tone='error' title={t('library.deleteFailed')} />
      )}
    </ConfirmDialog>
  );
}
