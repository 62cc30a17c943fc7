import { mergeFields } from '@sampan/domain/merge/mergeCustomers';
import { beforeEach, describe, expect, test } from 'vitest';

import { buildCustomer } from '../../dev/sample/recordBuilders';
import {
  buildCustomerCreation,
  buildDeletion,
  buildEntryCreation,
  buildFollowUpCreation,
  buildServiceCreation,
  buildUpdate,
} from '../support/editPayloads';
import { amy, ben, carmen, createMemoryFirm, manager } from './memoryFirm';

const REQUEST = {
  survivorId: 'survivor',
  duplicateId: 'duplicate',
  fieldsFromDuplicate: ['level'],
};

let firm;
const readSurvivor = () => firm.readRecord('customers', 'survivor');

beforeEach(async () => {
  firm = createMemoryFirm();
  await firm.applyEdits(
    amy,
    buildCustomerCreation('survivor', amy.id, { company: 'Acme', level: 'C' }),
  );
  await firm.applyEdits(
    ben,
    buildCustomerCreation('duplicate', ben.id, {
      name: 'Chan Tai Man',
      company: 'Acme Ltd',
      email: 'chan@acme.example',
      level: 'A',
      noMarketingAt: 1000,
      collaboratorIds: [carmen.id],
    }),
    buildFollowUpCreation('call', 'duplicate', { stage: 'proposal', stageChosenAt: 1000 }),
    buildServiceCreation('payroll', 'duplicate', { ownerId: ben.id }),
    buildEntryCreation('lunch', { customerId: 'duplicate' }),
  );
  await firm.callAndSettle(manager, 'mergeCustomers', REQUEST);
});

test('the survivor takes the chosen fields and the ones that it lacked', async () => {
  expect(await readSurvivor()).toMatchObject({
    level: 'A',
    company: 'Acme',
    email: 'chan@acme.example',
    otherName: 'Chan Tai Man',
  });
});

test('an opt-out survives', async () => {
  expect(await readSurvivor()).toMatchObject({ noMarketingAt: 1000 });
});

test('the other owner and collaborators become collaborators', async () => {
  expect(await readSurvivor()).toMatchObject({
    ownerId: amy.id,
    collaboratorIds: [ben.id, carmen.id],
  });
});

test('the preview lists each collaborator once, without the owner', () => {
  const [first, second] = [amy, ben].map(({ id }) =>
    buildCustomer({ id, name: 'Chan', ownerId: id, collaboratorIds: [carmen.id] }),
  );

  expect(mergeFields(first, second, []).collaboratorIds).toEqual([carmen.id, ben.id]);
});

test.each(['followUps', 'serviceRecords', 'scheduleEntries'])(
  '%s move to the survivor',
  async (collection) => {
    expect(await firm.listLiveRecords(collection)).toMatchObject([{ customerId: 'survivor' }]);
  },
);

test("the survivor's stage reflects the moved follow-ups", async () => {
  expect(await readSurvivor()).toMatchObject({ stage: 'proposal', lastFollowUpId: 'call' });
});

test('repeating the request changes nothing', async () => {
  const expectedSurvivor = await readSurvivor();

  await firm.callAndSettle(manager, 'mergeCustomers', REQUEST);

  expect(await readSurvivor()).toEqual(expectedSurvivor);
});

test("both names survive when the duplicate's other name is the survivor's name", async () => {
  await firm.applyEdits(
    amy,
    buildCustomerCreation('first', amy.id, { name: '黃美玲' }),
    buildCustomerCreation('second', amy.id, { name: 'May Wong', otherName: '黃美玲' }),
  );

  await firm.callAndSettle(manager, 'mergeCustomers', {
    ...REQUEST,
    survivorId: 'first',
    duplicateId: 'second',
  });

  expect(await firm.readRecord('customers', 'first')).toMatchObject({
    name: '黃美玲',
    otherName: 'May Wong',
  });
});

test('a notice about the duplicate stays until the survivor is erased', async () => {
  expect(await firm.listNotices(carmen)).toContainEqual(
    expect.objectContaining({ customerId: 'duplicate' }),
  );

  await firm.applyEdits(amy, buildDeletion('customer', 'survivor'));
  await firm.callAndSettle(manager, 'eraseCustomer', { customerId: 'survivor' });

  expect(await firm.listNotices(carmen)).toEqual([]);
});

describe('a late edit of the merged-away customer', () => {
  test('adds its follow-up and service to the survivor', async () => {
    await firm.applyEdits(
      ben,
      buildFollowUpCreation('late', 'duplicate'),
      buildServiceCreation('late', 'duplicate', { ownerId: ben.id }),
    );

    expect(await firm.readRecord('followUps', 'late')).toMatchObject({ customerId: 'survivor' });
    expect(await firm.readRecord('serviceRecords', 'late')).toMatchObject({
      customerId: 'survivor',
    });
  });

  test("changes the survivor's field", async () => {
    await firm.applyEdits(ben, buildUpdate('customer', 'duplicate', { wechatId: 'chan88' }));

    expect(await readSurvivor()).toMatchObject({ wechatId: 'chan88' });
  });

  test.each([
    buildDeletion('customer', 'duplicate'),
    buildUpdate('customer', 'duplicate', { ownerId: carmen.id }),
  ])('is rejected if it deletes or reassigns ($kind)', async (payload) => {
    expect(await firm.submitEdit(manager, payload)).toEqual({
      status: 'rejected',
      reason: 'customerMerged',
    });
  });
});
