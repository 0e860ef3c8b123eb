import { buildRoute } from 'test/factories';
import { buildPoints } from 'test/libraryFactories';
import { convertToLatLon } from 'utils/geo';
import { findRouteFacts } from './routeFacts';

const POINTS = buildPoints([
  [0, 0],
  [0, 500],
  [500, 500],
  [500, 0],
]);
const ROUTE = buildRoute({
  geometry: POINTS.map(convertToLatLon),
  actualKm: 1.5,
  ascentM: 38,
  waypoints: [
    { ...POINTS[1], name: 'Pond', category: 'water' },
    { ...POINTS[1], name: 'Corner', category: 'neutral' },
    { ...POINTS[3], name: 'Mill', category: 'historic' },
  ],
});
const HALF_WALK = { points: POINTS.slice(0, 3), distanceKm: 1 };

it('lists only the places that the walk reached', () => {
  expect(findRouteFacts(ROUTE, HALF_WALK).places).toEqual([
    { name: 'Pond', category: 'water' },
  ]);
});

it('gives the climb of a route that was walked whole', () => {
  const walk = { points: POINTS, distanceKm: 1.5 };
  expect(findRouteFacts(ROUTE, walk).ascentM).toBe(38);
});

it('gives no climb for a walk that ended early', () => {
  expect(findRouteFacts(ROUTE, HALF_WALK).ascentM).toBeNull();
});
