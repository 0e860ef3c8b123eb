import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { Icon } from 'components/ui/Icon';
import { Touchable } from 'components/ui/Touchable';
import type { Plan } from 'services/billing/billing';
import { useServices } from 'services/servicesContext';
import { CORNER, SPACE, useStyles, type Palette } from 'theme';

interface Props {
  plans: Plan[];
  selectedPlan: Plan;
  isDisabled: boolean;
  onSelect: (plan: Plan) => void;
}

/** The cards stack when a long price or large text does not fit side by side. */
export function PlanPicker({
  plans,
  selectedPlan,
  isDisabled,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const styles = useStyles(buildStyles);

  return (
    <View
      role='radiogroup'
      aria-label={t('paywall.plansLabel')}
      style={styles.row}
    >
      {plans.map((plan) => {
        const { id, period, billedPrice, pricePerMonth } = plan;
        const isSelected = id === selectedPlan.id;
        return (
          <Touchable
            key={id}
            role='radio'
            aria-label={t(`paywall.planLabel.${period}`, { billedPrice })}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => {
              haptics.playPattern('selection');
              onSelect(plan);
            }}
            style={[styles.card, isSelected && styles.selectedCard]}
          >
            <View style={styles.header}>
              <AppText variant='rowTitle'>
                {t(`subscription.period.${period}`)}
              </AppText>
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                colour={isSelected ? 'action' : 'secondaryText'}
              />
            </View>
            {/* Scales as far as the card's other text, so that it stays the largest. */}
            <AppText variant='sheetTitle' maxFontSizeMultiplier={2}>
              {billedPrice}
            </AppText>
            <AppText variant='detail' colour='secondaryText'>
              {t(`paywall.planDetail.${period}`, { pricePerMonth })}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.x3 },
    card: {
      flexGrow: 1,
      minWidth: '45%',
      gap: 2,
      padding: SPACE.x3,
      borderRadius: CORNER.card,
      borderWidth: 2,
      borderColor: palette.divider,
    },
    selectedCard: {
      borderColor: palette.action,
      backgroundColor: palette.selected,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: SPACE.x2,
    },
  });
