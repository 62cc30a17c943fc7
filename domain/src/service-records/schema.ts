import * as z from 'zod';

import { accessShape, auditShape, optionalStringSchema, syncedShape } from '../records/base';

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

export type ServiceRecord = z.infer<typeof serviceRecordSchema>;
export type ServiceType = ServiceRecord['type'];
export type ServiceStatus = ServiceRecord['status'];

export function isOpenService({ status }: Pick<ServiceRecord, 'status'>): boolean {
  return status === 'pending' || status === 'in_progress';
}
