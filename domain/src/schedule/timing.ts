import { HOUR_MS, MINUTE_MS } from '../time/durations';
import { getStartOfDay, toCalendarDate, toInstant } from '../time/hongKongTime';
import type { ScheduleEntry } from './schema';

export const DEFAULT_DURATION_MS = HOUR_MS;
/** Keeps the reminder of a very short entry on screen long enough to be seen. */
const MIN_REMINDER_LIFETIME_MS = 15 * MINUTE_MS;

type Span = Pick<ScheduleEntry, 'start' | 'end'>;

/** An all-day entry spans 00:00 to 23:59 in Hong Kong. */
export function normalizeSpan({ start, end, allDay }: Span & { allDay: boolean }): Span {
  if (!allDay) return { start, end };
  return {
    start: getStartOfDay(toCalendarDate(start)),
    end: toInstant(toCalendarDate(end), '23:59'),
  };
}

export function hasValidSpan(entry: Span & { allDay: boolean }): boolean {
  const { start, end } = normalizeSpan(entry);
  return end >= start;
}

/** Entries that only touch do not overlap. */
export function isOverlapping(first: Span, second: Span): boolean {
  return first.start === second.start || (first.start < second.end && second.start < first.end);
}

/** `to` is inclusive. An entry that ends at midnight does not reach into the next day. */
export function occursBetween({ start, end }: Span, from: number, to: number): boolean {
  return start <= to && (end > from || start >= from);
}

export function getReminderTime(
  entry: Pick<ScheduleEntry, 'start' | 'reminderMinutes'>,
): number | null {
  return entry.reminderMinutes === null ? null : entry.start - entry.reminderMinutes * MINUTE_MS;
}

/** True from the reminder time until the entry is over. */
export function isReminderActive(entry: ScheduleEntry, now: number): boolean {
  const remindAt = getReminderTime(entry);
  const expiresAt = Math.max(entry.end, entry.start + MIN_REMINDER_LIFETIME_MS);
  return remindAt !== null && remindAt <= now && now < expiresAt;
}

/** Changes when the entry is moved, so that the new time is reminded again. */
export function getReminderId({ id, start, reminderMinutes }: ScheduleEntry): string {
  return `reminder_${id}_${start}_${reminderMinutes}`;
}
