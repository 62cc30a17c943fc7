import { RequestRejectedError } from '@sampan/domain/api/callable';
import type { ImportReport } from '@sampan/domain/import/api';
import type { Problem } from '@sampan/domain/import/schema';
import { getVisibilityFilters } from '@sampan/domain/records/visibility';
import { isManager, type Actor } from '@sampan/domain/staff/policy';

import type { DocumentReader } from '../../common/database';
import type { BackendContext } from '../../common/module';
import { queryLiveRecords } from '../../common/records';
import { scanDocuments } from '../../common/scanRecords';
import { readTable, type ReadOptions } from './files/readTable';
import { CustomerIndex, identitySchema } from './rows/CustomerIndex';
import { parseRows, type ParseOptions } from './rows/parseRows';
import { createAssignmentReader } from './rows/readAssignment';

export interface ImportOptions extends ReadOptions, ParseOptions {
  defaultOwnerId: string;
}

/** Keeps a report under the 32 MB that a function can return. */
const MAX_REPORTED_PROBLEM_COUNT = 100_000;
/** Identities are a few short fields, so larger pages save round trips at little cost in memory. */
const IDENTITY_PAGE_SIZE = 10_000;

async function indexVisibleCustomers(reader: DocumentReader, actor: Actor) {
  const index = new CustomerIndex();
  const documents = scanDocuments(
    reader,
    {
      collection: 'customers',
      filters: getVisibilityFilters('customers', actor),
      select: ['deleted', ...identitySchema.keyof().options],
    },
    IDENTITY_PAGE_SIZE,
  );
  for await (const data of documents) {
    if (!data.deleted) index.add(identitySchema.parse(data));
  }
  return index;
}

function summarizeProblems(problems: Problem[]) {
  return {
    problemRowCount: new Set(problems.map(({ line }) => line)).size,
    problemCount: problems.length,
    problems: problems.slice(0, MAX_REPORTED_PROBLEM_COUNT),
  };
}

/** Determines which customers an import by `actor` would add. It writes nothing. */
export async function planImport(
  { database, getCurrentTime }: BackendContext,
  actor: Actor,
  bytes: Uint8Array,
  options: ImportOptions,
) {
  const { defaultOwnerId } = options;
  if (defaultOwnerId !== actor.id && !isManager(actor))
    throw new RequestRejectedError('notAllowed');
  const staff = await queryLiveRecords(database, 'staff');
  if (!staff.some(({ id, active }) => id === defaultOwnerId && active)) {
    throw new RequestRejectedError('inactiveStaff');
  }

  const { customers, problems, dateOrder } = parseRows(await readTable(bytes, options), options, {
    now: getCurrentTime(),
    readAssignment: createAssignmentReader(staff, actor, defaultOwnerId),
  });
  const presentCustomers = await indexVisibleCustomers(database, actor);
  const newCustomers = customers.filter((customer) => !presentCustomers.has(customer));
  const repeatedCount = problems.filter(({ code }) => code === 'repeatedRow').length;

  const report: ImportReport = {
    newCount: newCustomers.length,
    presentCount: customers.length - newCustomers.length + repeatedCount,
    ...summarizeProblems(problems),
  };
  return { newCustomers, report, dateOrder };
}
