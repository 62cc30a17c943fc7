import { DEFAULT_LEVEL, DEFAULT_SOURCE } from '@sampan/domain/customers/schema';
import type { DateOrder } from '@sampan/domain/import/schema';
import { isInFuture } from '@sampan/domain/time/clockSkew';

import { parseLevel, parseOptOut, parseSource } from './parseChoices';
import { parseDate } from './parseDate';
import { readEmail, readPhones } from './readContacts';
import { readNames, readShortText } from './readNames';
import type { RowReader } from './RowReader';

interface DateContext {
  dateOrder: DateOrder;
  now: number;
}

function readLastContact(reader: RowReader, { dateOrder, now }: DateContext): number | null {
  const instants = reader.getCells('lastContact').flatMap((cell) => {
    const instant = parseDate(cell.text, dateOrder);
    if (instant !== undefined && !isInFuture(instant, now)) return [instant];
    reader.rejectCell(cell, instant === undefined ? 'invalidDate' : 'futureDate');
    return [];
  });
  return instants.length > 0 ? Math.max(...instants) : null;
}

/** Anything but a clear "no", in any opt-out column, opts the customer out. */
function readOptOut(reader: RowReader, { dateOrder, now }: DateContext) {
  const cells = reader.getCells('noMarketing').filter(({ text }) => parseOptOut(text) !== false);
  let noMarketingAt: number | null = null;
  for (const cell of cells.filter(({ text }) => !parseOptOut(text))) {
    const instant = parseDate(cell.text, dateOrder);
    if (instant === undefined || isInFuture(instant, now)) reader.rejectCell(cell, 'unclearOptOut');
    else noMarketingAt = instant;
  }
  return { noMarketing: cells.length > 0, noMarketingAt };
}

/** Reads every field except the owner, the collaborators and the notes. */
export function readCustomer(reader: RowReader, dateContext: DateContext) {
  return {
    ...readNames(reader),
    ...readPhones(reader),
    email: readEmail(reader),
    wechatId: readShortText(reader, 'wechatId') || null,
    source: reader.parseCell('source', parseSource, 'unknownSource') ?? DEFAULT_SOURCE,
    level: reader.parseCell('level', parseLevel, 'unknownLevel') ?? DEFAULT_LEVEL,
    ...readOptOut(reader, dateContext),
    importedContactAt: readLastContact(reader, dateContext),
  };
}
