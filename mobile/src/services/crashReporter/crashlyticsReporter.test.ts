import { waitFor } from '@testing-library/react-native';
import { AxiosError, AxiosHeaders } from 'axios';
import { NativeModules } from 'react-native';
import { inspect } from 'node:util';

import type { CrashReporter } from './crashReporter';
import { startCrashReporting } from './startCrashReporting';

const PRIVATE_VALUES = [
  '60.1699',
  '24.9384',
  'Bench by pond',
  'walker@example.com',
  'eyJhbGciOi.token',
];
const PRIVATE_TEXT = PRIVATE_VALUES.join(' ');

// The library's JavaScript runs for real; only its native modules are stubs.
const nativeCrashlytics = {
  isCrashlyticsCollectionEnabled: true,
  isErrorGenerationOnJSCrashEnabled: true,
  isCrashlyticsJavascriptExceptionHandlerChainingEnabled: true,
  logPromise: jest.fn(),
  recordErrorPromise: jest.fn(),
  setAttribute: jest.fn(),
};
const reactNativeHandler = jest.fn();
const hermes = { enablePromiseRejectionTracker: jest.fn() };

let crashReporter: CrashReporter;
let onUnhandledRejection: (id: number, reason: unknown) => void;

function createAxiosError() {
  const config = {
    url: '/geocode?lat=60.1699&lon=24.9384',
    headers: new AxiosHeaders({ Authorization: 'Bearer eyJhbGciOi.token' }),
    data: { text: 'Bench by pond' },
  };
  const response = {
    config,
    data: { email: 'walker@example.com' },
    headers: {},
    status: 500,
    statusText: '',
  };
  return new AxiosError(
    `Request to ${config.url} failed`,
    'ERR_BAD_RESPONSE',
    config,
    null,
    response,
  );
}

/** Everything passed to native code, which includes React Native's own crash. */
function serialiseNativeCalls() {
  const { logPromise, recordErrorPromise, setAttribute } = nativeCrashlytics;
  const calls = [
    logPromise,
    recordErrorPromise,
    setAttribute,
    reactNativeHandler,
  ].map(({ mock }) => mock.calls);
  return inspect(calls, { depth: null, showHidden: true });
}

async function waitForReport() {
  await waitFor(() =>
    expect(nativeCrashlytics.recordErrorPromise).toHaveBeenCalledTimes(1),
  );
}

beforeAll(() => {
  Object.assign(NativeModules, {
    NativeRNFBTurboApp: {
      NATIVE_FIREBASE_APPS: [{ appConfig: { name: '[DEFAULT]' }, options: {} }],
      addListener: jest.fn(),
      removeListeners: jest.fn(),
    },
    NativeRNFBTurboCrashlytics: nativeCrashlytics,
  });
  Object.assign(globalThis, { HermesInternal: hermes });
  ErrorUtils.setGlobalHandler(reactNativeHandler);
  crashReporter = startCrashReporting(true);
  onUnhandledRejection =
    hermes.enablePromiseRejectionTracker.mock.calls[0][0].onUnhandled;
});

beforeEach(() => jest.clearAllMocks());

describe.each([
  [
    'the global handler',
    (value: unknown) => ErrorUtils.getGlobalHandler()(value, true),
  ],
  [
    'an unhandled rejection',
    (value: unknown) => onUnhandledRejection(1, value),
  ],
  [
    'the error boundary',
    (value: unknown) => crashReporter.reportUnhandledError(value),
  ],
])('through %s', (_source, raiseError) => {
  it.each([
    ['an axios error', createAxiosError()],
    ['a message', new Error(PRIVATE_TEXT)],
    ['a cause', new Error('Sync failed', { cause: createAxiosError() })],
    ['a thrown string', PRIVATE_TEXT],
    ['a thrown object', { message: PRIVATE_TEXT, stack: PRIVATE_TEXT }],
  ])('sends no private data from %s', async (_description, value) => {
    raiseError(value);
    await waitForReport();

    const sentText = serialiseNativeCalls();
    expect(PRIVATE_VALUES.filter((text) => sentText.includes(text))).toEqual(
      [],
    );
  });

  it('sends the type and the frames of the error', async () => {
    const error = new RangeError('Bench by pond');
    error.stack =
      'RangeError: Bench by pond\n    at saveWalk (address at index.android.bundle:1:2345)';

    raiseError(error);
    await waitForReport();

    expect(nativeCrashlytics.recordErrorPromise.mock.calls[0][0]).toMatchObject(
      {
        message: 'RangeError',
        frames: [{ line: 1, col: 2345 }],
      },
    );
  });
});

it('passes a fatal error on to React Native', async () => {
  await ErrorUtils.getGlobalHandler()(new TypeError(PRIVATE_TEXT), true);

  expect(reactNativeHandler).toHaveBeenCalledWith(new Error('TypeError'), true);
});
