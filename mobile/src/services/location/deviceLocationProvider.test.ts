import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { deviceLocationProvider } from './deviceLocationProvider';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(async () => true),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const location = jest.mocked(Location);
const [[taskName, executeTask]] = jest.mocked(TaskManager.defineTask).mock
  .calls;
const executionInfo = { eventId: 'event', taskName };

function buildResponse(status: string, details = {}) {
  return {
    status,
    granted: status === 'granted',
    canAskAgain: status !== 'denied',
    ...details,
  } as never;
}

async function runTask(
  body: Omit<TaskManager.TaskManagerTaskBody, 'executionInfo'>,
  listener = jest.fn(),
) {
  const unsubscribe = deviceLocationProvider.onFixes(listener);
  await executeTask({ ...body, executionInfo });
  unsubscribe();
  return listener;
}

beforeEach(() => jest.clearAllMocks());

describe('the background task', () => {
  it('converts each location to a fix', async () => {
    const coords = { latitude: 60.1, longitude: 24.9, accuracy: 8, speed: -1 };
    const data = { locations: [{ coords, timestamp: 1000.6 }] };

    expect(await runTask({ data, error: null })).toHaveBeenCalledWith([
      { lat: 60.1, lon: 24.9, timestampMs: 1001, accuracyM: 8, speedMps: -1 },
    ]);
  });

  it('delivers an empty batch for an error without data', async () => {
    const error = { code: 0, message: 'kCLErrorLocationUnknown' };
    expect(await runTask({ data: null, error })).toHaveBeenCalledWith([]);
  });

  it('ends only after the listener has stored the fixes', async () => {
    let isStored = false;
    const storeFixes = jest.fn(async () => {
      await new Promise((resolve) => setImmediate(resolve));
      isStored = true;
    });
    await runTask({ data: { locations: [] }, error: null }, storeFixes);
    expect(isStored).toBe(true);
  });
});

it('reads one position without opening the system settings dialog', async () => {
  location.getCurrentPositionAsync.mockResolvedValue({
    coords: {},
    timestamp: 0,
  } as never);
  await deviceLocationProvider.getCurrentFix();
  expect(location.getCurrentPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
  );
});

describe('updates', () => {
  const options = {
    deliveryIntervalMs: 10_000,
    notificationTitle: 'Title',
    notificationBody: 'Body',
  };

  it('fail to start while location services are off', async () => {
    location.hasServicesEnabledAsync.mockResolvedValueOnce(false);
    await expect(deviceLocationProvider.startUpdates(options)).rejects.toThrow(
      'location services',
    );
  });

  it('start on the defined task, at high accuracy, unpaused, in a foreground service', async () => {
    await deviceLocationProvider.startUpdates(options);

    expect(location.startLocationUpdatesAsync.mock.calls[0]).toMatchObject([
      taskName,
      {
        accuracy: Location.Accuracy.Highest,
        deferredUpdatesInterval: 10_000,
        pausesUpdatesAutomatically: false,
        foregroundService: {
          notificationTitle: 'Title',
          killServiceOnDestroy: false,
        },
      },
    ]);
  });

  it.each([
    [true, [[taskName]]],
    [false, []],
  ])(
    'with a registered task: %p, stop with the calls %j',
    async (hasStarted, expectedCalls) => {
      location.hasStartedLocationUpdatesAsync.mockResolvedValue(hasStarted);
      await deviceLocationProvider.stopUpdates();
      expect(location.stopLocationUpdatesAsync.mock.calls).toEqual(
        expectedCalls,
      );
    },
  );
});

describe('permission', () => {
  it.each([
    ['undetermined', {}, 'undetermined', 'undetermined', false],
    ['denied', {}, 'denied', 'denied', false],
    [
      'granted',
      { ios: { accuracy: 'full' } },
      'undetermined',
      'whileUsing',
      true,
    ],
    ['granted', { ios: { accuracy: 'reduced' } }, 'granted', 'always', false],
    ['granted', { android: { accuracy: 'fine' } }, 'granted', 'always', true],
    [
      'granted',
      { android: { accuracy: 'coarse' } },
      'denied',
      'whileUsing',
      false,
    ],
  ])(
    'maps foreground %s %j and background %s to %s',
    async (foreground, details, background, access, isPrecise) => {
      location.getForegroundPermissionsAsync.mockResolvedValue(
        buildResponse(foreground, details),
      );
      location.getBackgroundPermissionsAsync.mockResolvedValue(
        buildResponse(background),
      );

      expect(await deviceLocationProvider.getPermission()).toMatchObject({
        access,
        isPrecise,
      });
    },
  );
});
