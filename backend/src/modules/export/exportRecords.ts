import { RequestRejectedError } from '@sampan/domain/api/callable';
import {
  describeExportFile,
  MAX_EXPORT_MEGABYTES,
  type ExportedList,
  type ExportRequest,
} from '@sampan/domain/export/api';
import { EXPORT_LABELS } from '@sampan/domain/export/labels';
import type { Actor } from '@sampan/domain/staff/policy';

import type { Database } from '../../common/database';
import type { Attachment } from '../../common/httpFunctions';
import type { BackendContext } from '../../common/module';
import { queryLiveRecords } from '../../common/records';
import {
  CUSTOMER_COLUMNS,
  FOLLOW_UP_COLUMNS,
  SERVICE_COLUMNS,
  type ColumnContext,
  type Columns,
} from './columns';
import { selectCustomers, selectFollowUps, selectServices } from './selectRecords';
import { writeTable } from './writeTable';

const MAX_EXPORT_BYTES = MAX_EXPORT_MEGABYTES * 1024 * 1024;

function buildCells<Row>(records: readonly Row[], columns: Columns<Row>, context: ColumnContext) {
  const headerKeys = Object.keys(columns) as (keyof typeof columns)[];
  const cellGetters = Object.values(columns);
  return {
    headers: headerKeys.map((key) => context.labels.headers[key]),
    rows: records.map((record) => cellGetters.map((getCell) => getCell(record, context))),
  };
}

async function queryCells(
  database: Database,
  actor: Actor,
  list: ExportedList,
  context: ColumnContext,
) {
  switch (list.collection) {
    case 'customers':
      return buildCells(await selectCustomers(database, list, actor.id), CUSTOMER_COLUMNS, context);
    case 'followUps':
      return buildCells(await selectFollowUps(database, list), FOLLOW_UP_COLUMNS, context);
    case 'serviceRecords':
      return buildCells(await selectServices(database, list), SERVICE_COLUMNS, context);
  }
}

/** Reads the whole firm's records, so `actor` must be a manager. */
export async function exportRecords(
  { database, getCurrentTime }: BackendContext,
  actor: Actor,
  request: ExportRequest,
): Promise<Attachment> {
  const { list, format, locale } = request;
  const labels = EXPORT_LABELS[locale];
  const staff = await queryLiveRecords(database, 'staff');
  const staffById = new Map(staff.map((member) => [member.id, member]));

  const cells = await queryCells(database, actor, list, { labels, staffById });
  const content = await writeTable({ title: labels.titles[list.collection], ...cells }, format);
  if (content.length > MAX_EXPORT_BYTES) throw new RequestRejectedError('exportTooLarge');
  return { ...describeExportFile(request, getCurrentTime()), content };
}
