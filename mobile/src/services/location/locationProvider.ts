import type { Unsubscribe } from 'types/common';
import type { LocationFix, LocationPermission } from 'types/location';

export interface LocationUpdateOptions {
  /** In the background, fixes are buffered and delivered at most this often. */
  deliveryIntervalMs: number;
  /** The text of Android's foreground service notification. */
  notificationTitle: string;
  notificationBody: string;
}

/** The background task ends when the returned promise settles. */
export type FixListener = (fixes: LocationFix[]) => Promise<void>;

export interface LocationProvider {
  getPermission(): Promise<LocationPermission>;
  requestForegroundPermission(): Promise<LocationPermission>;
  /** Opens system settings when the system has no prompt left to show. */
  requestBackgroundPermission(): Promise<LocationPermission>;
  openSystemSettings(): Promise<void>;
  /** Rejects when the device cannot determine its position. */
  getCurrentFix(): Promise<LocationFix>;
  /** Works only in the foreground, with location services on. Updates continue in the background and outlive the process. */
  startUpdates(options: LocationUpdateOptions): Promise<void>;
  /** Also stops updates that an earlier process started. */
  stopUpdates(): Promise<void>;
  /** A batch may be unordered and may repeat earlier fixes. */
  onFixes(listener: FixListener): Unsubscribe;
}
