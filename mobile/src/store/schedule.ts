import type { ScheduleEntry } from '@sampan/domain/schedule/schema';
import { occursBetween } from '@sampan/domain/schedule/timing';
import { getEndOfDay, getStartOfDay, type CalendarDate } from '@sampan/domain/time/hongKongTime';
import { useMemo } from 'react';

import { useTable } from './records';
import { useActor } from './session/hooks';
import { createSortedListSelector } from './sortedList';

const sortByStart = createSortedListSelector<ScheduleEntry>(
  (first, second) => first.start - second.start,
);

/** The entries that `staffId` owns or takes part in, or everyone's when null, in start order. */
export function useScheduleEntries(staffId: string | null): readonly ScheduleEntry[] {
  const entries = sortByStart(useTable('scheduleEntries'));
  return useMemo(
    () =>
      staffId === null ? entries : entries.filter(({ viewerIds }) => viewerIds.includes(staffId)),
    [entries, staffId],
  );
}

export function useOwnScheduleEntries(): readonly ScheduleEntry[] {
  return useScheduleEntries(useActor().id);
}

export function selectEntriesOn(
  entries: readonly ScheduleEntry[],
  date: CalendarDate,
): ScheduleEntry[] {
  const [from, to] = [getStartOfDay(date), getEndOfDay(date)];
  return entries.filter((entry) => occursBetween(entry, from, to));
}
