import { AT_TARGET, NO_PATH } from 'offline/savedMap';
import type { OfflineMap, WayKind } from 'types/domain';
import type { Geometry } from 'types/geo';
import { computeCumulativeDistancesM, projectToMetres } from 'utils/geo';
import { packLine } from 'utils/packedLine';
import { buildRoute } from './factories';
import { createGuidedRoute, toGridCoordinate } from './simulatedWalks';
import { parsePath } from './trackerDriver';

interface TestWay {
  path: string;
  kind?: WayKind;
  name?: string;
}

const LOOP_PATH = '0,0 200,0 600,0 600,400 200,400 0,400 0,0';

/** A rectangle of 600 by 400 m. */
export const MAPPED_LOOP = buildRoute(createGuidedRoute(parsePath(LOOP_PATH)));

/** The loop's ways, steps across its middle, and a lane that winds north from it. */
const WAYS: TestWay[] = [
  { path: '0,0 200,0', name: 'South Street' },
  { path: '200,0 600,0', name: 'South Street' },
  { path: '600,0 600,400' },
  { path: '600,400 200,400', name: 'North Street' },
  { path: '200,400 0,400', name: 'North Street' },
  { path: '0,400 -100,200 0,0' },
  { path: '200,400 200,200', kind: 'path', name: 'Middle Path' },
  { path: '200,200 200,0', kind: 'steps' },
  { path: '200,400 200,500', name: 'Hill Lane' },
  { path: '200,500 200,600', name: 'Hill Lane' },
  { path: '200,500 400,500', name: 'Top Lane' },
];

export function buildGridGeometry(path: string): Geometry {
  return createGuidedRoute(parsePath(path)).geometry;
}

/** The inverse of `buildGridGeometry`, to the nearest 10 m and without repeated points. */
export function formatGridPath(geometry: Geometry): string {
  return geometry
    .map(([lat, lon]) => {
      const { x, y } = projectToMetres({ lat, lon }, toGridCoordinate([0, 0]));
      return [x, y].map((value) => Math.round(value / 10) * 10 + 0).join();
    })
    .filter((point, index, points) => point !== points[index - 1])
    .join(' ');
}

/** The map of `MAPPED_LOOP`, with trees like the server's. */
export function buildOfflineMap({ stepFree = false } = {}): OfflineMap {
  const endPoints = WAYS.map(({ path }) => {
    const points = path.split(' ');
    return [points[0], points.at(-1)!];
  });
  const nodes = [...new Set(endPoints.flat())];
  const [startNodes, endNodes] = [0, 1].map((side) =>
    endPoints.map((points) => nodes.indexOf(points[side])),
  );
  const geometries = WAYS.map(({ path }) => buildGridGeometry(path));
  const isUsable = WAYS.map(({ kind }) => !stepFree || kind !== 'steps');
  const names = [...new Set(WAYS.map(({ name }) => name ?? null))];

  /** The Bellman-Ford algorithm. */
  function growTree(targetCostsM: Record<string, number>): number[] {
    const costsM = nodes.map((node) => targetCostsM[node] ?? Infinity);
    const nextWays: number[] = costsM.map((costM) =>
      costM === Infinity ? NO_PATH : AT_TARGET,
    );
    for (let round = 0; round < nodes.length; round += 1) {
      geometries.forEach((geometry, way) => {
        const lengthM = computeCumulativeDistancesM(geometry).at(-1)!;
        const pair = [startNodes[way], endNodes[way]];
        for (const [from, to] of [pair, [...pair].reverse()]) {
          if (isUsable[way] && costsM[to] + lengthM < costsM[from]) {
            costsM[from] = costsM[to] + lengthM;
            nextWays[from] = way;
          }
        }
      });
    }
    return nextWays;
  }

  return {
    ways: {
      points: packLine(geometries.flat()),
      pointCounts: geometries.map((geometry) => geometry.length),
      startNodes,
      endNodes,
      kinds: WAYS.map(({ kind }) => kind ?? 'street'),
      nameIndices: WAYS.map(({ name }) => names.indexOf(name ?? null)),
      names,
      isBusy: WAYS.map(({ name }) => name === 'South Street'),
      isUsable,
    },
    nextWaysToLine: growTree(
      Object.fromEntries(LOOP_PATH.split(' ').map((point) => [point, 0])),
    ),
    nextWaysToEnd: growTree({ '0,0': 0, '200,0': 100 }),
    endWay: 0,
    shapes: [
      {
        kind: 'park',
        parts: [packLine(buildGridGeometry('250,50 550,50 550,350 250,50'))],
      },
    ],
    labels: [
      { name: 'Mill Pond', category: 'water', ...toGridCoordinate([400, 100]) },
    ],
  };
}
