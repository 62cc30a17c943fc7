import type { DateRange } from '../time/dateRange';
import { getEndOfDay, getStartOfDay } from '../time/hongKongTime';
import { readField } from './collections';

export type QueryValue = string | number | boolean | null;

export type QueryFilter =
  | [field: string, operator: '==' | '<' | '<=' | '>' | '>=' | 'array-contains', value: QueryValue]
  | [field: string, operator: 'in', values: QueryValue[]];

/** A Firestore query as plain data. The field `id` is the document id; instants are epoch ms. */
export interface QuerySpec {
  /** A collection name, or the path of a subcollection. */
  collection: string;
  filters?: QueryFilter[];
  orderBy?: [field: string, direction: 'asc' | 'desc'][];
  /** One value for each entry of `orderBy`. */
  startAfter?: QueryValue[];
  limit?: number;
}

/** One filter for each entry of `values` that is not null. */
export function getEqualityFilters(values: Record<string, QueryValue>): QueryFilter[] {
  return Object.entries(values)
    .filter(([, value]) => value !== null)
    .map(([field, value]) => [field, '==', value]);
}

/** Limits the instant `field` to the Hong Kong days of `range`. */
export function getDateRangeFilters(field: string, { from, to }: DateRange): QueryFilter[] {
  const filters: QueryFilter[] = [];
  if (from) filters.push([field, '>=', getStartOfDay(from)]);
  if (to) filters.push([field, '<=', getEndOfDay(to)]);
  return filters;
}

function matchesFilter(record: object, [field, operator, operand]: QueryFilter): boolean {
  const value = readField(record, field);
  if (operator === '==') return value === operand;
  if (operator === 'in') return operand.some((candidate) => candidate === value);
  if (operator === 'array-contains') return Array.isArray(value) && value.includes(operand);

  // As in Firestore, a range matches only values of the operand's type.
  if (operand === null || typeof value !== typeof operand) return false;
  const comparable = value as typeof operand;
  if (operator === '<') return comparable < operand;
  if (operator === '<=') return comparable <= operand;
  return operator === '>' ? comparable > operand : comparable >= operand;
}

/** Evaluates `filters` on the device, so that a list and its server query share one definition. */
export function matchesFilters(record: object, filters: readonly QueryFilter[]): boolean {
  return filters.every((filter) => matchesFilter(record, filter));
}
