import { expect, test } from 'vitest';

import { nameSchema, optionalEmailSchema, staffIdListSchema } from './fields';

const getMessage = (schema, input) => schema.safeParse(input).error?.issues[0].message;

test('a name of 100 Hong Kong characters outside the BMP is accepted', () => {
  expect(getMessage(nameSchema, '𠮶'.repeat(100))).toBeUndefined();
});

test('the message for a long name carries the limit', () => {
  expect(getMessage(nameSchema, '黃'.repeat(101))).toBe('tooLong:100');
});

test('a name of full-width spaces counts as missing', () => {
  expect(getMessage(nameSchema, '\u3000 ')).toBe('required');
});

test('an e-mail address typed on a Chinese keyboard is normalized', () => {
  expect(optionalEmailSchema.parse(' Chan＠Acme.example ')).toBe('chan@acme.example');
});

test('the message for too many collaborators carries the limit', () => {
  expect(getMessage(staffIdListSchema, Array(51).fill('amy'))).toBe('tooMany:50');
});
