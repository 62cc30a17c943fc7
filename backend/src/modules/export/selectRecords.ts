import { RequestRejectedError } from '@sampan/domain/api/callable';
import {
  buildCustomerSearchKey,
  matchesCustomerFilters,
  type CustomerFilters,
} from '@sampan/domain/customers/filters';
import { MAX_EXPORT_ROW_COUNT } from '@sampan/domain/export/api';
import { getFollowUpQueryFilters, type FollowUpFilters } from '@sampan/domain/follow-ups/filters';
import { createSearchMatcher } from '@sampan/domain/search/searchTerms';
import { matchesServiceFilters, type ServiceFilters } from '@sampan/domain/service-records/filters';
import { buildServiceSearchKey } from '@sampan/domain/service-records/searchKey';

import type { Database } from '../../common/database';
import type { RecordQuery } from '../../common/records';
import { scanLiveRecords } from '../../common/scanRecords';
import type { WithCustomer } from './columns';

function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_EXPORT_ROW_COUNT) throw new RequestRejectedError('exportTooLarge');
}

async function collectMatches<Item>(
  items: AsyncIterable<Item>,
  isMatch: (item: Item) => boolean = () => true,
) {
  const matches: Item[] = [];
  for await (const item of items) {
    if (isMatch(item)) matches.push(item);
    assertRowCount(matches.length);
  }
  return matches;
}

/** Omits the children of a deleted customer, which a trigger removes only later. */
async function attachCustomers<Child extends { customerId: string }>(
  database: Database,
  children: Child[],
): Promise<WithCustomer<Child>[]> {
  const customerIds = new Set(children.map(({ customerId }) => customerId));
  const customers = await collectMatches(scanLiveRecords(database, 'customers'), ({ id }) =>
    customerIds.has(id),
  );
  const customersById = new Map(customers.map((customer) => [customer.id, customer]));
  return children.flatMap((child) => {
    const customer = customersById.get(child.customerId);
    return customer ? { ...child, customer } : [];
  });
}

export async function selectCustomers(
  database: Database,
  { filters, query }: { filters: CustomerFilters; query: string },
  actorId: string,
) {
  const matchesQuery = createSearchMatcher(query);
  const customers = await collectMatches(
    scanLiveRecords(database, 'customers'),
    (customer) =>
      matchesCustomerFilters(customer, filters, actorId) &&
      matchesQuery(buildCustomerSearchKey(customer)),
  );
  return customers.sort((first, second) => second.createdAt - first.createdAt);
}

export async function selectFollowUps(
  database: Database,
  { filters }: { filters: FollowUpFilters },
) {
  const query: RecordQuery = {
    filters: getFollowUpQueryFilters(filters),
    orderBy: [
      ['occurredAt', 'desc'],
      ['id', 'desc'],
    ],
  };
  assertRowCount(await database.countDocuments({ collection: 'followUps', ...query }));
  return attachCustomers(
    database,
    await collectMatches(scanLiveRecords(database, 'followUps', query)),
  );
}

export async function selectServices(
  database: Database,
  { filters, query }: { filters: ServiceFilters; query: string },
) {
  const matchesQuery = createSearchMatcher(query);
  const services = await collectMatches(scanLiveRecords(database, 'serviceRecords'), (service) =>
    matchesServiceFilters(service, filters),
  );
  return (await attachCustomers(database, services))
    .filter((service) =>
      matchesQuery(buildServiceSearchKey(service) + buildCustomerSearchKey(service.customer)),
    )
    .sort((first, second) => second.startDate.localeCompare(first.startDate));
}
