import type { ImportField } from '@sampan/domain/import/schema';

import { isMobilePhone, parseEmails, parsePhones, type ParsedValues } from './parseContacts';
import type { Cell, RowReader } from './RowReader';

/** Returns one cell for each valid value in the columns of `field`. */
function readValues(
  reader: RowReader,
  field: ImportField,
  parse: (text: string) => ParsedValues,
): Cell[] {
  return reader.getCells(field).flatMap((cell) => {
    const { values, problem } = parse(cell.text);
    if (problem) reader.rejectCell(cell, problem);
    return values.map((text) => ({ ...cell, text }));
  });
}

function removeRepeats(cells: readonly Cell[]): Cell[] {
  return [...new Map(cells.map((cell) => [cell.text, cell])).values()];
}

/** A mobile comes first, and numbers after the second go to the notes. */
export function readPhones(reader: RowReader) {
  const mobiles = readValues(reader, 'mobile', parsePhones);
  const phones = readValues(reader, 'phone', parsePhones);
  const [phone, ...remainingPhones] = removeRepeats([
    ...mobiles,
    ...phones.filter(({ text }) => isMobilePhone(text)),
    ...phones,
  ]);
  const [otherPhone, ...surplusPhones] = removeRepeats([
    ...remainingPhones,
    ...readValues(reader, 'otherPhone', parsePhones),
  ]);
  for (const cell of surplusPhones) reader.keepInNotes(cell);
  return { phone: phone?.text ?? null, otherPhone: otherPhone?.text ?? null };
}

/** Addresses after the first go to the notes. */
export function readEmail(reader: RowReader): string | null {
  const [email, ...surplusEmails] = removeRepeats(readValues(reader, 'email', parseEmails));
  for (const cell of surplusEmails) reader.keepInNotes(cell);
  return email?.text ?? null;
}
