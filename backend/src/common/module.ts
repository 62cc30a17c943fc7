import type { CallableContract } from '@sampan/domain/api/callable';
import type { CollectionName, StoredRecord } from '@sampan/domain/records/collections';
import type { Actor } from '@sampan/domain/staff/policy';
import type { HttpsFunction } from 'firebase-functions/https';
import type * as z from 'zod';

import type { Database, Transaction } from './database';

export interface BackendContext {
  database: Database;
  getCurrentTime: () => number;
}

export interface RecordChange<Name extends CollectionName = CollectionName> {
  before: StoredRecord<Name> | undefined;
  after: StoredRecord<Name>;
}

/** `handle` runs after the caller's role and the request have been checked against `contract`. */
export interface CallableHandler<
  Request extends z.ZodType = z.ZodType,
  Response extends z.ZodType = z.ZodType,
> {
  contract: CallableContract<Request, Response>;
  handle(request: z.output<Request>, actor: Actor): Promise<z.input<Response>>;
}

/** Events arrive late, repeatedly and out of order, so `handle` must read the current state. */
export interface RecordTrigger<Name extends CollectionName = CollectionName> {
  name: string;
  collection: Name;
  event: 'updated' | 'written';
  handle(change: RecordChange<Name>): Promise<void>;
}

export interface ScheduledJob {
  name: string;
  /** A cron expression in Hong Kong time. */
  schedule: string;
  run(): Promise<void>;
}

export interface EditScope {
  transaction: Transaction;
  actor: Actor;
  now: number;
}

/** Adds server-only writes to the transaction of each edit that writes to `collection`. */
export interface EditEffect<Name extends CollectionName = CollectionName> {
  collection: Name;
  apply(change: RecordChange<Name>, scope: EditScope): Promise<void> | void;
}

export interface BackendModule {
  callables?: CallableHandler[];
  triggers?: RecordTrigger[];
  jobs?: ScheduledJob[];
  editEffects?: EditEffect[];
  httpFunctions?: Record<string, HttpsFunction>;
}

export function defineHandler<Request extends z.ZodType, Response extends z.ZodType>(
  contract: CallableContract<Request, Response>,
  handle: CallableHandler<Request, Response>['handle'],
): CallableHandler {
  return { contract, handle };
}

export function defineTrigger<Name extends CollectionName>(
  trigger: RecordTrigger<Name>,
): RecordTrigger {
  return trigger;
}

export function defineEditEffect<Name extends CollectionName>(
  collection: Name,
  apply: EditEffect<Name>['apply'],
): EditEffect {
  return { collection, apply };
}
