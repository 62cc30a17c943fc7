import { RequestRejectedError } from '@sampan/domain/api/callable';
import type { NewStaff } from '@sampan/domain/staff/api';

import { queryLiveRecords } from '../../common/records';
import { ensureAuthAccount, reserveStaffDocument, type StaffContext } from './staffAccount';

/** Rejects with `staffExists` once the project has staff, unless it resumes its own failed run. */
export async function createFirstAdministrator(
  { auth, database, getCurrentTime }: StaffContext,
  profile: Omit<NewStaff, 'role'>,
): Promise<void> {
  const administrator: NewStaff = { ...profile, role: 'admin' };
  const staffId = await database.runTransaction(async (transaction) => {
    const existingStaff = await queryLiveRecords(transaction, 'staff', { limit: 2 });
    if (existingStaff.some(({ email }) => email !== profile.email)) {
      throw new RequestRejectedError('staffExists');
    }
    return reserveStaffDocument(transaction, administrator, getCurrentTime());
  });
  const existingAccount = await ensureAuthAccount(auth, staffId, administrator);
  if (existingAccount) throw new RequestRejectedError('staffExists');
}
