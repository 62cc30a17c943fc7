import { listChildCollections, type CollectionName } from '@sampan/domain/records/collections';
import { getRecordPath, updateAccess } from '@sampan/domain/records/writes';

import { BATCH_SIZE, runInBatches, type Database, type Transaction } from '../../common/database';
import { getRecord, queryRecords, writeRecords } from '../../common/records';

async function reconcileBatch(
  transaction: Transaction,
  customerId: string,
  collection: CollectionName,
): Promise<number> {
  const customer = await getRecord(transaction, 'customers', customerId);
  if (customer?.accessVersion === undefined) return 0;

  const staleChildren = await queryRecords(transaction, collection, {
    filters: [
      ['customerId', '==', customerId],
      ['accessVersion', '<', customer.accessVersion],
    ],
    limit: BATCH_SIZE,
  });
  for (const { id } of staleChildren) {
    if (customer.deleted) transaction.deleteDocument(getRecordPath({ collection, id }));
    else writeRecords(transaction, [updateAccess({ collection, id }, customer)]);
  }
  return staleChildren.length;
}

/**
 * Gives a customer's children, tombstones included, its current viewers, or removes them when it
 * is deleted. Each batch selects by `accessVersion`, so the job resumes wherever it was interrupted.
 */
export async function reconcileChildren(database: Database, customerId: string): Promise<void> {
  for (const collection of listChildCollections('customers')) {
    await runInBatches(database, (transaction) =>
      reconcileBatch(transaction, customerId, collection),
    );
  }
}
