import type { Notice } from '@sampan/domain/notices/schema';

import { useRecord, useTable } from './records';
import { useActor } from './session/hooks';
import { createSortedListSelector } from './sortedList';

const NO_MUTED_GROUPS: string[] = [];

const sortNewestFirst = createSortedListSelector<Notice>(
  (first, second) => second.createdAt - first.createdAt,
);

export function useNotices() {
  const notices = sortNewestFirst(useTable('notices'));
  return { notices, unreadNotices: notices.filter(({ readAt }) => readAt === null) };
}

export function useMutedNoticeGroups(): readonly string[] {
  return useRecord('staff', useActor().id)?.mutedNoticeGroups ?? NO_MUTED_GROUPS;
}
