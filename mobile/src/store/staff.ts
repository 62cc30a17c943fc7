import { buildSearchKey, createSearchMatcher } from '@sampan/domain/search/searchTerms';
import type { Staff } from '@sampan/domain/staff/schema';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useTable } from './records';
import { compareStrings, createSortedListSelector } from './sortedList';

const sortByName = createSortedListSelector<Staff>((first, second) =>
  compareStrings(first.displayName.toLowerCase(), second.displayName.toLowerCase()),
);

/** Includes disabled staff. */
export function useStaffList(): readonly Staff[] {
  return sortByName(useTable('staff'));
}

export function searchStaff<Member extends Staff>(
  staff: readonly Member[],
  query: string,
): Member[] {
  const isMatch = createSearchMatcher(query);
  return staff.filter(({ displayName, email }) => isMatch(buildSearchKey([displayName, email])));
}

export function useStaffNameLookup(): (staffId: string) => string {
  const { t } = useTranslation();
  const staff = useTable('staff');
  return useCallback(
    (staffId) => staff.get(staffId)?.displayName ?? t('common.unknownStaff'),
    [staff, t],
  );
}
