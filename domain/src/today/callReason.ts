import type { Customer } from '../customers/schema';
import { isFinalStage } from '../follow-ups/stages';
import { DAY_MS } from '../time/durations';
import type { ColdAfterDays } from './firmSettings';

/** In descending order of urgency. */
export const CALL_REASONS = ['overdue', 'dueToday', 'goingCold'] as const;
export type CallReason = (typeof CALL_REASONS)[number];

/** When the customer was last reached, or its creation time if never. */
export function getLastContactTime(customer: Customer): number {
  const { lastReachedAt, importedContactAt, createdAt } = customer;
  return Math.max(lastReachedAt ?? 0, importedContactAt ?? 0) || createdAt;
}

/** Why `customer` needs a call on the Hong Kong day that begins at `startOfToday`, if it does. */
export function getCallReason(
  customer: Customer,
  startOfToday: number,
  coldAfterDays: ColdAfterDays,
): CallReason | null {
  const startOfTomorrow = startOfToday + DAY_MS;
  if (customer.nextActionAt !== null) {
    if (customer.nextActionAt < startOfToday) return 'overdue';
    return customer.nextActionAt < startOfTomorrow ? 'dueToday' : null;
  }
  if (isFinalStage(customer.stage) || customer.noMarketingAt !== null) return null;
  const coldAt = getLastContactTime(customer) + coldAfterDays[customer.level] * DAY_MS;
  return coldAt < startOfTomorrow ? 'goingCold' : null;
}
