import * as z from 'zod';

export const MAX_IMPORT_ROW_COUNT = 50_000;
export const MAX_IMPORT_COLUMN_COUNT = 500;
export const MAX_IMPORT_MEGABYTES = 10;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
export const MAX_UNPACKED_MEGABYTES = 100;

/** What a column can hold. Several columns may hold the same field. */
export const IMPORT_FIELDS = [
  'name',
  'familyName',
  'givenName',
  'middleName',
  'otherName',
  'company',
  'mobile',
  'phone',
  'otherPhone',
  'email',
  'wechatId',
  'source',
  'level',
  'owner',
  'collaborators',
  'noMarketing',
  'lastContact',
  'notes',
] as const;

export const PROBLEM_CODES = [
  'noName',
  'repeatedRow',
  'surplusCells',
  'tooLong',
  'notesTruncated',
  'invalidPhone',
  'roundedPhone',
  'invalidEmail',
  'partlyRead',
  'unknownSource',
  'unknownLevel',
  'unclearOptOut',
  'invalidDate',
  'futureDate',
  'unknownStaff',
  'ownerNotAllowed',
] as const;

/** Why a whole file cannot be imported. */
export const FILE_ERROR_CODES = [
  'fileTooLarge',
  'tooManyRows',
  'tooManyColumns',
  'workbookTooLarge',
  'legacyOrLockedWorkbook',
  'invalidWorkbook',
  'invalidEncoding',
  'unclosedQuote',
  'invalidVCard',
  'noRows',
  'sheetNotFound',
  'noNameColumn',
] as const;

/** Offered for a text file that is not valid UTF-8. */
export const LEGACY_ENCODINGS = ['big5', 'gb18030', 'windows-1252'] as const;
export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;

const importFieldSchema = z.enum(IMPORT_FIELDS);

/** The field of each column, by column index. Null leaves the column unmapped. */
export const columnMappingSchema = z
  .array(importFieldSchema.nullable())
  .max(MAX_IMPORT_COLUMN_COUNT);

export const problemSchema = z.object({
  /** The line of a text file or the row of a sheet, from 1. */
  line: z.number(),
  field: importFieldSchema,
  code: z.enum(PROBLEM_CODES),
  /** The start of the text that caused the problem. */
  excerpt: z.string(),
});

export type ImportField = z.infer<typeof importFieldSchema>;
export type ColumnMapping = z.infer<typeof columnMappingSchema>;
export type Problem = z.infer<typeof problemSchema>;
export type ProblemCode = Problem['code'];
export type FileErrorCode = (typeof FILE_ERROR_CODES)[number];
export type LegacyEncoding = (typeof LEGACY_ENCODINGS)[number];
export type DateOrder = (typeof DATE_ORDERS)[number];

const NAME_SOURCES: ColumnMapping = ['name', 'familyName', 'givenName', 'otherName', 'company'];

export function hasNameColumn(mapping: ColumnMapping): boolean {
  return mapping.some((field) => NAME_SOURCES.includes(field));
}
