import * as z from 'zod';

import { defineCallable } from '../api/callable';
import { defineDownload, defineUpload } from '../api/transfer';
import { getFileExtension } from '../files/fileName';
import { idSchema } from '../records/base';
import { nameSchema } from '../validation/fields';
import { CATEGORY_KINDS, documentFieldsSchema, videoFieldsSchema } from './schema';

export const MAX_DOCUMENT_MEGABYTES = 25;

const fileIdSchema = z.uuid();

const uploadedFileSchema = z.strictObject({
  fileId: fileIdSchema,
  fileExtension: z.string().refine((text) => text === getFileExtension(text)),
});

function defineLibraryEdit<Kind extends string, Shape extends z.ZodRawShape>(
  kind: Kind,
  shape: Shape,
) {
  return z.strictObject({ kind: z.literal(kind), recordId: idSchema, ...shape });
}

const libraryEditSchema = z.discriminatedUnion('kind', [
  defineLibraryEdit('category.create', { categoryKind: z.enum(CATEGORY_KINDS), name: nameSchema }),
  defineLibraryEdit('category.rename', { name: nameSchema }),
  defineLibraryEdit('category.move', { index: z.int().min(0) }),
  defineLibraryEdit('category.delete', { destinationId: idSchema.nullable() }),
  defineLibraryEdit('video.create', { fields: videoFieldsSchema }),
  defineLibraryEdit('video.update', { changes: videoFieldsSchema.partial() }),
  defineLibraryEdit('video.setDuration', { url: z.string(), durationSec: z.int().positive() }),
  defineLibraryEdit('video.delete', {}),
  defineLibraryEdit('document.create', { fields: documentFieldsSchema, file: uploadedFileSchema }),
  defineLibraryEdit('document.update', { changes: documentFieldsSchema.partial() }),
  defineLibraryEdit('document.replaceFile', { file: uploadedFileSchema }),
  defineLibraryEdit('document.delete', {}),
]);

type AnyLibraryEdit = z.infer<typeof libraryEditSchema>;

export type LibraryEdit<Kind = AnyLibraryEdit['kind']> = Extract<AnyLibraryEdit, { kind: Kind }>;
export type UploadedFile = z.infer<typeof uploadedFileSchema>;

/** A create may be repeated under the same `recordId`, as after a lost response. */
export const editLibraryContract = defineCallable({
  name: 'editLibrary',
  minimumRole: 'manager',
  request: libraryEditSchema,
  response: z.null(),
});

/** Only stores the bytes. They become a document when an edit refers to `fileId`. */
export const uploadLibraryFileContract = defineUpload({
  name: 'uploadLibraryFile',
  minimumRole: 'manager',
  request: z.null(),
  response: z.object({ fileId: fileIdSchema }),
  maxBytes: MAX_DOCUMENT_MEGABYTES * 1024 * 1024,
  // The timeout includes the transfer, which takes minutes on a weak mobile signal.
  timeoutSeconds: 540,
});

export const downloadDocumentContract = defineDownload({
  name: 'downloadDocument',
  minimumRole: 'staff',
  request: z.strictObject({ documentId: idSchema, fileId: fileIdSchema }),
  timeoutSeconds: uploadLibraryFileContract.timeoutSeconds,
});
