import { beforeEach, expect, test, vi } from 'vitest';

import * as keychain from '../../../../test/phone/support/secureStoreMock';
import { credentialStorage } from './credentialStorage';

const KEY = 'firebase:authUser:key:[DEFAULT]';
const OLD_VALUE = 'old'.repeat(600);
const NEW_VALUE = '𨋢'.repeat(600);
/** Replacing OLD_VALUE writes two chunks and the slot, and deletes four chunks. */
const KILL_POINTS = [0, 1, 2, 3, 4, 5, 6];

let remainingWriteCount;

function countWrite(write) {
  return (...args) => {
    if (remainingWriteCount === 0) throw new Error('killed');
    remainingWriteCount -= 1;
    return write(...args);
  };
}

vi.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: keychain.getItemAsync,
  setItemAsync: countWrite(keychain.setItemAsync),
  deleteItemAsync: countWrite(keychain.deleteItemAsync),
}));

async function killDuringWrite(writeCount) {
  remainingWriteCount = writeCount;
  await expect(credentialStorage.setItem(KEY, NEW_VALUE)).rejects.toThrow('killed');
  remainingWriteCount = Infinity;
}

beforeEach(async () => {
  keychain.secureItems.clear();
  remainingWriteCount = Infinity;
  await credentialStorage.setItem(KEY, OLD_VALUE);
});

test('a shorter value leaves nothing of the previous one', async () => {
  await credentialStorage.setItem(KEY, NEW_VALUE);

  expect([...keychain.secureItems.values()].join()).not.toContain('old');
});

test('the last of concurrent writes wins', async () => {
  await Promise.all([OLD_VALUE, NEW_VALUE].map((value) => credentialStorage.setItem(KEY, value)));

  expect(await credentialStorage.getItem(KEY)).toBe(NEW_VALUE);
});

test.each(KILL_POINTS)('a kill after %i writes leaves a complete value', async (writeCount) => {
  await killDuringWrite(writeCount);

  expect([OLD_VALUE, NEW_VALUE]).toContain(await credentialStorage.getItem(KEY));
});

test.each(KILL_POINTS)('a write succeeds after a kill after %i writes', async (writeCount) => {
  await killDuringWrite(writeCount);

  await credentialStorage.setItem(KEY, 'short');

  expect(await credentialStorage.getItem(KEY)).toBe('short');
});

test.each(KILL_POINTS)(
  'removal leaves nothing after a kill after %i writes',
  async (writeCount) => {
    await killDuringWrite(writeCount);

    await credentialStorage.removeItem(KEY);

    expect(keychain.secureItems.size).toBe(0);
  },
);
