import { DEFAULT_APP_CONFIG } from '@sampan/domain/app-version/appConfig';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createMemoryStorage } from '../../../../test/support/memoryStorage';
import { RemoteUnavailableError } from '../../services/sync/errors';
import { UpdateChecker } from './UpdateChecker';

let storage;
beforeEach(() => {
  storage = createMemoryStorage();
  vi.setSystemTime('2027-01-15T09:00:00+08:00');
});
afterEach(() => void vi.useRealTimers());

const serveConfig = (minVersion, latestVersion) => async () => ({
  ...DEFAULT_APP_CONFIG,
  minVersion,
  latestVersion,
});
const failOffline = () => Promise.reject(new RemoteUnavailableError());
const getPrompt = (checker) => checker.store.getState().prompt;

async function launchChecker(fetchConfig, installedVersion = '1.10.0') {
  const checker = new UpdateChecker({ installedVersion, storage, fetchConfig });
  await checker.checkForUpdate();
  return checker;
}

test.each([
  ['1.9.1', '1.9.1', 'none'],
  ['1.10.0', '1.10.0', 'none'],
  ['1.10.0', '1.10.1', 'dismissible'],
  ['1.10.1', '2.0.0', 'blocking'],
])('1.10.0 with minimum %s and latest %s gets the prompt "%s"', async (minimum, latest, prompt) => {
  expect(getPrompt(await launchChecker(serveConfig(minimum, latest)))).toBe(prompt);
});

test('the blocking prompt cannot be dismissed', async () => {
  const checker = await launchChecker(serveConfig('2.0.0', '2.0.0'));

  checker.dismissPrompt();

  expect(getPrompt(checker)).toBe('blocking');
});

test('a dismissed prompt stays closed on return to the app', async () => {
  const checker = await launchChecker(serveConfig('1.0.0', '2.0.0'));

  checker.dismissPrompt();
  await checker.checkForUpdate();

  expect(getPrompt(checker)).toBe('none');
});

test.each([
  ['2027-01-15T23:59:00+08:00', 'none'],
  ['2027-01-16T00:01:00+08:00', 'dismissible'],
])('after a prompt on 15 January, a launch at %s gets the prompt "%s"', async (time, prompt) => {
  await launchChecker(serveConfig('1.0.0', '2.0.0'));

  vi.setSystemTime(time);

  expect(getPrompt(await launchChecker(serveConfig('1.0.0', '2.0.0')))).toBe(prompt);
});

test('a first launch offline is not blocked', async () => {
  expect(getPrompt(await launchChecker(failOffline))).toBe('none');
});

test('the last known minimum applies while the request hangs', async () => {
  await launchChecker(serveConfig('2.0.0', '2.0.0'));
  const fetchConfig = () => new Promise(() => {});
  const checker = new UpdateChecker({ installedVersion: '1.10.0', storage, fetchConfig });

  void checker.checkForUpdate();

  await expect.poll(() => getPrompt(checker)).toBe('blocking');
});

test('installing the update lifts the block offline', async () => {
  await launchChecker(serveConfig('2.0.0', '2.0.0'));

  expect(getPrompt(await launchChecker(failOffline, '2.0.0'))).toBe('none');
});

test('lowering the minimum lifts the block', async () => {
  await launchChecker(serveConfig('2.0.0', '2.0.0'));

  expect(getPrompt(await launchChecker(serveConfig('1.0.0', '1.0.0')))).toBe('none');
});
