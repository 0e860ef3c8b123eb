import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from 'hooks/common/useStore';
import {
  selectIsLocating,
  selectLocationPermission,
} from 'store/location/locationSlice';
import { locateDevice } from 'store/location/locationThunks';
import { selectStart } from 'store/plan/planSelectors';
import { selectPlanOptions } from 'store/plan/planSlice';

export interface StartPoint {
  status: 'ready' | 'locating' | 'missing';
  name: string;
}

/** Where the next walk starts. Reads the position whenever the screen or the app comes to the front. */
export function useStartPoint(): StartPoint {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const permission = useAppSelector(selectLocationPermission);
  const isLocating = useAppSelector(selectIsLocating);
  const start = useAppSelector(selectStart);
  const { manualStart } = useAppSelector(selectPlanOptions);

  // `permission` is a new object after each return to the foreground.
  useEffect(() => {
    if (isFocused && permission) void dispatch(locateDevice());
  }, [dispatch, isFocused, permission]);

  if (start) {
    const name = manualStart?.name ?? t('home.currentLocation');
    return { status: 'ready', name };
  }
  if (isLocating || !permission) {
    return { status: 'locating', name: t('home.locating') };
  }
  return { status: 'missing', name: t('home.noStart') };
}
