import { File, Paths } from 'expo-file-system';

import { RemoteUnavailableError, StorageFullError } from '../../sync/errors';
import { createTemporaryPath, storeSavedFile } from './savedFiles';
import type { PickedFile, SavedFile, TransferRequest, TransferResponse } from './types';

/** An iOS background session waits for a lost connection to return instead of failing. */
const SESSION_TYPE = 'foreground';
/** How both native download tasks word a 4xx response. They discard its body. */
const CLIENT_ERROR_PATTERN = /\bHTTP 4\d\d\b/;

function throwUnavailable(cause: unknown): never {
  throw new RemoteUnavailableError('The transfer did not complete', { cause });
}

export function sendFile(
  { url, headers, signal, onProgress }: TransferRequest,
  file: PickedFile,
): Promise<TransferResponse> {
  return new File(file.uri)
    .upload(url, {
      headers,
      signal,
      sessionType: SESSION_TYPE,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent, totalBytes),
    })
    .catch(throwUnavailable);
}

/** Stores the file only once it is complete. Android writes a partial one as it goes. */
export async function receiveFile(
  { url, headers, signal, onProgress }: TransferRequest,
  savedFile: SavedFile,
): Promise<TransferResponse> {
  const file = createTemporaryPath(savedFile.name);
  const temporaryDirectory = file.parentDirectory;
  let remainingBytes = 0;
  // `File.downloadFileAsync` times out after 10 seconds on Android, which a cold start can exceed.
  const task = File.createDownloadTask(url, file, {
    headers,
    signal,
    sessionType: SESSION_TYPE,
    onProgress: ({ bytesWritten, totalBytes }) => {
      remainingBytes = totalBytes - bytesWritten;
      onProgress(bytesWritten, totalBytes);
    },
  });

  try {
    await task.downloadAsync();
  } catch (error) {
    const isStorageFull = Paths.availableDiskSpace < remainingBytes;
    if (temporaryDirectory.exists) temporaryDirectory.delete();
    if (isStorageFull) throw new StorageFullError('The download does not fit', { cause: error });
    if (!CLIENT_ERROR_PATTERN.test(String(error))) throwUnavailable(error);
    const response = await fetch(url, { headers, signal }).catch(throwUnavailable);
    if (response.ok) throwUnavailable(error);
    return { status: response.status, body: await response.text() };
  }
  await storeSavedFile(savedFile, file);
  temporaryDirectory.delete();
  return { status: 200, body: '' };
}

/** Uses `fetch`, because a native download task gives up after 60 seconds without a byte. */
export async function receiveGeneratedFile(
  { url, headers, signal, onProgress }: TransferRequest,
  savedFile: SavedFile,
): Promise<TransferResponse> {
  const response = await fetch(url, { headers, signal }).catch(throwUnavailable);
  if (!response.ok || !response.body) {
    return { status: response.status, body: await response.text() };
  }
  const totalBytes = Number(response.headers.get('Content-Length'));
  if (Paths.availableDiskSpace < totalBytes) {
    throw new StorageFullError('The download does not fit');
  }

  const reader = response.body.getReader();
  const file = createTemporaryPath(savedFile.name);
  const temporaryDirectory = file.parentDirectory;
  try {
    file.create();
    for (;;) {
      const chunk = await reader.read().catch(throwUnavailable);
      if (chunk.done) break;
      file.write(chunk.value, { append: true });
      onProgress(file.size, totalBytes);
    }
    await storeSavedFile(savedFile, file);
  } finally {
    if (temporaryDirectory.exists) temporaryDirectory.delete();
  }
  return { status: 200, body: '' };
}
