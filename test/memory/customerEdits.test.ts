import { HOUR_MS } from '@sampan/domain/time/durations';
import { beforeEach, expect, test } from 'vitest';

import {
  buildCustomerCreation,
  buildDeletion,
  buildEntryCreation,
  buildFollowUpCreation,
  buildServiceCreation,
  buildUpdate,
  parseHongKongTime,
} from '../support/editPayloads';
import { amy, ben, carmen, createMemoryFirm } from './memoryFirm';

let firm;
const readCustomer = () => firm.readRecord('customers', 'chan');

beforeEach(async () => {
  firm = createMemoryFirm();
  await firm.applyEdits(amy, buildCustomerCreation('chan', amy.id, { collaboratorIds: [ben.id] }));
});

test('staff who create a customer for a colleague become its collaborator', async () => {
  await firm.applyEdits(amy, buildCustomerCreation('wong', carmen.id));

  expect(await firm.readRecord('customers', 'wong')).toMatchObject({
    ownerId: carmen.id,
    collaboratorIds: [amy.id],
  });
});

test('two people who change different fields both keep their change', async () => {
  await firm.applyEdits(amy, buildUpdate('customer', 'chan', { company: 'Acme' }));
  await firm.applyEdits(ben, buildUpdate('customer', 'chan', { level: 'A' }));

  expect(await readCustomer()).toMatchObject({ company: 'Acme', level: 'A', updatedBy: ben.id });
});

test('a customer cannot be given to an unknown person', async () => {
  const result = await firm.submitEdit(amy, buildUpdate('customer', 'chan', { ownerId: 'nobody' }));

  expect(result).toEqual({ status: 'rejected', reason: 'inactiveStaff' });
});

test("only the old owner's open services go with the customer", async () => {
  await firm.applyEdits(
    amy,
    buildServiceCreation('1-open', 'chan', { ownerId: amy.id }),
    buildServiceCreation('2-completed', 'chan', { ownerId: amy.id, status: 'completed' }),
    buildServiceCreation('3-colleague', 'chan', { ownerId: ben.id }),
    buildUpdate('customer', 'chan', { ownerId: carmen.id }),
  );

  const services = await firm.listLiveRecords('serviceRecords');
  expect(services.map(({ ownerId }) => ownerId)).toEqual([carmen.id, amy.id, ben.id]);
});

test("a removed collaborator's open service goes to the customer's owner", async () => {
  await firm.applyEdits(
    amy,
    buildServiceCreation('payroll', 'chan', { ownerId: ben.id }),
    buildUpdate('customer', 'chan', { collaboratorIds: [] }),
  );

  expect(await firm.readRecord('serviceRecords', 'payroll')).toMatchObject({ ownerId: amy.id });
});

test('each change of owner or collaborators is recorded with who and when', async () => {
  await firm.applyEdits(
    amy,
    buildUpdate('customer', 'chan', { ownerId: carmen.id, collaboratorIds: [amy.id] }),
  );

  const stamp = { by: amy.id, at: firm.getTime() };
  expect((await readCustomer()).ownershipHistory).toEqual([
    { ...stamp, kind: 'ownerChanged', previousOwnerId: amy.id, ownerId: carmen.id },
    { ...stamp, kind: 'collaboratorsAdded', staffIds: [amy.id] },
    { ...stamp, kind: 'collaboratorsRemoved', staffIds: [ben.id] },
  ]);
});

test('a backdated follow-up leaves the last follow-up date unchanged', async () => {
  const occurredAt = parseHongKongTime('2027-01-08 10:00');

  await firm.applyEdits(
    amy,
    buildFollowUpCreation('recent', 'chan', { occurredAt }),
    buildFollowUpCreation('backdated', 'chan', {
      occurredAt: parseHongKongTime('2026-12-08 10:00'),
    }),
  );

  expect(await readCustomer()).toMatchObject({
    lastFollowUpAt: occurredAt,
    lastFollowUpId: 'recent',
  });
});

test('a follow-up from a fast clock is moved back to now', async () => {
  await firm.applyEdits(
    amy,
    buildFollowUpCreation('call', 'chan', { occurredAt: firm.getTime() + HOUR_MS }),
  );

  expect(await readCustomer()).toMatchObject({ lastFollowUpAt: firm.getTime() });
});

test("a late call log that chose no stage does not undo a colleague's progress", async () => {
  await firm.applyEdits(
    ben,
    buildFollowUpCreation('proposal', 'chan', { stage: 'proposal', stageChosenAt: firm.getTime() }),
  );

  await firm.applyEdits(
    amy,
    buildFollowUpCreation('late', 'chan', { stage: 'new', occurredAt: firm.getTime() }),
  );

  expect(await readCustomer()).toMatchObject({ stage: 'proposal', lastFollowUpId: 'late' });
});

test("a late progress update of the latest-chosen follow-up sets the customer's stage", async () => {
  await firm.applyEdits(
    ben,
    buildFollowUpCreation('first', 'chan', { stage: 'contacted', stageChosenAt: 2000 }),
    buildFollowUpCreation('second', 'chan', { stage: 'negotiating', stageChosenAt: 3000 }),
  );

  await firm.applyEdits(amy, {
    kind: 'followUp.updateProgress',
    recordId: 'second',
    stage: 'proposal',
    stageChosenAt: 1000,
  });

  expect(await readCustomer()).toMatchObject({ stage: 'proposal' });
});

test('no answer does not count as reaching the customer', async () => {
  await firm.applyEdits(amy, buildFollowUpCreation('call', 'chan', { outcome: 'noAnswer' }));

  expect(await readCustomer()).toMatchObject({ lastFollowUpId: 'call', lastReachedAt: null });
});

test('derived fields leave updatedBy as it was', async () => {
  await firm.applyEdits(ben, buildFollowUpCreation('call', 'chan'));

  expect(await readCustomer()).toMatchObject({ lastFollowUpId: 'call', updatedBy: amy.id });
});

test('an entry for a customer that was deleted meanwhile is kept without the link', async () => {
  await firm.applyEdits(amy, buildDeletion('customer', 'chan'));

  await firm.applyEdits(ben, buildEntryCreation('meeting', { customerId: 'chan' }));

  expect(await firm.readRecord('scheduleEntries', 'meeting')).toMatchObject({
    title: 'Review',
    customerId: null,
  });
});

test('an all-day entry spans 00:00 to 23:59 in Hong Kong', async () => {
  await firm.applyEdits(amy, buildEntryCreation('fair', { allDay: true }));

  expect(await firm.readRecord('scheduleEntries', 'fair')).toMatchObject({
    start: parseHongKongTime('2027-01-11 00:00'),
    end: parseHongKongTime('2027-01-11 23:59'),
  });
});
