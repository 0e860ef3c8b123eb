import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LandscapeArtwork } from 'components/artwork/LandscapeArtwork';
import { DetailPage } from 'components/settings/DetailPage';
import { RowGroup } from 'components/settings/RowGroup';
import { BenefitList } from 'components/subscription/BenefitList';
import { BillingNotice } from 'components/subscription/BillingNotice';
import { RestoreButton } from 'components/subscription/RestoreButton';
import { ActionButton } from 'components/ui/ActionButton';
import { AppText } from 'components/ui/AppText';
import { Notice } from 'components/ui/Notice';
import { STORE_SUBSCRIPTIONS_URL } from 'constants/links';
import { useAppNavigation } from 'hooks/common/useAppNavigation';
import { useBillingActions } from 'hooks/subscription/useBillingActions';
import { useSubscriptionStatus } from 'hooks/subscription/useSubscriptionStatus';
import { SPACE } from 'theme';
import { openLink } from 'utils/openLink';

export function SubscriptionScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const billing = useBillingActions();
  const { phase, planName, summary, hasPaymentFailed } =
    useSubscriptionStatus();

  function manageSubscription(): void {
    if (phase === 'free' || phase === 'ended') navigation.navigate('Paywall');
    else openLink(STORE_SUBSCRIPTIONS_URL);
  }

  return (
    <DetailPage title={t('subscription.title')}>
      <RowGroup>
        <View>
          <LandscapeArtwork scene='paywall' style={styles.artwork} />
          <View style={styles.section}>
            <AppText variant='sheetTitle'>{planName}</AppText>
            <AppText
              variant='rowTitle'
              colour={hasPaymentFailed ? 'destructive' : 'action'}
            >
              {summary}
            </AppText>
            <AppText colour='secondaryText'>
              {t(`subscription.explanation.${phase}`)}
            </AppText>
            <ActionButton
              label={t(`subscription.action.${phase}`)}
              onPress={manageSubscription}
              style={styles.manageButton}
            />
          </View>
        </View>
      </RowGroup>
      <RowGroup title={t('subscription.included')}>
        <View style={styles.section}>
          <BenefitList />
        </View>
      </RowGroup>
      <View style={styles.restore}>
        <BillingNotice outcome={billing.outcome} />
        {billing.outcome === 'subscribed' && (
          <Notice
            tone='info'
            icon='checkmark-circle'
            title={t('subscription.restored')}
          />
        )}

        <RestoreButton billing={billing} />
      </View>
    </DetailPage>
  );
}

const styles = StyleSheet.create({
  artwork: { aspectRatio: 1.8 },
  section: { gap: SPACE.x1, padding: SPACE.x4 },
  manageButton: { marginTop: SPACE.x2 },
  restore: { gap: SPACE.x2, marginTop: -SPACE.x2 },
});
