import * as z from 'zod';

import { auditShape, syncedShape } from '../records/base';
import {
  createRequiredTextSchema,
  createTextSchema,
  MAX_NOTE_LENGTH,
  MAX_URL_LENGTH,
  nameSchema,
  selectedIdSchema,
} from '../validation/fields';
import { encodeValidationMessage } from '../validation/messages';
import { isWebLink } from './videoLinks';

export const CATEGORY_KINDS = ['video', 'document'] as const;

export const categorySchema = z.object({
  ...syncedShape,
  kind: z.enum(CATEGORY_KINDS),
  name: z.string(),
  order: z.number(),
});

export const videoSchema = z.object({
  ...syncedShape,
  ...auditShape,
  categoryId: z.string(),
  title: z.string(),
  description: z.string(),
  url: z.string(),
  durationSec: z.number().nullable(),
});

export const libraryDocumentSchema = z.object({
  ...syncedShape,
  ...auditShape,
  categoryId: z.string(),
  name: z.string(),
  description: z.string(),
  /** The key in the file store. Each upload gets a new one. */
  fileId: z.string(),
  /** With its dot, or the empty string. */
  fileExtension: z.string(),
  /** Relative to the base URL of the project's functions. */
  fileUrl: z.string(),
  mimeType: z.string(),
  sizeBytes: z.number(),
});

const videoUrlSchema = createRequiredTextSchema(MAX_URL_LENGTH)
  // Keyboards capitalize the first letter, and Android matches schemes case-sensitively.
  .overwrite((text) => text.replace(/^https?:/i, (scheme) => scheme.toLowerCase()))
  .refine(isWebLink, encodeValidationMessage('invalidUrl'));

const itemShape = { categoryId: selectedIdSchema, description: createTextSchema(MAX_NOTE_LENGTH) };

export const categoryFieldsSchema = z.strictObject({ name: nameSchema });
export const videoFieldsSchema = z.strictObject({
  ...itemShape,
  title: nameSchema,
  url: videoUrlSchema,
});
export const documentFieldsSchema = z.strictObject({ ...itemShape, name: nameSchema });

/** The collection whose records a category of each kind groups. */
export const ITEM_COLLECTIONS = { video: 'videos', document: 'documents' } as const;

export type CategoryKind = (typeof CATEGORY_KINDS)[number];
export type VideoFields = z.infer<typeof videoFieldsSchema>;
export type DocumentFields = z.infer<typeof documentFieldsSchema>;
export type Category = z.infer<typeof categorySchema>;
export type Video = z.infer<typeof videoSchema>;
export type LibraryDocument = z.infer<typeof libraryDocumentSchema>;
export type LibraryItem = Video | LibraryDocument;
