import { RemoteUnavailableError } from '../sync/errors';

// The REST client reports a failed fetch as "unknown", and passes on a failed token refresh.
const UNAVAILABLE_CODES = [
  'unknown',
  'unavailable',
  'deadline-exceeded',
  'auth/network-request-failed',
];

/** The `code` of an error from any Firebase SDK, such as "auth/user-disabled". */
export function getErrorCode(error: unknown): string | undefined {
  const hasCode = typeof error === 'object' && error !== null && 'code' in error;
  return hasCode && typeof error.code === 'string' ? error.code : undefined;
}

/** Rethrows `error`, as a `RemoteUnavailableError` if it means that Firebase did not answer. */
export function rethrowRequestError(error: unknown): never {
  if (!UNAVAILABLE_CODES.includes(getErrorCode(error) ?? '')) throw error;
  throw new RemoteUnavailableError('Firebase did not answer', { cause: error });
}
