import { RequestRejectedError } from '@sampan/domain/api/callable';
import {
  getRecipientId,
  type HandOverProgress,
  type HandOverRequest,
} from '@sampan/domain/hand-over/handOver';
import { isLiveRecord } from '@sampan/domain/records/collections';
import { isActiveStaff, isManager } from '@sampan/domain/staff/policy';
import { roleSchema } from '@sampan/domain/staff/schema';
import { MINUTE_MS } from '@sampan/domain/time/durations';
import * as z from 'zod';

import { findActor } from '../../common/authorization';
import type { Transaction } from '../../common/database';
import type { EditScope } from '../../common/module';
import { getRecord } from '../../common/records';
import { addNotice } from '../notices/addNotice';
import { transferCustomer } from './transferCustomer';

export const HAND_OVER_COLLECTION = 'handOvers';
const CUSTOMERS_PER_STEP = 20;
/** The server takes over a job that its device has not continued for this long. */
const IDLE_TIMEOUT_MS = 2 * MINUTE_MS;

const jobSchema = z.object({
  actor: z.object({ id: z.string(), role: roleSchema }),
  customerIds: z.array(z.string()),
  recipientIds: z.array(z.string()),
  completedCount: z.number(),
  countsByRecipientId: z.record(z.string(), z.number()),
  /** Null once the job has ended. */
  resumeAt: z.number().nullable(),
});

type HandOverJob = z.infer<typeof jobSchema>;

const getJobPath = (jobId: string) => `${HAND_OVER_COLLECTION}/${jobId}`;

async function getJob(transaction: Transaction, jobId: string): Promise<HandOverJob | undefined> {
  return jobSchema.optional().parse(await transaction.getDocument(getJobPath(jobId)));
}

function getProgress(job: HandOverJob): HandOverProgress {
  const { completedCount, customerIds, resumeAt } = job;
  return { completedCount, totalCount: customerIds.length, hasEnded: resumeAt === null };
}

async function areAllActive(
  transaction: Transaction,
  staffIds: readonly string[],
): Promise<boolean> {
  const staff = await Promise.all(staffIds.map((id) => getRecord(transaction, 'staff', id)));
  return staff.every(isActiveStaff);
}

export async function startHandOver(
  { transaction, actor, now }: EditScope,
  request: HandOverRequest,
): Promise<HandOverProgress> {
  const existingJob = await getJob(transaction, request.jobId);
  if (existingJob) return getProgress(existingJob);
  if (!(await areAllActive(transaction, request.recipientIds)))
    throw new RequestRejectedError('inactiveStaff');

  const job: HandOverJob = {
    actor,
    customerIds: [...new Set(request.customerIds)],
    recipientIds: request.recipientIds,
    completedCount: 0,
    countsByRecipientId: {},
    resumeAt: now + IDLE_TIMEOUT_MS,
  };
  transaction.writeDocument({ operation: 'set', path: getJobPath(request.jobId), data: job });
  return getProgress(job);
}

async function transferNextCustomers(scope: EditScope, job: HandOverJob): Promise<HandOverJob> {
  const customerIds = job.customerIds.slice(
    job.completedCount,
    job.completedCount + CUSTOMERS_PER_STEP,
  );
  const countsByRecipientId = { ...job.countsByRecipientId };
  await Promise.all(
    customerIds.map(async (customerId, offset) => {
      const customer = await getRecord(scope.transaction, 'customers', customerId);
      const recipientId = getRecipientId(job.recipientIds, job.completedCount + offset);
      if (!recipientId || !isLiveRecord(customer) || customer.ownerId === recipientId) return;
      await transferCustomer(scope, customer, recipientId);
      countsByRecipientId[recipientId] = (countsByRecipientId[recipientId] ?? 0) + 1;
    }),
  );
  return { ...job, countsByRecipientId, completedCount: job.completedCount + customerIds.length };
}

/**
 * One step: its transfers and its progress commit together. The job ends early when a recipient is
 * disabled, or the person who started it is no longer an active manager.
 */
export async function continueHandOver(
  transaction: Transaction,
  jobId: string,
  now: number,
): Promise<HandOverProgress> {
  const storedJob = await getJob(transaction, jobId);
  if (!storedJob) throw new RequestRejectedError('notFound');
  if (storedJob.resumeAt === null) return getProgress(storedJob);

  const actor = await findActor(transaction, {
    uid: storedJob.actor.id,
    role: storedJob.actor.role,
  });
  const canContinue =
    actor !== undefined &&
    isManager(actor) &&
    (await areAllActive(transaction, storedJob.recipientIds));
  const scope = { transaction, actor: storedJob.actor, now };
  const job = canContinue ? await transferNextCustomers(scope, storedJob) : storedJob;
  const { completedCount, countsByRecipientId } = job;
  const hasEnded = !canContinue || completedCount === job.customerIds.length;

  if (hasEnded) {
    for (const [recipientId, customerCount] of Object.entries(countsByRecipientId)) {
      const content = { kind: 'customersHandedOver', customerCount } as const;
      await addNotice(transaction, { id: `handOver_${jobId}`, recipientId, content, now });
    }
  }
  const data = {
    completedCount,
    countsByRecipientId,
    resumeAt: hasEnded ? null : now + IDLE_TIMEOUT_MS,
  };
  transaction.writeDocument({ operation: 'update', path: getJobPath(jobId), data });
  return getProgress({ ...job, ...data });
}
