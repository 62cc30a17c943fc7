import * as z from 'zod';

import { idSchema } from '../records/base';
import { dateRangeSchema, isInDateRange, UNBOUNDED_DATE_RANGE } from '../time/dateRange';
import { SERVICE_STATUSES, SERVICE_TYPES, type ServiceRecord } from './schema';

export const SERVICE_DATE_FIELDS = ['dueDate', 'startDate'] as const;

export const serviceFiltersSchema = z.object({
  type: z.enum(SERVICE_TYPES).nullable(),
  status: z.enum(SERVICE_STATUSES).nullable(),
  customerId: idSchema.nullable(),
  ownerId: idSchema.nullable(),
  dateField: z.enum(SERVICE_DATE_FIELDS),
  dateRange: dateRangeSchema,
});

export type ServiceFilters = z.infer<typeof serviceFiltersSchema>;

export const NO_SERVICE_FILTERS: ServiceFilters = {
  type: null,
  status: null,
  customerId: null,
  ownerId: null,
  dateField: 'dueDate',
  dateRange: UNBOUNDED_DATE_RANGE,
};

const EQUALITY_FIELDS = ['type', 'status', 'customerId', 'ownerId'] as const;

const hasDateFilter = ({ dateRange }: ServiceFilters) =>
  dateRange.from !== null || dateRange.to !== null;

export function hasServiceFilter(filters: ServiceFilters): boolean {
  return hasDateFilter(filters) || EQUALITY_FIELDS.some((field) => filters[field] !== null);
}

export function matchesServiceFilters(service: ServiceRecord, filters: ServiceFilters): boolean {
  const date = service[filters.dateField];
  return (
    EQUALITY_FIELDS.every(
      (field) => filters[field] === null || filters[field] === service[field],
    ) && (date === null ? !hasDateFilter(filters) : isInDateRange(date, filters.dateRange))
  );
}
