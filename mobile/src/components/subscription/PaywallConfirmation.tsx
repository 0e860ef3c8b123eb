import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from 'components/ui/ActionButton';
import { AppText } from 'components/ui/AppText';
import { Notice } from 'components/ui/Notice';
import { useAnnouncement } from 'components/ui/useAnnouncement';
import { useLockedActionText } from 'hooks/subscription/useLockedActionText';
import { useResumedAction } from 'hooks/subscription/useResumedAction';
import { useSubscriptionStatus } from 'hooks/subscription/useSubscriptionStatus';
import { useServices } from 'services/servicesContext';
import type { LockedAction } from 'types/navigation';
import { BenefitList } from './BenefitList';

interface Props {
  lockedAction: LockedAction | undefined;
  onContinue: () => void;
}

export function PaywallConfirmation({
  lockedAction,
  onContinue,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { summary } = useSubscriptionStatus();
  const { hasFailed } = useResumedAction(lockedAction);
  const resumedText = useLockedActionText(lockedAction, 'resumed');
  useAnnouncement(t('paywall.purchasedTitle'));
  useEffect(() => haptics.playPattern('success'), [haptics]);

  return (
    <>
      <View>
        <AppText role='heading' variant='pageTitle'>
          {t('paywall.purchasedTitle')}
        </AppText>
        <AppText colour='secondaryText'>{summary}</AppText>
      </View>
      <BenefitList />
      {hasFailed && <Notice tone='error' title={t('errors.saveFailed')} />}
      {!hasFailed && resumedText && (
        <Notice tone='info' icon='checkmark-circle' title={resumedText} />
      )}
      <ActionButton label={t('paywall.continue')} onPress={onContinue} />
    </>
  );
}
