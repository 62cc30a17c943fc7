import { summarizeFollowUps } from '@sampan/domain/follow-ups/summary';
import { COLLECTIONS } from '@sampan/domain/records/collections';
import { DAY_MS } from '@sampan/domain/time/durations';
import { onTestFinished } from 'vitest';

import {
  buildCustomer,
  buildFollowUp,
  buildScheduleEntry,
  buildServiceRecord,
} from '../../../dev/sample/recordBuilders';
import { getAccount } from '../../../dev/testAccounts';
import type { TestServer } from './TestServer';

export const [manager, amy, ben, carmen] = ['manager', 'amy', 'ben', 'carmen'].map(getAccount);

export const TINY_FOLLOW_UP_COUNT = 3;

/** Inserts a customer with the follow-ups `${id}-1`, `${id}-2`, …, which are that many days old. */
export async function insertCustomer(
  server: TestServer,
  { id, followUpCount = 0, note = '', ...fields },
) {
  const customer = buildCustomer({ id, name: id, ownerId: amy.id, ...fields });
  const followUps = Array.from({ length: followUpCount }, (_, index) =>
    buildFollowUp(customer, {
      id: `${id}-${index + 1}`,
      occurredAt: Date.now() - (index + 1) * DAY_MS,
      note,
    }),
  );
  Object.assign(customer, summarizeFollowUps(followUps));
  await server.insertRecords({ customers: [customer], followUps });
  return customer;
}

/** Inserts `${customer.id}-service`, and `${customer.id}-entry` for tomorrow. */
export async function insertServiceAndEntry(server: TestServer, customer, participantIds = []) {
  const entry = buildScheduleEntry({
    id: `${customer.id}-entry`,
    title: 'Meeting',
    start: Date.now() + DAY_MS,
    customerId: customer.id,
    ownerId: customer.ownerId,
    participantIds,
  });
  await server.insertRecords({
    serviceRecords: [buildServiceRecord(customer, { id: `${customer.id}-service` })],
    scheduleEntries: [entry],
  });
}

/** Until the current test ends, replicas hold three follow-ups and one past day of entries. */
export function shrinkReplicaWindows(): void {
  const { followUps, scheduleEntries } = COLLECTIONS;
  Object.assign(COLLECTIONS, {
    followUps: { ...followUps, window: { ...followUps.window, recordCount: TINY_FOLLOW_UP_COUNT } },
    scheduleEntries: { ...scheduleEntries, window: { ...scheduleEntries.window, dayCount: 1 } },
  });
  onTestFinished(() => void Object.assign(COLLECTIONS, { followUps, scheduleEntries }));
}
