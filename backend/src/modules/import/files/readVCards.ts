// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- libqp ships no types, and other workspaces compile this file too.
/// <reference path="./libqp.d.ts" />
import { MAX_IMPORT_ROW_COUNT } from '@sampan/domain/import/schema';
import { decode as decodeQuotedPrintable } from 'libqp';
import VCard from 'vcf';

import { ImportFileError } from '../ImportFileError';
import { decodeText } from './decodeText';
import { classifyPhoneLabel, type PhoneKind } from './headers';
import { cleanCell, type SourceRow } from './sourceRow';

/** vcf copies a property's parameters onto the property. */
type Property = VCard.Property &
  Partial<Record<'encoding' | 'charset' | 'group' | 'type', string | string[]>>;

export const VCARD_START = /^[ \t]*BEGIN:VCARD[ \t]*$/im;
const VCARD_END = /^\s*END:VCARD\s*$/i;
const QUOTED_PRINTABLE_PROPERTY = /^[^:]*QUOTED-PRINTABLE/i;
const SOFT_LINE_BREAK = /=[ \t]*$/;
const COMPONENT_SEPARATOR = /(?<!\\);/;

function unescapeValue(value: string): string {
  return value.replace(/\\([nN,;:\\])/g, (_match, character: string) =>
    character.toLowerCase() === 'n' ? '\n' : character,
  );
}

/** The card's values, under headers that `proposeMapping` knows. */
function readCard(card: VCard, fileEncoding: string | undefined): Record<string, string> {
  const listProperties = (name: string): Property[] => [card.data[name] ?? []].flat();
  const decodeValue = (property: Property) => {
    const value = property.valueOf() ?? '';
    if (!/quoted-printable/i.test(`${property.encoding} ${property.type}`)) return value;
    const bytes = decodeQuotedPrintable(Buffer.from(value));
    return decodeText(bytes, property.charset?.toString() ?? fileEncoding);
  };
  const joinValues = (properties: Property[]) =>
    properties.map((property) => unescapeValue(decodeValue(property))).join('\n');
  const readText = (name: string) => joinValues(listProperties(name));
  const readComponents = (name: string) =>
    listProperties(name).map((property) =>
      decodeValue(property).split(COMPONENT_SEPARATOR).map(unescapeValue),
    );

  // Apple and Google put a custom label in a separate property of the same group.
  const labelsByGroup = new Map(
    listProperties('xAbLabel').map((label) => [label.group, label.valueOf()]),
  );
  const readPhones = (kind: PhoneKind) =>
    joinValues(
      listProperties('tel').filter(
        ({ type, group }) => classifyPhoneLabel([type, labelsByGroup.get(group)].join()) === kind,
      ),
    );

  const [familyName = '', givenName = '', middleName = ''] = readComponents('n')[0] ?? [];
  const [company = '', ...departments] = readComponents('org')[0] ?? [];
  const fullNames = listProperties('fn');
  return {
    Name: joinValues(fullNames.slice(0, 1)),
    'Family name': familyName,
    'Given name': givenName,
    'Middle name': middleName,
    Nickname: joinValues([...fullNames.slice(1), ...listProperties('nickname')]),
    Company: company,
    Mobile: readPhones('mobile'),
    Phone: readPhones('phone'),
    'E-mail': readText('email'),
    Notes: readText('note'),
    Fax: readPhones('fax'),
    Department: departments.join(' '),
    'Job title': readText('title'),
    Address: readComponents('adr')
      .map((components) => components.filter(Boolean).join(', '))
      .join('\n'),
    Website: readText('url'),
    Birthday: readText('bday'),
  };
}

/** Yields each card's lines, with the quoted-printable soft line breaks that vcf ignores removed. */
function* splitCards(text: string): Generator<{ line: number; cardLines: string[] }> {
  let card: { line: number; cardLines: string[] } | undefined;
  let continuedText = '';

  for (const [index, lineText] of text.split('\n').entries()) {
    if (VCARD_START.test(lineText)) {
      if (card) throw new ImportFileError('invalidVCard', card.line);
      card = { line: index + 1, cardLines: [] };
    } else if (VCARD_END.test(lineText)) {
      if (!card) throw new ImportFileError('invalidVCard', index + 1);
      card.cardLines.push(continuedText);
      yield card;
      card = undefined;
      continuedText = '';
    } else if (
      SOFT_LINE_BREAK.test(lineText) &&
      (continuedText || QUOTED_PRINTABLE_PROPERTY.test(lineText))
    ) {
      continuedText += lineText.replace(SOFT_LINE_BREAK, '');
    } else {
      card?.cardLines.push(continuedText + lineText);
      continuedText = '';
    }
  }
  if (card) throw new ImportFileError('invalidVCard', card.line);
}

function parseCard(cardLines: string[], line: number): VCard {
  const contentLines = cardLines.filter((lineText) => lineText.trim() !== '');
  try {
    return new VCard().parse(['BEGIN:VCARD', ...contentLines, 'END:VCARD'].join(VCard.EOL));
  } catch {
    throw new ImportFileError('invalidVCard', line);
  }
}

/** Returns a header row and one row for each card. `text` must have LF line ends. */
export function readVCards(text: string, fileEncoding: string | undefined): SourceRow[] {
  const rows: SourceRow[] = [];
  for (const { line, cardLines } of splitCards(text)) {
    if (rows.length > MAX_IMPORT_ROW_COUNT) throw new ImportFileError('tooManyRows');
    const valuesByHeader = readCard(parseCard(cardLines, line), fileEncoding);
    if (rows.length === 0) rows.push({ line, cells: Object.keys(valuesByHeader) });
    rows.push({ line, cells: Object.values(valuesByHeader).map(cleanCell) });
  }
  return rows;
}
