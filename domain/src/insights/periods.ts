import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfQuarter } from 'date-fns/startOfQuarter';

import { addCalendarMonths, DAYS_PER_WEEK, getStartOfWeek } from '../time/calendar';
import { addCalendarDays, type CalendarDate } from '../time/hongKongTime';
import { fromLocalDate, toLocalDate } from '../time/localDate';

export const PERIOD_UNITS = ['week', 'month', 'quarter'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

/** Both end days are included. */
export interface Period {
  from: CalendarDate;
  to: CalendarDate;
}

/** The week, month or quarter that contains `date`. */
export function getPeriod(unit: PeriodUnit, date: CalendarDate): Period {
  if (unit === 'week') {
    const from = getStartOfWeek(date);
    return { from, to: addCalendarDays(from, DAYS_PER_WEEK - 1) };
  }
  const [getStart, monthCount] = unit === 'month' ? [startOfMonth, 1] : [startOfQuarter, 3];
  const from = fromLocalDate(getStart(toLocalDate(date)));
  return { from, to: addCalendarDays(addCalendarMonths(from, monthCount), -1) };
}

/** The first and last weeks are cut to `period`, so that the weeks add up to it. */
export function splitIntoWeeks(period: Period): Period[] {
  const weeks: Period[] = [];
  for (let from = period.from; from <= period.to;) {
    const sunday = getPeriod('week', from).to;
    weeks.push({ from, to: sunday < period.to ? sunday : period.to });
    from = addCalendarDays(sunday, 1);
  }
  return weeks;
}
