import * as z from 'zod';

import type { CalendarDate } from './hongKongTime';

/** Both end days are included. A null end is unbounded. */
export const dateRangeSchema = z.object({
  from: z.iso.date().nullable(),
  to: z.iso.date().nullable(),
});

export type DateRange = z.infer<typeof dateRangeSchema>;

export const UNBOUNDED_DATE_RANGE: DateRange = { from: null, to: null };

export function isInDateRange(date: CalendarDate, { from, to }: DateRange): boolean {
  return (from === null || date >= from) && (to === null || date <= to);
}
