import * as z from 'zod';

import {
  accessShape,
  auditShape,
  idSchema,
  optionalStringSchema,
  syncedShape,
} from '../records/base';
import { calendarDateSchema, createTextSchema, MAX_NOTE_LENGTH } from '../validation/fields';

export const SERVICE_TYPES = [
  'gba-startup',
  'company-secretarial',
  'hr',
  'legal',
  'other',
] as const;
export const SERVICE_STATUSES = ['pending', 'in_progress', 'completed', 'cancelled'] as const;

export const serviceRecordSchema = z.object({
  ...syncedShape,
  ...accessShape,
  ...auditShape,
  customerId: z.string(),
  ownerId: z.string(),
  type: z.enum(SERVICE_TYPES),
  status: z.enum(SERVICE_STATUSES),
  /** Calendar dates, `YYYY-MM-DD`. */
  startDate: z.string(),
  dueDate: optionalStringSchema,
  notes: z.string(),
  repeatsYearly: z.boolean(),
});

/** The fields that a person enters, other than the customer. */
export const serviceFieldsSchema = z.strictObject({
  ownerId: idSchema,
  type: z.enum(SERVICE_TYPES),
  status: z.enum(SERVICE_STATUSES),
  startDate: calendarDateSchema,
  dueDate: calendarDateSchema.nullable(),
  notes: createTextSchema(MAX_NOTE_LENGTH),
  repeatsYearly: z.boolean(),
});

export type ServiceFields = z.infer<typeof serviceFieldsSchema>;
export type ServiceRecord = z.infer<typeof serviceRecordSchema>;
export type ServiceType = ServiceRecord['type'];
export type ServiceStatus = ServiceRecord['status'];

export function isOpenService({ status }: Pick<ServiceRecord, 'status'>): boolean {
  return status === 'pending' || status === 'in_progress';
}
