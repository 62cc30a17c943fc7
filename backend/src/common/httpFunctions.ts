import { ACCOUNT_DISABLED, RequestRejectedError } from '@sampan/domain/api/callable';
import {
  getSizeRejection,
  REQUEST_PARAMETER,
  type DownloadContract,
  type UploadContract,
} from '@sampan/domain/api/transfer';
import { toSafeFileName } from '@sampan/domain/files/fileName';
import { hasRole, type Actor } from '@sampan/domain/staff/policy';
import { FirebaseAuthError, type Auth } from 'firebase-admin/auth';
import { onRequest, type HttpsFunction } from 'firebase-functions/https';
import type * as z from 'zod';

import { findActor, type CallerToken } from './authorization';
import { FUNCTION_OPTIONS } from './cloudFunctions';
import type { Database } from './database';

type HttpRequest = Parameters<HttpsFunction>[0];
type HttpResponse = Parameters<HttpsFunction>[1];

export interface HttpContext {
  auth: Auth;
  database: Database;
}

export interface Attachment {
  fileName: string;
  mimeType: string;
  content: Buffer;
}

const DEFAULT_TIMEOUT_SECONDS = 120;
/** Each request holds a whole file in memory, so an instance takes fewer than the default 80. */
const MAX_CONCURRENT_REQUESTS = 8;

const STATUS_BY_REASON: Record<string, number> = {
  malformed: 400,
  unauthenticated: 401,
  [ACCOUNT_DISABLED]: 403,
  notAllowed: 403,
  notFound: 404,
  methodNotAllowed: 405,
  fileTooLarge: 413,
};
const DEFAULT_REJECTION_STATUS = 422;

const REASON_BY_AUTH_CODE: Record<string, string> = {
  'auth/argument-error': 'unauthenticated',
  'auth/id-token-expired': 'unauthenticated',
  'auth/id-token-revoked': 'unauthenticated',
  'auth/user-not-found': 'unauthenticated',
  'auth/user-disabled': ACCOUNT_DISABLED,
};

async function verifyCaller(auth: Auth, request: HttpRequest): Promise<CallerToken> {
  const idToken = /^Bearer (.+)$/.exec(request.get('Authorization') ?? '')?.[1];
  if (!idToken) throw new RequestRejectedError('unauthenticated');
  try {
    return await auth.verifyIdToken(idToken);
  } catch (error) {
    const reason = error instanceof FirebaseAuthError && REASON_BY_AUTH_CODE[error.code];
    throw reason ? new RequestRejectedError(reason) : error;
  }
}

function parseParameters<Schema extends z.ZodType>(schema: Schema, request: HttpRequest) {
  try {
    return schema.parse(JSON.parse(String(request.query[REQUEST_PARAMETER])));
  } catch {
    throw new RequestRejectedError('malformed');
  }
}

function createHttpFunction<Request extends z.ZodType>(
  { auth, database }: HttpContext,
  contract: DownloadContract<Request>,
  method: 'GET' | 'POST',
  respond: (exchange: {
    request: HttpRequest;
    response: HttpResponse;
    parameters: z.output<Request>;
    actor: Actor;
  }) => Promise<void>,
): HttpsFunction {
  const options = {
    ...FUNCTION_OPTIONS,
    timeoutSeconds: contract.timeoutSeconds ?? DEFAULT_TIMEOUT_SECONDS,
    concurrency: contract.concurrency ?? MAX_CONCURRENT_REQUESTS,
    // The credential is a header that a page must add itself, so any origin is safe.
    cors: true,
  };

  return onRequest(options, async (request, response) => {
    response.set({
      'Cache-Control': 'private, no-store',
      'Content-Security-Policy': "default-src 'none'; sandbox",
      'X-Content-Type-Options': 'nosniff',
    });
    try {
      if (request.method !== method) throw new RequestRejectedError('methodNotAllowed');
      const actor = await findActor(database, await verifyCaller(auth, request));
      if (!actor) throw new RequestRejectedError(ACCOUNT_DISABLED);
      if (!hasRole(actor, contract.minimumRole)) throw new RequestRejectedError('notAllowed');
      const parameters = parseParameters(contract.request, request);
      await respond({ request, response, parameters, actor });
    } catch (error) {
      if (!(error instanceof RequestRejectedError)) throw error;
      const status = STATUS_BY_REASON[error.reason] ?? DEFAULT_REJECTION_STATUS;
      response.status(status).json({ error: { reason: error.reason } });
    }
  });
}

/** `handle` runs after the caller, the request and the file's size have been checked. */
export function toUploadFunction<Request extends z.ZodType, Response extends z.ZodType>(
  context: HttpContext,
  contract: UploadContract<Request, Response>,
  handle: (request: z.output<Request>, content: Buffer, actor: Actor) => Promise<z.input<Response>>,
): HttpsFunction {
  return createHttpFunction(context, contract, 'POST', async (exchange) => {
    const { request, response, parameters, actor } = exchange;
    // The runtime sets no `rawBody` for a request without a body.
    const content = request.rawBody ?? Buffer.alloc(0);
    const sizeRejection = getSizeRejection(contract, content.length);
    if (sizeRejection) throw new RequestRejectedError(sizeRejection);
    response.json(await handle(parameters, content, actor));
  });
}

/** `handle` runs after the caller and the request have been checked. */
export function toDownloadFunction<Request extends z.ZodType>(
  context: HttpContext,
  contract: DownloadContract<Request>,
  handle: (request: z.output<Request>, actor: Actor) => Promise<Attachment>,
): HttpsFunction {
  return createHttpFunction(context, contract, 'GET', async ({ response, parameters, actor }) => {
    const { fileName, mimeType, content } = await handle(parameters, actor);
    // Sent whole: Cloud Functions allows 32 MB in one response but only 10 MB in a streamed one.
    response.attachment(toSafeFileName(fileName)).type(mimeType).send(content);
  });
}
