import { amy, readRecord } from '../support/server';
import { getButton, getRadio, getText, openTab, submitSignIn } from './support/actions';
import { expect, test } from './support/fixtures';

test('acceptance 1: a wrong password shows an error and stays on Sign-in', async ({ openApp }) => {
  const page = await openApp();

  await submitSignIn(page, { ...amy, password: `${amy.password}x` });

  await expect(page.getByRole('alert')).toContainText('Incorrect e-mail or password');
  await expect(page).toHaveURL('/sign-in');
});

test('an unreachable service shows a retry message', async ({ openApp }) => {
  const page = await openApp();
  await page.context().setOffline(true);

  await submitSignIn(page, amy);

  await expect(page.getByRole('alert')).toContainText('Check your connection and try again');
});

test('the language choice survives a reload and reaches the staff document', async ({
  openApp,
}) => {
  const page = await openApp(amy);
  await openTab(page, 'Me');

  await getRadio(page, '繁體中文').click();
  await expect.poll(() => readRecord('staff', amy.id)).toMatchObject({ locale: 'zh-Hant' });
  await page.reload();

  await expect(getButton(page, '登出')).toBeVisible();
});

test('a Chinese device starts in Chinese', async ({ openApp }) => {
  const page = await openApp(undefined, { locale: 'zh-HK' });

  await expect(getText(page, '客戶跟進')).toBeVisible();
});

test('signing out from the drawer lasts through a reload', async ({ openApp }) => {
  const page = await openApp(amy);

  await getButton(page, 'Menu').click();
  await getButton(page, 'Sign out').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await page.reload();

  await expect(getButton(page, 'Sign in')).toBeVisible();
});
