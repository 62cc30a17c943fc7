import { summarizeFollowUps } from '@sampan/domain/follow-ups/summary';
import { DAY_MS, HOUR_MS } from '@sampan/domain/time/durations';
import { toCalendarDate } from '@sampan/domain/time/hongKongTime';
import { getNextWorkingDay } from '@sampan/domain/today/nextActionDates';

import {
  buildCustomer,
  buildFollowUp,
  buildScheduleEntry,
  buildTemplate,
} from '../../dev/sample/recordBuilders';
import { amy, listLiveRecords, manager, readRecord, server } from '../support/server';
import {
  disconnectFirebase,
  getButton,
  getField,
  getItems,
  getRadio,
  getText,
  reconnectFirebase,
} from './support/actions';
import { expect, test } from './support/fixtures';

const SMALL_PHONE = { viewport: { width: 360, height: 640 }, timezoneId: 'America/Vancouver' };

/** Two overdue customers, of which 陳大文 ranks first and is also the first row of the list. */
function insertOverdueCustomers(ownerId = amy.id) {
  const customers = [
    buildCustomer({
      id: 'chan',
      name: '陳大文',
      level: 'A',
      phone: '+85291234567',
      ownerId,
      createdAt: 2000,
    }),
    buildCustomer({
      id: 'wong',
      name: '黃美玲',
      level: 'B',
      phone: '+85298765432',
      ownerId,
      createdAt: 1000,
    }),
  ];
  const followUps = customers.map((customer) =>
    buildFollowUp(customer, {
      id: customer.id,
      note: 'Wants a quote',
      occurredAt: Date.now() - 5 * DAY_MS,
      nextActionAt: Date.now() - 2 * DAY_MS,
    }),
  );
  return server.insertRecords({
    customers: customers.map((customer, index) => ({
      ...customer,
      ...summarizeFollowUps([followUps[index]]),
    })),
    followUps,
  });
}

/** Taps by coordinates, because Playwright's own click would scroll the control into view. */
async function tapWithoutScrolling(page, control) {
  await expect(control).toBeInViewport({ ratio: 1 });
  const { x, y, width, height } = await control.boundingBox();
  await page.mouse.click(x + width / 2, y + height / 2);
}

/** Records the links that the app opens. Chromium's prompt for a tel: link would block all input. */
function interceptLinks(page) {
  return page.evaluate(() => {
    window.openedUrls = [];
    window.open = (url) => window.openedUrls.push(url);
    window.navigation.addEventListener('navigate', (event) => {
      if (!event.destination.url.startsWith('tel:')) return;
      window.openedUrls.push(event.destination.url);
      event.preventDefault();
    });
  });
}

async function openQuickLog(openApp) {
  await insertOverdueCustomers();
  const page = await openApp(amy);
  await interceptLinks(page);
  await getButton(getItems(page, 'today-call'), 'Call 陳大文').click();
  return page;
}

for (const testId of ['today-call', 'customer-row']) {
  for (const network of ['online', 'offline']) {
    test(`two taps from a ${testId} log a call with a next date, ${network}`, async ({
      openApp,
    }) => {
      // A manager's list has the tallest header.
      await insertOverdueCustomers(manager.id);
      const page = await openApp(manager, SMALL_PHONE);
      await expect(getItems(page, 'today-call')).toHaveText([
        /陳大文.*2 days overdue.*Wants a quote/,
        /黃美玲/,
      ]);
      await interceptLinks(page);
      if (network === 'offline') await disconnectFirebase(page);

      await tapWithoutScrolling(page, getButton(getItems(page, testId), 'Call 陳大文'));
      await tapWithoutScrolling(page, getButton(page, 'Spoke'));

      await expect(getItems(page, 'today-call')).toHaveText([/黃美玲/]);
      expect(await page.evaluate(() => window.openedUrls)).toEqual(['tel:+85291234567']);
      if (network === 'offline') await reconnectFirebase(page);
      await expect
        .poll(async () => (await readRecord('customers', 'chan')).nextActionAt)
        .toBeGreaterThan(Date.now());
    });
  }
}

test('No answer sets the next working day and does not count as reaching the customer', async ({
  openApp,
}) => {
  const page = await openQuickLog(openApp);

  await getButton(page, 'No answer').click();

  const readNextActionDate = async () =>
    toCalendarDate((await readRecord('customers', 'chan')).nextActionAt);
  await expect.poll(readNextActionDate).toBe(getNextWorkingDay(toCalendarDate(Date.now())));
  expect((await readRecord('customers', 'chan')).lastReachedAt).toBeLessThan(Date.now() - DAY_MS);
});

test('the quick log and a half-typed note survive a restart', async ({ openApp }) => {
  const page = await openQuickLog(openApp);
  await getField(page, 'Note').fill('想要九折');
  await getRadio(page, 'Negotiating').click();
  await expect(getRadio(page, 'Negotiating')).toBeChecked();

  await page.reload();

  await expect(getField(page, 'Note')).toHaveValue('想要九折');
});

test('dismissing the quick log logs nothing', async ({ openApp }) => {
  const page = await openQuickLog(openApp);
  await expect(getButton(page, 'Spoke')).toBeVisible();

  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(getItems(page, 'today-call')).toHaveCount(2);
});

test('Undo puts the customer back on Today', async ({ openApp }) => {
  const page = await openQuickLog(openApp);
  await getButton(page, 'Spoke').click();
  await expect(getItems(page, 'today-call')).toHaveCount(1);

  await getButton(page, 'Undo').click();

  await expect(getItems(page, 'today-call')).toHaveCount(2);
});

test('the toast after a quick log does not cross the tab bar', async ({ openApp }) => {
  const page = await openQuickLog(openApp);
  await page.getByLabel('Library').evaluate((tab) => {
    const { x, y, width, height } = tab.getBoundingClientRect();
    window.coveredFrameCount = 0;
    const checkFrame = () => {
      const topElement = document.elementFromPoint(x + width / 2, y + height / 2);
      if (topElement.closest('[aria-live]')) window.coveredFrameCount += 1;
      requestAnimationFrame(checkFrame);
    };
    checkFrame();
  });

  await getButton(page, 'Spoke').click();
  await getButton(page, 'Undo').click({ trial: true });

  expect(await page.evaluate(() => window.coveredFrameCount)).toBe(0);
});

test('a quick log that closes the deal offers no Undo', async ({ openApp }) => {
  const page = await openQuickLog(openApp);

  await getRadio(page, 'Won').click();
  await getButton(page, 'Spoke').click();
  await getButton(page, 'Confirm').click();

  await expect(getText(page, /^Saved$/)).toBeVisible();
  expect(await getButton(page, 'Undo').count()).toBe(0);
});

test('a next action is postponed from the Today screen', async ({ openApp }) => {
  await insertOverdueCustomers();
  const page = await openApp(amy);
  await getButton(page, '2 Overdue').click();

  await getButton(page, 'Postpone 陳大文').click();
  await getField(page, 'Next action').fill(toCalendarDate(Date.now() + 9 * DAY_MS));
  await getButton(page, 'Save').click();

  await expect(getItems(page, 'call-card')).toHaveText([/黃美玲/]);
});

test('a meeting that has ended asks for its follow-up until one is logged', async ({ openApp }) => {
  await insertOverdueCustomers();
  const entry = buildScheduleEntry({
    id: 'lunch',
    ownerId: amy.id,
    customerId: 'chan',
    title: 'Lunch',
    start: Date.now() - 3 * HOUR_MS,
  });
  await server.insertRecords({ scheduleEntries: [entry] });
  const page = await openApp(amy);
  await getButton(page, 'Today').click();

  await getButton(page, 'Log meeting').click();
  await getButton(page, 'Met').click();

  await expect(getItems(page, 'unlogged-meeting')).toHaveCount(0);
  await expect
    .poll(() => listLiveRecords('followUps'))
    .toContainEqual(expect.objectContaining({ method: 'meeting', occurredAt: entry.start }));
});

test('a template is previewed with both names and reaches WhatsApp as text', async ({
  openApp,
}) => {
  await server.insertRecords({
    customers: [
      buildCustomer({ id: 'chan', name: 'A&B #1 😀', phone: '+85291234567', ownerId: amy.id }),
    ],
    templates: [
      buildTemplate({
        id: 'hello',
        locale: 'en',
        title: 'Greeting',
        body: 'Dear {customer}, this is {sender}',
      }),
    ],
  });
  const page = await openApp(amy);
  await page.goto('/customers/chan');
  await interceptLinks(page);
  const expectedText = `Dear A&B #1 😀, this is ${amy.displayName}`;

  await getButton(page, 'Use a template').click();
  await getText(page, 'Greeting').click();
  await expect(getText(page, expectedText)).toBeVisible();
  await getButton(page, 'WhatsApp').click();

  await expect(getButton(page, 'Sent')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => window.openedUrls))
    .toEqual([`https://wa.me/85291234567?text=${encodeURIComponent(expectedText)}`]);
});

test('manager: a new template is stored for the firm', async ({ openApp }) => {
  const page = await openApp(manager);
  await page.goto('/templates');

  await getButton(page, 'Add template').click();
  await getField(page, 'Title').fill('Greeting');
  await getField(page, 'Message').fill('Dear {customer}');
  await getButton(page, 'Save').click();

  await expect
    .poll(() => listLiveRecords('templates'))
    .toMatchObject([{ title: 'Greeting', locale: 'en' }]);
});

test('manager: fewer going-cold days put a customer on Today', async ({ openApp }) => {
  await server.insertRecords({
    customers: [
      buildCustomer({
        id: 'chan',
        name: '陳大文',
        level: 'A',
        ownerId: manager.id,
        createdAt: Date.now() - 4 * DAY_MS,
      }),
    ],
  });
  const page = await openApp(manager);
  await expect(getButton(page, '0 Going cold')).toBeVisible();

  await getButton(page, 'Menu').click();
  await getButton(page, 'Going-cold rules').click();
  await getField(page, 'Days for level A').fill('3');
  await getButton(page, 'Save').click();

  await expect(getItems(page, 'today-call')).toContainText('Not reached for 4 days');
});
