import { findDuskMs, isDark } from './daylight';

const HELSINKI = { lat: 60.17, lon: 24.94 };
const LONGYEARBYEN = { lat: 78.22, lon: 15.63 };
const MINUTE_MS = 60_000;

it.each([
  ['at noon', '2026-01-15T10:00Z', '2026-01-15T11:00Z', false],
  ['in twilight', '2026-01-15T14:00Z', '2026-01-15T14:30Z', false],
  ['that ends after dusk', '2026-01-15T14:00Z', '2026-01-15T15:00Z', true],
  ['that starts before dawn', '2026-01-15T05:30Z', '2026-01-15T07:00Z', true],
  ['across a short night', '2026-06-21T20:30Z', '2026-06-22T00:30Z', true],
])('classifies an interval %s', (_title, start, end, expected) => {
  expect(isDark(HELSINKI, Date.parse(start), Date.parse(end))).toBe(expected);
});

it.each([
  ['midnight in polar day', '2026-06-21T23:00Z', false],
  ['noon in polar night', '2026-12-21T11:00Z', true],
])('classifies %s, which has no dusk', (_title, time, expected) => {
  expect(isDark(LONGYEARBYEN, Date.parse(time))).toBe(expected);
  expect(findDuskMs(LONGYEARBYEN, Date.parse(time))).toBeNull();
});

it('turns dark within a minute of dusk', () => {
  const duskMs = findDuskMs(HELSINKI, Date.parse('2026-01-15T10:00Z'))!;

  expect(isDark(HELSINKI, duskMs - MINUTE_MS)).toBe(false);
  expect(isDark(HELSINKI, duskMs + MINUTE_MS)).toBe(true);
});
