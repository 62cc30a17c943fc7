import { createReadStream } from 'node:fs';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { parseArgs } from 'node:util';

import { normalizeEncoding } from '@exodus/bytes/encoding.js';
import { MAX_IMPORT_BYTES, type DateOrder } from '@sampan/domain/import/schema';
import { toCalendarDate, toClockTime } from '@sampan/domain/time/hongKongTime';

import { readTable, type ReadOptions } from '../src/modules/import/files/readTable';
import { ImportFileError } from '../src/modules/import/ImportFileError';
import { parseRows, type ParseOptions } from '../src/modules/import/rows/parseRows';
import { describeFileError, describeProblem } from './importMessages';
import { runCommand } from './runCommand';

const USAGE = `Usage: npm run import -- FILE [--dry-run] [--encoding NAME] [--sheet NAME]
  [--dates day-first|month-first] [--keep-other-columns] [--owner ADDRESS]`;

const DATE_ORDERS = new Map<string | undefined, DateOrder>([
  ['day-first', 'dayFirst'],
  ['month-first', 'monthFirst'],
]);

function parseCommandLine() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'dry-run': { type: 'boolean' },
      encoding: { type: 'string' },
      sheet: { type: 'string' },
      dates: { type: 'string' },
      'keep-other-columns': { type: 'boolean' },
      owner: { type: 'string' },
    },
  });
  const [fileName, ...surplusArguments] = positionals;
  const { encoding, sheet, dates, owner } = values;
  const dateOrder = DATE_ORDERS.get(dates);
  if (!fileName || surplusArguments.length > 0 || (dates && !dateOrder)) throw new Error(USAGE);
  if (encoding !== undefined && !normalizeEncoding(encoding)) {
    throw new Error(
      `Unknown encoding "${encoding}". Use a name such as big5, gb18030 or windows-1252.`,
    );
  }

  return {
    // npm runs scripts in the project root, and puts the caller's directory in INIT_CWD.
    filePath: path.resolve(process.env.INIT_CWD ?? '', fileName),
    // Without the "--" separator, npm takes --dry-run as its own option and sets this variable.
    isDryRun: values['dry-run'] || process.env.npm_config_dry_run === 'true',
    ownerEmail: owner,
    options: {
      encoding,
      sheetName: sheet,
      dateOrder,
      keepsUnmappedColumns: values['keep-other-columns'],
    },
  };
}

function formatInstant(instant: number | null): string | null {
  return instant === null ? null : `${toCalendarDate(instant)}T${toClockTime(instant)}+08:00`;
}

/** Without a server there is no staff list, so owner and collaborators stay as the file has them. */
async function parseWithoutServer(bytes: Uint8Array, options: ReadOptions & ParseOptions) {
  const { customers, problems } = parseRows(await readTable(bytes, options), options, {
    now: Date.now(),
    readAssignment: (reader) => ({
      owner: reader.takeCell('owner')?.text ?? null,
      collaborators: reader.takeCell('collaborators')?.text ?? null,
    }),
  });
  const rows = customers.map((customer) => ({
    ...customer,
    noMarketingAt: formatInstant(customer.noMarketingAt),
    importedContactAt: formatInstant(customer.importedContactAt),
  }));
  return { rows, problems };
}

async function importFile(bytes: Uint8Array, command: ReturnType<typeof parseCommandLine>) {
  if (command.isDryRun) return parseWithoutServer(bytes, command.options);
  // Imported here because the Admin SDK takes longer to load than most dry runs take to finish.
  const { importIntoProject } = await import('./importIntoProject');
  return importIntoProject(bytes, command.options, command.ownerEmail);
}

runCommand(async () => {
  const command = parseCommandLine();
  // `end` is inclusive: one byte beyond the limit is enough to reject the file.
  const bytes = await buffer(createReadStream(command.filePath, { end: MAX_IMPORT_BYTES }));
  try {
    const { problems, ...result } = await importFile(bytes, command);
    console.log(JSON.stringify({ ...result, problems: problems.map(describeProblem) }, null, 2));
  } catch (error) {
    throw error instanceof ImportFileError
      ? new Error(await describeFileError(error, bytes))
      : error;
  }
});
