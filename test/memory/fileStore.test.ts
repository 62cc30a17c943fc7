import { randomBytes, randomUUID } from 'node:crypto';

import { createBucketFileStore } from '@sampan/backend/src/modules/library/bucketFileStore';
import { uploadLibraryFileContract } from '@sampan/domain/library/api';
import { HOUR_MS } from '@sampan/domain/time/durations';
import { initializeApp } from 'firebase-admin/app';
import { getStorage } from 'firebase-admin/storage';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';

import { PROJECT_ID } from '../../dev/addresses';
import { startStorageServer } from '../support/storageServer';
import { createTemporaryFileStore } from '../support/temporaryFileStore';

async function createLoopbackBucketStore() {
  const server = await startStorageServer();
  onTestFinished(server.close);
  vi.stubEnv('STORAGE_EMULATOR_HOST', server.url);
  vi.stubEnv('METADATA_SERVER_DETECTION', 'none');
  const app = initializeApp({ projectId: PROJECT_ID, storageBucket: 'documents' }, randomUUID());
  return createBucketFileStore(() => getStorage(app).bucket());
}

describe.each([
  ['disk', createTemporaryFileStore],
  ['bucket', createLoopbackBucketStore],
])('the %s store', (_name, createStore) => {
  let store;
  beforeEach(async () => {
    store = await createStore();
  });

  test.each([1, uploadLibraryFileContract.maxBytes])(
    'returns the %i bytes written',
    async (size) => {
      const content = randomBytes(size);

      await store.writeFile('a', content);

      expect((await store.readFile('a')).equals(content)).toBe(true);
    },
  );

  test('reports the size and creation time of a file', async () => {
    await store.writeFile('a', Buffer.from('收費表'));

    const file = await store.findFile('a');

    expect(file).toMatchObject({ fileId: 'a', sizeBytes: 9 });
    expect(Math.abs(file.createdAt - Date.now())).toBeLessThan(HOUR_MS);
  });

  test('lists the files that are not deleted', async () => {
    await store.writeFile('a', Buffer.from('1'));
    await store.writeFile('b', Buffer.from('2'));

    await store.deleteFile('a');

    expect(await store.listFiles()).toEqual([await store.findFile('b')]);
  });

  test('lists nothing before the first write', async () => {
    expect(await store.listFiles()).toEqual([]);
  });

  test.each(['readFile', 'findFile', 'deleteFile'])('%s accepts a missing file', async (method) => {
    await expect(store[method]('missing')).resolves.toBeUndefined();
  });

  test.each(['writeFile', 'readFile', 'findFile', 'deleteFile'])(
    '%s rejects a path as fileId',
    async (method) => {
      await expect(store[method]('../outside', Buffer.from('1'))).rejects.toThrow('Invalid fileId');
    },
  );
});
