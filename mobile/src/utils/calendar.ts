import dayjs from 'dayjs';

import { i18n } from 'i18n';
import type { WalkTotals } from 'types/library';

const DAYS_PER_WEEK = 7;

interface Period {
  startMs: number;
  endMs: number;
}

interface MonthSection<Item> {
  key: string;
  title: string;
  data: Item[];
}

/** The local Monday-to-Sunday week that contains `timeMs`. */
export function getWeekPeriod(timeMs: number): Period {
  const day = dayjs(timeMs).startOf('day');
  const monday = day.subtract((day.day() + 6) % DAYS_PER_WEEK, 'day');
  return {
    startMs: monday.valueOf(),
    endMs: monday.add(DAYS_PER_WEEK, 'day').valueOf(),
  };
}

/** Counts a walk on the local day that it started. */
export function sumDistanceByDay(
  walks: WalkTotals[],
  week: Period,
): { dayStartMs: number; distanceKm: number }[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => {
    const day = dayjs(week.startMs).add(dayIndex, 'day');
    return {
      dayStartMs: day.valueOf(),
      distanceKm: walks
        .filter((walk) => day.isSame(walk.startedAtMs, 'day'))
        .reduce((sum, walk) => sum + walk.distanceKm, 0),
    };
  });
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
  const dayCount = dayjs(nowMs).startOf('day').diff(day, 'day');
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
