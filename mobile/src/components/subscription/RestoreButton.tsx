import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from 'components/ui/ActionButton';
import type { BillingActions } from 'hooks/subscription/useBillingActions';

export function RestoreButton({
  billing: { pendingOperation, startRestore },
}: {
  billing: BillingActions;
}): ReactElement {
  const { t } = useTranslation();
  const isRestoring = pendingOperation === 'restore';

  return (
    <ActionButton
      variant='link'
      label={t('subscription.restore')}
      isBusy={isRestoring}
      isDisabled={pendingOperation !== null && !isRestoring}
      onPress={startRestore}
    />
  );
}
