import { beforeEach, describe, expect, test, vi } from 'vitest';

import { buildDeletion, buildEntryCreation } from '../support/editPayloads';
import { amy, ben, createMemoryFirm } from './memoryFirm';

const ENGLISH_PUSH = [[amy.id], 'Reminder', 'Review · 11 Jan 15:00 HKT'];
const CHINESE_PUSH = [[ben.id], '提醒', 'Review · 1月11日 15:00 HKT'];

let firm;
let gateway;
beforeEach(() => {
  gateway = {
    register: vi.fn(async () => {}),
    unregister: vi.fn(async () => {}),
    send: vi.fn(async () => {}),
  };
  firm = createMemoryFirm({ pushGateway: gateway });
});

function runJobAt(time) {
  firm.setTime(`2027-01-11 ${time}`);
  return firm.runJob('sendNotifications');
}

describe('reminders for two people', () => {
  beforeEach(async () => {
    await firm.applyEdits(amy, buildEntryCreation('first', { reminderMinutes: 30 }));
    await firm.applyEdits(ben, buildEntryCreation('second', { reminderMinutes: 30 }), {
      kind: 'profile.update',
      changes: { locale: 'zh-Hant' },
    });
  });

  async function runJobWhileGatewayIsDown() {
    gateway.send.mockRejectedValue(new Error('down'));
    await runJobAt('14:30');
    gateway.send.mockReset();
  }

  test("are sent once, in each recipient's language, when runs overlap", async () => {
    await Promise.all([runJobAt('14:30'), runJobAt('14:30')]);
    await runJobAt('14:35');

    expect(gateway.send.mock.calls).toEqual([ENGLISH_PUSH, CHINESE_PUSH]);
  });

  test('reach the bell while the gateway is down', async () => {
    await runJobWhileGatewayIsDown();

    expect(await firm.listNotices(amy)).toMatchObject([{ kind: 'reminder' }]);
  });

  test('are sent when the gateway is back', async () => {
    await runJobWhileGatewayIsDown();

    await runJobAt('14:31');

    expect(gateway.send.mock.calls).toEqual([ENGLISH_PUSH, CHINESE_PUSH]);
  });

  test('are dropped if the entry was deleted during the outage', async () => {
    await runJobWhileGatewayIsDown();
    await firm.applyEdits(amy, buildDeletion('scheduleEntry', 'first'));

    await runJobAt('14:31');

    expect(gateway.send.mock.calls).toEqual([CHINESE_PUSH]);
  });

  test('are not held up by one slow request', async () => {
    let finishSlowRequest;
    gateway.send.mockImplementationOnce(
      () => new Promise((resolve) => (finishSlowRequest = resolve)),
    );

    const run = runJobAt('14:30');

    await expect
      .poll(() => gateway.send.mock.calls, { timeout: 20_000 })
      .toEqual([ENGLISH_PUSH, CHINESE_PUSH]);
    finishSlowRequest();
    await run;
  });
});

describe('a registered token', () => {
  const request = { token: 'device-token' };
  const readTokens = async ({ id }) => (await firm.readRecord('staff', id)).pushTokens;
  beforeEach(() => firm.callAndSettle(amy, 'registerPushToken', request));

  test('moves to the next person who signs in on the device', async () => {
    await firm.callAndSettle(ben, 'registerPushToken', request);

    expect([await readTokens(amy), await readTokens(ben)]).toEqual([[], [request.token]]);
    expect(gateway.unregister).not.toHaveBeenCalled();
  });

  test('is removed from the gateway at sign-out', async () => {
    await firm.callAndSettle(amy, 'unregisterPushToken', request);

    expect(await readTokens(amy)).toEqual([]);
    expect(gateway.unregister).toHaveBeenCalledWith(request.token);
  });

  test('cannot be removed by a colleague', async () => {
    await firm.callAndSettle(ben, 'unregisterPushToken', request);

    expect(await readTokens(amy)).toEqual([request.token]);
  });
});

test('without a gateway the device is told to ring reminders itself', async () => {
  const response = await createMemoryFirm().callFunction(amy, 'registerPushToken', {
    token: 'device-token',
  });

  expect(response).toEqual({ isRegistered: false });
});
