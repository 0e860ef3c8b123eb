import {
  buildScaleSteps,
  convertToDistanceKm,
  convertToTrackFraction,
  findNearestStep,
  findSufficientStep,
} from './distanceScale';
import { KM_PER_UNIT } from './format';

const KM_STEPS = buildScaleSteps('km', 1);

it.each([
  [0, 1],
  [0.2, 3],
  [0.4, 5],
  [1, 30],
])('puts track fraction %d at %d km', (trackFraction, expectedKm) => {
  expect(convertToDistanceKm(trackFraction)).toBeCloseTo(expectedKm);
});

it('reaches every half kilometre from 1 to 30', () => {
  const expectedKm = Array.from({ length: 59 }, (_, index) => 1 + index / 2);

  const reachedKm = expectedKm
    .map(convertToTrackFraction)
    .map(convertToDistanceKm)
    .map((distanceKm) => findNearestStep(KM_STEPS, distanceKm).distanceKm);

  expect(reachedKm).toEqual(expectedKm);
});

it('steps by quarter miles up to the free limit, then by half miles', () => {
  const amounts = buildScaleSteps('mi', KM_PER_UNIT.mi).map(
    ({ amount }) => amount,
  );

  expect(amounts.slice(0, 12)).toEqual([
    0.75, 1, 1.25, 1.5, 1.75, 2, 2.25, 2.5, 2.75, 3, 3.5, 4,
  ]);
});

it.each([
  [3, 100],
  [4.8, 60],
  [6.5, 45],
])('at %d km/h ends the free times at %d min', (speedKmh, expectedMinutes) => {
  const steps = buildScaleSteps('min', speedKmh / 60);

  expect(findNearestStep(steps, 30, 5).amount).toBe(expectedMinutes);
});

it.each([
  ['rounds up to a step', 3.1, 5, 3.5],
  ['stays free when the tolerance allows', 5.4, 5, 5],
  ['exceeds the free limit when it must', 5.6, 5, 6],
  ['rounds up for a subscriber', 5.4, 30, 5.5],
  ['is undefined beyond the longest walk', 34, 30, undefined],
])('the sufficient step %s', (_title, minimumKm, maxKm, expectedKm) => {
  expect(findSufficientStep(KM_STEPS, minimumKm, maxKm)?.distanceKm).toBe(
    expectedKm,
  );
});
