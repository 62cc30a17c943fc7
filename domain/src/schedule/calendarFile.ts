import ICAL from 'ical.js';

import { addCalendarDays, toCalendarDate } from '../time/hongKongTime';
import type { ScheduleEntry } from './schema';

const toUtcTime = (instant: number) => ICAL.Time.fromJSDate(new Date(instant), true);
// ical.js escapes line feeds but not carriage returns, which would start a new property.
const toSingleLine = (text: string) => text.replace(/[\r\n]+/g, ' ');

/** The entry as an iCalendar (.ics) file. */
export function buildCalendarFile(entry: ScheduleEntry, now: number): string {
  const event = new ICAL.Event();
  event.uid = `${entry.id}@sampan`;
  event.sequence = entry.revision;
  event.summary = toSingleLine(entry.title);
  if (entry.location) event.location = toSingleLine(entry.location);
  event.component.addPropertyWithValue('dtstamp', toUtcTime(now));

  if (entry.allDay) {
    event.startDate = ICAL.Time.fromDateString(toCalendarDate(entry.start));
    // The end date is exclusive.
    event.endDate = ICAL.Time.fromDateString(addCalendarDays(toCalendarDate(entry.end), 1));
  } else {
    event.startDate = toUtcTime(entry.start);
    event.endDate = toUtcTime(entry.end);
  }

  const calendar = new ICAL.Component('vcalendar');
  calendar.addPropertyWithValue('version', '2.0');
  calendar.addPropertyWithValue('prodid', '-//Sampan//Schedule//EN');
  calendar.addSubcomponent(event.component);
  return `${calendar.toString()}\r\n`;
}
