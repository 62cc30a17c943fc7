import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { zhHK } from 'date-fns/locale/zh-HK';

import type { Locale } from '../staff/schema';
import type { CalendarDate } from './hongKongTime';
import { toLocalDate } from './localDate';

const DATE_PATTERNS = {
  full: { en: 'd MMM yyyy', 'zh-Hant': 'yyyy年M月d日' },
  withWeekday: { en: 'EEE d MMM yyyy', 'zh-Hant': 'yyyy年M月d日（EEEEE）' },
  weekdayAndDay: { en: 'EEE d MMM', 'zh-Hant': 'M月d日（EEEEE）' },
  dayAndMonth: { en: 'd MMM', 'zh-Hant': 'M月d日' },
  monthAndYear: { en: 'MMMM yyyy', 'zh-Hant': 'yyyy年M月' },
  weekday: { en: 'EEE', 'zh-Hant': 'EEEEE' },
  day: { en: 'd', 'zh-Hant': 'd' },
};

export type DateStyle = keyof typeof DATE_PATTERNS;

export function formatCalendarDate(date: CalendarDate, locale: Locale, style: DateStyle): string {
  return format(toLocalDate(date), DATE_PATTERNS[style][locale], {
    locale: locale === 'en' ? enGB : zhHK,
  });
}
