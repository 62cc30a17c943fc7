import { getRecord } from '@sampan/backend/src/common/records';
import { DAY_MS } from '@sampan/domain/time/durations';
import { beforeEach, expect, test } from 'vitest';

import { amy, ben, carmen, insertCustomer, insertServiceAndEntry } from './support/fixtures';
import {
  createFollowUp,
  deleteCustomer,
  deleteFollowUp,
  updateCustomer,
  updateFollowUp,
  updateProgress,
} from './support/payloads';
import { startSimulation, type Simulation } from './support/Simulation';
import { waitUntil } from './support/time';

const NOTE = '在深圳見客，下星期報價';

const omitSyncFields = ({
  syncAt: _syncAt,
  revision: _revision,
  accessVersion: _accessVersion,
  ownershipHistory: _ownershipHistory,
  ...fields
}) => fields;

/** The outcomes that depend on the rules and functions. They run in memory and on the emulators. */
export function defineConflictScenarios(startServer) {
  let simulation: Simulation;
  let chan;

  const readRecord = (collection, id) => getRecord(simulation.server.database, collection, id);

  /** Leaves the edit applied on the server and still in the queue of the offline device. */
  async function submitWithLostAcknowledgement(device, payload) {
    device.network.loseNextAcknowledgement('failing');
    await device.submitEdit(payload);
    await waitUntil(() => expect(device.state.connectionStatus).toBe('offline'));
    expect(device.state.pendingEntries).toHaveLength(1);
  }

  beforeEach(async () => {
    simulation = startSimulation(await startServer());
    chan = await insertCustomer(simulation.server, { id: 'chan', followUpCount: 5 });
  });

  test('an offline follow-up is saved after a collaborator was added', async () => {
    const device = await simulation.addOfflineDevice(amy);
    await device.submitEdit(createFollowUp('visit', 'chan', { note: NOTE }));
    await simulation.applyEditsAsAdmin(updateCustomer('chan', { collaboratorIds: [ben.id] }));

    await simulation.syncDevices();

    expect(await readRecord('followUps', 'visit')).toMatchObject({
      note: NOTE,
      viewerIds: [amy.id, ben.id],
    });
    expect(device.state.notSavedEntries).toEqual([]);
  });

  test('an offline follow-up is rejected after access was lost, and its text is kept', async () => {
    const device = await simulation.addOfflineDevice(amy);
    await device.submitEdit(createFollowUp('visit', 'chan', { note: NOTE }));
    await simulation.applyEditsAsAdmin(updateCustomer('chan', { ownerId: ben.id }));

    await simulation.syncDevices();
    await device.restart();

    expect(await readRecord('followUps', 'visit')).toBeUndefined();
    expect(device.state.notSavedEntries).toMatchObject([
      { notSavedReason: 'noAccess', edit: { payload: { fields: { note: NOTE } } } },
    ]);
  });

  test('a delayed request cannot apply an edit that is listed as not saved', async () => {
    const device = await simulation.addOfflineDevice(amy);
    await device.submitEdit(createFollowUp('visit', 'chan'));
    await simulation.applyEditsAsAdmin(updateCustomer('chan', { ownerId: ben.id }));
    await simulation.syncDevices();
    await simulation.applyEditsAsAdmin(updateCustomer('chan', { ownerId: amy.id }));

    const result = await device.remote.submitEdit(device.state.notSavedEntries[0].edit);

    expect(result).toEqual({ status: 'rejected', reason: 'noAccess' });
  });

  test('of offline notes for two customers, only the one for the deleted customer is rejected', async () => {
    await insertCustomer(simulation.server, { id: 'lai' });
    const device = await simulation.addOfflineDevice(amy);
    await device.submitEdit(createFollowUp('for-chan', 'chan', { note: NOTE }));
    await device.submitEdit(createFollowUp('for-lai', 'lai'));
    await simulation.applyEditsAsAdmin(deleteCustomer('chan'));

    await simulation.syncDevices();

    expect(device.listIds('followUps')).toEqual(['for-lai']);
    expect(device.state.notSavedEntries).toMatchObject([
      { notSavedReason: 'customerDeleted', edit: { payload: { fields: { note: NOTE } } } },
    ]);
  });

  test('a create racing a reassignment ends with the new viewers', async () => {
    const device = await simulation.addSyncedDevice(amy);

    await Promise.all([
      device.submitEdit(createFollowUp('visit', 'chan')),
      simulation.server.submitEditAsAdmin(
        updateCustomer('chan', { ownerId: ben.id, collaboratorIds: [amy.id] }),
      ),
    ]);
    await simulation.syncDevices();

    expect(await readRecord('followUps', 'visit')).toMatchObject({ viewerIds: [ben.id, amy.id] });
  });

  test('a create racing a deletion leaves no follow-up behind', async () => {
    const device = await simulation.addSyncedDevice(amy);

    await Promise.all([
      device.submitEdit(createFollowUp('visit', 'chan')),
      simulation.server.submitEditAsAdmin(deleteCustomer('chan')),
    ]);
    await simulation.syncDevices();

    expect(await readRecord('followUps', 'visit')).toBeUndefined();
  });

  test("an old edit replayed after a colleague's newer one changes nothing", async () => {
    const device = await simulation.addSyncedDevice(amy);
    await submitWithLostAcknowledgement(device, updateCustomer('chan', { company: 'Older' }));
    await simulation.applyEditsAsAdmin(updateCustomer('chan', { company: 'Newer' }));

    await simulation.syncDevices();

    expect(await readRecord('customers', 'chan')).toMatchObject({
      company: 'Newer',
      updatedBy: 'admin',
    });
    expect(device.state.notSavedEntries).toEqual([]);
  });

  test('"won" replayed after a manager reopened the follow-up leaves it open', async () => {
    const device = await simulation.addSyncedDevice(amy);
    await submitWithLostAcknowledgement(device, updateProgress('chan-1', 'won'));
    await simulation.applyEditsAsAdmin(updateProgress('chan-1', 'negotiating'));

    await simulation.syncDevices();

    const { history } = await readRecord('followUps', 'chan-1');
    expect(history.map(({ stage }) => stage)).toEqual(['contacted', 'won', 'negotiating']);
    expect(device.state.tables.customers.get('chan').stage).toBe('negotiating');
  });

  test('the last edit to arrive wins, field by field', async () => {
    const device = await simulation.addOfflineDevice(amy);
    await device.submitEdit(updateCustomer('chan', { company: 'From Amy' }));
    await simulation.applyEditsAsAdmin(
      updateCustomer('chan', { company: 'From Grace', level: 'A' }),
    );

    await simulation.syncDevices();

    expect(await readRecord('customers', 'chan')).toMatchObject({
      company: 'From Amy',
      level: 'A',
      updatedBy: amy.id,
    });
  });

  test('a follow-up from a device whose clock is a year fast is saved at server time', async () => {
    const device = await simulation.addSyncedDevice(amy);
    device.clockOffsetMs = 365 * DAY_MS;

    await device.submitEdit(
      createFollowUp('visit', 'chan', { occurredAt: device.getCurrentTime() }),
    );
    await simulation.syncDevices();

    const { occurredAt, updatedAt } = await readRecord('followUps', 'visit');
    expect(Math.max(occurredAt, updatedAt)).toBeLessThanOrEqual(Date.now());
  });

  test('access revoked, a child deleted and access given back, all while offline, drops the child', async () => {
    const device = await simulation.addOfflineDevice(amy);
    await simulation.applyEditsAsAdmin(
      updateCustomer('chan', { ownerId: ben.id }),
      deleteFollowUp('chan-2'),
      updateCustomer('chan', { ownerId: amy.id }),
    );

    await simulation.syncDevices();

    expect(device.listIds('followUps')).toEqual(['chan-1', 'chan-3', 'chan-4', 'chan-5']);
  });

  test("gaining a customer brings its old records, and the old owner's device drops them", async () => {
    const oldOwnerDevice = await simulation.addDevice(amy);
    const newOwnerDevice = await simulation.addSyncedDevice(ben);

    await oldOwnerDevice.submitEdit(updateCustomer('chan', { ownerId: ben.id }));
    await simulation.syncDevices();

    expect(newOwnerDevice.listIds('followUps')).toHaveLength(5);
    expect([...oldOwnerDevice.storage.items.values()].join()).not.toContain('chan-1');
  });

  test('delete then restore gives back equal records on a device that was offline throughout', async () => {
    await insertServiceAndEntry(simulation.server, chan);
    const device = await simulation.addOfflineDevice(amy);
    const listRecords = () =>
      ['customers', 'followUps', 'serviceRecords', 'scheduleEntries'].flatMap((collection) =>
        device
          .listIds(collection)
          .map((id) => omitSyncFields(device.state.tables[collection].get(id))),
      );
    const recordsBefore = listRecords();

    await simulation.applyEditsAsAdmin(deleteCustomer('chan'));
    await simulation.server.callFunctionAsAdmin('restoreCustomer', { customerId: 'chan' });
    await waitUntil(async () =>
      expect((await simulation.waitForTriggers()).followUps).toHaveLength(5),
    );
    await simulation.syncDevices();

    expect(recordsBefore).toHaveLength(8);
    expect(listRecords()).toEqual(recordsBefore);
  });

  test('offline edits for a customer that was merged away land on the survivor', async () => {
    await insertCustomer(simulation.server, { id: 'survivor', ownerId: carmen.id });
    const device = await simulation.addOfflineDevice(amy);
    await device.submitEdit(createFollowUp('visit', 'chan'));
    await device.submitEdit(updateFollowUp('chan-1', { note: NOTE }));
    await simulation.server.callFunctionAsAdmin('mergeCustomers', {
      survivorId: 'survivor',
      duplicateId: 'chan',
      fieldsFromDuplicate: [],
    });

    await simulation.syncDevices();

    const { followUps } = device.state.tables;
    expect(followUps.get('visit')).toMatchObject({ customerId: 'survivor' });
    expect(followUps.get('chan-1')).toMatchObject({ customerId: 'survivor', note: NOTE });
  });
}
