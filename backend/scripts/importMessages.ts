import {
  MAX_IMPORT_COLUMN_COUNT,
  MAX_IMPORT_MEGABYTES,
  MAX_IMPORT_ROW_COUNT,
  MAX_UNPACKED_MEGABYTES,
  type FileErrorCode,
  type Problem,
  type ProblemCode,
} from '@sampan/domain/import/schema';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@sampan/domain/validation/fields';

import type { ImportFileError } from '../src/modules/import/ImportFileError';
import { inspectFile } from '../src/modules/import/inspectFile';

const KEPT = 'The text is kept in notes.';

const PROBLEM_MESSAGES: Record<ProblemCode, string> = {
  noName: 'has no name or company. The row is left out.',
  repeatedRow: 'is a duplicate of an earlier row. The customer is added once.',
  surplusCells: `lies beyond the last column; check the row for an unquoted separator. ${KEPT}`,
  tooLong: `is shortened to ${MAX_NAME_LENGTH} characters. ${KEPT}`,
  notesTruncated: `is left out: notes hold at most ${MAX_NOTE_LENGTH} characters.`,
  invalidPhone: `is not a phone number of 8 to 15 digits. ${KEPT}`,
  roundedPhone: `has lost digits to a spreadsheet's scientific notation. ${KEPT}`,
  invalidEmail: `is not an e-mail address. ${KEPT}`,
  partlyRead: `was read only in part. ${KEPT}`,
  unknownSource: `is not a known source. ${KEPT}`,
  unknownLevel: `is not a level from A to D. ${KEPT}`,
  unclearOptOut: `is not yes, no or a date, and counts as an opt-out. ${KEPT}`,
  invalidDate: `is not a date. ${KEPT}`,
  futureDate: `is in the future. ${KEPT}`,
  unknownStaff: `does not match exactly one active staff member. ${KEPT}`,
  ownerNotAllowed: `is not the importer, who is not a manager. ${KEPT}`,
};

const FILE_ERROR_MESSAGES: Record<FileErrorCode, string> = {
  fileTooLarge: `The file exceeds the limit of ${MAX_IMPORT_MEGABYTES} MB. Split it.`,
  tooManyRows: `The file exceeds the limit of ${MAX_IMPORT_ROW_COUNT.toLocaleString('en')} rows. Split it.`,
  tooManyColumns: `The file exceeds the limit of ${MAX_IMPORT_COLUMN_COUNT} columns.`,
  workbookTooLarge: `The workbook unpacks beyond the limit of ${MAX_UNPACKED_MEGABYTES} MB or 10 million cells. Copy the customer rows into a new workbook.`,
  legacyOrLockedWorkbook:
    'This is an old .xls or a password-protected workbook. Save it as .xlsx without a password, or as CSV UTF-8.',
  invalidWorkbook:
    'The file is damaged or is not an .xlsx workbook. Save it as .xlsx or CSV UTF-8.',
  invalidEncoding:
    'The file is not valid in its text encoding (UTF-8 unless --encoding names another).',
  unclosedQuote: 'A quotation mark opens a cell and does not close it.',
  invalidVCard: 'The vCard is incomplete or has no supported VERSION.',
  noRows: 'The file is empty.',
  sheetNotFound: 'The file has no non-empty sheet with the name given by --sheet.',
  noNameColumn: 'No header names a name or company column. Add a header such as "Name".',
};

export function describeProblem({ line, field, code, excerpt }: Problem) {
  return { line, field, message: `"${excerpt}" ${PROBLEM_MESSAGES[code]}` };
}

async function listEncodingChoices(bytes: Uint8Array): Promise<string[]> {
  const inspection = await inspectFile(bytes);
  if (inspection.status !== 'needsEncoding') return [];
  return inspection.choices.map(
    ({ encoding, samples }) => `  --encoding ${encoding} reads: ${samples.join(' | ')}`,
  );
}

export async function describeFileError({ code, line }: ImportFileError, bytes: Uint8Array) {
  const message = (line === null ? '' : `Line ${line}: `) + FILE_ERROR_MESSAGES[code];
  const choices = code === 'invalidEncoding' ? await listEncodingChoices(bytes) : [];
  return [message, ...choices].join('\n');
}
