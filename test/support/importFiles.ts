import { readTable } from '@sampan/backend/src/modules/import/files/readTable';
import { parseRows } from '@sampan/backend/src/modules/import/rows/parseRows';
import Papa from 'papaparse';
import writeExcelFile from 'write-excel-file/node';

export const NOW = Date.parse('2027-01-15T10:00+08:00');

/** "姓名,電話" and "陳大文,91234567", then "邨𨋢,61234567" in Hong Kong's supplementary characters. */
export const BIG5_FILE = Buffer.from(
  'a96da6572cb971b8dc0d0ab3afa46aa4e52c39313233343536370d0a90689df22c36313233343536370d0a',
  'hex',
);
/** "姓名,电话" and "陈丽华,13800138000". */
export const GBK_FILE = Buffer.from(
  'd0d5c3fb2cb5e7bbb00d0ab3c2c0f6bbaa2c31333830303133383030300d0a',
  'hex',
);

export function buildCsv(rows) {
  return Buffer.from(Papa.unparse(rows));
}

export function buildWorkbook(rowsBySheet) {
  const sheets = Object.entries(rowsBySheet).map(([sheet, data]) => ({
    sheet,
    data,
    dateFormat: 'dd/mm/yyyy',
  }));
  return writeExcelFile(sheets).toBuffer();
}

/** Parses text or bytes without a database, ignoring owners and collaborators. */
export async function parseFile(content, options = {}) {
  const table = await readTable(Buffer.from(content), options);
  return parseRows(table, options, { now: NOW, readAssignment: () => ({}) });
}

/** Parses a file with one row, given as values by header. */
export async function parseRow(valuesByHeader, options = {}) {
  const file = buildCsv([Object.keys(valuesByHeader), Object.values(valuesByHeader)]);
  const { customers, problems } = await parseFile(file, options);
  return { ...customers[0], problemCodes: problems.map(({ code }) => code) };
}
