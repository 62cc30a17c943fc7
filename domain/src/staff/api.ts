import * as z from 'zod';

import { defineCallable } from '../api/callable';
import { idSchema } from '../records/base';
import { emailSchema, nameSchema } from '../validation/fields';
import { localeSchema, roleSchema } from './schema';

export const newStaffSchema = z.strictObject({
  email: emailSchema,
  displayName: nameSchema,
  role: roleSchema,
  locale: localeSchema,
});

export type NewStaff = z.infer<typeof newStaffSchema>;

export const createStaffContract = defineCallable({
  name: 'createStaff',
  minimumRole: 'manager',
  request: newStaffSchema,
  response: z.object({ staffId: z.string() }),
});

export const setStaffRoleContract = defineCallable({
  name: 'setStaffRole',
  minimumRole: 'admin',
  request: z.strictObject({ staffId: idSchema, role: roleSchema }),
  response: z.null(),
});

export const setStaffActiveContract = defineCallable({
  name: 'setStaffActive',
  minimumRole: 'manager',
  request: z.strictObject({ staffId: idSchema, active: z.boolean() }),
  response: z.null(),
});
