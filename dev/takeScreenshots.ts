import { chromium, type Browser, type Page } from '@playwright/test';

import { getPorts, LOOPBACK_HOST } from './addresses';
import { seedSampleFirm } from './sample/seedSampleFirm';
import { ACCOUNTS, getAccount } from './testAccounts';
import { connectEmulatorAdmin } from './tooling/emulatorAdmin';
import { getFileDirectory, startEmulators } from './tooling/emulators';
import { exportWebApp, serveWebApp } from './tooling/expo';
import { resolveProjectPath } from './tooling/paths';
import { getChromiumOptions } from './tooling/prerequisites';
import { runWithServices } from './tooling/processes';

const ports = getPorts(17900);
/** Lets the remaining collections arrive and the drawer finish sliding. */
const SETTLE_DELAY_MS = 2000;

async function openApp(browser: Browser, accountId: string, locale: string): Promise<Page> {
  const { email, password } = getAccount(accountId);
  const page = await browser.newPage({
    baseURL: `http://${LOOPBACK_HOST}:${ports.app}`,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 1.5,
    timezoneId: 'Asia/Hong_Kong',
    locale,
  });
  await page.goto('/');
  await page.getByLabel(/^(E-mail|電郵)$/).fill(email);
  await page.getByLabel(/^(Password|密碼)$/).fill(password);
  await page.keyboard.press('Enter');
  await page.getByTestId('today-call').first().waitFor();
  return page;
}

async function saveScreenshot(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({ path: resolveProjectPath('docs/screenshots', `${name}.png`) });
}

/** Takes the README's pictures of the sample firm. */
runWithServices(async () => {
  const outputDirectory = resolveProjectPath('dev/dist/screenshots');
  await startEmulators({ host: LOOPBACK_HOST, ports, onLine: () => undefined });
  const admin = connectEmulatorAdmin(ports);
  await admin.createAccounts(ACCOUNTS);
  await seedSampleFirm(admin, getFileDirectory({ ports }));
  await exportWebApp(resolveProjectPath('dev'), outputDirectory);
  await serveWebApp(outputDirectory, ports.app);
  const browser = await chromium.launch(getChromiumOptions());

  const consultantPage = await openApp(browser, 'amy', 'en-HK');
  await saveScreenshot(consultantPage, 'customers');
  await consultantPage
    .getByRole('button', { name: /^Call / })
    .first()
    .click();
  await saveScreenshot(consultantPage, 'quick-log');

  const chinesePage = await openApp(browser, 'ben', 'zh-HK');
  await chinesePage.getByRole('tab', { name: '日程' }).click();
  await chinesePage.getByRole('radio', { name: '週', exact: true }).click();
  await saveScreenshot(chinesePage, 'schedule-zh');

  const managerPage = await openApp(browser, 'manager', 'en-HK');
  await managerPage.goto('/insights');
  await managerPage.getByRole('button', { name: 'Previous period' }).click();
  await managerPage.getByTestId('results').waitFor();
  await saveScreenshot(managerPage, 'insights');
  await browser.close();
});
