import type { Locale } from '@sampan/domain/staff/schema';
import { MINUTE_MS } from '@sampan/domain/time/durations';
import { formatCalendarDate, type DateStyle } from '@sampan/domain/time/formatDate';
import {
  HONG_KONG_OFFSET_MS,
  toCalendarDate,
  toClockTime,
  type CalendarDate,
} from '@sampan/domain/time/hongKongTime';

import { useLocale } from './i18n';

export function isDeviceOnHongKongTime(): boolean {
  return -new Date().getTimezoneOffset() * MINUTE_MS === HONG_KONG_OFFSET_MS;
}

function createDateFormatter(locale: Locale) {
  /** `value` is a calendar date, or an instant whose Hong Kong date is shown. */
  const formatDate = (value: CalendarDate | number, style: DateStyle = 'full') =>
    formatCalendarDate(typeof value === 'number' ? toCalendarDate(value) : value, locale, style);
  const formatTime = (instant: number) =>
    isDeviceOnHongKongTime() ? toClockTime(instant) : `${toClockTime(instant)} HKT`;
  const formatDateTime = (instant: number, style?: DateStyle) =>
    `${formatDate(instant, style)} ${formatTime(instant)}`;

  return { formatDate, formatTime, formatDateTime };
}

const FORMATTERS = { en: createDateFormatter('en'), 'zh-Hant': createDateFormatter('zh-Hant') };

export function useDateFormatter() {
  return FORMATTERS[useLocale()];
}
