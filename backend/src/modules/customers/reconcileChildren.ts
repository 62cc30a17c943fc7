import type { Customer } from '@sampan/domain/customers/schema';
import { pickAccessFields } from '@sampan/domain/records/base';
import type { CollectionName, StoredRecord } from '@sampan/domain/records/collections';
import type { QueryFilter } from '@sampan/domain/records/query';
import { updateRecord } from '@sampan/domain/records/writes';

import {
  BATCH_SIZE,
  runInBatches,
  type Database,
  type DocumentReader,
  type Transaction,
} from '../../common/database';
import { getRecord, queryRecords, writeRecords } from '../../common/records';
import { updateSummary } from '../follow-ups/updateSummary';
import { replaceNoticeSubject } from '../notices/noticeSubjects';
import { CHILD_COLLECTIONS, moveChildrenToTrash, restoreChildren } from '../trash/trashedChildren';

/** The customer that `customerId` has become after any merges. */
async function getSurvivor(
  reader: DocumentReader,
  customerId: string,
): Promise<StoredRecord<'customers'> | undefined> {
  const customer = await getRecord(reader, 'customers', customerId);
  return customer?.deleted && customer.mergedIntoId
    ? getSurvivor(reader, customer.mergedIntoId)
    : customer;
}

/** Gives one batch of the children of `customerId`, tombstones included, to `survivor` and its viewers. */
async function updateChildren(
  transaction: Transaction,
  customerId: string,
  survivor: Customer,
): Promise<number> {
  const isMerge = survivor.id !== customerId;
  const filters: QueryFilter[] = [['customerId', '==', customerId]];
  if (!isMerge) filters.push(['accessVersion', '<', survivor.accessVersion]);
  const updateBatch = async (collection: CollectionName, fields: { customerId: string }) => {
    const records = await queryRecords(transaction, collection, { filters, limit: BATCH_SIZE });
    writeRecords(
      transaction,
      records.map(({ id }) => updateRecord(collection, id, fields)),
    );
    return records.length;
  };

  const link = { customerId: survivor.id };
  const counts = await Promise.all([
    ...CHILD_COLLECTIONS.map((collection) =>
      updateBatch(collection, { ...link, ...pickAccessFields(survivor) }),
    ),
    isMerge ? updateBatch('scheduleEntries', link) : 0,
  ]);
  return Math.max(...counts);
}

/**
 * Makes the records that refer to a customer agree with its current state: reassigned, merged,
 * deleted or restored. Each batch selects only what is out of date, so a repeat resumes the job.
 */
export async function reconcileChildren(database: Database, customerId: string): Promise<void> {
  await runInBatches(database, async (transaction) => {
    const survivor = await getSurvivor(transaction, customerId);
    if (!survivor) return 0;
    if (survivor.deleted) return moveChildrenToTrash(transaction, customerId, survivor.id);

    const counts = await Promise.all([
      updateChildren(transaction, customerId, survivor),
      restoreChildren(transaction, customerId, survivor),
    ]);
    return Math.max(...counts);
  });

  const survivor = await getSurvivor(database, customerId);
  if (survivor && survivor.id !== customerId)
    await replaceNoticeSubject(database, customerId, survivor.id);
  if (survivor && !survivor.deleted) await updateSummary(database, survivor.id);
}
