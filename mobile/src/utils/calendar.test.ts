import {
  formatLastWalked,
  getWeekPeriod,
  groupByMonth,
  sumDistanceByDay,
} from './calendar';

/** `localTime` has no offset, so that the tests hold in every time zone. */
function parseLocalMs(localTime: string): number {
  return new Date(localTime).getTime();
}

it.each(['2026-03-23T00:00', '2026-03-29T23:59'])(
  'puts %s in the week from Monday 23 March',
  (time) => {
    expect(getWeekPeriod(parseLocalMs(time))).toEqual({
      startMs: parseLocalMs('2026-03-23T00:00'),
      endMs: parseLocalMs('2026-03-30T00:00'),
    });
  },
);

it('sums the walks of each day', () => {
  const walks = [
    '2026-03-23T08:00',
    '2026-03-23T23:30',
    '2026-03-29T10:00',
  ].map((time) => ({
    startedAtMs: parseLocalMs(time),
    distanceKm: 2,
    movingSeconds: 1500,
  }));
  const days = sumDistanceByDay(walks, getWeekPeriod(walks[0].startedAtMs));
  expect(days.map((day) => day.distanceKm)).toEqual([4, 0, 0, 0, 0, 0, 2]);
});

it('keeps the same month of different years apart', () => {
  const items = [
    '2026-03-20T10:00',
    '2026-03-01T00:00',
    '2025-03-31T23:00',
  ].map((time) => ({ timeMs: parseLocalMs(time) }));
  expect(
    groupByMonth(items).map(({ title, data }) => [title, data.length]),
  ).toEqual([
    ['March 2026', 2],
    ['March 2025', 1],
  ]);
});

it.each([
  [null, 'Not walked yet'],
  ['2026-01-11T00:10', 'Walked today'],
  ['2026-01-10T23:50', 'Walked yesterday'],
  ['2026-01-05T12:00', 'Walked on Monday'],
  ['2026-01-04T12:00', 'Walked 4 January'],
  ['2025-12-06T12:00', 'Walked 6 December'],
  ['2025-01-04T12:00', 'Walked 4 Jan 2025'],
])('describes a last walk at %s as "%s"', (time, expected) => {
  const lastWalkedAtMs = time === null ? null : parseLocalMs(time);
  expect(
    formatLastWalked(lastWalkedAtMs, parseLocalMs('2026-01-11T00:20')),
  ).toBe(expected);
});
