import { buildDailySchedule, buildDescribedRoute } from 'test/describedRoute';
import { buildRoute } from 'test/factories';
import type { Route } from 'types/domain';
import { judgeWarnings } from './warnings';

function findWarnings(type: string, route: Route, localTime: string) {
  const departureMs = Date.parse(`2026-01-12T${localTime}+02:00`);
  return judgeWarnings(route, { departureMs, speedKmh: 4.8 }).filter(
    (warning) => warning.type === type,
  );
}

it('keeps a warning that does not depend on the time', () => {
  expect(findWarnings('steps', buildDescribedRoute(), '12:00')).toHaveLength(1);
});

it('joins adjacent unlit sections into one warning after dark', () => {
  expect(findWarnings('unlit', buildDescribedRoute(), '20:00')).toEqual([
    { type: 'unlit', startIndex: 1, endIndex: 3, distanceM: 1000 },
  ]);
});

it('warns of unlit sections if only the finish is after dark', () => {
  expect(findWarnings('unlit', buildDescribedRoute(), '16:25')).toHaveLength(1);
});

it('warns of unlit sections by day if lit streets were always asked for', () => {
  const route = buildDescribedRoute({ options: { lighting: 'always' } });

  expect(findWarnings('unlit', route, '12:00')).toHaveLength(1);
});

it.each(['unlit', 'closing'] as const)(
  'drops a stored %s warning that no longer holds',
  (type) => {
    const route = buildDescribedRoute({
      warnings: [{ type, startIndex: 1, endIndex: 3, distanceM: 1000 }],
    });

    expect(findWarnings(type, route, '12:00')).toEqual([]);
  },
);

it('gives the closing time of a place that closes soon after the walker passes', () => {
  expect(findWarnings('closing', buildDescribedRoute(), '17:20')).toEqual([
    expect.objectContaining({
      name: 'Kappeli',
      startIndex: 3,
      closingTime: '18:00',
    }),
  ]);
});

it('judges a way for the time of arrival, not of departure', () => {
  const route = buildRoute({
    scheduledRanges: [
      {
        startIndex: 2,
        endIndex: 3,
        name: 'Garden',
        schedule: buildDailySchedule(9, 18),
      },
    ],
  });

  expect(findWarnings('closing', route, '08:55')).toEqual([]);
  expect(findWarnings('closing', route, '17:55')).toEqual([
    expect.not.objectContaining({ closingTime: '18:00' }),
  ]);
});

it('has no warnings for a route without a description', () => {
  expect(
    judgeWarnings(buildRoute(), { departureMs: 0, speedKmh: 4.8 }),
  ).toEqual([]);
});
