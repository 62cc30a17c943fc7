import * as z from 'zod';

import { getParentFields, requireEditableCustomer } from '../customers/requireEditableCustomer';
import {
  assertIdUnused,
  defineEdit,
  getCreationAudit,
  getUpdateAudit,
  requireRecord,
} from '../edits/definition';
import { assertAllowed } from '../edits/rejection';
import { assertActiveStaff } from '../edits/viewers';
import { idSchema } from '../records/base';
import { deleteRecord, setRecord, updateRecord } from '../records/writes';
import { hasValidDates, isDueDateLocked } from './rules';
import { serviceFieldsSchema } from './schema';

const createService = defineEdit(
  z.strictObject({
    kind: z.literal('serviceRecord.create'),
    recordId: idSchema,
    customerId: idSchema,
    fields: serviceFieldsSchema,
  }),
  ({ recordId, customerId, fields }, context) => {
    const customer = requireEditableCustomer(context, customerId);
    const isOwner = fields.ownerId === context.actor.id;
    assertIdUnused(context, 'serviceRecords', recordId);
    assertAllowed(hasValidDates(fields), 'dueBeforeStart');
    if (!isOwner) assertActiveStaff(context, [fields.ownerId]);

    const write = setRecord('serviceRecords', recordId, {
      ...fields,
      ...getParentFields(customer),
      ...getCreationAudit(context),
    });
    return { writes: [write], isDirect: isOwner };
  },
);

const updateService = defineEdit(
  z.strictObject({
    kind: z.literal('serviceRecord.update'),
    recordId: idSchema,
    changes: serviceFieldsSchema.partial(),
  }),
  ({ recordId, changes }, context) => {
    const service = requireRecord(context, 'serviceRecords', recordId);
    const customer = requireEditableCustomer(context, service.customerId);
    const updated = { ...service, ...changes };
    const isLocked = isDueDateLocked(service.status, updated.status);
    assertAllowed(!isLocked || updated.dueDate === service.dueDate, 'dueDateLocked');
    assertAllowed(hasValidDates(updated), 'dueBeforeStart');
    if (updated.ownerId !== service.ownerId) assertActiveStaff(context, [updated.ownerId]);

    const fields = { ...changes, ...getParentFields(customer), ...getUpdateAudit(context) };
    return {
      writes: [updateRecord('serviceRecords', recordId, fields)],
      isDirect: service.ownerId === context.actor.id && changes.ownerId === undefined,
    };
  },
);

const deleteService = defineEdit(
  z.strictObject({ kind: z.literal('serviceRecord.delete'), recordId: idSchema }),
  ({ recordId }, context) => {
    const service = requireRecord(context, 'serviceRecords', recordId);
    const customer = requireEditableCustomer(context, service.customerId);
    return {
      writes: [deleteRecord('serviceRecords', service, getParentFields(customer))],
      isDirect: service.ownerId === context.actor.id,
    };
  },
);

export const SERVICE_RECORD_EDITS = [createService, updateService, deleteService];
