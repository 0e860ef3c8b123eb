import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from 'components/ui/Notice';
import { FREE_MAX_FAVOURITE_COUNT } from 'constants/limits';
import { useAppNavigation } from 'hooks/common/useAppNavigation';

export function ReadOnlyNotice(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Notice
      tone='info'
      icon='lock-closed'
      title={t('favourites.readOnlyTitle')}
      detail={t('favourites.readOnlyDetail', {
        maxCount: FREE_MAX_FAVOURITE_COUNT,
      })}
      action={{
        label: t('favourites.subscribe'),
        onPress: () => navigation.navigate('Paywall'),
      }}
    />
  );
}
