import type { DateOrder } from '@sampan/domain/import/schema';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@sampan/domain/time/durations';
import { getStartOfDay, HONG_KONG_OFFSET_MS } from '@sampan/domain/time/hongKongTime';
import { calendarDateSchema } from '@sampan/domain/validation/fields';

const MAX_DATE_LENGTH = 60;
const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
/** A two-digit year from this value up is in the 1900s. */
const CENTURY_PIVOT = 70;

/** Days since `SPREADSHEET_EPOCH`, as a date cell shows when it has lost its format. */
const SERIAL_NUMBER = /^\d{5}(\.\d+)?$/;
const SPREADSHEET_EPOCH = getStartOfDay('1899-12-30');

const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*|\(?(星期|[週周])[一二三四五六日天]\)?/;
const TIME =
  /(?:(?<=\d)t|\s|(?<=日))(?<prefix>上午|下午)?\s*(?<hour>\d{1,2}):(?<minute>[0-5]\d)(?::(?<second>[0-5]\d)(?:\.\d+)?)?\s*(?<suffix>am|pm)?\s*(?:hkt|(?<utc>z|utc|gmt)?(?:(?<sign>[+-])(?<offsetHour>\d{1,2}):?(?<offsetMinute>\d\d)?)?)$/;

// These match a date whose parts `splitDateTime` has separated with single spaces.
const NUMERIC_YEAR_LAST = /^(\d{1,2}) (\d{1,2}) (\d{4}|\d{2})$/;
const UNAMBIGUOUS_FORMATS = [
  /^(?<year>\d{4}) (?<month>\d{1,2}|[a-z]{3,}) (?<day>\d{1,2})$/,
  /^(?<year>\d{4})(?<month>\d{2})(?<day>\d{2})$/,
  /^(?<day>\d{1,2}) ?(?<month>[a-z]{3,}) ?(?<year>\d{4}|\d{2})$/,
  /^(?<month>[a-z]{3,}) (?<day>\d{1,2}) (?<year>\d{4}|\d{2})$/,
];

type Parts = Partial<Record<string, string>>;

function splitDateTime(text: string): { dateText: string; time: Parts | undefined } {
  const normalized = text
    .slice(0, MAX_DATE_LENGTH)
    .normalize('NFKC')
    .toLowerCase()
    .replace(WEEKDAY, '');
  const dateText = normalized
    .replace(TIME, '')
    .replace(/^(?=\d{2}年)/, '20')
    .replace(/(?<=\d)(st|nd|rd|th)\b/, '')
    .replace(/[\s,./年月日號号-]+/g, ' ')
    .trim();
  return { dateText, time: TIME.exec(normalized)?.groups };
}

function matchDate(dateText: string, order: DateOrder): Parts | undefined {
  const [, first, second, year] = NUMERIC_YEAR_LAST.exec(dateText) ?? [];
  if (year === undefined) {
    return UNAMBIGUOUS_FORMATS.map((format) => format.exec(dateText)?.groups).find(Boolean);
  }
  return order === 'dayFirst'
    ? { day: first, month: second, year }
    : { day: second, month: first, year };
}

function toStartOfDay({ year = '', month = '', day = '' }: Parts): number | undefined {
  const century = Number(year) < CENTURY_PIVOT ? '20' : '19';
  const monthNumber = Number(month) || MONTH_NAMES.findIndex((name) => name.startsWith(month)) + 1;
  const date = [
    year.padStart(4, century),
    String(monthNumber).padStart(2, '0'),
    day.padStart(2, '0'),
  ].join('-');
  return calendarDateSchema.safeParse(date).success ? getStartOfDay(date) : undefined;
}

function getUtcOffset({ utc, sign, offsetHour, offsetMinute = '0' }: Parts): number {
  if (!sign) return utc ? 0 : HONG_KONG_OFFSET_MS;
  const offset = Number(offsetHour) * HOUR_MS + Number(offsetMinute) * MINUTE_MS;
  return sign === '-' ? -offset : offset;
}

/** Milliseconds from the start of the Hong Kong day that has the written date. */
function toTimeOfDay(time: Parts): number | undefined {
  let hour = Number(time.hour);
  if (hour > 23) return undefined;
  const meridiem = time.prefix ?? time.suffix;
  if (meridiem) hour = (hour % 12) + (meridiem === 'pm' || meridiem === '下午' ? 12 : 0);
  const clockTime =
    hour * HOUR_MS + Number(time.minute) * MINUTE_MS + Number(time.second ?? 0) * SECOND_MS;
  return clockTime + HONG_KONG_OFFSET_MS - getUtcOffset(time);
}

function parseInstant(text: string, order: DateOrder): number | undefined {
  if (SERIAL_NUMBER.test(text)) return SPREADSHEET_EPOCH + Math.round(Number(text) * DAY_MS);
  const { dateText, time } = splitDateTime(text);
  const date = matchDate(dateText, order);
  const startOfDay = date && toStartOfDay(date);
  const timeOfDay = time ? toTimeOfDay(time) : 0;
  return startOfDay === undefined || timeOfDay === undefined ? undefined : startOfDay + timeOfDay;
}

/** Returns epoch ms, or undefined unless `text` is a date from 1970 on. The default zone is HKT. */
export function parseDate(text: string, order: DateOrder): number | undefined {
  const instant = parseInstant(text, order);
  return instant !== undefined && instant > 0 ? instant : undefined;
}

/** Day first unless more of `texts` fit only month first. Null when the order affects none. */
export function detectDateOrder(texts: readonly string[]): DateOrder | null {
  const matches = texts
    .map((text) => NUMERIC_YEAR_LAST.exec(splitDateTime(text).dateText))
    .filter((match) => match !== null);
  if (matches.length === 0) return null;
  const dayFirstCount = matches.filter(([, first]) => Number(first) > 12).length;
  const monthFirstCount = matches.filter(([, , second]) => Number(second) > 12).length;
  return monthFirstCount > dayFirstCount ? 'monthFirst' : 'dayFirst';
}
