import { DAY_MS, HOUR_MS } from './durations';

/** `YYYY-MM-DD`. Compares and sorts as a string. */
export type CalendarDate = string;
/** `HH:mm`, 24-hour. */
export type ClockTime = string;

export const HONG_KONG_TIME_ZONE = 'Asia/Hong_Kong';
// Hong Kong has no daylight saving, so a fixed offset replaces the Intl polyfills Hermes needs.
export const HONG_KONG_OFFSET_MS = 8 * HOUR_MS;

function toHongKongIsoString(instant: number): string {
  return new Date(instant + HONG_KONG_OFFSET_MS).toISOString();
}

export function toCalendarDate(instant: number): CalendarDate {
  return toHongKongIsoString(instant).slice(0, 10);
}

export function toClockTime(instant: number): ClockTime {
  return toHongKongIsoString(instant).slice(11, 16);
}

export function toInstant(date: CalendarDate, time: ClockTime): number {
  return Date.parse(`${date}T${time}:00Z`) - HONG_KONG_OFFSET_MS;
}

export function getStartOfDay(date: CalendarDate): number {
  return toInstant(date, '00:00');
}

/** The last millisecond of `date`. */
export function getEndOfDay(date: CalendarDate): number {
  return getStartOfDay(date) + DAY_MS - 1;
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(getStartOfDay(date) + dayCount * DAY_MS);
}

export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return (getStartOfDay(to) - getStartOfDay(from)) / DAY_MS;
}
