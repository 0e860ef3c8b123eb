import { USER_ID } from 'test/factories';
import { buildPoints, buildRecording } from 'test/libraryFactories';
import type { RecordingPoint } from 'types/domain';
import { computeDistanceM } from './geo';
import { createRouteFromTrace } from './routeFromTrace';

function createRoute(points: RecordingPoint[]) {
  return createRouteFromTrace({
    recording: { ...buildRecording({ points }), userId: USER_ID },
    name: 'Monday morning walk',
    computeSha256: async (text) => text,
  });
}

it('takes its lengths and time estimate from the line', async () => {
  expect(
    await createRoute(
      buildPoints([
        [0, 0],
        [0, 1200],
      ]),
    ),
  ).toMatchObject({
    actualKm: 1.2,
    requestedKm: 1.2,
    estMinutes: 15,
    instructions: [],
  });
});

it('spaces five neutral waypoints evenly', async () => {
  const route = (await createRoute(
    buildPoints([
      [0, 0],
      [0, 1200],
    ]),
  ))!;
  expect(
    route.waypoints.map((waypoint) => [
      waypoint.category,
      Math.round(computeDistanceM(route.start, waypoint)),
    ]),
  ).toEqual(
    [200, 400, 600, 800, 1000].map((distanceM) => ['neutral', distanceM]),
  );
});

it('is a loop when the walk ends near its start', async () => {
  const route = await createRoute(
    buildPoints([
      [0, 0],
      [0, 500],
      [500, 500],
      [30, 0],
    ]),
  );
  expect(route?.loop).toBe(true);
});

it('is one-way when a short walk ends near its start only by being short', async () => {
  const route = await createRoute(
    buildPoints([
      [0, 0],
      [0, 60],
      [60, 60],
    ]),
  );
  expect(route?.loop).toBe(false);
});

it('removes zigzags of position noise from the length', async () => {
  const zigzag = Array.from({ length: 101 }, (_, index): [number, number] => [
    (index % 2) * 4,
    index * 10,
  ]);
  expect((await createRoute(buildPoints(zigzag)))?.actualKm).toBe(1);
});

it('joins the segments on both sides of a short pause', async () => {
  const route = await createRoute([
    ...buildPoints(
      [
        [0, 0],
        [0, 500],
      ],
      0,
    ),
    ...buildPoints(
      [
        [0, 520],
        [0, 1000],
      ],
      1,
    ),
  ]);
  expect(route?.actualKm).toBe(1);
});

it('takes the longer part when the walker travelled 2 km while paused', async () => {
  const route = await createRoute([
    ...buildPoints(
      [
        [0, 0],
        [0, 500],
      ],
      0,
    ),
    ...buildPoints(
      [
        [0, 2500],
        [0, 3300],
      ],
      1,
    ),
  ]);
  expect(route?.actualKm).toBe(0.8);
});

it.each([
  ['no points', []],
  ['one point', buildPoints([[0, 0]])],
  [
    '90 m',
    buildPoints([
      [0, 0],
      [0, 90],
    ]),
  ],
])('returns null for %s', async (_case, points) => {
  expect(await createRoute(points)).toBeNull();
});
