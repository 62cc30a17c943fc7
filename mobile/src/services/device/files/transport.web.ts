import { RemoteUnavailableError, StorageFullError } from '../../sync/errors';
import { storeSavedFile } from './savedFiles.web';
import type { PickedFile, SavedFile, TransferRequest, TransferResponse } from './types';

/** A POST if there is a `body`, otherwise a GET. `fetch` reports no upload progress. */
function sendRequest({ url, headers, signal, onProgress }: TransferRequest, body?: Blob) {
  return new Promise<{ status: number; content: Blob }>((resolve, reject) => {
    signal.throwIfAborted();
    const request = new XMLHttpRequest();
    request.open(body ? 'POST' : 'GET', url);
    request.responseType = 'blob';
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);

    const progressTarget = body ? request.upload : request;
    progressTarget.onprogress = ({ loaded, total }) => onProgress(loaded, total);
    request.onload = () => resolve({ status: request.status, content: request.response as Blob });
    request.onerror = request.onabort = () =>
      reject(new RemoteUnavailableError('The transfer did not complete'));
    signal.addEventListener('abort', () => request.abort());
    request.send(body);
  });
}

export async function sendFile(
  request: TransferRequest,
  file: PickedFile,
): Promise<TransferResponse> {
  const body = await (await fetch(file.uri)).blob();
  const { status, content } = await sendRequest(request, body);
  return { status, body: await content.text() };
}

export async function receiveFile(
  request: TransferRequest,
  savedFile: SavedFile,
): Promise<TransferResponse> {
  const { status, content } = await sendRequest(request);
  if (status !== 200) return { status, body: await content.text() };
  try {
    await storeSavedFile(savedFile, content);
  } catch (error) {
    if (!(error instanceof DOMException && error.name === 'QuotaExceededError')) throw error;
    throw new StorageFullError('The download does not fit', { cause: error });
  }
  return { status, body: '' };
}

export const receiveGeneratedFile = receiveFile;
