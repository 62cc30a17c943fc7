import * as z from 'zod';

import { instantSchema, syncedShape } from '../records/base';

/** In ascending order of privilege. */
export const ROLES = ['staff', 'manager', 'admin'] as const;
export const LOCALES = ['zh-Hant', 'en'] as const;

export const roleSchema = z.enum(ROLES);
export const localeSchema = z.enum(LOCALES);

export const staffSchema = z.object({
  ...syncedShape,
  email: z.string(),
  displayName: z.string(),
  role: roleSchema,
  active: z.boolean(),
  locale: localeSchema,
  pushTokens: z.array(z.string()).default([]),
  mutedNoticeGroups: z.array(z.string()).default([]),
  createdAt: instantSchema,
});

export type Role = z.infer<typeof roleSchema>;
export type Locale = z.infer<typeof localeSchema>;
export type Staff = z.infer<typeof staffSchema>;
