import { MINUTE_MS } from '@sampan/domain/time/durations';
import { expect, test } from 'vitest';

import { amy, ben, insertCustomer } from './support/fixtures';
import { startMemoryServer } from './support/memoryServer';
import { startSimulation } from './support/Simulation';
import { sleep } from './support/time';

test('an interrupted and resumed hand-over of 300 customers with 3,000 follow-ups moves all of them between devices', async () => {
  const server = startMemoryServer();
  const simulation = startSimulation(server);
  const customerIds = Array.from({ length: 300 }, (_, index) => `handed-over-${index}`);
  for (const id of customerIds) await insertCustomer(server, { id, followUpCount: 10 });
  const oldOwnerDevice = await simulation.addDevice(amy);
  const newOwnerDevice = await simulation.addSyncedDevice(ben);

  await server.callFunctionAsAdmin('startHandOver', {
    jobId: 'job',
    customerIds,
    recipientIds: [ben.id],
  });
  const progress = await server.callFunctionAsAdmin('continueHandOver', { jobId: 'job' });
  expect(progress).toMatchObject({ hasEnded: false });
  await sleep(5 * MINUTE_MS);
  await server.runJob('resumeHandOvers');
  await simulation.syncDevices();
  await newOwnerDevice.fetchOlderRecords('followUps', 500);

  expect(newOwnerDevice.listIds('customers')).toHaveLength(300);
  expect(newOwnerDevice.listIds('followUps')).toHaveLength(3000);
  expect([...oldOwnerDevice.listIds('customers'), ...oldOwnerDevice.listIds('followUps')]).toEqual(
    [],
  );
  for (const area of ['replica/customers', 'replica/followUps']) {
    const shards = oldOwnerDevice
      .listStorageKeys(area)
      .map((key) => oldOwnerDevice.storage.items.get(key));
    expect(new Set(shards)).toEqual(new Set(['[]']));
  }
});
