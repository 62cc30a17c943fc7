import type { ProblemCode } from '@sampan/domain/import/schema';
import { normalizePhone } from '@sampan/domain/phone/normalizePhone';
import { emailSchema } from '@sampan/domain/validation/fields';

import { hasContent } from '../files/sourceRow';

/** The valid values of one cell, and the reason when they are not all of its content. */
export interface ParsedValues {
  values: string[];
  problem?: ProblemCode;
}

// These bound the backtracking of the patterns below.
const MAX_PHONE_CELL_LENGTH = 200;
const MAX_EMAIL_CELL_LENGTH = 1000;

const SCIENTIFIC_NOTATION = /^\+?(\d)(?:[.,](\d+))?e\+?(\d+)$/i;
const FORMATTED_NUMBER = /^(\d{8,}|\d{1,3}(?:,\d{3}){2,})(?:[.,]0{1,2})?$/;
const DATE = /^(\d{4}|\+\d{6})-[01]\d-[0-3]\d(T|$)|^[0-3]\d[.-][01]\d[.-](19|20)\d\d$/;
const LEADING_LABEL = /^\P{N}*\p{L}/u;
const FAX_WITH_PREFIX = /(?:\bfax|\bf\b|傳真|传真)[^\d\n/,;]*\d[\d ().-]*/gi;
const FAX_WITH_SUFFIX =
  /[+(]*\d[\d ().-]*(?:\((?:fax|f|傳真|传真)\)|(?:fax|f|傳真|传真)(?= *(?:$|[\n/,;])))/gi;
const EXTENSION = /(?<=\d) *(?:(?:x|ext)\.? *\d{1,5}|\(\d{1,5}\)(?= *(?:$|[\n/,;])))/gi;
/** Includes any letters that touch the digits, so that a typo such as "800O" fails as a whole. */
const PHONE_CANDIDATE = /(?:\b[a-z]+|\(?\+? ?\(?)\d(?:[\d ().-]|(?<=\d)[a-z]+|[a-z]+(?=\d))*/gi;
const PHONE_LABEL =
  /(?<![a-z])(tel|phone|mobile|mob|cell|office|work|home|whatsapp|or|and)(?![a-z])|\b[tmohw]\b|電話|电话|手機|手机|手提|公司|或/gi;
const DISPLAY_NAME_OR_SCHEME = /(?<=^|[>;\n])[^@<>;\n]*<|mailto:/gi;

/** A label between two numbers belongs to the second if the cell starts with a label. */
function maskFaxNumbers(text: string): string {
  const partlyMasked = LEADING_LABEL.test(text) ? text : text.replace(FAX_WITH_SUFFIX, ';fax;');
  return partlyMasked.replace(FAX_WITH_PREFIX, ';fax;').replace(FAX_WITH_SUFFIX, ';fax;');
}

/** Reads one number, or two that only a space separates. */
function parseCandidate(candidate: string): string[] {
  const phone = normalizePhone(candidate);
  if (phone) return [phone];
  for (const { index } of candidate.matchAll(/ /g)) {
    const phones = [candidate.slice(0, index), candidate.slice(index)].map(normalizePhone);
    if (phones.every(isRegionalPhone)) return phones;
  }
  return [];
}

function isRegionalPhone(phone: string | null): phone is string {
  return phone !== null && /^\+(85[23]\d{8}|86\d{11})$/.test(phone);
}

/** A mobile number of Hong Kong, Macau or the mainland. */
export function isMobilePhone(phone: string): boolean {
  return /^\+(852[4-9]|8536|861[3-9])/.test(phone);
}

export function parsePhones(cellText: string): ParsedValues {
  if (cellText.length > MAX_PHONE_CELL_LENGTH || DATE.test(cellText)) {
    return { values: [], problem: 'invalidPhone' };
  }
  const text = cellText
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Dash}/gu, '-')
    .replace(/[\t[\]]/g, ' ')
    .replace(FORMATTED_NUMBER, (_match, integer: string) => integer.replaceAll(',', ''));

  const [, firstDigit, decimals = '', exponent] = SCIENTIFIC_NOTATION.exec(text) ?? [];
  if (firstDigit) {
    const hasEveryDigit = decimals.length === Number(exponent);
    return hasEveryDigit
      ? parsePhones(firstDigit + decimals)
      : { values: [], problem: 'roundedPhone' };
  }

  const values: string[] = [];
  const unreadText = maskFaxNumbers(text)
    .replace(EXTENSION, ';extension;')
    .replace(PHONE_LABEL, ';')
    .replace(PHONE_CANDIDATE, (candidate) => {
      const phones = parseCandidate(candidate);
      values.push(...phones);
      return phones.length > 0 ? ' ' : candidate;
    });
  if (values.length === 0) return { values, problem: 'invalidPhone' };
  return hasContent([unreadText]) ? { values, problem: 'partlyRead' } : { values };
}

/** Accepts a list of addresses, each plain or as `Name <address>`. */
export function parseEmails(cellText: string): ParsedValues {
  if (cellText.length > MAX_EMAIL_CELL_LENGTH) return { values: [], problem: 'invalidEmail' };
  const candidates = cellText
    .normalize('NFKC')
    .replace(DISPLAY_NAME_OR_SCHEME, ';')
    .split(/[\n,;/|、<>]|:::/)
    .map((entry) => entry.trim())
    // A space separates two addresses. Inside one, as in "tai man@…", it makes the address invalid.
    .flatMap((entry) =>
      entry.split(/\s+/).every((word) => word.includes('@')) ? entry.split(/\s+/) : entry,
    )
    .filter(Boolean);
  const values = candidates.flatMap((candidate) => emailSchema.safeParse(candidate).data ?? []);
  if (values.length === 0) return { values, problem: 'invalidEmail' };
  return values.length < candidates.length ? { values, problem: 'partlyRead' } : { values };
}
