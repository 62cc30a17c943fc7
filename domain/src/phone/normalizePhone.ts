import { isValidPhoneNumber } from 'libphonenumber-js/min';

const MIN_DIGIT_COUNT = 8;
const MAX_DIGIT_COUNT = 15;
const HONG_KONG_DIGIT_COUNT = 8;
const MAINLAND_MOBILE = /^1[3-9]\d{9}$/;
const REGIONAL_CALLING_CODE = /^(852|853|86)/;
// Includes the zero-width and bidirectional marks that contact apps add to copied numbers.
const SEPARATORS = /[\s().[\]\-\u00ad\u200b-\u2015\u202a-\u202e\u2060-\u2069\u2212]/g;

/** Removes punctuation and converts full-width characters; the result may still be invalid. */
export function stripPhoneSeparators(text: string): string {
  return text.normalize('NFKC').replace(SEPARATORS, '');
}

/** Returns the stored form of `input`, or null when it is not an optional + and 8 to 15 digits. */
export function normalizePhone(input: string): string | null {
  // "+44 (0)20 …" marks a trunk prefix that is not dialled from abroad.
  const withoutTrunkPrefix = input.normalize('NFKC').replace(/(\d)\s*\(0\)/, '$1');
  const match = /^(?:tel:)?(\+|00)?(\d+)$/i.exec(stripPhoneSeparators(withoutTrunkPrefix));
  const digits = match?.[2];
  if (!digits || digits.length < MIN_DIGIT_COUNT || digits.length > MAX_DIGIT_COUNT) return null;

  if (match[1]) return `+${digits}`;
  if (digits.length === HONG_KONG_DIGIT_COUNT) return `+852${digits}`;
  if (MAINLAND_MOBILE.test(digits)) return `+86${digits}`;
  if (REGIONAL_CALLING_CODE.test(digits) && isValidPhoneNumber(`+${digits}`)) return `+${digits}`;
  return digits;
}
