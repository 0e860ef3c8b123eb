import { getCalendars, Weekday } from 'expo-localization';

import type { Locale } from './locale';

export const deviceLocale: Locale = {
  getFirstWeekday: () =>
    (getCalendars()[0].firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
};
