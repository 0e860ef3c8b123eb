import type {
  FixListener,
  LocationProvider,
  LocationUpdateOptions,
} from 'services/location/locationProvider';
import type { LocationFix, LocationPermission } from 'types/location';

export interface FakeLocationProvider extends jest.Mocked<LocationProvider> {
  permission: LocationPermission;
  /** Null while updates are stopped. */
  updateOptions: LocationUpdateOptions | null;
  emitFixes(fixes: LocationFix[]): Promise<void>;
}

export function createFakeLocationProvider(): FakeLocationProvider {
  // One slot, so that a relaunched app replaces the listener of the previous one.
  let fixListener: FixListener | null = null;
  const provider: FakeLocationProvider = {
    permission: { access: 'always', isPrecise: true },
    updateOptions: null,
    emitFixes: async (fixes) => fixListener?.(fixes),
    getPermission: jest.fn(async () => provider.permission),
    requestForegroundPermission: jest.fn(async () => provider.permission),
    requestBackgroundPermission: jest.fn(async () => provider.permission),
    openSystemSettings: jest.fn(async () => undefined),
    getCurrentFix: jest.fn(async () => ({
      lat: 60.1699,
      lon: 24.944,
      timestampMs: 0,
      accuracyM: 5,
      speedMps: 0,
    })),
    startUpdates: jest.fn(async (options) => {
      provider.updateOptions = options;
    }),
    stopUpdates: jest.fn(async () => {
      provider.updateOptions = null;
    }),
    onFixes: jest.fn((listener) => {
      fixListener = listener;
      return () => {
        fixListener = null;
      };
    }),
  };
  return provider;
}
