import type { Locale } from '@sampan/domain/staff/schema';
import { MINUTE_MS } from '@sampan/domain/time/durations';
import {
  HONG_KONG_OFFSET_MS,
  toCalendarDate,
  toClockTime,
  type CalendarDate,
} from '@sampan/domain/time/hongKongTime';
import { toLocalDate } from '@sampan/domain/time/localDate';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { zhHK } from 'date-fns/locale/zh-HK';

import { useLocale } from './i18n';

const DATE_PATTERNS = {
  full: { en: 'd MMM yyyy', 'zh-Hant': 'yyyy年M月d日' },
  withWeekday: { en: 'EEE d MMM yyyy', 'zh-Hant': 'yyyy年M月d日（EEEEE）' },
  dayAndMonth: { en: 'd MMM', 'zh-Hant': 'M月d日' },
  monthAndYear: { en: 'MMMM yyyy', 'zh-Hant': 'yyyy年M月' },
  month: { en: 'MMM', 'zh-Hant': 'M月' },
  weekday: { en: 'EEE', 'zh-Hant': 'EEEEE' },
  day: { en: 'd', 'zh-Hant': 'd' },
};

export function isDeviceOnHongKongTime(): boolean {
  return -new Date().getTimezoneOffset() * MINUTE_MS === HONG_KONG_OFFSET_MS;
}

function createDateFormatter(locale: Locale) {
  const options = { locale: locale === 'en' ? enGB : zhHK };

  /** `value` is a calendar date, or an instant whose Hong Kong date is shown. */
  const formatDate = (value: CalendarDate | number, style: keyof typeof DATE_PATTERNS = 'full') => {
    const date = typeof value === 'number' ? toCalendarDate(value) : value;
    return format(toLocalDate(date), DATE_PATTERNS[style][locale], options);
  };
  const formatTime = (instant: number) =>
    isDeviceOnHongKongTime() ? toClockTime(instant) : `${toClockTime(instant)} HKT`;
  const formatDateTime = (instant: number) => `${formatDate(instant)} ${formatTime(instant)}`;

  return { formatDate, formatTime, formatDateTime };
}

export type DateFormatter = ReturnType<typeof createDateFormatter>;

const FORMATTERS = { en: createDateFormatter('en'), 'zh-Hant': createDateFormatter('zh-Hant') };

export function useDateFormatter(): DateFormatter {
  return FORMATTERS[useLocale()];
}
