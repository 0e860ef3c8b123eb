import { createMapboxMap } from 'components/map/mapbox/createMapboxMap';
import type { BuildSettings } from 'types/buildSettings';
import { createPlatformServices } from './createPlatformServices';
import { createSharedServices } from './createSharedServices';
import { deviceHaptics } from './haptics/deviceHaptics';
import { deviceLocationProvider } from './location/deviceLocationProvider';
import type { Services } from './services';
import { deviceSpeech } from './speech/deviceSpeech';
import { deviceSecureStorage } from './storage/deviceSecureStorage';

/** The entry point adds the crash reporter, which must start before everything else. */
export function createDeviceServices(
  settings: BuildSettings,
): Omit<Services, 'crashReporter'> {
  const sharedServices = createSharedServices(settings.apiUrl);
  return {
    ...sharedServices,
    ...createPlatformServices(sharedServices, settings),
    MapView: createMapboxMap(settings.mapboxToken),
    haptics: deviceHaptics,
    locationProvider: deviceLocationProvider,
    secureStorage: deviceSecureStorage,
    speech: deviceSpeech,
  };
}
