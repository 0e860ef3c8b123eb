import concurrently from 'concurrently';
import getPort from 'get-port';
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { TEST_LOGINS } from '../mobile/dev/testLogins';
import { EXPO_OFFLINE_ENVIRONMENT } from './expoEnvironment';

const DEFAULT_PORTS = {
  WEND_BACKEND_PORT: 8000,
  WEND_METRO_PORT: 8081,
  WEND_PREVIEW_PORT: 8082,
};
const APP_SETTINGS_PATH = 'mobile/.env';

function checkBackendPackages(): void {
  const { error, status } = spawnSync(
    'poetry',
    ['run', 'python', '-c', 'import flask, wend'],
    {
      cwd: 'backend',
    },
  );
  if (error) {
    throw new Error(
      'Poetry is not on PATH. Install it from https://python-poetry.org/docs/.',
    );
  }
  if (status !== 0) {
    throw new Error(
      "The server's packages are missing. Run: poetry -C backend install",
    );
  }
}

async function readFreePort(
  variableName: keyof typeof DEFAULT_PORTS,
): Promise<number> {
  const value = process.env[variableName] ?? DEFAULT_PORTS[variableName];
  const port = Number(value);
  if (!Number.isInteger(port) || port < 1024 || port > 65535) {
    throw new Error(
      `${variableName} must be a port from 1024 to 65535, received "${value}".`,
    );
  }
  if ((await getPort({ port })) !== port) {
    throw new Error(
      `Port ${port} is in use. Stop the program that holds it, or set ${variableName} to a free port.`,
    );
  }
  return port;
}

async function runDevServers(): Promise<void> {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  checkBackendPackages();
  const backendPort = await readFreePort('WEND_BACKEND_PORT');
  const metroPort = await readFreePort('WEND_METRO_PORT');
  const previewPort = await readFreePort('WEND_PREVIEW_PORT');
  if (existsSync(APP_SETTINGS_PATH)) process.loadEnvFile(APP_SETTINGS_PATH);

  console.log(`
  Browser preview   http://localhost:${previewPort}
  Phone             Metro on port ${metroPort}, ${lan ? 'open to this network' : 'this computer only (a phone needs: npm run dev -- --lan)'}
  API               http://localhost:${backendPort}
  Test logins       ${TEST_LOGINS.walker} (free), ${TEST_LOGINS.subscriber}

  Sign-in codes appear below. Ctrl-C stops everything.
`);

  const appEnvironment = {
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_DEV_BACKEND_PORT: String(backendPort),
  };
  const { result } = concurrently(
    [
      {
        cwd: 'backend',
        command: `poetry run python -m dev --host ${lan ? '0.0.0.0' : '127.0.0.1'} --port ${backendPort}`,
      },
      {
        cwd: 'mobile/dev/browser',
        command: `expo start --web --localhost --port ${previewPort}`,
        env: {
          ...appEnvironment,
          ...EXPO_OFFLINE_ENVIRONMENT,
          BROWSER: 'none',
        },
      },
      {
        // This one keeps the terminal, for its QR code and keyboard shortcuts.
        cwd: 'mobile/dev/device',
        command: `expo start --dev-client ${lan ? '--lan' : '--localhost'} --port ${metroPort}`,
        env: { ...appEnvironment, EXPO_OFFLINE: '1' },
      },
    ],
    {
      raw: true,
      killOthersOn: ['success', 'failure'],
      successCondition: 'first',
    },
  );
  await result.catch(() => {
    throw new Error('A development server failed. Its output is above.');
  });
}

runDevServers().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
