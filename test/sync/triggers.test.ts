import { DAY_MS } from '@sampan/domain/time/durations';
import { beforeEach, expect, test } from 'vitest';

import { amy, ben, carmen, insertCustomer } from './support/fixtures';
import { startMemoryServer } from './support/memoryServer';
import { createFollowUp, deleteCustomer, deleteFollowUp, updateCustomer } from './support/payloads';
import { startSimulation, type Simulation } from './support/Simulation';

let server;
let simulation: Simulation;

const readDocument = (path) => server.database.getDocument(path);

async function deliverEvents(events) {
  expect(events).not.toEqual([]);
  for (const event of events) await event.deliver();
}

beforeEach(async () => {
  server = startMemoryServer();
  simulation = startSimulation(server);
  await insertCustomer(server, { id: 'chan', followUpCount: 2 });
});

test('deleting the newest follow-up falls back to the next newest, offline and then on the server', async () => {
  const device = await simulation.addOfflineDevice(amy);
  const { occurredAt } = await readDocument('followUps/chan-2');
  const expectedSummary = { lastFollowUpId: 'chan-2', lastFollowUpAt: occurredAt };

  await device.submitEdit(deleteFollowUp('chan-1'));
  expect(device.state.tables.customers.get('chan')).toMatchObject(expectedSummary);

  await simulation.syncDevices();
  expect(await readDocument('customers/chan')).toMatchObject(expectedSummary);
});

test('a backdated follow-up leaves the last follow-up as it is', async () => {
  await simulation.applyEditsAsAdmin(
    createFollowUp('old', 'chan', { occurredAt: Date.now() - 30 * DAY_MS }),
  );

  expect(await readDocument('customers/chan')).toMatchObject({ lastFollowUpId: 'chan-1' });
});

test('a trigger delivered twice writes nothing the second time', async () => {
  await server.submitEditAsAdmin(createFollowUp('visit', 'chan'));
  await server.submitEditAsAdmin(updateCustomer('chan', { ownerId: ben.id }));
  const events = [...server.pendingEvents];
  await server.deliverTriggers();
  const commits = [];
  server.database.subscribeToCommits((changes) => commits.push(changes));

  await deliverEvents(events);

  expect(commits).toEqual([]);
});

test('triggers delivered out of order leave the latest state', async () => {
  await server.submitEditAsAdmin(createFollowUp('visit', 'chan'));
  await server.submitEditAsAdmin(updateCustomer('chan', { ownerId: ben.id }));
  await server.submitEditAsAdmin(deleteFollowUp('visit'));
  await server.submitEditAsAdmin(updateCustomer('chan', { ownerId: carmen.id }));

  await deliverEvents(server.pendingEvents.splice(0).reverse());

  expect(await readDocument('customers/chan')).toMatchObject({ lastFollowUpId: 'chan-1' });
  expect(await readDocument('followUps/chan-1')).toMatchObject({ viewerIds: [carmen.id] });
});

test.each([
  ['reassignment', updateCustomer('chan', { ownerId: ben.id }), [ben.id]],
  ['deletion', deleteCustomer('chan'), undefined],
])(
  'a create that wins the race with a %s follows its customer',
  async (_name, payload, expectedViewerIds) => {
    const device = await simulation.addSyncedDevice(amy);
    await device.submitEdit(createFollowUp('visit', 'chan'));
    await device.waitForEmptyQueue();

    await simulation.applyEditsAsAdmin(payload);

    expect((await readDocument('followUps/visit'))?.viewerIds).toEqual(expectedViewerIds);
  },
);

test.each([
  ['reassignment', updateCustomer('chan', { ownerId: ben.id }), 'noAccess'],
  ['deletion', deleteCustomer('chan'), 'customerDeleted'],
])('a create between a %s and its trigger is rejected', async (_name, payload, notSavedReason) => {
  const device = await simulation.addOfflineDevice(amy);
  await device.submitEdit(createFollowUp('visit', 'chan'));
  await server.submitEditAsAdmin(payload);

  device.network.setMode('online');
  await device.waitForEmptyQueue();

  expect(device.state.notSavedEntries).toMatchObject([{ notSavedReason }]);
});
