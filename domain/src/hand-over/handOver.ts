import * as z from 'zod';

import { defineCallable } from '../api/callable';
import type { Customer } from '../customers/schema';
import { idSchema } from '../records/base';
import type { ScheduleEntry } from '../schedule/schema';
import { isOpenService, type ServiceRecord } from '../service-records/schema';
import { staffIdListSchema } from '../validation/fields';

export const MAX_HAND_OVER_SIZE = 5000;

const handOverProgressSchema = z.object({
  completedCount: z.number(),
  totalCount: z.number(),
  hasEnded: z.boolean(),
});
export type HandOverProgress = z.infer<typeof handOverProgressSchema>;

/** Records the job without moving anything. Repeating it with the same `jobId` changes nothing. */
export const startHandOverContract = defineCallable({
  name: 'startHandOver',
  minimumRole: 'manager',
  request: z.strictObject({
    jobId: idSchema,
    customerIds: z.array(idSchema).min(1).max(MAX_HAND_OVER_SIZE),
    recipientIds: staffIdListSchema.min(1),
  }),
  response: handOverProgressSchema,
});

export type HandOverRequest = z.infer<typeof startHandOverContract.request>;

/** Moves the next few customers of a job. */
export const continueHandOverContract = defineCallable({
  name: 'continueHandOver',
  minimumRole: 'manager',
  request: z.strictObject({ jobId: idSchema }),
  response: handOverProgressSchema,
});

/** Customers are assigned round-robin, so a list sorted by level is shared evenly at each level. */
export function getRecipientId(recipientIds: readonly string[], customerIndex: number) {
  return recipientIds[customerIndex % recipientIds.length];
}

export function isServiceTransferred(service: ServiceRecord, previousOwnerId: string): boolean {
  return service.ownerId === previousOwnerId && isOpenService(service);
}

export function isEntryTransferred(
  entry: ScheduleEntry,
  previousOwnerId: string,
  now: number,
): boolean {
  return entry.start > now && entry.viewerIds.includes(previousOwnerId);
}

/** Counts what goes along with `customers`. */
export function previewHandOver(
  customers: readonly Customer[],
  related: { services: Iterable<ServiceRecord>; entries: Iterable<ScheduleEntry> },
  now: number,
) {
  const ownerIdsByCustomerId = new Map<string | null, string>(
    customers.map(({ id, ownerId }) => [id, ownerId]),
  );
  const getOwnerId = (customerId: string | null) => ownerIdsByCustomerId.get(customerId) ?? '';
  return {
    customers: customers.length,
    services: [...related.services].filter((service) =>
      isServiceTransferred(service, getOwnerId(service.customerId)),
    ).length,
    entries: [...related.entries].filter((entry) =>
      isEntryTransferred(entry, getOwnerId(entry.customerId), now),
    ).length,
    nextActions: customers.filter(({ nextActionAt }) => nextActionAt !== null).length,
  };
}
