import * as z from 'zod';

import { auditShape, syncedShape } from '../records/base';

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
  fileUrl: z.string(),
  mimeType: z.string(),
  sizeBytes: z.number(),
});

export type Category = z.infer<typeof categorySchema>;
export type Video = z.infer<typeof videoSchema>;
export type LibraryDocument = z.infer<typeof libraryDocumentSchema>;
