import { assert, property, string } from 'fast-check';
import { expect, test } from 'vitest';

import { getFileExtension, toSafeFileName } from './fileName';

test.each([
  ['收費表 2027.pdf', '收費表 2027.pdf'],
  ['../../etc/passwd', '_.._etc_passwd'],
  ['a"\r\nSet-Cookie: x.pdf', 'a___Set-Cookie_ x.pdf'],
  ['invoice\u202efdp.exe', 'invoice_fdp.exe'],
  ['[Draft] terms.docx', '_Draft_ terms.docx'],
  ['..', '_'],
  ['.pdf', '_.pdf'],
])('toSafeFileName(%j) is %j', (fileName, expected) => {
  expect(toSafeFileName(fileName)).toBe(expected);
});

test('a long name is cut between characters and keeps its extension', () => {
  expect(toSafeFileName(`${'𠝹'.repeat(100)}.xlsx`)).toBe(`${'𠝹'.repeat(50)}.xlsx`);
});

test('any text becomes one visible path segment of at most 255 bytes', () => {
  assert(
    property(
      string({ unit: 'binary-ascii' }),
      string({ unit: 'binary', maxLength: 300, size: 'max' }),
      (prefix, suffix) => {
        const fileName = toSafeFileName(prefix + suffix);
        expect(fileName).toMatch(/^(?!\.)[^/\\\p{Cc}]+$/u);
        expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
      },
    ),
    { seed: 852 },
  );
});

test.each([
  ['report.final.PDF', '.PDF'],
  ['README', ''],
  ['第1.章', ''],
])('getFileExtension(%j) is %j', (fileName, expected) => {
  expect(getFileExtension(fileName)).toBe(expected);
});
