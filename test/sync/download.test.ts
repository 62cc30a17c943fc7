import { DAY_MS, HOUR_MS, MINUTE_MS } from '@sampan/domain/time/durations';
import { beforeEach, expect, test, vi } from 'vitest';

import { buildCustomer, buildScheduleEntry } from '../../dev/sample/recordBuilders';
import {
  amy,
  ben,
  carmen,
  insertCustomer,
  manager,
  shrinkReplicaWindows,
} from './support/fixtures';
import { startMemoryServer } from './support/memoryServer';
import { EMPTY_CACHE_SNAPSHOT } from './support/Network';
import { createFollowUp, deleteCustomer, updateCustomer, updateFollowUp } from './support/payloads';
import { startSimulation, type Simulation } from './support/Simulation';
import { skipTime, sleep, waitUntil } from './support/time';

let server;
let simulation: Simulation;

beforeEach(async () => {
  server = startMemoryServer();
  simulation = startSimulation(server);
  await insertCustomer(server, { id: 'chan', followUpCount: 5 });
});

test('a late commit with an earlier stamp than the cursor is received', async () => {
  const device = await simulation.addOfflineDevice(amy);
  server.backdateNextCommit(4 * MINUTE_MS);
  await simulation.applyEditsAsAdmin(updateCustomer('chan', { company: 'Late' }));

  await simulation.syncDevices();

  expect(device.state.tables.customers.get('chan').company).toBe('Late');
});

test('an empty from-cache snapshot neither empties the replica nor advances its cursor', async () => {
  const device = await simulation.addOfflineDevice(amy);
  const { lastSyncAt } = device.state;
  await simulation.applyEditsAsAdmin(updateCustomer('chan', { company: 'Changed' }));
  await sleep(HOUR_MS);
  const listenSpy = vi.spyOn(device.remote, 'listen').mockImplementation((_query, observer) => {
    observer.onSnapshot(EMPTY_CACHE_SNAPSHOT);
    return () => undefined;
  });

  device.network.setMode('online');
  await sleep(MINUTE_MS);
  expect(device.state).toMatchObject({ connectionStatus: 'online', lastSyncAt });
  expect(device.listIds('customers')).toEqual(['chan']);

  listenSpy.mockRestore();
  await device.restart();
  await simulation.syncDevices();
  expect(device.state.tables.customers.get('chan').company).toBe('Changed');
});

test('the replica holds the newest follow-ups, and paging gives the rest', async () => {
  shrinkReplicaWindows();
  const device = await simulation.addSyncedDevice(amy);
  await device.restart();
  await simulation.syncDevices();
  expect(device.listIds('followUps')).toEqual(['chan-1', 'chan-2', 'chan-3']);

  await device.fetchOlderRecords('followUps');

  expect(device.listIds('followUps')).toHaveLength(5);
});

test('a schedule entry leaves the replica 31 days after its end', async () => {
  const entry = buildScheduleEntry({
    id: 'lunch',
    title: 'Lunch',
    ownerId: amy.id,
    start: Date.now() - 30 * DAY_MS,
  });
  server.insertRecords({ scheduleEntries: [entry] });
  const device = await simulation.addOfflineDevice(amy);
  expect(device.listIds('scheduleEntries')).toEqual(['lunch']);

  skipTime(2 * DAY_MS);
  device.network.setMode('online');
  await sleep(MINUTE_MS);
  await device.restart();

  expect(device.listIds('scheduleEntries')).toEqual([]);
});

test('an interrupted initial load is not reported as complete, and resumes', async () => {
  const customers = Array.from({ length: 250 }, (_, index) =>
    buildCustomer({ id: `customer-${index}`, name: 'Name', ownerId: ben.id }),
  );
  server.insertRecords({ customers });
  const device = await simulation.addDevice(ben);
  const { fetchDocuments } = device.remote;
  const fetchSpy = vi.spyOn(device.remote, 'fetchDocuments').mockImplementation((query) => {
    if (query.startAfter) device.network.setMode('failing');
    return fetchDocuments(query);
  });
  await waitUntil(() => expect(device.state.connectionStatus).toBe('offline'));
  expect(device.state.coverage.customers.isLoaded).toBe(false);
  expect(device.listIds('customers')).toHaveLength(100);

  fetchSpy.mockRestore();
  await simulation.applyEditsAsAdmin(deleteCustomer('customer-0'));
  await sleep(HOUR_MS);
  await simulation.syncDevices();

  expect(device.listIds('customers')).toHaveLength(249);
});

test('a malformed document does not stop its collection', async () => {
  const device = await simulation.addOfflineDevice(amy);
  server.insertRecords({
    followUps: [{ id: 'malformed', viewerIds: [amy.id], syncAt: Date.now() }],
  });
  await server.submitEditAsAdmin(createFollowUp('visit', 'chan'));

  device.network.setMode('online');

  await waitUntil(() => expect(device.listIds('followUps')).toContain('visit'));
  expect(device.reportedErrors).toMatchObject([{ operation: 'parse followUps/malformed' }]);
});

test('a manager who gives a customer away keeps its follow-ups before the trigger has run', async () => {
  await insertCustomer(server, { id: 'lai', ownerId: manager.id, followUpCount: 1 });
  const device = await simulation.addSyncedDevice(manager);

  await device.submitEdit(updateCustomer('lai', { ownerId: ben.id }));
  await device.waitForEmptyQueue();

  expect(device.listIds('followUps')).toContain('lai-1');
});

test('a record read under a new role does not enter the replica of the old role', async () => {
  const device = await simulation.addSyncedDevice(ben);
  vi.spyOn(device.remote, 'fetchDocument').mockImplementation(server.database.getDocument);

  await device.engine.fetchRecord({ collection: 'customers', id: 'chan' });
  await device.engine.stop();

  expect(device.listStorageKeys('replica/customers')).toEqual([]);
});

test('a follow-up edited between a merge and its trigger leaves storage with the survivor', async () => {
  await insertCustomer(server, { id: 'survivor', ownerId: carmen.id });
  const device = await simulation.addSyncedDevice(amy);
  await server.callFunctionAsAdmin('mergeCustomers', {
    survivorId: 'survivor',
    duplicateId: 'chan',
    fieldsFromDuplicate: [],
  });
  await server.submitEditAsAdmin(updateFollowUp('chan-2', { note: 'Confidential' }));
  await sleep(MINUTE_MS);

  await server.submitEditAsAdmin(deleteCustomer('survivor'));
  await simulation.syncDevices();

  expect([...device.storage.items.values()].join()).not.toContain('Confidential');
});

test('of two tied follow-ups beyond the window, the one that was fetched does not replace the last', async () => {
  shrinkReplicaWindows();
  await insertCustomer(server, { id: 'lai' });
  const occurredAt = Date.now() - 30 * DAY_MS;
  await simulation.applyEditsAsAdmin(
    createFollowUp('tied-a', 'lai', { occurredAt }),
    createFollowUp('tied-b', 'lai', { occurredAt }),
  );
  skipTime(HOUR_MS);
  const device = await simulation.addSyncedDevice(amy);

  await device.engine.fetchRecord({ collection: 'followUps', id: 'tied-a' });

  expect(device.state.tables.customers.get('lai').lastFollowUpId).toBe('tied-b');
});
