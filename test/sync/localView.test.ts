import { editPayloadSchema } from '@sampan/domain/edits/edit';
import { COLLECTION_NAMES } from '@sampan/domain/records/collections';
import { LocalView } from '@sampan/mobile/src/services/sync/LocalView';
import { Replica } from '@sampan/mobile/src/services/sync/Replica';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { buildCustomer, buildFollowUp, buildServiceRecord } from '../../dev/sample/recordBuilders';
import { createFollowUp, deleteCustomer, deleteFollowUp, updateCustomer } from './support/payloads';

const amy = { id: 'amy', role: 'staff' };

const buildOwnCustomer = (id) => buildCustomer({ id, name: id, ownerId: amy.id });

const toQueueEntry = (payload) => ({
  edit: { actorId: amy.id, createdAt: Date.now(), payload: editPayloadSchema.parse(payload) },
});

function buildTablesFromScratch(replica, pendingEntries) {
  const copy = new Replica(amy);
  for (const collection of COLLECTION_NAMES) {
    const state = replica.collections[collection];
    copy.collections[collection] = { ...state, changedIds: new Set(state.records.keys()) };
  }
  return new LocalView(copy).getSnapshot(pendingEntries).tables;
}

const customerId = fc.constantFrom('chan', 'lee', 'wong');
const childId = fc.constantFrom('first', 'second', 'third');
const receivedRecord = fc.oneof(
  customerId.map((id) => ['customers', { id, deleted: true, accessVersion: 2 }]),
  childId.map((id) => ['followUps', { id, deleted: true }]),
  fc.constant(['revocations', { id: 'customers_wong', viewerIds: [amy.id], accessVersion: 2 }]),
  fc
    .tuple(customerId, fc.constantFrom('amy', 'amy', 'ben'))
    .map(([id, ownerId]) => ['customers', buildCustomer({ id, name: id, ownerId })]),
  fc
    .tuple(customerId, childId)
    .map(([parentId, id]) => ['followUps', buildFollowUp(buildOwnCustomer(parentId), { id })]),
  fc
    .tuple(customerId, childId)
    .map(([parentId, id]) => [
      'serviceRecords',
      buildServiceRecord(buildOwnCustomer(parentId), { id }),
    ]),
);
const pendingPayload = fc.oneof(
  fc.tuple(childId, customerId).map(([id, parentId]) => createFollowUp(id, parentId)),
  customerId.map((id) => updateCustomer(id, { level: 'A' })),
  customerId.map(deleteCustomer),
  childId.map(deleteFollowUp),
);
const step = fc.record({
  receivedRecords: fc.array(receivedRecord, { maxLength: 2 }),
  evictedFollowUpId: fc.option(childId, { freq: 2 }),
  followUpCoverage: fc.option(
    fc.record({ isLoaded: fc.boolean(), completeAfter: fc.constantFrom(null, 0, Infinity) }),
    { freq: 2 },
  ),
  pendingPayloads: fc.array(pendingPayload, { maxLength: 2 }),
});

test('after any sequence of changes, the tables equal tables that are built from scratch', () => {
  fc.assert(
    fc.property(fc.array(step, { minLength: 20 }), (steps) => {
      const replica = new Replica(amy);
      const view = new LocalView(replica);
      for (const [revision, changes] of steps.entries()) {
        for (const [collection, record] of changes.receivedRecords) {
          replica.mergeRecords(collection, [{ ...record, revision }]);
        }
        if (changes.evictedFollowUpId) replica.removeRecord('followUps', changes.evictedFollowUpId);
        if (changes.followUpCoverage)
          replica.collections.followUps.coverage = changes.followUpCoverage;
        const pendingEntries = changes.pendingPayloads.map(toQueueEntry);

        expect(view.getSnapshot(pendingEntries).tables).toEqual(
          buildTablesFromScratch(replica, pendingEntries),
        );
      }
    }),
    { seed: 1, numRuns: 100 },
  );
});

test('an edit of one customer keeps the identity of the other customers and tables', () => {
  const replica = new Replica(amy);
  const [chan, lee] = ['chan', 'lee'].map(buildOwnCustomer);
  replica.mergeRecords('customers', [chan, lee]);
  replica.mergeRecords('followUps', [buildFollowUp(lee, { id: 'call' })]);
  const view = new LocalView(replica);
  const before = view.getSnapshot([]).tables;

  const after = view.getSnapshot([toQueueEntry(updateCustomer('chan', { level: 'A' }))]).tables;

  expect(after.customers.get('chan').level).toBe('A');
  expect(after.customers.get('lee')).toBe(before.customers.get('lee'));
  expect(after.followUps).toBe(before.followUps);
});
