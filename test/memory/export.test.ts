import { queryLiveRecords } from '@sampan/backend/src/common/records';
import { exportRecords } from '@sampan/backend/src/modules/export/exportRecords';
import { runImport } from '@sampan/backend/src/modules/import/runImport';
import { LEVELS, SOURCES } from '@sampan/domain/customers/schema';
import { MAX_EXPORT_ROW_COUNT } from '@sampan/domain/export/api';
import { NO_FOLLOW_UP_FILTERS } from '@sampan/domain/follow-ups/filters';
import { NO_SERVICE_FILTERS } from '@sampan/domain/service-records/filters';
import { MINUTE_MS } from '@sampan/domain/time/durations';
import fc from 'fast-check';
import Papa from 'papaparse';
import { readSheet } from 'read-excel-file/node';
import { describe, expect, test } from 'vitest';

import {
  buildCustomer,
  buildFollowUp,
  buildServiceRecord,
  buildStaff,
} from '../../dev/sample/recordBuilders';
import { NOW } from '../support/importFiles';
import { createMemoryDatabase } from '../support/memoryDatabase';

const manager = buildStaff({
  id: 'manager',
  displayName: 'Lam, Victor',
  email: 'manager@sampan.test',
  role: 'manager',
});
const namesakes = ['amy', 'amy2'].map((id) =>
  buildStaff({ id, displayName: 'Amy Wong', email: `${id}@sampan.test`, role: 'staff' }),
);
const wong = buildCustomer({
  id: 'wong',
  name: '黃美玲',
  company: '=1+1',
  phone: '+85291234567',
  level: 'A',
  ownerId: 'amy',
  createdAt: Date.parse('2026-12-31T17:30Z'),
});
const chan = buildCustomer({ id: 'chan', name: '陳大文', level: 'A', ownerId: manager.id });

const ALL_CUSTOMERS = {
  collection: 'customers',
  filters: { scope: 'all', source: null, level: null, ownerId: null },
  query: '',
};

function createContext(records = {}) {
  const database = createMemoryDatabase(() => NOW);
  database.insertRecords({ staff: [manager, ...namesakes], ...records });
  return { database, getCurrentTime: () => NOW };
}

async function exportFile(records, request = {}) {
  const defaults = { list: ALL_CUSTOMERS, format: 'csv', locale: 'en' };
  return (await exportRecords(createContext(records), manager, { ...defaults, ...request }))
    .content;
}

async function exportCsvRows(records, list) {
  const content = await exportFile(records, { list });
  return Papa.parse(content.toString(), { header: true, skipEmptyLines: true }).data;
}

describe('cells', () => {
  test('a CSV file starts with a UTF-8 byte-order mark', async () => {
    expect((await exportFile({ customers: [wong] })).toString('hex', 0, 3)).toBe('efbbbf');
  });

  test('a CSV file marks formulas and phones as text, and has Hong Kong times', async () => {
    expect(await exportCsvRows({ customers: [wong] }, ALL_CUSTOMERS)).toMatchObject([
      {
        Name: '黃美玲',
        Company: "'=1+1",
        Phone: "'+85291234567",
        'Added (HKT)': '2027-01-01 01:30',
      },
    ]);
  });

  test('a Chinese workbook has Chinese headers, text cells and Hong Kong date cells', async () => {
    const [headers, values] = await readSheet(
      await exportFile({ customers: [wong] }, { format: 'xlsx', locale: 'zh-Hant' }),
    );

    expect(
      Object.fromEntries(headers.map((header, index) => [header, values[index]])),
    ).toMatchObject({
      姓名: '黃美玲',
      公司: '=1+1',
      電話: '+85291234567',
      來源: '其他',
      '加入日期（香港時間）': new Date('2027-01-01T01:30Z'),
    });
  });
});

describe('filters', () => {
  test.each([
    [{ scope: 'responsible' }, '', ['陳大文']],
    [{ level: 'A' }, '黄美', ['黃美玲']],
    [{ level: 'B' }, '', []],
  ])('customers match %j and the search "%s"', async (filters, query, expectedNames) => {
    const list = { ...ALL_CUSTOMERS, filters: { ...ALL_CUSTOMERS.filters, ...filters }, query };

    const rows = await exportCsvRows({ customers: [wong, chan] }, list);

    expect(rows.map((row) => row.Name)).toEqual(expectedNames);
  });

  test("follow-ups are complete beyond a device's window, also when their times are equal", async () => {
    const followUps = Array.from({ length: 4200 }, (_, index) =>
      buildFollowUp(wong, {
        id: `f${index}`,
        note: `Note ${index}`,
        occurredAt: NOW,
        method: index % 2 ? 'call' : 'email',
      }),
    );
    const list = { collection: 'followUps', filters: { ...NO_FOLLOW_UP_FILTERS, method: 'call' } };

    const rows = await exportCsvRows({ customers: [wong], followUps }, list);

    const expectedNotes = followUps
      .filter(({ method }) => method === 'call')
      .map(({ note }) => note);
    expect(rows.map((row) => row.Notes).sort()).toEqual(expectedNotes.sort());
  });

  test("services match the filters and a search for their customer's name", async () => {
    const serviceRecords = [
      buildServiceRecord(wong, { id: 'legal', type: 'legal', dueDate: '2027-03-01' }),
      buildServiceRecord(wong, { id: 'hr', type: 'hr' }),
      buildServiceRecord(chan, { id: 'otherCustomer', type: 'legal' }),
    ];
    const list = {
      collection: 'serviceRecords',
      filters: { ...NO_SERVICE_FILTERS, type: 'legal' },
      query: '美玲',
    };

    expect(await exportCsvRows({ customers: [wong, chan], serviceRecords }, list)).toMatchObject([
      { Customer: '黃美玲', 'Service type': 'Legal', 'Due date': '2027-03-01' },
    ]);
  });

  test('more follow-ups than the limit are rejected from their count', async () => {
    const context = createContext();
    context.database.countDocuments = async () => MAX_EXPORT_ROW_COUNT + 1;
    const request = {
      list: { collection: 'followUps', filters: NO_FOLLOW_UP_FILTERS },
      format: 'csv',
      locale: 'en',
    };

    await expect(exportRecords(context, manager, request)).rejects.toMatchObject({
      reason: 'exportTooLarge',
    });
  });
});

describe('round trip', () => {
  const fragment = fc.constantFrom(
    ...`= + - @ ' " , ; | & < 0 7 1E5 3/4 _x000A_ ="1" TRUE Chan é 黃 陈 𨋢 \u{2f825} 😀 ，`.split(
      ' ',
    ),
  );
  const word = fc.string({ unit: fragment, minLength: 1, maxLength: 3 });
  const joinWords = (separator) =>
    fc.array(word, { minLength: 1, maxLength: 3 }).map((words) => words.join(separator));
  const line = joinWords(' ');
  const phone = fc.option(
    fc.constantFrom('+85291234567', '+85221234567', '+8613800138000', '02079460958'),
  );
  const instant = fc.option(fc.nat(1_000_000).map((minuteCount) => NOW - minuteCount * MINUTE_MS));
  const customerFields = fc.record({
    name: line.filter((text) => /[^-]/.test(text)),
    otherName: fc.option(line),
    company: fc.option(line),
    phone,
    otherPhone: phone,
    email: fc.option(fc.constantFrom('chan@acme.example', "-o'neil+crm@acme.example")),
    wechatId: fc.option(line),
    notes: fc.option(fc.oneof(joinWords('\n'), joinWords('\t'), joinWords('  '))),
    source: fc.constantFrom(...SOURCES),
    level: fc.constantFrom(...LEVELS),
    noMarketingAt: instant,
    importedContactAt: instant,
    ownerId: fc.constant('amy2'),
    collaboratorIds: fc.shuffledSubarray(['amy', manager.id]),
  });

  test.each([
    ['csv', 'en'],
    ['csv', 'zh-Hant'],
    ['xlsx', 'en'],
    ['xlsx', 'zh-Hant'],
  ])('a customer exported as %s in %s imports back unchanged', async (format, locale) => {
    await fc.assert(
      fc.asyncProperty(customerFields, async (fields) => {
        const file = await exportFile(
          { customers: [buildCustomer({ id: 'original', ...fields })] },
          { format, locale },
        );
        const context = createContext();

        const { problems } = await runImport(context, manager, file, {
          defaultOwnerId: manager.id,
          uploadId: 'upload',
        });

        const [customer] = await queryLiveRecords(context.database, 'customers');
        expect(problems).toEqual([]);
        expect(customer).toMatchObject(fields);
      }),
      { seed: 8, numRuns: 60 },
    );
  });
});
