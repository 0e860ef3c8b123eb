import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ActionButton } from 'components/ui/ActionButton';
import { AppText } from 'components/ui/AppText';
import { Notice } from 'components/ui/Notice';
import type { BillingActions } from 'hooks/subscription/useBillingActions';
import { usePlans } from 'hooks/subscription/usePlans';
import type { Plan } from 'services/billing/billing';
import { CORNER, SPACE, usePalette } from 'theme';
import { BillingNotice } from './BillingNotice';
import { PlanPicker } from './PlanPicker';

/** The height of the plan cards, button and renewal note, so that the sheet keeps its size. */
const LOADING_HEIGHT = 192;

export function PlanCheckout({
  billing,
}: {
  billing: BillingActions;
}): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { plans, reloadPlans } = usePlans();
  const [chosenPlan, setChosenPlan] = useState<Plan | null>(null);
  const { outcome, pendingOperation } = billing;

  if (outcome === 'unconfirmed') {
    return (
      <View style={styles.checkout}>
        <BillingNotice outcome={outcome} />
        <ActionButton
          label={t('common.tryAgain')}
          isBusy={pendingOperation === 'confirm'}
          onPress={billing.startConfirmation}
        />
      </View>
    );
  }

  if (outcome === 'deferred') {
    return (
      <View style={styles.checkout}>
        <BillingNotice outcome={outcome} />
        <ActionButton
          isThrottled
          variant='secondary'
          label={t('paywall.chooseAgain')}
          onPress={billing.dismissDeferredPurchase}
        />
      </View>
    );
  }

  if (plans === null) {
    return (
      <View style={[styles.loading, { backgroundColor: palette.control }]}>
        <ActivityIndicator aria-hidden color={palette.action} />
        <AppText colour='secondaryText'>{t('paywall.loadingPlans')}</AppText>
      </View>
    );
  }

  if (plans.length === 0) {
    return (
      <View style={styles.checkout}>
        <Notice
          tone='caution'
          title={t('paywall.plansUnavailable')}
          detail={t('paywall.plansUnavailableDetail')}
        />
        <BillingNotice outcome={outcome} />
        <ActionButton label={t('common.tryAgain')} onPress={reloadPlans} />
      </View>
    );
  }

  const plan = chosenPlan ?? plans[0];
  const isPurchasing = pendingOperation === 'purchase';
  return (
    <View style={styles.checkout}>
      <PlanPicker
        plans={plans}
        selectedPlan={plan}
        isDisabled={pendingOperation !== null}
        onSelect={setChosenPlan}
      />
      <BillingNotice outcome={outcome} />
      <ActionButton
        label={
          isPurchasing
            ? t('paywall.purchasing')
            : t(`paywall.subscribe.${plan.period}`, {
                billedPrice: plan.billedPrice,
              })
        }
        isBusy={isPurchasing}
        isDisabled={pendingOperation === 'restore'}
        isThrottled
        onPress={() => billing.startPurchase(plan.id)}
      />
      <AppText variant='footnote' colour='secondaryText' style={styles.renewal}>
        {t('paywall.renewal')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  checkout: { gap: SPACE.x3 },
  loading: {
    minHeight: LOADING_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.x2,
    borderRadius: CORNER.card,
  },
  renewal: { textAlign: 'center' },
});
