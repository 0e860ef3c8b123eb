import type { Units } from 'types/domain';
import type { WalkTotals } from 'types/library';
import { shiftPeriod, type Period } from 'utils/calendar';
import { KM_PER_UNIT } from 'utils/format';

export const MAX_WEEKLY_GOAL_KM = 1000;
/** Half of the last digit of a displayed distance, in kilometres or miles. */
const DISPLAY_ROUNDING = 0.05;

export interface PeriodTotals {
  walkCount: number;
  distanceKm: number;
  movingSeconds: number;
}

/** Counts a walk in the period in which it started. */
export function sumWalks(
  walks: WalkTotals[],
  { startMs, endMs }: Pick<Period, 'startMs' | 'endMs'>,
): PeriodTotals {
  const totals = { walkCount: 0, distanceKm: 0, movingSeconds: 0 };
  for (const walk of walks) {
    if (walk.startedAtMs < startMs || walk.startedAtMs >= endMs) continue;
    totals.walkCount += 1;
    totals.distanceKm += walk.distanceKm;
    totals.movingSeconds += walk.movingSeconds;
  }
  return totals;
}

/** The least distance that meets `goalKm`: one that is displayed as equal to it. */
export function computeGoalThresholdKm(goalKm: number, units: Units): number {
  const goal = Number((goalKm / KM_PER_UNIT[units]).toFixed(1));
  return (
    Math.max(goal - DISPLAY_ROUNDING, DISPLAY_ROUNDING) * KM_PER_UNIT[units]
  );
}

/** Counts the consecutive weeks of at least `thresholdKm` up to `week`. An unfinished week cannot end the streak. */
export function countStreakWeeks(
  walks: WalkTotals[],
  week: Period,
  { thresholdKm, nowMs }: { thresholdKm: number; nowMs: number },
): number {
  const isMet = (weekOffset: number): boolean =>
    sumWalks(walks, shiftPeriod(week, weekOffset)).distanceKm >= thresholdKm;
  const lastOffset = nowMs < week.endMs && !isMet(0) ? -1 : 0;
  let weekCount = 0;
  while (isMet(lastOffset - weekCount)) weekCount += 1;
  return weekCount;
}

/** Reads kilometres or miles with a decimal point or comma, to one decimal. Returns null if invalid or out of range. */
export function parseGoalKm(text: string, units: Units): number | null {
  const match = /^(\d+)(?:[.,](\d{0,2}))?$/.exec(text.trim());
  if (!match) return null;
  const goal = Math.round(Number(`${match[1]}.${match[2] ?? ''}`) * 10) / 10;
  const goalKm = goal * KM_PER_UNIT[units];
  return goal >= 1 && goalKm <= MAX_WEEKLY_GOAL_KM ? goalKm : null;
}

/** "20" or "12.4". */
export function formatGoalValue(goalKm: number, units: Units): string {
  return String(Number((goalKm / KM_PER_UNIT[units]).toFixed(1)));
}
