import type { Staff } from '../staff/schema';
import type { NoticeContent } from './schema';

/** What a person can turn off. */
export const NOTICE_GROUPS = ['reminders', 'scheduleChanges', 'customers', 'dailyDigest'] as const;
export type NoticeGroup = (typeof NOTICE_GROUPS)[number];

const GROUPS_BY_KIND: Record<NoticeContent['kind'], NoticeGroup> = {
  reminder: 'reminders',
  entryCreated: 'scheduleChanges',
  entryChanged: 'scheduleChanges',
  entryCancelled: 'scheduleChanges',
  customerAssigned: 'customers',
  customerShared: 'customers',
  customersImported: 'customers',
  customersHandedOver: 'customers',
  dailyDigest: 'dailyDigest',
};

export function getNoticeGroup(content: NoticeContent): NoticeGroup {
  return GROUPS_BY_KIND[content.kind];
}

export function acceptsNotice(recipient: Staff, content: NoticeContent): boolean {
  return recipient.active && !recipient.mutedNoticeGroups.includes(getNoticeGroup(content));
}
