import type * as z from 'zod';

import type { Role } from '../staff/schema';

export const FUNCTIONS_REGION = 'asia-east2';

/** The contract of one callable function, shared by the app that calls it and the backend. */
export interface CallableContract<
  Request extends z.ZodType = z.ZodType,
  Response extends z.ZodType = z.ZodType,
> {
  name: string;
  minimumRole: Role;
  request: Request;
  response: Response;
  /** Applies to both the function and the client's request. */
  timeoutSeconds?: number;
  /** Requests per instance. 1 for a function that can need most of an instance's memory. */
  concurrency?: number;
}

export function defineCallable<Request extends z.ZodType, Response extends z.ZodType>(
  contract: CallableContract<Request, Response>,
): CallableContract<Request, Response> {
  return contract;
}

/** An expected failure of a callable. `reason` is a code that the app translates. */
export class RequestRejectedError extends Error {
  constructor(readonly reason: string) {
    super(`Request rejected: ${reason}`);
  }
}

/** The `RequestRejectedError.reason` for a caller without an active staff document. */
export const ACCOUNT_DISABLED = 'accountDisabled';
