import { APP_CONFIG_PATH } from '@sampan/domain/app-version/appConfig';

import { admin, server } from '../support/server';
import { getButton, getDialog, getField, openTab } from './support/actions';
import { expect, test } from './support/fixtures';

const setVersions = (minVersion, latestVersion) =>
  server.firestore.doc(APP_CONFIG_PATH).set({ minVersion, latestVersion });

test('acceptance 12: a version below the minimum gets a blocking update dialog', async ({
  openApp,
}) => {
  await setVersions('99.0.0', '99.0.0');

  const page = await openApp();

  await expect(getDialog(page)).toContainText('Update required');
  await page.keyboard.press('Escape');
  await expect(getButton(getDialog(page), 'Update')).toBeVisible();
  await expect(getField(page, 'E-mail')).toBeHidden();
});

test('a version below the latest gets a prompt that can be dismissed', async ({ openApp }) => {
  await setVersions('0.1.0', '99.0.0');
  const page = await openApp();
  await expect(getDialog(page)).toContainText('Update available');

  await getButton(page, 'Not now').click();

  await expect(getDialog(page)).toBeHidden();
});

test('an administrator is warned before locking people out', async ({ openApp }) => {
  const page = await openApp(admin);
  await openTab(page, 'Me');
  await getButton(page, 'App version').click();
  await getField(page, 'Minimum version').fill('99.0.0');
  await getField(page, 'Latest version').fill('99.1.0');

  await getButton(page, 'Save').click();

  await expect(getDialog(page)).toContainText('This locks you out too');
  expect(await server.database.getDocument(APP_CONFIG_PATH)).toBeUndefined();
  await getButton(page, 'Block older versions').click();
  await expect(getDialog(page)).toContainText('Update to 99.1.0');
  expect(await server.database.getDocument(APP_CONFIG_PATH)).toMatchObject({
    minVersion: '99.0.0',
  });
});
