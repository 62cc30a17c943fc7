import * as z from 'zod';

import { defineCallable } from '../api/callable';
import { idSchema, instantSchema } from '../records/base';
import { calendarDateSchema } from '../validation/fields';
import { PERIOD_UNITS } from './periods';

/** The figures of one period that depend on follow-ups, of which a device holds only the newest. */
export const activitySchema = z.object({
  countedAt: instantSchema,
  weeks: z.array(z.object({ from: z.string(), to: z.string(), followUpCount: z.number() })),
  followUpCountsByStaffId: z.record(z.string(), z.number()),
  /** One for each follow-up that moved its customer to won or lost. */
  closings: z.array(z.object({ customerId: z.string(), isWon: z.boolean() })),
});

export const getActivityContract = defineCallable({
  name: 'getActivity',
  minimumRole: 'staff',
  request: z.strictObject({
    unit: z.enum(PERIOD_UNITS),
    /** Any day of the period. */
    date: calendarDateSchema,
    /** Null for the whole firm. */
    staffId: idSchema.nullable(),
  }),
  response: activitySchema,
});

export type Activity = z.infer<typeof activitySchema>;
export type ActivityRequest = z.infer<typeof getActivityContract.request>;
