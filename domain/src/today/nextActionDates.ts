import type { Level } from '../customers/schema';
import { isFinalStage, type Stage } from '../follow-ups/stages';
import { moveToWeekday } from '../time/calendar';
import { addCalendarDays, type CalendarDate } from '../time/hongKongTime';

const INTERVAL_DAYS_BY_LEVEL: Record<Level, number> = { A: 3, B: 7, C: 14, D: 30 };

const getWeekdayAfter = (today: CalendarDate, dayCount: number) =>
  moveToWeekday(addCalendarDays(today, dayCount));

export function getNextWorkingDay(today: CalendarDate): CalendarDate {
  return getWeekdayAfter(today, 1);
}

/** Null for a closed deal, which needs no further action. */
export function suggestNextActionDate(
  level: Level,
  stage: Stage,
  today: CalendarDate,
): CalendarDate | null {
  return isFinalStage(stage) ? null : getWeekdayAfter(today, INTERVAL_DAYS_BY_LEVEL[level]);
}

/** The next working day and the suggestion for each level, without duplicates. */
export function listNextActionDates(today: CalendarDate): CalendarDate[] {
  const dayCounts = [1, ...Object.values(INTERVAL_DAYS_BY_LEVEL)];
  return [...new Set(dayCounts.map((dayCount) => getWeekdayAfter(today, dayCount)))];
}
