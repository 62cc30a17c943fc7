import { HOUR_MS, MINUTE_MS } from '@sampan/domain/time/durations';
import { StorageFullError } from '@sampan/mobile/src/services/sync/errors';
import { removeStoredReplica } from '@sampan/mobile/src/services/sync/ReplicaStorage';
import { beforeEach, describe, expect, test } from 'vitest';

import { createMemoryStorage } from '../support/memoryStorage';
import type { Device } from './support/Device';
import { amy, insertCustomer } from './support/fixtures';
import { startMemoryServer } from './support/memoryServer';
import { createFollowUp, deleteFollowUp, updateFollowUp } from './support/payloads';
import { startSimulation, type Simulation } from './support/Simulation';
import { sleep } from './support/time';

const MEGABYTE = 1024 * 1024;
const ANDROID_MAX_VALUE_BYTES = 2 * MEGABYTE;
const ANDROID_DEFAULT_TOTAL_BYTES = 6 * MEGABYTE;
const LONG_NOTE = '跟進'.repeat(1000);

let simulation: Simulation;
let device: Device;

const listShardKeys = () => device.listStorageKeys('replica/followUps');

async function startDevice(followUpCount, limits = {}) {
  await insertCustomer(simulation.server, { id: 'chan', followUpCount, note: LONG_NOTE });
  device = await simulation.addDevice(amy);
  Object.assign(device.storage.limits, { maxValueBytes: ANDROID_MAX_VALUE_BYTES }, limits);
  await sleep(MINUTE_MS);
  await simulation.syncDevices();
  device.network.setMode('failing');
  await sleep(MINUTE_MS);
}

beforeEach(() => {
  simulation = startSimulation(startMemoryServer());
});

test('removing the stored replica also removes cached server data, but no draft', async () => {
  const draftKey = 'user/amy/local/draft/customer';
  const storage = createMemoryStorage(
    new Map([
      ['user/amy/local/cache/insights', '[]'],
      [draftKey, '{}'],
    ]),
  );

  await removeStoredReplica(storage, amy.id);

  expect([...storage.items.keys()]).toEqual([draftKey]);
});

describe("with Android's limits", () => {
  test('after 5,000 long Chinese notes the replica opens offline', async () => {
    await startDevice(5000);

    await device.restart();

    expect(device.listIds('followUps')).toHaveLength(2000);
    const valueSizes = [...device.storage.items.values()].map((value) => Buffer.byteLength(value));
    expect(Math.max(...valueSizes)).toBeLessThan(500_000);
  });

  test('a replica that exceeds the default 6 MB costs no edit', async () => {
    await startDevice(1200, { maxTotalBytes: ANDROID_DEFAULT_TOTAL_BYTES });
    expect(device.state.isStorageFull).toBe(true);

    await device.submitEdit(createFollowUp('visit', 'chan', { note: LONG_NOTE }));
    await device.restart();
    await simulation.syncDevices();

    expect(await simulation.server.database.getDocument('followUps/visit')).toMatchObject({
      note: LONG_NOTE,
    });
  });
});

describe('with a replica of several shards', () => {
  beforeEach(() => startDevice(200));

  test('one change rewrites one shard', async () => {
    const itemsBefore = new Map(device.storage.items);

    await simulation.applyEditsAsAdmin(updateFollowUp('chan-50', { note: 'Short' }));
    await simulation.syncDevices();

    const changedKeys = listShardKeys().filter(
      (key) => device.storage.items.get(key) !== itemsBefore.get(key),
    );
    expect(listShardKeys().length).toBeGreaterThan(1);
    expect(changedKeys).toHaveLength(1);
  });

  test.each([
    ['truncated', (items, key) => items.set(key, items.get(key).slice(0, 100))],
    ['missing', (items, key) => items.delete(key)],
    ['of the wrong shape', (items, key) => items.set(key, '[{"id":"chan-1"}]')],
    ['unreadable', (items, key) => items.set(key, ' '.repeat(ANDROID_MAX_VALUE_BYTES + 1))],
  ])('a damaged shard that is %s is fetched and stored again', async (_damage, damageShard) => {
    await device.submitEdit(createFollowUp('visit', 'chan'));
    damageShard(device.storage.items, listShardKeys()[0]);

    await device.restart();
    expect(device.state.coverage).toMatchObject({
      customers: { isLoaded: true },
      followUps: { isLoaded: false },
    });
    expect(device.listIds('followUps')).toContain('visit');

    await simulation.syncDevices();
    await device.restart();
    expect(device.listIds('followUps')).toHaveLength(201);
  });

  test('a deletion still reaches an intact shard when another shard is damaged', async () => {
    const [damagedKey, intactKey] = listShardKeys();
    const [{ id: deletedId }] = JSON.parse(device.storage.items.get(intactKey));
    device.storage.items.delete(damagedKey);
    await simulation.applyEditsAsAdmin(deleteFollowUp(deletedId));
    await sleep(HOUR_MS);

    await device.restart();
    await simulation.syncDevices();

    expect(device.listIds('followUps')).not.toContain(deletedId);
  });

  test.each([
    ['of a later format version', (text) => text.replace('"formatVersion":1', '"formatVersion":2')],
    ['unreadable', () => ' '.repeat(ANDROID_MAX_VALUE_BYTES + 1)],
  ])('a manifest that is %s costs the replica but not the queue', async (_damage, damageText) => {
    await device.submitEdit(createFollowUp('visit', 'chan'));
    const key = `user/${amy.id}/replica/manifest`;
    device.storage.items.set(key, damageText(device.storage.items.get(key)));

    await device.restart();

    expect(device.listStorageKeys('replica')).toEqual([]);
    expect(device.state).toMatchObject({ pendingEntries: [{}], isStorageFull: false });
  });

  test('stopping an idle engine writes nothing', async () => {
    device.storage.items.clear();

    await device.engine.stop();

    expect(device.storage.items.size).toBe(0);
  });
});

describe('when storage is full', () => {
  beforeEach(async () => {
    await startDevice(10);
    device.storage.limits.maxTotalBytes = device.storage.getTotalBytes();
  });

  test('the stored replica gives way to an edit, and stays in memory', async () => {
    await device.submitEdit(createFollowUp('visit', 'chan'));

    expect(device.listStorageKeys('queue')).toHaveLength(1);
    expect(device.listStorageKeys('replica')).toEqual([]);
    expect(device.listIds('followUps')).toHaveLength(11);
    expect(device.state.isStorageFull).toBe(true);
  });

  test('an edit that does not fit even then fails, and earlier edits stay', async () => {
    await device.submitEdit(createFollowUp('first', 'chan'));
    device.storage.limits.maxTotalBytes = device.storage.getTotalBytes();

    await expect(device.submitEdit(createFollowUp('second', 'chan'))).rejects.toThrow(
      StorageFullError,
    );

    expect(device.state.pendingEntries).toMatchObject([
      { edit: { payload: { recordId: 'first' } } },
    ]);
  });

  test('the replica is stored again once space is freed, without a connection', async () => {
    await device.submitEdit(createFollowUp('visit', 'chan'));

    device.storage.limits.maxTotalBytes = Infinity;
    await sleep(MINUTE_MS);
    await device.restart();

    expect(device.listIds('followUps')).toHaveLength(11);
  });
});
