import * as z from 'zod';

import { idSchema } from '../records/base';
import { getDateRangeFilters, getEqualityFilters, type QueryFilter } from '../records/query';
import { dateRangeSchema, UNBOUNDED_DATE_RANGE } from '../time/dateRange';
import { METHODS } from './schema';
import { stageSchema } from './stages';

export const followUpFiltersSchema = z.object({
  stage: stageSchema.nullable(),
  method: z.enum(METHODS).nullable(),
  customerId: idSchema.nullable(),
  staffId: idSchema.nullable(),
  dateRange: dateRangeSchema,
});

export type FollowUpFilters = z.infer<typeof followUpFiltersSchema>;

export const NO_FOLLOW_UP_FILTERS: FollowUpFilters = {
  stage: null,
  method: null,
  customerId: null,
  staffId: null,
  dateRange: UNBOUNDED_DATE_RANGE,
};

export function getFollowUpQueryFilters({ dateRange, ...values }: FollowUpFilters): QueryFilter[] {
  return [...getEqualityFilters(values), ...getDateRangeFilters('occurredAt', dateRange)];
}
