import type { AxiosInstance } from 'axios';
import type { ComponentType } from 'react';

import type { MapViewProps } from 'types/map';
import type { SystemAppearance } from './appearance/systemAppearance';
import type { Billing } from './billing/billing';
import type { Clock } from './clock/clock';
import type { Compass } from './compass/compass';
import type { Connectivity } from './connectivity/connectivity';
import type { CrashReporter } from './crashReporter/crashReporter';
import type { Files } from './files/files';
import type { Haptics } from './haptics/haptics';
import type { HomeWidget } from './homeWidget/homeWidget';
import type { LiveActivity } from './liveActivity/liveActivity';
import type { Locale } from './locale/locale';
import type { LocationProvider } from './location/locationProvider';
import type { NativeSignIn } from './nativeSignIn/nativeSignIn';
import type { Push } from './push/push';
import type { ServerEvents } from './serverEvents/serverEvents';
import type { Sharing } from './sharing/sharing';
import type { Speech } from './speech/speech';
import type { SqliteDriver } from './sqlite/sqliteDriver';
import type {
  KeyValueStorage,
  ListableStorage,
} from './storage/keyValueStorage';

/** Services whose implementation needs no phone-only module. */
export interface SharedServices {
  clock: Clock;
  computeSha256: (text: string) => Promise<string>;
  connectivity: Connectivity;
  generateId: () => string;
  httpClient: AxiosInstance;
  locale: Locale;
  serverEvents: ServerEvents;
  settingsStorage: ListableStorage;
  sqliteDriver: SqliteDriver;
}

/** Everything outside the app. An entry point builds one and passes it to `createApp`. */
export interface Services extends SharedServices {
  MapView: ComponentType<MapViewProps>;
  billing: Billing;
  compass: Compass;
  crashReporter: CrashReporter;
  files: Files;
  haptics: Haptics;
  homeWidget: HomeWidget;
  liveActivity: LiveActivity;
  locationProvider: LocationProvider;
  nativeSignIn: NativeSignIn;
  push: Push;
  secureStorage: KeyValueStorage;
  sharing: Sharing;
  speech: Speech;
  systemAppearance: SystemAppearance;
}
