import fc from 'fast-check';

import { assertConvergence } from 'test/convergence/properties';
import { runScenario } from 'test/convergence/runScenario';
import { scenarioArbitrary } from 'test/convergence/scenarios';
import { createSyncServerModel } from 'test/syncServerModel';

const SEED = 20_260_601;
const RUN_COUNT = 200;

jest.setTimeout(180_000);
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('two devices with skewed clocks and lost requests converge on the newest change to each field', () =>
  fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const outcome = await runScenario(createSyncServerModel().api, scenario);
      assertConvergence(outcome);
    }),
    { seed: SEED, numRuns: RUN_COUNT },
  ));
