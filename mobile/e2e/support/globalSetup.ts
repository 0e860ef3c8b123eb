import { expect } from '@playwright/test';
import { execa } from 'execa';
import getPort from 'get-port';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { availableParallelism, tmpdir } from 'node:os';
import path from 'node:path';
import sirv from 'sirv';

import { EXPO_OFFLINE_ENVIRONMENT } from '../../../scripts/expoEnvironment';

type Teardown = () => Promise<void>;

const HOST = '127.0.0.1';
const BACKEND_DIRECTORY = path.resolve(__dirname, '../../../backend');
const BROWSER_ENTRY_DIRECTORY = path.resolve(__dirname, '../../dev/browser');
const BACKEND_START_TIMEOUT_MS = 240_000;

/** Starts the servers and passes their addresses to the workers in environment variables. */
export default async function startServers(): Promise<Teardown> {
  const directory = mkdtempSync(path.join(tmpdir(), 'wend-e2e-'));
  process.once('exit', () => rmSync(directory, { recursive: true }));
  const [stopBackend, stopPreview] = await Promise.all([
    startBackend(path.join(directory, 'data')),
    process.env.WEND_PREVIEW_URL
      ? undefined
      : startPreview(path.join(directory, 'preview')),
  ]);

  return async () => {
    await Promise.all([stopBackend(), stopPreview?.()]);
  };
}

/** Sets WEND_API_URL and WEND_DATABASE_PATH once the backend is ready. */
export async function startBackend(dataDirectory: string): Promise<Teardown> {
  const port = await getPort({ host: HOST });
  const apiUrl = `http://${HOST}:${port}`;
  const backend = execa({
    cwd: BACKEND_DIRECTORY,
    env: { WEND_DATA_DIRECTORY: dataDirectory },
    all: true,
    reject: false,
  })`poetry run python -m dev --port ${port}`;

  const earlyExit = await Promise.race([
    backend,
    expect(async () =>
      expect(await fetch(`${apiUrl}/health`)).toHaveProperty('ok', true),
    ).toPass({
      intervals: [250],
      timeout: BACKEND_START_TIMEOUT_MS,
    }),
  ]);
  if (earlyExit) {
    throw new Error(
      `The dev backend exited before it was ready:\n${earlyExit.all || earlyExit.message}`,
    );
  }

  process.env.WEND_API_URL = apiUrl;
  process.env.WEND_DATABASE_PATH = path.join(dataDirectory, 'wend.sqlite3');
  return async () => {
    backend.kill();
    const { all: output } = await backend;
    if (output?.includes('Traceback'))
      console.error(`Dev backend output:\n${output}`);
  };
}

async function startPreview(outputDirectory: string): Promise<Teardown> {
  await execa({
    cwd: BROWSER_ENTRY_DIRECTORY,
    env: EXPO_OFFLINE_ENVIRONMENT,
    preferLocal: true,
  })`expo export --platform web --no-minify --max-workers ${availableParallelism()} --output-dir ${outputDirectory}`;

  const server = createServer(sirv(outputDirectory)).listen(0, HOST);
  await once(server, 'listening');
  process.env.WEND_PREVIEW_URL = `http://${HOST}:${(server.address() as AddressInfo).port}`;
  return async () => {
    server.closeAllConnections();
    server.close();
  };
}
