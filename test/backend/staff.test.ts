import {
  sendPasswordLink,
  signInWithPassword,
} from '@sampan/mobile/src/services/firebase/authentication';
import { beforeEach, describe, expect, test } from 'vitest';

import { buildCustomer, buildStaff } from '../../dev/sample/recordBuilders';
import { connectClient } from '../support/client';
import { admin, amy, manager, readRecord, resetServer, server } from '../support/server';

const dora = { email: 'dora@sampan.test', displayName: 'Dora Ng', role: 'staff', locale: 'en' };

async function callAs(account, name, request) {
  return (await connectClient(account)).callFunction(name, request);
}

const expectRejection = (request, reason) =>
  expect(request).rejects.toMatchObject({ details: { reason } });

async function signIn({ email, password }) {
  return signInWithPassword((await connectClient()).firebase, email, password);
}

async function readRoles(staffId) {
  const { customClaims } = await server.auth.getUser(staffId);
  return { claim: customClaims.role, document: (await readRecord('staff', staffId)).role };
}

const insertIncompleteInvitation = () =>
  server.insertRecords({ staff: [buildStaff({ ...dora, id: 'dora' })] });

beforeEach(() => resetServer());

describe('createStaff', () => {
  test('writes the role as a claim and in the staff document', async () => {
    const { staffId } = await callAs(admin, 'createStaff', { ...dora, role: 'manager' });

    expect(await readRoles(staffId)).toEqual({ claim: 'manager', document: 'manager' });
  });

  test.each(['manager', 'admin'])('a manager cannot grant the role %s', async (role) => {
    await expectRejection(callAs(manager, 'createStaff', { ...dora, role }), 'notAllowed');
  });

  test('the caller cannot choose the password', async () => {
    const request = { ...dora, password: 'victoria-1' };

    await expectRejection(callAs(admin, 'createStaff', request), 'malformed');
  });

  test('a repeat before the first sign-in returns the same account', async () => {
    const firstResponse = await callAs(manager, 'createStaff', dora);

    expect(await callAs(manager, 'createStaff', dora)).toEqual(firstResponse);
  });

  test('a repeat completes an invitation that has no Auth account', async () => {
    await insertIncompleteInvitation();

    await callAs(manager, 'createStaff', dora);

    expect(await readRoles('dora')).toEqual({ claim: 'staff', document: 'staff' });
  });

  test('the address of a colleague who has signed in is refused, in any letter case', async () => {
    await signIn(amy);
    const request = { ...dora, email: amy.email.toUpperCase() };

    await expectRejection(callAs(manager, 'createStaff', request), 'staffExists');
  });

  test('an invitation cannot change the role of a colleague', async () => {
    const request = { ...dora, email: admin.email };

    await expectRejection(callAs(manager, 'createStaff', request), 'staffExists');
  });

  test('an account made beforehand under the address does not get the role', async () => {
    const credentials = { email: dora.email, password: 'made-beforehand-1' };
    const { uid } = await server.auth.createUser(credentials);

    const { staffId } = await callAs(admin, 'createStaff', { ...dora, role: 'admin' });

    expect(staffId).not.toBe(uid);
    await expect(signIn(credentials)).rejects.toMatchObject({ reason: 'wrongCredentials' });
  });
});

describe('setStaffRole', () => {
  test.each([
    [amy.id, 'admin'],
    [manager.id, 'staff'],
  ])('gives %s the role %s in the claim and the document', async (staffId, role) => {
    await callAs(admin, 'setStaffRole', { staffId, role });

    expect(await readRoles(staffId)).toEqual({ claim: role, document: role });
  });

  test('the last active administrator cannot be demoted', async () => {
    const request = { staffId: admin.id, role: 'manager' };

    await expectRejection(callAs(admin, 'setStaffRole', request), 'lastAdministrator');
    expect(await readRoles(admin.id)).toEqual({ claim: 'admin', document: 'admin' });
  });
});

describe('setStaffActive', () => {
  const setActive = (caller, staffId, active) =>
    callAs(caller, 'setStaffActive', { staffId, active });

  test('a disabled person cannot sign in', async () => {
    await setActive(manager, amy.id, false);

    await expect(signIn(amy)).rejects.toMatchObject({ reason: 'disabled' });
  });

  test('disabling removes the push tokens', async () => {
    await server.firestore.doc(`staff/${amy.id}`).update({ pushTokens: ['token'] });

    await setActive(manager, amy.id, false);

    expect(await readRecord('staff', amy.id)).toMatchObject({ active: false, pushTokens: [] });
  });

  test('a disabled person keeps their customers', async () => {
    await server.insertRecords({ customers: [buildCustomer({ id: 'chan', ownerId: amy.id })] });

    await setActive(manager, amy.id, false);

    expect(await readRecord('customers', 'chan')).toMatchObject({ ownerId: amy.id });
  });

  test('enabling restores the sign-in', async () => {
    await setActive(manager, amy.id, false);

    await setActive(manager, amy.id, true);

    expect(await signIn(amy)).toMatchObject({ status: 'active' });
  });

  test('an invitation that has no Auth account can be disabled', async () => {
    await insertIncompleteInvitation();

    await setActive(manager, 'dora', false);

    expect(await readRecord('staff', 'dora')).toMatchObject({ active: false });
  });

  test.each([manager.id, admin.id])('a manager cannot disable %s', async (staffId) => {
    await expectRejection(setActive(manager, staffId, false), 'notAllowed');
  });

  test('the last active administrator cannot be disabled', async () => {
    await expectRejection(setActive(admin, admin.id, false), 'lastAdministrator');
  });

  test('an unknown id is rejected', async () => {
    await expectRejection(setActive(admin, 'nobody', false), 'notFound');
  });
});

test('requesting a link does not reveal that an address is unknown', async () => {
  const { firebase } = await connectClient();

  await expect(sendPasswordLink(firebase, dora)).resolves.toBeUndefined();
});
