import * as z from 'zod';

import { followUpSummarySchema } from '../follow-ups/summary';
import {
  accessShape,
  auditShape,
  optionalInstantSchema,
  optionalStringSchema,
  syncedShape,
} from '../records/base';
import {
  createOptionalTextSchema,
  instantInputSchema,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  nameSchema,
  optionalEmailSchema,
  optionalPhoneSchema,
  selectedIdSchema,
  staffIdListSchema,
} from '../validation/fields';
import { ownershipEventSchema } from './ownershipHistory';

export const SOURCES = ['referral', 'website', 'event', 'social', 'walk-in', 'other'] as const;
export const LEVELS = ['A', 'B', 'C', 'D'] as const;
export const DEFAULT_SOURCE = 'other';
export const DEFAULT_LEVEL = 'C';

export const customerSchema = z.object({
  ...syncedShape,
  ...accessShape,
  ...auditShape,
  ...followUpSummarySchema.shape,
  name: z.string(),
  otherName: optionalStringSchema,
  company: optionalStringSchema,
  phone: optionalStringSchema,
  otherPhone: optionalStringSchema,
  email: optionalStringSchema,
  wechatId: optionalStringSchema,
  notes: optionalStringSchema,
  source: z.enum(SOURCES),
  level: z.enum(LEVELS),
  /** When the customer opted out of direct marketing. */
  noMarketingAt: optionalInstantSchema,
  /** The last contact date of an imported row, which has no follow-up record. */
  importedContactAt: optionalInstantSchema,
  ownerId: z.string(),
  collaboratorIds: z.array(z.string()),
  ownershipHistory: z.array(ownershipEventSchema).default([]),
});

/** The fields that a person enters. */
export const customerFieldsSchema = z.strictObject({
  name: nameSchema,
  otherName: createOptionalTextSchema(MAX_NAME_LENGTH),
  company: createOptionalTextSchema(MAX_NAME_LENGTH),
  phone: optionalPhoneSchema,
  otherPhone: optionalPhoneSchema,
  email: optionalEmailSchema,
  wechatId: createOptionalTextSchema(MAX_NAME_LENGTH),
  notes: createOptionalTextSchema(MAX_NOTE_LENGTH),
  source: z.enum(SOURCES),
  level: z.enum(LEVELS),
  noMarketingAt: instantInputSchema.nullable(),
  ownerId: selectedIdSchema,
  collaboratorIds: staffIdListSchema,
});

export type Customer = z.infer<typeof customerSchema>;
export type CustomerFields = z.output<typeof customerFieldsSchema>;
export type Source = Customer['source'];
export type Level = Customer['level'];

export function createBlankCustomerFields(ownerId: string): CustomerFields {
  return {
    name: '',
    otherName: null,
    company: null,
    phone: null,
    otherPhone: null,
    email: null,
    wechatId: null,
    notes: null,
    source: DEFAULT_SOURCE,
    level: DEFAULT_LEVEL,
    noMarketingAt: null,
    ownerId,
    collaboratorIds: [],
  };
}
