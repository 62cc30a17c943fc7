import * as z from 'zod';

import { defineCallable } from '../api/callable';
import { planAssignment } from '../customers/assignment';
import { appendOwnershipEvents } from '../customers/ownershipHistory';
import { customerFieldsSchema, type Customer, type CustomerFields } from '../customers/schema';
import { getUpdateAudit, requireRecord, type EditContext } from '../edits/definition';
import { pickSchemaFields } from '../edits/pickChangedFields';
import { excludeOwner } from '../edits/viewers';
import { idSchema } from '../records/base';
import { deleteRecord, updateRecord } from '../records/writes';

const choosableFieldSchema = customerFieldsSchema
  .omit({ collaboratorIds: true, noMarketingAt: true })
  .keyof();

export type ChoosableField = z.infer<typeof choosableFieldSchema>;

export const mergeCustomersContract = defineCallable({
  name: 'mergeCustomers',
  minimumRole: 'manager',
  request: z
    .strictObject({
      survivorId: idSchema,
      duplicateId: idSchema,
      fieldsFromDuplicate: z.array(choosableFieldSchema),
    })
    .refine(({ survivorId, duplicateId }) => survivorId !== duplicateId),
  response: z.null(),
});

/** The fields that both customers have, with different values. */
export function listConflictingFields(first: Customer, second: Customer): ChoosableField[] {
  return choosableFieldSchema.options.filter(
    (field) => first[field] !== null && second[field] !== null && first[field] !== second[field],
  );
}

/** A value that only one side has is kept, and so is an opt-out on either side. */
export function mergeFields(
  survivor: Customer,
  duplicate: Customer,
  fieldsFromDuplicate: readonly ChoosableField[],
): CustomerFields {
  const takenFields = choosableFieldSchema.options.filter(
    (field) =>
      duplicate[field] !== null &&
      (survivor[field] === null || fieldsFromDuplicate.includes(field)),
  );
  const fields: CustomerFields = {
    ...pickSchemaFields(customerFieldsSchema, survivor),
    ...Object.fromEntries(takenFields.map((field) => [field, duplicate[field]])),
  };
  const findSecondValue = (main: 'name' | 'phone', other: 'otherName' | 'otherPhone') =>
    [fields[other], survivor[main], duplicate[main], survivor[other], duplicate[other]].find(
      (value) => value && value !== fields[main],
    ) ?? null;

  return {
    ...fields,
    otherName: findSecondValue('name', 'otherName'),
    otherPhone: findSecondValue('phone', 'otherPhone'),
    noMarketingAt: survivor.noMarketingAt ?? duplicate.noMarketingAt,
    collaboratorIds: excludeOwner([...survivor.viewerIds, ...duplicate.viewerIds], fields.ownerId),
  };
}

export function planMerge(
  request: z.output<typeof mergeCustomersContract.request>,
  context: EditContext,
) {
  const { survivorId, duplicateId, fieldsFromDuplicate } = request;
  const storedDuplicate = context.getRecord('customers', duplicateId);
  const isRepeat = storedDuplicate?.deleted && storedDuplicate.mergedIntoId === survivorId;
  if (isRepeat) return { writes: [] };

  const survivor = requireRecord(context, 'customers', survivorId);
  const duplicate = requireRecord(context, 'customers', duplicateId);
  const ownershipHistory = appendOwnershipEvents(survivor.ownershipHistory, [
    { kind: 'merged', at: context.now, by: context.actor.id, mergedName: duplicate.name },
  ]);
  const fields = mergeFields(survivor, duplicate, fieldsFromDuplicate);
  const assignment = planAssignment(context, { ...survivor, ownershipHistory }, fields);

  return {
    writes: [
      updateRecord('customers', survivorId, {
        ...fields,
        ...assignment.fields,
        ...getUpdateAudit(context),
        importedContactAt:
          Math.max(survivor.importedContactAt ?? 0, duplicate.importedContactAt ?? 0) || null,
      }),
      deleteRecord('customers', duplicate, {
        viewerIds: duplicate.viewerIds,
        accessVersion: duplicate.accessVersion + 1,
        mergedIntoId: survivorId,
      }),
      ...assignment.revocationWrites,
    ],
  };
}
