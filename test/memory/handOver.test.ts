import { beforeEach, describe, expect, test } from 'vitest';

import { buildCustomer, buildStaff } from '../../dev/sample/recordBuilders';
import {
  buildCustomerCreation,
  buildEntryCreation,
  buildFollowUpCreation,
  buildServiceCreation,
  parseHongKongTime,
} from '../support/editPayloads';
import { amy, ben, carmen, createMemoryFirm, manager } from './memoryFirm';

let firm;
beforeEach(() => {
  firm = createMemoryFirm();
});

const startJob = (customerIds, recipientIds) =>
  firm.callFunction(manager, 'startHandOver', { jobId: 'job', customerIds, recipientIds });
const runStep = () => firm.callAndSettle(manager, 'continueHandOver', { jobId: 'job' });

describe('handing over one customer', () => {
  beforeEach(async () => {
    await firm.applyEdits(
      amy,
      buildCustomerCreation('chan', amy.id),
      buildFollowUpCreation('call', 'chan', {
        nextActionAt: parseHongKongTime('2027-01-20 10:00'),
      }),
      buildServiceCreation('payroll', 'chan', { ownerId: amy.id }),
      buildEntryCreation('future', { customerId: 'chan' }),
      buildEntryCreation('past', {
        customerId: 'chan',
        start: parseHongKongTime('2027-01-04 10:00'),
      }),
    );
    await startJob(['chan'], [ben.id]);
    await runStep();
  });

  test('moves its open service', async () => {
    expect(await firm.readRecord('serviceRecords', 'payroll')).toMatchObject({
      ownerId: ben.id,
      viewerIds: [ben.id],
    });
  });

  test('moves future entries only', async () => {
    expect(await firm.listLiveRecords('scheduleEntries')).toMatchObject([
      { id: 'future', viewerIds: [ben.id] },
      { id: 'past', viewerIds: [amy.id] },
    ]);
  });

  test("moves the next action and keeps the follow-up's author", async () => {
    expect(await firm.readRecord('customers', 'chan')).toMatchObject({ nextActionBy: ben.id });
    expect(await firm.readRecord('followUps', 'call')).toMatchObject({ staffId: amy.id });
  });
});

describe('sharing 50 customers between two people, interrupted after one step', () => {
  const customerIds = Array.from({ length: 50 }, (_, index) => `customer${index}`);

  beforeEach(async () => {
    firm.database.insertRecords({
      customers: customerIds.map((id) => buildCustomer({ id, name: id, ownerId: amy.id })),
    });
    await startJob(customerIds, [ben.id, carmen.id]);
    await runStep();
  });

  test('keeps its progress when started again', async () => {
    expect(await startJob(customerIds, [ben.id, carmen.id])).toEqual({
      completedCount: 20,
      totalCount: 50,
      hasEnded: false,
    });
  });

  test('is finished by the server, with one notice for each equal share', async () => {
    firm.setTime('2027-01-11 08:05');

    await firm.runJob('resumeHandOvers');

    const expectedNotices = [{ kind: 'customersHandedOver', customerCount: 25 }];
    expect([await firm.listNotices(ben), await firm.listNotices(carmen)]).toEqual([
      expectedNotices,
      expectedNotices,
    ]);
  });

  test('ends early when a recipient is disabled', async () => {
    firm.database.insertRecords({ staff: [buildStaff({ ...ben, active: false })] });

    expect(await runStep()).toEqual({ completedCount: 20, totalCount: 50, hasEnded: true });
  });
});
