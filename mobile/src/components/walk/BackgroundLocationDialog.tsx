import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from 'components/ui/ConfirmDialog';
import type { BackgroundDisclosure } from 'hooks/walk/useTrackingPermission';

/** The disclosure that Google Play requires before the background location prompt. */
export function BackgroundLocationDialog({
  disclosure,
}: {
  disclosure: BackgroundDisclosure;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!disclosure.isShown) return null;

  return (
    <ConfirmDialog
      title={t('locationDisclosure.title')}
      message={t('locationDisclosure.message')}
      confirmLabel={t('locationDisclosure.accept')}
      cancelLabel={t('locationDisclosure.decline')}
      onConfirm={disclosure.acceptDisclosure}
      onCancel={disclosure.declineDisclosure}
    />
  );
}
