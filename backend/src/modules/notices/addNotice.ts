import { acceptsNotice } from '@sampan/domain/notices/groups';
import type { NoticeContent } from '@sampan/domain/notices/schema';
import { isLiveRecord } from '@sampan/domain/records/collections';
import { setRecord, toDocumentWrite } from '@sampan/domain/records/writes';

import type { Transaction } from '../../common/database';
import { getRecord } from '../../common/records';

interface NewNotice {
  /** Identifies the event. A second notice with the same `id` and recipient is not written. */
  id: string;
  recipientId: string;
  content: NoticeContent;
  now: number;
  /** The records that the notice names, so that erasing one of them can find it. */
  subjectIds?: (string | null)[];
}

/** Writes the notice unless its recipient is disabled or has turned its group off. */
export async function addNotice(transaction: Transaction, notice: NewNotice): Promise<void> {
  const { recipientId, content, now, subjectIds = [] } = notice;
  const noticeId = `${notice.id}_${recipientId}`;
  const [recipient, existingNotice] = await Promise.all([
    getRecord(transaction, 'staff', recipientId),
    getRecord(transaction, 'notices', noticeId),
  ]);
  if (existingNotice || !isLiveRecord(recipient) || !acceptsNotice(recipient, content)) return;

  const fields = { viewerIds: [recipientId], content, createdAt: now, readAt: null };
  const serverFields = { subjectIds: subjectIds.filter(Boolean), pushDueAt: now };
  const write = toDocumentWrite(setRecord('notices', noticeId, fields));
  transaction.writeDocument({ ...write, data: { ...write.data, ...serverFields } });
}
