import type { EditContext, RecordGetter } from '../edits/definition';
import { assertAllowed } from '../edits/rejection';
import { pickAccessFields } from '../records/base';
import type { StoredRecord } from '../records/collections';
import { canEditCustomer } from './policy';
import type { Customer } from './schema';

/** Follows merges, so that a late edit of a merged-away customer reaches the survivor. */
export function resolveCustomer(
  getRecord: RecordGetter,
  customerId: string,
): StoredRecord<'customers'> | undefined {
  const customer = getRecord('customers', customerId);
  return customer?.deleted && customer.mergedIntoId
    ? resolveCustomer(getRecord, customer.mergedIntoId)
    : customer;
}

/** Every edit of a customer or of its children needs current access to the live customer. */
export function requireEditableCustomer(context: EditContext, customerId: string): Customer {
  const customer = resolveCustomer(context.getRecord, customerId);
  assertAllowed(customer, 'notFound');
  assertAllowed(!customer.deleted, 'customerDeleted');
  assertAllowed(canEditCustomer(context.actor, customer), 'noAccess');
  return customer;
}

/** A child's `accessVersion` counts its own customer's changes, so it is written with `customerId`. */
export function getParentFields(customer: Customer) {
  return { customerId: customer.id, ...pickAccessFields(customer) };
}
