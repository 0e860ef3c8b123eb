import type { LocationFix, LocationPermission } from 'types/location';

export interface LocationProvider {
  getPermission(): Promise<LocationPermission>;
  requestForegroundPermission(): Promise<LocationPermission>;
  requestBackgroundPermission(): Promise<LocationPermission>;
  openSystemSettings(): Promise<void>;
  /** Rejects when the device cannot determine its position. */
  getCurrentFix(): Promise<LocationFix>;
}
