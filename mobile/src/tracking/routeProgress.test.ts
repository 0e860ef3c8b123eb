import fc from 'fast-check';

import fixture from 'test/fixtures/helsinkiRoutes.json';
import { simulateRouteWalk, type Incident } from 'test/routeWalker';
import { parsePath } from 'test/trackerDriver';
import type { GuidedRoute } from './course';

const ROUTES: GuidedRoute[] = fixture.routes.map(({ loop, path }) => ({
  loop,
  geometry: parsePath(path),
  instructions: [],
  waypoints: [],
}));
const LOOP_INDICES = ROUTES.flatMap(({ loop }, index) => (loop ? [index] : []));
const MAX_REMAINING_AT_ARRIVAL_M = 60;

function createFractionArbitrary(minPercent: number, maxPercent: number) {
  return fc
    .integer({ min: minPercent, max: maxPercent })
    .map((percent) => percent / 100);
}

const incidentLists = fc
  .array(
    fc.oneof(
      fc.record<Incident>({
        type: fc.constantFrom('missedTurn', 'missedTurnWithParallelReturn'),
        fraction: createFractionArbitrary(10, 90),
        lengthM: fc.integer({ min: 60, max: 180 }),
      }),
      fc.record<Incident>({
        type: fc.constant('signalLoss'),
        fraction: createFractionArbitrary(10, 90),
        lengthM: fc.integer({ min: 50, max: 600 }),
      }),
    ),
    { minLength: 1, maxLength: 3 },
  )
  .map((items) =>
    items.toSorted((left, right) => left.fraction - right.fraction),
  );
const seeds = fc.nat(1e6);

it('keeps the direction and arrives despite missed turns and lost signal', () => {
  fc.assert(
    fc.property(
      fc.nat(ROUTES.length - 1),
      seeds,
      incidentLists,
      (routeIndex, seed, incidents) => {
        const outcome = simulateRouteWalk(ROUTES[routeIndex], {
          seed,
          incidents,
          turnAroundFraction: null,
        });
        expect(outcome).toMatchObject({
          falseReversalCount: 0,
          hasArrived: true,
        });
        expect(outcome.remainingAtArrivalM).toBeLessThan(
          MAX_REMAINING_AT_ARRIVAL_M,
        );
      },
    ),
    { seed: 12, numRuns: 20 },
  );
});

it('reverses once and arrives when the walker turns around on a loop', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...LOOP_INDICES),
      seeds,
      incidentLists,
      createFractionArbitrary(35, 70),
      (routeIndex, seed, incidents, turnAroundFraction) => {
        const outcome = simulateRouteWalk(ROUTES[routeIndex], {
          seed,
          incidents,
          turnAroundFraction,
        });
        expect(outcome).toMatchObject({
          falseReversalCount: 0,
          reversalCount: 1,
          hasArrived: true,
        });
      },
    ),
    { seed: 12, numRuns: 8 },
  );
});
