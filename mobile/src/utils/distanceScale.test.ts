import { convertToDistanceKm, convertToTrackFraction } from './distanceScale';

it.each([
  [0, 1],
  [0.2, 3],
  [0.4, 5],
  [1, 30],
])('puts track fraction %d at %d km', (trackFraction, expectedKm) => {
  expect(convertToDistanceKm(trackFraction)).toBe(expectedKm);
});

it('reaches every half kilometre from 1 to 30', () => {
  const stepsKm = Array.from({ length: 59 }, (_, index) => 1 + index / 2);

  expect(stepsKm.map(convertToTrackFraction).map(convertToDistanceKm)).toEqual(
    stepsKm,
  );
});
