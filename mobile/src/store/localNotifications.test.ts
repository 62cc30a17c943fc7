import { HOUR_MS } from '@sampan/domain/time/durations';
import { toInstant } from '@sampan/domain/time/hongKongTime';
import { expect, test } from 'vitest';

import { buildScheduleEntry } from '../../../dev/sample/recordBuilders';
import { planLocalNotifications } from './localNotifications';

const FRIDAY_MORNING = toInstant('2027-01-15', '08:00');
const planWith = (input) =>
  planLocalNotifications({
    entries: [],
    customers: [],
    mutedGroups: [],
    locale: 'en',
    now: FRIDAY_MORNING,
    ...input,
  });
const buildEntryIn = (hourCount) =>
  buildScheduleEntry({
    id: `entry${hourCount}`,
    ownerId: 'amy',
    title: 'Review',
    start: FRIDAY_MORNING + hourCount * HOUR_MS,
    reminderMinutes: 0,
  });

test('only the 64 soonest reminders are planned', () => {
  const entries = Array.from({ length: 100 }, (_, index) => buildEntryIn(100 - index));

  const notifications = planWith({ entries });

  expect([notifications.length, notifications.at(-1).target.entryId]).toEqual([64, 'entry64']);
});

test('an entry that is over takes no slot', () => {
  expect(planWith({ entries: [buildEntryIn(-2)] })).toEqual([]);
});

test('a muted group is not planned', () => {
  expect(planWith({ entries: [buildEntryIn(2)], mutedGroups: ['reminders'] })).toEqual([]);
});

test('the first digest for an action due on Saturday rings on Monday at 09:00', () => {
  const [digest] = planWith({ customers: [{ nextActionAt: toInstant('2027-01-16', '10:00') }] });

  expect(digest).toMatchObject({ fireAt: toInstant('2027-01-18', '09:00'), body: '1 customer' });
});
