import type { EditContext, EditPlan, RecordGetter } from '@sampan/domain/edits/definition';
import { planEdit, type Edit, type EditPayload } from '@sampan/domain/edits/edit';
import { EditRejectedError } from '@sampan/domain/edits/rejection';
import {
  mapCollections,
  type CollectionName,
  type StoredRecord,
} from '@sampan/domain/records/collections';
import { previewWrite } from '@sampan/domain/records/writes';

import type { Replica } from './Replica';

/** The records that pending edits will change, as they will look afterwards. */
export interface Overlay {
  records: Record<CollectionName, ReadonlyMap<string, StoredRecord>>;
  /** Reads the overlay, then the replica. */
  getRecord: RecordGetter;
}

/** Undefined when the device's records reject the edit. Only the server's rejection is final. */
export function tryPlanEdit(payload: EditPayload, context: EditContext): EditPlan | undefined {
  try {
    return planEdit(payload, context);
  } catch (error) {
    if (error instanceof EditRejectedError) return undefined;
    throw error;
  }
}

export function buildOverlay(replica: Replica, pendingEdits: readonly Edit[]): Overlay {
  const records = mapCollections(() => new Map<string, StoredRecord>());
  const getRecord = <Name extends CollectionName>(collection: Name, id: string) =>
    (records[collection].get(id) as StoredRecord<Name> | undefined) ??
    replica.getRecord(collection, id);

  for (const { payload, createdAt } of pendingEdits) {
    const plan = tryPlanEdit(payload, { actor: replica.actor, now: createdAt, getRecord });
    for (const write of plan?.writes ?? []) {
      const current = getRecord(write.collection, write.id);
      records[write.collection].set(write.id, previewWrite(current, write));
    }
  }
  return { records, getRecord };
}
