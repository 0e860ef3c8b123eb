import {
  formatLastWalked,
  formatPeriod,
  getPeriod,
  groupByMonth,
  shiftPeriod,
} from './calendar';

/** `localTime` has no offset, so that the tests hold in every time zone. */
function parseLocalMs(localTime: string): number {
  return new Date(localTime).getTime();
}

it.each(['2026-03-23T00:00', '2026-03-29T23:59'])(
  'puts %s in the week from Monday 23 March',
  (time) => {
    expect(getPeriod('week', parseLocalMs(time), 1)).toEqual({
      unit: 'week',
      startMs: parseLocalMs('2026-03-23T00:00'),
      endMs: parseLocalMs('2026-03-30T00:00'),
    });
  },
);

it.each([
  [0, '2026-03-22T00:00'],
  [6, '2026-03-21T00:00'],
])('starts the week on weekday %d', (firstWeekday, expectedStart) => {
  expect(
    getPeriod('week', parseLocalMs('2026-03-25T12:00'), firstWeekday).startMs,
  ).toBe(parseLocalMs(expectedStart));
});

it('keeps a year of weeks on local midnights across daylight saving changes', () => {
  const week = getPeriod('week', parseLocalMs('2026-09-06T12:00'), 0);
  const offsets = Array.from({ length: 53 }, (_, index) => -index);
  expect(offsets.map((offset) => shiftPeriod(week, offset).startMs)).toEqual(
    offsets.map((offset) => new Date(2026, 8, 6 + 7 * offset).getTime()),
  );
});

it.each([
  ['week', 0, 'This week'],
  ['week', -2, 'Week of 16 Mar'],
  ['month', -1, 'Last month'],
  ['month', -4, 'Nov 2025'],
  ['year', -2, '2024'],
] as const)('names the %s at offset %d "%s"', (unit, offset, expected) => {
  const nowMs = parseLocalMs('2026-03-31T12:00');
  expect(
    formatPeriod(shiftPeriod(getPeriod(unit, nowMs, 1), offset), nowMs),
  ).toBe(expected);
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
