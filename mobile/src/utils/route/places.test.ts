import type { Waypoint } from 'types/domain';
import { formatPlaceKind, listPlaces } from './places';

function buildWaypoint(overrides: Partial<Waypoint>): Waypoint {
  return { name: 'Place', category: 'neutral', lat: 60, lon: 25, ...overrides };
}

it('numbers places, stops and the end, but no other neutral waypoint', () => {
  const places = listPlaces({
    waypoints: [
      buildWaypoint({}),
      buildWaypoint({ isRequired: true }),
      buildWaypoint({ category: 'water', kind: 'pond' }),
      buildWaypoint({ isRequired: true }),
    ],
    end: { lat: 60, lon: 25 },
  });

  expect(places.map((place) => [place.number, formatPlaceKind(place)])).toEqual(
    [
      [1, 'Your stop'],
      [2, 'Pond'],
      [3, 'Your finish'],
    ],
  );
});
