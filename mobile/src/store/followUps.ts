import { getFollowUpQueryFilters, type FollowUpFilters } from '@sampan/domain/follow-ups/filters';
import type { FollowUp } from '@sampan/domain/follow-ups/schema';
import { matchesFilters } from '@sampan/domain/records/query';
import { getStartOfDay } from '@sampan/domain/time/hongKongTime';
import { useMemo } from 'react';

import { useTable } from './records';
import { createSortedListSelector } from './sortedList';
import { useAutomaticPaging, useOlderRecords } from './useOlderRecords';

/** Enough rows to fill a screen, after which scrolling requests further pages. */
const MIN_ROW_COUNT = 10;

const sortNewestFirst = createSortedListSelector<FollowUp>(
  (first, second) => second.occurredAt - first.occurredAt,
);

/** The matching follow-ups, newest first and without gaps. `filters` must be memoized. */
export function useFollowUpList(filters: FollowUpFilters) {
  const queryFilters = useMemo(() => getFollowUpQueryFilters(filters), [filters]);
  const { from } = filters.dateRange;
  const older = useOlderRecords('followUps', queryFilters, from ? getStartOfDay(from) : null);
  const { completeAfter } = older;

  const sortedFollowUps = sortNewestFirst(useTable('followUps'));
  const followUps = useMemo(
    () =>
      sortedFollowUps.filter(
        (followUp) => followUp.occurredAt > completeAfter && matchesFilters(followUp, queryFilters),
      ),
    [sortedFollowUps, completeAfter, queryFilters],
  );
  useAutomaticPaging(older, followUps.length < MIN_ROW_COUNT);
  return { followUps, older };
}
