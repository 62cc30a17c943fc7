import type { EditContext } from '../edits/definition';
import { assertAllowed } from '../edits/rejection';
import { excludeOwner, planViewerChange } from '../edits/viewers';
import { MAX_STAFF_LIST_LENGTH } from '../validation/fields';
import { appendOwnershipEvents, listAssignmentEvents, type Assignment } from './ownershipHistory';
import type { Customer } from './schema';

/** The customer fields and revocation writes that give `customer` a new owner or collaborators. */
export function planAssignment(context: EditContext, customer: Customer, requested: Assignment) {
  const { ownerId } = requested;
  const collaboratorIds = excludeOwner(requested.collaboratorIds, ownerId);
  assertAllowed(collaboratorIds.length <= MAX_STAFF_LIST_LENGTH, 'tooManyStaff');

  const viewerIds = [ownerId, ...collaboratorIds];
  const { access, revocationWrites } = planViewerChange(context, 'customers', customer, viewerIds);
  const stamp = { at: context.now, by: context.actor.id };
  const events = listAssignmentEvents(customer, { ownerId, collaboratorIds }, stamp);
  const ownershipHistory = appendOwnershipEvents(customer.ownershipHistory, events);
  return { fields: { ownerId, collaboratorIds, ownershipHistory, ...access }, revocationWrites };
}
