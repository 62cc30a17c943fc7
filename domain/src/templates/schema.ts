import * as z from 'zod';

import { auditShape, syncedShape } from '../records/base';
import { localeSchema } from '../staff/schema';

export const templateSchema = z.object({
  ...syncedShape,
  ...auditShape,
  locale: localeSchema,
  title: z.string(),
  body: z.string(),
});

export type Template = z.infer<typeof templateSchema>;
