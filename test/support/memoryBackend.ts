import { randomUUID } from 'node:crypto';

import { toCallableFunction } from '@sampan/backend/src/common/cloudFunctions';
import type {
  BackendContext,
  BackendModule,
  RecordTrigger,
} from '@sampan/backend/src/common/module';
import { getRecord, queryLiveRecords } from '@sampan/backend/src/common/records';
import { submitEdit } from '@sampan/backend/src/modules/edits/submitEdit';
import { createRecordModules } from '@sampan/backend/src/recordModules';
import type { EditPayload } from '@sampan/domain/edits/edit';
import { parseStoredRecord, type CollectionName } from '@sampan/domain/records/collections';
import type { Actor } from '@sampan/domain/staff/policy';
import type { CallableRequest } from 'firebase-functions/https';

import { createMemoryDatabase, type DocumentChange } from './memoryDatabase';

export interface TriggerEvent {
  triggerName: string;
  documentId: string;
  deliver: () => Promise<void>;
}

interface MemoryBackendOptions {
  getCurrentTime?: () => number;
  createModules?: (context: BackendContext) => BackendModule[];
}

function createEvents(trigger: RecordTrigger, change: DocumentChange): TriggerEvent[] {
  const { name, collection, event } = trigger;
  const { id, before, after } = change;
  if (collection !== change.collection || !after) return [];
  if (event !== 'written' && event !== (before ? 'updated' : 'created')) return [];

  const deliver = () =>
    trigger.handle({
      before: before && parseStoredRecord(collection, before),
      after: parseStoredRecord(collection, after),
    });
  return [{ triggerName: name, documentId: id, deliver }];
}

/** The real backend modules over an in-memory database. Triggers run only when a test delivers them. */
export function createMemoryBackend({
  getCurrentTime = () => Date.now(),
  createModules = createRecordModules,
}: MemoryBackendOptions = {}) {
  const database = createMemoryDatabase(getCurrentTime);
  const context = { database, getCurrentTime };
  const modules = createModules(context);
  const callables = modules.flatMap((module) => module.callables ?? []);
  const triggers = modules.flatMap((module) => module.triggers ?? []);
  const jobs = modules.flatMap((module) => module.jobs ?? []);
  const editEffects = modules.flatMap((module) => module.editEffects ?? []);
  const toToken = ({ id, role }: Actor) => ({ uid: id, role });

  const pendingEvents: TriggerEvent[] = [];
  database.subscribeToCommits((changes) => {
    for (const change of changes) {
      pendingEvents.push(...triggers.flatMap((trigger) => createEvents(trigger, change)));
    }
  });

  const submitRawEdit = (caller: Actor, edit: unknown) =>
    submitEdit(context, editEffects, toToken(caller), edit);

  return {
    database,
    /** Undelivered trigger events, oldest first. A test may reorder, repeat or deliver them itself. */
    pendingEvents,
    submitRawEdit,

    submitEdit(caller: Actor, payload: EditPayload) {
      const edit = { id: randomUUID(), actorId: caller.id, createdAt: getCurrentTime(), payload };
      return submitRawEdit(caller, edit);
    },

    /** Delivers events in order, including the ones that they cause, until none is left. */
    async deliverTriggers(): Promise<void> {
      while (pendingEvents.length > 0) {
        for (const event of pendingEvents.splice(0)) await event.deliver();
      }
    },

    /** Rejects with the function's own `HttpsError`, which has `code` and `details.reason`. */
    async callFunction(caller: Actor, name: string, data: unknown = null) {
      const handler = callables.find(({ contract }) => contract.name === name);
      if (!handler) throw new Error(`No module has a callable named ${name}`);
      const request = { auth: { uid: caller.id, token: toToken(caller) }, data };
      return toCallableFunction(database, handler).run(request as unknown as CallableRequest);
    },

    async runJob(name: string): Promise<void> {
      const job = jobs.find((candidate) => candidate.name === name);
      if (!job) throw new Error(`No module has a job named ${name}`);
      await job.run();
    },

    readRecord: <Name extends CollectionName>(collection: Name, id: string) =>
      getRecord(database, collection, id),

    listLiveRecords: <Name extends CollectionName>(collection: Name) =>
      queryLiveRecords(database, collection),
  };
}

export type MemoryBackend = ReturnType<typeof createMemoryBackend>;
