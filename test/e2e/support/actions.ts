import { expect, type Locator, type Page } from '@playwright/test';

import { TEST_PORTS } from '../../support/testPorts';

type Scope = Page | Locator;

// Covered screens stay in the page, so every locator is limited to what is visible.
export const getButton = (scope: Scope, name) => scope.getByRole('button', { name, exact: true });
export const getRadio = (scope: Scope, name) => scope.getByRole('radio', { name, exact: true });
export const getField = (scope: Scope, label) =>
  scope.getByLabel(label, { exact: true }).filter({ visible: true });
export const getText = (scope: Scope, text) => scope.getByText(text).filter({ visible: true });
export const getItems = (scope: Scope, testId) =>
  scope.getByTestId(testId).filter({ visible: true });
export const getDialog = (page: Page) => page.getByRole('dialog').last();

export const openTab = (page: Page, name) => page.getByRole('tab', { name, exact: true }).click();

export async function submitSignIn(page: Page, { email, password }) {
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

export async function signIn(page: Page, account) {
  await submitSignIn(page, account);
  await expect(page.getByRole('tablist')).toBeVisible();
}

/** Opens the chip or field whose name starts with `label`, and picks `optionName` in its sheet. */
export async function chooseOption(page: Page, label, optionName) {
  await page.getByRole('button', { name: new RegExp(`^${label}(:|$)`) }).click();
  await getDialog(page)
    .getByRole('radio', { name: new RegExp(`^${optionName}( |$)`) })
    .click();
}

/** The texts of list rows from top to bottom. FlashList recycles rows, so DOM order differs. */
export function listRowTexts(page: Page, testId) {
  return getItems(page, testId).evaluateAll((rows) =>
    rows
      .sort(
        (first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top,
      )
      .map((row) => row.textContent),
  );
}

/** Waits until the initial load has been stored, after which a reload works offline. */
export async function waitForStoredReplica(page: Page, account) {
  const readManifest = (key) =>
    new Promise((resolve) => {
      indexedDB.open('sampan').onsuccess = ({ target: { result: database } }) => {
        database.transaction('keyValue').objectStore('keyValue').get(key).onsuccess = ({
          target,
        }) => {
          database.close();
          resolve(JSON.parse(target.result ?? '{}'));
        };
      };
    });
  await expect
    .poll(() => page.evaluate(readManifest, `user/${account.id}/replica/manifest`))
    .toMatchObject({ lastSyncAt: expect.any(Number) });
}

const FIREBASE_URL = new RegExp(
  `:(${TEST_PORTS.auth}|${TEST_PORTS.firestore}|${TEST_PORTS.functions})/`,
);

/** Makes Firebase unreachable while the page itself still loads. With `hangs`, requests never end. */
export async function disconnectFirebase(page: Page, { hangs = false } = {}) {
  await page.context().route(FIREBASE_URL, (route) => (hangs ? undefined : route.abort()));
  await page.evaluate(() => window.dispatchEvent(new Event('offline')));
  await expect(getItems(page, 'sync-banner')).toContainText(/Offline|離線/);
}

export async function reconnectFirebase(page: Page) {
  await page.context().unroute(FIREBASE_URL);
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
}
