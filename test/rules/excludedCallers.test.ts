import { getVisibilityFilters } from '@sampan/domain/records/visibility';
import { randomUUID } from 'node:crypto';

import { COLLECTION_NAMES } from '@sampan/domain/records/collections';
import { beforeAll, describe, expect, test } from 'vitest';

import { connectClient } from '../support/client';
import { buildCustomerCreation, buildFollowUpCreation, buildUpdate } from '../support/editPayloads';
import { admin, amy, ben, carmen, manager, resetServer, server } from '../support/server';
import { createScenario } from './support';

const PERMISSION_DENIED = { code: 'permission-denied' };
const clients = {};

beforeAll(async () => {
  await resetServer();
  clients.disabled = await connectClient(amy);
  clients.withoutStaffDocument = await connectClient(carmen);
  clients.signedOut = await connectClient();
  clients.demoted = await connectClient(manager);
  clients.staff = await connectClient(ben);
  clients.admin = await connectClient(admin);
  // The tokens above stay valid.
  await server.firestore.doc(`staff/${amy.id}`).update({ active: false });
  await server.firestore.doc(`staff/${carmen.id}`).delete();
  await server.firestore.doc(`staff/${manager.id}`).update({ role: 'staff' });
});

describe.each(['disabled', 'withoutStaffDocument', 'signedOut'])('a caller who is %s', (kind) => {
  test.each(COLLECTION_NAMES)('cannot query %s', async (collection) => {
    const { remote, userId } = clients[kind];
    const filters = getVisibilityFilters(collection, { id: userId, role: 'staff' });

    await expect(remote.fetchDocuments({ collection, filters })).rejects.toMatchObject(
      PERMISSION_DENIED,
    );
  });

  test('cannot write records that they own', async () => {
    const client = clients[kind];
    const scenario = createScenario({ ownerId: client.userId });
    const payloads = [
      buildCustomerCreation(randomUUID(), client.userId),
      buildUpdate('customer', scenario.customerId, { company: 'Acme' }),
      buildFollowUpCreation(randomUUID(), scenario.customerId),
      buildUpdate('serviceRecord', scenario.addService(), { notes: 'Filed' }),
      buildUpdate('scheduleEntry', scenario.addEntry(), { title: 'Lunch' }),
      { kind: 'notice.markRead', noticeIds: [scenario.addNotice()] },
      { kind: 'profile.update', changes: { displayName: 'Someone' } },
    ];
    await scenario.insertRecords();

    const outcomes = await Promise.all(
      payloads.map((payload) => client.remote.commitWrites(scenario.planWrites(client, payload))),
    );

    expect(outcomes).toEqual(payloads.map(() => 'denied'));
  });

  test('cannot use the edit callable', async () => {
    const client = clients[kind];

    const result = await client
      .submitEdit(buildCustomerCreation(randomUUID(), client.userId))
      .catch((error) => error);

    expect(result).toMatchObject(
      kind === 'signedOut' ? { code: 'functions/unauthenticated' } : { status: 'disabled' },
    );
  });
});

describe('a demoted manager whose token still has the role', () => {
  const scenario = createScenario({ ownerId: ben.id });
  const payload = buildFollowUpCreation(randomUUID(), scenario.customerId);
  beforeAll(() => scenario.insertRecords());

  test("cannot read a colleague's customer", async () => {
    expect(
      await clients.demoted.remote.fetchDocument(`customers/${scenario.customerId}`),
    ).toBeUndefined();
  });

  test('cannot write to it directly', async () => {
    expect(
      await clients.demoted.remote.commitWrites(scenario.planWrites(clients.demoted, payload)),
    ).toBe('denied');
  });

  test('cannot write to it through the callable', async () => {
    expect(await clients.demoted.submitEdit(payload)).toEqual({
      status: 'rejected',
      reason: 'noAccess',
    });
  });
});

test('a disabled person can read their own staff document', async () => {
  expect(await clients.disabled.remote.fetchDocument(`staff/${amy.id}`)).toMatchObject({
    active: false,
  });
});

test.each(['customers', 'followUps', 'serviceRecords', 'scheduleEntries', 'notices'])(
  'staff cannot query all %s',
  async (collection) => {
    await expect(clients.staff.remote.fetchDocuments({ collection })).rejects.toMatchObject(
      PERMISSION_DENIED,
    );
  },
);

test.each(['trash', 'trash/customer/followUps', 'handOvers', `staff/${admin.id}/receipts`])(
  'even an administrator cannot query %s',
  async (collection) => {
    await expect(clients.admin.remote.fetchDocuments({ collection })).rejects.toMatchObject(
      PERMISSION_DENIED,
    );
  },
);

test.each([
  'categories',
  'videos',
  'documents',
  'templates',
  'firmSettings',
  'appConfig',
  'revocations',
  'trash',
  'notices',
  'staff',
])('even an administrator cannot create a document in %s', async (collection) => {
  const write = {
    operation: 'set',
    path: `${collection}/${randomUUID()}`,
    data: { viewerIds: [admin.id] },
  };

  expect(await clients.admin.remote.commitWrites([write])).toBe('denied');
});
