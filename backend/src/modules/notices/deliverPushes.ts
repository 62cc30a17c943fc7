import { formatNotice } from '@sampan/domain/notices/noticeText';
import { noticeSchema } from '@sampan/domain/notices/schema';
import { instantSchema } from '@sampan/domain/records/base';
import { isLiveRecord } from '@sampan/domain/records/collections';
import { isReminderActive } from '@sampan/domain/schedule/timing';
import { isActiveStaff } from '@sampan/domain/staff/policy';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@sampan/domain/time/durations';
import { warn } from 'firebase-functions/logger';
import type * as z from 'zod';

import { BATCH_SIZE, type Transaction } from '../../common/database';
import type { BackendContext } from '../../common/module';
import { getRecord } from '../../common/records';
import type { PushGateway } from './PushGateway';

const SEND_TIMEOUT_MS = 30 * SECOND_MS;
/** Also the lease that keeps an overlapping run from sending the same notice. */
const RETRY_DELAY_MS = MINUTE_MS;
const PUSH_LIFETIME_MS = 6 * HOUR_MS;

const undeliveredNoticeSchema = noticeSchema.extend({ pushDueAt: instantSchema });

// Devices do not read `pushDueAt`, so this write leaves `syncAt` and `revision` alone.
function setPushDueTime(transaction: Transaction, noticeId: string, pushDueAt: number | null) {
  transaction.writeDocument({
    operation: 'update',
    path: `notices/${noticeId}`,
    data: { pushDueAt },
  });
}

async function isStale(
  transaction: Transaction,
  { content, createdAt, readAt }: z.infer<typeof undeliveredNoticeSchema>,
  now: number,
): Promise<boolean> {
  if (readAt !== null || now > createdAt + PUSH_LIFETIME_MS) return true;
  if (content.kind !== 'reminder') return false;
  const entry = await getRecord(transaction, 'scheduleEntries', content.entryId);
  return !isLiveRecord(entry) || entry.start !== content.start || !isReminderActive(entry, now);
}

/** Leases a due notice, and returns its message in the recipient's language. */
async function claimPush(transaction: Transaction, noticeId: string, now: number) {
  const notice = undeliveredNoticeSchema.safeParse(
    await transaction.getDocument(`notices/${noticeId}`),
  ).data;
  if (!notice || notice.pushDueAt > now) return undefined;

  const recipient = await getRecord(transaction, 'staff', String(notice.viewerIds[0]));
  if (!isActiveStaff(recipient) || (await isStale(transaction, notice, now))) {
    setPushDueTime(transaction, noticeId, null);
    return undefined;
  }
  setPushDueTime(transaction, noticeId, now + RETRY_DELAY_MS);
  return { recipientId: recipient.id, ...formatNotice(notice.content, recipient.locale) };
}

async function deliverPush(
  { database, getCurrentTime }: BackendContext,
  gateway: PushGateway,
  noticeId: string,
) {
  const push = await database.runTransaction((transaction) =>
    claimPush(transaction, noticeId, getCurrentTime()),
  );
  if (!push) return;

  const timeout = AbortSignal.timeout(SEND_TIMEOUT_MS);
  try {
    await new Promise((resolve, reject) => {
      timeout.addEventListener('abort', () => reject(new Error('PushGateway.send timed out')));
      gateway.send([push.recipientId], push.title, push.body).then(resolve, reject);
    });
  } catch (error) {
    warn(`The push gateway did not accept notice ${noticeId}; it will be retried.`, String(error));
    return;
  }
  await database.runTransaction(async (transaction) => setPushDueTime(transaction, noticeId, null));
}

/** Sends the due notices concurrently, so that one slow request delays no other recipient. */
export async function deliverPushes(context: BackendContext, gateway: PushGateway): Promise<void> {
  const startedAt = context.getCurrentTime();
  let dueNotices;
  do {
    dueNotices = await context.database.queryDocuments({
      collection: 'notices',
      filters: [['pushDueAt', '<=', startedAt]],
      limit: BATCH_SIZE,
    });
    await Promise.all(dueNotices.map(({ id }) => deliverPush(context, gateway, String(id))));
  } while (dueNotices.length === BATCH_SIZE);
}
