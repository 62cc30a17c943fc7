import {
  buildCustomerSearchKey,
  matchesCustomerFilters,
  type CustomerFilters,
} from '@sampan/domain/customers/filters';
import type { Customer } from '@sampan/domain/customers/schema';
import { createSearchMatcher } from '@sampan/domain/search/searchTerms';
import { useCallback, useEffect, useMemo } from 'react';

import { createListMapper, useFilteredList } from './incrementalList';
import { memoizeByIdentity } from './memoize';
import { useTable } from './records';
import { useActor } from './session/hooks';
import { compareStrings, createSortedListSelector } from './sortedList';

export const CUSTOMER_SORT_ORDERS = ['newest', 'lastFollowUp', 'name'] as const;
export type CustomerSortOrder = (typeof CUSTOMER_SORT_ORDERS)[number];

const INDEXING_DELAY_MS = 50;
const INDEXING_SLICE_MS = 8;

export const getCustomerSearchKey = memoizeByIdentity(buildCustomerSearchKey);

const getSearchKeys = createListMapper(getCustomerSearchKey);

// Code point order puts Chinese names in radical and stroke order, after the Latin ones.
const getNameSortKey = memoizeByIdentity(({ name }: Customer) =>
  name.normalize('NFKD').toLowerCase(),
);

const SORTED_LIST_SELECTORS = {
  newest: createSortedListSelector<Customer>((first, second) => second.createdAt - first.createdAt),
  lastFollowUp: createSortedListSelector<Customer>(
    (first, second) => (second.lastFollowUpAt ?? 0) - (first.lastFollowUpAt ?? 0),
  ),
  name: createSortedListSelector<Customer>((first, second) =>
    compareStrings(getNameSortKey(first), getNameSortKey(second)),
  ),
};

export function useSortedCustomers(sortOrder: CustomerSortOrder): readonly Customer[] {
  return SORTED_LIST_SELECTORS[sortOrder](useTable('customers'));
}

export function searchCustomers(customers: readonly Customer[], query: string) {
  if (query.trim() === '') return customers;
  const isMatch = createSearchMatcher(query);
  const searchKeys = getSearchKeys(customers);
  return customers.filter((_, index) => isMatch(searchKeys[index] ?? ''));
}

/** Builds the search keys in short slices after the first paint, ahead of the first keystroke. */
function useBackgroundIndexing(customers: readonly Customer[]): void {
  useEffect(() => {
    const remainingCustomers = customers.values();
    const indexSlice = () => {
      const deadline = performance.now() + INDEXING_SLICE_MS;
      for (const customer of remainingCustomers) {
        getCustomerSearchKey(customer);
        if (performance.now() > deadline) {
          timer = setTimeout(indexSlice);
          return;
        }
      }
      getSearchKeys(customers);
    };
    let timer = setTimeout(indexSlice, INDEXING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [customers]);
}

export function useCustomerList(
  filters: CustomerFilters,
  sortOrder: CustomerSortOrder,
  query: string,
): readonly Customer[] {
  const actorId = useActor().id;
  const filteredCustomers = useFilteredList(
    useSortedCustomers(sortOrder),
    useCallback(
      (customer) => matchesCustomerFilters(customer, filters, actorId),
      [filters, actorId],
    ),
  );
  useBackgroundIndexing(filteredCustomers);
  return useMemo(() => searchCustomers(filteredCustomers, query), [filteredCustomers, query]);
}
