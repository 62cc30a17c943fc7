import * as z from 'zod';

import { LEVELS } from '../customers/schema';
import { syncedShape } from '../records/base';

/** The id of the only document in the `firmSettings` collection. */
export const FIRM_SETTINGS_ID = 'firm';

export const firmSettingsSchema = z.object({
  ...syncedShape,
  coldAfterDays: z.record(z.enum(LEVELS), z.number()),
});

export type ColdAfterDays = z.infer<typeof firmSettingsSchema>['coldAfterDays'];

export const DEFAULT_COLD_AFTER_DAYS: ColdAfterDays = { A: 7, B: 14, C: 30, D: 60 };
