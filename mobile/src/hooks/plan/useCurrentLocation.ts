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
  /** The system refused the permission, so only its settings can grant it. */
  isRefusalShown: boolean;
  /** Makes the device's position the start. Resolves to false without permission. */
  chooseCurrentLocation: () => Promise<boolean>;
  openSystemSettings: () => void;
  dismissRefusal: () => void;
}

export function useCurrentLocation(): CurrentLocationChoice {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { locationProvider } = useServices();
  const [isRefusalShown, setIsRefusalShown] = useState(false);

  async function chooseCurrentLocation(): Promise<boolean> {
    const permission = await dispatch(requestForegroundPermission());
    if (!isLocationGranted(permission)) {
      setIsRefusalShown(true);
      return false;
    }
    dispatch(planOptionsChanged({ manualStart: null }));
    void dispatch(locateDevice()).then((isLocated) => {
      if (!isLocated) showToast('error', t('home.noPosition'));
    });
    return true;
  }

  return {
    isRefusalShown,
    chooseCurrentLocation,
    openSystemSettings() {
      setIsRefusalShown(false);
      void locationProvider.openSystemSettings();
    },
    dismissRefusal: () => setIsRefusalShown(false),
  };
}
