import { randomUUID } from 'node:crypto';

import { aroundAll, beforeAll, describe, expect, test } from 'vitest';

import { connectClient } from '../support/client';
import {
  buildCustomerCreation,
  buildDeletion,
  buildEntryCreation,
  buildFollowUpCreation,
  buildServiceCreation,
  buildUpdate,
} from '../support/editPayloads';
import {
  admin,
  amy,
  ben,
  carmen,
  manager,
  resetServer,
  runTestsWithoutTriggers,
} from '../support/server';
import { commitWithReceipt, createScenario } from './support';

/** How the actor relates to the records. A former author owns the children but not the customer. */
const RELATIONS = {
  owner: (id) => ({ ownerId: id }),
  collaborator: (id) => ({ ownerId: ben.id, collaboratorIds: [id] }),
  formerAuthor: (id) => ({ ownerId: ben.id, authorId: id }),
  unrelated: () => ({ ownerId: ben.id }),
};

const buildProgressUpdate = (recordId) => ({
  kind: 'followUp.updateProgress',
  recordId,
  stage: 'proposal',
  stageChosenAt: Date.now(),
});

// One letter for each relation above, for staff and then for managers and administrators.
// D: the rules and the callable allow it. S: only the callable does. -: neither does.
// prettier-ignore
const PERMISSIONS = [
  ['create a customer',            'DDDD', 'DDDD', (_, id) => buildCustomerCreation(randomUUID(), id)],
  ['create one for a colleague',   'SSSS', 'SSSS', () => buildCustomerCreation(randomUUID(), carmen.id)],
  ['edit a customer',              'DS--', 'DSSS', (s) => buildUpdate('customer', s.customerId, { company: 'Acme' })],
  ['change its owner',             'S---', 'SSSS', (s) => buildUpdate('customer', s.customerId, { ownerId: carmen.id })],
  ['change its collaborators',     'S---', 'SSSS', (s) => buildUpdate('customer', s.customerId, { collaboratorIds: [carmen.id] })],
  ['delete a customer',            'S---', 'SSSS', (s) => buildDeletion('customer', s.customerId)],
  ['add a follow-up',              'DD--', 'DDDD', (s) => buildFollowUpCreation(randomUUID(), s.customerId)],
  ['correct its note',             'D---', 'DSDS', (s) => buildUpdate('followUp', s.addFollowUp(), { note: 'Corrected' })],
  ['correct its date',             'S---', 'SSSS', (s) => buildUpdate('followUp', s.addFollowUp(), { occurredAt: 1000 })],
  ['move its next action',         'DS--', 'DSDS', (s) => buildUpdate('followUp', s.addFollowUp(), { nextActionAt: Date.now() })],
  ['update its progress',          'DS--', 'DSDS', (s) => buildProgressUpdate(s.addFollowUp())],
  ['reopen a won follow-up',       '----', 'SSSS', (s) => buildProgressUpdate(s.addFollowUp({ stage: 'won' }))],
  ['delete a follow-up',           'D---', 'DSDS', (s) => buildDeletion('followUp', s.addFollowUp())],
  ['delete the winning follow-up', '----', 'SSSS', (s) => buildDeletion('followUp', s.addFollowUp({ stage: 'won' }))],
  ['delete a later courtesy call', 'D---', 'DSDS', (s) => buildDeletion('followUp', s.addFollowUp({ stage: 'won', stageChosenAt: null }))],
  ['add a service',                'DD--', 'DDDD', (s, id) => buildServiceCreation(randomUUID(), s.customerId, { ownerId: id })],
  ['edit a service',               'DS--', 'DSDS', (s) => buildUpdate('serviceRecord', s.addService(), { status: 'completed' })],
  ['reassign a service',           'SS--', 'SSSS', (s) => buildUpdate('serviceRecord', s.addService(), { ownerId: carmen.id })],
  ['delete a service',             'DS--', 'DSDS', (s) => buildDeletion('serviceRecord', s.addService())],
  ['add an entry for a customer',  'DD--', 'DDDD', (s) => buildEntryCreation(randomUUID(), { customerId: s.customerId, allDay: true })],
  ['edit an entry',                'D---', 'DSSS', (s) => buildUpdate('scheduleEntry', s.addEntry(), { reminderMinutes: 30 })],
  ['change its participants',      'S---', 'SSSS', (s) => buildUpdate('scheduleEntry', s.addEntry(), { participantIds: [carmen.id] })],
  ['delete an entry',              'D---', 'DSSS', (s) => buildDeletion('scheduleEntry', s.addEntry())],
  ['mark a notice as read',        'D---', 'D---', (s) => ({ kind: 'notice.markRead', noticeIds: [s.addNotice()] })],
  ['edit a template',              '----', 'SSSS', (s) => buildUpdate('template', s.addTemplate(), { body: 'Changed' })],
  ['change the going-cold days',   '----', 'SSSS', () => ({ kind: 'firmSettings.update', coldAfterDays: { A: 3 } })],
  ['change their own language',    'DDDD', 'DDDD', () => ({ kind: 'profile.update', changes: { locale: 'zh-Hant' } })],
];

// Hundreds of follow-ups are written here, and the emulator would run a trigger for each.
aroundAll(runTestsWithoutTriggers);
beforeAll(() => resetServer());

describe.each([amy, manager, admin])('$role', (account) => {
  let client;
  beforeAll(async () => {
    client = await connectClient(account);
  });

  describe.each(Object.keys(RELATIONS))('as %s', (relation) => {
    const createRelatedScenario = () => createScenario(RELATIONS[relation](account.id));

    test.each(PERMISSIONS)('%s', async (_action, staffLetters, managerLetters, buildPayload) => {
      const letters = account.role === 'staff' ? staffLetters : managerLetters;
      const letter = letters[Object.keys(RELATIONS).indexOf(relation)];
      const scenario = createRelatedScenario();
      const directWrites = scenario.planWrites(client, buildPayload(scenario, account.id));
      const callablePayload = buildPayload(scenario, account.id);
      await scenario.insertRecords();

      expect(await commitWithReceipt(client, directWrites)).toBe(
        letter === 'D' ? 'committed' : 'denied',
      );
      expect(await client.submitEdit(callablePayload)).toMatchObject({
        status: letter === '-' ? 'rejected' : 'applied',
      });
    });

    test('read a customer, its children and an entry', async () => {
      const scenario = createRelatedScenario();
      const paths = [
        `customers/${scenario.customerId}`,
        `followUps/${scenario.addFollowUp()}`,
        `serviceRecords/${scenario.addService()}`,
        `scheduleEntries/${scenario.addEntry()}`,
      ];
      await scenario.insertRecords();

      const documents = await Promise.all(paths.map(client.remote.fetchDocument));

      const isReadable = account.role !== 'staff' || ['owner', 'collaborator'].includes(relation);
      expect(documents.map(Boolean)).toEqual(paths.map(() => isReadable));
    });
  });
});
