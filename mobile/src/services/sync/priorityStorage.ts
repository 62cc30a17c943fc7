import { StorageFullError } from './errors';
import type { KeyValueStorage } from './ports';

/** Storage for data that exists only on this device: a failed write evicts the cache and retries. */
export function createPriorityStorage(
  storage: KeyValueStorage,
  evictCache: (cause: unknown) => Promise<void>,
): KeyValueStorage {
  return {
    listKeys: (prefix) => storage.listKeys(prefix),
    getItems: (keys) => storage.getItems(keys),
    removeItems: (keys) => storage.removeItems(keys),
    async setItem(key, value) {
      try {
        await storage.setItem(key, value);
      } catch (firstError) {
        try {
          await evictCache(firstError);
          await storage.setItem(key, value);
        } catch (cause) {
          throw new StorageFullError(`Could not store ${key}`, { cause });
        }
      }
    },
  };
}
