import { updateRecord } from '@sampan/domain/records/writes';
import type { Staff } from '@sampan/domain/staff/schema';

import type { Database, DocumentReader } from '../../common/database';
import { queryLiveRecords, requireLiveRecord, writeRecords } from '../../common/records';

const MAX_TOKENS_PER_PERSON = 10;

const omitToken = ({ pushTokens }: Staff, token: string) =>
  pushTokens.filter((other) => other !== token);

export function queryTokenHolders(reader: DocumentReader, token: string): Promise<Staff[]> {
  return queryLiveRecords(reader, 'staff', { filters: [['pushTokens', 'array-contains', token]] });
}

/** Takes `token` from whoever used the device before. */
export function assignPushToken(database: Database, staffId: string, token: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const staff = await requireLiveRecord(transaction, 'staff', staffId);
    if (staff.pushTokens.includes(token)) return;

    const previousHolders = await queryTokenHolders(transaction, token);
    writeRecords(transaction, [
      ...previousHolders.map((holder) =>
        updateRecord('staff', holder.id, { pushTokens: omitToken(holder, token) }),
      ),
      updateRecord('staff', staffId, {
        pushTokens: [...staff.pushTokens, token].slice(-MAX_TOKENS_PER_PERSON),
      }),
    ]);
  });
}

export function removePushToken(database: Database, staffId: string, token: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const staff = await requireLiveRecord(transaction, 'staff', staffId);
    writeRecords(transaction, [
      updateRecord('staff', staffId, { pushTokens: omitToken(staff, token) }),
    ]);
  });
}
