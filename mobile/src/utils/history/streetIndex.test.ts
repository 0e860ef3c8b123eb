import { buildPoints } from 'test/libraryFactories';
import { convertToLatLon } from 'utils/geo';
import { addStreets, findNewStreets, type StreetIndex } from './streetIndex';

/** `path` is "x,y x,y …" in metres. */
function buildLine(path: string) {
  const offsetsM = path
    .split(' ')
    .map((pair) => pair.split(',').map(Number) as [number, number]);
  return buildPoints(offsetsM).map(convertToLatLon);
}

function measureWalk(path: string, earlierPaths: string[] = []) {
  const index: StreetIndex = new Map();
  addStreets(index, earlierPaths.map(buildLine));
  return findNewStreets(index, [buildLine(path)]);
}

it.each([
  ['the same street', '0,0 1000,0', 0],
  ['the same street backwards', '1000,0 0,0', 0],
  ['the opposite pavement', '0,22 1000,22', 0],
  ['a change of pavement', '0,0 500,0 500,22 1000,22', 0],
  ['a parallel street', '0,50 1000,50', 1000],
  ['a street that crosses it', '500,-200 500,200', 400],
  ['its continuation', '500,0 1300,0', 300],
])(
  'after one street, measures the new part of %s',
  (_name, path, expectedM) => {
    expect(measureWalk(path, ['0,0 1000,0']).lengthM).toBeCloseTo(
      expectedM,
      -1.5,
    );
  },
);

it.each([
  ['a loop', '0,0 300,0 300,300 0,300 0,0', 1200],
  ['two laps', '0,0 300,0 300,300 0,300 0,0 300,0 300,300 0,300 0,0', 1200],
  ['a return on the opposite pavement', '0,0 1000,0 1000,15 0,15', 1000],
  ['a return on the same line', '0,0 1000,0 0,0', 1000],
])('counts each street of %s once', (_name, path, expectedM) => {
  expect(measureWalk(path).lengthM).toBeCloseTo(expectedM, -2);
});

it('returns the new stretch as a line', () => {
  const [line] = measureWalk('0,0 500,0 500,300', ['0,0 1000,0']).lines;
  expect(line.at(-1)).toEqual(buildLine('500,300')[0]);
});

it('does not join two segments across a pause', () => {
  const lines = ['0,0 100,0', '500,0 600,0'].map(buildLine);
  expect(findNewStreets(new Map(), lines).lengthM).toBeCloseTo(200, -1);
});

it('measures a single point as zero', () => {
  expect(measureWalk('0,0')).toEqual({ lengthM: 0, lines: [] });
});
