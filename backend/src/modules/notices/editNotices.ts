import { buildEntryNotice, type EntryNoticeKind } from '@sampan/domain/notices/schema';
import { isLiveRecord } from '@sampan/domain/records/collections';
import type { ScheduleEntry } from '@sampan/domain/schedule/schema';

import { defineEditEffect } from '../../common/module';
import { addNotice } from './addNotice';

const ANNOUNCED_FIELDS = [
  'title',
  'start',
  'end',
  'allDay',
  'location',
  'customerId',
  'reminderMinutes',
] as const;

function getEntryNoticeKind(
  before: ScheduleEntry | undefined,
  after: ScheduleEntry | undefined,
  staffId: string,
): EntryNoticeKind | undefined {
  if (!after?.viewerIds.includes(staffId)) return 'entryCancelled';
  if (!before?.viewerIds.includes(staffId)) return 'entryCreated';
  return ANNOUNCED_FIELDS.some((field) => before[field] !== after[field])
    ? 'entryChanged'
    : undefined;
}

export const notifyParticipants = defineEditEffect(
  'scheduleEntries',
  async (change, { transaction, actor, now }) => {
    const [before, after] = [change.before, change.after].map((entry) =>
      isLiveRecord(entry) ? entry : undefined,
    );

    for (const recipientId of new Set([
      ...(before?.viewerIds ?? []),
      ...(after?.viewerIds ?? []),
    ])) {
      const kind = getEntryNoticeKind(before, after, recipientId);
      // A removed participant is told about the version that they could see.
      const entry = kind === 'entryCancelled' ? before : after;
      if (!kind || !entry || recipientId === actor.id) continue;
      await addNotice(transaction, {
        id: `entry_${entry.id}_${change.after.revision}`,
        recipientId,
        content: buildEntryNotice(kind, entry),
        subjectIds: [entry.id, entry.customerId],
        now,
      });
    }
  },
);

export const notifyAssignedStaff = defineEditEffect(
  'customers',
  async ({ before, after }, { transaction, actor, now }) => {
    if (after.deleted || before?.deleted) return;

    for (const recipientId of after.viewerIds) {
      const isOwner = recipientId === after.ownerId;
      const isUnchanged = isOwner
        ? before?.ownerId === recipientId
        : before?.viewerIds.includes(recipientId);
      if (isUnchanged || recipientId === actor.id) continue;
      await addNotice(transaction, {
        id: `customer_${after.id}_${after.revision}`,
        recipientId,
        content: {
          kind: isOwner ? 'customerAssigned' : 'customerShared',
          customerId: after.id,
          customerName: after.name,
        },
        subjectIds: [after.id],
        now,
      });
    }
  },
);
