import { RequestRejectedError, type CallableContract } from '@sampan/domain/api/callable';
import { SECOND_MS } from '@sampan/domain/time/durations';
import { httpsCallable } from 'firebase/functions';
import * as z from 'zod';

import { RemoteUnavailableError } from '../sync/errors';
import type { FirebaseClient } from './client';
import { getErrorCode } from './errors';

const rejectionSchema = z.object({ details: z.object({ reason: z.string() }) });
// The SDK reports a network failure as "internal".
const UNAVAILABLE_CODES = [
  'functions/internal',
  'functions/unavailable',
  'functions/deadline-exceeded',
];

/** Rejects with `RequestRejectedError` or `RemoteUnavailableError` for the expected failures. */
export async function callFunction<Request extends z.ZodType, Response extends z.ZodType>(
  { functions }: FirebaseClient,
  contract: Omit<CallableContract<Request, Response>, 'minimumRole'>,
  request: z.input<Request>,
): Promise<z.output<Response>> {
  const timeout = contract.timeoutSeconds && contract.timeoutSeconds * SECOND_MS;
  try {
    const { data } = await httpsCallable(functions, contract.name, { timeout })(request);
    return contract.response.parse(data);
  } catch (error) {
    const rejection = rejectionSchema.safeParse(error);
    if (rejection.success) throw new RequestRejectedError(rejection.data.details.reason);
    if (UNAVAILABLE_CODES.includes(getErrorCode(error) ?? '')) {
      throw new RemoteUnavailableError(`${contract.name} did not answer`, { cause: error });
    }
    throw error;
  }
}
