import type { AppThunk } from 'store/types';
import type { LocationPermission } from 'types/location';
import {
  locatingEnded,
  locatingStarted,
  permissionRead,
  selectIsLocationGranted,
} from './locationSlice';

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

/** Reads the position once. Resolves to false without permission or without a position. */
export function locateDevice(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services }) => {
    if (!selectIsLocationGranted(getState())) return false;
    dispatch(locatingStarted({ nowMs: services.clock.getNowMs() }));
    const position = await services.locationProvider.getCurrentFix().then(
      ({ lat, lon }) => ({ lat, lon }),
      () => null,
    );
    dispatch(locatingEnded({ position, nowMs: services.clock.getNowMs() }));
    return position !== null;
  };
}
