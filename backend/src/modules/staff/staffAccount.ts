import { randomBytes, randomUUID } from 'node:crypto';

import { RequestRejectedError } from '@sampan/domain/api/callable';
import { isLiveRecord } from '@sampan/domain/records/collections';
import { setRecord } from '@sampan/domain/records/writes';
import type { NewStaff } from '@sampan/domain/staff/api';
import type { Auth, UserRecord } from 'firebase-admin/auth';

import type { Transaction } from '../../common/database';
import type { BackendContext } from '../../common/module';
import { getRecord, queryLiveRecords, writeRecords } from '../../common/records';

export interface StaffContext extends BackendContext {
  auth: Auth;
}

/** Never shown to anyone. The prefix satisfies a policy that requires each character class. */
function generateUnusablePassword(): string {
  return `aA1!${randomBytes(24).toString('base64url')}`;
}

/** Returns the id of the staff document for `newStaff.email`, creating the document if needed. */
export async function reserveStaffDocument(
  transaction: Transaction,
  newStaff: NewStaff,
  now: number,
): Promise<string> {
  const [existing] = await queryLiveRecords(transaction, 'staff', {
    filters: [['email', '==', newStaff.email]],
  });
  if (existing) {
    const isSameInvitation = existing.active && existing.role === newStaff.role;
    if (!isSameInvitation) throw new RequestRejectedError('staffExists');
    return existing.id;
  }

  const staffId = randomUUID();
  const defaults = { active: true, pushTokens: [], mutedNoticeGroups: [], createdAt: now };
  writeRecords(transaction, [setRecord('staff', staffId, { ...newStaff, ...defaults })]);
  return staffId;
}

/**
 * Creates whatever the Auth account of a staff document still lacks. Resolves to the account if it
 * was already complete, which its role claim marks.
 */
export async function ensureAuthAccount(
  auth: Auth,
  staffId: string,
  { email, displayName, role }: NewStaff,
): Promise<UserRecord | undefined> {
  const { users } = await auth.getUsers([{ uid: staffId }, { email }]);
  const ownAccount = users.find(({ uid }) => uid === staffId);
  if (ownAccount?.customClaims?.role) return ownAccount;

  if (!ownAccount) {
    // Anyone with the API key can register an address beforehand. That account must get no role.
    for (const { uid } of users) await auth.deleteUser(uid);
    const password = generateUnusablePassword();
    await auth.createUser({ uid: staffId, email, displayName, password });
  }
  await auth.setCustomUserClaims(staffId, { role });
  return undefined;
}

/** Safe to repeat after a failure at any step, until the invited person first signs in. */
export async function createStaffAccount(
  { auth, database, getCurrentTime }: StaffContext,
  newStaff: NewStaff,
): Promise<string> {
  // An address that was changed in the Firebase console differs from its staff document's.
  for (const { uid } of (await auth.getUsers([{ email: newStaff.email }])).users) {
    const holder = await getRecord(database, 'staff', uid);
    if (isLiveRecord(holder) && holder.email !== newStaff.email)
      throw new RequestRejectedError('staffExists');
  }

  const staffId = await database.runTransaction((transaction) =>
    reserveStaffDocument(transaction, newStaff, getCurrentTime()),
  );
  const existingAccount = await ensureAuthAccount(auth, staffId, newStaff);
  if (existingAccount?.metadata.lastRefreshTime) throw new RequestRejectedError('staffExists');
  return staffId;
}
