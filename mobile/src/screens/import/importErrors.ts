import {
  FILE_ERROR_CODES,
  MAX_IMPORT_COLUMN_COUNT,
  MAX_IMPORT_MEGABYTES,
  MAX_IMPORT_ROW_COUNT,
  MAX_UNPACKED_MEGABYTES,
} from '@sampan/domain/import/schema';
import type { TFunction } from 'i18next';

import type { ReasonMessages } from '../shared/describeError';

const REASONS = [...FILE_ERROR_CODES, 'fileEmpty', 'uploadExpired', 'importSuperseded'] as const;

/** The values that messages about limits interpolate. */
export const IMPORT_LIMITS = {
  rowCount: MAX_IMPORT_ROW_COUNT,
  columnCount: MAX_IMPORT_COLUMN_COUNT,
  megabytes: MAX_IMPORT_MEGABYTES,
  unpackedMegabytes: MAX_UNPACKED_MEGABYTES,
};

export function describeImportError(
  t: TFunction,
  reason: (typeof REASONS)[number],
  line: number | null = null,
): string {
  return t(`import.errors.${reason}`, { ...IMPORT_LIMITS, line: String(line) });
}

export function getImportReasonMessages(t: TFunction): ReasonMessages {
  return Object.fromEntries(REASONS.map((reason) => [reason, describeImportError(t, reason)]));
}
