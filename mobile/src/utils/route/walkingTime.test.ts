import { buildRoute } from 'test/factories';
import { findAdjustedTime } from './walkingTime';

it.each([
  { speedKmh: 4.8, ascentM: null, expected: null },
  { speedKmh: 4.5, ascentM: null, expected: null },
  { speedKmh: 4.8, ascentM: 20, expected: null },
  { speedKmh: 6, ascentM: 50, expected: null },
  { speedKmh: 6, ascentM: null, expected: { minutes: 20, cause: 'pace' } },
  { speedKmh: 4.8, ascentM: 50, expected: { minutes: 30, cause: 'climb' } },
  {
    speedKmh: 4,
    ascentM: 50,
    expected: { minutes: 35, cause: 'paceAndClimb' },
  },
])(
  'adjusts 25 minutes to $expected at $speedKmh km/h with $ascentM m of ascent',
  ({ speedKmh, ascentM, expected }) => {
    expect(findAdjustedTime(buildRoute({ ascentM }), speedKmh)).toEqual(
      expected,
    );
  },
);
