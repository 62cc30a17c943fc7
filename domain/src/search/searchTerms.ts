import { stripPhoneSeparators } from '../phone/normalizePhone';
import { foldText } from './foldText';

const PHONE_FRAGMENT = /^(?:\+|00(?=\d{9}))?(\d+)$/;

function extractPhoneDigits(text: string): string | undefined {
  return PHONE_FRAGMENT.exec(stripPhoneSeparators(text))?.[1];
}

export function buildSearchKey(fieldValues: readonly (string | null | undefined)[]): string {
  return foldText(fieldValues.filter(Boolean).join('\n'));
}

/**
 * Returns a predicate over keys from `buildSearchKey`. Every word of `query` must occur, in any
 * order, either as typed or as the digits of a phone number.
 */
export function createSearchMatcher(query: string): (searchKey: string) => boolean {
  const terms = foldText(query)
    .replace(/^\s*00(?=\d{2,3}\s)/, '+')
    .split(/\s+/)
    .filter(Boolean)
    .map((word) => ({ word, digits: extractPhoneDigits(word) ?? word }));

  return (searchKey) =>
    terms.every(
      ({ word, digits }) =>
        searchKey.includes(word) || (digits !== word && searchKey.includes(digits)),
    );
}
