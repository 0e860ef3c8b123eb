import AsyncStorage from '@react-native-async-storage/async-storage';

import { createSharedServices } from 'services/createSharedServices';
import type { Services } from 'services/services';
import { FakeBilling } from './billing/FakeBilling';
import { DevClock } from './clock/DevClock';
import {
  createLocationSimulator,
  type LocationSimulator,
} from './location/locationSimulator';
import { FakePush } from './push/FakePush';
import { browserFiles } from './standIns/browserFiles';
import { consoleCrashReporter } from './standIns/consoleCrashReporter';
import { FakeCompass } from './standIns/FakeCompass';
import { FakeHaptics } from './standIns/FakeHaptics';
import { FakeHomeWidget } from './standIns/FakeHomeWidget';
import { FakeLiveActivity } from './standIns/FakeLiveActivity';
import { FakeNativeSignIn } from './standIns/FakeNativeSignIn';
import { FakeSharing } from './standIns/FakeSharing';
import { FakeSpeech } from './standIns/FakeSpeech';

/** The services that the dev panel and the end-to-end tests control or inspect. */
export interface StandIns {
  billing: FakeBilling;
  clock: DevClock;
  compass: FakeCompass;
  haptics: FakeHaptics;
  homeWidget: FakeHomeWidget;
  liveActivity: FakeLiveActivity;
  locationSimulator: LocationSimulator;
  nativeSignIn: FakeNativeSignIn;
  push: FakePush;
  sharing: FakeSharing;
  speech: FakeSpeech;
}

export interface DevServices {
  services: Services;
  standIns: StandIns;
}

export function createDevServices(
  apiUrl: string,
  MapView: Services['MapView'],
): DevServices {
  const sharedServices = createSharedServices(apiUrl);
  const clock = new DevClock(localStorage);

  // Each key that names a service becomes that service.
  const standIns: StandIns = {
    billing: new FakeBilling(sharedServices),
    clock,
    compass: new FakeCompass(),
    haptics: new FakeHaptics(),
    homeWidget: new FakeHomeWidget(),
    liveActivity: new FakeLiveActivity(),
    locationSimulator: createLocationSimulator(clock),
    nativeSignIn: new FakeNativeSignIn(sharedServices),
    push: new FakePush(),
    sharing: new FakeSharing(),
    speech: new FakeSpeech(),
  };

  return {
    standIns,
    services: {
      ...sharedServices,
      ...standIns,
      MapView,
      crashReporter: consoleCrashReporter,
      files: browserFiles,
      locationProvider: standIns.locationSimulator,
      secureStorage: AsyncStorage,
      systemAppearance: { setThemeMode: () => undefined },
    },
  };
}
