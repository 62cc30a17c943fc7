import { createBlankCustomerFields, type Customer } from '@sampan/domain/customers/schema';
import type { FollowUp } from '@sampan/domain/follow-ups/schema';
import { EMPTY_FOLLOW_UP_SUMMARY } from '@sampan/domain/follow-ups/summary';
import { pickAccessFields } from '@sampan/domain/records/base';
import type { ScheduleEntry } from '@sampan/domain/schedule/schema';
import { getReminderTime } from '@sampan/domain/schedule/timing';
import type { ServiceRecord } from '@sampan/domain/service-records/schema';
import type { Staff } from '@sampan/domain/staff/schema';
import type { Template, TemplateFields } from '@sampan/domain/templates/schema';
import { HOUR_MS } from '@sampan/domain/time/durations';
import { toCalendarDate } from '@sampan/domain/time/hongKongTime';

type With<Record, Key extends keyof Record> = Pick<Record, Key> & Partial<Record>;

/** An hour old, which puts the record outside the overlap that delta listeners read again. */
function buildSyncFields() {
  const createdAt = Date.now() - HOUR_MS;
  return { deleted: false as const, revision: 1, syncAt: createdAt, createdAt };
}

function buildAuditedFields(updatedBy: string, createdAt = Date.now() - HOUR_MS) {
  return { ...buildSyncFields(), createdAt, updatedAt: createdAt, updatedBy };
}

export function buildStaff(fields: With<Staff, 'id' | 'email' | 'displayName' | 'role'>): Staff {
  const defaults = { active: true, locale: 'en' as const, pushTokens: [], mutedNoticeGroups: [] };
  return { ...buildSyncFields(), ...defaults, ...fields };
}

export function buildCustomer(fields: With<Customer, 'id' | 'name' | 'ownerId'>): Customer {
  return {
    ...buildAuditedFields(fields.ownerId, fields.createdAt),
    ...createBlankCustomerFields(fields.ownerId),
    ...EMPTY_FOLLOW_UP_SUMMARY,
    importedContactAt: null,
    ownershipHistory: [],
    viewerIds: [fields.ownerId, ...(fields.collaboratorIds ?? [])],
    accessVersion: 1,
    ...fields,
  };
}

export function buildFollowUp(customer: Customer, fields: With<FollowUp, 'id'>): FollowUp {
  const {
    staffId = customer.ownerId,
    stage = 'contacted',
    occurredAt = Date.now() - HOUR_MS,
  } = fields;
  return {
    ...buildAuditedFields(staffId, occurredAt),
    ...pickAccessFields(customer),
    customerId: customer.id,
    staffId,
    method: 'call',
    outcome: 'reached',
    stage,
    stageChosenAt: occurredAt,
    note: '',
    occurredAt,
    nextActionAt: null,
    nextActionBy: fields.nextActionAt ? staffId : null,
    history: [{ stage, at: occurredAt, by: staffId }],
    ...fields,
  };
}

export function buildServiceRecord(
  customer: Customer,
  fields: With<ServiceRecord, 'id'>,
): ServiceRecord {
  return {
    ...buildAuditedFields(fields.ownerId ?? customer.ownerId),
    ...pickAccessFields(customer),
    customerId: customer.id,
    ownerId: customer.ownerId,
    type: 'company-secretarial',
    status: 'pending',
    startDate: toCalendarDate(Date.now()),
    dueDate: null,
    notes: '',
    repeatsYearly: false,
    ...fields,
  };
}

export function buildScheduleEntry(
  fields: With<ScheduleEntry, 'id' | 'ownerId' | 'title' | 'start'>,
): ScheduleEntry {
  const { ownerId, start, participantIds = [], reminderMinutes = null } = fields;
  return {
    ...buildAuditedFields(ownerId),
    viewerIds: [ownerId, ...participantIds],
    accessVersion: 1,
    participantIds,
    end: start + HOUR_MS,
    allDay: false,
    customerId: null,
    location: null,
    reminderMinutes,
    remindAt: getReminderTime({ start, reminderMinutes }),
    ...fields,
  };
}

export function buildTemplate(fields: TemplateFields & { id: string }): Template {
  return { ...buildAuditedFields('manager'), ...fields };
}
