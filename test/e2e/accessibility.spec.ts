import { readFileSync } from 'node:fs';

import { DAY_MS } from '@sampan/domain/time/durations';
import { source as axeSource } from 'axe-core';

import {
  buildCustomer,
  buildFollowUp,
  buildScheduleEntry,
  buildServiceRecord,
} from '../../dev/sample/recordBuilders';
import { seedSampleLibrary } from '../../dev/sample/sampleLibrary';
import { buildSampleTemplates } from '../../dev/sample/sampleTemplates';
import { getFileDirectory } from '../../dev/tooling/emulators';
import { resolveProjectPath } from '../../dev/tooling/paths';
import { admin, amy, listLiveRecords, server } from '../support/server';
import { TEST_PORTS } from '../support/testPorts';
import {
  getButton,
  getField,
  getItems,
  getRadio,
  getText,
  waitForStoredReplica,
} from './support/actions';
import { expect, test } from './support/fixtures';

// Read from the route table's text, which Node cannot import, so that a new screen is checked too.
const ROUTE_PATHS = [
  ...readFileSync(resolveProjectPath('mobile/src/navigation/routes.ts'), 'utf8').matchAll(
    /path: '(.+?)'/g,
  ),
].map(([, path]) => path);

async function insertOneOfEach() {
  const now = Date.now();
  const [customer, duplicate] = ['chan', 'duplicate'].map((id) =>
    buildCustomer({
      id,
      name: '陳大文',
      company: 'Acme',
      phone: '+85291234567',
      email: 'chan@acme.example',
      ownerId: admin.id,
    }),
  );
  await seedSampleLibrary(server, getFileDirectory({ ports: TEST_PORTS }));
  await server.insertRecords({
    customers: [customer, duplicate],
    followUps: [
      buildFollowUp(customer, { id: 'call', note: 'Wants a quote', nextActionAt: now - DAY_MS }),
    ],
    serviceRecords: [
      buildServiceRecord(customer, {
        id: 'return',
        startDate: '2020-01-01',
        dueDate: '2020-02-01',
      }),
    ],
    scheduleEntries: [
      buildScheduleEntry({
        id: 'lunch',
        ownerId: admin.id,
        customerId: customer.id,
        title: 'Lunch',
        start: now,
        reminderMinutes: 15,
      }),
    ],
    templates: buildSampleTemplates(),
  });
  const [[video], [libraryDocument]] = await Promise.all(
    ['videos', 'documents'].map(listLiveRecords),
  );
  return {
    customerId: customer.id,
    survivorId: customer.id,
    duplicateId: duplicate.id,
    followUpId: 'call',
    serviceId: 'return',
    entryId: 'lunch',
    staffId: amy.id,
    videoId: video.id,
    documentId: libraryDocument.id,
  };
}

async function expectNoSeriousViolations(page, screenName) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar'), screenName).toHaveCount(0);
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axeSource);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
  expect.soft(findings, screenName).toEqual([]);
}

/** Navigates as the browser's Forward button does, which avoids a launch for each screen. */
function openPathInApp(page, path) {
  return page.evaluate(async (url) => {
    history.pushState(null, '', url);
    window.dispatchEvent(new PopStateEvent('popstate'));
    await new Promise((resolve) => requestIdleCallback(resolve));
  }, path);
}

test('axe finds nothing serious on any signed-in screen', async ({ openApp }) => {
  test.slow();
  const parameters = await insertOneOfEach();
  const page = await openApp(admin, { viewport: { width: 360, height: 640 } });
  await waitForStoredReplica(page, admin);

  const titles = new Set();
  for (const path of ROUTE_PATHS) {
    await openPathInApp(page, `/${path.replace(/:(\w+)/g, (_match, name) => parameters[name])}`);
    await expectNoSeriousViolations(page, path);
    titles.add(await page.title());
  }
  // Shows that each path opened its own screen. The two insights screens share a title.
  expect(titles.size).toBe(ROUTE_PATHS.length - 1);
});

test('axe finds nothing serious before sign-in', async ({ openApp }) => {
  const page = await openApp();

  for (const path of [
    '/sign-in',
    '/forgot-password',
    '/set-password?mode=resetPassword&oobCode=expired',
  ]) {
    await page.goto(path);
    await expectNoSeriousViolations(page, path);
  }
});

test('axe finds nothing serious in the drawer and the sheets', async ({ openApp }) => {
  await insertOneOfEach();
  const page = await openApp(admin);

  for (const name of ['Menu', 'Source', 'Owner', 'Call 陳大文']) {
    await page.keyboard.press('Escape');
    await getButton(page, name).first().click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await expectNoSeriousViolations(page, name);
  }
});

async function tabTo(page, control) {
  await expect(control).toBeVisible();
  await expect(async () => {
    await page.keyboard.press('Tab');
    expect(await control.evaluate((element) => element === document.activeElement)).toBe(true);
  }).toPass({ intervals: [0], timeout: 30_000 });
}

test('a customer and a follow-up can be entered by keyboard alone', async ({ openApp }) => {
  const page = await openApp();
  const typeInto = (label, text) =>
    tabTo(page, getField(page, label)).then(() => page.keyboard.insertText(text));
  const activate = (control, key) => tabTo(page, control).then(() => page.keyboard.press(key));

  await typeInto('E-mail', amy.email);
  await typeInto('Password', amy.password);
  await page.keyboard.press('Enter');
  await expect(getText(page, 'No customers yet')).toBeVisible();
  await activate(getButton(page, 'Add customer'), 'Enter');
  await typeInto('Name', '陳大文');
  await activate(getButton(page, 'Save'), 'Enter');
  await activate(getButton(page, 'Add follow-up'), 'Space');
  await activate(getRadio(page, 'Meeting'), 'Space');
  await activate(getButton(page, 'Save'), 'Enter');

  await expect(getItems(page, 'timeline-entry')).toContainText('Meeting');
});

test('Tab visits every row of a long list in screen order', async ({ openApp }) => {
  const names = Array.from({ length: 20 }, (_, index) => `Customer ${index + 10}`);
  await server.insertRecords({
    customers: names.map((name, index) =>
      buildCustomer({
        id: `customer${index}`,
        name,
        ownerId: amy.id,
        createdAt: Date.now() - (index + 1) * DAY_MS,
      }),
    ),
  });
  const page = await openApp(amy);
  await expect(getText(page, '20 customers')).toBeVisible();
  await getButton(page, 'Sort').focus();

  for (const name of names) {
    const row = getItems(page, 'customer-row').getByRole('button', { name });
    await expect(row).toBeAttached();
    await page.keyboard.press('Tab');
    await expect(row).toBeFocused();
  }
});
