import type { Customer } from '@sampan/domain/customers/schema';
import { getNoticeGroup } from '@sampan/domain/notices/groups';
import { formatNotice } from '@sampan/domain/notices/noticeText';
import { buildEntryNotice, type NoticeContent } from '@sampan/domain/notices/schema';
import type { ScheduleEntry } from '@sampan/domain/schedule/schema';
import { getReminderId, getReminderTime, isReminderActive } from '@sampan/domain/schedule/timing';
import type { Locale } from '@sampan/domain/staff/schema';
import { DAYS_PER_WEEK, isWeekday } from '@sampan/domain/time/calendar';
import {
  addCalendarDays,
  getEndOfDay,
  toCalendarDate,
  toInstant,
} from '@sampan/domain/time/hongKongTime';
import { DAILY_DIGEST_TIME } from '@sampan/domain/today/callList';

import type { LocalNotification } from '../services/device/notificationTypes';

/** iOS keeps only 64 pending notifications. */
const MAX_NOTIFICATION_COUNT = 64;

type PlannedNotice = Omit<LocalNotification, 'title' | 'body'> & { content: NoticeContent };

function planReminders(entries: readonly ScheduleEntry[], now: number): PlannedNotice[] {
  return entries.flatMap((entry) => {
    const fireAt = getReminderTime(entry);
    // An active reminder stays listed, or an inexact Android alarm could be cancelled before it rings.
    if (fireAt === null || (fireAt <= now && !isReminderActive(entry, now))) return [];
    return {
      id: getReminderId(entry),
      fireAt,
      content: buildEntryNotice('reminder', entry),
      target: { screen: 'entry', entryId: entry.id },
    };
  });
}

function planDigests(customers: readonly Customer[], now: number): PlannedNotice[] {
  const dates = Array.from({ length: DAYS_PER_WEEK }, (_, offset) =>
    addCalendarDays(toCalendarDate(now), offset),
  );
  return dates.filter(isWeekday).flatMap((date) => {
    const endOfDay = getEndOfDay(date);
    const customerCount = customers.filter(
      ({ nextActionAt }) => nextActionAt !== null && nextActionAt <= endOfDay,
    ).length;
    if (customerCount === 0) return [];
    return {
      id: `digest_${date}`,
      fireAt: toInstant(date, DAILY_DIGEST_TIME),
      content: { kind: 'dailyDigest', customerCount },
      target: { screen: 'today' },
    };
  });
}

/** What a device rings by itself, soonest first, for one person's entries and call-list customers. */
export function planLocalNotifications(input: {
  entries: readonly ScheduleEntry[];
  customers: readonly Customer[];
  mutedGroups: readonly string[];
  locale: Locale;
  now: number;
}): LocalNotification[] {
  const { entries, customers, mutedGroups, locale, now } = input;
  return [...planReminders(entries, now), ...planDigests(customers, now)]
    .filter(({ content }) => !mutedGroups.includes(getNoticeGroup(content)))
    .sort((first, second) => first.fireAt - second.fireAt)
    .slice(0, MAX_NOTIFICATION_COUNT)
    .map(({ content, ...notification }) => ({ ...notification, ...formatNotice(content, locale) }));
}
