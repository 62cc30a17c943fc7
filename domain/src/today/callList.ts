import { LEVELS, type Customer } from '../customers/schema';
import type { ScheduleEntry } from '../schedule/schema';
import { DAY_MS } from '../time/durations';
import { getStartOfDay, type CalendarDate } from '../time/hongKongTime';
import { CALL_REASONS, getCallReason, getLastContactTime, type CallReason } from './callReason';
import type { ColdAfterDays } from './firmSettings';

export const DAILY_DIGEST_TIME = '09:00';
const UNLOGGED_MEETING_LIFETIME_MS = 7 * DAY_MS;

export interface Call {
  customer: Customer;
  reason: CallReason;
  /** The next action's date, or the last contact for a customer who is going cold. */
  waitingSince: number;
}

/** The staff whose call list covers `customer`: its owner, and whoever set its next action. */
export function listCallerIds({ ownerId, nextActionBy }: Customer): string[] {
  return nextActionBy === null || nextActionBy === ownerId ? [ownerId] : [ownerId, nextActionBy];
}

function compareCalls(first: Call, second: Call): number {
  return (
    CALL_REASONS.indexOf(first.reason) - CALL_REASONS.indexOf(second.reason) ||
    LEVELS.indexOf(first.customer.level) - LEVELS.indexOf(second.customer.level) ||
    first.waitingSince - second.waitingSince ||
    getLastContactTime(first.customer) - getLastContactTime(second.customer) ||
    (first.customer.id < second.customer.id ? -1 : 1)
  );
}

/** Which of `customers` to call on `today`: by urgency, then level, then longest wait. */
export function buildCallList(
  customers: Iterable<Customer>,
  today: CalendarDate,
  coldAfterDays: ColdAfterDays,
): Call[] {
  const startOfToday = getStartOfDay(today);
  const calls: Call[] = [];
  for (const customer of customers) {
    const reason = getCallReason(customer, startOfToday, coldAfterDays);
    const waitingSince = customer.nextActionAt ?? getLastContactTime(customer);
    if (reason) calls.push({ customer, reason, waitingSince });
  }
  return calls.sort(compareCalls);
}

/** True for a meeting that ended in the last week with no follow-up logged since its start. */
export function isUnloggedMeeting(entry: ScheduleEntry, customer: Customer, now: number): boolean {
  const hasEndedRecently = entry.end <= now && entry.end > now - UNLOGGED_MEETING_LIFETIME_MS;
  return hasEndedRecently && (customer.lastFollowUpAt ?? 0) < entry.start;
}
