import { MAX_UNPACKED_MEGABYTES } from '@sampan/domain/import/schema';
import { SECOND_MS } from '@sampan/domain/time/durations';
import { unzipSync, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';

import { ImportFileError } from '../ImportFileError';
import { cleanCell, hasContent, type SourceRow, type SourceSheet } from './sourceRow';

const MAX_UNPACKED_BYTES = MAX_UNPACKED_MEGABYTES * 1024 * 1024;
const MAX_GRID_CELL_COUNT = 10_000_000;
const ROW_TAG = /<(?:\w+:)?row\s[^<>]*?\br=["'](\d+)/g;
const NON_EMPTY_CELL_TAG = /<(?:\w+:)?c\s[^<>]*?\br=["']([A-Z]+)(\d+)["'][^<>/]*>/g;
const ERROR_CELL_TYPE = /(<(?:\w+:)?c\s[^<>]*?\bt=)"e"/g;

function toColumnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
}

/** The reader allocates the whole rectangle up to the last used cell, however sparse the sheet. */
function countGridCells(xml: string): number {
  let lastRow = 0;
  let lastUsedRow = 0;
  let lastUsedColumn = 0;
  for (const [, row] of xml.matchAll(ROW_TAG)) lastRow = Math.max(lastRow, Number(row));
  for (const [, letters = '', row] of xml.matchAll(NON_EMPTY_CELL_TAG)) {
    lastUsedRow = Math.max(lastUsedRow, Number(row));
    lastUsedColumn = Math.max(lastUsedColumn, toColumnNumber(letters));
  }
  return Math.max(lastRow, lastUsedRow * lastUsedColumn);
}

/** Returns the XML entries by path, as Latin-1 text, which preserves their bytes. */
function unpackWithinLimits(bytes: Uint8Array): [path: string, xml: string][] {
  let unpackedBytes = 0;
  const contentsByPath = unzipSync(bytes, {
    filter({ name, originalSize }) {
      unpackedBytes += originalSize;
      if (unpackedBytes > MAX_UNPACKED_BYTES) throw new ImportFileError('workbookTooLarge');
      return /\.(xml|rels)$/.test(name);
    },
  });

  let cellCount = 0;
  return Object.entries(contentsByPath).map(([path, content]) => {
    const xml = Buffer.from(content.buffer, content.byteOffset, content.length).toString('latin1');
    cellCount += countGridCells(xml);
    if (cellCount > MAX_GRID_CELL_COUNT) throw new ImportFileError('workbookTooLarge');
    return [path, xml];
  });
}

/** The reader returns an error such as #NAME? as an empty cell. Retyped as text, it is reported. */
function prepareWorkbook(bytes: Uint8Array): Uint8Array {
  const entries = unpackWithinLimits(bytes);
  if (!entries.some(([, xml]) => xml.search(ERROR_CELL_TYPE) >= 0)) return bytes;
  const retypedEntries = entries.map(
    ([path, xml]) =>
      [path, Buffer.from(xml.replace(ERROR_CELL_TYPE, '$1"str"'), 'latin1')] as const,
  );
  return zipSync(Object.fromEntries(retypedEntries), { level: 0 });
}

function formatCell(value: unknown): string {
  if (!(value instanceof Date)) return cleanCell(String(value ?? ''));
  // The reader returns a sheet's zoneless time as UTC, with the rounding error of a day fraction.
  const date = new Date(Math.round(value.getTime() / SECOND_MS) * SECOND_MS);
  // Excel shows the same marks for a number that is too large for its date format.
  return Number.isNaN(date.getTime())
    ? '#####'
    : date.toISOString().replace(/(T00:00:00)?\.000Z$/, '');
}

/** `data` is undefined for a sheet that holds only a chart. */
function toSourceRows(data: readonly unknown[][] = []): SourceRow[] {
  return data.flatMap((values, index) => {
    const cells = values.map(formatCell);
    return hasContent(cells) ? [{ line: index + 1, cells }] : [];
  });
}

export async function readWorkbook(bytes: Uint8Array): Promise<SourceSheet[]> {
  try {
    const sheets = await readExcelFile(prepareWorkbook(bytes));
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: toSourceRows(data) }));
  } catch (error) {
    throw error instanceof ImportFileError ? error : new ImportFileError('invalidWorkbook');
  }
}
