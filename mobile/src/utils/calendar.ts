import dayjs from 'dayjs';

import { i18n } from 'i18n';

const DAYS_PER_WEEK = 7;

export type PeriodUnit = 'week' | 'month' | 'year';

/** From local midnight to local midnight; `endMs` is exclusive. */
export interface Period {
  unit: PeriodUnit;
  startMs: number;
  endMs: number;
}

interface MonthSection<Item> {
  key: string;
  title: string;
  data: Item[];
}

/** Returns the period `count` units after `period`. */
export function shiftPeriod(
  { unit, startMs }: Pick<Period, 'unit' | 'startMs'>,
  count: number,
): Period {
  // Where daylight saving skips midnight, a day starts at 01:00, and `add` would keep that hour.
  const getStartMs = (offset: number): number =>
    dayjs(startMs).add(offset, unit).startOf('day').valueOf();
  return { unit, startMs: getStartMs(count), endMs: getStartMs(count + 1) };
}

/** The period that contains `timeMs`. A `firstWeekday` of 0 is Sunday. */
export function getPeriod(
  unit: PeriodUnit,
  timeMs: number,
  firstWeekday: number,
): Period {
  const day = dayjs(timeMs);
  const dayIndex = (day.day() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const start =
    unit === 'week' ? day.subtract(dayIndex, 'day') : day.startOf(unit);
  return shiftPeriod({ unit, startMs: start.valueOf() }, 0);
}

/** "23 Nov", "23 Nov 2025", "Nov 2026" or "2026". */
export function formatPeriodStart(
  { unit, startMs }: Period,
  nowMs: number,
): string {
  const start = dayjs(startMs);
  const dayFormat = start.isSame(nowMs, 'year') ? 'D MMM' : 'D MMM YYYY';
  return start.format(
    { week: dayFormat, month: 'MMM YYYY', year: 'YYYY' }[unit],
  );
}

/** "This week", "Last month", "Week of 23 Nov", "Nov 2026" or "2025". */
export function formatPeriod(period: Period, nowMs: number): string {
  const { unit } = period;
  if (nowMs < period.endMs) return i18n.t(`progress.current.${unit}`);
  if (nowMs < shiftPeriod(period, 1).endMs)
    return i18n.t(`progress.previous.${unit}`);
  const date = formatPeriodStart(period, nowMs);
  return unit === 'week' ? i18n.t('progress.weekOf', { date }) : date;
}

function countDaysSince(timeMs: number, nowMs: number): number {
  const startOfDay = dayjs(timeMs).startOf('day');
  return Math.round(dayjs(nowMs).startOf('day').diff(startOfDay, 'day', true));
}

/** "Today", "Yesterday", "Friday" or "2 Jan". */
export function formatWalkDay(timeMs: number, nowMs: number): string {
  const dayCount = countDaysSince(timeMs, nowMs);
  if (dayCount === 0) return i18n.t('recordings.today');
  if (dayCount === 1) return i18n.t('recordings.yesterday');
  const isRecent = dayCount > 0 && dayCount < DAYS_PER_WEEK;
  return dayjs(timeMs).format(isRecent ? 'dddd' : 'D MMM');
}

/** `items` must be ordered by time. */
export function groupByMonth<Item extends { timeMs: number }>(
  items: Item[],
): MonthSection<Item>[] {
  const sections: MonthSection<Item>[] = [];
  for (const item of items) {
    const title = dayjs(item.timeMs).format('MMMM YYYY');
    if (sections.at(-1)?.title !== title) {
      sections.push({ key: title, title, data: [] });
    }
    sections[sections.length - 1].data.push(item);
  }
  return sections;
}

/** "Walked today", "Walked on Friday", "Walked 2 January" or "Not walked yet". */
export function formatLastWalked(
  lastWalkedAtMs: number | null,
  nowMs: number,
): string {
  if (lastWalkedAtMs === null) return i18n.t('favourites.notWalked');
  const day = dayjs(lastWalkedAtMs).startOf('day');
  const dayCount = countDaysSince(lastWalkedAtMs, nowMs);
  if (dayCount <= 0) return i18n.t('favourites.walkedToday');
  if (dayCount === 1) return i18n.t('favourites.walkedYesterday');
  if (dayCount < DAYS_PER_WEEK) {
    return i18n.t('favourites.walkedOnWeekday', {
      weekday: day.format('dddd'),
    });
  }
  const isWithinYear = day.add(1, 'year').isAfter(nowMs);
  return i18n.t('favourites.walkedOnDate', {
    date: day.format(isWithinYear ? 'D MMMM' : 'D MMM YYYY'),
  });
}
