import { RequestRejectedError } from '@sampan/domain/api/callable';
import { appendOwnershipEvents } from '@sampan/domain/customers/ownershipHistory';
import { canManageCustomer } from '@sampan/domain/customers/policy';
import { setRecord } from '@sampan/domain/records/writes';

import type { EditScope } from '../../common/module';
import { getRecord, writeRecords } from '../../common/records';
import { getTrashEntry, getTrashPath } from './trashEntry';

/** The new `accessVersion` starts the trigger that restores the customer's other records. */
export async function restoreCustomer(
  { transaction, actor, now }: EditScope,
  customerId: string,
): Promise<void> {
  const [entry, tombstone] = await Promise.all([
    getTrashEntry(transaction, customerId),
    getRecord(transaction, 'customers', customerId),
  ]);
  if (!entry || !tombstone || entry.isErasure || entry.purgeAt <= now)
    throw new RequestRejectedError('notFound');
  if (!canManageCustomer(actor, entry)) throw new RequestRejectedError('notAllowed');

  const customer = {
    ...entry.customer,
    accessVersion: (tombstone.accessVersion ?? 0) + 1,
    ownershipHistory: appendOwnershipEvents(entry.customer.ownershipHistory, [
      { kind: 'restored', at: now, by: actor.id },
    ]),
  };
  writeRecords(transaction, [setRecord('customers', customerId, customer, tombstone.revision)]);
  transaction.deleteDocument(getTrashPath(customerId));
}
