import ICAL from 'ical.js';
import { expect, test } from 'vitest';

import { buildScheduleEntry } from '../../../dev/sample/recordBuilders';
import { toInstant } from '../time/hongKongTime';
import { buildCalendarFile } from './calendarFile';

const buildFile = (fields) =>
  buildCalendarFile(
    buildScheduleEntry({
      id: 'fair',
      ownerId: 'amy',
      title: 'Fair',
      start: toInstant('2027-08-14', '00:00'),
      ...fields,
    }),
    0,
  );

test('an all-day entry on 14 to 16 August ends on the 17th', () => {
  const file = buildFile({ allDay: true, end: toInstant('2027-08-16', '23:59') });

  expect(file).toContain('DTSTART;VALUE=DATE:20270814\r\nDTEND;VALUE=DATE:20270817\r\n');
});

test('a timed entry is written in UTC', () => {
  expect(buildFile({})).toContain('DTSTART:20270813T160000Z\r\n');
});

test('a long Chinese title with separators is read back unchanged', () => {
  const title = `${'周年申報'.repeat(20)}; a, b`;

  const event = new ICAL.Component(ICAL.parse(buildFile({ title }))).getFirstSubcomponent('vevent');

  expect(event.getFirstPropertyValue('summary')).toBe(title);
});

test('a line break in a title adds no property', () => {
  expect(buildFile({ title: 'Lunch\r\nURL:https://other.example' })).not.toMatch(/^URL/m);
});
