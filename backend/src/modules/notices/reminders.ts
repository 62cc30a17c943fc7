import { buildEntryNotice } from '@sampan/domain/notices/schema';
import { updateRecord } from '@sampan/domain/records/writes';
import { getReminderId, isReminderActive } from '@sampan/domain/schedule/timing';

import { runInBatches } from '../../common/database';
import type { BackendContext } from '../../common/module';
import { queryLiveRecords, writeRecords } from '../../common/records';
import { addNotice } from './addNotice';

/** Each entry can have 51 recipients. */
const ENTRIES_PER_BATCH = 25;

/** Clears `remindAt` in the transaction that writes the notices, so each reminder is written once. */
export function addDueReminders({ database, getCurrentTime }: BackendContext): Promise<void> {
  const now = getCurrentTime();
  return runInBatches(
    database,
    async (transaction) => {
      const entries = await queryLiveRecords(transaction, 'scheduleEntries', {
        filters: [['remindAt', '<=', now]],
        limit: ENTRIES_PER_BATCH,
      });
      const notices = entries
        .filter((entry) => isReminderActive(entry, now))
        .flatMap((entry) =>
          entry.viewerIds.map((recipientId) => ({
            id: getReminderId(entry),
            recipientId,
            content: buildEntryNotice('reminder', entry),
            subjectIds: [entry.id, entry.customerId],
            now,
          })),
        );
      await Promise.all(notices.map((notice) => addNotice(transaction, notice)));
      writeRecords(
        transaction,
        entries.map(({ id }) => updateRecord('scheduleEntries', id, { remindAt: null })),
      );
      return entries.length;
    },
    ENTRIES_PER_BATCH,
  );
}
