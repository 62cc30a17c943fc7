import { RequestRejectedError } from '@sampan/domain/api/callable';
import { getCreationAudit, getUpdateAudit } from '@sampan/domain/edits/definition';
import { ITEM_COLLECTIONS, type CategoryKind } from '@sampan/domain/library/schema';
import {
  deleteRecord,
  setRecord,
  updateRecord,
  type RecordFields,
} from '@sampan/domain/records/writes';

import type { EditScope } from '../../common/module';
import { getRecord, requireLiveRecord, writeRecords } from '../../common/records';
import { assertCategoryExists } from './categories';

type AuditField = 'createdAt' | 'updatedAt' | 'updatedBy';
type ItemFields =
  Omit<RecordFields<'videos'>, AuditField> | Omit<RecordFields<'documents'>, AuditField>;

/** Overwrites an earlier attempt under the same `recordId`, unless that has been deleted. */
export async function createItem(
  { transaction, actor, now }: EditScope,
  kind: CategoryKind,
  recordId: string,
  fields: ItemFields,
): Promise<void> {
  const collection = ITEM_COLLECTIONS[kind];
  const existing = await getRecord(transaction, collection, recordId);
  if (existing?.deleted) throw new RequestRejectedError('notFound');
  await assertCategoryExists(transaction, kind, fields.categoryId);
  const record = { ...fields, ...getCreationAudit({ actor, now }) };
  writeRecords(transaction, [setRecord(collection, recordId, record, existing?.revision)]);
}

export async function updateItem(
  { transaction, actor, now }: EditScope,
  kind: CategoryKind,
  recordId: string,
  changes: Partial<ItemFields>,
): Promise<void> {
  const collection = ITEM_COLLECTIONS[kind];
  await requireLiveRecord(transaction, collection, recordId);
  if (changes.categoryId) await assertCategoryExists(transaction, kind, changes.categoryId);
  const fields = { ...changes, ...getUpdateAudit({ actor, now }) };
  writeRecords(transaction, [updateRecord(collection, recordId, fields)]);
}

export async function deleteItem(
  { transaction }: EditScope,
  kind: CategoryKind,
  recordId: string,
): Promise<void> {
  const collection = ITEM_COLLECTIONS[kind];
  const item = await requireLiveRecord(transaction, collection, recordId);
  writeRecords(transaction, [deleteRecord(collection, item)]);
}
