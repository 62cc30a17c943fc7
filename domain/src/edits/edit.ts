import * as z from 'zod';

import { CUSTOMER_EDITS } from '../customers/edits';
import { FOLLOW_UP_EDITS } from '../follow-ups/edits';
import { NOTICE_EDITS } from '../notices/edits';
import { idSchema } from '../records/base';
import { SERVER_TIMESTAMP } from '../records/documentCodec';
import type { DocumentWrite } from '../records/writes';
import { SCHEDULE_EDITS } from '../schedule/edits';
import { SERVICE_RECORD_EDITS } from '../service-records/edits';
import { STAFF_EDITS } from '../staff/edits';
import { TEMPLATE_EDITS } from '../templates/edits';
import { updateFirmSettings } from '../today/edits';
import type { EditContext, EditDefinition, EditPlan } from './definition';
import { assertAllowed, REJECTION_REASONS } from './rejection';

const EDIT_DEFINITIONS = [
  ...CUSTOMER_EDITS,
  ...FOLLOW_UP_EDITS,
  ...SCHEDULE_EDITS,
  ...SERVICE_RECORD_EDITS,
  ...NOTICE_EDITS,
  ...STAFF_EDITS,
  ...TEMPLATE_EDITS,
  updateFirmSettings,
] as const;

// discriminatedUnion takes a non-empty tuple, which Array.map does not produce.
const [firstDefinition, ...otherDefinitions] = EDIT_DEFINITIONS;
export const editPayloadSchema = z.discriminatedUnion('kind', [
  firstDefinition.schema,
  ...otherDefinitions.map(({ schema }) => schema),
]);

export const editSchema = z.object({
  /** The idempotency key: the receipt is stored under this id. */
  id: idSchema,
  actorId: idSchema,
  /** Device time. Used for display and previews only. */
  createdAt: z.number(),
  payload: editPayloadSchema,
});

export const editResultSchema = z.discriminatedUnion('status', [
  z.object({ status: z.enum(['applied', 'duplicate', 'disabled']) }),
  z.object({ status: z.literal('rejected'), reason: z.enum(REJECTION_REASONS) }),
]);

export type EditPayload = z.output<typeof editPayloadSchema>;
export type Edit = z.output<typeof editSchema>;
export type EditResult = z.output<typeof editResultSchema>;

const definitionsByKind = new Map<string, EditDefinition>(
  EDIT_DEFINITIONS.map((definition) => [definition.schema.shape.kind.value, definition]),
);

/** The single entry point for previews, direct writes and the callable. */
export function planEdit(payload: EditPayload, context: EditContext): EditPlan {
  const definition = definitionsByKind.get(payload.kind);
  assertAllowed(definition, 'malformed');
  return definition.plan(payload, context);
}

/** The id of the record that `payload` creates. Later edits that mention this id depend on it. */
export function getCreatedRecordId(payload: EditPayload): string | undefined {
  return payload.kind.endsWith('.create') && 'recordId' in payload ? payload.recordId : undefined;
}

export function getReceiptPath(edit: Pick<Edit, 'id' | 'actorId'>): string {
  return `staff/${edit.actorId}/receipts/${edit.id}`;
}

/** Committed atomically with the edit's writes, so that a replay is detected. */
export function createReceiptWrite(edit: Edit): DocumentWrite {
  return { operation: 'set', path: getReceiptPath(edit), data: { createdAt: SERVER_TIMESTAMP } };
}
