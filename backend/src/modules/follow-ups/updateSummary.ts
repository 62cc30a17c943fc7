import { isSameSummary, summarizeFollowUps } from '@sampan/domain/follow-ups/summary';
import { isLiveRecord } from '@sampan/domain/records/collections';
import type { QueryFilter } from '@sampan/domain/records/query';
import { updateRecord } from '@sampan/domain/records/writes';

import type { Database, DocumentReader } from '../../common/database';
import { getRecord, queryLiveRecords, writeRecords } from '../../common/records';

/** Resolves to at most one follow-up. Tombstones lack `field`, so they never match. */
export function queryLatestFollowUp(
  reader: DocumentReader,
  customerId: string,
  field: 'occurredAt' | 'stageChosenAt',
  ...filters: QueryFilter[]
) {
  return queryLiveRecords(reader, 'followUps', {
    filters: [['customerId', '==', customerId], ...filters],
    orderBy: [[field, 'desc']],
    limit: 1,
  });
}

/** At most three follow-ups determine a summary, however many the customer has. */
async function queryDeterminingFollowUps(reader: DocumentReader, customerId: string) {
  const results = await Promise.all([
    queryLatestFollowUp(reader, customerId, 'occurredAt'),
    queryLatestFollowUp(reader, customerId, 'occurredAt', ['outcome', '==', 'reached']),
    queryLatestFollowUp(reader, customerId, 'stageChosenAt'),
  ]);
  return results.flat();
}

/** Recomputes the customer's derived fields from its current follow-ups. Idempotent. */
export function updateSummary(database: Database, customerId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const customer = await getRecord(transaction, 'customers', customerId);
    if (!isLiveRecord(customer)) return;

    const summary = summarizeFollowUps(await queryDeterminingFollowUps(transaction, customerId));
    if (isSameSummary(customer, summary)) return;
    writeRecords(transaction, [updateRecord('customers', customerId, summary)]);
  });
}
