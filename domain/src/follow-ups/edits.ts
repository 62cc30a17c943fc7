import * as z from 'zod';

import { getParentFields, requireEditableCustomer } from '../customers/requireEditableCustomer';
import type { Customer } from '../customers/schema';
import {
  assertIdUnused,
  defineEdit,
  getCreationAudit,
  getUpdateAudit,
  requireRecord,
  type EditContext,
} from '../edits/definition';
import { assertAllowed } from '../edits/rejection';
import { idSchema } from '../records/base';
import { deleteRecord, setRecord, updateRecord } from '../records/writes';
import { clampToPresent, clampToTolerance } from '../time/clockSkew';
import { instantInputSchema } from '../validation/fields';
import {
  canCorrectFollowUp,
  canDeleteFollowUp,
  canUpdateProgress,
  isClosingFollowUp,
} from './policy';
import { followUpFieldsSchema, type FollowUpFields } from './schema';
import { getStageChoiceTime, isFinalStage, stageSchema, type Stage } from './stages';

function requireEditableFollowUp(context: EditContext, recordId: string) {
  const followUp = requireRecord(context, 'followUps', recordId);
  const parentFields = getParentFields(requireEditableCustomer(context, followUp.customerId));
  return { followUp, parentFields, isAuthor: followUp.staffId === context.actor.id };
}

function getNextActionFields(context: EditContext, nextActionAt: number | null) {
  return { nextActionAt, nextActionBy: nextActionAt === null ? null : context.actor.id };
}

const createFollowUp = defineEdit(
  z.strictObject({
    kind: z.literal('followUp.create'),
    recordId: idSchema,
    customerId: idSchema,
    fields: followUpFieldsSchema,
    stage: stageSchema,
    stageChosenAt: instantInputSchema.nullable(),
  }),
  ({ recordId, customerId, fields, stage, stageChosenAt }, context) => {
    const { actor, now } = context;
    const customer = requireEditableCustomer(context, customerId);
    assertIdUnused(context, 'followUps', recordId);

    const chosenAt = stageChosenAt === null ? null : clampToTolerance(stageChosenAt, now);
    const occurredAt = clampToPresent(fields.occurredAt, now);
    const write = setRecord('followUps', recordId, {
      ...fields,
      ...getNextActionFields(context, fields.nextActionAt),
      ...getParentFields(customer),
      ...getCreationAudit(context),
      staffId: actor.id,
      occurredAt,
      stage,
      stageChosenAt: chosenAt,
      history: [{ stage, at: chosenAt ?? occurredAt, by: actor.id }],
    });
    return { writes: [write], isDirect: true };
  },
);

const updateFollowUp = defineEdit(
  z.strictObject({
    kind: z.literal('followUp.update'),
    recordId: idSchema,
    changes: followUpFieldsSchema.partial(),
  }),
  ({ recordId, changes }, context) => {
    const { followUp, parentFields, isAuthor } = requireEditableFollowUp(context, recordId);
    const { nextActionAt, ...corrections } = changes;
    const correctedFields = Object.keys(corrections);
    assertAllowed(
      correctedFields.length === 0 || canCorrectFollowUp(context.actor, followUp),
      'notAllowed',
    );

    const { occurredAt } = corrections;
    const write = updateRecord('followUps', recordId, {
      ...corrections,
      ...(occurredAt !== undefined && { occurredAt: clampToPresent(occurredAt, context.now) }),
      ...(nextActionAt !== undefined && getNextActionFields(context, nextActionAt)),
      ...parentFields,
      ...getUpdateAudit(context),
    });
    return {
      writes: [write],
      isDirect: isAuthor && correctedFields.every((field) => field === 'note'),
    };
  },
);

const updateProgress = defineEdit(
  z.strictObject({
    kind: z.literal('followUp.updateProgress'),
    recordId: idSchema,
    stage: stageSchema,
    stageChosenAt: instantInputSchema,
  }),
  ({ recordId, stage, stageChosenAt }, context) => {
    const { followUp, parentFields, isAuthor } = requireEditableFollowUp(context, recordId);
    // Not direct: the device's version may be stale, so the server decides whether it is a no-op.
    if (stage === followUp.stage) return { writes: [], isDirect: false };
    assertAllowed(canUpdateProgress(context.actor, followUp), 'stageFinal');

    // The last update to arrive wins, so it must not sort before the choice that it replaces.
    const chosenAt = getStageChoiceTime(followUp, clampToTolerance(stageChosenAt, context.now));
    const write = updateRecord('followUps', recordId, {
      stage,
      stageChosenAt: chosenAt,
      history: [...followUp.history, { stage, at: chosenAt, by: context.actor.id }],
      ...parentFields,
      ...getUpdateAudit(context),
    });
    return { writes: [write], isDirect: isAuthor && !isFinalStage(followUp.stage) };
  },
);

const deleteFollowUp = defineEdit(
  z.strictObject({ kind: z.literal('followUp.delete'), recordId: idSchema }),
  ({ recordId }, context) => {
    const { followUp, parentFields, isAuthor } = requireEditableFollowUp(context, recordId);
    const isClosing = isClosingFollowUp(followUp);
    assertAllowed(
      canDeleteFollowUp(context.actor, followUp),
      isClosing ? 'stageFinal' : 'notAllowed',
    );
    return {
      writes: [deleteRecord('followUps', followUp, parentFields)],
      isDirect: isAuthor && !isClosing,
    };
  },
);

export const FOLLOW_UP_EDITS = [createFollowUp, updateFollowUp, updateProgress, deleteFollowUp];

/** Builds the payload that logs a contact. A `stage` equal to the customer's is not a choice. */
export function buildFollowUpCreation(input: {
  recordId: string;
  customer: Pick<Customer, 'id' | 'stage' | 'stageChosenAt'>;
  fields: FollowUpFields;
  stage: Stage;
  now: number;
}): z.output<typeof createFollowUp.schema> {
  const { recordId, customer, fields, stage, now } = input;
  return {
    kind: 'followUp.create',
    recordId,
    customerId: customer.id,
    fields,
    stage,
    stageChosenAt: stage === customer.stage ? null : getStageChoiceTime(customer, now),
  };
}
