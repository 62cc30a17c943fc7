import type { Customer } from '@sampan/domain/customers/schema';
import type { ExportLabels } from '@sampan/domain/export/labels';
import type { FollowUp } from '@sampan/domain/follow-ups/schema';
import type { ServiceRecord } from '@sampan/domain/service-records/schema';
import type { Staff } from '@sampan/domain/staff/schema';
import { toCalendarDate, toClockTime } from '@sampan/domain/time/hongKongTime';

import type { ExportCell } from './writeTable';

export interface ColumnContext {
  labels: ExportLabels;
  staffById: ReadonlyMap<string, Staff>;
}

/** The value of each column by the key of its header, in column order. */
export type Columns<Row> = {
  [Key in keyof ExportLabels['headers']]?: (row: Row, context: ColumnContext) => ExportCell;
};

export type WithCustomer<Child> = Child & { customer: Customer };

function toDateCell(instant: number | null): ExportCell {
  return instant ? { date: toCalendarDate(instant) } : null;
}

function toDateTimeCell(instant: number | null): ExportCell {
  return instant ? { date: toCalendarDate(instant), time: toClockTime(instant) } : null;
}

/** The address tells namesakes apart when the file is imported again. */
function formatStaffList(staffIds: readonly string[], { staffById }: ColumnContext): string {
  return staffIds
    .flatMap((staffId) => staffById.get(staffId) ?? [])
    .map(({ displayName, email }) => `${displayName} <${email}>`)
    .join('; ');
}

export const CUSTOMER_COLUMNS: Columns<Customer> = {
  name: ({ name }) => name,
  otherName: ({ otherName }) => otherName,
  company: ({ company }) => company,
  phone: ({ phone }) => phone,
  otherPhone: ({ otherPhone }) => otherPhone,
  email: ({ email }) => email,
  wechatId: ({ wechatId }) => wechatId,
  source: ({ source }, { labels }) => labels.sources[source],
  level: ({ level }) => level,
  owner: ({ ownerId }, context) => formatStaffList([ownerId], context),
  collaborators: ({ collaboratorIds }, context) => formatStaffList(collaboratorIds, context),
  stage: ({ stage }, { labels }) => labels.stages[stage],
  lastContact: ({ lastReachedAt, importedContactAt }) =>
    toDateTimeCell(Math.max(lastReachedAt ?? 0, importedContactAt ?? 0)),
  nextAction: ({ nextActionAt }) => toDateCell(nextActionAt),
  noMarketing: ({ noMarketingAt }) => toDateTimeCell(noMarketingAt),
  added: ({ createdAt }) => toDateTimeCell(createdAt),
  notes: ({ notes }) => notes,
};

const PARENT_COLUMNS: Columns<{ customer: Customer }> = {
  customer: ({ customer }) => customer.name,
  company: ({ customer }) => customer.company,
  phone: ({ customer }) => customer.phone,
};

export const FOLLOW_UP_COLUMNS: Columns<WithCustomer<FollowUp>> = {
  occurredAt: ({ occurredAt }) => toDateTimeCell(occurredAt),
  ...PARENT_COLUMNS,
  method: ({ method }, { labels }) => labels.methods[method],
  outcome: ({ outcome }, { labels }) => labels.outcomes[outcome],
  stage: ({ stage }, { labels }) => labels.stages[stage],
  nextAction: ({ nextActionAt }) => toDateCell(nextActionAt),
  author: ({ staffId }, context) => formatStaffList([staffId], context),
  notes: ({ note }) => note,
};

export const SERVICE_COLUMNS: Columns<WithCustomer<ServiceRecord>> = {
  ...PARENT_COLUMNS,
  serviceType: ({ type }, { labels }) => labels.serviceTypes[type],
  status: ({ status }, { labels }) => labels.statuses[status],
  startDate: ({ startDate }) => ({ date: startDate }),
  dueDate: ({ dueDate }) => (dueDate === null ? null : { date: dueDate }),
  repeatsYearly: ({ repeatsYearly }, { labels }) => (repeatsYearly ? labels.yes : labels.no),
  owner: ({ ownerId }, context) => formatStaffList([ownerId], context),
  notes: ({ notes }) => notes,
};
