import * as Location from 'expo-location';

import { normaliseDegrees } from 'utils/angles';
import { createTaskQueue } from 'utils/taskQueue';
import type { Compass, HeadingListener } from './compass';

/** Other negative values are valid: Android adds a western declination without wrapping. */
const UNKNOWN_TRUE_HEADING = -1;
/** An error of over 50 degrees on iOS, and an unreliable sensor on Android. */
const UNCALIBRATED_ACCURACY = 0;

const listeners = new Set<HeadingListener>();
const enqueueTask = createTaskQueue();
let subscription: Location.LocationSubscription | null = null;

function publishHeading({
  trueHeading,
  magHeading,
  accuracy,
}: Location.LocationHeadingObject): void {
  // The declination is unknown until the phone has a position.
  const degrees =
    trueHeading === UNKNOWN_TRUE_HEADING ? magHeading : trueHeading;
  const headingDegrees =
    accuracy === UNCALIBRATED_ACCURACY ? null : normaliseDegrees(degrees);
  listeners.forEach((listener) => listener(headingDegrees));
}

/** Android keeps one watch id, so all listeners share a watch, and its changes run in order. */
function updateSubscription(): void {
  void enqueueTask(async () => {
    if (listeners.size === 0) {
      subscription?.remove();
      subscription = null;
    } else {
      // iOS rejects without the location permission. The next listener tries again.
      subscription ??= await Location.watchHeadingAsync(publishHeading).catch(
        () => null,
      );
    }
  });
}

export const deviceCompass: Compass = {
  onHeading(listener) {
    listeners.add(listener);
    updateSubscription();
    return () => {
      listeners.delete(listener);
      updateSubscription();
    };
  },
};
