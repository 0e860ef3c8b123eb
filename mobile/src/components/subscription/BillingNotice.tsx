import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from 'components/ui/Notice';
import type { BillingOutcome } from 'store/subscription/billingOutcome';

const INFORMATIVE_OUTCOMES: readonly BillingOutcome[] = [
  'deferred',
  'expired',
  'nothingToRestore',
  'purchaseTimedOut',
  'unconfirmed',
];

export function BillingNotice({
  outcome,
}: {
  outcome: BillingOutcome | null;
}): ReactElement | null {
  const { t } = useTranslation();
  if (outcome === null || outcome === 'subscribed' || outcome === 'cancelled') {
    return null;
  }

  return (
    <Notice
      tone={INFORMATIVE_OUTCOMES.includes(outcome) ? 'info' : 'error'}
      title={t(`subscription.outcome.${outcome}.title`)}
      detail={t(`subscription.outcome.${outcome}.detail`)}
    />
  );
}
