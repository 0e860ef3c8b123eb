import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from 'components/ui/Notice';
import { FREE_MAX_FAVOURITE_COUNT } from 'constants/limits';
import { useAppNavigation } from 'hooks/common/useAppNavigation';
import type { BackupProblem, BackupStatus } from 'types/library';

export function findBackupProblem(
  items: { backupStatus: BackupStatus }[],
): BackupProblem | undefined {
  return items
    .map((item) => item.backupStatus)
    .find((status) => status !== 'backedUp' && status !== 'pending');
}

interface Props {
  status: BackupProblem;
}

/** Explains why the server rejected an item. */
export function BackupNotice({ status }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const subscribeAction = {
    label: t('favourites.subscribe'),
    onPress: () => navigation.navigate('Paywall'),
  };
  return (
    <Notice
      tone='caution'
      icon='cloud-offline-outline'
      title={t('library.notBackedUp')}
      detail={t(`library.backupDetail.${status}`, {
        maxCount: FREE_MAX_FAVOURITE_COUNT,
      })}
      action={status === 'needsSubscription' ? subscribeAction : undefined}
    />
  );
}
