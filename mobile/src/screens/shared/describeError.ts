import { RequestRejectedError } from '@sampan/domain/api/callable';
import { EditRejectedError } from '@sampan/domain/edits/rejection';
import type { TFunction } from 'i18next';

import { RemoteUnavailableError, StorageFullError } from '../../services/sync/errors';

/** Messages for the rejection reasons that only one screen expects, by reason. */
export type ReasonMessages = Readonly<Record<string, string>>;

/** The message for an expected failure; undefined for any other error. */
export function describeError(
  t: TFunction,
  error: unknown,
  reasonMessages: ReasonMessages = {},
): string | undefined {
  if (error instanceof RemoteUnavailableError) return t('errors.needsConnection');
  if (error instanceof StorageFullError) return t('errors.storageFull');
  if (error instanceof EditRejectedError || error instanceof RequestRejectedError) {
    const commonMessages: ReasonMessages = t('errors.reasons', { returnObjects: true });
    return reasonMessages[error.reason] ?? commonMessages[error.reason];
  }
  return undefined;
}
