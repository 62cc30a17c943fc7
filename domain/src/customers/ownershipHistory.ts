import * as z from 'zod';

import { instantSchema } from '../records/base';

/** Keeps a customer far below Firestore's document size limit. */
const MAX_EVENT_COUNT = 200;

const eventShape = { at: instantSchema, by: z.string() };

export const ownershipEventSchema = z.discriminatedUnion('kind', [
  z.object({
    ...eventShape,
    kind: z.literal('ownerChanged'),
    previousOwnerId: z.string(),
    ownerId: z.string(),
  }),
  z.object({
    ...eventShape,
    kind: z.enum(['collaboratorsAdded', 'collaboratorsRemoved']),
    staffIds: z.array(z.string()),
  }),
  z.object({ ...eventShape, kind: z.literal('merged'), mergedName: z.string() }),
  z.object({ ...eventShape, kind: z.literal('restored') }),
]);

export type OwnershipEvent = z.infer<typeof ownershipEventSchema>;

export interface Assignment {
  ownerId: string;
  collaboratorIds: string[];
}

export function appendOwnershipEvents(
  history: readonly OwnershipEvent[],
  events: readonly OwnershipEvent[],
): OwnershipEvent[] {
  return [...history, ...events].slice(-MAX_EVENT_COUNT);
}

export function listAssignmentEvents(
  before: Assignment,
  after: Assignment,
  stamp: Pick<OwnershipEvent, 'at' | 'by'>,
): OwnershipEvent[] {
  const addedIds = after.collaboratorIds.filter((id) => !before.collaboratorIds.includes(id));
  const removedIds = before.collaboratorIds.filter(
    (id) => id !== after.ownerId && !after.collaboratorIds.includes(id),
  );

  const events: OwnershipEvent[] = [];
  if (after.ownerId !== before.ownerId) {
    events.push({
      ...stamp,
      kind: 'ownerChanged',
      previousOwnerId: before.ownerId,
      ownerId: after.ownerId,
    });
  }
  if (addedIds.length > 0)
    events.push({ ...stamp, kind: 'collaboratorsAdded', staffIds: addedIds });
  if (removedIds.length > 0) {
    events.push({ ...stamp, kind: 'collaboratorsRemoved', staffIds: removedIds });
  }
  return events;
}
