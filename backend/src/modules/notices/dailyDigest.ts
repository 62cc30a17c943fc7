import { canEditCustomer } from '@sampan/domain/customers/policy';
import { isWeekday } from '@sampan/domain/time/calendar';
import { getEndOfDay, toCalendarDate, toClockTime } from '@sampan/domain/time/hongKongTime';
import { DAILY_DIGEST_TIME, listCallerIds } from '@sampan/domain/today/callList';

import type { BackendContext } from '../../common/module';
import { queryLiveRecords } from '../../common/records';
import { addNotice } from './addNotice';

const STATE_PATH = 'jobState/dailyDigest';
/** A missed digest is still sent until this time. */
const LATEST_DIGEST_TIME = '12:00';

/** Tells each person, once per weekday morning, how many next actions are due or overdue. */
export async function addDailyDigests({ database, getCurrentTime }: BackendContext): Promise<void> {
  const now = getCurrentTime();
  const [today, time] = [toCalendarDate(now), toClockTime(now)];
  if (!isWeekday(today) || time < DAILY_DIGEST_TIME || time > LATEST_DIGEST_TIME) return;
  if ((await database.getDocument(STATE_PATH))?.completedDate === today) return;

  const [staff, dueCustomers] = await Promise.all([
    queryLiveRecords(database, 'staff'),
    queryLiveRecords(database, 'customers', {
      filters: [['nextActionAt', '<=', getEndOfDay(today)]],
    }),
  ]);
  const staffById = new Map(staff.map((member) => [member.id, member]));
  const countsByStaffId = new Map<string, number>();
  for (const customer of dueCustomers) {
    for (const staffId of listCallerIds(customer)) {
      const member = staffById.get(staffId);
      if (!member || !canEditCustomer(member, customer)) continue;
      countsByStaffId.set(staffId, (countsByStaffId.get(staffId) ?? 0) + 1);
    }
  }

  for (const [recipientId, customerCount] of countsByStaffId) {
    const content = { kind: 'dailyDigest', customerCount } as const;
    await database.runTransaction((transaction) =>
      addNotice(transaction, { id: `digest_${today}`, recipientId, content, now }),
    );
  }
  await database.runTransaction(async (transaction) =>
    transaction.writeDocument({
      operation: 'set',
      path: STATE_PATH,
      data: { completedDate: today },
    }),
  );
}
