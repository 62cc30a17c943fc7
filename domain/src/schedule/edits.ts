import * as z from 'zod';

import { requireEditableCustomer, resolveCustomer } from '../customers/requireEditableCustomer';
import {
  assertIdUnused,
  defineEdit,
  getCreationAudit,
  getUpdateAudit,
  requireRecord,
  type EditContext,
} from '../edits/definition';
import { assertAllowed } from '../edits/rejection';
import { assertActiveStaff, excludeOwner, planViewerChange } from '../edits/viewers';
import { idSchema, pickAccessFields } from '../records/base';
import { deleteRecord, setRecord, updateRecord } from '../records/writes';
import { canEditEntry } from './policy';
import { scheduleEntryFieldsSchema, type ScheduleEntry } from './schema';
import { getReminderTime, hasValidSpan, normalizeSpan } from './timing';

/** An entry outlives its customer, so a link to a deleted one is dropped instead of rejected. */
function resolveCustomerLink(context: EditContext, customerId: string | null): string | null {
  if (customerId === null || resolveCustomer(context.getRecord, customerId)?.deleted) return null;
  return requireEditableCustomer(context, customerId).id;
}

function requireEditableEntry(context: EditContext, recordId: string): ScheduleEntry {
  const entry = requireRecord(context, 'scheduleEntries', recordId);
  assertAllowed(canEditEntry(context.actor, entry), 'notAllowed');
  return entry;
}

/** An entry with participants goes through the server, which notifies them in the same transaction. */
function isPrivateTo({ actor }: EditContext, { viewerIds }: { viewerIds: string[] }): boolean {
  return viewerIds.every((staffId) => staffId === actor.id);
}

/** The entry fields and revocation writes that give `entry` a new owner or participants. */
export function planAttendance(
  context: EditContext,
  entry: ScheduleEntry,
  ownerId: string,
  staffIds: readonly string[],
) {
  const participantIds = excludeOwner(staffIds, ownerId);
  const { access, revocationWrites } = planViewerChange(context, 'scheduleEntries', entry, [
    ownerId,
    ...participantIds,
  ]);
  return { fields: { ownerId, participantIds, ...access }, revocationWrites };
}

const createEntry = defineEdit(
  z.strictObject({
    kind: z.literal('scheduleEntry.create'),
    recordId: idSchema,
    fields: scheduleEntryFieldsSchema,
  }),
  ({ recordId, fields }, context) => {
    const ownerId = context.actor.id;
    const participantIds = excludeOwner(fields.participantIds, ownerId);
    assertIdUnused(context, 'scheduleEntries', recordId);
    assertAllowed(hasValidSpan(fields), 'endBeforeStart');
    assertActiveStaff(context, participantIds);

    const entry = {
      ...fields,
      ...normalizeSpan(fields),
      ...getCreationAudit(context),
      customerId: resolveCustomerLink(context, fields.customerId),
      ownerId,
      participantIds,
      viewerIds: [ownerId, ...participantIds],
      accessVersion: 1,
    };
    return {
      writes: [
        setRecord('scheduleEntries', recordId, { ...entry, remindAt: getReminderTime(entry) }),
      ],
      isDirect: isPrivateTo(context, entry),
    };
  },
);

const updateEntry = defineEdit(
  z.strictObject({
    kind: z.literal('scheduleEntry.update'),
    recordId: idSchema,
    changes: scheduleEntryFieldsSchema.partial(),
  }),
  ({ recordId, changes }, context) => {
    const entry = requireEditableEntry(context, recordId);
    const { participantIds, customerId } = changes;
    const updated = { ...entry, ...changes };
    assertAllowed(hasValidSpan(updated), 'endBeforeStart');
    assertActiveStaff(context, participantIds?.filter((id) => !entry.viewerIds.includes(id)) ?? []);

    const span = normalizeSpan(updated);
    const changesSpan = ['start', 'end', 'allDay'].some((field) => field in changes);
    const movesReminder =
      span.start !== entry.start || updated.reminderMinutes !== entry.reminderMinutes;
    const attendance =
      participantIds && planAttendance(context, entry, entry.ownerId, participantIds);
    const write = updateRecord('scheduleEntries', recordId, {
      ...changes,
      ...(changesSpan && span),
      ...(movesReminder && { remindAt: getReminderTime({ ...updated, ...span }) }),
      ...(customerId !== undefined && { customerId: resolveCustomerLink(context, customerId) }),
      ...attendance?.fields,
      ...getUpdateAudit(context),
    });
    // A partial span is completed from the current entry, which only the server knows for certain.
    const isSelfContained = !changesSpan || ('start' in changes && 'end' in changes);
    return {
      writes: [write, ...(attendance?.revocationWrites ?? [])],
      isDirect: isPrivateTo(context, entry) && !attendance && isSelfContained,
    };
  },
);

const deleteEntry = defineEdit(
  z.strictObject({ kind: z.literal('scheduleEntry.delete'), recordId: idSchema }),
  ({ recordId }, context) => {
    const entry = requireEditableEntry(context, recordId);
    return {
      writes: [deleteRecord('scheduleEntries', entry, pickAccessFields(entry))],
      isDirect: isPrivateTo(context, entry),
    };
  },
);

export const SCHEDULE_EDITS = [createEntry, updateEntry, deleteEntry];
