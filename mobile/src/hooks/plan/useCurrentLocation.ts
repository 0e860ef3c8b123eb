import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from 'hooks/common/useStore';
import { useServices } from 'services/servicesContext';
import { isLocationGranted } from 'store/location/locationSlice';
import {
  locateDevice,
  requestForegroundPermission,
} from 'store/location/locationThunks';
import { planOptionsChanged } from 'store/plan/planSlice';
import { showToast } from 'utils/toast';

export interface CurrentLocationChoice {
  /** The system denied the permission, so only its settings can grant it. */
  isDenialShown: boolean;
  /** Makes the device's position the start. Resolves to false without permission. */
  chooseCurrentLocation: () => Promise<boolean>;
  openSystemSettings: () => void;
  dismissDenial: () => void;
}

export function useCurrentLocation(): CurrentLocationChoice {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { locationProvider } = useServices();
  const [isDenialShown, setIsDenialShown] = useState(false);

  async function chooseCurrentLocation(): Promise<boolean> {
    const permission = await dispatch(requestForegroundPermission());
    if (!isLocationGranted(permission)) {
      setIsDenialShown(true);
      return false;
    }
    dispatch(planOptionsChanged({ manualStart: null }));
    void dispatch(locateDevice()).then((isLocated) => {
      if (!isLocated) showToast('error', t('home.noPosition'));
    });
    return true;
  }

  return {
    isDenialShown,
    chooseCurrentLocation,
    openSystemSettings() {
      setIsDenialShown(false);
      void locationProvider.openSystemSettings();
    },
    dismissDenial: () => setIsDenialShown(false),
  };
}
