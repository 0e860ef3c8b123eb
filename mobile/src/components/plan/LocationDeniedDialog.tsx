import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from 'components/ui/ConfirmDialog';
import type { CurrentLocationChoice } from 'hooks/plan/useCurrentLocation';

export function LocationDeniedDialog({
  choice,
}: {
  choice: CurrentLocationChoice;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!choice.isDenialShown) return null;

  return (
    <ConfirmDialog
      title={t('home.locationOff')}
      message={t('home.locationOffDetail')}
      confirmLabel={t('home.openSettings')}
      onConfirm={choice.openSystemSettings}
      onCancel={choice.dismissDenial}
    />
  );
}
