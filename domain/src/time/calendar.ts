import { addMonths } from 'date-fns/addMonths';
import { isWeekend } from 'date-fns/isWeekend';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import { addCalendarDays, type CalendarDate } from './hongKongTime';
import { fromLocalDate, toLocalDate } from './localDate';

export const DAYS_PER_WEEK = 7;

/** Weeks start on Monday. */
export function getStartOfWeek(date: CalendarDate): CalendarDate {
  return fromLocalDate(startOfISOWeek(toLocalDate(date)));
}

export function listWeekDates(date: CalendarDate): CalendarDate[] {
  const monday = getStartOfWeek(date);
  return Array.from({ length: DAYS_PER_WEEK }, (_, offset) => addCalendarDays(monday, offset));
}

/** A day that the target month lacks becomes that month's last day. */
export function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return fromLocalDate(addMonths(toLocalDate(date), monthCount));
}

export function isWeekday(date: CalendarDate): boolean {
  return !isWeekend(toLocalDate(date));
}

/** `date` itself on Monday to Friday, otherwise the following Monday. */
export function moveToWeekday(date: CalendarDate): CalendarDate {
  return isWeekday(date) ? date : moveToWeekday(addCalendarDays(date, 1));
}
