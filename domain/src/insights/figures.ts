import { SOURCES, type Customer, type Source } from '../customers/schema';
import { STAGES } from '../follow-ups/stages';
import type { Table } from '../records/tables';
import { getStartOfDay, type CalendarDate } from '../time/hongKongTime';
import { getCallReason, type CallReason } from '../today/callReason';
import type { ColdAfterDays } from '../today/firmSettings';
import type { Activity } from './api';

// Each figure is a list of its customers, so that the number and the records it opens cannot differ.

export function groupByStage(customers: readonly Customer[]) {
  return STAGES.map((stage) => ({
    stage,
    customers: customers.filter((customer) => customer.stage === stage),
  }));
}

export interface Results {
  /** A customer appears once for each deal. */
  won: Customer[];
  lost: Customer[];
  /** Null when nothing was closed. */
  winRate: number | null;
}

export function getResults(
  closings: Activity['closings'],
  customers: Table<'customers'>,
  source?: Source,
): Results {
  const won: Customer[] = [];
  const lost: Customer[] = [];
  for (const { customerId, isWon } of closings) {
    const customer = customers.get(customerId);
    if (customer && (!source || customer.source === source)) (isWon ? won : lost).push(customer);
  }
  const closedCount = won.length + lost.length;
  return { won, lost, winRate: closedCount === 0 ? null : won.length / closedCount };
}

export function getResultsBySource(closings: Activity['closings'], customers: Table<'customers'>) {
  return SOURCES.map((source) => ({ source, ...getResults(closings, customers, source) })).filter(
    ({ winRate }) => winRate !== null,
  );
}

export function groupCallsByOwner(
  customers: readonly Customer[],
  today: CalendarDate,
  coldAfterDays: ColdAfterDays,
) {
  const startOfToday = getStartOfDay(today);
  const callsByOwnerId = new Map<string, Record<CallReason, Customer[]>>();
  for (const customer of customers) {
    const reason = getCallReason(customer, startOfToday, coldAfterDays);
    if (!reason) continue;
    const calls = callsByOwnerId.get(customer.ownerId) ?? {
      overdue: [],
      dueToday: [],
      goingCold: [],
    };
    calls[reason].push(customer);
    callsByOwnerId.set(customer.ownerId, calls);
  }
  return callsByOwnerId;
}
