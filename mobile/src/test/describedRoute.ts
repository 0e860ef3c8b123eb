import type { Route, Schedule, Section } from 'types/domain';
import { buildRoute } from './factories';

/** The same hours on each day of the year, in Helsinki's time zone. */
export function buildDailySchedule(
  fromHour: number,
  untilHour: number,
): Schedule {
  const openMinutes = Array.from({ length: 7 }, (_, day): [number, number] => [
    (day * 24 + fromHour) * 60,
    (day * 24 + untilHour) * 60,
  ]);
  return {
    text: `${fromHour}:00-${untilHour}:00`,
    timeZone: 'Europe/Helsinki',
    seasons: [{ firstDay: '01-01', openMinutes }],
  };
}

/** One 500 m side of the square that `buildRoute` returns. */
function buildSection(
  startIndex: number,
  overrides: Partial<Section> = {},
): Section {
  return {
    startIndex,
    endIndex: startIndex + 1,
    distanceM: 500,
    wayKind: 'path',
    surface: 'paved',
    traffic: 'none',
    isLit: true,
    ...overrides,
  };
}

/** A 2 km square with steps on its first side, and no lighting on its second and third. */
export function buildDescribedRoute(overrides: Partial<Route> = {}): Route {
  return buildRoute({
    categories: ['park', 'cafe'],
    waypoints: [
      {
        name: 'Esplanadi',
        category: 'park',
        kind: 'garden',
        lat: 60.0045,
        lon: 25,
        offsetM: 500,
      },
      {
        name: 'Kappeli',
        category: 'cafe',
        kind: 'cafe',
        lat: 60,
        lon: 25.009,
        offsetM: 1500,
        schedule: buildDailySchedule(9, 18),
      },
    ],
    sections: [
      buildSection(0, { traffic: 'busy' }),
      buildSection(1, { isLit: false }),
      buildSection(2, { isLit: false, surface: 'gravel' }),
      buildSection(3, { traffic: 'quiet' }),
    ],
    warnings: [{ type: 'steps', startIndex: 0, endIndex: 1, distanceM: 500 }],
    highlights: [
      {
        type: 'toilets',
        kind: 'toilets',
        name: null,
        lat: 60.0045,
        lon: 25,
        pointIndex: 1,
        offsetM: 500,
      },
    ],
    ascentM: 20,
    descentM: 19,
    maxGradePercent: 4,
    elevationProfile: [
      [0, 10],
      [500, 30],
      [2000, 11],
    ],
    ...overrides,
  });
}
