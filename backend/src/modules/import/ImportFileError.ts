import { RequestRejectedError } from '@sampan/domain/api/callable';
import type { FileErrorCode } from '@sampan/domain/import/schema';

/** The file as a whole cannot be imported. */
export class ImportFileError extends RequestRejectedError {
  constructor(
    readonly code: FileErrorCode,
    readonly line: number | null = null,
  ) {
    super(code);
  }
}
