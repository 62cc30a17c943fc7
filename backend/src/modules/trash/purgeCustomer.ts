import { RequestRejectedError } from '@sampan/domain/api/callable';
import { isLiveRecord } from '@sampan/domain/records/collections';
import { updateRecord } from '@sampan/domain/records/writes';

import { deleteDocuments, type Database } from '../../common/database';
import type { BackendContext } from '../../common/module';
import { getRecord, writeRecords } from '../../common/records';
import { reconcileChildren } from '../customers/reconcileChildren';
import { removeNoticesAbout } from '../notices/noticeSubjects';
import { getTrashedCollectionPath, TRASHED_COLLECTIONS } from './trashedChildren';
import { getTrashEntry, getTrashPath, queryTrashEntries } from './trashEntry';

async function clearLinkedEntries(database: Database, customerId: string): Promise<void> {
  const links = await database.queryDocuments({
    collection: getTrashedCollectionPath(customerId, 'scheduleEntries'),
  });
  for (const entryId of links.map(({ id }) => String(id))) {
    await database.runTransaction(async (transaction) => {
      const entry = await getRecord(transaction, 'scheduleEntries', entryId);
      // An entry that has since been linked to another customer is no longer about this one.
      if (!isLiveRecord(entry) || entry.customerId !== null) return;
      writeRecords(transaction, [
        updateRecord('scheduleEntries', entryId, { title: '', location: null }),
      ]);
    });
    await removeNoticesAbout(database, entryId);
  }
}

/** The trash entry is removed last, so the scheduled job finishes an interrupted purge. */
async function purgeCustomer(
  database: Database,
  customerId: string,
  isErasure: boolean,
): Promise<void> {
  await reconcileChildren(database, customerId);
  if (isErasure) await clearLinkedEntries(database, customerId);
  await removeNoticesAbout(database, customerId);
  for (const collection of TRASHED_COLLECTIONS) {
    await deleteDocuments(database, {
      collection: getTrashedCollectionPath(customerId, collection),
    });
  }
  await database.runTransaction(async (transaction) =>
    transaction.deleteDocument(getTrashPath(customerId)),
  );
}

export async function eraseCustomer(
  { database, getCurrentTime }: BackendContext,
  customerId: string,
): Promise<void> {
  await database.runTransaction(async (transaction) => {
    if (!(await getTrashEntry(transaction, customerId))) throw new RequestRejectedError('notFound');
    const data = { isErasure: true, purgeAt: getCurrentTime() };
    transaction.writeDocument({ operation: 'update', path: getTrashPath(customerId), data });
  });
  await purgeCustomer(database, customerId, true);
}

export async function purgeExpiredCustomers({
  database,
  getCurrentTime,
}: BackendContext): Promise<void> {
  const entries = await queryTrashEntries(database, [['purgeAt', '<=', getCurrentTime()]]);
  for (const { customer, isErasure } of entries)
    await purgeCustomer(database, customer.id, isErasure);
}
