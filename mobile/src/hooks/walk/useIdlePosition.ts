import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAppDispatch, useAppSelector } from 'hooks/common/useStore';
import {
  selectIsLocationGranted,
  selectPosition,
} from 'store/location/locationSlice';
import { locateDevice } from 'store/location/locationThunks';
import type { Coordinate } from 'types/geo';

/** The position to show until a walk delivers fixes, read each time that the screen gains focus. */
export function useIdlePosition(): Coordinate | null {
  const dispatch = useAppDispatch();
  const isLocationGranted = useAppSelector(selectIsLocationGranted);

  useFocusEffect(
    useCallback(() => {
      if (isLocationGranted) void dispatch(locateDevice());
    }, [dispatch, isLocationGranted]),
  );

  return useAppSelector(selectPosition);
}
