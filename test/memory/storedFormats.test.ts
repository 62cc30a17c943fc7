import { createDuplicatesModule } from '@sampan/backend/src/modules/duplicates';
import { getJobPath, readAddedCount } from '@sampan/backend/src/modules/import/importJob';
import { createRecordModules } from '@sampan/backend/src/recordModules';
import { APP_CONFIG_PATH, appConfigSchema } from '@sampan/domain/app-version/appConfig';
import { COLLECTIONS, parseStoredRecord } from '@sampan/domain/records/collections';
import { RemoteUnavailableError } from '@sampan/mobile/src/services/sync/errors';
import { serializeAllShards } from '@sampan/mobile/src/services/sync/shards';
import { SyncEngine } from '@sampan/mobile/src/services/sync/SyncEngine';
import { UpdateChecker } from '@sampan/mobile/src/store/app-version/UpdateChecker';
import { LocalValues } from '@sampan/mobile/src/store/session/LocalValues';
import { SessionLock } from '@sampan/mobile/src/store/session/SessionLock';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import * as z from 'zod';

import deviceValues from '../stored-formats/v1/device.json';
import documentsByPath from '../stored-formats/v1/firestore.json';
import { createMemoryBackend } from '../support/memoryBackend';
import { createMemoryStorage } from '../support/memoryStorage';
import { createMemoryRemote } from '../sync/support/memoryRemote';

const SOON_AFTER_FIXTURE = Date.parse('2027-01-15T09:30:00+08:00');
const manager = { id: 'manager', role: 'manager' };

let backend;
let storage;

const listDeviceValues = (prefix) =>
  Object.entries(deviceValues).flatMap(([key, value]) => (key.startsWith(prefix) ? value : []));

async function loadEngine() {
  const engine = new SyncEngine({
    actor: manager,
    storage,
    remote: createMemoryRemote(backend, manager.id),
    getCurrentTime: () => Date.now(),
    reportError: (operation, error) => expect.soft(error, operation).toBeUndefined(),
    onStateChanged: vi.fn(),
    onEditsRejected: vi.fn(),
  });
  await engine.load();
  return engine;
}

beforeEach(async () => {
  vi.useFakeTimers({ now: SOON_AFTER_FIXTURE, toFake: ['Date'] });
  onTestFinished(() => void vi.useRealTimers());

  const entries = Object.entries(deviceValues).map(([key, value]) => [key, JSON.stringify(value)]);
  storage = createMemoryStorage(new Map(entries));
  backend = createMemoryBackend({
    createModules: (context) => [...createRecordModules(context), createDuplicatesModule(context)],
  });
  await backend.database.runTransaction(async (transaction) => {
    for (const [path, data] of Object.entries(documentsByPath)) {
      transaction.writeDocument({ operation: 'set', path, data });
    }
  });
});

describe('Firestore format 1', () => {
  test('every replicated record opens with all of its fields', () => {
    const recordPaths = Object.keys(documentsByPath)
      .map((path) => path.split('/'))
      .filter((segments) => segments.length === 2 && segments[0] in COLLECTIONS);
    expect(new Set(recordPaths.map(([collection]) => collection)).size).toBe(12);

    for (const [collection, id] of recordPaths) {
      const {
        subjectIds: _subjectIds,
        pushDueAt: _pushDueAt,
        ...fields
      } = documentsByPath[`${collection}/${id}`];
      expect(parseStoredRecord(collection, { id, ...fields })).toMatchObject(fields);
    }
  });

  test('a trash entry restores its customer, children and schedule link', async () => {
    await backend.callFunction(manager, 'restoreCustomer', { customerId: 'lai' });
    await backend.deliverTriggers();

    for (const path of [
      'followUps/lai-call',
      'serviceRecords/lai-legal',
      'scheduleEntries/lai-meeting',
    ]) {
      expect(await backend.database.getDocument(path)).toMatchObject({ customerId: 'lai' });
    }
  });

  test('an unfinished hand-over resumes', async () => {
    await backend.runJob('resumeHandOvers');

    expect(await backend.readRecord('customers', 'chan')).toMatchObject({ ownerId: 'ben' });
  });

  test.each([
    ['applied-edit', { status: 'duplicate' }],
    ['rejected-edit', { status: 'rejected', reason: 'customerDeleted' }],
  ])('the receipt %s answers a replay', async (id, expectedResult) => {
    const payload = { kind: 'customer.delete', recordId: 'chan' };
    const edit = { id, actorId: manager.id, createdAt: 0, payload };

    expect(await backend.submitRawEdit(manager, edit)).toEqual(expectedResult);
  });

  test("the job state prevents a second digest on the fixture's day", async () => {
    await backend.runJob('sendNotifications');

    const kinds = (await backend.listLiveRecords('notices')).map(({ content }) => content.kind);
    expect(kinds).not.toContain('dailyDigest');
  });

  test('an exhausted lookup quota still applies', async () => {
    const lookup = backend.callFunction(manager, 'findDuplicateOwners', {
      kind: 'phone',
      value: '+85291234567',
    });

    await expect(lookup).rejects.toMatchObject({ details: { reason: 'rateLimited' } });
  });

  test('an import job keeps its count', async () => {
    expect(await readAddedCount(backend.database, getJobPath(manager, 'file-hash'), 'upload')).toBe(
      3,
    );
  });

  test('the app config opens', () => {
    const config = documentsByPath[APP_CONFIG_PATH];

    expect(appConfigSchema.parse(config)).toMatchObject(config);
  });
});

describe('device format 1', () => {
  test('the replica opens with every record, without a connection', async () => {
    await storage.removeItems(await storage.listKeys('user/manager/queue/'));

    const { tables } = (await loadEngine()).getState();

    expect([...tables.customers.keys()]).toEqual(['chan']);
    for (const [collection, table] of Object.entries(tables)) {
      const storedRecords = listDeviceValues(`user/manager/replica/${collection}/`);
      expect([...table.values()]).toMatchObject(storedRecords.filter(({ deleted }) => !deleted));
    }
  });

  test('a queued edit of every kind is accepted, and the not-saved edit keeps its text', async () => {
    const engine = await loadEngine();
    expect(engine.getState().pendingEntries).toHaveLength(20);

    engine.start();
    await expect.poll(() => engine.getState().pendingEntries, { timeout: 30_000 }).toEqual([]);
    await engine.stop();

    expect(engine.getState().notSavedEntries).toMatchObject([
      { edit: { payload: { fields: { note: '未能儲存的文字' } } } },
    ]);
  });

  test('each record is in the shard that the current hash chooses', () => {
    const { textByIndex } = serializeAllShards(
      listDeviceValues('user/manager/replica/customers/'),
      5,
    );

    for (const [index, text] of textByIndex) {
      expect(text).toBe(storage.items.get(`user/manager/replica/customers/5/${index}`));
    }
  });

  test('the lock settings open', async () => {
    const lock = new SessionLock({ storage });

    await lock.load();

    expect(lock.store.getState()).toMatchObject(deviceValues['device/lock']);
  });

  test('the last app config opens', async () => {
    const fetchConfig = () => Promise.reject(new RemoteUnavailableError());
    const checker = new UpdateChecker({ storage, installedVersion: '1.0.0', fetchConfig });

    await checker.checkForUpdate();

    expect(checker.store.getState()).toMatchObject(deviceValues['device/appVersion']);
  });

  test('a draft opens', async () => {
    const localValues = new LocalValues(storage, manager.id);

    await localValues.load();

    expect(localValues.getValue('draft/followUp/new/chan', z.unknown())).toEqual({ note: '草稿' });
  });
});
