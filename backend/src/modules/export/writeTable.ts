import type { ExportFormat } from '@sampan/domain/export/api';
import { escapeCsvText } from '@sampan/domain/export/csvText';
import type { CalendarDate, ClockTime } from '@sampan/domain/time/hongKongTime';
import Papa from 'papaparse';
import writeExcelFile, { type Cell } from 'write-excel-file/node';

/** Text, or a date with an optional time, both in Hong Kong. */
export type ExportCell = string | { date: CalendarDate; time?: ClockTime } | null;

interface ExportTable {
  title: string;
  headers: string[];
  rows: ExportCell[][];
}

/** Without it, Excel reads a CSV file in the computer's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
const COLUMN_WIDTH = 20;

function toCsvField(cell: ExportCell): string | null {
  if (cell === null) return null;
  if (typeof cell === 'string') return escapeCsvText(cell);
  return cell.time ? `${cell.date} ${cell.time}` : cell.date;
}

function writeCsv({ headers, rows }: ExportTable): Buffer {
  const lines = [headers, ...rows].map(
    (cells) => `${Papa.unparse([cells.map(toCsvField)], { quotes: true })}\r\n`,
  );
  return Buffer.from(BYTE_ORDER_MARK + lines.join(''));
}

function toWorkbookCell(cell: ExportCell): Cell {
  if (!cell) return null;
  // The Text format keeps a cell from becoming a formula or a number when someone edits it.
  if (typeof cell === 'string') return { type: String, value: cell, format: '@' };
  // A sheet's dates have no zone, and the writer takes a Date's UTC fields.
  const value = new Date(`${cell.date}T${cell.time ?? '00:00'}Z`);
  return { type: Date, value, format: cell.time ? 'yyyy-mm-dd hh:mm' : 'yyyy-mm-dd' };
}

function writeWorkbook({ title, headers, rows }: ExportTable): Promise<Buffer> {
  const headerCells = headers.map((value): Cell => ({ value, fontWeight: 'bold' }));
  return writeExcelFile([headerCells, ...rows.map((cells) => cells.map(toWorkbookCell))], {
    sheet: title,
    stickyRowsCount: 1,
    columns: headers.map(() => ({ width: COLUMN_WIDTH })),
  }).toBuffer();
}

export async function writeTable(table: ExportTable, format: ExportFormat): Promise<Buffer> {
  return format === 'csv' ? writeCsv(table) : writeWorkbook(table);
}
