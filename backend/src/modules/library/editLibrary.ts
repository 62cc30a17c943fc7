import type { LibraryEdit } from '@sampan/domain/library/api';
import { isLiveRecord } from '@sampan/domain/records/collections';
import type { Actor } from '@sampan/domain/staff/policy';
import * as logger from 'firebase-functions/logger';

import type { EditScope } from '../../common/module';
import { getRecord } from '../../common/records';
import { createCategory, deleteCategory, moveCategory, renameCategory } from './categories';
import { deleteFileIfUnreferenced, getFileFields, type LibraryContext } from './files';
import type { FileStore } from './fileStore';
import { createItem, deleteItem, updateItem } from './items';
import { setVideoDuration, updateVideo } from './videos';

async function applyLibraryEdit(
  fileStore: FileStore,
  scope: EditScope,
  edit: LibraryEdit,
): Promise<void> {
  const { recordId } = edit;
  switch (edit.kind) {
    case 'category.create':
      return createCategory(scope, edit);
    case 'category.rename':
      return renameCategory(scope, edit);
    case 'category.move':
      return moveCategory(scope, edit);
    case 'category.delete':
      return deleteCategory(scope, edit);
    case 'video.create':
      return createItem(scope, 'video', recordId, { ...edit.fields, durationSec: null });
    case 'video.update':
      return updateVideo(scope, edit);
    case 'video.setDuration':
      return setVideoDuration(scope, edit);
    case 'video.delete':
      return deleteItem(scope, 'video', recordId);
    case 'document.create': {
      const fileFields = await getFileFields(fileStore, recordId, edit.file);
      return createItem(scope, 'document', recordId, { ...edit.fields, ...fileFields });
    }
    case 'document.update':
      return updateItem(scope, 'document', recordId, edit.changes);
    case 'document.replaceFile': {
      const fileFields = await getFileFields(fileStore, recordId, edit.file);
      return updateItem(scope, 'document', recordId, fileFields);
    }
    case 'document.delete':
      return deleteItem(scope, 'document', recordId);
  }
}

export async function editLibrary(
  context: LibraryContext,
  actor: Actor,
  edit: LibraryEdit,
): Promise<void> {
  const { database, fileStore, getCurrentTime } = context;
  const previousDocument = await database.runTransaction(async (transaction) => {
    const isDocumentEdit = edit.kind.startsWith('document.');
    const document = isDocumentEdit
      ? await getRecord(transaction, 'documents', edit.recordId)
      : undefined;
    await applyLibraryEdit(fileStore, { transaction, actor, now: getCurrentTime() }, edit);
    return document;
  });

  if (!isLiveRecord(previousDocument)) return;
  // The edit is committed, so it must not fail here. The daily job removes a file that is left.
  await deleteFileIfUnreferenced(context, previousDocument.fileId).catch((error: unknown) =>
    logger.warn(`Failed to delete the file ${previousDocument.fileId}`, error),
  );
}
