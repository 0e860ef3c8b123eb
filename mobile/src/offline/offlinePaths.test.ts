import {
  buildGridGeometry,
  buildOfflineMap,
  formatGridPath,
  MAPPED_LOOP,
} from 'test/offlineMaps';
import { toGridCoordinate, type GridPoint } from 'test/simulatedWalks';
import { createMeasuredLine } from 'tracking/measuredLine';
import {
  findOfflinePathToEnd,
  findOfflinePathToJoin,
  findOfflinePathToLine,
} from './offlinePaths';
import { parseSavedMap } from './savedMap';

const START = toGridCoordinate([0, 0]);

function findPathToStart(point: GridPoint, map = buildOfflineMap()) {
  return findOfflinePathToEnd(
    parseSavedMap(JSON.stringify(map)),
    toGridCoordinate(point),
    START,
  );
}

describe('the path to the end', () => {
  it('leaves the nearest way by its shorter side', () => {
    const path = findPathToStart([610, 100])!;
    expect(formatGridPath(path.geometry)).toBe(
      '610,100 600,100 600,0 200,0 0,0',
    );
    expect(path.distanceKm).toBeCloseTo(0.71, 2);
  });

  it('stays on the last way when it starts there', () => {
    expect(formatGridPath(findPathToStart([120, 0])!.geometry)).toBe(
      '120,0 0,0',
    );
  });

  it('names its turns and steps', () => {
    expect(findPathToStart([300, 400])!.instructions).toMatchObject([
      { type: 'left', streetName: 'Middle Path' },
      { type: 'straight', wayKind: 'steps' },
      { type: 'right', streetName: 'South Street' },
    ]);
  });

  it('avoids steps on a step-free map, even from beside them', () => {
    const path = findPathToStart(
      [200, 180],
      buildOfflineMap({ stepFree: true }),
    );
    expect(formatGridPath(path!.geometry)).toBe(
      '200,180 200,200 200,400 0,400 -100,200 0,0',
    );
  });

  it('is null outside the map', () => {
    expect(findPathToStart([2000, 2000])).toBeNull();
  });

  it('is null for a destination that the map was not built for', () => {
    const map = parseSavedMap(JSON.stringify(buildOfflineMap()));
    const destination = toGridCoordinate([600, 400]);
    expect(findOfflinePathToEnd(map, START, destination)).toBeNull();
  });

  it('is null when the tree has a cycle', () => {
    const map = buildOfflineMap();
    const { startNodes, endNodes } = map.ways;
    map.nextWaysToEnd[startNodes[2]] = 2;
    map.nextWaysToEnd[endNodes[2]] = 2;
    expect(findPathToStart([600, 200], map)).toBeNull();
  });
});

describe('the path to a line', () => {
  const map = parseSavedMap(JSON.stringify(buildOfflineMap()));
  const position = toGridCoordinate([380, 500]);

  it('follows the ways to the route', () => {
    const line = createMeasuredLine(MAPPED_LOOP.geometry);
    const path = findOfflinePathToLine(map, position, line)!;
    expect(formatGridPath(path.geometry)).toBe('380,500 200,500 200,400');
  });

  it('ends where it meets the path of Head back', () => {
    const line = createMeasuredLine(buildGridGeometry('200,300 200,0 0,0'));
    const path = findOfflinePathToJoin(map, position, line)!;
    expect(formatGridPath(path.geometry)).toBe(
      '380,500 200,500 200,400 200,200',
    );
  });
});
