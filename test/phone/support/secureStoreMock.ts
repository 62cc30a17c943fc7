/** The keychain, with the native module's limits on keys and values. */
export const secureItems = new Map<string, string>();

function assertValidKey(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid SecureStore key: ${key}`);
}

export async function getItemAsync(key) {
  assertValidKey(key);
  return secureItems.get(key) ?? null;
}

export async function setItemAsync(key, value) {
  assertValidKey(key);
  if (Buffer.byteLength(value) >= 2000) throw new Error(`The value of ${key} is too large`);
  secureItems.set(key, value);
}

export async function deleteItemAsync(key) {
  assertValidKey(key);
  secureItems.delete(key);
}
