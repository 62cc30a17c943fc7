import { createSearchMatcher } from '@sampan/domain/search/searchTerms';
import { matchesServiceFilters, type ServiceFilters } from '@sampan/domain/service-records/filters';
import { isOpenService, type ServiceRecord } from '@sampan/domain/service-records/schema';
import { buildServiceSearchKey } from '@sampan/domain/service-records/searchKey';
import { useMemo } from 'react';

import { getCustomerSearchKey } from './customers';
import { useTable } from './records';
import { compareStrings, createSortedListSelector, memoizeByIdentity } from './sortedList';

const LAST_DATE = '9999-12-31';

const getServiceSearchKey = memoizeByIdentity(buildServiceSearchKey);

const sortByUrgency = createSortedListSelector<ServiceRecord>((first, second) => {
  if (isOpenService(first) !== isOpenService(second)) return isOpenService(first) ? -1 : 1;
  return isOpenService(first)
    ? compareStrings(first.dueDate ?? LAST_DATE, second.dueDate ?? LAST_DATE)
    : compareStrings(second.startDate, first.startDate);
});

/** Open services by due date, then the others with the newest first. */
export function useSortedServices(): readonly ServiceRecord[] {
  return sortByUrgency(useTable('serviceRecords'));
}

export function useServiceList(filters: ServiceFilters, query: string): readonly ServiceRecord[] {
  const services = useSortedServices();
  const customers = useTable('customers');
  return useMemo(() => {
    const filteredServices = services.filter((service) => matchesServiceFilters(service, filters));
    if (query.trim() === '') return filteredServices;
    const isMatch = createSearchMatcher(query);
    return filteredServices.filter((service) => {
      const customer = customers.get(service.customerId);
      return customer && isMatch(getServiceSearchKey(service) + getCustomerSearchKey(customer));
    });
  }, [services, customers, filters, query]);
}
