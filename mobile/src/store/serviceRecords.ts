import { createSearchMatcher } from '@sampan/domain/search/searchTerms';
import { matchesServiceFilters, type ServiceFilters } from '@sampan/domain/service-records/filters';
import { isOpenService, type ServiceRecord } from '@sampan/domain/service-records/schema';
import { buildServiceSearchKey } from '@sampan/domain/service-records/searchKey';
import { useCallback, useMemo } from 'react';

import { getCustomerSearchKey } from './customers';
import { useFilteredList } from './incrementalList';
import { memoizeByIdentity } from './memoize';
import { useTable } from './records';
import { compareStrings, createSortedListSelector } from './sortedList';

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
  const filteredServices = useFilteredList(
    useSortedServices(),
    useCallback((service) => matchesServiceFilters(service, filters), [filters]),
  );
  const customers = useTable('customers');
  return useMemo(() => {
    if (query.trim() === '') return filteredServices;
    const isMatch = createSearchMatcher(query);
    return filteredServices.filter((service) => {
      const customer = customers.get(service.customerId);
      return customer && isMatch(getServiceSearchKey(service) + getCustomerSearchKey(customer));
    });
  }, [filteredServices, customers, query]);
}
