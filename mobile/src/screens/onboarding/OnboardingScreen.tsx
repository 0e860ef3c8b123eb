import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StepHeading } from 'components/onboarding/StepHeading';
import { CategoryPicker } from 'components/route/CategoryPicker';
import { ActionButton } from 'components/ui/ActionButton';
import { ArtworkPage } from 'components/ui/ArtworkPage';
import { usePreferredCategories } from 'hooks/common/usePreferredCategories';
import { useOnboarding } from 'hooks/onboarding/useOnboarding';

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const onboarding = useOnboarding();
  const { categories, setCategories } = usePreferredCategories();

  switch (onboarding.step) {
    case 'locationReason':
      return (
        <ArtworkPage scene='location'>
          <StepHeading
            stepNumber={1}
            title={t('onboarding.locationTitle')}
            detail={t('onboarding.locationReason')}
          />
          {/* App Review guideline 5.1.1: one neutral button, which opens the system's prompt. */}
          <ActionButton
            label={t('onboarding.requestLocation')}
            onPress={onboarding.requestLocation}
          />
        </ArtworkPage>
      );
    case 'locationDenied':
      return (
        <ArtworkPage scene='location'>
          <StepHeading
            stepNumber={1}
            title={t('onboarding.deniedTitle')}
            detail={t('onboarding.deniedDetail')}
          />
          <ActionButton
            icon='search'
            label={t('onboarding.setStartManually')}
            onPress={onboarding.openStartSearch}
          />
          <ActionButton
            variant='secondary'
            label={t('onboarding.openSettings')}
            onPress={onboarding.openSystemSettings}
          />
          <ActionButton
            variant='link'
            label={t('onboarding.notNow')}
            onPress={onboarding.skipLocation}
          />
        </ArtworkPage>
      );
    case 'preferences':
      return (
        <ArtworkPage scene='preferences'>
          <StepHeading
            stepNumber={2}
            title={t('onboarding.preferencesTitle')}
            detail={t('onboarding.preferencesDetail')}
          />
          <CategoryPicker categories={categories} onChange={setCategories} />
          <ActionButton
            label={t('onboarding.finish')}
            isThrottled
            onPress={onboarding.finishOnboarding}
          />
        </ArtworkPage>
      );
  }
}
