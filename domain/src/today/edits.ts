import * as z from 'zod';

import { LEVELS } from '../customers/schema';
import { assertManager, defineEdit } from '../edits/definition';
import { isLiveRecord } from '../records/collections';
import { setRecord } from '../records/writes';
import { encodeValidationMessage } from '../validation/messages';
import { DEFAULT_COLD_AFTER_DAYS, FIRM_SETTINGS_ID } from './firmSettings';

const MAX_DAY_COUNT = 365;
const outOfRange = encodeValidationMessage('outOfRange', MAX_DAY_COUNT);

export const coldDayCountSchema = z
  .int(outOfRange)
  .min(1, outOfRange)
  .max(MAX_DAY_COUNT, outOfRange);

export const updateFirmSettings = defineEdit(
  z.strictObject({
    kind: z.literal('firmSettings.update'),
    coldAfterDays: z.partialRecord(z.enum(LEVELS), coldDayCountSchema),
  }),
  (payload, context) => {
    assertManager(context);
    const settings = context.getRecord('firmSettings', FIRM_SETTINGS_ID);
    const coldAfterDays = {
      ...(isLiveRecord(settings) ? settings.coldAfterDays : DEFAULT_COLD_AFTER_DAYS),
      ...payload.coldAfterDays,
    };
    const write = setRecord(
      'firmSettings',
      FIRM_SETTINGS_ID,
      { coldAfterDays },
      settings?.revision,
    );
    return { writes: [write], isDirect: false };
  },
);
