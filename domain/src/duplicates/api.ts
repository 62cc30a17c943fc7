import * as z from 'zod';

import { defineCallable } from '../api/callable';
import { emailSchema, optionalPhoneSchema } from '../validation/fields';

export const contactSchema = z.discriminatedUnion('kind', [
  z.strictObject({ kind: z.literal('phone'), value: optionalPhoneSchema.pipe(z.string()) }),
  z.strictObject({ kind: z.literal('email'), value: emailSchema }),
]);

export type Contact = z.output<typeof contactSchema>;

/** The customer fields that can hold each kind of contact. */
export const CONTACT_FIELDS = { phone: ['phone', 'otherPhone'], email: ['email'] } as const;

/** Returns the owners of the customers that have the contact and that the caller cannot see. */
export const findDuplicateOwnersContract = defineCallable({
  name: 'findDuplicateOwners',
  minimumRole: 'staff',
  request: contactSchema,
  response: z.object({ ownerIds: z.array(z.string()) }),
});
