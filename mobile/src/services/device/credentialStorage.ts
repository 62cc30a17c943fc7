import * as SecureStore from 'expo-secure-store';

import { SerialExecutor } from '../SerialExecutor';

/** In code points of at most four UTF-8 bytes, so that a value stays under 2,000 bytes. */
const CHUNK_LENGTH = 490;
/** Keeps the credential out of backups, and readable when iOS starts the app in the background. */
const WRITE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
const SLOTS = ['a', 'b'] as const;

const executor = new SerialExecutor();

// SecureStore keys cannot contain the colons and brackets that Firebase's keys have.
const toSecureKey = (key: string) => key.replace(/[^\w.-]/g, '_');
const getActiveSlotKey = (key: string) => toSecureKey(`${key}.slot`);
const getChunkKey = (key: string, slot: string, index: number) =>
  toSecureKey(`${key}.${slot}.${index}`);

async function readChunks(key: string, slot: string): Promise<string[]> {
  const chunks: string[] = [];
  for (;;) {
    const chunk = await SecureStore.getItemAsync(getChunkKey(key, slot, chunks.length));
    if (chunk === null) return chunks;
    chunks.push(chunk);
  }
}

/** Deletes from the last chunk down, so that an interruption leaves none that a later call misses. */
async function clearSlot(key: string, slot: string): Promise<void> {
  const chunks = await readChunks(key, slot);
  for (let index = chunks.length - 1; index >= 0; index -= 1) {
    await SecureStore.deleteItemAsync(getChunkKey(key, slot, index));
  }
}

async function readValue(key: string): Promise<string | null> {
  const slot = await SecureStore.getItemAsync(getActiveSlotKey(key));
  return slot === null ? null : (await readChunks(key, slot)).join('');
}

/** Fills the inactive slot and then switches to it, so that a kill leaves one complete value. */
async function writeValue(key: string, value: string): Promise<void> {
  const activeSlot = await SecureStore.getItemAsync(getActiveSlotKey(key));
  const [oldSlot, newSlot] = activeSlot === SLOTS[0] ? SLOTS : [SLOTS[1], SLOTS[0]];
  const chunks = value.match(new RegExp(`[^]{1,${CHUNK_LENGTH}}`, 'gu')) ?? [];

  await clearSlot(key, newSlot);
  for (const [index, chunk] of chunks.entries()) {
    await SecureStore.setItemAsync(getChunkKey(key, newSlot, index), chunk, WRITE_OPTIONS);
  }
  await SecureStore.setItemAsync(getActiveSlotKey(key), newSlot, WRITE_OPTIONS);
  await clearSlot(key, oldSlot);
}

async function removeValue(key: string): Promise<void> {
  await SecureStore.deleteItemAsync(getActiveSlotKey(key));
  for (const slot of SLOTS) await clearSlot(key, slot);
}

/** Keeps Firebase Auth's refresh credential in the keychain or keystore. */
export const credentialStorage = {
  getItem: (key: string) => executor.run(() => readValue(key)),
  setItem: (key: string, value: string) => executor.run(() => writeValue(key, value)),
  removeItem: (key: string) => executor.run(() => removeValue(key)),
};
