import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from 'components/ui/ConfirmDialog';
import { Notice } from 'components/ui/Notice';
import { STORE_SUBSCRIPTIONS_URL } from 'constants/links';
import { useAppSelector } from 'hooks/common/useStore';
import { useAccountDeletion } from 'hooks/settings/useAccountDeletion';
import { selectUser } from 'store/session/sessionSlice';
import { openLink } from 'utils/openLink';

export function DeleteAccountDialog({
  onCancel,
}: {
  onCancel: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const user = useAppSelector(selectUser);
  const { isDeleting, errorMessage, startDeletion } = useAccountDeletion();

  return (
    <ConfirmDialog
      isDestructive
      title={t('account.deleteTitle')}
      message={t('account.deleteMessage', { email: user?.email })}
      confirmLabel={t('account.deleteConfirm')}
      isBusy={isDeleting}
      onConfirm={startDeletion}
      onCancel={onCancel}
    >
      {/* Shown to free users too: the store may bill a purchase that the server has not seen. */}
      <Notice
        tone='caution'
        title={t('account.billingTitle')}
        detail={t('account.billingDetail')}
        action={{
          label: t('subscription.action.active'),
          onPress: () => openLink(STORE_SUBSCRIPTIONS_URL),
        }}
      />
      {errorMessage && <Notice tone='error' title={errorMessage} />}
    </ConfirmDialog>
  );
}
