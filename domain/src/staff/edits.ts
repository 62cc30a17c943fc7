import * as z from 'zod';

import { defineEdit, requireRecord } from '../edits/definition';
import { updateRecord } from '../records/writes';
import { nameSchema } from '../validation/fields';
import { localeSchema } from './schema';

export const profileFieldsSchema = z.strictObject({
  displayName: nameSchema,
  locale: localeSchema,
});

const updateProfile = defineEdit(
  z.strictObject({ kind: z.literal('profile.update'), changes: profileFieldsSchema.partial() }),
  ({ changes }, context) => {
    const profile = requireRecord(context, 'staff', context.actor.id);
    return { writes: [updateRecord('staff', profile.id, changes)], isDirect: true };
  },
);

export const STAFF_EDITS = [updateProfile];
