import { HOUR_MS } from '@sampan/domain/time/durations';

import {
  buildCustomer,
  buildFollowUp,
  buildScheduleEntry,
  buildServiceRecord,
} from '../../dev/sample/recordBuilders';
import { connectClient } from '../support/client';
import {
  amy,
  ben,
  listLiveRecords,
  manager,
  readRecord,
  resetServer,
  runTestsWithoutTriggers,
  server,
} from '../support/server';
import { createFollowUp, updateCustomer, updateEntry } from '../sync/support/payloads';
import {
  chooseOption,
  getButton,
  getDialog,
  getField,
  getItems,
  getText,
  openTab,
  reconnectFirebase,
} from './support/actions';
import { listStoredKeys, storePendingEdits } from './support/deviceStorage';
import { expect, test } from './support/fixtures';
import {
  addFollowUp,
  getBanner,
  goOffline,
  listServerNotes,
  openCustomer,
} from './support/offlineActions';

const NOTE = '在深圳見客';
const chan = buildCustomer({ id: 'chan', name: '陳大文', ownerId: amy.id });

test.beforeEach(() => server.insertRecords({ customers: [chan] }));

test('a customer and follow-ups added offline survive a reload and reach the server once', async ({
  openApp,
}) => {
  const page = await openApp(amy);
  await goOffline(page, amy);

  await getButton(page, 'Add customer').click();
  await getField(page, 'Name').fill('黃美玲');
  await getButton(page, 'Save').click();
  await addFollowUp(page, 'First call');
  await addFollowUp(page, 'Second call');
  await page.reload();
  await expect(getItems(page, 'timeline-entry')).toHaveText([
    /Waiting to send.*Second call/,
    /Waiting to send.*First call/,
  ]);
  await expect(getText(page, `Last changed by ${amy.displayName}`)).toBeVisible();
  await expect(getBanner(page)).toContainText(/Offline3 edits waiting · Last synced \d/);

  await getBanner(page).click();
  await expect(getItems(page, 'waiting-edit')).toHaveText([
    /New customer · 黃美玲/,
    /First call/,
    /Second call/,
  ]);
  await reconnectFirebase(page);

  await expect(getText(page, 'Everything has been sent')).toBeVisible();
  expect(await listLiveRecords('customers')).toHaveLength(2);
  expect(await listServerNotes()).toEqual(['First call', 'Second call']);
});

test('on a network that hangs, the app launches and every list, search and form works', async ({
  openApp,
}) => {
  await server.insertRecords({
    serviceRecords: [buildServiceRecord(chan, { id: 'service' })],
    scheduleEntries: [
      buildScheduleEntry({ id: 'entry', title: 'Lunch', ownerId: amy.id, start: Date.now() }),
    ],
  });
  const page = await openApp(amy);
  await goOffline(page, amy, { hangs: true });

  await page.reload();
  await page.getByPlaceholder('Name, company or phone').fill('陈');
  await openCustomer(page, chan);
  await addFollowUp(page, NOTE);
  await getButton(page, 'Back').click();
  for (const [tab, rowTestId] of [
    ['Follow-ups', 'follow-up-row'],
    ['Schedule', 'entry-row'],
    ['Services', 'service-row'],
  ]) {
    await openTab(page, tab);
    await expect(getItems(page, rowTestId)).toHaveCount(1);
  }
  await expect(getBanner(page)).toContainText('Offline1 edit waiting');

  await reconnectFirebase(page);
  await expect.poll(listServerNotes, { timeout: 90_000 }).toEqual([NOTE]);
});

test('a rejected edit shows a toast, and its text can be copied and dismissed', async ({
  openApp,
}) => {
  const page = await openApp(amy, { permissions: ['clipboard-read', 'clipboard-write'] });
  await goOffline(page, amy);
  await openCustomer(page, chan);
  await addFollowUp(page, NOTE);
  await (await connectClient(manager)).submitEdit(updateCustomer(chan.id, { ownerId: ben.id }));

  await reconnectFirebase(page);
  await expect(getText(page, '1 edit was not saved: You no longer have access')).toBeVisible();
  await getButton(page, 'View').click();
  await expect(getItems(page, 'not-saved-edit')).toContainText(NOTE);
  await getButton(page, 'Copy text').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(NOTE);

  await getButton(getItems(page, 'not-saved-edit'), 'Dismiss').click();
  await getButton(getDialog(page), 'Dismiss').click();
  await expect(getText(page, 'Everything has been sent')).toBeVisible();
});

test('a stuck edit can be set aside, which lets the next one through', async ({ openApp }) => {
  const page = await openApp(amy);
  await goOffline(page, amy);
  await storePendingEdits(page, amy, [
    updateCustomer(chan.id, { collaboratorIds: [ben.id] }),
    createFollowUp('visit', chan.id, { note: NOTE }),
  ]);
  await page.route('**/submitEdit', (route) => route.fulfill({ status: 500 }));
  await reconnectFirebase(page);

  await page.goto('/sync');
  await getButton(page, 'Send now').click();
  await expect(getBanner(page)).toContainText('An edit is stuck');
  await getButton(page, 'Set aside').click();

  await expect.poll(listServerNotes).toEqual([NOTE]);
  await expect(getItems(page, 'not-saved-edit')).toContainText('You set this change aside');
});

test('with full storage the form stays open and says so, and saves once there is space', async ({
  openApp,
}) => {
  const page = await openApp(amy);
  await goOffline(page, amy);
  await openCustomer(page, chan);
  await getButton(page, 'Add follow-up').click();
  await getField(page, 'Note').fill(NOTE);
  const originalPut = await page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The quota has been exceeded', 'QuotaExceededError');
    };
    return put;
  });

  await getButton(page, 'Save').click();
  await expect(getText(page, 'storage is full')).toBeVisible();
  expect(await listStoredKeys(page, `user/${amy.id}/replica/`)).toEqual([]);

  await originalPut.evaluate((put) => void (IDBObjectStore.prototype.put = put));
  await getButton(page, 'Save').click();
  await expect(getItems(page, 'timeline-entry')).toContainText(NOTE);
});

test('follow-ups beyond the window need a connection, and then page in', async ({ openApp }) => {
  const lai = buildCustomer({ id: 'lai', name: '陳麗華', ownerId: amy.id });
  const recentFollowUps = Array.from({ length: 2000 }, (_, index) =>
    buildFollowUp(lai, { id: `recent-${index}`, occurredAt: Date.now() - (index + 1) * HOUR_MS }),
  );
  const oldFollowUp = buildFollowUp(chan, {
    id: 'old',
    note: NOTE,
    occurredAt: Date.now() - 3000 * HOUR_MS,
  });
  await runTestsWithoutTriggers(async () => {
    await server.insertRecords({ customers: [lai], followUps: [...recentFollowUps, oldFollowUp] });
    const page = await openApp(amy);
    await goOffline(page, amy);

    await page.goto('/follow-ups');
    await expect(getText(page, 'The newest 2,000')).toBeVisible();
    await chooseOption(page, 'Customer', chan.name);
    await expect(getText(page, 'Older records need a connection')).toBeVisible();
    await expect(getItems(page, 'follow-up-row')).toHaveCount(0);

    await reconnectFirebase(page);
    await expect(getItems(page, 'follow-up-row')).toContainText(NOTE);
  });
});

test('a queue of 1,000 edits drains in order while the app stays usable', async ({ openApp }) => {
  // Each step below has its own timeout, so a slow machine passes and a stalled queue fails.
  test.setTimeout(0);
  // The emulator runs closed pages' listeners at each write until their accounts are gone.
  const owner = { ...amy, id: 'queue-owner' };
  await resetServer([owner]);
  const customer = buildCustomer({ id: 'lee', name: '李小明', ownerId: owner.id });
  const entry = buildScheduleEntry({
    id: 'entry',
    title: 'Lunch',
    ownerId: owner.id,
    start: Date.now(),
  });
  const payloads = Array.from({ length: 1000 }, (_, index) =>
    updateEntry(entry.id, { location: `Room ${index}` }),
  );
  await server.insertRecords({ customers: [customer], scheduleEntries: [entry] });
  const page = await openApp(owner);
  await goOffline(page, owner);
  const editIds = await storePendingEdits(page, owner, payloads);
  await page.reload();
  await expect(getBanner(page)).toContainText('1,000 edits waiting');

  await reconnectFirebase(page);
  await expect(getBanner(page)).toContainText('Sending your edits');
  await page.getByPlaceholder('Name, company or phone').fill(customer.name);
  await openCustomer(page, customer);
  await addFollowUp(page, NOTE);
  await expect(getBanner(page)).toContainText('Sending your edits');

  const readEntry = () => readRecord('scheduleEntries', entry.id);
  for (let sentCount = 25; sentCount <= payloads.length; sentCount += 25) {
    await expect.poll(async () => (await readEntry()).revision).toBeGreaterThan(sentCount);
  }
  await expect.poll(listServerNotes).toEqual([NOTE]);
  const receipts = await server.database.queryDocuments({
    collection: `staff/${owner.id}/receipts`,
    orderBy: [['createdAt', 'asc']],
    limit: 1000,
  });
  expect(receipts.map(({ id }) => id)).toEqual(editIds);
  expect(await readEntry()).toMatchObject({ revision: 1001, location: 'Room 999' });
});
