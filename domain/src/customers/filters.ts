import * as z from 'zod';

import { idSchema } from '../records/base';
import { buildSearchKey } from '../search/searchTerms';
import { LEVELS, SOURCES, type Customer } from './schema';

export const customerFiltersSchema = z.object({
  scope: z.enum(['all', 'responsible', 'collaborating']),
  source: z.enum(SOURCES).nullable(),
  level: z.enum(LEVELS).nullable(),
  ownerId: idSchema.nullable(),
});

export type CustomerFilters = z.infer<typeof customerFiltersSchema>;
export type CustomerScope = CustomerFilters['scope'];

export function matchesCustomerFilters(
  customer: Customer,
  { scope, source, level, ownerId }: CustomerFilters,
  actorId: string,
): boolean {
  return (
    (scope !== 'responsible' || customer.ownerId === actorId) &&
    (scope !== 'collaborating' || customer.collaboratorIds.includes(actorId)) &&
    (source === null || customer.source === source) &&
    (level === null || customer.level === level) &&
    (ownerId === null || customer.ownerId === ownerId)
  );
}

export function buildCustomerSearchKey(customer: Customer): string {
  const { name, otherName, company, email, phone, otherPhone } = customer;
  return buildSearchKey([name, otherName, company, email, phone, otherPhone]);
}
