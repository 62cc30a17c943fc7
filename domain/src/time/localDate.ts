import { lightFormat } from 'date-fns/lightFormat';

import type { CalendarDate } from './hongKongTime';

/**
 * Converts `date` for date-fns, which reads a Date in the device's zone. Noon exists on every day
 * in every zone, whereas midnight can fall in a daylight-saving gap.
 */
export function toLocalDate(date: CalendarDate): Date {
  return new Date(`${date}T12:00:00`);
}

export function fromLocalDate(localDate: Date): CalendarDate {
  return lightFormat(localDate, 'yyyy-MM-dd');
}
