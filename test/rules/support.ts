import { randomUUID } from 'node:crypto';

import { createReceiptWrite, planEdit } from '@sampan/domain/edits/edit';
import { toDocumentWrite } from '@sampan/domain/records/writes';

import {
  buildCustomer,
  buildFollowUp,
  buildScheduleEntry,
  buildServiceRecord,
  buildTemplate,
} from '../../dev/sample/recordBuilders';
import { server } from '../support/server';

/** Collects the records of one case under new ids, so that cases need no reset between them. */
export function createScenario({ ownerId, collaboratorIds = [], authorId = ownerId }) {
  const records = {};
  const addRecord = (collection, record) => {
    records[collection] = [...(records[collection] ?? []), record];
    return record.id;
  };
  const customer = buildCustomer({ id: randomUUID(), name: '陳大文', ownerId, collaboratorIds });

  return {
    records,
    customerId: addRecord('customers', customer),
    addFollowUp: (fields = {}) =>
      addRecord(
        'followUps',
        buildFollowUp(customer, { id: randomUUID(), staffId: authorId, ...fields }),
      ),
    addService: (fields = {}) =>
      addRecord(
        'serviceRecords',
        buildServiceRecord(customer, { id: randomUUID(), ownerId: authorId, ...fields }),
      ),
    addEntry: (fields = {}) =>
      addRecord(
        'scheduleEntries',
        buildScheduleEntry({
          id: randomUUID(),
          ownerId,
          participantIds: collaboratorIds,
          title: 'Review',
          start: Date.now(),
          ...fields,
        }),
      ),
    addTemplate: () =>
      addRecord(
        'templates',
        buildTemplate({ id: randomUUID(), locale: 'en', title: 'Hello', body: 'Hello' }),
      ),
    addNotice: () =>
      addRecord('notices', {
        id: randomUUID(),
        deleted: false,
        revision: 1,
        syncAt: 0,
        createdAt: 0,
        readAt: null,
        viewerIds: [ownerId],
        content: { kind: 'dailyDigest', customerCount: 1 },
      }),
    insertRecords: () => server.insertRecords(records),

    /** The writes of `payload` as a device would build them if it skipped the policy. */
    planWrites(client, payload) {
      const getRecord = (collection, id) => {
        if (collection === 'staff') return { id, deleted: false, active: true };
        if (collection === 'notices') return { id, deleted: false, viewerIds: [client.userId] };
        return records[collection]?.find((record) => record.id === id);
      };
      const context = { actor: { id: client.userId, role: 'admin' }, now: Date.now(), getRecord };
      return planEdit(payload, context).writes.map(toDocumentWrite);
    },
  };
}

export function commitWithReceipt(client, writes, edit = client.buildEdit()) {
  return client.remote.commitWrites([...writes, createReceiptWrite(edit)]);
}
