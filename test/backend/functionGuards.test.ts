import { createModules } from '@sampan/backend/src/createBackend';
import { REQUEST_PARAMETER } from '@sampan/domain/api/transfer';
import { hasRole } from '@sampan/domain/staff/policy';
import { beforeAll, describe, expect, test } from 'vitest';

import { connectClient } from '../support/client';
import { admin, amy, manager, resetServer, server } from '../support/server';

const MALFORMED_REQUEST = ['malformed'];

const [disabledAdmin, demotedAdmin] = ['disabled', 'demoted'].map((id) => ({
  ...admin,
  id,
  email: `${id}@sampan.test`,
}));
const accounts = [admin, manager, amy, disabledAdmin, demotedAdmin];
const idTokens = new Map();

const modules = createModules({ ...server, getCurrentTime: Date.now });
const domainExports = Object.values(
  import.meta.glob(['../../domain/src/**/*.ts', '!**/*.test.ts'], { eager: true }),
).flatMap(Object.values);

function findContract(name) {
  const contract = domainExports.find((value) => value?.minimumRole && value.name === name);
  if (!contract) throw new Error(`domain/ exports no contract for the HTTP function ${name}`);
  return contract;
}

function getAuthorizationHeader(account) {
  return account ? { Authorization: `Bearer ${idTokens.get(account)}` } : {};
}

async function requestCallable({ name }, account) {
  const response = await fetch(server.getFunctionUrl(name), {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...getAuthorizationHeader(account) },
    body: JSON.stringify({ data: MALFORMED_REQUEST }),
  });
  const { result, error } = await response.json();
  return error ? (error.details?.reason ?? error.status.toLowerCase()) : result;
}

async function requestHttpFunction(contract, account) {
  const query = new URLSearchParams({ [REQUEST_PARAMETER]: JSON.stringify(MALFORMED_REQUEST) });
  const isUpload = 'response' in contract;
  const response = await fetch(`${server.getFunctionUrl(contract.name)}?${query}`, {
    ...(isUpload && { method: 'POST', body: 'content' }),
    headers: getAuthorizationHeader(account),
  });
  return (await response.json()).error.reason;
}

const endpoints = modules.flatMap(({ callables = [], httpFunctions = {} }) => [
  ...callables.map(({ contract }) => [contract.name, contract, requestCallable]),
  ...Object.keys(httpFunctions).map((name) => [name, findContract(name), requestHttpFunction]),
]);

// Only the staff documents change, so each token is still valid and still claims its role.
beforeAll(async () => {
  await resetServer(accounts);
  for (const account of accounts) {
    const { firebase } = await connectClient(account);
    idTokens.set(account, await firebase.auth.currentUser.getIdToken());
  }
  await server.firestore.doc(`staff/${disabledAdmin.id}`).update({ active: false });
  await server.firestore.doc(`staff/${demotedAdmin.id}`).update({ role: 'staff' });
});

describe.each(endpoints)('%s', (_name, contract, sendRequest) => {
  const lowerRoleAccounts = [amy, manager].filter(
    (account) => !hasRole(account, contract.minimumRole),
  );

  test('rejects a signed-out caller', async () => {
    expect(await sendRequest(contract)).toBe('unauthenticated');
  });

  test('rejects a disabled caller', async () => {
    expect(await sendRequest(contract, disabledAdmin)).toBe('accountDisabled');
  });

  test('rejects malformed input', async () => {
    expect(await sendRequest(contract, admin)).toBe('malformed');
  });

  if (lowerRoleAccounts.length === 0) return;

  test.each(lowerRoleAccounts)('rejects the role $role', async (account) => {
    expect(await sendRequest(contract, account)).toBe('notAllowed');
  });

  test('rejects a token that predates a demotion', async () => {
    expect(await sendRequest(contract, demotedAdmin)).toBe('notAllowed');
  });
});

// It answers with results, which the edit queue acts on. test/rules covers its roles.
test.each([
  ['a signed-out caller', undefined, 'unauthenticated'],
  ['a disabled caller', disabledAdmin, { status: 'disabled' }],
  ['malformed input', admin, { status: 'rejected', reason: 'malformed' }],
])('submitEdit rejects %s', async (_case, account, expectedAnswer) => {
  expect(await requestCallable({ name: 'submitEdit' }, account)).toEqual(expectedAnswer);
});
