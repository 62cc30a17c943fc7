import type { EditContext } from '../edits/definition';
import { assertAllowed } from '../edits/rejection';
import { canEditCustomer } from './policy';
import type { Customer } from './schema';

/** Every edit of a customer or of its children needs current access to the live customer. */
export function requireEditableCustomer(context: EditContext, customerId: string): Customer {
  const customer = context.getRecord('customers', customerId);
  assertAllowed(customer, 'notFound');
  assertAllowed(!customer.deleted, 'customerDeleted');
  assertAllowed(canEditCustomer(context.actor, customer), 'noAccess');
  return customer;
}
