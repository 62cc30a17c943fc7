import { createBlankCustomerFields } from '@sampan/domain/customers/schema';
import { HOUR_MS } from '@sampan/domain/time/durations';

/** Parses "2027-01-11 15:00" as Hong Kong time. */
export const parseHongKongTime = (text) => Date.parse(`${text.replace(' ', 'T')}+08:00`);

export function buildCustomerCreation(recordId, ownerId, fields = {}) {
  return {
    kind: 'customer.create',
    recordId,
    fields: { ...createBlankCustomerFields(ownerId), name: '陳大文', ...fields },
  };
}

export function buildFollowUpCreation(
  recordId,
  customerId,
  { stage = 'new', stageChosenAt = null, ...fields } = {},
) {
  const defaults = {
    method: 'call',
    outcome: 'reached',
    note: '',
    occurredAt: parseHongKongTime('2026-01-05 10:00'),
    nextActionAt: null,
  };
  return {
    kind: 'followUp.create',
    recordId,
    customerId,
    stage,
    stageChosenAt,
    fields: { ...defaults, ...fields },
  };
}

export function buildServiceCreation(recordId, customerId, fields) {
  const defaults = {
    type: 'legal',
    status: 'pending',
    startDate: '2027-01-11',
    dueDate: null,
    notes: '',
    repeatsYearly: false,
  };
  return { kind: 'serviceRecord.create', recordId, customerId, fields: { ...defaults, ...fields } };
}

export function buildEntryCreation(
  recordId,
  { start = parseHongKongTime('2027-01-11 15:00'), ...fields } = {},
) {
  const defaults = {
    title: 'Review',
    allDay: false,
    customerId: null,
    location: null,
    reminderMinutes: null,
    participantIds: [],
  };
  return {
    kind: 'scheduleEntry.create',
    recordId,
    fields: { ...defaults, start, end: start + HOUR_MS, ...fields },
  };
}

/** `subject` is the first part of an edit kind, such as "customer". */
export const buildUpdate = (subject, recordId, changes) => ({
  kind: `${subject}.update`,
  recordId,
  changes,
});
export const buildDeletion = (subject, recordId) => ({ kind: `${subject}.delete`, recordId });
