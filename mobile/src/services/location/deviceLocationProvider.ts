import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState, Linking } from 'react-native';

import { LIGHT_PALETTE } from 'theme/palettes';
import type { LocationFix, LocationPermission } from 'types/location';
import type { FixListener, LocationProvider } from './locationProvider';

const LOCATION_TASK_NAME = 'wend-location-updates';
const FIX_INTERVAL_MS = 1000;

const fixListeners = new Set<FixListener>();

function toLocationFix({
  coords,
  timestamp,
}: Location.LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    // iOS reports fractional milliseconds.
    timestampMs: Math.round(timestamp),
    accuracyM: coords.accuracy,
    speedMps: coords.speed,
  };
}

// A background launch evaluates the bundle and mounts nothing, so the task is
// defined at module level.
TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
  LOCATION_TASK_NAME,
  async ({ data, error }) => {
    // iOS reports a lost signal as an error and keeps the updates running.
    const fixes = error ? [] : data.locations.map(toLocationFix);
    await Promise.all([...fixListeners].map((listener) => listener(fixes)));
  },
);

async function getPermission(): Promise<LocationPermission> {
  const { granted, canAskAgain, ios, android } =
    await Location.getForegroundPermissionsAsync();
  if (!granted) {
    // After "Only this time" expires, Android reports `denied` and can prompt again.
    return {
      access: canAskAgain ? 'undetermined' : 'denied',
      isPrecise: false,
    };
  }
  const background = await Location.getBackgroundPermissionsAsync();
  return {
    access: background.granted ? 'always' : 'whileUsing',
    isPrecise: ios?.accuracy === 'full' || android?.accuracy === 'fine',
  };
}

/**
 * iOS shows its "Always" prompt once per install and never after "Allow Once", yet
 * expo-location reports `canAskAgain` until the first request of each launch.
 * A prompt is therefore detected by the app state change that it causes.
 */
async function requestBackgroundAccess(): Promise<void> {
  let wasPromptShown = false;
  const subscription = AppState.addEventListener('change', () => {
    wasPromptShown = true;
  });
  const { granted } =
    await Location.requestBackgroundPermissionsAsync().finally(() =>
      subscription.remove(),
    );
  if (!granted && !wasPromptShown) await Linking.openSettings();
}

export const deviceLocationProvider: LocationProvider = {
  getPermission,
  async requestForegroundPermission() {
    await Location.requestForegroundPermissionsAsync();
    return getPermission();
  },
  async requestBackgroundPermission() {
    const { canAskAgain } = await Location.getBackgroundPermissionsAsync();
    await (canAskAgain ? requestBackgroundAccess() : Linking.openSettings());
    return getPermission();
  },
  openSystemSettings: () => Linking.openSettings(),
  async getCurrentFix() {
    return toLocationFix(
      await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.High,
        // Declining Android's dialog foregrounds the app, which would locate and ask again.
        mayShowUserSettingsDialog: false,
      }),
    );
  },
  async startUpdates(options) {
    // With location off, Android reports success and never requests the updates.
    if (!(await Location.hasServicesEnabledAsync())) {
      throw new Error('startUpdates requires enabled location services');
    }
    await Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
      accuracy: Location.Accuracy.Highest,
      activityType: Location.ActivityType.Fitness,
      timeInterval: FIX_INTERVAL_MS,
      // Fixes of a stationary walker drive the timeouts and the live activity.
      distanceInterval: 0,
      deferredUpdatesInterval: options.deliveryIntervalMs,
      // The native default is true, and iOS does not resume in the background.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: options.notificationTitle,
        notificationBody: options.notificationBody,
        notificationColor: LIGHT_PALETTE.action,
        killServiceOnDestroy: false,
      },
    });
  },
  async stopUpdates() {
    // stopLocationUpdatesAsync rejects for a task that is not registered.
    if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
    }
  },
  onFixes(listener) {
    fixListeners.add(listener);
    return () => fixListeners.delete(listener);
  },
};
