import * as z from 'zod';

import { defineCallable } from '../api/callable';
import { idSchema, instantSchema } from '../records/base';

export const TRASH_RETENTION_DAYS = 30;

const deletedCustomerSchema = z.object({
  id: z.string(),
  name: z.string(),
  company: z.string().nullable(),
  deletedAt: instantSchema,
  deletedBy: z.string(),
  purgeAt: instantSchema,
});

export type DeletedCustomer = z.infer<typeof deletedCustomerSchema>;

export const listDeletedCustomersContract = defineCallable({
  name: 'listDeletedCustomers',
  minimumRole: 'staff',
  request: z.null(),
  response: z.array(deletedCustomerSchema),
});

export const restoreCustomerContract = defineCallable({
  name: 'restoreCustomer',
  minimumRole: 'staff',
  request: z.strictObject({ customerId: idSchema }),
  response: z.null(),
});

export const eraseCustomerContract = defineCallable({
  name: 'eraseCustomer',
  minimumRole: 'manager',
  request: z.strictObject({ customerId: idSchema }),
  response: z.null(),
  timeoutSeconds: 300,
});
