import { beforeEach, expect, test } from 'vitest';

import { buildFollowUp } from '../../dev/sample/recordBuilders';
import {
  buildCustomerCreation,
  buildDeletion,
  buildEntryCreation,
  buildFollowUpCreation,
  buildServiceCreation,
  buildUpdate,
} from '../support/editPayloads';
import { amy, ben, carmen, createMemoryFirm, manager } from './memoryFirm';

const NAME = '陳大文';
const REQUEST = { customerId: 'chan' };
const MAX_REQUEST_BYTES = 10 * 2 ** 20;

let firm;
let documentsByPath;

const deleteCustomer = () => firm.applyEdits(amy, buildDeletion('customer', 'chan'));
const listPathsNamingCustomer = () =>
  [...documentsByPath]
    .filter(([, data]) => JSON.stringify(data)?.includes(NAME))
    .map(([path]) => path);

async function listRecordContents() {
  const collections = ['customers', 'followUps', 'serviceRecords', 'scheduleEntries'];
  const records = (await Promise.all(collections.map(firm.listLiveRecords))).flat();
  return records.map((record) => ({
    ...record,
    revision: 0,
    accessVersion: 0,
    ownershipHistory: [],
  }));
}

beforeEach(async () => {
  firm = createMemoryFirm();
  documentsByPath = new Map();
  firm.database.subscribeToCommits((changes) => {
    for (const { collection, id, after } of changes)
      documentsByPath.set(`${collection}/${id}`, after);
  });
  await firm.applyEdits(
    amy,
    buildCustomerCreation('chan', amy.id, { name: NAME, collaboratorIds: [ben.id] }),
    buildFollowUpCreation('call', 'chan', { note: `Called ${NAME}` }),
    buildServiceCreation('payroll', 'chan', { ownerId: amy.id, notes: NAME }),
    buildEntryCreation('lunch', {
      customerId: 'chan',
      title: `Lunch with ${NAME}`,
      participantIds: [ben.id],
    }),
  );
});

test('deleting removes the children and unlinks the entries', async () => {
  await deleteCustomer();

  expect(await listRecordContents()).toMatchObject([{ id: 'lunch', customerId: null }]);
});

test('restoring gives back equal records', async () => {
  const expectedRecords = await listRecordContents();
  await deleteCustomer();

  await firm.callAndSettle(amy, 'restoreCustomer', REQUEST);

  expect(await listRecordContents()).toEqual(expectedRecords);
});

test("restoring before the deletion's trigger has run gives back equal records", async () => {
  const expectedRecords = await listRecordContents();
  await firm.submitEdit(amy, buildDeletion('customer', 'chan'));

  await firm.callAndSettle(manager, 'restoreCustomer', REQUEST);

  expect(await listRecordContents()).toEqual(expectedRecords);
});

test('only the owner and managers see a deleted customer', async () => {
  await deleteCustomer();

  const lists = await Promise.all(
    [amy, manager, ben].map((actor) => firm.callFunction(actor, 'listDeletedCustomers')),
  );

  expect(lists).toMatchObject([[{ name: NAME }], [{ name: NAME }], []]);
});

test('a collaborator cannot restore', async () => {
  await deleteCustomer();

  await expect(firm.callFunction(ben, 'restoreCustomer', REQUEST)).rejects.toMatchObject({
    details: { reason: 'notAllowed' },
  });
});

test('a customer can still be restored on the last of its 30 days', async () => {
  await deleteCustomer();
  firm.setTime('2027-02-10 07:59');
  await firm.runJob('purgeExpiredCustomers');

  await firm.callAndSettle(amy, 'restoreCustomer', REQUEST);

  expect(await listRecordContents()).toHaveLength(4);
});

test('after 30 days only the schedule entry still names the customer', async () => {
  await deleteCustomer();
  firm.setTime('2027-02-10 08:00');

  await firm.runJob('purgeExpiredCustomers');

  expect(listPathsNamingCustomer()).toEqual(['scheduleEntries/lunch']);
});

test('after an erasure no document names the customer', async () => {
  await firm.submitEdit(amy, buildDeletion('customer', 'chan'));

  await firm.callAndSettle(manager, 'eraseCustomer', REQUEST);

  expect(listPathsNamingCustomer()).toEqual([]);
});

test('notices are removed after 30 days', async () => {
  firm.setTime('2027-02-10 08:01');

  await firm.runJob('removeExpiredNotices');

  expect(await firm.listNotices(ben)).toEqual([]);
});

test("5,000 long follow-ups are reassigned, deleted and restored within Firestore's request limit", async () => {
  const customer = await firm.readRecord('customers', 'chan');
  const note = '𠮶'.repeat(2000);
  firm.database.insertRecords({
    followUps: Array.from({ length: 4999 }, (_, index) =>
      buildFollowUp(customer, { id: `call${index}`, note }),
    ),
  });
  const commitSizes = [];
  firm.database.subscribeToCommits((changes) =>
    commitSizes.push(Buffer.byteLength(JSON.stringify(changes))),
  );

  await firm.applyEdits(
    manager,
    buildUpdate('customer', 'chan', { ownerId: carmen.id }),
    buildDeletion('customer', 'chan'),
  );
  await firm.callAndSettle(carmen, 'restoreCustomer', REQUEST);

  const followUps = await firm.listLiveRecords('followUps');
  expect(followUps.filter(({ viewerIds }) => viewerIds.join() === 'carmen,ben')).toHaveLength(5000);
  expect(Math.max(...commitSizes)).toBeLessThan(MAX_REQUEST_BYTES / 2);
});
