import pTimeout from 'p-timeout';

import type { AppThunk } from 'store/types';
import type { Coordinate } from 'types/geo';
import type { LocationPermission } from 'types/location';
import {
  locatingEnded,
  locatingStarted,
  permissionRead,
  selectIsLocationGranted,
} from './locationSlice';

/** expo-location has no timeout of its own, and indoors a reading may never end. */
const LOCATING_TIMEOUT_MS = 10_000;

type PermissionThunk = AppThunk<Promise<LocationPermission>>;

export function refreshLocationPermission(): PermissionThunk {
  return async (dispatch, _getState, { services }) => {
    const permission = await services.locationProvider.getPermission();
    return dispatch(permissionRead(permission)).payload;
  };
}

export function requestForegroundPermission(): PermissionThunk {
  return async (dispatch, _getState, { services }) => {
    const permission =
      await services.locationProvider.requestForegroundPermission();
    return dispatch(permissionRead(permission)).payload;
  };
}

export function requestBackgroundPermission(): PermissionThunk {
  return async (dispatch, _getState, { services }) => {
    const permission =
      await services.locationProvider.requestBackgroundPermission();
    return dispatch(permissionRead(permission)).payload;
  };
}

/**
 * Reads the position once. Resolves to false without permission, or without a position
 * in `LOCATING_TIMEOUT_MS`. A position that arrives later is still stored.
 */
export function locateDevice(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services }) => {
    if (!selectIsLocationGranted(getState())) return false;
    dispatch(locatingStarted({ nowMs: services.clock.getNowMs() }));
    const endLocating = (position: Coordinate | null): boolean => {
      dispatch(locatingEnded({ position, nowMs: services.clock.getNowMs() }));
      return position !== null;
    };
    const reading = services.locationProvider.getCurrentFix().then(
      ({ lat, lon }) => endLocating({ lat, lon }),
      () => endLocating(null),
    );
    return pTimeout(reading, {
      milliseconds: LOCATING_TIMEOUT_MS,
      fallback: () => endLocating(null),
    });
  };
}
