import { createBlankCustomerFields, customerFieldsSchema } from '@sampan/domain/customers/schema';
import { IMPORT_FIELDS } from '@sampan/domain/import/schema';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { buildCsv, parseFile, parseRow } from '../../support/importFiles';

describe('names', () => {
  test.each([
    [{ 'First Name': 'Peter', 'Last Name': 'Chan' }, { name: 'Peter Chan' }],
    [{ 'First Name': '大文', 'Last Name': '陳' }, { name: '陳大文' }],
    [{ Name: '大文 陳', 'Given Name': '大文', 'Family Name': '陳' }, { name: '陳大文' }],
    [
      { Name: 'Chan Tai Man', 'Given Name': 'Tai Man', 'Family Name': 'Chan' },
      { name: 'Chan Tai Man' },
    ],
    [{ Name: 'Alice', Surname: 'Li' }, { name: 'Alice Li' }],
    [{ 'Full name': 'Alice Li', Surname: 'LI' }, { name: 'Alice Li' }],
    [{ 姓名: '陳大文', 姓氏: '陳' }, { name: '陳大文' }],
    [
      { 姓名: '陳大文', 'First name': 'Peter', 'Last name': 'Chan' },
      { name: '陳大文', otherName: 'Peter Chan' },
    ],
    [
      { 中文姓名: '陳大文', 'English name': 'Peter Chan' },
      { name: '陳大文', otherName: 'Peter Chan' },
    ],
    [
      { 中文姓名: '', 'English name': 'Peter Chan' },
      { name: 'Peter Chan', otherName: null },
    ],
    [
      { Name: '', Company: 'Acme Ltd' },
      { name: 'Acme Ltd', company: 'Acme Ltd' },
    ],
    [{ Name: '-', Company: 'Acme Ltd' }, { name: 'Acme Ltd' }],
    [
      { Customer: 'Acme Ltd', 'Contact person': 'Chan' },
      { name: 'Chan', company: 'Acme Ltd' },
    ],
  ])('reads %j as %j', async (row, expected) => {
    expect(await parseRow(row)).toMatchObject(expected);
  });

  test('a row without a name or company is left out and reported', async () => {
    expect(await parseRow({ Name: '', Phone: '91234567' })).toEqual({ problemCodes: ['noName'] });
  });
});

describe('phones', () => {
  test.each([
    ['00852 91234567', '+85291234567', null],
    ['(+852) 9123–4567', '+85291234567', null],
    ['９１２３　４５６７', '+85291234567', null],
    ['91234567.0', '+85291234567', null],
    ['91,234,567', '+85291234567', null],
    ['9.1234567E7', '+85291234567', null],
    ['="02079460958"', '02079460958', null],
    ['2123 4567 / 9123 4567', '+85291234567', '+85221234567'],
    ['9123 4567 6123 4567', '+85291234567', '+85261234567'],
    ['Tel: 2123 4567；手機：138 0013 8000', '+8613800138000', '+85221234567'],
    ['-', null, null],
  ])('reads %s', async (text, phone, otherPhone) => {
    expect(await parseRow({ Name: 'Chan', Phone: text })).toMatchObject({
      phone,
      otherPhone,
      notes: null,
      problemCodes: [],
    });
  });

  test("prefers Outlook's mobile column and ignores its fax column", async () => {
    const row = {
      'First Name': 'Peter',
      'Business Fax': '2123 0000',
      'Business Phone': '2123 4567',
      'Mobile Phone': '+44 7700 900123',
    };

    expect(await parseRow(row)).toMatchObject({
      phone: '+447700900123',
      otherPhone: '+85221234567',
      notes: null,
    });
  });

  test("takes each number's type from Google's label column", async () => {
    const row = {
      'First Name': 'Peter',
      'Phone 1 - Label': 'Work Fax',
      'Phone 1 - Value': '2123 0000',
      'Phone 2 - Label': 'Work',
      'Phone 2 - Value': '2123 4567',
    };

    expect(await parseRow(row)).toMatchObject({ phone: '+85221234567', otherPhone: null });
  });

  test('a third number goes to the notes', async () => {
    const { notes } = await parseRow({ Name: 'Chan', Phone: '91234567, 61234567, 21234567' });

    expect(notes).toBe('Phone: +85221234567');
  });
});

describe('dates', () => {
  test.each([
    ...[
      '2026-11-03',
      '2026/11/3',
      '20261103',
      '3/11/2026',
      '03.11.26',
      '3-Nov-26',
      '3rd November 2026',
      'Tue, Nov 3, 2026',
      '2026年11月3日',
      '46329',
    ].map((text) => [text, '00:00']),
    ...[
      '2026-11-03 14:05',
      '3/11/2026 2:05 PM',
      '2026年11月3日 下午2:05',
      '2026-11-03T06:05:00.000Z',
      '2026-11-03T01:05:00-05:00',
    ].map((text) => [text, '14:05']),
  ])('reads %s as 3 November at %s in Hong Kong', async (text, time) => {
    const { importedContactAt } = await parseRow({ Name: 'Chan', 'Last contact': text });

    expect(importedContactAt).toBe(Date.parse(`2026-11-03T${time}+08:00`));
  });

  test('one date that fits only month first decides the whole column', async () => {
    const { customers, dateOrder } = await parseFile(
      'Name,Last contact\nChan,3/4/2026\nWong,12/25/2026\n',
    );

    expect(dateOrder).toBe('monthFirst');
    expect(customers[0].importedContactAt).toBe(Date.parse('2026-03-04T00:00+08:00'));
  });

  test('a chosen order overrides day first', async () => {
    const row = await parseRow(
      { Name: 'Chan', 'Last contact': '3/4/2026' },
      { dateOrder: 'monthFirst' },
    );

    expect(row.importedContactAt).toBe(Date.parse('2026-03-04T00:00+08:00'));
  });
});

test.each([
  ['E-mail', 'Chan, Peter <Peter@Acme.example>', { email: 'peter@acme.example' }],
  [
    'E-mail',
    'a@acme.example; b@acme.example',
    { email: 'a@acme.example', notes: 'E-mail: b@acme.example' },
  ],
  ['Source', 'WALK IN', { source: 'walk-in' }],
  ['来源', '转介', { source: 'referral' }],
  ['級別', 'ａ級', { level: 'A' }],
  ['Opt out', '是', { noMarketing: true }],
  ['Opt out', 'FALSE', { noMarketing: false }],
])('reads %s "%s"', async (header, text, expected) => {
  expect(await parseRow({ Name: 'Chan', [header]: text })).toMatchObject({
    ...expected,
    problemCodes: [],
  });
});

test.each([
  ['Phone', '8.6138E+12', 'roundedPhone', { phone: null }],
  ['Phone', '9123 456', 'invalidPhone', { phone: null }],
  ['Phone', '138 0013 800O', 'invalidPhone', { phone: null }],
  ['Phone', 'l38 0013 8000', 'invalidPhone', { phone: null }],
  ['Phone', '2026-11-03', 'invalidPhone', { phone: null }],
  ['Phone', '2123 4567 ext. 890', 'partlyRead', { phone: '+85221234567' }],
  ['Phone', '2123 4567 (890)', 'partlyRead', { phone: '+85221234567' }],
  [
    'Phone',
    'Fax 2123 0000 / Tel 2123 4567',
    'partlyRead',
    { phone: '+85221234567', otherPhone: null },
  ],
  ['Phone', '2123 0000 (fax) 2123 4567', 'partlyRead', { phone: '+85221234567', otherPhone: null }],
  [
    'Phone',
    '(T) 2123 4567 (F) 2123 0000',
    'partlyRead',
    { phone: '+85221234567', otherPhone: null },
  ],
  ['E-mail', 'tai man@acme.example', 'invalidEmail', { email: null }],
  ['Source', 'Cold call', 'unknownSource', { source: 'other' }],
  ['Level', 'VIP', 'unknownLevel', { level: 'C' }],
  ['Opt out', 'by post only', 'unclearOptOut', { noMarketing: true }],
  ['Last contact', '31/02/2026', 'invalidDate', { importedContactAt: null }],
  ['Last contact', '2062-11-03', 'futureDate', { importedContactAt: null }],
  ['Company', '𨋢'.repeat(101), 'tooLong', { company: '𨋢'.repeat(100) }],
])('keeps %s "%s" in notes and reports %s', async (header, text, code, expected) => {
  expect(await parseRow({ Name: 'Chan', [header]: text })).toMatchObject({
    ...expected,
    name: 'Chan',
    notes: `${header}: ${text}`,
    problemCodes: [code],
  });
});

test('unmapped columns go to the notes only on request', async () => {
  const row = { Name: 'Chan', District: '灣仔', Notes: 'Met at the expo' };

  expect((await parseRow(row)).notes).toBe('Met at the expo');
  expect((await parseRow(row, { keepsUnmappedColumns: true })).notes).toBe(
    'Met at the expo\nDistrict: 灣仔',
  );
});

test('notes beyond the limit are cut and reported', async () => {
  expect(await parseRow({ Name: 'Chan', Notes: '字'.repeat(2001) })).toMatchObject({
    notes: '字'.repeat(2000),
    problemCodes: ['notesTruncated'],
  });
});

test('any cells give a customer that the form would accept unchanged', async () => {
  const cell = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 150, size: 'max' }),
    fc.stringMatching(/^[\d +()/.:eE-]{0,20}$/),
    fc.emailAddress(),
  );
  const cells = fc.array(cell, {
    minLength: IMPORT_FIELDS.length,
    maxLength: IMPORT_FIELDS.length,
  });

  await fc.assert(
    fc.asyncProperty(cells, async (row) => {
      const file = buildCsv([
        ['company', ...IMPORT_FIELDS],
        ['Acme', ...row],
      ]);
      const { customers } = await parseFile(file, { mapping: ['company', ...IMPORT_FIELDS] });
      const {
        noMarketing: _noMarketing,
        importedContactAt: _importedContactAt,
        ...parsedFields
      } = customers[0];
      const fields = { ...createBlankCustomerFields('amy'), ...parsedFields };

      expect(customerFieldsSchema.parse(fields)).toEqual(fields);
    }),
    { seed: 8, numRuns: 150 },
  );
});
