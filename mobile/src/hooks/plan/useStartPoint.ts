import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from 'hooks/common/useStore';
import {
  selectIsLocating,
  selectLocationPermission,
  selectPosition,
} from 'store/location/locationSlice';
import { locateDevice } from 'store/location/locationThunks';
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
  const position = useAppSelector(selectPosition);
  const { manualStart } = useAppSelector(selectPlanOptions);

  // `permission` is a new object after each return to the foreground.
  useEffect(() => {
    if (isFocused && permission) void dispatch(locateDevice());
  }, [dispatch, isFocused, permission]);

  if (manualStart) return { status: 'ready', name: manualStart.name };
  if (isLocating || !permission) {
    return { status: 'locating', name: t('home.locating') };
  }
  if (position) return { status: 'ready', name: t('home.currentLocation') };
  return { status: 'missing', name: t('home.noStart') };
}
