import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { buildCustomer } from '../../../dev/sample/recordBuilders';
import { toCalendarDate, toInstant } from '../time/hongKongTime';
import { buildCallList, isUnloggedMeeting } from './callList';
import { DEFAULT_COLD_AFTER_DAYS } from './firmSettings';
import { getNextWorkingDay, suggestNextActionDate } from './nextActionDates';

const TODAY = '2027-03-15';
const getNoon = (date) => toInstant(date, '12:00');
const createCustomer = (fields) =>
  buildCustomer({
    id: 'chan',
    name: 'Chan',
    ownerId: 'amy',
    createdAt: getNoon('2026-01-01'),
    ...fields,
  });
const getReason = (fields, today = TODAY) =>
  buildCallList([createCustomer(fields)], today, DEFAULT_COLD_AFTER_DAYS)[0]?.reason;

test('calls are ordered by urgency, then level, then longest wait', () => {
  const expectedOrder = [
    { id: 'overdue-a', level: 'A', nextActionAt: getNoon('2027-03-14') },
    { id: 'overdue-c-longer', level: 'C', nextActionAt: getNoon('2027-03-01') },
    { id: 'overdue-c', level: 'C', nextActionAt: getNoon('2027-03-10') },
    { id: 'due-a', level: 'A', nextActionAt: getNoon(TODAY) },
    { id: 'cold-a', level: 'A' },
  ].map(createCustomer);

  const calls = buildCallList([...expectedOrder].reverse(), TODAY, DEFAULT_COLD_AFTER_DAYS);

  expect(calls.map(({ customer }) => customer)).toEqual(expectedOrder);
});

test.each([
  ['2027-03-15T15:59:59Z', 'dueToday'],
  ['2027-03-15T16:00:00Z', 'overdue'],
  ['2027-03-14T15:59:59Z', undefined],
])('at %s an action on 15 March is %s', (now, expected) => {
  expect(getReason({ nextActionAt: getNoon(TODAY) }, toCalendarDate(Date.parse(now)))).toBe(
    expected,
  );
});

describe('going cold', () => {
  test.each([
    ['A', '2027-03-08', '2027-03-09'],
    ['B', '2027-03-01', '2027-03-02'],
    ['C', '2027-02-13', '2027-02-14'],
    ['D', '2027-01-14', '2027-01-15'],
  ])('level %s is cold if last reached on %s but not on %s', (level, coldDate, warmDate) => {
    expect(getReason({ level, lastReachedAt: toInstant(coldDate, '23:59') })).toBe('goingCold');
    expect(getReason({ level, lastReachedAt: toInstant(warmDate, '00:00') })).toBeUndefined();
  });

  test.each([
    ['a new customer', { createdAt: getNoon('2027-03-14') }],
    ['a closed deal', { stage: 'won' }],
    ['a customer who opted out', { noMarketingAt: 1 }],
    ['a customer with a later next action', { nextActionAt: getNoon('2027-06-01') }],
    ['a customer contacted just before an import', { importedContactAt: getNoon('2027-03-10') }],
  ])('does not apply to %s', (_description, fields) => {
    expect(getReason(fields)).toBeUndefined();
  });

  test('counts from a backdated contact, even one before the creation', () => {
    expect(getReason({ createdAt: getNoon(TODAY), lastReachedAt: getNoon('2027-01-01') })).toBe(
      'goingCold',
    );
  });
});

test('a suggested date that falls on a weekend moves to Monday', () => {
  expect(suggestNextActionDate('A', 'contacted', '2027-03-17')).toBe('2027-03-22');
});

test.each(['Asia/Hong_Kong', 'America/Vancouver', 'Pacific/Kiritimati'])(
  'in %s the working day after Friday is Monday',
  (timeZone) => {
    onTestFinished(() => vi.unstubAllEnvs());
    vi.stubEnv('TZ', timeZone);

    expect(getNextWorkingDay('2027-03-19')).toBe('2027-03-22');
  },
);

test.each([
  ['has ended with nothing logged', '12:00', null, true],
  ['is still running', '10:30', null, false],
  ['was logged at its start time', '12:00', toInstant(TODAY, '10:00'), false],
])('a meeting that %s', (_description, time, lastFollowUpAt, expected) => {
  const entry = { start: toInstant(TODAY, '10:00'), end: toInstant(TODAY, '11:00') };

  expect(isUnloggedMeeting(entry, { lastFollowUpAt }, toInstant(TODAY, time))).toBe(expected);
});
