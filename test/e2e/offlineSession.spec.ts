import { buildCustomer } from '../../dev/sample/recordBuilders';
import { connectClient } from '../support/client';
import { admin, amy, ben, manager, server } from '../support/server';
import {
  getButton,
  getDialog,
  getField,
  getItems,
  getText,
  reconnectFirebase,
  signIn,
  waitForStoredReplica,
} from './support/actions';
import { listStoredKeys } from './support/deviceStorage';
import { expect, test } from './support/fixtures';
import {
  addFollowUp,
  getBanner,
  goOffline,
  listServerNotes,
  openCustomer,
} from './support/offlineActions';

const NOTE = '在深圳見客';
const chan = buildCustomer({
  id: 'chan',
  name: '陳大文',
  ownerId: amy.id,
  collaboratorIds: [manager.id],
});
const lai = buildCustomer({ id: 'lai', name: '陳麗華', ownerId: ben.id });

async function openAppWithWaitingEdit(openApp, account) {
  const page = await openApp(account);
  await goOffline(page, account);
  await openCustomer(page, chan);
  await addFollowUp(page, NOTE);
  return page;
}

const callFunctionAsAdmin = async (name, request) =>
  (await connectClient(admin)).callFunction(name, request);

test.beforeEach(() => server.insertRecords({ customers: [chan, lai] }));

test('a second tab offers "Use here", and takes over the waiting edit and the draft', async ({
  openApp,
}) => {
  const firstTab = await openAppWithWaitingEdit(openApp, amy);
  await getButton(firstTab, 'Add follow-up').click();
  await getField(firstTab, 'Note').fill('Half typed');

  const secondTab = await firstTab.context().newPage();
  await secondTab.goto(firstTab.url());
  await getButton(secondTab, 'Use here').click();

  await expect(getText(firstTab, 'Sampan is open in another tab')).toBeVisible();
  await expect(getField(secondTab, 'Note')).toHaveValue('Half typed');
  await reconnectFirebase(secondTab);
  await expect.poll(listServerNotes).toEqual([NOTE]);
});

test("after sign-out, a waiting edit is hidden from the next user and sent at its author's return", async ({
  openApp,
}) => {
  const page = await openAppWithWaitingEdit(openApp, amy);
  const pressSignOut = async () => {
    await getButton(page, 'Back').click();
    await getButton(page, 'Menu').click();
    await getButton(page, 'Sign out').click();
  };

  await pressSignOut();
  await expect(getDialog(page)).toContainText('1 edit has not been sent');
  await getButton(getDialog(page), 'Sign out').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  expect(await listStoredKeys(page, `user/${amy.id}/replica/`)).toEqual([]);

  await reconnectFirebase(page);
  await signIn(page, ben);
  await waitForStoredReplica(page, ben);
  await expect(getItems(page, 'customer-row')).toHaveText([/陳麗華/]);
  await page.goto('/sync');
  await expect(getText(page, 'Everything has been sent')).toBeVisible();
  expect(await listServerNotes()).toEqual([]);

  await pressSignOut();
  await signIn(page, amy);
  await expect.poll(listServerNotes).toEqual([NOTE]);
});

test('a person disabled while offline is signed out on reconnecting, and only the queue stays', async ({
  openApp,
}) => {
  const page = await openAppWithWaitingEdit(openApp, amy);
  await callFunctionAsAdmin('setStaffActive', { staffId: amy.id, active: false });

  await reconnectFirebase(page);

  await expect(getText(page, 'Your account has been disabled')).toBeVisible();
  expect(await listStoredKeys(page, `user/${amy.id}/replica/`)).toEqual([]);
  expect(await listStoredKeys(page, `user/${amy.id}/queue/`)).toHaveLength(1);
  expect(await listServerNotes()).toEqual([]);
});

test('a demotion while offline replaces the replica and keeps the queue', async ({ openApp }) => {
  const page = await openAppWithWaitingEdit(openApp, manager);
  await callFunctionAsAdmin('setStaffRole', { staffId: manager.id, role: 'staff' });

  await reconnectFirebase(page);
  await expect.poll(listServerNotes).toEqual([NOTE]);

  await goOffline(page, manager);
  await page.goto(`/customers/${lai.id}`);
  await expect(getText(page, 'This record is not available')).toBeVisible();
});

test('an outage that denies every Firestore request does not sign anyone out', async ({
  openApp,
}) => {
  const page = await openAppWithWaitingEdit(openApp, amy);
  const json = { error: { code: 403, status: 'PERMISSION_DENIED', message: 'API disabled' } };
  await page.route('**/documents:*', (route) => route.fulfill({ status: 403, json }));
  await reconnectFirebase(page);

  // A second attempt shows that the first one did not end the session.
  await page.waitForResponse('**/documents:*');
  await page.waitForResponse('**/documents:*');

  await expect(getBanner(page)).toContainText('Offline1 edit waiting');
});
