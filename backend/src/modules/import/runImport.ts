import type { Assignment } from '@sampan/domain/customers/ownershipHistory';
import { randomUUID } from 'node:crypto';

import { getCreationAudit } from '@sampan/domain/edits/definition';
import { EMPTY_FOLLOW_UP_SUMMARY } from '@sampan/domain/follow-ups/summary';
import type { ImportReport } from '@sampan/domain/import/api';
import { setRecord, type RecordWrite } from '@sampan/domain/records/writes';
import type { Actor } from '@sampan/domain/staff/policy';

import { BATCH_SIZE } from '../../common/database';
import type { BackendContext } from '../../common/module';
import { writeRecords } from '../../common/records';
import { addNotice } from '../notices/addNotice';
import { getJobId, getJobPath, startAttempt, type ImportJob } from './importJob';
import { planImport, type ImportOptions } from './planImport';
import type { ParsedCustomer } from './rows/parseRows';

type NewCustomer = ParsedCustomer & Assignment;

function toCustomerWrite(
  { noMarketing, ...fields }: NewCustomer,
  actor: Actor,
  now: number,
): RecordWrite {
  return setRecord('customers', randomUUID(), {
    ...fields,
    ...EMPTY_FOLLOW_UP_SUMMARY,
    ...getCreationAudit({ actor, now }),
    noMarketingAt: noMarketing ? (fields.noMarketingAt ?? now) : null,
    viewerIds: [fields.ownerId, ...fields.collaboratorIds],
    accessVersion: 1,
    ownershipHistory: [],
  });
}

function addPendingNotices({ pendingNotices }: ImportJob, customers: readonly NewCustomer[]) {
  const counts = new Map(
    pendingNotices.map(({ ownerId, customerCount }) => [ownerId, customerCount]),
  );
  for (const { ownerId } of customers) counts.set(ownerId, (counts.get(ownerId) ?? 0) + 1);
  return [...counts].map(([ownerId, customerCount]) => ({ ownerId, customerCount }));
}

/** Adds the file's new customers. After a failure, a call with the same `uploadId` resumes. */
export async function runImport(
  context: BackendContext,
  actor: Actor,
  bytes: Uint8Array,
  options: ImportOptions & { uploadId: string },
): Promise<ImportReport> {
  const { database, getCurrentTime } = context;
  const jobPath = getJobPath(actor, getJobId(bytes, options));
  const { previouslyAddedCount, commitStep } = await startAttempt(
    database,
    jobPath,
    options.uploadId,
  );
  const { newCustomers, report } = await planImport(context, actor, bytes, options);

  for (let startIndex = 0; startIndex < newCustomers.length; startIndex += BATCH_SIZE) {
    const batch = newCustomers.slice(startIndex, startIndex + BATCH_SIZE);
    // Built outside the transaction, so that a retry of it writes the same ids.
    const writes = batch.map((customer) => toCustomerWrite(customer, actor, getCurrentTime()));
    await commitStep(async (transaction, job) => {
      writeRecords(transaction, writes);
      return {
        addedCount: job.addedCount + batch.length,
        pendingNotices: addPendingNotices(job, batch),
      };
    });
  }

  await commitStep(async (transaction, { attemptId, pendingNotices }) => {
    for (const { ownerId, customerCount } of pendingNotices) {
      await addNotice(transaction, {
        id: `import-${attemptId}`,
        recipientId: ownerId,
        content: { kind: 'customersImported', customerCount },
        now: getCurrentTime(),
      });
    }
    return { pendingNotices: [] };
  });

  // What an interrupted attempt added is present by now, but it is new to the person importing.
  const resumedCount = Math.min(previouslyAddedCount, report.presentCount);
  return {
    ...report,
    newCount: report.newCount + resumedCount,
    presentCount: report.presentCount - resumedCount,
  };
}
