import { createHash, randomUUID } from 'node:crypto';

import { RequestRejectedError } from '@sampan/domain/api/callable';
import type { Actor } from '@sampan/domain/staff/policy';
import * as z from 'zod';

import type { Database, DocumentReader, Transaction } from '../../common/database';
import type { ReadOptions } from './files/readTable';

/** The state of one person's import of one file, shared by all attempts at it. */
const importJobSchema = z.object({
  /** Only the latest attempt may write. */
  attemptId: z.string(),
  uploadId: z.string(),
  /** The customers that all attempts with `uploadId` have added. */
  addedCount: z.number(),
  /** The added customers that no notice has announced yet. */
  pendingNotices: z.array(z.object({ ownerId: z.string(), customerCount: z.number() })),
});

export type ImportJob = z.infer<typeof importJobSchema>;

export function getJobId(bytes: Uint8Array, { sheetName }: ReadOptions): string {
  return createHash('sha256')
    .update(bytes)
    .update(sheetName ?? '')
    .digest('hex');
}

export function getJobPath(actor: Actor, jobId: string): string {
  return `staff/${actor.id}/importJobs/${jobId}`;
}

async function readJob(reader: DocumentReader, path: string): Promise<ImportJob | undefined> {
  return importJobSchema.optional().parse(await reader.getDocument(path));
}

function getAddedCount(job: ImportJob | undefined, uploadId: string): number {
  return job?.uploadId === uploadId ? job.addedCount : 0;
}

export async function readAddedCount(reader: DocumentReader, path: string, uploadId: string) {
  return getAddedCount(await readJob(reader, path), uploadId);
}

/**
 * Fences off any earlier attempt, which can still be running after its client has timed out.
 * Without this, both attempts would add the rows that neither had seen as present.
 */
export async function startAttempt(database: Database, path: string, uploadId: string) {
  const attemptId = randomUUID();
  const previouslyAddedCount = await database.runTransaction(async (transaction) => {
    const previousJob = await readJob(transaction, path);
    const addedCount = getAddedCount(previousJob, uploadId);
    const data: ImportJob = {
      attemptId,
      uploadId,
      addedCount,
      pendingNotices: previousJob?.pendingNotices ?? [],
    };
    transaction.writeDocument({ operation: 'set', path, data });
    return addedCount;
  });

  /** Commits the writes of `step` together with the changes to the job that it returns. */
  const commitStep = (
    step: (transaction: Transaction, job: ImportJob) => Promise<Partial<ImportJob>>,
  ) =>
    database.runTransaction(async (transaction) => {
      const job = await readJob(transaction, path);
      if (job?.attemptId !== attemptId) throw new RequestRejectedError('importSuperseded');
      transaction.writeDocument({ operation: 'update', path, data: await step(transaction, job) });
    });

  return { previouslyAddedCount, commitStep };
}
