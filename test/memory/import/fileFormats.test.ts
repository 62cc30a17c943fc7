import { inspectFile } from '@sampan/backend/src/modules/import/inspectFile';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT } from '@sampan/domain/import/schema';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';

import { BIG5_FILE, buildWorkbook, GBK_FILE, parseFile } from '../../support/importFiles';

const HEADER = 'Name,Company,Phone,Level';
const BODY = 'Chan Tai Man,"Chan, Lee & Co",9123 4567,A\n黃美玲,美玲貿易,61234567,B\n';
const CLEAN_FILE = `${HEADER}\n${BODY}`;
const EXPECTED_RESULT = {
  customers: [
    {
      name: 'Chan Tai Man',
      company: 'Chan, Lee & Co',
      phone: '+85291234567',
      level: 'A',
      notes: null,
    },
    { name: '黃美玲', company: '美玲貿易', phone: '+85261234567', level: 'B', notes: null },
  ],
  problems: [],
};

const replaceDelimiter = (delimiter) => CLEAN_FILE.replace(/,(?! )/g, delimiter);
const buildVCard = (...lines) => ['BEGIN:VCARD', ...lines, 'END:VCARD', ''].join('\r\n');

async function buildEditedWorkbook(rows, editSheetXml) {
  const entries = unzipSync(await buildWorkbook({ Sheet1: rows }));
  const path = 'xl/worksheets/sheet1.xml';
  return zipSync({ ...entries, [path]: strToU8(editSheetXml(strFromU8(entries[path]))) });
}

describe('delimited text', () => {
  test.each(
    Object.entries({
      commas: CLEAN_FILE,
      semicolons: replaceDelimiter(';'),
      tabs: replaceDelimiter('\t'),
      'spaces around delimiters': replaceDelimiter(' , '),
      'a delimiter directive': `sep=|\n${replaceDelimiter('|')}`,
      'CR line ends': CLEAN_FILE.replaceAll('\n', '\r'),
      'mixed line ends': CLEAN_FILE.replace('\n', '\r\n'),
      'a title above the header': `Customers, by level\nExported by: amy@sampan.test\n\n${replaceDelimiter(';')}`,
      'empty rows': `${HEADER}\n\n,,,\n  \n${BODY},,,\n`,
      'a repeated header': `${CLEAN_FILE}${HEADER}\n`,
      'a total row': `${CLEAN_FILE}Total,2,,\n`,
      'upper-case headers': `${HEADER.toUpperCase()}\n${BODY}`,
      'Traditional headers': `客戶姓名,公司名稱,聯絡電話,級別\n${BODY}`,
      'Simplified headers': `联系人,客户名称,手机号码,客户等级\n${BODY}`,
      'bilingual headers': `姓名 Name*,Company (公司),電話 / Tel. No.,級別 Level\n${BODY}`,
      'no-break spaces': CLEAN_FILE.replaceAll(' ', '\u00a0'),
      'a UTF-8 byte-order mark': `\ufeff${CLEAN_FILE}`,
      'a UTF-16 byte-order mark': Buffer.from(`\ufeff${replaceDelimiter('\t')}`, 'utf16le'),
    }),
  )('reads a file with %s', async (_variant, content) => {
    expect(await parseFile(content)).toMatchObject(EXPECTED_RESULT);
  });

  test('a problem has the line of the file, counting blank lines and line breaks in cells', async () => {
    const { problems } = await parseFile('Name,Notes,E-mail\n\nChan,"two\nlines",\nWong,,wong@\n');

    expect(problems).toEqual([{ line: 5, field: 'email', code: 'invalidEmail', excerpt: 'wong@' }]);
  });

  test('quotes around part of a cell are text', async () => {
    const { customers } = await parseFile('Name,Level\n"Tony" Chan,A\nWong,B\n');

    expect(customers).toMatchObject([{ name: '"Tony" Chan' }, { name: 'Wong' }]);
  });

  test('an unclosed quote rejects the file with its line', async () => {
    await expect(parseFile('Name,Level\nChan,A\n"Wong,B\nLee,"C"\n')).rejects.toMatchObject({
      code: 'unclosedQuote',
      line: 3,
    });
  });

  test('cells beyond the last header are reported and kept in notes', async () => {
    expect(await parseFile('Name,Company\nChan,Chan, Lee & Co\n')).toMatchObject({
      customers: [{ notes: 'Lee & Co' }],
      problems: [{ line: 2, code: 'surplusCells' }],
    });
  });

  test('a file without a header keeps its first row', async () => {
    const { customers } = await parseFile('Chan,91234567,Event\nWong,,WeChat\n', {
      mapping: ['name', 'phone', 'source'],
    });

    expect(customers).toMatchObject([{ name: 'Chan' }, { name: 'Wong' }]);
  });
});

describe('encodings', () => {
  test.each([
    ['big5', BIG5_FILE, ['陳大文', '邨𨋢']],
    ['gb18030', GBK_FILE, ['陈丽华']],
  ])(
    'a %s file is read only once its encoding is chosen',
    async (encoding, file, expectedNames) => {
      await expect(parseFile(file)).rejects.toMatchObject({ code: 'invalidEncoding' });

      const { customers } = await parseFile(file, { encoding });

      expect(customers.map(({ name }) => name)).toEqual(expectedNames);
    },
  );

  test('a file that is not UTF-8 is shown in each encoding that fits it', async () => {
    const { status, choices } = await inspectFile(GBK_FILE);

    expect(status).toBe('needsEncoding');
    expect(choices.map(({ encoding }) => encoding)).toEqual(['big5', 'gb18030', 'windows-1252']);
    expect(choices[1].samples).toEqual(['姓名, 电话', '陈丽华']);
  });
});

describe('workbooks', () => {
  test('reads phones stored as numbers, and dates as Hong Kong time', async () => {
    const file = await buildWorkbook({
      客戶: [
        ['客戶名單'],
        [],
        ['姓名', '電話', '最後聯絡'],
        ['陳大文', 8613800138000, new Date('2026-11-03T14:05Z')],
      ],
    });

    expect((await parseFile(file)).customers).toMatchObject([
      { phone: '+8613800138000', importedContactAt: Date.parse('2026-11-03T14:05+08:00') },
    ]);
  });

  test('takes the first sheet with a name column, unless another is chosen', async () => {
    const file = await buildWorkbook({
      Cover: [['Annual list'], ['Confidential']],
      Current: [['Name'], ['Chan']],
      Former: [['Name'], ['Wong']],
    });

    expect((await parseFile(file)).customers).toMatchObject([{ name: 'Chan' }]);
    expect((await parseFile(file, { sheetName: 'Former' })).customers).toMatchObject([
      { name: 'Wong' },
    ]);
  });

  test('reports a cell that holds a formula error', async () => {
    const file = await buildEditedWorkbook(
      [
        ['Name', 'Phone'],
        ['Chan', 1],
      ],
      (xml) => xml.replace(/<c r="B2".*?<\/c>/, '<c r="B2" t="e"><v>#NAME?</v></c>'),
    );

    expect((await parseFile(file)).problems).toMatchObject([
      { line: 2, code: 'invalidPhone', excerpt: '#NAME?' },
    ]);
  });

  test('rejects a sparse sheet whose grid would exhaust memory', async () => {
    const file = await buildEditedWorkbook([['Name'], ['Chan']], (xml) =>
      xml.replace(
        '</sheetData>',
        '<row r="900000"><c r="XFD900000"><v>1</v></c></row></sheetData>',
      ),
    );

    await expect(parseFile(file)).rejects.toMatchObject({ code: 'workbookTooLarge' });
  });

  test('rejects an archive that declares more than the unpacked limit', async () => {
    const file = Buffer.from(zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') }, { level: 0 }));
    const unpackedSizeOffset = file.indexOf('PK\x01\x02') + 24;
    file.writeUInt32LE(2 ** 30, unpackedSizeOffset);

    await expect(parseFile(file)).rejects.toMatchObject({ code: 'workbookTooLarge' });
  });
});

describe('vCards', () => {
  test('prefers the mobile and never takes the fax', async () => {
    const file = buildVCard(
      'VERSION:3.0',
      'FN:Chan Tai Man',
      'ORG:Chan\\, Lee & Co;Sales',
      'TEL;TYPE=WORK,FAX:2123 0000',
      'TEL;TYPE=WORK:2123 4567',
      'TEL;TYPE=CELL:+44 7700 900123',
    );

    expect((await parseFile(file)).customers).toMatchObject([
      {
        name: 'Chan Tai Man',
        company: 'Chan, Lee & Co',
        phone: '+447700900123',
        otherPhone: '+85221234567',
      },
    ]);
  });

  test('decodes a quoted-printable name that continues on the next line', async () => {
    const file = buildVCard(
      'VERSION:2.1',
      'N;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=E9=99=B3;=E5=A4= ',
      '=A7=E6=96=87;;;',
    );

    expect((await parseFile(file)).customers).toMatchObject([{ name: '陳大文' }]);
  });

  test('reads a phone given as a URI', async () => {
    const file = buildVCard(
      'VERSION:4.0',
      'FN:Chan',
      'TEL;VALUE=uri;TYPE="voice,cell":tel:+852-9123-4567',
    );

    expect(await parseFile(file)).toMatchObject({
      customers: [{ phone: '+85291234567' }],
      problems: [],
    });
  });

  test('a truncated card rejects the file with its line', async () => {
    const file = `${buildVCard('VERSION:3.0', 'FN:Chan')}BEGIN:VCARD\r\nVERSION:3.0\r\nFN:Wo`;

    await expect(parseFile(file)).rejects.toMatchObject({ code: 'invalidVCard', line: 5 });
  });
});

test.each([
  ['noRows', ''],
  ['noNameColumn', 'Phone,Level\n91234567,A\n'],
  ['fileTooLarge', Buffer.alloc(MAX_IMPORT_BYTES + 1)],
  ['tooManyRows', `Name\n${'Chan\n'.repeat(MAX_IMPORT_ROW_COUNT + 1)}`],
  ['tooManyColumns', `Name${',Extra'.repeat(500)}\nChan\n`],
  ['legacyOrLockedWorkbook', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['invalidWorkbook', 'PK\x03\x04 truncated'],
])('rejects a file with the code %s', async (code, content) => {
  await expect(parseFile(content)).rejects.toMatchObject({ code });
});
