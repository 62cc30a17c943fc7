import { unescapeCsvText } from '@sampan/domain/export/csvText';
import { MAX_IMPORT_ROW_COUNT } from '@sampan/domain/import/schema';
import Papa from 'papaparse';

import { ImportFileError } from '../ImportFileError';
import { countKnownHeaders, HEADER_SEARCH_ROW_COUNT } from './headers';
import { cleanCell, hasContent, type SourceRow } from './sourceRow';

const DELIMITERS = [',', ';', '\t', '|', '，'];
const SAMPLE_LENGTH = 64 * 1024;
/** Excel's first-line directive, such as `sep=;`. */
const DELIMITER_DIRECTIVE = /^"?sep=.*/i;
/** `="0123"`, which some exporters write to keep Excel from converting the text. */
const TEXT_FORMULA = /^="([\d +()-]+)"$/;

/** Papa Parse's own guess needs rows of equal length, which a title above the header defeats. */
function chooseDelimiter(text: string): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const candidates = DELIMITERS.map((delimiter) => {
    const rows = Papa.parse<string[]>(sample, { delimiter })
      .data.filter(hasContent)
      .slice(0, HEADER_SEARCH_ROW_COUNT);
    const splitRows = rows.filter((cells) => cells.length > 1);
    return {
      delimiter,
      headerCount: Math.max(0, ...splitRows.map(countKnownHeaders)),
      splitRowCount: splitRows.length,
    };
  });
  return candidates.reduce((best, candidate) =>
    (candidate.headerCount - best.headerCount || candidate.splitRowCount - best.splitRowCount) > 0
      ? candidate
      : best,
  ).delimiter;
}

function quoteField(quoted: string, suffix: string, delimiter: string): string {
  if (suffix.trim() === '') return quoted;
  const field = quoted + suffix;
  const isUnclosed = quoted.includes(delimiter) || quoted.includes('\n');
  return isUnclosed ? field : `"${field.replaceAll('"', '""')}"`;
}

/** Rewrites two hand-typed forms as RFC 4180: `a, "b"` and `"Tony" Chan`. */
function normalizeQuoting(text: string, delimiter: string): string {
  const quotedField = new RegExp(
    `(^|[\\n${delimiter}]) *("[^"]*(?:""[^"]*)*")([^\\n${delimiter}]*)`,
    'g',
  );
  // `replace` with a callback would hold a match for every quoted field of the file at once.
  let result = '';
  let copiedLength = 0;
  for (const match of text.matchAll(quotedField)) {
    const [original, start = '', quoted = '', suffix = ''] = match;
    const replacement = start + quoteField(quoted, suffix, delimiter);
    if (replacement === original) continue;
    result += text.slice(copiedLength, match.index) + replacement;
    copiedLength = match.index + original.length;
  }
  return result + text.slice(copiedLength);
}

function readCell(text: string): string {
  return unescapeCsvText(cleanCell(text).replace(TEXT_FORMULA, '$1'));
}

/** `text` must have LF line ends. */
export function readDelimitedText(text: string): SourceRow[] {
  const tableText = text.replace(DELIMITER_DIRECTIVE, '');
  const delimiter = chooseDelimiter(tableText);
  const rows: SourceRow[] = [];
  let line = 1;

  Papa.parse<string[]>(normalizeQuoting(tableText, delimiter), {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text into lines before the row limit can stop it.
    fastMode: false,
    step({ data, errors }) {
      // An unclosed quote absorbs the rows after it, so no part of the result can be trusted.
      if (errors.length > 0) throw new ImportFileError('unclosedQuote', line);
      if (hasContent(data)) rows.push({ line, cells: data.map(readCell) });
      if (rows.length > MAX_IMPORT_ROW_COUNT + HEADER_SEARCH_ROW_COUNT) {
        throw new ImportFileError('tooManyRows');
      }
      line += data.join('').split('\n').length;
    },
  });
  return rows;
}
