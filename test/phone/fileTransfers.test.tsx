import { RequestRejectedError } from '@sampan/domain/api/callable';
import { downloadDocumentContract, uploadLibraryFileContract } from '@sampan/domain/library/api';
import { MINUTE_MS } from '@sampan/domain/time/durations';
import {
  deleteSavedFiles,
  hasSavedFile,
  openSavedFile,
  shareSavedFile,
  shareTextFile,
} from '@sampan/mobile/src/services/device/files/savedFiles';
import { downloadFile, uploadFile } from '@sampan/mobile/src/services/firebase/fileTransfers';
import { RemoteUnavailableError, StorageFullError } from '@sampan/mobile/src/services/sync/errors';
import { File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { connectFileSystemMock } from './support/fileSystemMock';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CLIENT = {
  functionsUrl: 'https://functions.invalid',
  auth: { authStateReady: async () => {}, currentUser: { getIdToken: async () => 'token' } },
};
const SAVED_FILE = {
  key: 'fees',
  version: 'v1',
  name: '收費表 #1.pdf',
  mimeType: 'application/pdf',
};

const { startDownload, startUpload } = connectFileSystemMock();
const fetchMock = jest.spyOn(globalThis, 'fetch');
let controller;
let onProgress;

const download = (savedFile = SAVED_FILE) =>
  downloadFile(CLIENT, downloadDocumentContract, {}, savedFile, {
    signal: controller.signal,
    onProgress,
  });
const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

/** Makes the next download write part of its file, and then end as `finish` does. */
function stubPartialDownload(finish, totalBytes = 4) {
  startDownload.mockImplementationOnce(async (_url, file, options) => {
    file.write('c');
    options.onProgress({ bytesWritten: 1, totalBytes });
    return finish();
  });
}
const hangForever = () => new Promise(() => {});

beforeEach(async () => {
  jest.clearAllMocks();
  fetchMock.mockImplementation(async () => new Response('content'));
  controller = new AbortController();
  onProgress = jest.fn();
  await deleteSavedFiles();
});
afterEach(() => jest.useRealTimers());

describe('a download', () => {
  test('sends the ID token', async () => {
    await download();

    expect(fetchMock.mock.lastCall[1].headers).toEqual({ Authorization: 'Bearer token' });
  });

  test('of a new version replaces the old one', async () => {
    const newFile = { ...SAVED_FILE, version: 'v2' };
    await download();

    await download(newFile);

    expect([await hasSavedFile(SAVED_FILE), await hasSavedFile(newFile)]).toEqual([false, true]);
  });

  test('that is interrupted leaves the old version and no partial file', async () => {
    await download();
    stubPartialDownload(() => Promise.reject(new Error('Connection reset')));

    await expect(download({ ...SAVED_FILE, version: 'v2' })).rejects.toThrow(
      RemoteUnavailableError,
    );

    expect(await hasSavedFile(SAVED_FILE)).toBe(true);
    expect(Paths.cache.size).toBe(0);
  });

  test('that is cancelled ends even if the native task never settles', async () => {
    stubPartialDownload(hangForever);
    onProgress.mockImplementation(() => controller.abort());

    await expect(download()).rejects.toThrow('aborted');

    expect(onProgress).toHaveBeenCalledWith(0.25);
    expect(startDownload.mock.lastCall[2].signal.aborted).toBe(true);
    expect(await hasSavedFile(SAVED_FILE)).toBe(false);
  });

  test('that stalls times out', async () => {
    jest.useFakeTimers();
    stubPartialDownload(hangForever);

    await Promise.all([
      expect(download()).rejects.toThrow(RemoteUnavailableError),
      jest.advanceTimersByTimeAsync(2 * MINUTE_MS),
    ]);
  });

  test('that does not fit reports full storage', async () => {
    stubPartialDownload(() => Promise.reject(new Error('ENOSPC')), 2 * Paths.availableDiskSpace);

    await expect(download()).rejects.toThrow(StorageFullError);
  });

  test('that is rejected carries the reason from the server', async () => {
    fetchMock.mockImplementation(async () =>
      Response.json({ error: { reason: 'accountDisabled' } }, { status: 403 }),
    );

    await expect(download()).rejects.toThrow(new RequestRejectedError('accountDisabled'));
  });
});

describe('a saved file', () => {
  beforeEach(() => download());

  test('is shared with its name and type', async () => {
    await shareSavedFile(SAVED_FILE);

    expect(getSharedFile().name).toBe(SAVED_FILE.name);
    expect(shareAsync.mock.lastCall[1]).toEqual({ mimeType: 'application/pdf' });
  });

  test('takes the new name of a renamed document', async () => {
    await shareSavedFile({ ...SAVED_FILE, name: '../Fees.pdf' });

    expect(getSharedFile().uri).toBe(`${Paths.document.uri}downloads/fees/v1/_Fees.pdf`);
  });

  if (Platform.OS === 'android') {
    test('opens through a view intent that grants read access', async () => {
      await openSavedFile(SAVED_FILE);

      expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
        data: expect.stringMatching(/^content:.*\.pdf$/),
        type: 'application/pdf',
        flags: 1,
      });
      expect(shareAsync).not.toHaveBeenCalled();
    });

    test('goes to the share sheet when no app views its type', async () => {
      startActivityAsync.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));

      await openSavedFile(SAVED_FILE);

      expect(getSharedFile().textSync()).toBe('content');
    });
  } else {
    test('opens through the share sheet', async () => {
      await openSavedFile(SAVED_FILE);

      expect(getSharedFile().textSync()).toBe('content');
      expect(startActivityAsync).not.toHaveBeenCalled();
    });
  }
});

test.each([
  [0, 'fileEmpty'],
  [uploadLibraryFileContract.maxBytes + 1, 'fileTooLarge'],
])('an upload of %i bytes is rejected before it starts', async (sizeBytes, reason) => {
  const file = { uri: 'file:///picked', name: 'a.pdf', sizeBytes };

  const upload = uploadFile(CLIENT, uploadLibraryFileContract, null, file, {
    signal: controller.signal,
    onProgress,
  });

  await expect(upload).rejects.toThrow(new RequestRejectedError(reason));
  expect(startUpload).not.toHaveBeenCalled();
});

test('a text file made on the device reaches the share sheet', async () => {
  await shareTextFile({ name: '會面.ics', mimeType: 'text/calendar', text: 'BEGIN:VCALENDAR' });

  expect([getSharedFile().name, getSharedFile().textSync()]).toEqual([
    '會面.ics',
    'BEGIN:VCALENDAR',
  ]);
});
