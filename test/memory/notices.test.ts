import { beforeEach, describe, expect, test } from 'vitest';

import {
  buildCustomerCreation,
  buildDeletion,
  buildEntryCreation,
  buildFollowUpCreation,
  buildUpdate,
  parseHongKongTime,
} from '../support/editPayloads';
import { amy, ben, carmen, createMemoryFirm, manager } from './memoryFirm';

let firm;
beforeEach(() => {
  firm = createMemoryFirm();
});

const listKinds = async (recipient) => (await firm.listNotices(recipient)).map(({ kind }) => kind);

function runJobAt(time) {
  firm.setTime(time);
  return firm.runJob('sendNotifications');
}

describe('a 15:00 entry with a 30-minute reminder', () => {
  beforeEach(() =>
    firm.applyEdits(
      amy,
      buildEntryCreation('review', { reminderMinutes: 30, participantIds: [amy.id] }),
    ),
  );

  test('is not reminded early', async () => {
    await runJobAt('2027-01-11 14:29');

    expect(await listKinds(amy)).toEqual([]);
  });

  test('reminds an owner who is also a participant once, when runs overlap and repeat', async () => {
    await Promise.all([runJobAt('2027-01-11 14:30'), runJobAt('2027-01-11 14:30')]);
    await runJobAt('2027-01-11 14:31');

    expect(await listKinds(amy)).toEqual(['reminder']);
  });

  test('is reminded by the first run after missed ones', async () => {
    await runJobAt('2027-01-11 14:55');

    expect(await listKinds(amy)).toEqual(['reminder']);
  });

  test('is not reminded once it is over', async () => {
    await runJobAt('2027-01-11 16:01');

    expect(await listKinds(amy)).toEqual([]);
  });

  test('is reminded at 10:30 only after moving to 11:00', async () => {
    const start = parseHongKongTime('2027-01-11 11:00');
    await firm.applyEdits(amy, buildUpdate('scheduleEntry', 'review', { start }));

    await runJobAt('2027-01-11 10:30');
    await runJobAt('2027-01-11 14:30');

    expect(await firm.listLiveRecords('notices')).toMatchObject([
      { createdAt: parseHongKongTime('2027-01-11 10:30') },
    ]);
  });

  test('is not reminded again after a change of title', async () => {
    await runJobAt('2027-01-11 14:30');
    await firm.applyEdits(amy, buildUpdate('scheduleEntry', 'review', { title: 'Annual review' }));
    await runJobAt('2027-01-11 14:31');

    expect(await listKinds(amy)).toEqual(['reminder']);
  });

  test('is not reminded after its deletion', async () => {
    await firm.applyEdits(amy, buildDeletion('scheduleEntry', 'review'));
    await runJobAt('2027-01-11 14:30');

    expect(await listKinds(amy)).toEqual([]);
  });

  test('does not remind a person who turned reminders off', async () => {
    await firm.applyEdits(amy, { kind: 'notice.mute', groups: ['reminders'] });
    await runJobAt('2027-01-11 14:30');

    expect(await listKinds(amy)).toEqual([]);
  });
});

describe('edits', () => {
  test('creating, changing and cancelling an entry tell its participants but not the editor', async () => {
    await firm.applyEdits(
      amy,
      buildEntryCreation('review', { participantIds: [ben.id] }),
      buildUpdate('scheduleEntry', 'review', { location: 'Central' }),
      buildDeletion('scheduleEntry', 'review'),
    );

    expect(await listKinds(ben)).toEqual(['entryCreated', 'entryChanged', 'entryCancelled']);
    expect(await listKinds(amy)).toEqual([]);
  });

  test("a manager's change tells the owner", async () => {
    await firm.applyEdits(amy, buildEntryCreation('review'));
    await firm.applyEdits(manager, buildUpdate('scheduleEntry', 'review', { title: 'Lunch' }));

    expect(await listKinds(amy)).toEqual(['entryChanged']);
  });

  test('a new owner and a new collaborator are told', async () => {
    await firm.applyEdits(
      amy,
      buildCustomerCreation('chan', amy.id),
      buildUpdate('customer', 'chan', { ownerId: ben.id, collaboratorIds: [carmen.id] }),
    );

    expect([await listKinds(ben), await listKinds(carmen)]).toEqual([
      ['customerAssigned'],
      ['customerShared'],
    ]);
  });
});

describe('the daily digest', () => {
  beforeEach(() =>
    firm.applyEdits(
      amy,
      buildCustomerCreation('chan', amy.id),
      buildFollowUpCreation('call', 'chan', {
        nextActionAt: parseHongKongTime('2027-01-12 10:00'),
      }),
    ),
  );

  test('goes once, at 09:00, to the people who have something due', async () => {
    await runJobAt('2027-01-12 09:00');
    await runJobAt('2027-01-12 09:01');

    expect(await firm.listLiveRecords('notices')).toMatchObject([
      { viewerIds: [amy.id], content: { kind: 'dailyDigest', customerCount: 1 } },
    ]);
  });

  test.each([
    ['when nothing is due', '2027-01-11 09:00'],
    ['before 09:00', '2027-01-12 08:59'],
    ['on a Saturday', '2027-01-16 09:00'],
  ])('is not sent %s', async (_description, time) => {
    await runJobAt(time);

    expect(await listKinds(amy)).toEqual([]);
  });
});
