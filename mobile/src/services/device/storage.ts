import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../sync/ports';
import { SerialExecutor } from '../SerialExecutor';

export function createDeviceStorage(): KeyValueStorage {
  // AsyncStorage merges concurrent multiGet calls, so an unreadable shard would fail the queue's read.
  const readExecutor = new SerialExecutor();
  return {
    async listKeys(prefix) {
      const keys = await AsyncStorage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix));
    },
    async getItems(keys) {
      if (keys.length === 0) return [];
      const entries = await readExecutor.run(() => AsyncStorage.multiGet(keys));
      return entries.map(([, value]) => value ?? null);
    },
    setItem: (key, value) => AsyncStorage.setItem(key, value),
    async removeItems(keys) {
      // Android rejects an empty key list.
      if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    },
  };
}
