import { toGridCoordinate } from 'test/simulatedWalks';
import { computeDistancesAtTimesM, computeSplits } from './traceSplits';

function createPoint(eastM: number, seconds: number, segmentIndex = 0) {
  return {
    ...toGridCoordinate([eastM, 0]),
    timestampMs: seconds * 1000,
    speedMps: 1,
    accuracyM: 5,
    segmentIndex,
  };
}

function getSplitSeconds(
  points: ReturnType<typeof createPoint>[],
  distanceM: number,
) {
  return computeSplits({ points, distanceM }, 1000).map((split) =>
    Math.round(split.movingMs / 1000),
  );
}

it('divides a step that crosses a split boundary', () => {
  const points = [
    createPoint(0, 0),
    createPoint(800, 800),
    createPoint(1600, 1200),
  ];
  expect(getSplitSeconds(points, 1600)).toEqual([900, 300]);
});

it('omits a last split under a tenth of the length', () => {
  expect(
    getSplitSeconds([createPoint(0, 0), createPoint(1050, 1050)], 1050),
  ).toEqual([1000]);
});

it('excludes the time between segments', () => {
  const points = [
    createPoint(0, 0),
    createPoint(500, 500),
    createPoint(3000, 2000, 1),
    createPoint(3520, 2520, 1),
  ];
  expect(getSplitSeconds(points, 1020)).toEqual([1000]);
});

it('divides the recorded distance where the line is shorter', () => {
  const points = [createPoint(0, 0), createPoint(1480, 1500)];
  expect(getSplitSeconds(points, 1500)).toEqual([1000, 500]);
});

it('finds the distance walked at a time', () => {
  const points = [
    createPoint(0, 0),
    createPoint(300, 300),
    createPoint(900, 900),
  ];
  expect(
    computeDistancesAtTimesM({ points, distanceM: 900 }, [310_000]),
  ).toEqual([expect.closeTo(300)]);
});
