import * as z from 'zod';

import { defineDownload } from '../api/transfer';
import { customerFiltersSchema } from '../customers/filters';
import { followUpFiltersSchema } from '../follow-ups/filters';
import { serviceFiltersSchema } from '../service-records/filters';
import { localeSchema } from '../staff/schema';
import { toCalendarDate } from '../time/hongKongTime';
import { EXPORT_LABELS } from './labels';

/** A workbook is built in memory, where twice as many rows would fill a function's 1 GiB. */
export const MAX_EXPORT_ROW_COUNT = 50_000;
/** A function's response holds 32 MB. */
export const MAX_EXPORT_MEGABYTES = 30;

export const EXPORT_FORMATS = ['xlsx', 'csv'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

const MIME_TYPES: Record<ExportFormat, string> = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
};

/** A list with the filters and the search text that its screen applies. */
const exportedListSchema = z.discriminatedUnion('collection', [
  z.object({
    collection: z.literal('customers'),
    filters: customerFiltersSchema,
    query: z.string(),
  }),
  z.object({ collection: z.literal('followUps'), filters: followUpFiltersSchema }),
  z.object({
    collection: z.literal('serviceRecords'),
    filters: serviceFiltersSchema,
    query: z.string(),
  }),
]);

const exportRequestSchema = z.strictObject({
  list: exportedListSchema,
  format: z.enum(EXPORT_FORMATS),
  locale: localeSchema,
});

export type ExportedList = z.infer<typeof exportedListSchema>;
export type ExportRequest = z.infer<typeof exportRequestSchema>;

export const exportRecordsContract = defineDownload({
  name: 'exportRecords',
  concurrency: 1,
  minimumRole: 'manager',
  request: exportRequestSchema,
  timeoutSeconds: 300,
  isGenerated: true,
});

export function describeExportFile({ list, format, locale }: ExportRequest, now: number) {
  const title = EXPORT_LABELS[locale].titles[list.collection];
  return {
    fileName: `Sampan ${title} ${toCalendarDate(now)}.${format}`,
    mimeType: MIME_TYPES[format],
  };
}
