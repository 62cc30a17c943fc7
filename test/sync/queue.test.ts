import { EditRejectedError } from '@sampan/domain/edits/rejection';
import { HOUR_MS, MINUTE_MS } from '@sampan/domain/time/durations';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import type { Device } from './support/Device';
import { amy, ben, insertCustomer } from './support/fixtures';
import { startMemoryServer } from './support/memoryServer';
import { createCustomer, createFollowUp, updateCustomer, updateProgress } from './support/payloads';
import { startSimulation, type Simulation } from './support/Simulation';
import { sleep, waitUntil } from './support/time';

let server;
let simulation: Simulation;
let device: Device;

beforeEach(async () => {
  server = startMemoryServer();
  simulation = startSimulation(server);
  await insertCustomer(server, { id: 'chan' });
  device = await simulation.addOfflineDevice(amy);
});

test('offline edits are shown after a restart', async () => {
  await device.submitEdit(createCustomer('lai', amy.id));
  await device.submitEdit(createFollowUp('visit', 'lai'));

  await device.restart();

  expect(device.listIds('customers')).toEqual(['chan', 'lai']);
  expect(device.state.tables.customers.get('lai').lastFollowUpId).toBe('visit');
});

test('an edit that the replica already rules out is not queued', async () => {
  await expect(device.submitEdit(createFollowUp('visit', 'unknown'))).rejects.toThrow(
    EditRejectedError,
  );

  expect(device.listStorageKeys('queue')).toEqual([]);
});

test('an edit never disappears from view between its preview and its server version', async () => {
  await device.submitEdit(updateCustomer('chan', { company: 'Edited' }));
  vi.spyOn(device.remote, 'listen').mockReturnValue(() => undefined);

  device.network.setMode('online');
  await device.waitForEmptyQueue();

  expect(device.state.tables.customers.get('chan')).toMatchObject({
    company: 'Edited',
    revision: 2,
  });
});

test('a long queue drains in order, each edit once, across a kill', async () => {
  const companies = Array.from({ length: 100 }, (_, index) => `Company ${index}`);
  for (const company of companies) await device.submitEdit(updateCustomer('chan', { company }));
  const committedCompanies = [];
  server.database.subscribeToCommits(([{ after }]) => committedCompanies.push(after.company));

  device.process.remainingWriteCount = 100;
  device.network.setMode('online');
  await device.process.killed;
  await simulation.syncDevices();

  expect(committedCompanies).toEqual(companies);
});

test('a denial that arrives after the engine has stopped sends nothing more', async () => {
  await device.submitEdit(createFollowUp('visit', 'chan'));
  const submitSpy = vi.spyOn(device.remote, 'submitEdit');
  const commitSpy = vi.spyOn(device.remote, 'commitWrites').mockImplementation(async () => {
    await device.engine.stop();
    return 'denied';
  });

  device.network.setMode('online');
  await sleep(MINUTE_MS);

  expect(commitSpy).toHaveBeenCalledOnce();
  expect(submitSpy).not.toHaveBeenCalled();
  expect(device.listStorageKeys('queue')).toHaveLength(1);
});

test('an edit that was applied before it was set aside is not applied again by a retry', async () => {
  await device.submitEdit(updateCustomer('chan', { company: 'Older' }));
  const [{ edit }] = device.state.pendingEntries;
  await device.remote.submitEdit(edit);
  await device.engine.setEditAside(edit.id);
  await simulation.applyEditsAsAdmin(updateCustomer('chan', { company: 'Newer' }));

  await device.engine.retryEdit(device.state.notSavedEntries[0]);
  await simulation.syncDevices();

  expect(device.state.tables.customers.get('chan').company).toBe('Newer');
});

test('a corrupt entry keeps its text and does not block the queue', async () => {
  await device.submitEdit(createFollowUp('first', 'chan', { note: 'Typed text' }));
  await device.submitEdit(createFollowUp('second', 'chan'));
  const [key] = device.listStorageKeys('queue');
  device.storage.items.set(key, device.storage.items.get(key).slice(0, -5));

  await device.restart();
  await simulation.syncDevices();

  expect(device.listIds('followUps')).toEqual(['second']);
  expect(device.state.corruptEntries).toMatchObject([
    { text: expect.stringContaining('Typed text') },
  ]);
});

describe('after the server rejects a new customer', () => {
  beforeEach(async () => {
    await device.submitEdit(createCustomer('lai', amy.id, { collaboratorIds: [ben.id] }));
    await device.submitEdit(createFollowUp('dependent', 'lai'));
    await device.submitEdit(createFollowUp('independent', 'chan'));
    await device.submitEdit(updateProgress('dependent', 'proposal'));
    await simulation.updateStaff(ben.id, { active: false });
    await simulation.syncDevices();
  });

  test('the edits that depended on it go with it, as one rejection', () => {
    const reasons = device.rejections.map((entries) =>
      entries.map((entry) => entry.notSavedReason),
    );

    expect(reasons).toEqual([['inactiveStaff', 'dependencyNotSaved', 'dependencyNotSaved']]);
    expect(device.listIds('followUps')).toEqual(['independent']);
  });

  test('a retry also sends the edits that depended on it', async () => {
    await simulation.updateStaff(ben.id, { active: true });

    await device.engine.retryEdit(device.state.notSavedEntries[0]);
    await simulation.syncDevices();

    expect(device.state.notSavedEntries).toEqual([]);
    expect(device.state.tables.followUps.get('dependent').stage).toBe('proposal');
  });

  test('dismissing one entry removes only that entry from storage', async () => {
    await device.engine.dismissEdit(device.state.notSavedEntries[0].edit.id);

    expect(device.listStorageKeys('queue')).toHaveLength(2);
  });
});

describe('when the callable keeps failing', () => {
  beforeEach(async () => {
    await device.submitEdit(updateCustomer('chan', { collaboratorIds: [ben.id] }));
    await device.submitEdit(createFollowUp('visit', 'chan'));
    vi.spyOn(device.remote, 'submitEdit').mockRejectedValue(new Error('Internal error'));
    device.network.setMode('online');
    await sleep(HOUR_MS);
  });

  test('the edit is reported as stuck and is never dropped', () => {
    expect(device.state.stuckEditId).toBe(device.savedEdits[0].id);
    expect(device.state.pendingEntries).toHaveLength(2);
  });

  test('setting the edit aside lets the next one through', async () => {
    await device.engine.setEditAside(device.state.stuckEditId);
    await simulation.syncDevices();

    expect(device.listIds('followUps')).toEqual(['visit']);
    expect(device.state).toMatchObject({
      stuckEditId: null,
      notSavedEntries: [{ notSavedReason: 'setAside' }],
    });
  });

  test('the edit is sent once the callable recovers', async () => {
    vi.mocked(device.remote.submitEdit).mockRestore();

    await waitUntil(() =>
      expect(device.state).toMatchObject({
        stuckEditId: null,
        pendingEntries: [],
        notSavedEntries: [],
      }),
    );
  });
});
