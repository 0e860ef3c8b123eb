import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from 'components/ui/ConfirmDialog';
import { Notice } from 'components/ui/Notice';
import { useExclusiveAction } from 'hooks/common/useExclusiveAction';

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
  const { isRunning, runExclusive } = useExclusiveAction();
  const [hasFailed, setHasFailed] = useState(false);

  function confirmDeletion(): void {
    setHasFailed(false);
    void runExclusive(() => onDelete().then(onClose, () => setHasFailed(true)));
  }

  return (
    <ConfirmDialog
      isDestructive
      title={title}
      message={message}
      confirmLabel={t('common.delete')}
      isBusy={isRunning}
      onConfirm={confirmDeletion}
      onCancel={onClose}
    >
      {hasFailed && <Notice tone='error' title={t('library.deleteFailed')} />}
    </ConfirmDialog>
  );
}
