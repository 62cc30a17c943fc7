import { canView } from '../records/visibility';
import { isManager, type Actor } from '../staff/policy';
import type { Customer } from './schema';

export function canEditCustomer(actor: Actor, customer: Customer): boolean {
  return canView(actor, 'customers', customer);
}

/** Whether `actor` may delete the customer or change its owner and collaborators. */
export function canManageCustomer(actor: Actor, customer: Pick<Customer, 'ownerId'>): boolean {
  return isManager(actor) || customer.ownerId === actor.id;
}
