import { createBlankCustomerFields } from '@sampan/domain/customers/schema';

export const createCustomer = (recordId, ownerId, fields = {}) => ({
  kind: 'customer.create',
  recordId,
  fields: { ...createBlankCustomerFields(ownerId), name: recordId, ...fields },
});

export const updateCustomer = (recordId, changes) => ({
  kind: 'customer.update',
  recordId,
  changes,
});

export const deleteCustomer = (recordId) => ({ kind: 'customer.delete', recordId });

export const createFollowUp = (recordId, customerId, fields = {}) => ({
  kind: 'followUp.create',
  recordId,
  customerId,
  fields: {
    method: 'call',
    outcome: 'reached',
    note: '',
    occurredAt: Date.now(),
    nextActionAt: null,
    ...fields,
  },
  stage: 'contacted',
  stageChosenAt: null,
});

export const updateFollowUp = (recordId, changes) => ({
  kind: 'followUp.update',
  recordId,
  changes,
});

export const updateProgress = (recordId, stage, stageChosenAt = Date.now()) => ({
  kind: 'followUp.updateProgress',
  recordId,
  stage,
  stageChosenAt,
});

export const deleteFollowUp = (recordId) => ({ kind: 'followUp.delete', recordId });

export const createService = (recordId, customerId, ownerId) => ({
  kind: 'serviceRecord.create',
  recordId,
  customerId,
  fields: {
    ownerId,
    type: 'legal',
    status: 'pending',
    startDate: '2027-01-15',
    dueDate: null,
    notes: '',
    repeatsYearly: false,
  },
});

export const createEntry = (recordId, start, fields = {}) => ({
  kind: 'scheduleEntry.create',
  recordId,
  fields: {
    title: recordId,
    start,
    end: start,
    allDay: false,
    customerId: null,
    location: null,
    reminderMinutes: null,
    participantIds: [],
    ...fields,
  },
});

export const updateEntry = (recordId, changes) => ({
  kind: 'scheduleEntry.update',
  recordId,
  changes,
});
