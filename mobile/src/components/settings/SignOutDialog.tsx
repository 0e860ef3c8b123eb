import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from 'components/ui/ConfirmDialog';
import { Notice } from 'components/ui/Notice';
import { useAppDispatch, useAppSelector } from 'hooks/common/useStore';
import { selectUnsyncedCount } from 'store/library/librarySlice';
import { signOut } from 'store/session/sessionThunks';
import { selectHasUnsavedWalk } from 'store/walk/walkSlice';

export function SignOutDialog({
  onCancel,
}: {
  onCancel: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const unsyncedCount = useAppSelector(selectUnsyncedCount);
  const hasUnsavedWalk = useAppSelector(selectHasUnsavedWalk);
  const hasWarning = unsyncedCount > 0 || hasUnsavedWalk;

  return (
    <ConfirmDialog
      title={t('account.signOutTitle')}
      message={t('account.signOutMessage')}
      confirmLabel={t(hasWarning ? 'account.signOutAnyway' : 'account.signOut')}
      isDestructive={hasWarning}
      onConfirm={() => dispatch(signOut())}
      onCancel={onCancel}
    >
      {unsyncedCount > 0 && (
        <Notice
          tone='caution'
          icon='cloud-offline'
          title={t('account.unsyncedTitle', { count: unsyncedCount })}
          detail={t('account.unsyncedDetail')}
        />
      )}
      {hasUnsavedWalk && (
        <Notice
          tone='caution'
          icon='footsteps'
          title={t('account.unsavedWalkTitle')}
          detail={t('account.unsavedWalkDetail')}
        />
      )}
    </ConfirmDialog>
  );
}
