import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Crypto from 'expo-crypto';
import { v4 as createUuid } from 'uuid';

import { systemClock } from './clock/clock';
import { deviceConnectivity } from './connectivity/deviceConnectivity';
import { createHttpClient } from './http/createHttpClient';
import { deviceLocale } from './locale/deviceLocale';
import { createSocketServerEvents } from './serverEvents/socketServerEvents';
import type { SharedServices } from './services';
import { expoSqliteDriver } from './sqlite/expoSqliteDriver';

const UUID_BYTE_COUNT = 16;

export function createSharedServices(apiUrl: string): SharedServices {
  return {
    clock: systemClock,
    computeSha256: (text) =>
      Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, text),
    connectivity: deviceConnectivity,
    // Hermes has no global crypto.getRandomValues for uuid to call.
    generateId: () =>
      createUuid({
        random: Crypto.getRandomValues(new Uint8Array(UUID_BYTE_COUNT)),
      }),
    httpClient: createHttpClient(apiUrl),
    locale: deviceLocale,
    serverEvents: createSocketServerEvents(apiUrl),
    settingsStorage: AsyncStorage,
    sqliteDriver: expoSqliteDriver,
  };
}
