import { buildDescribedRoute } from 'test/describedRoute';
import { buildRoute } from 'test/factories';
import type { Instruction } from 'types/domain';
import { canReverse, reverseRoute } from './reverseRoute';

const RIGHT_TURN: Instruction = {
  type: 'right',
  pointIndex: 1,
  streetName: 'Second Street',
  previousStreetName: 'First Street',
};
const CROSSING: Instruction = { ...RIGHT_TURN, wayKind: 'crossing' };

it('takes the reverse instructions that the server gave', () => {
  const route = buildRoute({
    instructions: [RIGHT_TURN],
    reverseInstructions: [CROSSING],
  });

  expect(reverseRoute(route).instructions).toEqual([CROSSING]);
});

it('mirrors the instructions of a route without reverse instructions', () => {
  const route = buildRoute({ instructions: [RIGHT_TURN] });

  expect(reverseRoute(route).instructions).toEqual([
    {
      type: 'left',
      pointIndex: 3,
      streetName: 'First Street',
      previousStreetName: 'Second Street',
    },
  ]);
});

it('keeps a warning on the same stretch of ground', () => {
  const { geometry, warnings } = reverseRoute(buildDescribedRoute());
  const [{ startIndex, endIndex }] = warnings!;

  expect(geometry.slice(startIndex, endIndex + 1)).toEqual([
    [60.0045, 25],
    [60, 25],
  ]);
});

it('measures places and highlights from the other end', () => {
  expect(reverseRoute(buildDescribedRoute())).toMatchObject({
    waypoints: [
      { name: 'Kappeli', offsetM: 500 },
      { name: 'Esplanadi', offsetM: 1500 },
    ],
    highlights: [{ pointIndex: 3, offsetM: 1500 }],
  });
});

it('reverses the profile and swaps ascent with descent', () => {
  expect(reverseRoute(buildDescribedRoute())).toMatchObject({
    ascentM: 19,
    descentM: 20,
    elevationProfile: [
      [0, 11],
      [1500, 30],
      [2000, 10],
    ],
  });
});

it('returns the original route after two reversals', () => {
  const route = buildDescribedRoute({
    instructions: [RIGHT_TURN],
    reverseInstructions: [CROSSING],
  });

  expect(reverseRoute(reverseRoute(route))).toEqual(route);
});

it.each([{ loop: false }, { isReversible: false }])(
  'cannot reverse a route with %j',
  (overrides) => {
    expect(canReverse(buildRoute(overrides))).toBe(false);
  },
);
