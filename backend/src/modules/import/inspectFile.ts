import type { Inspection } from '@sampan/domain/import/api';
import { LEGACY_ENCODINGS } from '@sampan/domain/import/schema';

import { proposeMapping } from './files/headers';
import { readTable, type ReadOptions, type Table } from './files/readTable';
import { ImportFileError } from './ImportFileError';
import { toExcerpt } from './rows/cellText';

const SAMPLE_COUNT = 3;
const NON_ASCII_CHARACTER = /\P{ASCII}/u;

async function tryReadTable(bytes: Uint8Array, options: ReadOptions) {
  try {
    return await readTable(bytes, options);
  } catch (error) {
    if (error instanceof ImportFileError) return error;
    throw error;
  }
}

function pickSamples(texts: readonly (string | undefined)[]): string[] {
  return texts
    .filter((text): text is string => Boolean(text))
    .slice(0, SAMPLE_COUNT)
    .map(toExcerpt);
}

/** ASCII cells are left out: they look the same in every encoding. */
function listEncodingSamples({ headers, rows }: Table): string[] {
  return pickSamples(
    [headers, ...rows.map(({ cells }) => cells)].map((cells) =>
      cells.filter((cell) => NON_ASCII_CHARACTER.test(cell)).join(', '),
    ),
  );
}

async function inspectEncodings(bytes: Uint8Array): Promise<Inspection> {
  const choices = [];
  let error = new ImportFileError('invalidEncoding');
  for (const encoding of LEGACY_ENCODINGS) {
    const result = await tryReadTable(bytes, { encoding });
    if (result instanceof ImportFileError) error = result;
    else choices.push({ encoding, samples: listEncodingSamples(result) });
  }
  return choices.length > 0
    ? { status: 'needsEncoding', choices }
    : { status: 'unreadable', code: error.code, line: error.line };
}

/** Describes a file's columns and proposes their mapping, or says what stops it being read. */
export async function inspectFile(
  bytes: Uint8Array,
  options: ReadOptions = {},
): Promise<Inspection> {
  const result = await tryReadTable(bytes, options);
  if (result instanceof ImportFileError) {
    const { code, line } = result;
    return code === 'invalidEncoding'
      ? inspectEncodings(bytes)
      : { status: 'unreadable', code, line };
  }

  const { headers, rows, ...sheet } = result;
  if (rows.length === 0) return { status: 'unreadable', code: 'noRows', line: null };
  const columns = headers
    .map((header, index) => ({
      index,
      header: toExcerpt(header),
      samples: pickSamples(rows.map(({ cells }) => cells[index])),
    }))
    .filter(({ samples }) => samples.length > 0);
  return {
    status: 'readable',
    ...sheet,
    rowCount: rows.length,
    columns,
    mapping: proposeMapping(headers),
  };
}
