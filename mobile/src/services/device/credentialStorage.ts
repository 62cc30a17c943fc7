import * as SecureStore from 'expo-secure-store';

/** In code points of at most four UTF-8 bytes, so that a value stays under 2,000 bytes. */
const CHUNK_LENGTH = 490;

// SecureStore keys cannot contain the colons and brackets that Firebase's keys have.
const toSecureKey = (key: string, suffix: string | number) =>
  `${key.replace(/[^\w.-]/g, '_')}.${suffix}`;

async function listChunkKeys(key: string): Promise<string[]> {
  const length = Number(await SecureStore.getItemAsync(toSecureKey(key, 'count')));
  return Array.from({ length }, (_, index) => toSecureKey(key, index));
}

/** Keeps Firebase Auth's refresh credential in the keychain or keystore. */
export const credentialStorage = {
  async getItem(key: string): Promise<string | null> {
    const chunkKeys = await listChunkKeys(key);
    const chunks = await Promise.all(
      chunkKeys.map((chunkKey) => SecureStore.getItemAsync(chunkKey)),
    );
    return chunks.join('') || null;
  },

  async setItem(key: string, value: string): Promise<void> {
    const chunks = value.match(new RegExp(`[^]{1,${CHUNK_LENGTH}}`, 'gu')) ?? [];
    for (const [index, chunk] of chunks.entries()) {
      await SecureStore.setItemAsync(toSecureKey(key, index), chunk);
    }
    await SecureStore.setItemAsync(toSecureKey(key, 'count'), String(chunks.length));
  },

  async removeItem(key: string): Promise<void> {
    for (const secureKey of [toSecureKey(key, 'count'), ...(await listChunkKeys(key))]) {
      await SecureStore.deleteItemAsync(secureKey);
    }
  },
};
