import { MINUTE_MS } from '@sampan/domain/time/durations';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { createMemoryStorage } from '../../../../test/support/memoryStorage';
import { SessionLock } from './SessionLock';

const PROMPT = { promptMessage: 'Sign in', cancelLabel: 'Cancel' };

let storage, authenticate, removeStoredCredential, lock;

async function relaunchApp() {
  lock = new SessionLock({ storage, biometrics: { authenticate }, removeStoredCredential });
  await lock.load();
}

async function answerPrompts(...results) {
  for (const result of results) {
    authenticate.mockResolvedValue(result);
    await lock.unlockWithBiometrics(PROMPT);
  }
}

const getState = () => lock.store.getState();

beforeEach(async () => {
  storage = createMemoryStorage();
  authenticate = vi.fn().mockResolvedValue('success');
  removeStoredCredential = vi.fn();
  await relaunchApp();
  await lock.recordPasswordSignIn();
});

describe('with biometrics off', () => {
  test('a launch is not locked', async () => {
    await relaunchApp();

    expect(getState().isLocked).toBe(false);
  });

  test('a long absence does not lock', () => {
    lock.handleReturnToForeground(60 * MINUTE_MS);

    expect(getState().isLocked).toBe(false);
  });

  test('a restored sign-in cannot enable them', async () => {
    await relaunchApp();

    await expect(lock.enableBiometrics(PROMPT)).rejects.toThrow('password sign-in');
  });

  test('a failed prompt does not enable them', async () => {
    authenticate.mockResolvedValue('failed');

    await lock.enableBiometrics(PROMPT);

    expect(getState().isBiometricEnabled).toBe(false);
  });
});

describe('with biometrics on', () => {
  beforeEach(async () => {
    await lock.enableBiometrics(PROMPT);
    await relaunchApp();
  });

  test('a launch is locked', () => {
    expect(getState()).toMatchObject({ isLocked: true, passwordRequiredReason: null });
  });

  test.each([
    [5 * MINUTE_MS - 1, false],
    [5 * MINUTE_MS, true],
    [-MINUTE_MS, true],
  ])('after %i ms in the background, isLocked is %s', async (durationMs, expectedLocked) => {
    await answerPrompts('success');

    lock.handleReturnToForeground(durationMs);

    expect(getState().isLocked).toBe(expectedLocked);
  });

  test('failures are counted across launches', async () => {
    await answerPrompts('failed', 'failed');
    await relaunchApp();

    await answerPrompts('failed');

    expect(getState().passwordRequiredReason).toBe('biometricsFailed');
  });

  test('after three failures a match no longer unlocks, even after a relaunch', async () => {
    await answerPrompts('failed', 'failed', 'failed');
    await relaunchApp();

    await answerPrompts('success');

    expect(getState().isLocked).toBe(true);
  });

  test('a system lockout removes the stored credential at once', async () => {
    await answerPrompts('lockout');

    expect(removeStoredCredential).toHaveBeenCalledOnce();
  });

  test.each(['cancelled', 'unavailable'])('the result "%s" is not a failure', async (result) => {
    await answerPrompts('failed', 'failed', result, 'success');

    expect(getState().isLocked).toBe(false);
  });

  test('a match resets the failure count', async () => {
    await answerPrompts('failed', 'failed', 'success');
    await relaunchApp();

    await answerPrompts('failed', 'failed', 'success');

    expect(getState().isLocked).toBe(false);
  });

  test('a password sign-in after three failures restores them', async () => {
    await answerPrompts('failed', 'failed', 'failed');
    await lock.recordPasswordSignIn();
    await relaunchApp();

    await answerPrompts('failed', 'success');

    expect(getState().isLocked).toBe(false);
  });

  test('corrupt settings require the password', async () => {
    storage.items.set('device/lock', '{"isBiom');

    await relaunchApp();

    expect(lock.isAwaitingPassword).toBe(true);
  });
});
