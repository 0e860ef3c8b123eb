import { useState } from 'react';

import { useAppNavigation } from 'hooks/common/useAppNavigation';
import { useAppDispatch, useAppSelector } from 'hooks/common/useStore';
import { useServices } from 'services/servicesContext';
import {
  selectIsLocationGranted,
  selectLocationPermission,
} from 'store/location/locationSlice';
import { requestForegroundPermission } from 'store/location/locationThunks';
import { selectPlanOptions } from 'store/plan/planSlice';
import { onboardingCompleted } from 'store/session/sessionSlice';

export interface Onboarding {
  step: 'locationReason' | 'locationDenied' | 'preferences';
  requestLocation: () => void;
  openSystemSettings: () => void;
  openStartSearch: () => void;
  skipLocation: () => void;
  finishOnboarding: () => void;
}

export function useOnboarding(): Onboarding {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { locationProvider } = useServices();
  const [isLocationSkipped, setIsLocationSkipped] = useState(false);
  // The user moves on however the prompt ends, with an answer or without.
  const [hasPrompted, setHasPrompted] = useState(false);
  const isGranted = useAppSelector(selectIsLocationGranted);
  const permission = useAppSelector(selectLocationPermission);
  const { manualStart } = useAppSelector(selectPlanOptions);

  function getStep(): Onboarding['step'] {
    if (isGranted || manualStart || isLocationSkipped) return 'preferences';
    return hasPrompted || permission?.access === 'denied'
      ? 'locationDenied'
      : 'locationReason';
  }

  return {
    step: getStep(),
    requestLocation: () =>
      void dispatch(requestForegroundPermission()).finally(() =>
        setHasPrompted(true),
      ),
    openSystemSettings: () => void locationProvider.openSystemSettings(),
    openStartSearch: () => navigation.navigate('StartSearch'),
    skipLocation: () => setIsLocationSkipped(true),
    finishOnboarding: () => dispatch(onboardingCompleted()),
  };
}
