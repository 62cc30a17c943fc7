import * as z from 'zod';

import { auditShape, syncedShape } from '../records/base';
import { localeSchema } from '../staff/schema';
import { createRequiredTextSchema, MAX_NOTE_LENGTH, nameSchema } from '../validation/fields';

export const templateSchema = z.object({
  ...syncedShape,
  ...auditShape,
  locale: localeSchema,
  title: z.string(),
  body: z.string(),
});

export const templateFieldsSchema = z.strictObject({
  locale: localeSchema,
  title: nameSchema,
  body: createRequiredTextSchema(MAX_NOTE_LENGTH),
});

export type Template = z.infer<typeof templateSchema>;
export type TemplateFields = z.infer<typeof templateFieldsSchema>;
