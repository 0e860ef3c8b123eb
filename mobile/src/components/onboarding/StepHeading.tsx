import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { SPACE } from 'theme';

const STEP_COUNT = 2;

interface Props {
  stepNumber: number;
  title: string;
  detail: string;
}

export function StepHeading({
  stepNumber,
  title,
  detail,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      <AppText variant='detailBold' colour='action'>
        {t('onboarding.step', { stepNumber, stepCount: STEP_COUNT })}
      </AppText>
      <AppText role='heading' variant='pageTitle'>
        {title}
      </AppText>
      <AppText colour='secondaryText'>{detail}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACE.x1, marginBottom: SPACE.x2 },
});
