import * as z from 'zod';

import {
  accessShape,
  auditShape,
  idSchema,
  instantSchema,
  optionalInstantSchema,
  optionalStringSchema,
  syncedShape,
} from '../records/base';
import {
  createOptionalTextSchema,
  instantInputSchema,
  nameSchema,
  staffIdListSchema,
} from '../validation/fields';

export const REMINDER_MINUTES = [0, 15, 30, 60, 1440] as const;
const MAX_LOCATION_LENGTH = 200;

const reminderMinutesSchema = z.literal(REMINDER_MINUTES).nullable();

export const scheduleEntrySchema = z.object({
  ...syncedShape,
  ...accessShape,
  ...auditShape,
  ownerId: z.string(),
  participantIds: z.array(z.string()),
  title: z.string(),
  start: instantSchema,
  end: instantSchema,
  allDay: z.boolean(),
  customerId: optionalStringSchema,
  location: optionalStringSchema,
  reminderMinutes: reminderMinutesSchema,
  /** `start` minus `reminderMinutes`, until the server has sent the reminder. */
  remindAt: optionalInstantSchema,
});

/** The fields that a person enters. */
export const scheduleEntryFieldsSchema = z.strictObject({
  title: nameSchema,
  start: instantInputSchema,
  end: instantInputSchema,
  allDay: z.boolean(),
  customerId: idSchema.nullable(),
  location: createOptionalTextSchema(MAX_LOCATION_LENGTH),
  reminderMinutes: reminderMinutesSchema,
  participantIds: staffIdListSchema,
});

export type ScheduleEntry = z.infer<typeof scheduleEntrySchema>;
export type ScheduleEntryFields = z.output<typeof scheduleEntryFieldsSchema>;
