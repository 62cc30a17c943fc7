import * as z from 'zod';

import {
  accessShape,
  auditShape,
  instantSchema,
  optionalInstantSchema,
  optionalStringSchema,
  syncedShape,
} from '../records/base';
import { toInstant, type CalendarDate } from '../time/hongKongTime';
import { createTextSchema, instantInputSchema, MAX_NOTE_LENGTH } from '../validation/fields';
import { stageSchema } from './stages';

export const METHODS = ['call', 'meeting', 'message', 'email'] as const;
export const OUTCOMES = ['reached', 'noAnswer'] as const;

export const followUpSchema = z.object({
  ...syncedShape,
  ...accessShape,
  ...auditShape,
  customerId: z.string(),
  staffId: z.string(),
  method: z.enum(METHODS),
  outcome: z.enum(OUTCOMES),
  stage: stageSchema,
  /** Null when the author left the customer's stage as it was. */
  stageChosenAt: optionalInstantSchema,
  note: z.string(),
  occurredAt: instantSchema,
  nextActionAt: optionalInstantSchema,
  /** Who set `nextActionAt`. */
  nextActionBy: optionalStringSchema,
  history: z.array(z.object({ stage: stageSchema, at: instantSchema, by: z.string() })),
});

/** The fields that a person enters, other than the customer and the stage. */
export const followUpFieldsSchema = z.strictObject({
  method: z.enum(METHODS),
  outcome: z.enum(OUTCOMES),
  note: createTextSchema(MAX_NOTE_LENGTH),
  occurredAt: instantInputSchema,
  nextActionAt: instantInputSchema.nullable(),
});

export type FollowUp = z.infer<typeof followUpSchema>;
export type FollowUpFields = z.infer<typeof followUpFieldsSchema>;
export type Method = FollowUp['method'];
export type Outcome = FollowUp['outcome'];

/** A next action is chosen as a date; its time of day only prefills a schedule entry. */
export function toNextActionInstant(date: CalendarDate): number {
  return toInstant(date, '10:00');
}
