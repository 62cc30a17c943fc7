import type { Customer } from '@sampan/domain/customers/schema';
import { pickAccessFields } from '@sampan/domain/records/base';
import {
  isLiveRecord,
  listChildCollections,
  type CollectionName,
} from '@sampan/domain/records/collections';
import { updateRecord } from '@sampan/domain/records/writes';

import { BATCH_SIZE, type Transaction } from '../../common/database';
import { getRecord, writeRecords } from '../../common/records';
import { getTrashEntry, getTrashPath } from './trashEntry';

export const CHILD_COLLECTIONS = listChildCollections('customers');
/** A trash entry has one subcollection for each. Schedule entries stay, so only their ids go there. */
export const TRASHED_COLLECTIONS: CollectionName[] = [...CHILD_COLLECTIONS, 'scheduleEntries'];

export function getTrashedCollectionPath(customerId: string, collection: CollectionName): string {
  return `${getTrashPath(customerId)}/${collection}`;
}

async function getLargestBatch(processBatch: (collection: CollectionName) => Promise<number>) {
  return Math.max(...(await Promise.all(TRASHED_COLLECTIONS.map(processBatch))));
}

/** Removes and returns one batch of a trash subcollection. */
async function takeTrashedDocuments(
  transaction: Transaction,
  customerId: string,
  collection: CollectionName,
) {
  const path = getTrashedCollectionPath(customerId, collection);
  const documents = await transaction.queryDocuments({ collection: path, limit: BATCH_SIZE });
  for (const { id } of documents) transaction.deleteDocument(`${path}/${String(id)}`);
  return documents;
}

/** Moves one batch of the records of `customerId` into the trash entry of `survivorId`. */
export async function moveChildrenToTrash(
  transaction: Transaction,
  customerId: string,
  survivorId: string,
): Promise<number> {
  const isPurged = (await getTrashEntry(transaction, survivorId)) === undefined;

  return getLargestBatch(async (collection) => {
    const isLink = collection === 'scheduleEntries';
    const documents = await transaction.queryDocuments({
      collection,
      filters: [['customerId', '==', customerId]],
      limit: BATCH_SIZE,
    });
    for (const { id } of documents) {
      if (isLink)
        writeRecords(transaction, [updateRecord(collection, String(id), { customerId: null })]);
      else transaction.deleteDocument(`${collection}/${String(id)}`);
    }
    // A customer that was merged before its restore had finished still has records in its own trash.
    if (customerId !== survivorId) {
      documents.push(...(await takeTrashedDocuments(transaction, customerId, collection)));
    }

    for (const { id, ...data } of isPurged ? [] : documents) {
      const path = `${getTrashedCollectionPath(survivorId, collection)}/${String(id)}`;
      transaction.writeDocument({ operation: 'set', path, data: isLink ? {} : data });
    }
    return documents.length;
  });
}

async function restoreLink(transaction: Transaction, entryId: string, customerId: string) {
  const entry = await getRecord(transaction, 'scheduleEntries', entryId);
  if (!isLiveRecord(entry) || entry.customerId !== null) return;
  writeRecords(transaction, [updateRecord('scheduleEntries', entryId, { customerId })]);
}

/** Moves one batch of the trashed records of `customerId` back, under `survivor`. */
export function restoreChildren(
  transaction: Transaction,
  customerId: string,
  survivor: Customer,
): Promise<number> {
  return getLargestBatch(async (collection) => {
    const documents = await takeTrashedDocuments(transaction, customerId, collection);
    for (const data of documents) {
      const id = String(data.id);
      if (collection === 'scheduleEntries') {
        await restoreLink(transaction, id, survivor.id);
        continue;
      }
      const revision = Number(data.revision) + 1;
      const fields = { ...data, ...pickAccessFields(survivor), customerId: survivor.id, revision };
      writeRecords(transaction, [{ operation: 'set', collection, id, fields }]);
    }
    return documents.length;
  });
}
