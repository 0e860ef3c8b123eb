import { test } from '@playwright/test';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';

import { createHttpClient } from 'services/http/createHttpClient';
import { assertConvergence } from 'test/convergence/properties';
import { runScenario } from 'test/convergence/runScenario';
import { scenarioArbitrary } from 'test/convergence/scenarios';
import { createHttpSyncApi } from 'test/httpSyncApi';
import type { ServerApi } from 'test/syncDevice';
import { fetchTokens } from '../dev/devInbox';

const SEED = 20_260_602;
const RUN_COUNT = Number(process.env.WEND_SYNC_RUN_COUNT ?? 15);

async function createSubscriberApi(): Promise<ServerApi> {
  const client = createHttpClient(process.env.WEND_API_URL!);
  const { accessToken } = await fetchTokens(
    client,
    `${randomUUID()}@example.com`,
  );
  client.defaults.headers.common.Authorization = `Bearer ${accessToken}`;
  const purchase = {
    transactionId: randomUUID(),
    period: 'monthly',
    status: 'active',
    currentPeriodEnd: '2999-01-01T00:00:00.000Z',
  };
  await client.post('/me/subscription', {
    receipt: `fake:${JSON.stringify(purchase)}`,
  });
  return {
    ...createHttpSyncApi(client),
    getPreferences: async () => (await client.get('/me/preferences')).data,
    putPreferences: async (input) =>
      (await client.put('/me/preferences', input)).data,
  };
}

test('two devices converge through the real backend on the newest change to each field', () =>
  fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) =>
      assertConvergence(
        await runScenario(await createSubscriberApi(), scenario),
      ),
    ),
    { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true },
  ));
