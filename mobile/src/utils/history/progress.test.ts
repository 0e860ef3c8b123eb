import { getPeriod, shiftPeriod } from 'utils/calendar';
import {
  computeGoalThresholdKm,
  countStreakWeeks,
  parseGoalKm,
} from './progress';

const NOW_MS = new Date('2026-04-08T12:00').getTime();
const THIS_WEEK = getPeriod('week', NOW_MS, 1);

/** The last distance is this week's. Each walk starts in the first millisecond of its week. */
function countStreak(distancesKm: number[], week = THIS_WEEK) {
  const walks = distancesKm.map((distanceKm, index) => ({
    startedAtMs: shiftPeriod(THIS_WEEK, index + 1 - distancesKm.length).startMs,
    distanceKm,
    movingSeconds: 0,
  }));
  return countStreakWeeks(walks, week, { thresholdKm: 10, nowMs: NOW_MS });
}

it('counts the weeks since the last one below the goal', () => {
  expect(countStreak([12, 9, 10, 11, 10])).toBe(3);
});

it('keeps the streak while this week is below the goal', () => {
  expect(countStreak([10, 11, 2])).toBe(2);
});

it('has no streak in a finished week below the goal', () => {
  expect(countStreak([10, 2, 10], shiftPeriod(THIS_WEEK, -1))).toBe(0);
});

it('meets a goal with a distance that is displayed as equal to it', () => {
  expect(computeGoalThresholdKm(20, 'km')).toBeCloseTo(19.95);
});

it.each([
  ['20', 'km', 20],
  [' 12,5 ', 'km', 12.5],
  ['10', 'mi', 16.09344],
  ['', 'km', null],
  ['0', 'km', null],
  ['-5', 'km', null],
  ['1,000', 'km', null],
  ['700', 'mi', null],
] as const)('parses the goal "%s" in %s as %s km', (text, units, expected) => {
  expect(parseGoalKm(text, units)).toBe(expected);
});
