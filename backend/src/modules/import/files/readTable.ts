import {
  hasNameColumn,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_COLUMN_COUNT,
  MAX_IMPORT_ROW_COUNT,
} from '@sampan/domain/import/schema';

import { ImportFileError } from '../ImportFileError';
import { decodeText } from './decodeText';
import { countKnownHeaders, HEADER_SEARCH_ROW_COUNT, proposeMapping } from './headers';
import { readDelimitedText } from './readDelimitedText';
import { readVCards, VCARD_START } from './readVCards';
import { readWorkbook } from './readWorkbook';
import { normalizeLineEnds, type SourceRow, type SourceSheet } from './sourceRow';

export interface ReadOptions {
  /** Of a text file without a byte-order mark. Defaults to UTF-8. */
  encoding?: string | null;
  /** Defaults to the first sheet whose header has a name column. */
  sheetName?: string | null;
}

export interface Table {
  /** The non-empty sheets of a workbook. */
  sheetNames: string[];
  sheetName: string | null;
  /** Without a known header, every entry of `headers` is empty and `rows` starts at the top. */
  hasKnownHeader: boolean;
  headers: string[];
  rows: SourceRow[];
}

const ZIP_SIGNATURE = '504b0304';
/** The container of both an .xls file and a password-protected .xlsx file. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';
const PHONE_OR_EMAIL = /\d{4} ?\d{4}|\w@\w/;
const TOTAL_ROW = /^((grand |sub-?)?total|[合總总小][計计]|總數|总数)([\s:：][\d\s.,$]*)?$/i;

async function readSheets(bytes: Uint8Array, encoding: string | undefined): Promise<SourceSheet[]> {
  if (bytes.length > MAX_IMPORT_BYTES) throw new ImportFileError('fileTooLarge');
  const signature = Buffer.from(bytes.subarray(0, 4)).toString('hex');
  if (signature === COMPOUND_FILE_SIGNATURE) throw new ImportFileError('legacyOrLockedWorkbook');
  if (signature === ZIP_SIGNATURE) return readWorkbook(bytes);

  const text = normalizeLineEnds(decodeText(bytes, encoding));
  // A delimited file can quote a whole card in a cell, but only after its header.
  const isVCard = text
    .trimStart()
    .split('\n', 2)
    .some((line) => VCARD_START.test(line));
  return [{ name: null, rows: isVCard ? readVCards(text, encoding) : readDelimitedText(text) }];
}

/** The row near the top with the most known headers. */
function findHeaderRow(rows: readonly SourceRow[]): SourceRow | undefined {
  let headerRow: SourceRow | undefined;
  let countToExceed = 0;
  for (const row of rows.slice(0, HEADER_SEARCH_ROW_COUNT)) {
    if (row.cells.some((cell) => PHONE_OR_EMAIL.test(cell))) {
      // Below a row of data, a single match is more likely a value, such as the source "WeChat".
      countToExceed = Math.max(countToExceed, 1);
      continue;
    }
    const headerCount = countKnownHeaders(row.cells.slice(0, MAX_IMPORT_COLUMN_COUNT));
    if (headerCount > countToExceed) {
      headerRow = row;
      countToExceed = headerCount;
    }
  }
  return headerRow;
}

function chooseSheet(sheets: SourceSheet[], sheetName: string | undefined): SourceSheet {
  const listsCustomers = ({ rows }: SourceSheet) =>
    rows.length > 1 && hasNameColumn(proposeMapping(findHeaderRow(rows)?.cells ?? []));
  const sheet =
    sheetName === undefined
      ? (sheets.find(listsCustomers) ?? sheets[0])
      : sheets.find(({ name }) => name === sheetName);
  if (!sheet) throw new ImportFileError(sheets.length === 0 ? 'noRows' : 'sheetNotFound');
  return sheet;
}

function isTotalRow({ cells }: SourceRow): boolean {
  return TOTAL_ROW.test(cells.join(' ').trim());
}

/** A list that was printed in pages, or joined from several files, repeats its header. */
function listRowsBelow(headerRow: SourceRow, rows: readonly SourceRow[]): SourceRow[] {
  return rows
    .slice(rows.indexOf(headerRow) + 1)
    .filter(({ cells }) => headerRow.cells.some((header, index) => header !== cells[index]))
    .filter((row) => !isTotalRow(row));
}

/** Reads a workbook, delimited text or vCards, told apart by content. Throws `ImportFileError`. */
export async function readTable(bytes: Uint8Array, options: ReadOptions = {}): Promise<Table> {
  const sheets = (await readSheets(bytes, options.encoding ?? undefined)).filter(
    ({ rows }) => rows.length > 0,
  );
  const sheet = chooseSheet(sheets, options.sheetName ?? undefined);
  const headerRow = findHeaderRow(sheet.rows);
  const rows = headerRow ? listRowsBelow(headerRow, sheet.rows) : sheet.rows;
  const columnCount = sheet.rows.reduce((count, { cells }) => Math.max(count, cells.length), 0);
  if (rows.length > MAX_IMPORT_ROW_COUNT) throw new ImportFileError('tooManyRows');
  if (columnCount > MAX_IMPORT_COLUMN_COUNT) throw new ImportFileError('tooManyColumns');

  return {
    sheetNames: sheets.flatMap(({ name }) => name ?? []),
    sheetName: sheet.name,
    hasKnownHeader: headerRow !== undefined,
    headers: headerRow?.cells ?? Array<string>(columnCount).fill(''),
    rows,
  };
}
