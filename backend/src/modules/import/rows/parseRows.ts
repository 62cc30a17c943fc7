import {
  hasNameColumn,
  type ColumnMapping,
  type DateOrder,
  type ImportField,
  type Problem,
} from '@sampan/domain/import/schema';

import { classifyPhoneLabel, findLabelColumn, proposeMapping } from '../files/headers';
import type { Table } from '../files/readTable';
import type { SourceRow } from '../files/sourceRow';
import { ImportFileError } from '../ImportFileError';
import { toExcerpt } from './cellText';
import { CustomerIndex } from './CustomerIndex';
import { detectDateOrder } from './parseDate';
import { readCustomer } from './readCustomer';
import { RowReader, type Cell, type LabelledText } from './RowReader';

export interface ParseOptions {
  /** Defaults to the mapping that the headers suggest. */
  mapping?: ColumnMapping;
  /** Defaults to the order that the dates show. */
  dateOrder?: DateOrder | null;
  keepsUnmappedColumns?: boolean;
  skipsFirstRow?: boolean;
}

export type ParsedCustomer = ReturnType<typeof readCustomer> & { notes: string | null };

interface Column {
  header: string;
  field: ImportField | null;
  /** The column that gives each row's phone type, or -1. */
  labelIndex: number;
}

const FREE_TEXT_FIELDS: ColumnMapping = ['otherName', 'company', 'wechatId', 'notes'];
const DATE_FIELDS: ColumnMapping = ['lastContact', 'noMarketing'];
/** Stands for an empty cell, except in a free-text field. */
const DASHES = /^\p{Dash}+$/u;

function getCellField({ field, labelIndex }: Column, row: SourceRow): ImportField | null {
  if (field !== 'phone' || labelIndex < 0) return field;
  const kind = classifyPhoneLabel(row.cells[labelIndex] ?? '');
  return kind === 'fax' ? null : kind;
}

function createRowReader(
  row: SourceRow,
  columns: readonly Column[],
  options: ParseOptions,
): RowReader {
  const mappedCells: Cell[] = [];
  const unmappedCells: LabelledText[] = [];
  for (const [index, text] of row.cells.entries()) {
    const column = columns[index];
    if (!column || !text) continue;
    const { header } = column;
    const field = getCellField(column, row);
    if (DASHES.test(text) && !FREE_TEXT_FIELDS.includes(field)) continue;
    if (field) mappedCells.push({ field, header, text });
    else if (options.keepsUnmappedColumns) unmappedCells.push({ header, text });
  }

  const reader = new RowReader(row.line, mappedCells, unmappedCells);
  const surplusText = row.cells.slice(columns.length).filter(Boolean).join(', ');
  if (surplusText)
    reader.rejectCell({ field: 'notes', header: '', text: surplusText }, 'surplusCells');
  return reader;
}

/** Converts rows to customers. It omits, and reports, rows without a name and repeated rows. */
export function parseRows<Assignment>(
  table: Table,
  options: ParseOptions,
  { now, readAssignment }: { now: number; readAssignment: (reader: RowReader) => Assignment },
) {
  const { headers } = table;
  const mapping = options.mapping ?? proposeMapping(headers);
  const rows = options.skipsFirstRow ? table.rows.slice(1) : table.rows;
  if (!hasNameColumn(mapping)) throw new ImportFileError('noNameColumn');

  const columns = headers.map((header, index) => ({
    header,
    field: mapping[index] ?? null,
    labelIndex: findLabelColumn(headers, header),
  }));
  const detectedOrder = detectDateOrder(
    rows.flatMap(({ cells }) =>
      cells.filter((_, index) => DATE_FIELDS.includes(mapping[index] ?? null)),
    ),
  );
  const dateOrder = options.dateOrder ?? detectedOrder ?? 'dayFirst';

  const customers: (ParsedCustomer & Assignment)[] = [];
  const problems: Problem[] = [];
  const earlierRows = new CustomerIndex();
  for (const row of rows) {
    const reader = createRowReader(row, columns, options);
    const customer = {
      ...readCustomer(reader, { dateOrder, now }),
      ...readAssignment(reader),
      notes: reader.buildNotes(),
    };
    if (customer.name && !earlierRows.has(customer)) {
      earlierRows.add(customer);
      customers.push(customer);
      problems.push(...reader.problems);
    } else {
      const excerpt = toExcerpt(row.cells.filter(Boolean).join(', '));
      problems.push({
        line: row.line,
        field: 'name',
        code: customer.name ? 'repeatedRow' : 'noName',
        excerpt,
      });
    }
  }
  return { customers, problems, dateOrder: detectedOrder === null ? null : dateOrder };
}
