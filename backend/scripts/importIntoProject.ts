import { randomUUID } from 'node:crypto';

import { queryLiveRecords } from '../src/common/records';
import type { ReadOptions } from '../src/modules/import/files/readTable';
import type { ParseOptions } from '../src/modules/import/rows/parseRows';
import { runImport } from '../src/modules/import/runImport';
import { connectToProject } from './connectToProject';

/** Imports as the project's first active administrator, who is also the default owner. */
export async function importIntoProject(
  bytes: Uint8Array,
  options: ReadOptions & ParseOptions,
  ownerEmail?: string,
) {
  const context = connectToProject();
  const staff = await queryLiveRecords(context.database, 'staff', {
    orderBy: [['createdAt', 'asc']],
  });
  const activeStaff = staff.filter(({ active }) => active);

  const administrator = activeStaff.find(({ role }) => role === 'admin');
  if (!administrator)
    throw new Error('This project has no administrator. Run "npm run setup" first.');
  const owner = ownerEmail
    ? activeStaff.find(({ email }) => email === ownerEmail.toLowerCase())
    : administrator;
  if (!owner)
    throw new Error(`--owner ${ownerEmail} is not the address of an active staff member.`);

  return runImport(context, administrator, bytes, {
    ...options,
    defaultOwnerId: owner.id,
    uploadId: randomUUID(),
  });
}
