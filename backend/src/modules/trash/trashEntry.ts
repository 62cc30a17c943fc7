import { customerSchema } from '@sampan/domain/customers/schema';
import { instantSchema } from '@sampan/domain/records/base';
import { isLiveRecord } from '@sampan/domain/records/collections';
import type { QueryFilter } from '@sampan/domain/records/query';
import { DAY_MS } from '@sampan/domain/time/durations';
import { TRASH_RETENTION_DAYS } from '@sampan/domain/trash/api';
import * as z from 'zod';

import type { DocumentReader } from '../../common/database';
import { defineEditEffect } from '../../common/module';

const trashEntrySchema = z.object({
  customer: customerSchema,
  ownerId: z.string(),
  deletedAt: instantSchema,
  deletedBy: z.string(),
  /** From this time the customer cannot be restored. */
  purgeAt: instantSchema,
  /** True when a manager asked for the purge, which then also clears schedule entries. */
  isErasure: z.boolean(),
});

type TrashEntry = z.infer<typeof trashEntrySchema>;

export const getTrashPath = (customerId: string) => `trash/${customerId}`;

export async function getTrashEntry(
  reader: DocumentReader,
  customerId: string,
): Promise<TrashEntry | undefined> {
  return trashEntrySchema.optional().parse(await reader.getDocument(getTrashPath(customerId)));
}

export async function queryTrashEntries(
  reader: DocumentReader,
  filters: QueryFilter[],
): Promise<TrashEntry[]> {
  return trashEntrySchema
    .array()
    .parse(await reader.queryDocuments({ collection: 'trash', filters }));
}

export const moveCustomerToTrash = defineEditEffect(
  'customers',
  ({ before, after }, { transaction, actor, now }) => {
    if (!isLiveRecord(before) || !after.deleted) return;
    const entry: TrashEntry = {
      customer: before,
      ownerId: before.ownerId,
      deletedAt: now,
      deletedBy: actor.id,
      purgeAt: now + TRASH_RETENTION_DAYS * DAY_MS,
      isErasure: false,
    };
    transaction.writeDocument({ operation: 'set', path: getTrashPath(before.id), data: entry });
  },
);
