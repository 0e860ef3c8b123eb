import dayjs from 'dayjs';

import { i18n } from 'i18n';
import type { Recording } from 'types/domain';

function getDayPart(
  hour: number,
): 'morning' | 'afternoon' | 'evening' | 'night' {
  if (hour < 5 || hour >= 22) return 'night';
  if (hour < 12) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
}

/** "Sunday morning walk". */
export function formatWalkTitle(startedAt: string | number): string {
  const start = dayjs(startedAt);
  return i18n.t(`walkSummary.titles.${getDayPart(start.hour())}`, {
    weekday: start.format('dddd'),
  });
}

/** "09:12". */
export function formatTimeOfDay(timestamp: string | number): string {
  return dayjs(timestamp).format('HH:mm');
}

/** "10 January · 09:12 to 10:14". */
export function formatWalkPeriod({
  startedAt,
  endedAt,
}: Pick<Recording, 'startedAt' | 'endedAt'>): string {
  return i18n.t('walkSummary.period', {
    date: dayjs(startedAt).format('D MMMM'),
    start: formatTimeOfDay(startedAt),
    end: formatTimeOfDay(endedAt ?? startedAt),
  });
}
