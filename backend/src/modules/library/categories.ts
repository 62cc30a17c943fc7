import { RequestRejectedError } from '@sampan/domain/api/callable';
import type { LibraryEdit } from '@sampan/domain/library/api';
import { listCategories } from '@sampan/domain/library/items';
import { ITEM_COLLECTIONS, type Category, type CategoryKind } from '@sampan/domain/library/schema';
import { isLiveRecord } from '@sampan/domain/records/collections';
import { deleteRecord, setRecord, updateRecord } from '@sampan/domain/records/writes';

import type { DocumentReader } from '../../common/database';
import type { EditScope } from '../../common/module';
import { getRecord, queryLiveRecords, requireLiveRecord, writeRecords } from '../../common/records';

async function queryCategories(reader: DocumentReader, kind: CategoryKind): Promise<Category[]> {
  return listCategories(await queryLiveRecords(reader, 'categories'), kind);
}

function assertNameAvailable(categories: Category[], recordId: string, name: string): void {
  const isTaken = categories.some(
    (category) => category.id !== recordId && category.name.toLowerCase() === name.toLowerCase(),
  );
  if (isTaken) throw new RequestRejectedError('duplicateCategory');
}

/** Read in the item's transaction, which serializes it with the category's deletion. */
export async function assertCategoryExists(
  reader: DocumentReader,
  kind: CategoryKind,
  categoryId: string,
): Promise<void> {
  const category = await getRecord(reader, 'categories', categoryId);
  if (!isLiveRecord(category) || category.kind !== kind) {
    throw new RequestRejectedError('categoryNotFound');
  }
}

export async function createCategory(
  { transaction }: EditScope,
  { recordId, categoryKind: kind, name }: LibraryEdit<'category.create'>,
): Promise<void> {
  const existing = await getRecord(transaction, 'categories', recordId);
  if (existing && (existing.deleted || existing.kind !== kind)) {
    throw new RequestRejectedError('alreadyExists');
  }
  const categories = await queryCategories(transaction, kind);
  assertNameAvailable(categories, recordId, name);
  const order = existing?.order ?? (categories.at(-1)?.order ?? -1) + 1;
  writeRecords(transaction, [
    setRecord('categories', recordId, { kind, name, order }, existing?.revision),
  ]);
}

export async function renameCategory(
  { transaction }: EditScope,
  { recordId, name }: LibraryEdit<'category.rename'>,
): Promise<void> {
  const { kind } = await requireLiveRecord(transaction, 'categories', recordId);
  assertNameAvailable(await queryCategories(transaction, kind), recordId, name);
  writeRecords(transaction, [updateRecord('categories', recordId, { name })]);
}

export async function moveCategory(
  { transaction }: EditScope,
  { recordId, index }: LibraryEdit<'category.move'>,
): Promise<void> {
  const category = await requireLiveRecord(transaction, 'categories', recordId);
  const categories = await queryCategories(transaction, category.kind);
  const reordered = categories.filter(({ id }) => id !== recordId);
  reordered.splice(index, 0, category);
  writeRecords(
    transaction,
    reordered.flatMap(({ id, order }, newOrder) =>
      order === newOrder ? [] : [updateRecord('categories', id, { order: newOrder })],
    ),
  );
}

export async function deleteCategory(
  { transaction }: EditScope,
  { recordId, destinationId }: LibraryEdit<'category.delete'>,
): Promise<void> {
  const category = await requireLiveRecord(transaction, 'categories', recordId);
  const collection = ITEM_COLLECTIONS[category.kind];
  const items = await queryLiveRecords(transaction, collection, {
    filters: [['categoryId', '==', recordId]],
  });

  if (items.length > 0) {
    if (destinationId === null || destinationId === recordId) {
      throw new RequestRejectedError('categoryNotEmpty');
    }
    await assertCategoryExists(transaction, category.kind, destinationId);
    writeRecords(
      transaction,
      items.map(({ id }) => updateRecord(collection, id, { categoryId: destinationId })),
    );
  }
  writeRecords(transaction, [deleteRecord('categories', category)]);
}
