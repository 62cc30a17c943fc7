import * as z from 'zod';

import type { CallableContract } from './callable';

/** The query parameter that carries a transfer's request as JSON. A URL holds about 8 KB. */
export const REQUEST_PARAMETER = 'request';
/** Any other type would make the runtime parse the body before the function sees it. */
export const UPLOAD_CONTENT_TYPE = 'application/octet-stream';

/** The body of an HTTP function's response to a request that it rejects. */
export const rejectionBodySchema = z.object({ error: z.object({ reason: z.string() }) });

/** An HTTP function that takes a file as the body of a POST and answers with JSON. */
export interface UploadContract<
  Request extends z.ZodType = z.ZodType,
  Response extends z.ZodType = z.ZodType,
> extends CallableContract<Request, Response> {
  maxBytes: number;
}

/** An HTTP function that answers a GET with a file. */
export interface DownloadContract<Request extends z.ZodType = z.ZodType> extends Omit<
  CallableContract<Request>,
  'response'
> {
  /** The file is built for each request, so its first byte can take all of `timeoutSeconds`. */
  isGenerated?: boolean;
}

export function defineUpload<Request extends z.ZodType, Response extends z.ZodType>(
  contract: UploadContract<Request, Response>,
): UploadContract<Request, Response> {
  return contract;
}

export function defineDownload<Request extends z.ZodType>(
  contract: DownloadContract<Request>,
): DownloadContract<Request> {
  return contract;
}

/** The URL of a transfer, relative to the base URL of the project's functions. */
export function getTransferPath<Request extends z.ZodType>(
  contract: DownloadContract<Request>,
  request: z.input<Request>,
): string {
  return `${contract.name}?${REQUEST_PARAMETER}=${encodeURIComponent(JSON.stringify(request))}`;
}

/** The rejection reason for a file of `sizeBytes`; undefined if the size is allowed. */
export function getSizeRejection({ maxBytes }: UploadContract, sizeBytes: number) {
  if (sizeBytes === 0) return 'fileEmpty';
  return sizeBytes > maxBytes ? 'fileTooLarge' : undefined;
}
