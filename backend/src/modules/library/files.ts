import { RequestRejectedError } from '@sampan/domain/api/callable';
import { getTransferPath } from '@sampan/domain/api/transfer';
import { downloadDocumentContract, type UploadedFile } from '@sampan/domain/library/api';
import { getDocumentFileName } from '@sampan/domain/library/items';
import { DAY_MS } from '@sampan/domain/time/durations';
import { lookup as lookUpMimeType } from 'mime-types';

import type { Attachment } from '../../common/httpFunctions';
import type { BackendContext } from '../../common/module';
import { queryLiveRecords, requireLiveRecord } from '../../common/records';
import type { FileStore } from './fileStore';

export interface LibraryContext extends BackendContext {
  fileStore: FileStore;
}

/** The fields of a document that describe its file. The client's claims of size and type are unused. */
export async function getFileFields(
  fileStore: FileStore,
  documentId: string,
  { fileId, fileExtension }: UploadedFile,
) {
  const file = await fileStore.findFile(fileId);
  if (!file) throw new RequestRejectedError('fileNotFound');
  return {
    fileId,
    fileExtension,
    fileUrl: getTransferPath(downloadDocumentContract, { documentId, fileId }),
    mimeType: lookUpMimeType(fileExtension) || 'application/octet-stream',
    sizeBytes: file.sizeBytes,
  };
}

export async function readDocumentFile(
  { database, fileStore }: LibraryContext,
  { documentId, fileId }: { documentId: string; fileId: string },
): Promise<Attachment> {
  const document = await requireLiveRecord(database, 'documents', documentId);
  if (document.fileId !== fileId) throw new RequestRejectedError('fileReplaced');
  const content = await fileStore.readFile(fileId);
  if (!content) throw new RequestRejectedError('fileNotFound');
  return { fileName: getDocumentFileName(document), mimeType: document.mimeType, content };
}

export async function deleteFileIfUnreferenced(
  { database, fileStore }: LibraryContext,
  fileId: string,
): Promise<void> {
  const referenceCount = await database.countDocuments({
    collection: 'documents',
    filters: [['fileId', '==', fileId]],
  });
  if (referenceCount === 0) await fileStore.deleteFile(fileId);
}

/** Removes uploads whose edit never arrived. A newer one may still be waiting for it. */
export async function deleteOrphanedFiles({
  database,
  fileStore,
  getCurrentTime,
}: LibraryContext): Promise<void> {
  const cutoff = getCurrentTime() - DAY_MS;
  const files = await fileStore.listFiles();
  const documents = await queryLiveRecords(database, 'documents');
  const referencedIds = new Set(documents.map(({ fileId }) => fileId));
  for (const { fileId, createdAt } of files) {
    if (createdAt < cutoff && !referencedIds.has(fileId)) await fileStore.deleteFile(fileId);
  }
}
