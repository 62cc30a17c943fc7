import type { ImportField } from '@sampan/domain/import/schema';
import { foldText } from '@sampan/domain/search/foldText';
import { MAX_NAME_LENGTH } from '@sampan/domain/validation/fields';

import { toSingleLine, truncateText } from './cellText';
import type { RowReader } from './RowReader';

const FAMILY_NAME_FIRST_SCRIPTS = /^[\p{sc=Han}\p{sc=Hangul}\p{sc=Hiragana}\p{sc=Katakana} ]+$/u;
const HAN_CHARACTER_OR_WORD = /\p{sc=Han}|[^\P{L}\p{sc=Han}]+/gu;

function joinWords(...words: string[]): string {
  return words.filter(Boolean).join(' ');
}

function listWords(name: string): string[] {
  return foldText(name).match(HAN_CHARACTER_OR_WORD) ?? [];
}

function joinName(familyName: string, givenName: string, middleName: string): string {
  // Android stores the first character of a two-character given name as the middle name.
  const familyNameFirst = familyName + middleName + givenName;
  return FAMILY_NAME_FIRST_SCRIPTS.test(familyNameFirst)
    ? familyNameFirst
    : joinWords(givenName, middleName, familyName);
}

function limitLength(reader: RowReader, field: ImportField, header: string, text: string): string {
  const limitedText = truncateText(text, MAX_NAME_LENGTH);
  if (limitedText !== text) reader.rejectCell({ field, header, text }, 'tooLong');
  return limitedText;
}

/** Returns the empty string when the row has no cell for `field`. */
export function readShortText(reader: RowReader, field: ImportField): string {
  const cell = reader.takeCell(field);
  return cell ? limitLength(reader, field, cell.header, toSingleLine(cell.text)) : '';
}

function containsWords(text: string, part: string): boolean {
  const words = listWords(text);
  return listWords(part).every((word) => words.includes(word));
}

/** Returns the person's name, and a second one if the full and split columns name them differently. */
function readPersonNames(reader: RowReader): string[] {
  const fullName = readShortText(reader, 'name');
  const familyName = readShortText(reader, 'familyName');
  const givenName = readShortText(reader, 'givenName');
  const middleName = readShortText(reader, 'middleName');
  const joinedName = joinName(familyName, givenName, middleName);
  if (!fullName || !joinedName) return [fullName || joinedName];

  // Address books set to English write the full name of 陳大文 as "大文 陳".
  if (fullName === joinWords(givenName, middleName, familyName)) return [joinedName];
  if (containsWords(fullName, familyName || givenName)) return [fullName];
  // Beside "Surname" alone, a "Name" column holds the given name.
  return givenName ? [fullName, joinedName] : [joinName(familyName, fullName, middleName)];
}

/** `name` is empty when the row names neither a person nor a company. */
export function readNames(reader: RowReader) {
  const [personName, otherName = null, surplusName] = [
    ...readPersonNames(reader).map((text) => limitLength(reader, 'name', '', text)),
    readShortText(reader, 'otherName'),
  ].filter(Boolean);
  if (surplusName) reader.keepInNotes({ header: '', text: surplusName });
  const company = readShortText(reader, 'company');
  return { name: personName ?? company, otherName, company: company || null };
}
