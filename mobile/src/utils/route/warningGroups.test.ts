import { buildDescribedRoute } from 'test/describedRoute';
import type { Route } from 'types/domain';
import { groupWarnings } from './warningGroups';

function groupAt(localTime: string, overrides?: Partial<Route>) {
  const departureMs = Date.parse(`2026-01-12T${localTime}+02:00`);
  const route = buildDescribedRoute(overrides);
  return groupWarnings(route, { departureMs, speedKmh: 4.8 }, 'km');
}

it('lists the most serious warning first', () => {
  expect(groupAt('20:00').map(({ text }) => text)).toEqual([
    '1.0 km is unlit, and it is dark now',
    'Kappeli is closed when you get there',
    'Steps or a stile in one place',
  ]);
});

it('says when only the finish is after dark', () => {
  expect(groupAt('16:25')[0].text).toBe(
    '1.0 km is unlit, and you finish after dark',
  );
});

it('sums the stretches of one type into one line', () => {
  const [group] = groupAt('12:00', {
    warnings: [
      { type: 'steep', startIndex: 0, endIndex: 1, distanceM: 100 },
      { type: 'steep', startIndex: 2, endIndex: 3, distanceM: 50 },
    ],
  });

  expect(group.text).toBe('150 m is steep');
  expect(group.stretches).toHaveLength(2);
});
