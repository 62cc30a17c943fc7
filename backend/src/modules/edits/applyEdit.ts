import type { EditContext, EditPlan, RecordGetter } from '@sampan/domain/edits/definition';
import { EditRejectedError } from '@sampan/domain/edits/rejection';
import type { CollectionName, StoredRecord } from '@sampan/domain/records/collections';
import { getRecordPath, previewWrite, type RecordKey } from '@sampan/domain/records/writes';

import type { EditEffect, EditScope } from '../../common/module';
import { getRecord, writeRecords } from '../../common/records';

type Planner = (context: EditContext) => Pick<EditPlan, 'writes'>;

/**
 * Planners read synchronously but Firestore is asynchronous. This runs `planner`, loads the records
 * it asked for, and repeats until a run asks for no new record.
 */
async function planWithLoadedRecords({ transaction, actor, now }: EditScope, planner: Planner) {
  const recordsByPath = new Map<string, StoredRecord | undefined>();

  for (;;) {
    const missingKeys: RecordKey[] = [];
    const getLoadedRecord: RecordGetter = <Name extends CollectionName>(
      collection: Name,
      id: string,
    ) => {
      const path = getRecordPath({ collection, id });
      if (!recordsByPath.has(path)) missingKeys.push({ collection, id });
      return recordsByPath.get(path) as StoredRecord<Name> | undefined;
    };

    try {
      const { writes } = planner({ actor, now, getRecord: getLoadedRecord });
      if (missingKeys.length === 0) return { writes, recordsByPath };
    } catch (error) {
      const isProvisional = error instanceof EditRejectedError && missingKeys.length > 0;
      if (!isProvisional) throw error;
    }
    await Promise.all(
      missingKeys.map(async (key) => {
        recordsByPath.set(getRecordPath(key), await getRecord(transaction, key.collection, key.id));
      }),
    );
  }
}

/** Adds the writes of `planner` and of `effects` to the transaction. Throws `EditRejectedError`. */
export async function applyEdit(
  scope: EditScope,
  planner: Planner,
  effects: readonly EditEffect[],
): Promise<void> {
  const { writes, recordsByPath } = await planWithLoadedRecords(scope, planner);
  writeRecords(scope.transaction, writes);

  for (const write of writes) {
    const before = recordsByPath.get(getRecordPath(write));
    const after = { ...previewWrite(before, write), revision: (before?.revision ?? 0) + 1 };
    for (const effect of effects) {
      if (effect.collection === write.collection) await effect.apply({ before, after }, scope);
    }
  }
}
