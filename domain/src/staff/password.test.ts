import { expect, test } from 'vitest';

import { passwordChangeSchema } from './password';

function listIssues(newPassword, confirmation = newPassword) {
  const change = { currentPassword: 'current-1', newPassword, confirmation };
  const issues = passwordChangeSchema.safeParse(change).error?.issues ?? [];
  return issues.map(({ path, message }) => `${path}: ${message}`);
}

test.each(['abcdefg1', 'ABCDEFG1', '1234567a', '香港 harbour 1'])('%s is accepted', (password) => {
  expect(listIssues(password)).toEqual([]);
});

test.each(['abcdef1', 'abcdefgh', '12345678', 'a1𨋢𨋢𨋢', ''])('"%s" is too weak', (password) => {
  expect(listIssues(password)).toEqual(['newPassword: weakPassword']);
});

test('the new password must differ from the current one', () => {
  expect(listIssues('current-1')).toEqual(['newPassword: samePassword']);
});

test('the confirmation must match, including spaces', () => {
  expect(listIssues('abcdefg1', 'abcdefg1 ')).toEqual(['confirmation: passwordMismatch']);
});
