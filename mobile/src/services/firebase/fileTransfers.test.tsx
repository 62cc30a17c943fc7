import { RequestRejectedError } from '@sampan/domain/api/callable';
import { exportRecordsContract } from '@sampan/domain/export/api';
import { MINUTE_MS } from '@sampan/domain/time/durations';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deleteSavedFiles, hasSavedFile, shareSavedFile } from '../device/files/savedFiles';
import { RemoteUnavailableError } from '../sync/errors';
import { downloadFile } from './fileTransfers';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CLIENT = {
  functionsUrl: 'https://functions.invalid',
  auth: { authStateReady: async () => {}, currentUser: { getIdToken: async () => 'token' } },
};
const EXPORT_FILE = { key: 'export', version: 'latest', name: 'a.csv', mimeType: 'text/csv' };

const fetchMock = jest.spyOn(globalThis, 'fetch');

const downloadExport = () =>
  downloadFile(CLIENT, exportRecordsContract, {}, EXPORT_FILE, {
    signal: new AbortController().signal,
    onProgress() {},
  });

async function* streamChunks(...chunks) {
  for (const chunk of chunks) {
    if (chunk instanceof Error) throw chunk;
    yield Buffer.from(chunk);
  }
}

function stubResponseAfter(delayMs) {
  jest.useFakeTimers();
  fetchMock.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, delayMs, new Response('Name'))),
  );
}

beforeEach(deleteSavedFiles);
afterEach(() => jest.useRealTimers());

describe('an export', () => {
  test('that takes four minutes to start is saved', async () => {
    stubResponseAfter(4 * MINUTE_MS);

    const [savedFile] = await Promise.all([
      downloadExport(),
      jest.advanceTimersByTimeAsync(4 * MINUTE_MS),
    ]);

    expect(await hasSavedFile(savedFile)).toBe(true);
  });

  test("that outlasts the function's timeout fails", async () => {
    stubResponseAfter(7 * MINUTE_MS);

    await Promise.all([
      expect(downloadExport()).rejects.toThrow(RemoteUnavailableError),
      jest.advanceTimersByTimeAsync(6 * MINUTE_MS),
    ]);
  });

  test('is shared whole from the cache directory', async () => {
    fetchMock.mockResolvedValue(new Response(streamChunks('Name\n', '陳大文')));

    await shareSavedFile(await downloadExport());

    const [uri] = shareAsync.mock.lastCall;
    expect(uri).toContain(Paths.cache.uri);
    expect(new File(uri).textSync()).toBe('Name\n陳大文');
  });

  test('that is interrupted leaves no partial file', async () => {
    fetchMock.mockResolvedValue(new Response(streamChunks('Name', new Error('Connection reset'))));

    await expect(downloadExport()).rejects.toThrow(RemoteUnavailableError);

    expect(Paths.cache.size).toBe(0);
  });

  test('that is rejected carries the reason from the server', async () => {
    fetchMock.mockResolvedValue(
      Response.json({ error: { reason: 'exportTooLarge' } }, { status: 422 }),
    );

    await expect(downloadExport()).rejects.toThrow(new RequestRejectedError('exportTooLarge'));
  });
});
