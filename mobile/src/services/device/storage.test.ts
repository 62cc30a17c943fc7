import AsyncStorage from '@react-native-async-storage/async-storage';
import { expect, test, vi } from 'vitest';

import { createDeviceStorage } from './storage';

vi.mock('@react-native-async-storage/async-storage', () => ({ default: { multiGet: vi.fn() } }));

test('an unreadable value does not fail a concurrent read of other keys', async () => {
  // As in AsyncStorage 2.2, calls made in one tick share a native request and its failure.
  let batchedKeys = [];
  vi.mocked(AsyncStorage.multiGet).mockImplementation(async (keys) => {
    const batch = batchedKeys;
    batch.push(...keys);
    await new Promise(setImmediate);
    batchedKeys = [];
    if (batch.includes('shard')) throw new Error('Row too big to fit into CursorWindow');
    return keys.map((key) => [key, 'value']);
  });
  const storage = createDeviceStorage();

  const results = await Promise.allSettled([
    storage.getItems(['shard']),
    storage.getItems(['edit']),
  ]);

  expect(results).toMatchObject([{ status: 'rejected' }, { value: ['value'] }]);
});
