import * as z from 'zod';

import {
  assertIdUnused,
  defineEdit,
  getCreationAudit,
  getUpdateAudit,
  type EditContext,
} from '../edits/definition';
import { assertAllowed } from '../edits/rejection';
import { assertActiveStaff, excludeOwner } from '../edits/viewers';
import { EMPTY_FOLLOW_UP_SUMMARY } from '../follow-ups/summary';
import { idSchema } from '../records/base';
import { deleteRecord, setRecord, updateRecord } from '../records/writes';
import { isManager } from '../staff/policy';
import { MAX_STAFF_LIST_LENGTH } from '../validation/fields';
import { planAssignment } from './assignment';
import type { Assignment } from './ownershipHistory';
import { canManageCustomer } from './policy';
import { requireEditableCustomer } from './requireEditableCustomer';
import { customerFieldsSchema, type Customer } from './schema';

const createCustomer = defineEdit(
  z.strictObject({
    kind: z.literal('customer.create'),
    recordId: idSchema,
    fields: customerFieldsSchema,
  }),
  ({ recordId, fields }, context) => {
    const { actor } = context;
    assertIdUnused(context, 'customers', recordId);

    // Staff who choose another owner would otherwise lose sight of the customer they just entered.
    const creatorIds = isManager(actor) ? [] : [actor.id];
    const collaboratorIds = excludeOwner(
      [...fields.collaboratorIds, ...creatorIds],
      fields.ownerId,
    );
    assertAllowed(collaboratorIds.length <= MAX_STAFF_LIST_LENGTH, 'tooManyStaff');
    const viewerIds = [fields.ownerId, ...collaboratorIds];
    const colleagueIds = viewerIds.filter((staffId) => staffId !== actor.id);
    assertActiveStaff(context, colleagueIds);

    const write = setRecord('customers', recordId, {
      ...fields,
      ...EMPTY_FOLLOW_UP_SUMMARY,
      ...getCreationAudit(context),
      importedContactAt: null,
      ownershipHistory: [],
      collaboratorIds,
      viewerIds,
      accessVersion: 1,
    });
    return { writes: [write], isDirect: colleagueIds.length === 0 };
  },
);

/** Unlike a field edit, a deletion or reassignment must not reach the survivor of a merge. */
function requireManageableCustomer(context: EditContext, recordId: string): Customer {
  const customer = requireEditableCustomer(context, recordId);
  assertAllowed(customer.id === recordId, 'customerMerged');
  assertAllowed(canManageCustomer(context.actor, customer), 'notAllowed');
  return customer;
}

function planReassignment(context: EditContext, recordId: string, changes: Partial<Assignment>) {
  const customer = requireManageableCustomer(context, recordId);
  const { ownerId = customer.ownerId, collaboratorIds = customer.collaboratorIds } = changes;
  const addedIds = collaboratorIds.filter((staffId) => !customer.viewerIds.includes(staffId));
  assertActiveStaff(context, ownerId === customer.ownerId ? addedIds : [ownerId, ...addedIds]);
  return planAssignment(context, customer, { ownerId, collaboratorIds });
}

const updateCustomer = defineEdit(
  z.strictObject({
    kind: z.literal('customer.update'),
    recordId: idSchema,
    changes: customerFieldsSchema.partial(),
  }),
  ({ recordId, changes }, context) => {
    const customer = requireEditableCustomer(context, recordId);
    const isReassignment = changes.ownerId !== undefined || changes.collaboratorIds !== undefined;
    const assignment = isReassignment ? planReassignment(context, recordId, changes) : undefined;

    const write = updateRecord('customers', customer.id, {
      ...changes,
      ...assignment?.fields,
      ...getUpdateAudit(context),
    });
    return {
      writes: [write, ...(assignment?.revocationWrites ?? [])],
      isDirect: !isReassignment && customer.ownerId === context.actor.id,
    };
  },
);

const deleteCustomer = defineEdit(
  z.strictObject({ kind: z.literal('customer.delete'), recordId: idSchema }),
  ({ recordId }, context) => {
    const customer = requireManageableCustomer(context, recordId);
    const access = { viewerIds: customer.viewerIds, accessVersion: customer.accessVersion + 1 };
    return { writes: [deleteRecord('customers', customer, access)], isDirect: false };
  },
);

export const CUSTOMER_EDITS = [createCustomer, updateCustomer, deleteCustomer] as const;
