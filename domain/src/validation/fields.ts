import * as z from 'zod';

import { normalizePhone } from '../phone/normalizePhone';
import { idSchema } from '../records/base';
import { encodeValidationMessage } from './messages';

export const MAX_NAME_LENGTH = 100;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_URL_LENGTH = 2000;
export const MAX_STAFF_LIST_LENGTH = 50;

/** Counts code points: many Hong Kong characters take two UTF-16 code units. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .refine(
      (text) => text.length <= maxLength * 2 && countCharacters(text) <= maxLength,
      encodeValidationMessage('tooLong', maxLength),
    );
}

export function createRequiredTextSchema(maxLength: number) {
  return createTextSchema(maxLength).min(1, encodeValidationMessage('required'));
}

/** Blank input is stored as null. */
export function createOptionalTextSchema(maxLength: number) {
  return createTextSchema(maxLength)
    .nullable()
    .transform((text) => text || null);
}

export const nameSchema = createRequiredTextSchema(MAX_NAME_LENGTH);

// NFKC converts the full-width "＠" and letters that Chinese keyboards produce.
const emailTextSchema = createTextSchema(MAX_EMAIL_LENGTH).normalize('NFKC').toLowerCase();
const isEmail = (text: string) => z.regexes.email.test(text);

export const emailSchema = emailTextSchema
  .min(1, encodeValidationMessage('required'))
  .refine(isEmail, encodeValidationMessage('invalidEmail'));

export const optionalEmailSchema = emailTextSchema
  .refine((text) => text === '' || isEmail(text), encodeValidationMessage('invalidEmail'))
  .nullable()
  .transform((text) => text || null);

export const optionalPhoneSchema = createTextSchema(MAX_NAME_LENGTH)
  .refine(
    (text) => text === '' || normalizePhone(text) !== null,
    encodeValidationMessage('invalidPhone'),
  )
  .nullable()
  .transform((text) => (text ? normalizePhone(text) : null));

/** A record id chosen in a picker, where the empty string means that nothing is selected. */
export const selectedIdSchema = z
  .string()
  .min(1, encodeValidationMessage('required'))
  .pipe(idSchema);

export const staffIdListSchema = z
  .array(idSchema)
  .max(MAX_STAFF_LIST_LENGTH, encodeValidationMessage('tooMany', MAX_STAFF_LIST_LENGTH));

const MAX_INSTANT = Date.UTC(2200, 0, 1);

/** Epoch milliseconds, bounded so that every accepted value fits a Firestore timestamp. */
export const instantInputSchema = z
  .int()
  .min(0, encodeValidationMessage('invalid'))
  .max(MAX_INSTANT, encodeValidationMessage('invalid'));

export const calendarDateSchema = z.iso.date(encodeValidationMessage('invalid'));
