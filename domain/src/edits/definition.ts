import type * as z from 'zod';

import {
  isLiveRecord,
  type CollectionName,
  type RecordOf,
  type StoredRecord,
} from '../records/collections';
import type { RecordWrite } from '../records/writes';
import { isManager, type Actor } from '../staff/policy';
import { assertAllowed } from './rejection';

export type RecordGetter = <Name extends CollectionName>(
  collection: Name,
  id: string,
) => StoredRecord<Name> | undefined;

export interface EditContext {
  actor: Actor;
  now: number;
  getRecord: RecordGetter;
}

export interface EditPlan {
  writes: RecordWrite[];
  /** True when the security rules let the actor commit `writes` without the callable. */
  isDirect: boolean;
}

export interface EditDefinition<Schema extends z.ZodType = z.ZodType> {
  schema: Schema;
  /** Pure. Throws `EditRejectedError` when a business rule forbids the edit. */
  plan(payload: z.output<Schema>, context: EditContext): EditPlan;
}

export function defineEdit<Schema extends z.ZodType>(
  schema: Schema,
  plan: (payload: z.output<Schema>, context: EditContext) => EditPlan,
): EditDefinition<Schema> {
  return { schema, plan };
}

export function requireRecord<Name extends CollectionName>(
  context: EditContext,
  collection: Name,
  id: string,
): RecordOf<Name> {
  const record = context.getRecord(collection, id);
  assertAllowed(isLiveRecord(record), 'notFound');
  return record as RecordOf<Name>;
}

export function assertIdUnused(context: EditContext, collection: CollectionName, id: string): void {
  assertAllowed(context.getRecord(collection, id) === undefined, 'alreadyExists');
}

export function assertManager({ actor }: EditContext): void {
  assertAllowed(isManager(actor), 'notAllowed');
}

export function getUpdateAudit({ actor, now }: Pick<EditContext, 'actor' | 'now'>) {
  return { updatedAt: now, updatedBy: actor.id };
}

export function getCreationAudit(context: Pick<EditContext, 'actor' | 'now'>) {
  return { createdAt: context.now, ...getUpdateAudit(context) };
}
