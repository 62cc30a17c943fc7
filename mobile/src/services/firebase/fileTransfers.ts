import { RequestRejectedError } from '@sampan/domain/api/callable';
import {
  getSizeRejection,
  getTransferPath,
  rejectionBodySchema,
  UPLOAD_CONTENT_TYPE,
  type DownloadContract,
  type UploadContract,
} from '@sampan/domain/api/transfer';
import { SECOND_MS } from '@sampan/domain/time/durations';
import type * as z from 'zod';

import { receiveFile, receiveGeneratedFile, sendFile } from '../device/files/transport';
import type {
  PickedFile,
  SavedFile,
  TransferRequest,
  TransferResponse,
} from '../device/files/types';
import { RemoteUnavailableError } from '../sync/errors';
import { parseStoredJson } from '../sync/storedJson';
import type { FirebaseClient } from './client';
import { rethrowRequestError } from './errors';

export interface TransferOptions {
  signal: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** The same as the idle timeout of both phones' native HTTP clients. */
const IDLE_TIMEOUT_MS = 60 * SECOND_MS;
const TOO_MANY_REQUESTS = 429;

async function getIdToken({ auth }: FirebaseClient): Promise<string> {
  await auth.authStateReady();
  if (!auth.currentUser) throw new RequestRejectedError('unauthenticated');
  return auth.currentUser.getIdToken().catch(rethrowRequestError);
}

function toTransferError(functionName: string, { status, body }: TransferResponse): Error {
  const rejection = parseStoredJson(body, rejectionBodySchema);
  if (rejection) return new RequestRejectedError(rejection.error.reason);
  const message = `${functionName} answered with status ${status}`;
  const isTransient = status >= 500 || status === TOO_MANY_REQUESTS;
  return isTransient ? new RemoteUnavailableError(message) : new Error(message);
}

/** Returns the response body. The timeout restarts on progress, so a slow transfer can finish. */
async function runTransfer<Request extends z.ZodType>(
  client: FirebaseClient,
  contract: DownloadContract<Request>,
  request: z.input<Request>,
  { signal, onProgress }: TransferOptions,
  transport: (request: TransferRequest) => Promise<TransferResponse>,
): Promise<string> {
  const controller = new AbortController();
  const abort = () => controller.abort();
  signal.addEventListener('abort', abort);
  const generationSeconds = contract.isGenerated ? (contract.timeoutSeconds ?? 0) : 0;
  let timer = setTimeout(abort, IDLE_TIMEOUT_MS + generationSeconds * SECOND_MS);

  // A cancelled Android download can leave its promise pending, and a token refresh has no signal.
  const aborted = new Promise<never>((_resolve, reject) => {
    controller.signal.addEventListener('abort', () =>
      reject(new RemoteUnavailableError(`${contract.name} was aborted or timed out`)),
    );
  });
  const send = async () =>
    transport({
      url: `${client.functionsUrl}/${getTransferPath(contract, request)}`,
      headers: { Authorization: `Bearer ${await getIdToken(client)}` },
      signal: controller.signal,
      onProgress: (transferredBytes, totalBytes) => {
        if (controller.signal.aborted) return;
        clearTimeout(timer);
        timer = setTimeout(abort, IDLE_TIMEOUT_MS);
        if (totalBytes > 0) onProgress(transferredBytes / totalBytes);
      },
    });

  try {
    const response = await Promise.race([send(), aborted]);
    if (response.status !== 200) throw toTransferError(contract.name, response);
    return response.body;
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abort);
  }
}

/** Rejects with `RequestRejectedError` or `RemoteUnavailableError` for the expected failures. */
export async function uploadFile<Request extends z.ZodType, Response extends z.ZodType>(
  client: FirebaseClient,
  contract: UploadContract<Request, Response>,
  request: z.input<Request>,
  file: PickedFile,
  options: TransferOptions,
): Promise<z.output<Response>> {
  const sizeRejection = getSizeRejection(contract, file.sizeBytes);
  if (sizeRejection) throw new RequestRejectedError(sizeRejection);

  const body = await runTransfer(client, contract, request, options, (transfer) => {
    const headers = { ...transfer.headers, 'Content-Type': UPLOAD_CONTENT_TYPE };
    return sendFile({ ...transfer, headers }, file);
  });
  return contract.response.parse(JSON.parse(body));
}

/** Rejects like `uploadFile`, or with `StorageFullError`. */
export async function downloadFile<Request extends z.ZodType>(
  client: FirebaseClient,
  contract: DownloadContract<Request>,
  request: z.input<Request>,
  savedFile: SavedFile,
  options: TransferOptions,
): Promise<SavedFile> {
  const receive = contract.isGenerated ? receiveGeneratedFile : receiveFile;
  const destination = { ...savedFile, isTemporary: contract.isGenerated };
  await runTransfer(client, contract, request, options, (transfer) =>
    receive(transfer, destination),
  );
  return destination;
}
