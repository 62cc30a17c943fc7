import { RequestRejectedError } from '@sampan/domain/api/callable';
import { updateRecord } from '@sampan/domain/records/writes';
import { canManageRole, hasRole, type Actor } from '@sampan/domain/staff/policy';
import type { Role, Staff } from '@sampan/domain/staff/schema';

import type { DocumentReader, Transaction } from '../../common/database';
import { queryLiveRecords, requireLiveRecord, writeRecords } from '../../common/records';
import { ensureAuthAccount, type StaffContext } from './staffAccount';

async function assertNotLastAdministrator(transaction: Transaction, staff: Staff): Promise<void> {
  if (staff.role !== 'admin' || !staff.active) return;
  const administrators = await queryLiveRecords(transaction, 'staff', {
    filters: [
      ['role', '==', 'admin'],
      ['active', '==', true],
    ],
    limit: 2,
  });
  if (administrators.length < 2) throw new RequestRejectedError('lastAdministrator');
}

async function requireManagedStaff(reader: DocumentReader, actor: Actor, staffId: string) {
  const staff = await requireLiveRecord(reader, 'staff', staffId);
  if (!canManageRole(actor, staff.role)) throw new RequestRejectedError('notAllowed');
  return staff;
}

export async function setStaffRole(
  { auth, database }: StaffContext,
  staffId: string,
  role: Role,
): Promise<void> {
  const target = await requireLiveRecord(database, 'staff', staffId);
  await ensureAuthAccount(auth, staffId, target);

  // Devices refresh their token when the document changes, so a higher claim must be set first.
  // The effective role is the lower of the two, which makes either order safe.
  const isPromotion = !hasRole(target, role);
  if (isPromotion) await auth.setCustomUserClaims(staffId, { role });

  await database.runTransaction(async (transaction) => {
    const staff = await requireLiveRecord(transaction, 'staff', staffId);
    if (role !== 'admin') await assertNotLastAdministrator(transaction, staff);
    writeRecords(transaction, [updateRecord('staff', staffId, { role })]);
  });
  if (!isPromotion) await auth.setCustomUserClaims(staffId, { role });
}

export async function setStaffActive(
  { auth, database }: StaffContext,
  actor: Actor,
  staffId: string,
  active: boolean,
): Promise<void> {
  await ensureAuthAccount(auth, staffId, await requireManagedStaff(database, actor, staffId));

  // The document is disabled first and enabled last, so that a failure in between reads "disabled".
  if (active) await auth.updateUser(staffId, { disabled: false });
  await database.runTransaction(async (transaction) => {
    const staff = await requireManagedStaff(transaction, actor, staffId);
    if (!active) await assertNotLastAdministrator(transaction, staff);
    const pushTokens = active ? staff.pushTokens : [];
    writeRecords(transaction, [updateRecord('staff', staffId, { active, pushTokens })]);
  });
  if (!active) {
    await auth.updateUser(staffId, { disabled: true });
    await auth.revokeRefreshTokens(staffId);
  }
}
