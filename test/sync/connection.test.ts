import { DAY_MS, HOUR_MS, SECOND_MS } from '@sampan/domain/time/durations';
import { HEARTBEAT_INTERVAL_MS, PROBE_TIMEOUT_MS } from '@sampan/mobile/src/services/sync/timing';
import { beforeEach, expect, test, vi } from 'vitest';

import type { Device } from './support/Device';
import { amy, ben, insertCustomer } from './support/fixtures';
import { startMemoryServer } from './support/memoryServer';
import { createFollowUp } from './support/payloads';
import { startSimulation, type Simulation } from './support/Simulation';
import { skipTime, sleep, waitForever } from './support/time';

let simulation: Simulation;
let device: Device;

beforeEach(async () => {
  simulation = startSimulation({ ...startMemoryServer(), getLatencyMs: () => 10 });
  await insertCustomer(simulation.server, { id: 'chan' });
  await insertCustomer(simulation.server, { id: 'lai', ownerId: ben.id });
  device = await simulation.addSyncedDevice(amy);
});

test('a network that fails is reported as offline without waiting for a heartbeat', async () => {
  device.network.setMode('failing');
  await sleep(SECOND_MS);

  expect(device.state.connectionStatus).toBe('offline');
});

test('a network that hangs is reported as offline after one heartbeat', async () => {
  device.network.setMode('hanging');
  await sleep(HEARTBEAT_INTERVAL_MS + PROBE_TIMEOUT_MS);

  expect(device.state.connectionStatus).toBe('offline');
});

test('a launch on a network that hangs shows the replica while still connecting', async () => {
  device.network.setMode('hanging');
  await device.restart();

  expect(device.state.connectionStatus).toBe('connecting');
  expect(device.listIds('customers')).toEqual(['chan']);
});

test('after a whole day on a network that hangs, an edit is sent without any prompt', async () => {
  device.network.setMode('hanging');
  await device.submitEdit(createFollowUp('visit', 'chan'));
  skipTime(DAY_MS);
  await sleep(HOUR_MS);
  expect(device.state).toMatchObject({ connectionStatus: 'offline', stuckEditId: null });

  device.network.setMode('online');
  await device.waitForEmptyQueue();

  expect(simulation.editLog.listAttempts(device.savedEdits[0].id, 'applied')).toHaveLength(1);
});

test('syncNow during a connection attempt that hangs skips the backoff after it', async () => {
  vi.spyOn(device.remote, 'checkAccount').mockImplementationOnce(waitForever);
  await device.restart();

  device.engine.syncNow();
  await sleep(PROBE_TIMEOUT_MS + 100);

  expect(device.state.connectionStatus).toBe('online');
});

test('a promotion loads the records of the new role', async () => {
  await simulation.updateStaff(amy.id, { role: 'manager' });
  await simulation.syncDevices();

  expect(device.listIds('customers')).toEqual(['chan', 'lai']);
});

test('after a demotion, the queue is judged by the new role', async () => {
  await simulation.updateStaff(amy.id, { role: 'manager' });
  await simulation.syncDevices();
  device.network.setMode('failing');
  await device.submitEdit(createFollowUp('for-lai', 'lai'));
  await device.submitEdit(createFollowUp('for-chan', 'chan'));

  await simulation.updateStaff(amy.id, { role: 'staff' });
  await simulation.syncDevices();

  expect(device.listIds('followUps')).toEqual(['for-chan']);
  expect(device.state.notSavedEntries).toMatchObject([{ notSavedReason: 'noAccess' }]);
});

test('the edits of a disabled person stay queued until the account is enabled again', async () => {
  await simulation.updateStaff(amy.id, { active: false });
  await device.submitEdit(createFollowUp('visit', 'chan'));
  await device.process.killed;
  expect(await simulation.server.database.getDocument('followUps/visit')).toBeUndefined();

  await simulation.updateStaff(amy.id, { active: true });
  await simulation.syncDevices();

  expect(device.listIds('followUps')).toEqual(['visit']);
});
