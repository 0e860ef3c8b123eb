import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from 'hooks/common/useStore';
import { selectUser } from 'store/session/sessionSlice';
import {
  getSubscriptionPhase,
  type SubscriptionPhase,
} from 'store/subscription/subscriptionPhase';
import { useHasPeriodEnded } from './useHasPeriodEnded';

const UNBROKEN_DATE_FORMAT = 'D\u00a0MMM\u00a0YYYY';

interface SubscriptionStatusText {
  phase: SubscriptionPhase;
  planName: string;
  summary: string;
  hasPaymentFailed: boolean;
}

export function useSubscriptionStatus(): SubscriptionStatusText {
  const { t } = useTranslation();
  const user = useAppSelector(selectUser);
  const hasPeriodEnded = useHasPeriodEnded(user?.currentPeriodEnd);
  const phase = user ? getSubscriptionPhase(user, hasPeriodEnded) : 'free';
  const period = user?.tier === 'subscriber' ? user.subscriptionPeriod : null;

  return {
    phase,
    planName: period
      ? t(`subscription.planName.${period}`)
      : t('subscription.freePlan'),
    summary: t(`subscription.summary.${phase}`, {
      date: dayjs(user?.currentPeriodEnd).format(UNBROKEN_DATE_FORMAT),
    }),
    hasPaymentFailed: phase === 'pastDue' || phase === 'suspended',
  };
}
