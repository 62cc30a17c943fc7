import * as z from 'zod';

import { defineCallable } from '../api/callable';
import { defineUpload } from '../api/transfer';
import { customerSchema } from '../customers/schema';
import { idSchema } from '../records/base';
import {
  columnMappingSchema,
  DATE_ORDERS,
  FILE_ERROR_CODES,
  LEGACY_ENCODINGS,
  MAX_IMPORT_BYTES,
  problemSchema,
} from './schema';

const sourceSchema = z.strictObject({
  uploadId: z.uuid(),
  encoding: z.enum(LEGACY_ENCODINGS).nullable(),
  sheetName: z.string().nullable(),
});

const importRequestSchema = sourceSchema.extend({
  mapping: columnMappingSchema,
  /** Null takes the order that the dates show. */
  dateOrder: z.enum(DATE_ORDERS).nullable(),
  keepsUnmappedColumns: z.boolean(),
  /** For a table whose header row has no known header. */
  skipsFirstRow: z.boolean(),
  /** The owner of each row that names none. */
  defaultOwnerId: idSchema,
});

const inspectionSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('readable'),
    sheetNames: z.array(z.string()),
    sheetName: z.string().nullable(),
    hasKnownHeader: z.boolean(),
    rowCount: z.number(),
    /** The columns that have a value in some row. */
    columns: z.array(
      z.object({ index: z.number(), header: z.string(), samples: z.array(z.string()) }),
    ),
    mapping: columnMappingSchema,
  }),
  z.object({
    status: z.literal('needsEncoding'),
    /** The encodings in which the file is valid, with its first rows in each. */
    choices: z.array(
      z.object({ encoding: z.enum(LEGACY_ENCODINGS), samples: z.array(z.string()) }),
    ),
  }),
  z.object({
    status: z.literal('unreadable'),
    code: z.enum(FILE_ERROR_CODES),
    line: z.number().nullable(),
  }),
]);

const reportSchema = z.object({
  newCount: z.number(),
  /** Includes rows that repeat an earlier row of the file. */
  presentCount: z.number(),
  problemRowCount: z.number(),
  /** Exceeds the length of `problems` when they do not all fit in one response. */
  problemCount: z.number(),
  problems: z.array(problemSchema),
});

const previewSchema = reportSchema.extend({
  jobId: idSchema,
  /** Null when no date in the file depends on the order. */
  dateOrder: z.enum(DATE_ORDERS).nullable(),
  samples: z.array(
    customerSchema.pick({
      name: true,
      company: true,
      phone: true,
      email: true,
      level: true,
      ownerId: true,
      importedContactAt: true,
    }),
  ),
});

export type ImportSource = z.infer<typeof sourceSchema>;
export type ImportRequest = z.infer<typeof importRequestSchema>;
export type Inspection = z.infer<typeof inspectionSchema>;
export type ImportReport = z.infer<typeof reportSchema>;
export type ImportPreview = z.infer<typeof previewSchema>;

export const uploadImportFileContract = defineUpload({
  name: 'uploadImportFile',
  minimumRole: 'staff',
  request: z.null(),
  response: sourceSchema.pick({ uploadId: true }),
  maxBytes: MAX_IMPORT_BYTES,
});

export const inspectImportContract = defineCallable({
  name: 'inspectImport',
  concurrency: 1,
  minimumRole: 'staff',
  request: sourceSchema,
  response: inspectionSchema,
});

export const previewImportContract = defineCallable({
  name: 'previewImport',
  concurrency: 1,
  minimumRole: 'staff',
  request: importRequestSchema,
  response: previewSchema,
  timeoutSeconds: 180,
});

export const runImportContract = defineCallable({
  name: 'runImport',
  concurrency: 1,
  minimumRole: 'staff',
  request: importRequestSchema,
  response: reportSchema,
  timeoutSeconds: 900,
});

export const getImportProgressContract = defineCallable({
  name: 'getImportProgress',
  minimumRole: 'staff',
  request: z.strictObject({ jobId: idSchema, uploadId: z.uuid() }),
  response: z.object({ addedCount: z.number() }),
});
