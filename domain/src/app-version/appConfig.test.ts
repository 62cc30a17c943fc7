import { expect, test } from 'vitest';

import { appConfigSchema } from './appConfig';

function listIssues(fields) {
  const config = { minVersion: '1.9.1', latestVersion: '1.10.0', ...fields };
  const issues = appConfigSchema.safeParse(config).error?.issues ?? [];
  return issues.map(({ path, message }) => `${path}: ${message}`);
}

test('store links may be blank', () => {
  expect(listIssues({ iosStoreUrl: ' ', androidStoreUrl: null })).toEqual([]);
});

test.each(['', '1', '1.2', 'v1.2.0', '1.2.x', '1.2.0-beta'])('"%s" is no version', (minVersion) => {
  expect(listIssues({ minVersion })).toEqual(['minVersion: invalidVersion']);
});

test('the latest version cannot be below the minimum', () => {
  expect(listIssues({ latestVersion: '1.9.0' })).toEqual(['latestVersion: latestBelowMinimum']);
});

test.each(['apps.apple.com/app/1', 'javascript:alert(1)'])('%s is no store link', (iosStoreUrl) => {
  expect(listIssues({ iosStoreUrl })).toEqual(['iosStoreUrl: invalidUrl']);
});
