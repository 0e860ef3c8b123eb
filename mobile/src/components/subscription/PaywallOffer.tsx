import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from 'components/ui/ActionButton';
import { AppText } from 'components/ui/AppText';
import { useAppNavigation } from 'hooks/common/useAppNavigation';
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
  const navigation = useAppNavigation();
  const billing = useBillingActions();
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
          <ActionButton
            variant='link'
            label={t('terms.title')}
            onPress={() => navigation.navigate('Terms')}
          />
          <RestoreButton billing={billing} />
          <ActionButton
            variant='link'
            label={t('privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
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
