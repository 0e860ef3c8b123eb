import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from 'hooks/common/useAppNavigation';
import { useSubscriptionStatus } from 'hooks/subscription/useSubscriptionStatus';
import { ActionRow } from './ActionRow';
import { RowGroup } from './RowGroup';

export function SubscriptionGroup(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { phase, planName, summary, hasPaymentFailed } =
    useSubscriptionStatus();

  return (
    <RowGroup title={t('subscription.title')}>
      <ActionRow
        icon={hasPaymentFailed ? 'alert-circle' : 'trail-sign'}
        title={planName}
        detail={summary}
        isDestructive={hasPaymentFailed}
        onPress={() =>
          navigation.navigate(phase === 'free' ? 'Paywall' : 'Subscription')
        }
      />
    </RowGroup>
  );
}
