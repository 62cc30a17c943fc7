/** A `KeyValueStorage` over a Map, which tests inspect and corrupt through `items`. */
export function createMemoryStorage(items = new Map<string, string>()) {
  return {
    items,
    listKeys: async (prefix) => [...items.keys()].filter((key) => key.startsWith(prefix)),
    getItems: async (keys) => keys.map((key) => items.get(key) ?? null),
    setItem: async (key, value) => void items.set(key, value),
    removeItems: async (keys) => keys.forEach((key) => items.delete(key)),
  };
}
