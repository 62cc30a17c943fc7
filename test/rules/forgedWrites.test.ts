import { randomUUID } from 'node:crypto';

import { HOUR_MS } from '@sampan/domain/time/durations';
import { deleteDoc, doc } from 'firebase/firestore/lite';
import { beforeAll, describe, expect, test } from 'vitest';

import { connectClient } from '../support/client';
import {
  buildCustomerCreation,
  buildDeletion,
  buildEntryCreation,
  buildFollowUpCreation,
  buildServiceCreation,
  buildUpdate,
} from '../support/editPayloads';
import { amy, ben, resetServer } from '../support/server';
import { commitWithReceipt, createScenario } from './support';

const forgedHistory = [{ stage: 'won', at: 0, by: ben.id }];

/** For each of the owner's valid edits, the field values that must make it fail. */
const FORGERIES = [
  {
    edit: 'a profile update',
    buildPayload: () => ({ kind: 'profile.update', changes: { displayName: 'Amy' } }),
    forgedFields: {
      role: 'admin',
      active: false,
      pushTokens: ['token'],
      email: 'other@sampan.test',
      locale: 'fr',
      displayName: ' ',
    },
  },
  {
    edit: 'a new customer',
    buildPayload: () => buildCustomerCreation(randomUUID(), amy.id),
    forgedFields: {
      viewerIds: [amy.id, ben.id],
      updatedBy: ben.id,
      createdAt: 0,
      stage: 'won',
      lastFollowUpAt: 0,
      ownershipHistory: [{}],
      isPaid: true,
      deleted: true,
    },
  },
  {
    edit: 'a customer update',
    buildPayload: (scenario) => buildUpdate('customer', scenario.customerId, { company: 'Acme' }),
    forgedFields: {
      viewerIds: [amy.id, ben.id],
      accessVersion: 9,
      updatedBy: ben.id,
      updatedAt: 0,
      syncAt: 0,
      revision: 9,
      lastFollowUpAt: 0,
      stage: 'won',
      nextActionAt: 0,
      name: 'x'.repeat(101),
      notes: 'x'.repeat(2001),
      phone: '123',
      email: 'nobody',
      level: 'Z',
      source: 'advert',
      company: 7,
    },
  },
  {
    edit: 'a new follow-up',
    buildPayload: (scenario) => buildFollowUpCreation(randomUUID(), scenario.customerId),
    forgedFields: {
      staffId: ben.id,
      viewerIds: [amy.id, ben.id],
      accessVersion: 9,
      history: forgedHistory,
      nextActionBy: ben.id,
      method: 'fax',
      note: 'x'.repeat(2001),
    },
  },
  {
    edit: 'a follow-up update',
    buildPayload: (scenario) =>
      buildUpdate('followUp', scenario.addFollowUp(), { note: 'Corrected' }),
    forgedFields: {
      history: forgedHistory,
      stage: 'won',
      stageChosenAt: 0,
      staffId: ben.id,
      customerId: 'another',
      updatedBy: ben.id,
    },
  },
  {
    edit: 'a new service',
    buildPayload: (scenario) =>
      buildServiceCreation(randomUUID(), scenario.customerId, { ownerId: amy.id }),
    forgedFields: {
      dueDate: '2027-01-10',
      startDate: '2027-02-30',
      status: 'done',
      viewerIds: [ben.id],
    },
  },
  {
    edit: 'an update of a completed service',
    buildPayload: (scenario) =>
      buildUpdate('serviceRecord', scenario.addService({ status: 'completed' }), {
        notes: 'Filed',
      }),
    forgedFields: { dueDate: '2099-01-01' },
  },
  {
    edit: 'a new entry',
    buildPayload: () => buildEntryCreation(randomUUID(), { reminderMinutes: 15 }),
    forgedFields: {
      end: 0,
      remindAt: 0,
      reminderMinutes: 7,
      ownerId: ben.id,
      viewerIds: [amy.id, ben.id],
    },
  },
];

let client;
beforeAll(async () => {
  await resetServer();
  client = await connectClient(amy);
});

async function prepareEdit(buildPayload) {
  const scenario = createScenario({ ownerId: amy.id });
  const payload = buildPayload(scenario);
  await scenario.insertRecords();
  const commit = (forgedData = {}, edit?) =>
    commitWithReceipt(
      client,
      scenario
        .planWrites(client, payload)
        .map((write) => ({ ...write, data: { ...write.data, ...forgedData } })),
      edit,
    );
  return { scenario, payload, commit };
}

describe.each(FORGERIES)('$edit', ({ buildPayload, forgedFields }) => {
  test('is committed when nothing is forged', async () => {
    const { commit } = await prepareEdit(buildPayload);

    expect(await commit()).toBe('committed');
  });

  test.each(Object.entries(forgedFields))(
    'fails in the rules and the callable with a forged %s',
    async (field, value) => {
      const { payload, commit } = await prepareEdit(buildPayload);
      const section = payload.fields ? 'fields' : 'changes';
      const forgedPayload = { ...payload, [section]: { ...payload[section], [field]: value } };

      expect(await commit({ [field]: value })).toBe('denied');
      expect(await client.submitEdit(forgedPayload)).toMatchObject({ status: 'rejected' });
    },
  );
});

test('a progress update cannot rewrite earlier history', async () => {
  const stageChosenAt = Date.now();
  const { commit } = await prepareEdit((scenario) => ({
    kind: 'followUp.updateProgress',
    recordId: scenario.addFollowUp(),
    stage: 'won',
    stageChosenAt,
  }));

  expect(await commit({ history: [{ stage: 'won', at: stageChosenAt, by: amy.id }] })).toBe(
    'denied',
  );
});

test('the rules deny a follow-up from the future', async () => {
  const occurredAt = Date.now() + HOUR_MS;
  const { commit } = await prepareEdit((scenario) =>
    buildFollowUpCreation(randomUUID(), scenario.customerId, { stageChosenAt: Date.now() }),
  );

  expect(await commit({ occurredAt })).toBe('denied');
});

test('a replay is denied by the rules and is a duplicate for the callable', async () => {
  const { payload, commit } = await prepareEdit((scenario) =>
    buildUpdate('customer', scenario.customerId, { company: 'Acme' }),
  );
  const edit = client.buildEdit(payload);
  await commit({}, edit);

  expect(await commit({}, edit)).toBe('denied');
  expect(await client.remote.submitEdit(edit)).toEqual({ status: 'duplicate' });
});

test('a tombstone cannot be overwritten', async () => {
  const { scenario, payload, commit } = await prepareEdit((records) =>
    buildDeletion('followUp', records.addFollowUp()),
  );
  await commit();

  const [write] = scenario.planWrites(
    client,
    buildFollowUpCreation(randomUUID(), scenario.customerId),
  );
  const revival = {
    ...write,
    path: `followUps/${payload.recordId}`,
    data: { ...write.data, revision: 3 },
  };

  expect(await commitWithReceipt(client, [revival])).toBe('denied');
});

test('the owner cannot remove a document', async () => {
  const { payload } = await prepareEdit((scenario) =>
    buildDeletion('followUp', scenario.addFollowUp()),
  );

  const removal = deleteDoc(doc(client.firebase.restFirestore, `followUps/${payload.recordId}`));

  await expect(removal).rejects.toMatchObject({ code: 'permission-denied' });
});

test("the callable does not apply another person's queued edit", async () => {
  const edit = {
    ...client.buildEdit(buildCustomerCreation(randomUUID(), ben.id)),
    actorId: ben.id,
  };

  await expect(client.callFunction('submitEdit', edit)).rejects.toMatchObject({
    code: 'functions/unauthenticated',
  });
});

test.each(['a.b', 'x'.repeat(129)])('a customer cannot be created with the id %s', async (id) => {
  const { commit } = await prepareEdit(() => buildCustomerCreation(id, amy.id));

  expect(await commit()).toBe('denied');
});
