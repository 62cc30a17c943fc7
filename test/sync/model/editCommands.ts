import { EditRejectedError } from '@sampan/domain/edits/rejection';
import { STAGES } from '@sampan/domain/follow-ups/stages';
import { HOUR_MS } from '@sampan/domain/time/durations';
import { StorageFullError } from '@sampan/mobile/src/services/sync/errors';
import fc from 'fast-check';

import * as payloads from '../support/payloads';
import { defineCommand, indexArbitrary, pickItem, staffIdArbitrary } from './command';

const staffIdsArbitrary = fc.uniqueArray(staffIdArbitrary, { maxLength: 2 });
const hourOffsetArbitrary = fc.integer({ min: -100, max: 10 });

/** Whole hours, so that some records tie at the edge of the window. */
const getInstant = (now, hourOffset) => (Math.floor(now / HOUR_MS) + hourOffset) * HOUR_MS;

/** A command that saves an edit of, or under, a `record` that the device shows in `collection`. */
function defineEditCommand(name, weight, collection, arbitraries, buildPayload) {
  const parameterArbitraries = { recordIndex: indexArbitrary, ...arbitraries };
  return defineCommand(name, weight, parameterArbitraries, async (parameters) => {
    const { simulation, device, recordIndex } = parameters;
    if (!device.isRunning) return;
    const recordId = pickItem(device.listIds(collection), recordIndex);
    if (!recordId) return;

    const payload = buildPayload({
      ...parameters,
      record: device.state.tables[collection].get(recordId),
      uniqueText: simulation.random.nextId(),
      now: device.getCurrentTime(),
    });
    await device.submitEdit(payload).catch((error) => {
      // The form stays open, so there is no saved edit to account for.
      if (!(error instanceof EditRejectedError || error instanceof StorageFullError)) throw error;
    });
  });
}

export const EDIT_COMMANDS = [
  defineEditCommand(
    'createCustomer',
    4,
    'staff',
    { collaboratorIds: staffIdsArbitrary, ownerId: fc.option(staffIdArbitrary, { freq: 2 }) },
    ({ device, uniqueText, ownerId, collaboratorIds }) =>
      payloads.createCustomer(uniqueText, ownerId ?? device.actor.id, { collaboratorIds }),
  ),
  defineEditCommand('renameCustomer', 3, 'customers', {}, ({ record, uniqueText }) =>
    payloads.updateCustomer(record.id, { name: uniqueText }),
  ),
  defineEditCommand(
    'changeOwner',
    6,
    'customers',
    { ownerId: staffIdArbitrary },
    ({ record, ownerId }) => payloads.updateCustomer(record.id, { ownerId }),
  ),
  defineEditCommand(
    'changeCollaborators',
    6,
    'customers',
    { collaboratorIds: staffIdsArbitrary },
    ({ record, collaboratorIds }) => payloads.updateCustomer(record.id, { collaboratorIds }),
  ),
  defineEditCommand('deleteCustomer', 2, 'customers', {}, ({ record }) =>
    payloads.deleteCustomer(record.id),
  ),

  defineEditCommand(
    'createFollowUp',
    8,
    'customers',
    { hourOffset: hourOffsetArbitrary },
    ({ record, uniqueText, now, hourOffset }) =>
      payloads.createFollowUp(uniqueText, record.id, {
        note: uniqueText,
        occurredAt: getInstant(now, hourOffset),
      }),
  ),
  defineEditCommand('changeNote', 5, 'followUps', {}, ({ record, uniqueText }) =>
    payloads.updateFollowUp(record.id, { note: uniqueText }),
  ),
  defineEditCommand(
    'moveFollowUp',
    3,
    'followUps',
    { hourOffset: hourOffsetArbitrary },
    ({ record, now, hourOffset }) =>
      payloads.updateFollowUp(record.id, { occurredAt: getInstant(now, hourOffset) }),
  ),
  defineEditCommand(
    'updateProgress',
    3,
    'followUps',
    { stage: fc.constantFrom(...STAGES) },
    ({ record, stage, now }) => payloads.updateProgress(record.id, stage, now),
  ),
  defineEditCommand('deleteFollowUp', 4, 'followUps', {}, ({ record }) =>
    payloads.deleteFollowUp(record.id),
  ),

  defineEditCommand('createService', 3, 'customers', {}, ({ device, record, uniqueText }) =>
    payloads.createService(uniqueText, record.id, device.actor.id),
  ),
  defineEditCommand('updateService', 2, 'serviceRecords', {}, ({ record, uniqueText }) => ({
    kind: 'serviceRecord.update',
    recordId: record.id,
    changes: { notes: uniqueText },
  })),
  defineEditCommand('deleteService', 1, 'serviceRecords', {}, ({ record }) => ({
    kind: 'serviceRecord.delete',
    recordId: record.id,
  })),

  defineEditCommand(
    'createEntry',
    4,
    'customers',
    { hourOffset: hourOffsetArbitrary, participantIds: staffIdsArbitrary },
    ({ record, uniqueText, now, hourOffset, participantIds }) =>
      payloads.createEntry(uniqueText, getInstant(now, -hourOffset), {
        customerId: record.id,
        participantIds,
      }),
  ),
  defineEditCommand(
    'moveEntry',
    2,
    'scheduleEntries',
    { hourOffset: hourOffsetArbitrary },
    ({ record, now, hourOffset }) => {
      const start = getInstant(now, hourOffset);
      return payloads.updateEntry(record.id, { start, end: start });
    },
  ),
  defineEditCommand(
    'changeParticipants',
    3,
    'scheduleEntries',
    { participantIds: staffIdsArbitrary },
    ({ record, participantIds }) => payloads.updateEntry(record.id, { participantIds }),
  ),
  defineEditCommand('deleteEntry', 1, 'scheduleEntries', {}, ({ record }) => ({
    kind: 'scheduleEntry.delete',
    recordId: record.id,
  })),

  defineEditCommand('markNoticeRead', 1, 'notices', {}, ({ record }) => ({
    kind: 'notice.markRead',
    noticeIds: [record.id],
  })),
];
