import { createStore, delMany, getMany, keys as listAllKeys, set } from 'idb-keyval';

import type { KeyValueStorage } from '../sync/ports';

/** IndexedDB, because AsyncStorage on the web is localStorage, which holds only 5 MB. */
export function createDeviceStorage(): KeyValueStorage {
  const store = createStore('sampan', 'keyValue');
  return {
    async listKeys(prefix) {
      const keys = await listAllKeys<string>(store);
      return keys.filter((key) => key.startsWith(prefix));
    },
    async getItems(keys) {
      const values = await getMany<string | undefined>([...keys], store);
      return values.map((value) => value ?? null);
    },
    setItem: (key, value) => set(key, value, store),
    removeItems: (keys) => delMany([...keys], store),
  };
}
