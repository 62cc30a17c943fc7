import { MINUTE_MS } from '@sampan/domain/time/durations';

import { buildCustomer } from '../../dev/sample/recordBuilders';
import { amy, ben, listLiveRecords, server } from '../support/server';
import { TEST_PORTS } from '../support/testPorts';
import {
  disconnectFirebase,
  getButton,
  getField,
  getText,
  openTab,
  reconnectFirebase,
  signIn,
  waitForStoredReplica,
} from './support/actions';
import { expect, test } from './support/fixtures';

const NEW_PASSWORD = 'victoria-peak-2';

const getSwitch = (page) => page.getByRole('switch', { name: 'Enable biometric sign-in' });
const getBiometricButton = (page) => getButton(page, 'Sign in with biometrics');

/** Signs Amy in on a device whose biometric prompt, the dev entry's stub, always succeeds. */
async function openWithBiometrics(openApp) {
  await server.insertRecords({
    customers: [buildCustomer({ id: 'chan', name: '陳大文', ownerId: amy.id })],
  });
  const page = await openApp();
  page.on('dialog', (dialog) => dialog.accept());
  await page.evaluate(() => localStorage.setItem('sampanBiometrics', 'on'));
  await page.reload();
  await signIn(page, amy);
  await waitForStoredReplica(page, amy);
  await openTab(page, 'Me');
  await getSwitch(page).click();
  await expect(getSwitch(page)).toBeChecked();
  await openTab(page, 'Customers');
  return page;
}

async function submitPasswordChange(page, currentPassword) {
  await openTab(page, 'Me');
  await getButton(page, 'Change password').click();
  await getField(page, 'Current password').fill(currentPassword);
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await getField(page, 'Confirm new password').fill(NEW_PASSWORD);
  await getButton(page, 'Change password').click();
}

function setVisibility(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

test('acceptance 11: after a password change the next launch requires password sign-in', async ({
  openApp,
}) => {
  const page = await openWithBiometrics(openApp);

  await submitPasswordChange(page, amy.password);
  await expect(getText(page, 'Password changed')).toBeVisible();
  await page.goto('/me');

  await expect(getField(page, 'Password')).toBeVisible();
  await expect(getBiometricButton(page)).toBeHidden();
  await getField(page, 'Password').fill(NEW_PASSWORD);
  await getButton(page, 'Sign in').click();
  await expect(getSwitch(page)).not.toBeChecked();
});

test('a wrong current password is named as the problem', async ({ openApp }) => {
  const page = await openApp(amy);

  await submitPasswordChange(page, 'not-her-password-1');

  await expect(page.getByRole('alert')).toContainText('The current password is incorrect');
});

test('customer data appears only after unlocking, which works offline', async ({ openApp }) => {
  const page = await openWithBiometrics(openApp);
  await disconnectFirebase(page);

  await page.reload();

  await expect(page.getByText('陳大文')).toBeAttached();
  await expect(page.getByText('陳大文')).toBeHidden();
  await getBiometricButton(page).click();
  await expect(getText(page, '陳大文')).toBeVisible();
});

test('five minutes away locks the app and keeps a half-written form', async ({ openApp }) => {
  const page = await openWithBiometrics(openApp);
  await getButton(page, 'Add customer').click();
  await getField(page, 'Name').fill('黃美');

  await setVisibility(page, 'hidden');
  await page.clock.setSystemTime(Date.now() + 5 * MINUTE_MS);
  await setVisibility(page, 'visible');

  await expect(getField(page, 'Name')).toBeHidden();
  await getBiometricButton(page).click();
  await expect(getField(page, 'Name')).toHaveValue('黃美');
});

test('another account does not inherit the biometric sign-in', async ({ openApp }) => {
  const page = await openWithBiometrics(openApp);
  await page.reload();

  await getButton(page, 'Use another account').click();
  await signIn(page, ben);
  await openTab(page, 'Me');

  await expect(getSwitch(page)).not.toBeChecked();
});

test('a revoked credential leads to password sign-in with waiting edits intact', async ({
  openApp,
}) => {
  const page = await openApp(amy);
  await waitForStoredReplica(page, amy);
  await disconnectFirebase(page);
  await getButton(page, 'Add customer').click();
  await getField(page, 'Name').fill('黃美玲');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Add follow-up')).toBeVisible();

  // The emulator accepts revoked refresh tokens, so this is the real service's answer.
  const tokenUrl = new RegExp(`:${TEST_PORTS.auth}/securetoken`);
  await page.route(tokenUrl, (route) =>
    route.fulfill({ status: 400, json: { error: { message: 'TOKEN_EXPIRED' } } }),
  );
  await reconnectFirebase(page);
  await expect(page.getByRole('alert')).toContainText('Please sign in again');
  await page.unroute(tokenUrl);
  await signIn(page, amy);

  await expect.poll(() => listLiveRecords('customers')).toMatchObject([{ name: '黃美玲' }]);
});
