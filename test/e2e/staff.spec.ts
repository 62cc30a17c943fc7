import { buildCustomer } from '../../dev/sample/recordBuilders';
import { findMailedLink, runServerCommand } from '../support/accountSetup';
import { admin, amy, ben, listLiveRecords, manager, resetServer, server } from '../support/server';
import {
  getButton,
  getDialog,
  getField,
  getItems,
  getRadio,
  getText,
  signIn,
} from './support/actions';
import { expect, test } from './support/fixtures';

const PASSWORD = 'victoria-peak-2';

async function setPasswordAndSignIn(page, email) {
  await page.goto(await findMailedLink(email));
  await getField(page, 'New password').fill(PASSWORD);
  await getField(page, 'Confirm new password').fill(PASSWORD);
  await getButton(page, 'Set password').click();
  await getButton(page, 'Continue').click();
  await signIn(page, { email, password: PASSWORD });
  return page;
}

async function inviteStaff(page, { name, email, role }) {
  await getButton(page, 'Invite staff').click();
  await getField(page, 'Name').fill(name);
  await getField(page, 'E-mail').fill(email);
  await getRadio(page, role).click();
  await getButton(page, 'Send invitation').click();
  await expect(getText(page, `Link sent to ${email}`)).toBeVisible();
}

async function requestLink(page, email) {
  await expect(getButton(page, 'Send link')).toBeVisible();
  await getField(page, 'E-mail').fill(email);
  await getButton(page, 'Send link').click();
  await expect(getText(page, 'a link is on its way')).toBeVisible();
}

async function listReplicaKeys(page) {
  const keys = await page.evaluate(
    () =>
      new Promise((resolve) => {
        indexedDB.open('sampan').onsuccess = ({ target: { result: database } }) => {
          const request = database.transaction('keyValue').objectStore('keyValue').getAllKeys();
          request.onsuccess = () => resolve(request.result);
        };
      }),
  );
  return keys.filter((key) => key.includes('/replica/'));
}

test('a firm goes from an empty project to reassigning a disabled consultant’s customer', async ({
  openApp,
}) => {
  test.slow();
  await resetServer([]);
  await runServerCommand('setup', '--email', 'grace@firm.test', '--name', 'Grace Ho');
  const adminPage = await setPasswordAndSignIn(await openApp(), 'grace@firm.test');

  await getButton(adminPage, 'Menu').click();
  await getButton(adminPage, 'Staff').click();
  await inviteStaff(adminPage, { name: 'Victor Lam', email: 'victor@firm.test', role: 'Manager' });
  await inviteStaff(adminPage, { name: 'Dora Ng', email: 'dora@firm.test', role: 'Staff' });
  const managerPage = await setPasswordAndSignIn(await openApp(), 'victor@firm.test');
  const consultantPage = await setPasswordAndSignIn(await openApp(), 'dora@firm.test');

  await getButton(consultantPage, 'Add customer').click();
  await getField(consultantPage, 'Name').fill('陳大文');
  await getButton(consultantPage, 'Save').click();
  await expect(getText(managerPage, '陳大文')).toBeVisible();

  await getButton(managerPage, 'Menu').click();
  await getButton(managerPage, 'Staff').click();
  await expect(getItems(managerPage, 'staff-row')).toHaveCount(3);
  await getField(managerPage, 'Search').fill('dora');
  await expect(getItems(managerPage, 'staff-row')).toHaveCount(1);
  await getItems(managerPage, 'staff-row').click();
  await getButton(managerPage, 'Disable account').click();
  await getButton(getDialog(managerPage), 'Disable account').click();
  await expect(consultantPage.getByRole('alert')).toContainText('Your account has been disabled');
  await expect(consultantPage).toHaveURL('/sign-in');
  expect(await listReplicaKeys(consultantPage)).toEqual([]);

  await managerPage.getByRole('button', { name: /^To:/ }).click();
  await managerPage.getByRole('checkbox', { name: /^Victor Lam/ }).click();
  await getButton(managerPage, 'Done').click();
  await getButton(managerPage, 'Hand over').click();
  const { uid: managerId } = await server.auth.getUserByEmail('victor@firm.test');
  await expect.poll(() => listLiveRecords('customers')).toMatchObject([{ ownerId: managerId }]);
});

test('a reset link works once, and then offers a new one', async ({ openApp }) => {
  const page = await openApp();
  await getButton(page, 'Forgot password?').click();
  await requestLink(page, amy.email);
  const usedLink = await findMailedLink(amy.email);
  await setPasswordAndSignIn(await page.context().newPage(), amy.email);

  await page.goto(usedLink);

  await expect(getText(page, 'This link has expired or has been used')).toBeVisible();
  await requestLink(page, amy.email);
  await page.goto(await findMailedLink(amy.email));
  await expect(getField(page, 'New password')).toBeVisible();
});

test('a change of role takes effect while the app is open', async ({ openApp }) => {
  await server.insertRecords({
    customers: [buildCustomer({ id: 'chan', name: '陳大文', ownerId: ben.id })],
  });
  const amyPage = await openApp(amy);
  const adminPage = await openApp(admin);
  await adminPage.goto(`/staff/${amy.id}`);

  await getRadio(adminPage, 'Manager').click();
  await getButton(adminPage, 'Change role').click();

  await expect(getText(amyPage, '陳大文')).toBeVisible();
});

test('a disabled person who still owns customers links to the hand-over', async ({ openApp }) => {
  await server.insertRecords({ customers: [buildCustomer({ id: 'chan', ownerId: ben.id })] });
  await server.firestore.doc(`staff/${ben.id}`).update({ active: false });
  const page = await openApp(manager);
  await page.goto('/staff');

  await getButton(page, `Hand over: ${ben.displayName}`).click();

  await expect(page).toHaveURL(new RegExp(`hand-over.*${ben.id}`));
});
