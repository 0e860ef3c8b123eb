import { buildPoints } from 'test/libraryFactories';
import { convertToLatLon } from './geo';
import { buildOutline } from './routeOutline';

function buildLine(offsetsM: [number, number][]) {
  return buildPoints(offsetsM).map(convertToLatLon);
}

it('centres the line with north up and its proportions kept', () => {
  expect(
    buildOutline([
      buildLine([
        [0, 0],
        [0, 1000],
        [500, 1000],
      ]),
    ]),
  ).toEqual([
    [
      [25, 100],
      [25, 0],
      [75, 0],
    ],
  ]);
});

it('keeps the segments apart', () => {
  const lines = [
    buildLine([
      [0, 0],
      [0, 200],
    ]),
    buildLine([
      [0, 800],
      [0, 1000],
    ]),
  ];
  expect(buildOutline(lines)).toEqual([
    [
      [50, 100],
      [50, 80],
    ],
    [
      [50, 20],
      [50, 0],
    ],
  ]);
});

it('reduces a closed loop of 20,000 points to under 40', () => {
  const circle = Array.from(
    { length: 20_001 },
    (_, index): [number, number] => {
      const angle = (2 * Math.PI * index) / 20_000;
      return [3000 * Math.cos(angle), 3000 * Math.sin(angle)];
    },
  );
  const [line] = buildOutline([buildLine(circle)]);
  expect(line.length).toBeGreaterThan(10);
  expect(line.length).toBeLessThan(40);
});

it('draws a single point at the centre', () => {
  expect(buildOutline([buildLine([[0, 0]])])).toEqual([[[50, 50]]]);
});

it('crosses the antimeridian by the short way', () => {
  expect(
    buildOutline([
      [
        [-16.8, 179.99],
        [-16.8, -179.99],
      ],
    ]),
  ).toEqual([
    [
      [0, 50],
      [100, 50],
    ],
  ]);
});
