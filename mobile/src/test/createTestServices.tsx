import { createHash, randomUUID } from 'node:crypto';
import { Button } from 'react-native';

import type { Services } from 'services/services';
import type { ListableStorage } from 'services/storage/keyValueStorage';
import { createBillingMock } from './fakeBilling';
import { createFakeCompass } from './fakeCompass';
import { createFakeLocationProvider } from './fakeLocationProvider';
import { createPushMock } from './fakePush';
import { createFakeServer } from './fakeServer';
import { FakeServerEvents } from './fakeServerEvents';
import { createSqlJsDriver } from './sqlJsDriver';

export const START_TIME_MS = Date.parse('2026-06-01T09:00:00.000Z');

function createMemoryStorage() {
  const values = new Map<string, string>();
  const storage: ListableStorage = {
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
  return { ...storage, values };
}

function createManualClock() {
  const clock = {
    nowMs: START_TIME_MS,
    /** The part of `nowMs` that the monotonic clock has missed. */
    jumpMs: 0,
    getNowMs: () => clock.nowMs,
    getMonotonicMs: (): number => clock.nowMs - clock.jumpMs,
  };
  return clock;
}

function createAsyncMock() {
  return jest.fn().mockResolvedValue(undefined);
}

/** Stand-ins for every service, plus the `server` behind `httpClient`. */
export function createTestServices() {
  const server = createFakeServer();
  const services = {
    MapView: jest.fn().mockReturnValue(null),
    billing: createBillingMock(),
    clock: createManualClock(),
    compass: createFakeCompass(),
    computeSha256: async (text) =>
      createHash('sha256').update(text).digest('hex'),
    connectivity: {
      isOnline: async () => true,
      onChange: () => () => undefined,
    },
    crashReporter: { reportUnhandledError: jest.fn() },
    files: { pickFiles: jest.fn(), openFile: jest.fn() },
    generateId: () => randomUUID(),
    haptics: { playPattern: jest.fn() },
    homeWidget: { update: createAsyncMock(), clear: createAsyncMock() },
    httpClient: server.httpClient,
    liveActivity: {
      start: createAsyncMock(),
      update: createAsyncMock(),
      end: createAsyncMock(),
    },
    locale: { getFirstWeekday: jest.fn().mockReturnValue(1) },
    locationProvider: createFakeLocationProvider(),
    nativeSignIn: {
      Button: ({ onPress }) => (
        <Button title='Continue with Apple' onPress={onPress} />
      ),
      isAvailable: async () => true,
      requestCredential: jest.fn().mockResolvedValue(null),
    },
    push: createPushMock(),
    secureStorage: createMemoryStorage(),
    serverEvents: new FakeServerEvents(),
    settingsStorage: createMemoryStorage(),
    sharing: { shareFile: createAsyncMock(), deleteSharedFiles: jest.fn() },
    speech: { speakText: jest.fn(), stopSpeaking: jest.fn() },
    sqliteDriver: createSqlJsDriver(),
    systemAppearance: { setThemeMode: jest.fn() },
  } satisfies Services;
  return { ...services, server };
}

export type TestServices = ReturnType<typeof createTestServices>;
