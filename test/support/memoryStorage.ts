/** A `KeyValueStorage` over a Map, which tests inspect and corrupt through `items`. */
export function createMemoryStorage(items = new Map<string, string>()) {
  /** As on Android, a value over `maxValueBytes` can be written but not read. */
  const limits = { maxValueBytes: Infinity, maxTotalBytes: Infinity };
  const getValueBytes = (key: string) => Buffer.byteLength(items.get(key) ?? '');
  const getTotalBytes = () => [...items.keys()].reduce((sum, key) => sum + getValueBytes(key), 0);

  function hasSpaceFor(key: string, value: string) {
    if (limits.maxTotalBytes === Infinity) return true;
    return getTotalBytes() - getValueBytes(key) + Buffer.byteLength(value) <= limits.maxTotalBytes;
  }

  return {
    items,
    limits,
    getTotalBytes,
    listKeys: async (prefix: string) => [...items.keys()].filter((key) => key.startsWith(prefix)),
    async getItems(keys: readonly string[]) {
      if (keys.some((key) => getValueBytes(key) > limits.maxValueBytes)) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return keys.map((key) => items.get(key) ?? null);
    },
    async setItem(key: string, value: string) {
      if (!hasSpaceFor(key, value)) throw new Error('database or disk is full');
      items.set(key, value);
    },
    removeItems: async (keys: readonly string[]) => keys.forEach((key) => items.delete(key)),
  };
}
