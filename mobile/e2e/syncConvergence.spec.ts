import { test } from '@playwright/test';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';

import { createHttpClient } from 'services/http/createHttpClient';
import { assertConvergence } from 'test/convergence/properties';
import { runScenario } from 'test/convergence/runScenario';
import { scenarioArbitrary } from 'test/convergence/scenarios';
import type { ServerApi } from 'test/syncDevice';
import { createServerApi, signInClient } from './support/serverApi';

const SEED = 20_260_602;
const RUN_COUNT = Number(process.env.WEND_SYNC_RUN_COUNT ?? 15);

async function createSubscriberApi(): Promise<ServerApi> {
  const client = createHttpClient(process.env.WEND_API_URL!);
  await signInClient(client, `${randomUUID()}@example.com`);
  const purchase = {
    transactionId: randomUUID(),
    period: 'monthly',
    status: 'active',
    currentPeriodEnd: '2999-01-01T00:00:00.000Z',
  };
  await client.post('/me/subscription', {
    receipt: `fake:${JSON.stringify(purchase)}`,
  });
  return createServerApi(client);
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
