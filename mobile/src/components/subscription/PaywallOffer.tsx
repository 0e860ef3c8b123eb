import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LegalLink } from 'components/settings/LegalLink';
import { AppText } from 'components/ui/AppText';
import { useBillingActions } from 'hooks/subscription/useBillingActions';
import { useLockedActionText } from 'hooks/subscription/useLockedActionText';
import { SPACE } from 'theme';
import type { LockedAction } from 'types/navigation';
import { BenefitList } from './BenefitList';
import { PlanCheckout } from './PlanCheckout';
import { RestoreButton } from './RestoreButton';

export function PaywallOffer({
  lockedAction,
}: {
  lockedAction: LockedAction | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const billing = useBillingActions(lockedAction);
  const reason = useLockedActionText(lockedAction, 'reason');

  return (
    <>
      <View>
        <AppText role='heading' variant='pageTitle'>
          {t('paywall.title')}
        </AppText>
        {reason && <AppText colour='secondaryText'>{reason}</AppText>}
      </View>
      <BenefitList />
      <View>
        <PlanCheckout billing={billing} />
        <View style={styles.links}>
          <LegalLink screenName='Terms' />
          <RestoreButton billing={billing} />
          <LegalLink screenName='Privacy' />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: SPACE.x3,
    marginTop: SPACE.x1,
  },
});
