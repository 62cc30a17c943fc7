import { queryLiveRecords } from '@sampan/backend/src/common/records';
import { planImport } from '@sampan/backend/src/modules/import/planImport';
import { runImport } from '@sampan/backend/src/modules/import/runImport';
import { beforeEach, describe, expect, test } from 'vitest';

import { buildCustomer, buildStaff } from '../../../dev/sample/recordBuilders';
import { NOW } from '../../support/importFiles';
import { createMemoryDatabase } from '../../support/memoryDatabase';

const buildMember = (id, displayName, fields = {}) =>
  buildStaff({ id, displayName, email: `${id}@sampan.test`, role: 'staff', ...fields });
const manager = buildMember('manager', 'Victor Lam', { role: 'manager' });
const amy = buildMember('amy', 'Amy Wong 黃詠美');
const ben = buildMember('ben', 'Ben Wong');
const dora = buildMember('dora', 'Dora Ho', { active: false });

const LONG_FILE = [
  'Name,Owner',
  ...Array.from({ length: 500 }, (_, index) => `Person ${index},Amy`),
].join('\n');

let database;

beforeEach(() => {
  database = createMemoryDatabase(() => NOW);
  database.insertRecords({ staff: [manager, amy, ben, dora] });
});

function importText(actor, text, { importDatabase = database, ...options } = {}) {
  const context = { database: importDatabase, getCurrentTime: () => NOW };
  return runImport(context, actor, Buffer.from(text), {
    defaultOwnerId: actor.id,
    uploadId: 'first',
    ...options,
  });
}

/** A database that awaits `interrupt` before each transaction that follows the first batch. */
function interruptAfterFirstBatch(interrupt) {
  return {
    ...database,
    async runTransaction(callback) {
      if ((await listCustomers()).length > 0) await interrupt();
      return database.runTransaction(callback);
    },
  };
}

const listCustomers = () => queryLiveRecords(database, 'customers');

async function listNotices() {
  const notices = await queryLiveRecords(database, 'notices');
  return notices.map(({ viewerIds, content }) => [viewerIds[0], content.customerCount]).sort();
}

test('a preview writes nothing', async () => {
  const context = { database, getCurrentTime: () => NOW };

  const { report } = await planImport(context, amy, Buffer.from('Name\nChan'), {
    defaultOwnerId: amy.id,
  });

  expect(report.newCount).toBe(1);
  expect(await listCustomers()).toEqual([]);
});

test('the last contact date is stored without a follow-up', async () => {
  await importText(amy, 'Name,Last contact\nChan,2026-11-03');

  expect(await listCustomers()).toMatchObject([
    { importedContactAt: Date.parse('2026-11-03T00:00+08:00'), lastFollowUpAt: null },
  ]);
  expect(await queryLiveRecords(database, 'followUps')).toEqual([]);
});

test('an opt-out without a date takes the time of the import', async () => {
  await importText(amy, 'Name,Opt out\nChan,yes');

  expect(await listCustomers()).toMatchObject([{ noMarketingAt: NOW }]);
});

describe('owners', () => {
  test.each(['AMY@sampan.test', 'Amy Wong 黃詠美', 'wong amy', 'Amy', '黄咏美'])(
    'a manager assigns a row to "%s"',
    async (owner) => {
      await importText(manager, `Name,Owner\nChan,${owner}`);

      expect(await listCustomers()).toMatchObject([{ ownerId: amy.id, viewerIds: [amy.id] }]);
    },
  );

  test.each([
    ['ambiguous', 'Wong'],
    ['disabled', 'Dora Ho'],
    ['unknown', 'Eve'],
  ])('an owner who is %s is reported and replaced by the default', async (_kind, owner) => {
    const { problems } = await importText(manager, `Name,Owner\nChan,${owner}`, {
      defaultOwnerId: ben.id,
    });

    expect(problems).toMatchObject([{ line: 2, field: 'owner', code: 'unknownStaff' }]);
    expect(await listCustomers()).toMatchObject([{ ownerId: ben.id, notes: `Owner: ${owner}` }]);
  });

  test('staff own every row that they import', async () => {
    const { problems } = await importText(amy, 'Name,Owner\nChan,Ben');

    expect(problems).toMatchObject([{ code: 'ownerNotAllowed' }]);
    expect(await listCustomers()).toMatchObject([{ ownerId: amy.id, viewerIds: [amy.id] }]);
  });

  test('staff cannot choose another default owner', async () => {
    await expect(importText(amy, 'Name\nChan', { defaultOwnerId: ben.id })).rejects.toMatchObject({
      reason: 'notAllowed',
    });
  });

  test('the default owner must be active', async () => {
    await expect(
      importText(manager, 'Name\nChan', { defaultOwnerId: dora.id }),
    ).rejects.toMatchObject({ reason: 'inactiveStaff' });
  });

  test('each owner gets one notice', async () => {
    await importText(manager, `${LONG_FILE}\nChan,Ben`);

    expect(await listNotices()).toEqual([
      [amy.id, 500],
      [ben.id, 1],
    ]);
  });
});

describe('customers that are already present', () => {
  beforeEach(() => {
    const fields = {
      name: 'Chan Tai Man',
      company: 'Acme',
      otherPhone: '+85221234567',
      email: 'chan@acme.example',
    };
    database.insertRecords({
      customers: [buildCustomer({ id: 'chan', ownerId: amy.id, ...fields })],
    });
  });

  test.each([
    ['the same name and phone', 'CHAN TAI MAN,,2123 4567,', 0],
    ['the same name and e-mail', 'Chan Tai Man,,9123 4567,Chan@acme.example', 0],
    ['the same name and company, and no contact', 'Chan Tai Man,Acme,,', 0],
    ['the same name and company, and another phone', 'Chan Tai Man,Acme,9123 4567,', 1],
    ['the same name at another company', 'Chan Tai Man,Apex,,', 1],
    ['a colleague on the same office number', 'Wong Mei,Acme,2123 4567,', 1],
  ])('a row with %s (%s) adds %i', async (_kind, row, newCount) => {
    const report = await importText(amy, `Name,Company,Phone,E-mail\n${row}`);

    expect(report).toMatchObject({ newCount, presentCount: 1 - newCount });
  });

  test("a colleague's customer is not revealed as present", async () => {
    expect(await importText(ben, 'Name,Phone\nChan Tai Man,21234567')).toMatchObject({
      newCount: 1,
      presentCount: 0,
    });
  });

  test('a deleted customer does not count as present', async () => {
    database.insertRecords({
      customers: [{ id: 'wong', deleted: true, revision: 2, syncAt: NOW, viewerIds: [amy.id] }],
    });

    expect(await importText(amy, 'Name\nWong')).toMatchObject({ newCount: 1 });
  });

  test('a row that repeats an earlier row is added once and reported', async () => {
    expect(await importText(amy, 'Name,Phone\nWong,91234567\nwong,9123 4567')).toMatchObject({
      newCount: 1,
      presentCount: 1,
      problems: [{ line: 3, code: 'repeatedRow' }],
    });
  });
});

describe('repeated attempts', () => {
  test('importing a file again adds nobody and sends no notice', async () => {
    await importText(manager, LONG_FILE);

    const report = await importText(manager, LONG_FILE, { uploadId: 'second' });

    expect(report).toMatchObject({ newCount: 0, presentCount: 500 });
    expect(await listNotices()).toEqual([[amy.id, 500]]);
  });

  test('resuming after a failure adds the rest, and counts both attempts in one notice', async () => {
    const importDatabase = interruptAfterFirstBatch(() => Promise.reject(new Error('unavailable')));
    await expect(importText(manager, LONG_FILE, { importDatabase })).rejects.toThrow('unavailable');

    const report = await importText(manager, LONG_FILE);

    expect(report).toMatchObject({ newCount: 500, presentCount: 0 });
    expect(await listCustomers()).toHaveLength(500);
    expect(await listNotices()).toEqual([[amy.id, 500]]);
  });

  test('an attempt that is still running stops when another starts', async () => {
    const importDatabase = interruptAfterFirstBatch(() =>
      importText(manager, LONG_FILE, { uploadId: 'second' }),
    );

    await expect(importText(manager, LONG_FILE, { importDatabase })).rejects.toMatchObject({
      reason: 'importSuperseded',
    });

    expect(await listCustomers()).toHaveLength(500);
  });
});
