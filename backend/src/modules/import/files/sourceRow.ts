import { stripVTControlCharacters } from 'node:util';

export interface SourceRow {
  /** Where the row starts: the line of a text file or the row of a sheet, from 1. */
  line: number;
  cells: string[];
}

export interface SourceSheet {
  /** Null for a text file. */
  name: string | null;
  rows: SourceRow[];
}

const INVISIBLE_CHARACTERS = /[^\P{Cc}\t\n]|[\u200b\ufeff]/gu;
// NFC would replace the compatibility ideographs that some Hong Kong names are written with.
const NON_HAN_TEXT = /\P{Script=Han}+/gu;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

export function normalizeLineEnds(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}

export function cleanCell(text: string): string {
  if (text === '') return text;
  return normalizeLineEnds(stripVTControlCharacters(text))
    .replace(/[\v\f]/g, '\n')
    .replace(INVISIBLE_CHARACTERS, '')
    .replaceAll('\u00a0', ' ')
    .replace(NON_HAN_TEXT, (segment) => segment.normalize('NFC'))
    .trim();
}

/** False for an empty row, and for a decoration such as a line of dashes. */
export function hasContent(cells: readonly string[]): boolean {
  return cells.some((cell) => LETTER_OR_DIGIT.test(cell));
}
