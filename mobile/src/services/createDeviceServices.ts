import { createMapboxMap } from 'components/map/mapbox/createMapboxMap';
import type { BuildSettings } from 'types/buildSettings';
import { deviceAppearance } from './appearance/deviceAppearance';
import { noVendorBilling } from './billing/noVendorBilling';
import { deviceCompass } from './compass/deviceCompass';
import { createPlatformServices } from './createPlatformServices';
import { createSharedServices } from './createSharedServices';
import { deviceFiles } from './files/deviceFiles';
import { deviceHaptics } from './haptics/deviceHaptics';
import { deviceLocationProvider } from './location/deviceLocationProvider';
import { noVendorPush } from './push/noVendorPush';
import type { Services } from './services';
import { deviceSharing } from './sharing/deviceSharing';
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
    billing: noVendorBilling,
    compass: deviceCompass,
    files: deviceFiles,
    haptics: deviceHaptics,
    locationProvider: deviceLocationProvider,
    push: noVendorPush,
    secureStorage: deviceSecureStorage,
    sharing: deviceSharing,
    systemAppearance: deviceAppearance,
  };
}
